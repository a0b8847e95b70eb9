package payments_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func (f refundFixture) loseDispute(acceptedKobo int64) {
	require.NoError(f.t, f.Paystack.OpenDispute(f.checkout.CheckoutURL))
	require.NoError(f.t, f.Paystack.ResolveDispute(f.checkout.CheckoutURL, acceptedKobo))
}

func TestUnfundedRefundBlocksPayouts(t *testing.T) {
	t.Parallel()
	fixture := startUnfundedRefund(t)
	fixture.PaySpray(apiclient.JSON{"amountKobo": 2_000_00})
	fixture.SettlePayments()

	appError := fixture.Host.PostPayout(fixture.Event, 1_000_00).RequireError(http.StatusConflict)

	assert.Equal(t, "refunds_awaiting_funds", appError.Code)
}

func TestLostDisputeReplacesAnUnfundedRefund(t *testing.T) {
	t.Parallel()
	fixture := startUnfundedRefund(t)

	fixture.loseDispute(2 * ticketKobo)

	assert.Empty(t, fixture.GetPayment(fixture.checkout).Refunds)
}

func TestUnfundedRefundPaysWhatAPartlyLostDisputeLeft(t *testing.T) {
	t.Parallel()
	const remainderKobo = 2_000_00
	fixture := startUnfundedRefund(t)
	fixture.loseDispute(2*ticketKobo - remainderKobo)
	fixture.PaySpray(apiclient.JSON{"amountKobo": 3 * ticketKobo})

	fixture.waitForRefundStatus(fixture.checkout, api.RefundStatusProcessing)

	assert.EqualValues(t, remainderKobo, fixture.GetPayment(fixture.checkout).Refunds[0].AmountKobo)
}

// startCombinedRefund has two unfunded refunds of a three-ticket order, which an operator has paid as one.
func startCombinedRefund(t *testing.T) refundFixture {
	fixture := startFixture(t)
	tier := fixture.Host.CreateTicketTier(fixture.Event, nil)
	checkout := fixture.Host.OrderTickets(tier, apiclient.JSON{"quantity": 3})
	fixture.PayCheckout(checkout)
	fixture.WithdrawEverything()
	for _, ticket := range fixture.Host.ListTickets(tier)[:2] {
		fixture.Host.PostTicketRefund(fixture.Event, ticket).RequireSuccess()
	}
	require.NoError(t, fixture.Paystack.StartRefund(checkout.CheckoutURL, 2*ticketKobo))
	return refundFixture{fixture, tier, checkout}
}

func TestCombinedRefundAtPaystackReplacesTheUnfundedRefunds(t *testing.T) {
	t.Parallel()
	fixture := startCombinedRefund(t)

	expected := []api.PaymentRefund{{AmountKobo: 2 * ticketKobo, Status: api.RefundStatusProcessing}}
	assert.Equal(t, expected, fixture.GetPayment(fixture.checkout).Refunds)
}

func TestCombinedRefundAtPaystackRevokesNoFurtherTicket(t *testing.T) {
	t.Parallel()
	fixture := startCombinedRefund(t)

	assert.Len(t, fixture.Host.ListGuests(fixture.Event, "filter=accepted"), 1)
}
