package payments_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/internal/api"
)

func (f paymentFixture) startRejectedTransfer() api.Checkout {
	checkout := f.StartSpray(apiclient.JSON{"payerEmail": "tola@example.com"})
	require.NoError(f.t, f.Paystack.RejectBankTransfer(checkout.CheckoutURL))
	return checkout
}

func TestPageOfARejectedTransferOffersItsCheckoutAgain(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.startRejectedTransfer()

	page := fixture.getPage(checkout, "")

	assert.Contains(t, page, "Your transfer was returned")
	assert.Contains(t, page, checkout.CheckoutURL)
}

func TestRejectedTransferStaysFailedWhileItsChargeIsOngoing(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.startRejectedTransfer()

	fixture.runDueSweeps()

	assert.Equal(t, api.PaymentStatusFailed, fixture.GetPayment(checkout).Status)
}

func TestPayerIsToldAboutAReturnedTransfer(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	fixture.startRejectedTransfer()

	assert.Contains(t, fixture.WaitForMessage("tola@example.com").Body, "was returned")
}

func TestCheckoutOfARejectedTransferCanStillBePaid(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.startRejectedTransfer()

	fixture.PayCheckout(checkout)

	assert.Nil(t, fixture.GetPayment(checkout).ReturnReason)
	assert.Equal(t, sprayKobo, fixture.getTotals().CollectedKobo)
}

func TestPageOfAReversedChargeOffersANewPayment(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.StartSpray(nil)
	require.NoError(t, fixture.Paystack.ReverseLateTransfer(checkout.CheckoutURL))

	page := fixture.getPage(checkout, "")

	assert.Contains(t, page, "Start a new payment")
	assert.NotContains(t, page, checkout.CheckoutURL)
}

func TestReversedChargeReleasesItsTicket(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	tier := fixture.Host.CreateTicketTier(fixture.Event, apiclient.JSON{"quantity": 1})
	checkout := fixture.Host.OrderTickets(tier, nil)
	require.NoError(t, fixture.Paystack.ReverseLateTransfer(checkout.CheckoutURL))

	fixture.GetPayment(checkout)

	assert.Zero(t, fixture.CountRows("stock_reservations"))
}

func TestSuccessEventThatFollowsAFullReversalCreditsNothing(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	fixture.Paystack.HoldWebhooks()
	require.NoError(t, fixture.Paystack.StartRefund(fixture.PaySpray(nil).CheckoutURL, sprayKobo))

	fixture.deliverHeldWebhooksInReverse()

	assert.Zero(t, fixture.CountRows("ledger_entries"))
}

func TestChargeWhoseReversalFailsIsCredited(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.StartSpray(nil)
	fixture.payWithoutWebhook(checkout)
	require.NoError(t, fixture.Paystack.StartRefund(checkout.CheckoutURL, sprayKobo))

	require.NoError(t, fixture.Paystack.FinishRefunds(checkout.CheckoutURL, "failed"))

	assert.Equal(t, sprayNetKobo, fixture.getTotals().BalanceKobo())
}

func TestRejectedTransferOfAnUnknownChargeIsAcknowledged(t *testing.T) {
	t.Parallel()
	data := fakepaystack.JSON{"bank_transfer": fakepaystack.JSON{"transaction_id": "1"}}

	assert.NoError(t, startFixture(t).Paystack.DeliverWebhooks(fakepaystack.Webhook{Event: "bank.transfer.rejected", Data: data}))
}
