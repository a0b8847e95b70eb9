// Package patch applies the optional fields of a PATCH request to a model.
package patch

import "time"

// AssignIfSet copies value to target unless value is nil.
func AssignIfSet[Value any](target, value *Value) {
	if value != nil {
		*target = *value
	}
}

// ToggleTimestamp stores a flag as a nullable time: now for true and nil for false. A nil flag changes nothing.
func ToggleTimestamp(target **time.Time, flag *bool, now time.Time) {
	if flag == nil {
		return
	}
	*target = nil
	if *flag {
		*target = &now
	}
}
