package optional

import "time"

// ResolveTimestamp returns the nullable time that stores flag: now for true, nil for false,
// and current when the request omits the flag.
func ResolveTimestamp(flag *bool, current *time.Time, now time.Time) *time.Time {
	switch {
	case flag == nil:
		return current
	case *flag:
		return &now
	default:
		return nil
	}
}

// ConvertToUTC also drops the precision that PostgreSQL does not store, so a write and a later read agree.
func ConvertToUTC(timestamp *time.Time) *time.Time {
	if timestamp == nil {
		return nil
	}
	return new(timestamp.UTC().Truncate(time.Microsecond))
}
