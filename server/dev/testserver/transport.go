package testserver

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"

	"ariya/internal/platform/httpserver"
)

func newTransport(tb testing.TB) *http.Transport {
	transport := &http.Transport{MaxIdleConnsPerHost: 256}
	// An open connection that never sent a request would delay the server's shutdown.
	context.AfterFunc(tb.Context(), transport.CloseIdleConnections)
	return transport
}

// contractTransport fails the test when a JSON response does not match openapi.yaml.
type contractTransport struct {
	tb        testing.TB
	serverURL string
	next      http.RoundTripper
}

func (t *contractTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	router, err := httpserver.LoadOperationRouter()
	if err != nil {
		return nil, err
	}
	response, err := t.next.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	route, pathParams, _ := router.FindRoute(request) // The guest pages have no operation.
	isJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	if route == nil || !isJSON || !strings.HasPrefix(request.URL.String(), t.serverURL) {
		return response, nil
	}

	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   response.Body,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	if err := openapi3filter.ValidateResponse(request.Context(), input); err != nil {
		t.tb.Errorf("response of %s violates openapi.yaml: %v", route.Operation.OperationID, err)
	}
	response.Body = input.Body // The validator replaces the body that it has read.
	return response, nil
}
