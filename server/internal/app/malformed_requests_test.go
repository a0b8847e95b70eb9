package app_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

var (
	malformedTexts = []string{
		"", " ", "\x00", "\xff", "%_\\'\"?", "-1", "99999999999999999999", "e30", "0000-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00",
		strings.Repeat("ọ", 600),
	}
	malformedValues = []any{nil, true, -1, 1.5, 1e30, []any{nil}, []any{apiclient.JSON{}}, apiclient.JSON{}}
	malformedBodies = []string{"", "null", "[]", "{", `{"a":1}{}`, strings.Repeat("[", 20_000)}
)

func assertNoServerError(t *testing.T, response apiclient.Response, input ...any) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusInternalServerError, "%.80q", input)
}

func TestMalformedBodyIsNeverAServerError(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	for _, request := range listSampleRequests(t, f.Event.ID) {
		if request.RequestBody == nil {
			continue
		}
		for _, body := range malformedBodies {
			for _, contentType := range []string{"application/json", "multipart/form-data; boundary=a", ""} {
				assertNoServerError(t, f.Host.Send(request.method, request.path, contentType, []byte(body)), request.OperationID, body)
			}
		}
	}
}

func TestMalformedFieldIsNeverAServerError(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	values := malformedValues
	for _, text := range malformedTexts {
		values = append(values, text)
	}

	for _, request := range listSampleRequests(t, f.Event.ID) {
		if request.bodySchema == nil {
			continue
		}
		for field := range request.bodySchema.Properties {
			for _, value := range values {
				body := request.buildBody()
				body[field] = value
				assertNoServerError(t, f.Host.SendJSON(request.method, request.path, body), request.OperationID, field, value)
			}
		}
	}
}

func TestMalformedQueryIsNeverAServerError(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	for _, request := range listSampleRequests(t, f.Event.ID) {
		// With a session, the board would ignore its token and stream without end.
		client := f.Public
		if request.requiresSession() {
			client = f.Host.Client
		}
		for _, parameter := range request.Parameters {
			if parameter.Value.In != openapi3.ParameterInQuery {
				continue
			}
			for _, text := range malformedTexts {
				variant := request
				variant.path += "?" + url.Values{parameter.Value.Name: {text}}.Encode()
				assertNoServerError(t, variant.send(client), request.OperationID, parameter.Value.Name, text)
			}
		}
	}
}

func TestMalformedGuestPagePathIsNeverAServerError(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	sprayPath := "/s/" + f.GetSpraySlug()

	for _, text := range malformedTexts {
		for _, prefix := range []string{"/i/", "/s/", "/e/", "/p/", "/b/", "/static/", sprayPath + "/funds/", sprayPath + "/items/"} {
			assertNoServerError(t, f.Public.Get(prefix+url.PathEscape(text)), prefix, text)
		}
	}
}
