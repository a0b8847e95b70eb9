package httpserver_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

func TestUnknownRouteIsNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	assert.Equal(t, "not_found", server.Public.Get("/unknown").RequireError(http.StatusNotFound).Code)
}

func TestMalformedIDIsNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	assert.Equal(t, http.StatusNotFound, server.CreateAccount().Get("/events/1").Status)
}

func TestUnknownFieldIsNamed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.Public.Post("/auth/code", apiclient.JSON{"telephone": "08031234567"})

	assert.Contains(t, response.RequireError(http.StatusBadRequest).Message, "telephone")
}

func TestJSONBodyPastTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.Public.Post("/auth/code", apiclient.JSON{"email": strings.Repeat("a", 1<<20)})

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge).Message, "1 MB")
}

func TestPageSizePastTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.CreateAccount().Get("/events?limit=201")

	assert.Equal(t, "limit can be at most 200.", response.RequireError(http.StatusBadRequest).Message)
}

func TestResponseCarriesARequestID(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	assert.NotEmpty(t, server.Public.Get("/readyz").RequireSuccess().Header.Get("X-Request-ID"))
}
