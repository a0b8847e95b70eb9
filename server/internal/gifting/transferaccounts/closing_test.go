package transferaccounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
	"ariya/internal/core/audit"
)

func (f fixture) closeAccount() {
	f.Host.Delete(f.BuildPath("/transfer-account")).RequireSuccess()
}

func TestAccountIsDeactivatedWhenGiftsClose(t *testing.T) {
	t.Parallel()
	for name, closeGifts := range map[string]func(fixture){
		"cancelled":     fixture.cancelEvent,
		"wallet closed": fixture.closeWallet,
		"host deleted":  fixture.deleteHost,
		"expired":       func(f fixture) { f.AdvanceClockTo(f.Event.EndAt.AddDate(0, 0, 30)) },
		"taken down": func(f fixture) {
			f.EndEvent()
			f.SignInOperator().PostAction(f.Event, audit.ActionTakeDown, "Scam")
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithAccount(t, testserver.ConsoleSettings)

			closeGifts(f)
			f.RunSweeps()

			f.waitForDeactivation()
			assert.False(t, f.Paystack.ListDedicatedAccounts()[0].IsAssigned)
		})
	}
}

func TestAccountOutlastsTheEndOfItsEvent(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)

	f.EndEvent()
	f.RunSweeps()

	assert.True(t, f.Paystack.ListDedicatedAccounts()[0].IsAssigned)
}

func TestDeactivationSurvivesALostResponse(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.Paystack.InjectFault(fakepaystack.RouteDeactivateAccount, fakepaystack.FaultLostResponse)
	f.closeAccount()
	f.waitForBackoff()

	f.runSweepsAfter(time.Hour)

	f.waitForDeactivation()
	assert.Equal(t, 1, f.Paystack.CountRequests(fakepaystack.RouteGetAccount))
}

func TestCancellationDeactivatesAnAccountWhoseCreationWasNeverAnswered(t *testing.T) {
	t.Parallel()
	f := startWithoutAccount(t)
	f.Paystack.InjectFault(fakepaystack.RouteCreateAccount, fakepaystack.FaultLostResponse)
	f.updateAccount(switchOn)
	f.waitForBackoff()

	f.cancelEvent()
	f.runSweepsAfter(time.Hour)

	f.waitForDeactivation()
	assert.False(t, f.Paystack.ListDedicatedAccounts()[0].IsAssigned)
}

func TestAccountClosedDuringItsCreationIsDeactivated(t *testing.T) {
	t.Parallel()
	f := startWithoutAccount(t)
	f.Paystack.DelayResponse(fakepaystack.RouteCreateAccount, f.closeAccount)

	f.updateAccount(switchOn)

	f.waitForDeactivation()
	assert.False(t, f.Paystack.ListDedicatedAccounts()[0].IsAssigned)
}

func TestEventGetsNoSecondAccount(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)

	f.closeAccount()

	assert.Equal(t, "transfer_account_closed", f.Host.PutTransferAccount(f.Event, switchOn).RequireError(http.StatusConflict).Code)
}

func TestClosedAccountMakesRoomForANewNumber(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.Host.EnableTransferAccount(f.createOtherEvent())
	f.Host.EnableTransferAccount(f.createOtherEvent())
	fourthEvent := f.createOtherEvent()
	require.Equal(t, "transfer_account_limit", f.Host.PutTransferAccount(fourthEvent, switchOn).RequireError(http.StatusConflict).Code)

	f.closeAccount()
	f.waitForDeactivation()

	assert.NotEqual(t, *f.account.AccountNumber, *f.Host.EnableTransferAccount(fourthEvent).AccountNumber)
}
