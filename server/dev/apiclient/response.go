package apiclient

import (
	"encoding/csv"
	"encoding/json"
	"net/http"
	"strings"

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

// ReadCSVRecords returns the rows after the header of a successful CSV response.
func (r Response) ReadCSVRecords() [][]string {
	r.reporter.Helper()
	content, hasByteOrderMark := strings.CutPrefix(string(r.RequireSuccess().Body), "\ufeff")
	if !hasByteOrderMark {
		r.reporter.Fatalf("CSV response has no byte order mark")
	}
	records, err := csv.NewReader(strings.NewReader(content)).ReadAll()
	if err != nil {
		r.reporter.Fatalf("parse CSV response: %v", err)
	}
	return records[1:]
}
