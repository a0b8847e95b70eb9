package paystack

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestEachRouteHasPaystacksLimit(t *testing.T) {
	t.Parallel()
	for _, route := range []struct {
		method, path string
		expected     int
	}{
		{http.MethodPost, "/transaction/initialize", 1200},
		{http.MethodGet, "/transaction/verify/A", 3000},
		{http.MethodGet, "/bank/resolve?bank_code=058", 1500},
		{http.MethodPost, "/transfer", 900},
		{http.MethodPost, "/transferrecipient", 600},
		{http.MethodGet, "/transaction?status=success", 600},
	} {
		assert.Equal(t, route.expected, findEndpoint(route.method, route.path).getLimit(600), route.path)
	}
}

func TestRequestsForDifferentIDsShareALimit(t *testing.T) {
	t.Parallel()
	assert.Equal(t, findEndpoint(http.MethodGet, "/dispute/1"), findEndpoint(http.MethodGet, "/dispute/2"))
}

func TestPauseLastsUntilTheLimitResets(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 42*time.Second, endpointInitialize.computePause(http.Header{"X-Ratelimit-Reset": {"42"}}))
}

func TestPauseLastsAtMostAMinute(t *testing.T) {
	t.Parallel()
	assert.Equal(t, time.Minute, endpointVerify.computePause(http.Header{"Retry-After": {"86400"}}))
}
