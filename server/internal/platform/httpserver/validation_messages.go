package httpserver

import (
	"cmp"
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/money"
	"ariya/internal/platform/text"
)

var errUnreadableRequest = apperror.Invalid("We couldn’t read this request. Update the app and try again.")

// describeValidationError words a schema violation for the user, with the schema's `title`
// as the field's label. The library's own message is not used: it holds the submitted value.
func describeValidationError(err error) *apperror.Error {
	requestError, ok := errors.AsType[*openapi3filter.RequestError](err)
	if ok && requestError.Parameter != nil && requestError.Parameter.In == openapi3.ParameterInPath {
		return apperror.NotFound("page")
	}
	var field string
	if ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}

	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		if field == "" {
			return errUnreadableRequest
		}
		return apperror.InvalidField(field, field+" is missing or not valid.")
	}
	field = cmp.Or(field, strings.Join(schemaError.JSONPointer(), "."))
	if field == "" {
		return apperror.Invalid("This request is not valid: " + schemaError.Reason + ".")
	}
	return apperror.InvalidField(field, describeViolation(field, schemaError))
}

func describeViolation(field string, violation *openapi3.SchemaError) string {
	schema := violation.Schema
	label := cmp.Or(schema.Title, field)
	switch violation.SchemaField {
	case "required":
		return field + " is required."
	case "minLength":
		if schema.MinLength == 1 {
			return label + " is required."
		}
		return fmt.Sprintf("%s needs at least %d characters.", label, schema.MinLength)
	case "maxLength":
		return fmt.Sprintf("%s can have at most %s characters.", label, text.FormatCount(*schema.MaxLength))
	case "minItems":
		return fmt.Sprintf("%s: choose at least %d.", label, schema.MinItems)
	case "maxItems":
		return fmt.Sprintf("%s: the limit is %s.", label, text.FormatCount(*schema.MaxItems))
	case "minimum":
		return fmt.Sprintf("%s must be at least %s.", label, formatBound(field, *schema.Min))
	case "maximum":
		return fmt.Sprintf("%s can be at most %s.", label, formatBound(field, *schema.Max))
	default:
		return label + " is not valid."
	}
}

func formatBound(field string, bound float64) string {
	if strings.Contains(field, "Kobo") {
		return money.FormatNaira(int64(bound))
	}
	return text.FormatCount(int64(bound))
}
