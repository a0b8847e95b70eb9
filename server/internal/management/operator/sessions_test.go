package operator_test

import (
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/core/audit"
	"ariya/internal/management/operator"
)

const otherEmail = "bola@ariya.example"

var noncePattern = regexp.MustCompile(`nonce="\w+"`)

func assertSignInIsRequired(t *testing.T, response apiclient.Response) {
	t.Helper()
	assert.Contains(t, response.Header.Get("Location"), "/operator/sign-in")
}

func TestConsoleIsNotServedWithoutOperatorEmails(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	assert.Equal(t, http.StatusNotFound, server.Public.Get("/operator/sign-in").Status)
}

func TestSignInAnswersAnOperatorLikeAnyOtherAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.ConsoleSettings)
	recordAnswers := func(email string) (answers []string) {
		for _, code := range []string{"", "", "wrong"} {
			response := server.Public.PostConsoleSignIn(email, code)
			body := noncePattern.ReplaceAllString(strings.ReplaceAll(string(response.Body), email, ""), "")
			answers = append(answers, fmt.Sprint(response.Status, body))
		}
		return answers
	}

	assert.Equal(t, recordAnswers(otherEmail), recordAnswers(testserver.OperatorEmail))
}

func TestCorrectCodeOfAnotherAddressStartsNoSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.ConsoleSettings)
	server.Public.PostConsoleSignIn(otherEmail, "")

	response := server.Public.PostConsoleSignIn(otherEmail, server.Outbox.FindCode(otherEmail))

	assert.Equal(t, http.StatusForbidden, response.Status)
	assert.Empty(t, response.Header.Get("Set-Cookie"))
}

func TestSignInDoesNotRedirectToAnotherSite(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.ConsoleSettings)
	server.Public.PostConsoleSignIn(testserver.OperatorEmail, "")
	form := url.Values{"contact": {testserver.OperatorEmail}, "code": {server.Outbox.FindCode(testserver.OperatorEmail)}}

	response := server.Public.PostForm("/operator/sign-in?next=//other.example", form)

	assert.Equal(t, "/operator", response.Header.Get("Location"))
}

func TestAppSessionDoesNotOpenTheConsole(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	assertSignInIsRequired(t, f.Host.Get("/operator"))
	assertSignInIsRequired(t, f.Host.Get(apiclient.BuildConsolePath(f.Event)))
	assertSignInIsRequired(t, apiclient.Operator{Client: f.Host.Client}.PostAction(f.Event, audit.ActionUnfreezeWallet, reason))
}

func TestSessionExpires(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.Clock.Advance(operator.SessionLifetime)

	assertSignInIsRequired(t, f.operator.Get("/operator"))
}

func TestSignOutRevokesEverySessionOfTheOperator(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	secondSession := f.SignInOperator()

	secondSession.PostForm("/operator/sign-out", url.Values{"csrfToken": {secondSession.CSRFToken}})

	assertSignInIsRequired(t, f.operator.Get("/operator"))
}

func TestSessionOfAnAddressThatIsNoLongerListedIsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	require.NoError(t, f.DB.Exec("UPDATE operator_sessions SET email = ?", otherEmail).Error)

	assertSignInIsRequired(t, f.operator.Get("/operator"))
}

func TestActionWithoutTheSessionsCSRFTokenIsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	for _, token := range []string{"", f.SignInOperator().CSRFToken} {
		f.operator.CSRFToken = token
		assert.Equal(t, http.StatusForbidden, f.operator.PostAction(f.Event, audit.ActionFreezeWallet, reason).Status)
	}
	assert.False(t, f.Host.GetWallet(f.Event).IsFrozen)
}

func TestSignInFormOfAnotherSiteIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.ConsoleSettings)

	response := server.Public.WithHeader("Sec-Fetch-Site", "cross-site").PostConsoleSignIn(testserver.OperatorEmail, "")

	assert.Equal(t, http.StatusForbidden, response.Status)
}
