package apiclient

import (
	"encoding/json"
	"net/http"

	"ariya/internal/api"
)

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	reporter    Reporter
	requestLine string
}

// RequireSuccess fails unless the status is 2xx.
func (r Response) RequireSuccess() Response {
	r.reporter.Helper()
	if r.Status/100 != 2 {
		r.reporter.Fatalf("%s: expected a 2xx status, actual %d: %s", r.requestLine, r.Status, r.Body)
	}
	return r
}

// RequireError fails unless the status is expectedStatus, and returns the error body.
func (r Response) RequireError(expectedStatus int) api.Error {
	r.reporter.Helper()
	if r.Status != expectedStatus {
		r.reporter.Fatalf("%s: expected status %d, actual %d: %s", r.requestLine, expectedStatus, r.Status, r.Body)
	}
	return unmarshalBody[api.Error](r)
}

// Decode fails unless the status is 2xx, and returns the JSON body.
func Decode[Body any](response Response) Body {
	response.reporter.Helper()
	return unmarshalBody[Body](response.RequireSuccess())
}

func unmarshalBody[Body any](response Response) Body {
	response.reporter.Helper()
	var body Body
	if err := json.Unmarshal(response.Body, &body); err != nil {
		response.reporter.Fatalf("%s: decode response: %v", response.requestLine, err)
	}
	return body
}
