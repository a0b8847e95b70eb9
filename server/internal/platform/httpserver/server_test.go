package httpserver_test

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/platform/httpserver"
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

func TestUploadHasALongerTimeoutThanOtherRequests(t *testing.T) {
	t.Parallel()
	server := httpserver.New(slog.New(slog.DiscardHandler), nil, "secret")
	deadlineByType := map[string]time.Time{}
	server.Post("/", func(c fiber.Ctx) error {
		deadlineByType[c.Get(fiber.HeaderContentType)], _ = c.Context().Deadline()
		return nil
	})

	for _, contentType := range []string{fiber.MIMEApplicationJSON, fiber.MIMEMultipartForm} {
		request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/", nil)
		request.Header.Set(fiber.HeaderContentType, contentType)
		response, err := server.Test(request, fiber.TestConfig{})
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
	}

	assert.Greater(t, deadlineByType[fiber.MIMEMultipartForm].Sub(deadlineByType[fiber.MIMEApplicationJSON]), 40*time.Second)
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
