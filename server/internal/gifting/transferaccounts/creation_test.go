package transferaccounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestSwitchingOnCreatesAnAccountNamedAfterTheEvent(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)

	assert.True(t, f.account.Enabled)
	assert.Equal(t, "Wema Bank", *f.account.BankName)
	assert.Equal(t, "ARIYA/OLAYINKA & SEGUN", *f.account.AccountName)
	assert.Equal(t, f.Paystack.ListDedicatedAccounts()[0].Number, *f.account.AccountNumber)
}

func TestAccountNeedsABankAccount(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	assert.Equal(t, "bank_account_required", f.Host.PutTransferAccount(f.Event, switchOn).RequireError(http.StatusConflict).Code)
}

func TestDraftGetsNoAccount(t *testing.T) {
	t.Parallel()
	f := startWithoutAccount(t)

	assert.Equal(t, "event_draft", f.Host.PutTransferAccount(f.Host.CreateDraftEvent(nil), switchOn).RequireError(http.StatusConflict).Code)
}

func TestDraftWithATransferSettingCanBeDeleted(t *testing.T) {
	t.Parallel()
	f := startWithoutAccount(t)
	draft := f.Host.CreateDraftEvent(nil)
	f.Host.PutTransferAccount(draft, hideNames).RequireSuccess()

	f.Host.Delete(apiclient.BuildEventPath(draft, "")).RequireSuccess()

	assert.Zero(t, f.CountRows("transfer_accounts"))
}

func TestServerWithoutATransferBankOffersNoAccount(t *testing.T) {
	t.Parallel()
	f := startWithoutAccount(t, map[string]string{"PAYSTACK_TRANSFER_BANK": ""})

	assert.Equal(t, api.TransferAccountStatusUnavailable, f.Host.GetTransferAccount(f.Event).Status)
	assert.Equal(t, "transfers_unavailable", f.Host.PutTransferAccount(f.Event, switchOn).RequireError(http.StatusConflict).Code)
}

func TestLostResponseCreatesOneCustomerAndOneAccount(t *testing.T) {
	t.Parallel()
	for _, route := range []string{fakepaystack.RouteGetCustomer, fakepaystack.RouteCreateCustomer, fakepaystack.RouteCreateAccount} {
		t.Run(route, func(t *testing.T) {
			t.Parallel()
			f := startWithoutAccount(t)
			f.Paystack.InjectFault(route, fakepaystack.FaultLostResponse)
			f.updateAccount(switchOn)
			f.waitForBackoff()

			f.runSweepsAfter(time.Hour)

			assert.Equal(t, api.TransferAccountStatusActive, f.Host.EnableTransferAccount(f.Event).Status)
			assert.Equal(t, 1, f.Paystack.CountRequests(fakepaystack.RouteCreateCustomer))
			assert.Len(t, f.Paystack.ListDedicatedAccounts(), 1)
		})
	}
}

func TestHTMLNotFoundIsNotTakenForAMissingCustomer(t *testing.T) {
	t.Parallel()
	f := startWithoutAccount(t)
	f.Paystack.InjectFault(fakepaystack.RouteGetCustomer, fakepaystack.FaultHTMLNotFound)

	f.updateAccount(switchOn)
	f.waitForBackoff()

	assert.Zero(t, f.Paystack.CountRequests(fakepaystack.RouteCreateCustomer))
}

func TestCrashBeforeTheAccountIsStoredAdoptsIt(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	const resetSQL = "UPDATE transfer_accounts SET status = 'creating', provider_id = 0, account_number = '', due_at = ?"
	require.NoError(t, f.DB.Exec(resetSQL, f.Clock.Now().Add(time.Minute)).Error)

	f.runSweepsAfter(time.Minute)

	assert.Equal(t, f.account, f.Host.EnableTransferAccount(f.Event))
	assert.Len(t, f.Paystack.ListDedicatedAccounts(), 1)
}

func TestSwitchingAndSweepingDuringAnAttemptStartsNoSecond(t *testing.T) {
	t.Parallel()
	f := startWithoutAccount(t)
	f.Paystack.DelayResponse(fakepaystack.RouteGetCustomer, func() {
		f.updateAccount(switchOff)
		f.updateAccount(switchOn)
		f.RunSweeps()
	})

	f.Host.EnableTransferAccount(f.Event)

	assert.Equal(t, 1, f.Paystack.CountRequests(fakepaystack.RouteGetCustomer))
}

func TestRefusalByPaystackIsExplained(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t, map[string]string{"PAYSTACK_TRANSFER_BANK": "unknown-bank"})

	assert.Equal(t, api.TransferAccountStatusFailed, f.account.Status)
	assert.False(t, f.account.Enabled)
	assert.Contains(t, *f.account.FailureReason, "Preferred bank is not available")
}

func TestRetryAfterARefusalReusesTheCustomer(t *testing.T) {
	t.Parallel()
	f := startWithoutAccount(t)
	f.Paystack.InjectFault(fakepaystack.RouteCreateAccount, fakepaystack.FaultFeatureDisabled)
	require.Equal(t, api.TransferAccountStatusFailed, f.Host.EnableTransferAccount(f.Event).Status)

	assert.Equal(t, api.TransferAccountStatusActive, f.Host.EnableTransferAccount(f.Event).Status)
	assert.Equal(t, 1, f.Paystack.CountRequests(fakepaystack.RouteCreateCustomer))
}

func TestRetryAfterARefusalSendsTheCurrentDetails(t *testing.T) {
	t.Parallel()
	f := startWithoutAccount(t)
	f.Paystack.InjectFault(fakepaystack.RouteCreateAccount, fakepaystack.FaultFeatureDisabled)
	f.Host.EnableTransferAccount(f.Event)

	f.UpdateEvent(apiclient.JSON{"title": "Ada & Obi"})

	assert.Equal(t, "ARIYA/ADA & OBI", *f.Host.EnableTransferAccount(f.Event).AccountName)
}

func TestSwitchingOffAndOnKeepsTheAccount(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)

	f.updateAccount(switchOff)
	f.RunSweeps()

	assert.Equal(t, f.account, f.updateAccount(switchOn))
}

func TestConcurrentRequestsGiveAHostThreeAccounts(t *testing.T) {
	t.Parallel()
	f := startWithoutAccount(t)
	var events []api.Event
	for range 6 {
		events = append(events, f.createOtherEvent())
	}

	actual := apiclient.CountConcurrentStatuses(len(events), func(index int) apiclient.Response {
		return f.Host.PutTransferAccount(events[index], switchOn)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 3, http.StatusConflict: 3}, actual)
}
