package payouts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

const otherEmail = "other@example.com"

func startWithStaleCode(t *testing.T) testserver.WalletFixture {
	f := testserver.StartWithWallet(t)
	f.Clock.Advance(15 * time.Minute)
	return f
}

// requestCode returns the body that verifies a new code. field is "phone" or "email".
func requestCode(f testserver.WalletFixture, field, destination string) apiclient.JSON {
	f.Host.Post("/auth/code", apiclient.JSON{field: destination}).RequireSuccess()
	return apiclient.JSON{field: destination, "code": f.Outbox.FindCode(destination)}
}

func TestBankAccountNeedsACodeFromTheLast15Minutes(t *testing.T) {
	t.Parallel()
	f := startWithStaleCode(t)

	assert.Equal(t, "verification_required", putBankAccount(f, "0123456789").RequireError(http.StatusForbidden).Code)
	assert.Nil(t, f.Host.GetWallet(f.Event).BankAccount)
}

func TestFreshCodeAllowsABankAccount(t *testing.T) {
	t.Parallel()
	f := startWithStaleCode(t)

	f.Host.Post("/me/verification", requestCode(f, "phone", *f.Host.User.Phone)).RequireSuccess()

	assert.Equal(t, http.StatusOK, putBankAccount(f, "0123456789").Status)
}

func TestSignInCodeCannotBeReusedAsAFreshCode(t *testing.T) {
	t.Parallel()
	f := startWithStaleCode(t)
	phone := *f.Host.User.Phone

	f.Host.Post("/me/verification", apiclient.JSON{"phone": phone, "code": f.Outbox.FindCode(phone)}).RequireError(http.StatusBadRequest)

	assert.Equal(t, http.StatusForbidden, putBankAccount(f, "0123456789").Status)
}

func TestCodeOfAnotherContactIsNotAFreshCode(t *testing.T) {
	t.Parallel()
	f := startWithStaleCode(t)

	f.Host.Post("/me/verification", requestCode(f, "email", otherEmail)).RequireError(http.StatusBadRequest)

	assert.Equal(t, http.StatusForbidden, putBankAccount(f, "0123456789").Status)
}

func TestFreshCodeCountsOnlyForItsOwnSession(t *testing.T) {
	t.Parallel()
	f := startWithStaleCode(t)

	f.SignIn(*f.Host.User.Phone)

	assert.Equal(t, http.StatusForbidden, putBankAccount(f, "0123456789").Status)
}

func TestAddingAContactThatCouldReceiveCodesNeedsAFreshCode(t *testing.T) {
	t.Parallel()
	f := startWithStaleCode(t)

	response := f.Host.Post("/me/contacts", requestCode(f, "email", otherEmail))

	assert.Equal(t, "verification_required", response.RequireError(http.StatusForbidden).Code)
}
