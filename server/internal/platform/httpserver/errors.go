package httpserver

import (
	"context"
	"errors"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:         fiber.StatusBadRequest,
	apperror.KindUnauthenticated: fiber.StatusUnauthorized,
	apperror.KindForbidden:       fiber.StatusForbidden,
	apperror.KindNotFound:        fiber.StatusNotFound,
	apperror.KindConflict:        fiber.StatusConflict,
	apperror.KindTooLarge:        fiber.StatusRequestEntityTooLarge,
	apperror.KindRateLimited:     fiber.StatusTooManyRequests,
	apperror.KindProviderFailed:  fiber.StatusBadGateway,
	apperror.KindUnavailable:     fiber.StatusServiceUnavailable,
}

// ErrorRenderer writes the body of an error response whose status is already set.
type ErrorRenderer func(c fiber.Ctx, body api.Error) error

type errorRendererKey struct{}

// SetErrorRenderer replaces the JSON error body for this request, as the guest pages do.
func SetErrorRenderer(c fiber.Ctx, render ErrorRenderer) {
	c.Locals(errorRendererKey{}, render)
}

// DescribeError returns the status code and the client-safe body for err.
func DescribeError(err error) (int, api.Error) {
	appError, isExpected := classifyError(err)
	if !isExpected {
		return fiber.StatusInternalServerError, api.Error{Code: "internal", Message: "Something went wrong on our side. Please try again."}
	}
	body := api.Error{Code: appError.Code, Message: appError.Message}
	if appError.Fields != nil {
		body.Fields = &appError.Fields
	}
	return statusByKind[appError.Kind], body
}

func classifyError(err error) (*apperror.Error, bool) {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError, true
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok && fiberError.Code != fiber.StatusInternalServerError {
		return convertFiberError(fiberError), true
	}
	if database.IsInvalidData(err) {
		return apperror.Invalid("Something you entered can’t be saved. Check it and try again."), true
	}
	if database.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) {
		return apperror.Unavailable("unavailable", "Ariya is busy right now. Please try again."), true
	}
	return nil, false
}

func convertFiberError(fiberError *fiber.Error) *apperror.Error {
	switch fiberError.Code {
	case fiber.StatusNotFound, fiber.StatusMethodNotAllowed:
		return apperror.NotFound("page")
	case fiber.StatusRequestEntityTooLarge:
		return errFileTooLarge
	default:
		return errUnreadableRequest
	}
}

func sendError(c fiber.Ctx, err error) error {
	status, body := DescribeError(err)
	c.Status(status)
	if render, ok := c.Locals(errorRendererKey{}).(ErrorRenderer); ok {
		return render(c, body)
	}
	return c.JSON(body)
}
