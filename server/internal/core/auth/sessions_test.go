package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

const email = "ade@example.com"

func addEmail(server *testserver.Server, account apiclient.Account) apiclient.Response {
	account.Post("/auth/code", apiclient.JSON{"email": email}).RequireSuccess()
	return account.Post("/me/contacts", apiclient.JSON{"email": email, "code": server.Outbox.FindCode(email)})
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	firstSession := server.SignIn(phone)
	server.Clock.Advance(time.Minute)
	secondSession := server.SignIn(phone)

	firstSession.Post("/auth/sign-out", nil).RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, firstSession.Get("/me").Status)
	assert.Equal(t, http.StatusOK, secondSession.Get("/me").Status)
}

func TestAlteredTokenIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	token := server.CreateAccount().Token

	response := server.Public.WithHeader("Authorization", "Bearer "+token[:len(token)-4]).Get("/me")

	assert.Equal(t, http.StatusUnauthorized, response.Status)
}

func TestSessionExpires(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	account := server.CreateAccount()

	server.Clock.Advance(181 * 24 * time.Hour)

	assert.Equal(t, http.StatusUnauthorized, account.Get("/me").Status)
}

func TestSecondContactSignsInToTheSameAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	account := server.CreateAccount()
	addEmail(server, account).RequireSuccess()
	server.Clock.Advance(time.Minute)

	assert.Equal(t, account.User.ID, server.SignIn(email).User.ID)
}

func TestSecondContactNeedsItsCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.CreateAccount().Post("/me/contacts", apiclient.JSON{"email": email, "code": "123456"})

	assert.Equal(t, http.StatusBadRequest, response.Status)
}

func TestContactOfAnotherAccountCannotBeAdded(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SignIn(email)
	server.Clock.Advance(time.Minute)

	assert.Equal(t, "contact_taken", addEmail(server, server.CreateAccount()).RequireError(http.StatusConflict).Code)
}

func TestBlankNameIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.CreateAccount().Patch("/me", apiclient.JSON{"displayName": " \u202e "})

	assert.Equal(t, "Enter your name.", response.RequireError(http.StatusBadRequest).Message)
}
