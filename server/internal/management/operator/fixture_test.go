package operator_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/core/audit"
)

const (
	reason     = "Confirmed by phone"
	buyerPhone = "+2348031234567"
)

// fixture is an event, and an operator who is signed in.
type fixture struct {
	testserver.WalletFixture
	t        *testing.T
	operator apiclient.Operator
}

func startFixture(t *testing.T) fixture {
	f := testserver.StartWithWallet(t, testserver.ConsoleSettings)
	return fixture{WalletFixture: f, t: t, operator: f.SignInOperator()}
}

func (f fixture) performAction(action audit.Action) {
	f.t.Helper()
	require.Equal(f.t, http.StatusSeeOther, f.operator.PostAction(f.Event, action, reason).Status)
}

func (f fixture) getEventPageText() string {
	return f.operator.GetPageText(apiclient.BuildConsolePath(f.Event))
}

func (f fixture) fundWallet() {
	f.PayGift()
	f.SettlePayments()
	f.Host.AddBankAccount(f.Event)
}

func (f fixture) buyTicket() (api.Checkout, api.Ticket) {
	tier := f.Host.CreateTicketTier(f.Event, nil)
	checkout := f.Host.OrderTickets(tier, apiclient.JSON{"buyerPhone": buyerPhone})
	f.PayCheckout(checkout)
	return checkout, f.Host.ListTickets(tier)[0]
}

func (f fixture) createFailedRefund() (api.Checkout, api.OwedRefund) {
	checkout, ticket := f.buyTicket()
	f.Host.PostTicketRefund(f.Event, ticket).RequireSuccess()
	f.WaitForRefunds(checkout, 1)
	require.NoError(f.t, f.Paystack.FinishRefunds(checkout.CheckoutURL, "failed"))
	f.WaitUntil("the refund has failed", func() bool { return len(f.Host.ListOwedRefunds(f.Event)) > 0 })
	return checkout, f.Host.ListOwedRefunds(f.Event)[0]
}

func (f fixture) reportEvent(reporter apiclient.Account, details string) {
	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"visibility": "public"}).RequireSuccess()
	reporter.Post(f.BuildPath("/reports"), apiclient.JSON{"reason": "scam", "details": details}).RequireSuccess()
}

// deliverMessages runs the sweeps until no message is queued.
func (f fixture) deliverMessages() {
	f.WaitUntil("every message is delivered", func() bool {
		f.RunSweeps()
		return f.CountQueuedMessages() == 0
	})
}
