package auth_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

const phone = "+2348031234567"

func requestCode(server *testserver.Server) apiclient.Response {
	return server.Public.Post("/auth/code", apiclient.JSON{"phone": phone})
}

// sendCode requests a code and returns it with another code that is wrong.
func sendCode(server *testserver.Server) (code, wrongCode string) {
	requestCode(server).RequireSuccess()
	code = server.Outbox.FindCode(phone)
	if code == "000000" {
		return code, "111111"
	}
	return code, "000000"
}

func verifyCode(server *testserver.Server, code string) apiclient.Response {
	return server.Public.Post("/auth/verify", apiclient.JSON{"phone": phone, "code": code})
}

func TestFirstSignInCreatesAnAccountWithoutAName(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code, _ := sendCode(server)

	user := apiclient.Decode[api.Session](verifyCode(server, code)).User

	assert.Equal(t, new(phone), user.Phone)
	assert.Empty(t, user.DisplayName)
}

func TestEmailSignInIgnoresCase(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first := server.SignIn("ade@example.com")
	server.Clock.Advance(time.Minute)
	server.Public.Post("/auth/code", apiclient.JSON{"email": " Ade@Example.COM"}).RequireSuccess()

	response := server.Public.Post("/auth/verify", apiclient.JSON{"email": "ADE@example.com", "code": server.Outbox.FindCode("ade@example.com")})

	assert.Equal(t, first.User.ID, apiclient.Decode[api.Session](response).User.ID)
}

func TestWrongCodeCreatesNoAccountOrSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, wrongCode := sendCode(server)

	appError := verifyCode(server, wrongCode).RequireError(http.StatusBadRequest)

	assert.Contains(t, appError.Message, "isn’t right")
	assert.Zero(t, server.CountRows("users")+server.CountRows("sessions"))
}

func TestCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code, _ := sendCode(server)
	verifyCode(server, code).RequireSuccess()

	assert.Equal(t, http.StatusBadRequest, verifyCode(server, code).Status)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code, _ := sendCode(server)

	server.Clock.Advance(10 * time.Minute)

	assert.Contains(t, verifyCode(server, code).RequireError(http.StatusBadRequest).Message, "expired")
}

func TestCodeIsNotStoredInClearText(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code, _ := sendCode(server)

	var storedValue string
	require.NoError(t, server.DB.Raw("SELECT encode(code_hash, 'escape') FROM sign_in_codes").Scan(&storedValue).Error)

	assert.NotContains(t, storedValue, code)
	assert.Zero(t, server.CountRows("messages"))
}

func TestConcurrentGuessesGetFiveAttempts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code, wrongCode := sendCode(server)

	var comparedCount atomic.Int64
	var guesses sync.WaitGroup
	for range 20 {
		guesses.Go(func() {
			if verifyCode(server, wrongCode).Status == http.StatusBadRequest {
				comparedCount.Add(1)
			}
		})
	}
	guesses.Wait()

	assert.EqualValues(t, 5, comparedCount.Load())
	assert.Equal(t, http.StatusTooManyRequests, verifyCode(server, code).Status)
}

func TestSecondCodeWithinThirtySecondsIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	sendCode(server)

	assert.Contains(t, requestCode(server).RequireError(http.StatusTooManyRequests).Message, "30 seconds")
}

func TestSixthCodeInAnHourIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 5 {
		sendCode(server)
		server.Clock.Advance(time.Minute)
	}

	assert.Contains(t, requestCode(server).RequireError(http.StatusTooManyRequests).Message, "5 codes an hour")
}

func TestTwentyFailuresAcrossCodesLockADestinationForADay(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 4 {
		_, wrongCode := sendCode(server)
		for range 5 {
			verifyCode(server, wrongCode).RequireError(http.StatusBadRequest)
		}
		server.Clock.Advance(time.Hour)
	}

	assert.Contains(t, requestCode(server).RequireError(http.StatusTooManyRequests).Message, "20 wrong codes")
	server.Clock.Advance(24 * time.Hour)
	assert.Equal(t, http.StatusNoContent, requestCode(server).Status)
}

func TestSMSWithoutAGatewayIsRefusedWithAnAlternative(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, map[string]string{"SMS_GATEWAY_URL": ""})

	assert.Equal(t, "sms_unavailable", requestCode(server).RequireError(http.StatusServiceUnavailable).Code)
}

func TestSMSOutsideTheAllowedRegionsIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.Public.Post("/auth/code", apiclient.JSON{"phone": "+447400123456"})

	assert.Equal(t, "sms_unavailable", response.RequireError(http.StatusBadRequest).Code)
}

func TestSignInCodesHaveTheirOwnSMSBudget(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, map[string]string{"SMS_DAILY_BUDGET": "0", "SIGN_IN_SMS_DAILY_BUDGET": "1"})
	server.CreateAccount()

	assert.Equal(t, http.StatusTooManyRequests, requestCode(server).Status)
}

func TestGatewayFailureIsReported(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Outbox.SetRefusedRecipients(phone)

	assert.Equal(t, "provider_failed", requestCode(server).RequireError(http.StatusBadGateway).Code)
}
