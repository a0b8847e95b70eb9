package paystack

import (
	"errors"
	"fmt"
	"net/http"
	"slices"
)

// APIError is Paystack's JSON error envelope. A timeout or an HTML body is a plain error,
// because the request may have taken effect.
type APIError struct {
	StatusCode int
	// Code is empty in some responses.
	Code    string
	Message string
}

func (e *APIError) Error() string {
	return fmt.Sprintf("Paystack returned status %d, code %q: %s", e.StatusCode, e.Code, e.Message)
}

// HasCode reports whether err is an APIError with the given code.
func HasCode(err error, code string) bool {
	apiError, ok := errors.AsType[*APIError](err)
	return ok && apiError.Code == code
}

// HasStatus reports whether err is an APIError with one of the given HTTP status codes.
func HasStatus(err error, statusCodes ...int) bool {
	apiError, ok := errors.AsType[*APIError](err)
	return ok && slices.Contains(statusCodes, apiError.StatusCode)
}

// IsRejected reports whether Paystack read the request and refused its content.
// A wrong key, a rate limit and an outage are not rejections: the same request can succeed later.
func IsRejected(err error) bool {
	return HasStatus(err, http.StatusBadRequest, http.StatusNotFound, http.StatusUnprocessableEntity)
}

// IsRateLimited reports whether Paystack or the Pacer refused the request for its rate. It had no effect.
func IsRateLimited(err error) bool {
	return errors.Is(err, ErrBudgetExhausted) || HasStatus(err, http.StatusTooManyRequests)
}
