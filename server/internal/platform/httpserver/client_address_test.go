package httpserver_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

// readStoredAddress returns what the server stores about the caller of a request with the header forwardedFor.
func readStoredAddress(t *testing.T, server *testserver.Server, forwardedFor string) (stored string) {
	t.Helper()
	email := uuid.NewString() + "@example.com"
	server.Public.WithAddress(forwardedFor).Post("/auth/code", apiclient.JSON{"email": email}).RequireSuccess()
	require.NoError(t, server.DB.Raw("SELECT requester FROM sign_in_codes WHERE destination = ?", email).Scan(&stored).Error)
	return stored
}

func TestProxyOnLoopbackNamesTheCaller(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, testCase := range []struct {
		first, second string
		isSameCaller  bool
	}{
		{"198.51.100.1", "198.51.100.2", false},
		{"198.51.100.1", "::ffff:198.51.100.1", true},
		{"2001:db8::1", "2001:db8::2", true},
		{"2001:db8::1", "2001:db8:0:1::1", false},
		{"198.51.100.1", "203.0.113.9, 198.51.100.1", true}, // The caller wrote the first element.
	} {
		actual := readStoredAddress(t, server, testCase.first) == readStoredAddress(t, server, testCase.second)
		assert.Equal(t, testCase.isSameCaller, actual, testCase)
	}
}

func TestHeaderOfAnUntrustedPeerIsIgnored(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, map[string]string{"TRUSTED_PROXIES": "192.0.2.1"})

	assert.Equal(t, readStoredAddress(t, server, "198.51.100.1"), readStoredAddress(t, server, "198.51.100.2"))
}

func TestAddressIsStoredAsAHash(t *testing.T) {
	t.Parallel()

	assert.Regexp(t, `^[0-9a-f]{32}$`, readStoredAddress(t, testserver.Start(t), "198.51.100.1"))
}
