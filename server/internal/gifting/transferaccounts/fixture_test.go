package transferaccounts_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/finance/reconcile"
	"ariya/internal/platform/database"
)

// The ₦10,000 transfer that the tests use loses 1% to Paystack and 2% to Ariya.
const (
	grossKobo  int64 = 10_000_00
	netKobo    int64 = 9_700_00
	senderName       = "Ada Ngozi Eze"
)

var (
	switchOn  = apiclient.JSON{"enabled": true}
	switchOff = apiclient.JSON{"enabled": false}
	hideNames = apiclient.JSON{"hideSenderNames": true}
)

// fixture is a published event with a bank account for payouts.
type fixture struct {
	testserver.WalletFixture
	t       *testing.T
	account api.TransferAccount
}

func startWithoutAccount(t *testing.T, overrides ...map[string]string) fixture {
	f := fixture{WalletFixture: testserver.StartWithWallet(t, overrides...), t: t}
	f.Host.AddBankAccount(f.Event)
	return f
}

func startWithAccount(t *testing.T, overrides ...map[string]string) fixture {
	f := startWithoutAccount(t, overrides...)
	f.account = f.Host.EnableTransferAccount(f.Event)
	return f
}

func (f fixture) updateAccount(changes apiclient.JSON) api.TransferAccount {
	return apiclient.Decode[api.TransferAccount](f.Host.PutTransferAccount(f.Event, changes))
}

func (f fixture) createOtherEvent() api.Event {
	event := f.Host.CreatePublishedEvent(nil)
	f.Host.AddBankAccount(event)
	return event
}

func (f fixture) cancelEvent() {
	f.Host.Post(f.BuildPath("/cancel"), nil).RequireSuccess()
}

func (f fixture) pauseSpraying() {
	f.Host.UpdateSprayConfig(f.Event, switchOff)
}

func (f fixture) closeWallet() {
	f.PayGift()
	f.SettlePayments()
	f.EndEvent()
	f.Host.Post(f.BuildPath("/wallet/close"), nil).RequireSuccess()
}

func (f fixture) deleteHost() {
	f.EndEvent()
	f.Host.Delete("/me").RequireSuccess()
}

// waitForBackoff tells the backoff after a failed attempt, which is minutes, from the lease during it.
func (f fixture) waitForBackoff() {
	f.WaitUntil("the attempt has failed", func() (hasFailed bool) {
		query := f.DB.Raw("SELECT coalesce(due_at > ?, false) FROM transfer_accounts", f.Clock.Now().Add(5*time.Minute))
		require.NoError(f.t, query.Scan(&hasFailed).Error)
		return hasFailed
	})
}

func (f fixture) runSweepsAfter(delay time.Duration) {
	f.Clock.Advance(delay)
	f.RunSweeps()
}

func (f fixture) waitForDeactivation() {
	f.WaitUntil("the account is deactivated", func() (isClosed bool) {
		require.NoError(f.t, f.DB.Raw("SELECT status = 'closed' FROM transfer_accounts WHERE event_id = ?", f.Event.ID).Scan(&isClosed).Error)
		return isClosed
	})
}

func (f fixture) sendTransfer(overrides ...func(*fakepaystack.Transaction)) (reference string) {
	return f.SendTransfer(f.account, grossKobo, "ADA NGOZI EZE", overrides...)
}

// holdTransfer sends a transfer and returns its webhook undelivered.
func (f fixture) holdTransfer(overrides ...func(*fakepaystack.Transaction)) (reference string, webhook fakepaystack.Webhook) {
	f.Paystack.HoldWebhooks()
	reference = f.sendTransfer(overrides...)
	return reference, f.Paystack.TakeHeldWebhooks()[0]
}

func (f fixture) deliverWebhooks(webhooks ...fakepaystack.Webhook) {
	require.NoError(f.t, f.Paystack.DeliverWebhooks(webhooks...))
}

// listFindings returns the check of each ledger difference and operator task.
func (f fixture) listFindings() []string {
	report, err := reconcile.BuildReport(f.t.Context(), f.DB, f.Clock.Now())
	require.NoError(f.t, err)
	checks := database.MapRows(report.Differences, func(finding reconcile.Finding) string { return finding.Check })
	return append(checks, database.MapRows(report.OperatorTasks, func(task reconcile.Task) string { return task.Check })...)
}
