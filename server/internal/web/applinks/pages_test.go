package applinks_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/testserver"
)

func TestAppleAssociationFileNamesTheApp(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, map[string]string{"APPLE_TEAM_ID": "ABCDE12345"})

	response := server.Public.Get("/.well-known/apple-app-site-association").RequireSuccess()

	assert.Contains(t, string(response.Body), `"appIDs":["ABCDE12345.ng.ariya.app"]`)
}

func TestAppleAssociationFileMatchesShopsBeforeItExcludesDeepPaths(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, map[string]string{"APPLE_TEAM_ID": "ABCDE12345"})

	response := server.Public.Get("/.well-known/apple-app-site-association").RequireSuccess()

	assert.Contains(t, string(response.Body), `[{"/":"/e/*/shop"},{"/":"/i/*/shop"},{"/":"/*/*/*","exclude":true}`)
}

func TestAndroidAssociationFileListsEachCertificate(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, map[string]string{"ANDROID_CERT_FINGERPRINTS": "AA:01,BB:02"})

	response := server.Public.Get("/.well-known/assetlinks.json").RequireSuccess()

	assert.Contains(t, string(response.Body), `"sha256_cert_fingerprints":["AA:01","BB:02"]`)
}

func TestUnconfiguredAssociationFileIsNotFound(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusNotFound, testserver.Start(t).Public.Get("/.well-known/assetlinks.json").Status)
}
