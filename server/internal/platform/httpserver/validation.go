package httpserver

import (
	"context"
	"fmt"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/adaptor"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
)

const (
	maxJSONBytes = 1 << 20
	// validatedBodyKey is the local from which the generated server binds the request body.
	validatedBodyKey = "x-oapi-codegen-validated-body"
)

var errRequestTooLarge = apperror.TooLarge("This request is too large. The limit is 1 MB.")

// Authenticator returns ctx with the caller that bearerToken identifies. It refuses a token that is not for operationID.
type Authenticator func(ctx context.Context, bearerToken, operationID string) (context.Context, error)

// LoadOperationRouter returns the router that finds a request's operation in openapi.yaml.
var LoadOperationRouter = sync.OnceValues(func() (routers.Router, error) {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateDateTime))
	document, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	return gorillamux.NewRouter(document)
})

// validateDateTime also refuses the first and last years, which a change of zone moves out of RFC 3339's range.
func validateDateTime(value string) error {
	timestamp, err := time.Parse(time.RFC3339, value)
	if err != nil {
		return err
	}
	if timestamp.Year() == 0 || timestamp.Year() == 9999 {
		return fmt.Errorf("year %d is out of range", timestamp.Year())
	}
	return nil
}

// NewValidator returns middleware that authenticates a request and validates it against
// openapi.yaml. It refuses a request that matches no operation.
func NewValidator(authenticate Authenticator) (fiber.Handler, error) {
	router, err := LoadOperationRouter()
	if err != nil {
		return nil, err
	}
	return func(c fiber.Ctx) error {
		request, err := adaptor.ConvertRequest(c, false)
		if err != nil {
			return errUnreadableRequest
		}
		route, pathParams, err := router.FindRoute(request)
		if err != nil {
			return apperror.NotFound("page")
		}
		if err := authenticateRequest(c, route.Operation, authenticate); err != nil {
			return err
		}
		input := &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route}
		if err := validateRequest(c, input); err != nil {
			return err
		}
		return c.Next()
	}, nil
}

// authenticateRequest requires a session unless the operation overrides `security`.
// A public operation still receives the caller when the token is valid for it.
func authenticateRequest(c fiber.Ctx, operation *openapi3.Operation, authenticate Authenticator) error {
	ctx, err := authenticate(c.Context(), strings.TrimPrefix(c.Get(fiber.HeaderAuthorization), "Bearer "), operation.OperationID)
	if err == nil {
		c.SetContext(ctx)
		return nil
	}
	isPublic := operation.Security != nil
	isRefused := apperror.HasKind(err, apperror.KindUnauthenticated) || apperror.HasKind(err, apperror.KindForbidden)
	if isPublic && isRefused {
		return nil
	}
	return err
}

func validateRequest(c fiber.Ctx, input *openapi3filter.RequestValidationInput) error {
	requestBody := input.Route.Operation.RequestBody
	isUpload := requestBody != nil && requestBody.Value.Content[fiber.MIMEMultipartForm] != nil
	if !isUpload && len(c.BodyRaw()) > maxJSONBytes {
		return errRequestTooLarge
	}

	input.Options = &openapi3filter.Options{
		AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
		ExcludeRequestBody:  isUpload,
		KeepValidatedValue:  true,
		SkipSettingDefaults: true,
	}
	if err := openapi3filter.ValidateRequest(c.Context(), input); err != nil {
		return describeValidationError(err)
	}
	if body, ok := input.Request.Body.(interface{ ValidatedValue() any }); ok {
		c.Locals(validatedBodyKey, body.ValidatedValue())
	}
	return nil
}
