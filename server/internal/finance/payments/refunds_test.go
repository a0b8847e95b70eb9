package payments_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/internal/api"
)

// The price of one ticket, and its half of the net of a two-ticket order.
const (
	ticketKobo    int64 = 5_000_00
	ticketNetKobo int64 = 4_775_00
)

// refundFixture has a paid order of two tickets, so that a refund sent twice would be accepted.
type refundFixture struct {
	paymentFixture
	tier     api.TicketTier
	checkout api.Checkout
}

func startRefundFixture(t *testing.T) refundFixture {
	fixture := startFixture(t)
	tier := fixture.Host.CreateTicketTier(fixture.Event, apiclient.JSON{"priceKobo": ticketKobo})
	checkout := fixture.Host.OrderTickets(tier, apiclient.JSON{"quantity": 2})
	fixture.PayCheckout(checkout)
	return refundFixture{fixture, tier, checkout}
}

func startUnfundedRefund(t *testing.T) refundFixture {
	fixture := startRefundFixture(t)
	fixture.WithdrawEverything()
	fixture.refundTicket()
	return fixture
}

func startSentRefund(t *testing.T) refundFixture {
	fixture := startRefundFixture(t)
	fixture.refundTicket()
	fixture.WaitForRefunds(fixture.checkout, 1)
	return fixture
}

func (f refundFixture) refundTicket() {
	f.Host.PostTicketRefund(f.Event, f.Host.ListTickets(f.tier)[0]).RequireSuccess()
}

func (f refundFixture) assertOnlyRefund(expected api.RefundStatus) {
	f.t.Helper()
	assert.Equal(f.t, []api.PaymentRefund{{AmountKobo: ticketKobo, Status: expected}}, f.GetPayment(f.checkout).Refunds)
}

func TestRefundDebitsItsShareOfTheNetWithTheRequest(t *testing.T) {
	t.Parallel()
	fixture := startRefundFixture(t)

	fixture.refundTicket()

	assert.Equal(t, ticketNetKobo, fixture.getTotals().RefundedKobo)
}

func TestRefundIsSentOnceDespiteAFault(t *testing.T) {
	t.Parallel()
	for _, fault := range immediateFaults {
		t.Run(string(fault), func(t *testing.T) {
			fixture := startRefundFixture(t)
			fixture.Paystack.InjectFault(fakepaystack.RouteCreateRefund, fault)

			fixture.refundTicket()
			fixture.waitForRefundStatus(fixture.checkout, api.RefundStatusProcessing)

			assert.Len(t, fixture.Paystack.ListRefunds(fixture.checkout.CheckoutURL), 1)
		})
	}
}

func TestRefundFollowsPaystacksWebhook(t *testing.T) {
	t.Parallel()
	expectedStatuses := map[string]api.RefundStatus{
		"processed": api.RefundStatusProcessed, "failed": api.RefundStatusFailed, "needs-attention": api.RefundStatusNeedsAttention,
	}
	for providerStatus, expected := range expectedStatuses {
		t.Run(providerStatus, func(t *testing.T) {
			fixture := startSentRefund(t)

			require.NoError(t, fixture.Paystack.FinishRefunds(fixture.checkout.CheckoutURL, providerStatus))

			fixture.assertOnlyRefund(expected)
		})
	}
}

func TestSweepFinishesARefundWhoseWebhookWasLost(t *testing.T) {
	t.Parallel()
	fixture := startSentRefund(t)
	fixture.Paystack.HoldWebhooks()

	require.NoError(t, fixture.Paystack.FinishRefunds(fixture.checkout.CheckoutURL, "processed"))

	fixture.waitForRefundStatus(fixture.checkout, api.RefundStatusProcessed)
	fixture.assertOnlyRefund(api.RefundStatusProcessed)
}

func TestRefundThatTheWalletCannotCoverIsNotSent(t *testing.T) {
	t.Parallel()
	fixture := startUnfundedRefund(t)
	fixture.PaySpray(nil)

	fixture.runDueSweeps()

	fixture.assertOnlyRefund(api.RefundStatusAwaitingFunds)
	assert.Zero(t, fixture.Paystack.CountRequests(fakepaystack.RouteCreateRefund))
}

func TestUnfundedRefundIsSentOnceMoneyArrives(t *testing.T) {
	t.Parallel()
	fixture := startUnfundedRefund(t)
	fixture.PaySpray(apiclient.JSON{"amountKobo": 2 * ticketKobo})

	fixture.waitForRefundStatus(fixture.checkout, api.RefundStatusProcessing)

	assert.Equal(t, ticketNetKobo, fixture.getTotals().RefundedKobo)
}

func TestUnfundedRefundPaidAtPaystackIsNotRepeated(t *testing.T) {
	t.Parallel()
	fixture := startUnfundedRefund(t)

	require.NoError(t, fixture.Paystack.StartRefund(fixture.checkout.CheckoutURL, ticketKobo))

	fixture.assertOnlyRefund(api.RefundStatusProcessing)
	assert.Equal(t, -ticketNetKobo, fixture.getTotals().BalanceKobo())
}

func TestUnfundedRefundOfADisputedPaymentIsNotSent(t *testing.T) {
	t.Parallel()
	fixture := startUnfundedRefund(t)
	require.NoError(t, fixture.Paystack.OpenDispute(fixture.checkout.CheckoutURL))

	fixture.runDueSweeps()

	fixture.assertOnlyRefund(api.RefundStatusAwaitingFunds)
}
