// Package apperror defines the one error type whose message is shown to users.
// Any other error is logged and reported as an internal failure.
package apperror

import "errors"

// Kind classifies an Error. The httpserver package maps each Kind to a status code.
type Kind int

// The kinds of refusal.
const (
	KindInvalid Kind = iota
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRateLimited
	KindProviderFailed
	KindUnavailable
)

// Error is a refusal with a stable Code and a Message written for the user.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	// Fields maps a request field to the message shown beside it.
	Fields map[string]string
	// Cause is logged and never sent to the client.
	Cause error
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return e.Code + ": " + e.Cause.Error()
	}
	return e.Code + ": " + e.Message
}

func (e *Error) Unwrap() error { return e.Cause }

// HasKind reports whether err wraps an Error of the given kind.
func HasKind(err error, kind Kind) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Kind == kind
}

// Invalid refuses a request that is wrong as a whole.
func Invalid(message string) *Error {
	return &Error{Kind: KindInvalid, Code: "invalid_input", Message: message}
}

// InvalidField refuses a request because of one field.
func InvalidField(field, message string) *Error {
	appError := Invalid(message)
	appError.Fields = map[string]string{field: message}
	return appError
}

// Unauthenticated refuses a request without a valid session.
func Unauthenticated() *Error {
	return &Error{Kind: KindUnauthenticated, Code: "unauthenticated", Message: "Please sign in again."}
}

// Forbidden refuses a caller who lacks a right.
func Forbidden(message string) *Error {
	return &Error{Kind: KindForbidden, Code: "forbidden", Message: message}
}

// NotFound reports an unknown or hidden resource, such as "event".
func NotFound(resourceName string) *Error {
	return &Error{Kind: KindNotFound, Code: "not_found", Message: "We couldn’t find this " + resourceName + "."}
}

// Conflict refuses a request because of the current state.
func Conflict(code, message string) *Error {
	return &Error{Kind: KindConflict, Code: code, Message: message}
}

// TooLarge refuses input past a size limit. The message names the limit.
func TooLarge(message string) *Error {
	return &Error{Kind: KindTooLarge, Code: "too_large", Message: message}
}

// RateLimited refuses a request past a rate limit. The message names the limit.
func RateLimited(message string) *Error {
	return &Error{Kind: KindRateLimited, Code: "rate_limited", Message: message}
}

// ProviderFailed reports a failure of Paystack, the SMS gateway or the mail server.
func ProviderFailed(message string, cause error) *Error {
	return &Error{Kind: KindProviderFailed, Code: "provider_failed", Message: message, Cause: cause}
}

// Unavailable reports a dependency that is not configured or not reachable.
func Unavailable(code, message string) *Error {
	return &Error{Kind: KindUnavailable, Code: code, Message: message}
}
