// Package optional reads the optional fields of a request, which are generated as pointers.
package optional

// GetOr returns the value of field, or fallback when the request omits it.
func GetOr[Value any](field *Value, fallback Value) Value {
	if field == nil {
		return fallback
	}
	return *field
}
