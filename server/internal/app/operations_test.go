package app_test

import (
	"maps"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/standins"
	"ariya/internal/api"
	"ariya/internal/platform/optional"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// sampleRequest is the smallest request that an operation's schema accepts.
// It names a real event, and ids that do not exist for everything else.
type sampleRequest struct {
	*openapi3.Operation
	method string
	path   string
	// bodySchema is nil for an operation without a JSON body.
	bodySchema *openapi3.Schema
	eventID    uuid.UUID
}

// listSampleRequests returns a request for every operation of openapi.yaml, in a fixed order.
func listSampleRequests(t *testing.T, eventID uuid.UUID) []sampleRequest {
	document, err := api.GetSpec()
	require.NoError(t, err)

	requests := map[string]sampleRequest{}
	for template, pathItem := range document.Paths.Map() {
		path := pathParameterPattern.ReplaceAllString(strings.Replace(template, "{id}", eventID.String(), 1), uuid.NewString())
		for method, operation := range pathItem.Operations() {
			request := sampleRequest{Operation: operation, method: method, path: path, eventID: eventID}
			if operation.RequestBody != nil && operation.RequestBody.Value.Content["application/json"] != nil {
				request.bodySchema = operation.RequestBody.Value.Content["application/json"].Schema.Value
			}
			requests[operation.OperationID] = request
		}
	}
	return slices.SortedFunc(maps.Values(requests), func(first, second sampleRequest) int {
		return strings.Compare(first.OperationID, second.OperationID)
	})
}

func (r sampleRequest) requiresSession() bool { return r.Security == nil }

func (r sampleRequest) send(client apiclient.Client) apiclient.Response {
	switch {
	case r.bodySchema != nil:
		return client.SendJSON(r.method, r.path, r.buildBody())
	case r.RequestBody != nil:
		return client.PostFile(r.path, "guests.csv", []byte("Name\nAdé\n"))
	default:
		return client.SendJSON(r.method, r.path, nil)
	}
}

func (r sampleRequest) buildBody() apiclient.JSON {
	body := buildSampleObject(r.bodySchema)
	if r.bodySchema.Properties["eventId"] != nil {
		body["eventId"] = r.eventID
	}
	return body
}

func buildSampleObject(schema *openapi3.Schema) apiclient.JSON {
	object := apiclient.JSON{}
	for _, name := range schema.Required {
		object[name] = buildSampleValue(schema.Properties[name].Value)
	}
	return object
}

func buildSampleValue(schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("object"):
		return buildSampleObject(schema)
	case schema.Type.Is("array"):
		return []any{buildSampleValue(schema.Items.Value)}
	case schema.Type.Is("boolean"):
		return true
	case schema.Type.Is("integer"):
		return optional.GetOr(schema.Min, 1)
	case schema.Format == "uuid":
		return uuid.New()
	case schema.Format == "date-time":
		return standins.StoppedTime
	case strings.Contains(schema.Pattern, "{10}"):
		return "0123456789"
	default:
		return "123456"
	}
}
