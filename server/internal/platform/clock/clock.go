// Package clock provides the injected time source and West Africa Time formatting.
package clock

import "time"

// WAT is West Africa Time. Nigeria has no daylight saving.
var WAT = time.FixedZone("WAT", 60*60)

// Clock is the source of the current time for every rule and stored timestamp.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the time in UTC at PostgreSQL's precision, so a stored time reads back equal.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// TruncateToDay returns the start of the Lagos day that contains timestamp.
func TruncateToDay(timestamp time.Time) time.Time {
	year, month, day := timestamp.In(WAT).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, WAT)
}

// IsSameDay reports whether first and second are in one Lagos day.
func IsSameDay(first, second time.Time) bool {
	return TruncateToDay(first).Equal(TruncateToDay(second))
}

// FormatDateTime formats timestamp as "Sat 13 Feb, 2:00 PM WAT".
func FormatDateTime(timestamp time.Time) string {
	return timestamp.In(WAT).Format("Mon 2 Jan, 3:04 PM MST")
}

// FormatLongDateTime formats timestamp as "Saturday, 13 February 2027 at 2:00 PM WAT".
func FormatLongDateTime(timestamp time.Time) string {
	return FormatDate(timestamp) + " at " + FormatTime(timestamp) + " WAT"
}

// FormatDate formats timestamp as "Saturday, 13 February 2027".
func FormatDate(timestamp time.Time) string {
	return timestamp.In(WAT).Format("Monday, 2 January 2006")
}

// FormatDateWithYear formats timestamp as "13 Feb 2027".
func FormatDateWithYear(timestamp time.Time) string {
	return timestamp.In(WAT).Format("2 Jan 2006")
}

// FormatShortDate formats timestamp as "Sat 13 Feb".
func FormatShortDate(timestamp time.Time) string {
	return timestamp.In(WAT).Format("Mon 2 Jan")
}

// FormatTime formats timestamp as "2:00 PM". The caller adds the zone label.
func FormatTime(timestamp time.Time) string {
	return timestamp.In(WAT).Format("3:04 PM")
}
