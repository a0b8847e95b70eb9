package payments_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/fakepaystack"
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
