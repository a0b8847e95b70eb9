package operator_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/core/audit"
)

// insertUnsentPayout stores a due payout that Paystack has not received, as after a lost job or a lost request.
func (f fixture) insertUnsentPayout(status api.PayoutStatus, attemptCount int) {
	require.NoError(f.t, f.DB.Exec(`
		INSERT INTO payouts (id, event_id, host_id, amount_kobo, bank_code, bank_name, account_number, account_name, recipient_code,
		                     status, provider_status, attempt_count, check_due_at, created_at)
		SELECT gen_random_uuid(), event_id, host_id, 100000, bank_code, bank_name, account_number, account_name, recipient_code, ?, '', ?, ?, ?
		FROM bank_accounts JOIN events ON events.id = event_id`, status, attemptCount, f.Clock.Now(), f.Clock.Now()).Error)
}

func (f fixture) isPayoutAtPaystack() (isSent bool) {
	require.NoError(f.t, f.DB.Raw("SELECT provider_status <> '' FROM payouts").Scan(&isSent).Error)
	return isSent
}

func startWithFrozenWallet(t *testing.T) fixture {
	f := startFixture(t)
	f.fundWallet()
	f.performAction(audit.ActionFreezeWallet)
	return f
}

func TestFrozenWalletRefusesAWithdrawal(t *testing.T) {
	t.Parallel()
	f := startWithFrozenWallet(t)

	response := f.Host.PostPayout(f.Event, testserver.GiftNetKobo)

	assert.Equal(t, "wallet_frozen", response.RequireError(http.StatusConflict).Code)
}

func TestMoneyInAFrozenWalletIsATask(t *testing.T) {
	t.Parallel()

	assert.Contains(t, startWithFrozenWallet(t).getEventPageText(), "Frozen wallet holds money · ₦4,725")
}

func TestFrozenWalletCannotBeClosed(t *testing.T) {
	t.Parallel()
	f := startWithFrozenWallet(t)
	f.CancelEvent()

	assert.False(t, f.Host.GetWallet(f.Event).CanClose)
	assert.Equal(t, "wallet_frozen", f.Host.PostWalletClosing(f.Event).RequireError(http.StatusConflict).Code)
}

func TestUnsentPayoutIsHeldUntilTheWalletIsUnfrozen(t *testing.T) {
	t.Parallel()
	f := startWithFrozenWallet(t)
	f.insertUnsentPayout(api.PayoutStatusRequested, 0)

	f.RunSweeps()
	require.False(t, f.isPayoutAtPaystack())
	assert.Contains(t, f.getEventPageText(), "Payout on hold · ₦1,000")

	f.performAction(audit.ActionUnfreezeWallet)
	f.RunSweeps()
	assert.True(t, f.isPayoutAtPaystack())
}

func TestPayoutWhoseRequestWasLostIsNotResentFromAFrozenWallet(t *testing.T) {
	t.Parallel()
	f := startWithFrozenWallet(t)
	f.insertUnsentPayout(api.PayoutStatusProcessing, 1)

	f.RunSweeps()
	require.False(t, f.isPayoutAtPaystack())

	f.performAction(audit.ActionUnfreezeWallet)
	f.PollPayouts()
	assert.True(t, f.isPayoutAtPaystack())
}
