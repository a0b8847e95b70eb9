package payments_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/fakepaystack"
	"ariya/internal/api"
)

// deliverHeldWebhooksInReverse delivers the newest webhook first, and then all of them again.
func (f paymentFixture) deliverHeldWebhooksInReverse() {
	webhooks := f.Paystack.TakeHeldWebhooks()
	slices.Reverse(webhooks)
	require.NoError(f.t, f.Paystack.DeliverWebhooks(slices.Repeat(webhooks, 2)...))
}

func TestRefundAtPaystackDebitsTheNet(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	require.NoError(t, fixture.Paystack.StartRefund(fixture.PaySpray(nil).CheckoutURL, sprayKobo))

	assert.Equal(t, sprayNetKobo, fixture.getTotals().RefundedKobo)
}

func TestTwoEqualPartialRefundsAreBothDebited(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.PaySpray(nil)

	require.NoError(t, fixture.Paystack.StartRefund(checkout.CheckoutURL, sprayKobo/2))
	require.NoError(t, fixture.Paystack.StartRefund(checkout.CheckoutURL, sprayKobo/2))

	assert.Equal(t, sprayNetKobo, fixture.getTotals().RefundedKobo)
}

func TestRefundEventsThatOvertakeTheChargeDebitOnce(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	fixture.Paystack.HoldWebhooks()
	checkout := fixture.PaySpray(nil)
	require.NoError(t, fixture.Paystack.StartRefund(checkout.CheckoutURL, sprayKobo/2))
	require.NoError(t, fixture.Paystack.FinishRefunds(checkout.CheckoutURL, "processed"))

	fixture.deliverHeldWebhooksInReverse()

	assert.Equal(t, sprayNetKobo/2, fixture.getTotals().BalanceKobo())
}

func TestRefundEventThatPrecedesItsListingDebitsOnce(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.PaySpray(nil)
	data := fakepaystack.JSON{"status": "pending", "amount": sprayKobo / 2, "transaction_reference": fixture.GetPayment(checkout).ProviderRef}
	require.NoError(t, fixture.Paystack.DeliverWebhooks(fakepaystack.Webhook{Event: "refund.pending", Data: data}))
	require.Equal(t, sprayNetKobo/2, fixture.getTotals().RefundedKobo)

	require.NoError(t, fixture.Paystack.StartRefund(checkout.CheckoutURL, sprayKobo/2))

	assert.Equal(t, sprayNetKobo/2, fixture.getTotals().RefundedKobo)
}

func TestRefundEventIsNotAcknowledgedWhilePaystackIsDown(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	fixture.Paystack.InjectFault(fakepaystack.RouteListRefunds, fakepaystack.FaultServerError)

	err := fixture.Paystack.StartRefund(fixture.PaySpray(nil).CheckoutURL, sprayKobo)

	assert.ErrorContains(t, err, "status 502")
}

func TestSweepDoesNotCreditAChargeThatIsAlreadyRefunded(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	fixture.Paystack.HoldWebhooks()
	require.NoError(t, fixture.Paystack.StartRefund(fixture.PaySpray(nil).CheckoutURL, sprayKobo))

	fixture.runDueSweeps()

	assert.Zero(t, fixture.CountRows("ledger_entries"))
}

func (f paymentFixture) payDisputedSpray() api.Checkout {
	checkout := f.PaySpray(nil)
	require.NoError(f.t, f.Paystack.OpenDispute(checkout.CheckoutURL))
	return checkout
}

func TestOpenDisputeDebitsTheNet(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	fixture.payDisputedSpray()

	assert.Equal(t, sprayNetKobo, fixture.getTotals().RefundedKobo)
}

func TestResolvedDisputeLeavesWhatWasNotAccepted(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ acceptedKobo, expectedKobo int64 }{
		"won":             {0, sprayNetKobo},
		"partly accepted": {sprayKobo / 2, sprayNetKobo / 2},
		"lost":            {sprayKobo, 0},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			fixture := startFixture(t)

			require.NoError(t, fixture.Paystack.ResolveDispute(fixture.payDisputedSpray().CheckoutURL, testCase.acceptedKobo))

			assert.Equal(t, testCase.expectedKobo, fixture.getTotals().BalanceKobo())
		})
	}
}

func TestLateOpeningEventDoesNotReopenAWonDispute(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	fixture.Paystack.HoldWebhooks()
	require.NoError(t, fixture.Paystack.ResolveDispute(fixture.payDisputedSpray().CheckoutURL, 0))

	fixture.deliverHeldWebhooksInReverse()

	assert.Equal(t, sprayNetKobo, fixture.getTotals().BalanceKobo())
}

func TestDisputeAndRefundTogetherNeverExceedTheNet(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	require.NoError(t, fixture.Paystack.StartRefund(fixture.payDisputedSpray().CheckoutURL, sprayKobo))

	assert.Zero(t, fixture.getTotals().BalanceKobo())
}

func TestWonDisputeDoesNotRestoreMoneyThatWasRefundedMeanwhile(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.payDisputedSpray()
	require.NoError(t, fixture.Paystack.StartRefund(checkout.CheckoutURL, sprayKobo))

	require.NoError(t, fixture.Paystack.ResolveDispute(checkout.CheckoutURL, 0))

	assert.Zero(t, fixture.getTotals().BalanceKobo())
}

func TestDisputeAfterAPayoutMakesTheWalletNegative(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.PaySpray(nil)
	fixture.PaySpray(nil)
	fixture.WithdrawEverything()

	require.NoError(t, fixture.Paystack.OpenDispute(checkout.CheckoutURL))

	assert.Equal(t, -sprayNetKobo, fixture.getTotals().AvailableKobo)
}
