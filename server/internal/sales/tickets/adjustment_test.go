package tickets_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// startWithDisputedTicket has a tier whose only ticket is sold and disputed.
func startWithDisputedTicket(t *testing.T) (fixture, api.Checkout) {
	f := startWithTier(t, apiclient.JSON{"quantity": 1})
	checkout := f.buyTickets(nil)
	require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))
	return f, checkout
}

func TestOpenDisputeHoldsTheStock(t *testing.T) {
	t.Parallel()
	f, _ := startWithDisputedTicket(t)

	response := f.Public.PostTicketOrder(f.tier, apiclient.JSON{"buyerPhone": otherBuyerPhone})

	assert.Equal(t, "sold_out", response.RequireError(http.StatusConflict).Code)
}

func TestDisputedTicketCannotBeRefunded(t *testing.T) {
	t.Parallel()
	f, _ := startWithDisputedTicket(t)

	response := f.Host.PostTicketRefund(f.Event, f.Host.ListTickets(f.tier)[0])

	assert.Equal(t, "dispute_open", response.RequireError(http.StatusConflict).Code)
}

func TestOrderPageExplainsADisputedPass(t *testing.T) {
	t.Parallel()
	f, checkout := startWithDisputedTicket(t)

	page := f.Public.Get("/p/" + checkout.PaymentID.String() + "/tickets").RequireSuccess().Body

	assert.Contains(t, string(page), "paused while your bank disputes the payment")
}

func TestWonDisputeRestoresThePass(t *testing.T) {
	t.Parallel()
	f, checkout := startWithDisputedTicket(t)

	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, 0))

	assert.NotNil(t, f.Public.ListPasses(checkout)[0].PassCode)
	assert.Len(t, f.Host.ListGuests(f.Event, "filter=accepted"), 1)
}

func TestLostDisputeReleasesTheStock(t *testing.T) {
	t.Parallel()
	f, checkout := startWithDisputedTicket(t)

	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, priceKobo))

	assert.Zero(t, f.reloadTier().Sold)
}

func TestPartlyLostDisputeRestoresTheTicketsThatAreStillPaid(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	checkout := f.buyTickets(apiclient.JSON{"quantity": 3})
	require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))

	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, priceKobo))

	assert.Equal(t, 2*priceKobo, f.getSales().RevenueKobo)
}

func TestWonDisputeDoesNotRestoreATicketThatTheHostRefunded(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	checkout := f.buyTickets(apiclient.JSON{"quantity": 2})
	f.refundFirstTicket()
	require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))

	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, 0))

	assert.Equal(t, priceKobo, f.getSales().RevenueKobo)
}

func TestDisputeWonAfterItsTicketWasRestockedTakesTheTicketBack(t *testing.T) {
	t.Parallel()
	f, checkout := startWithDisputedTicket(t)
	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, priceKobo))

	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, 0))

	assert.NotNil(t, f.Public.ListPasses(checkout)[0].PassCode)
	assert.Equal(t, 1, f.reloadTier().Sold)
}

func TestDisputeWonAfterItsTicketWasResoldRefundsTheBuyer(t *testing.T) {
	t.Parallel()
	f, checkout := startWithDisputedTicket(t)
	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, priceKobo))
	f.buyTickets(apiclient.JSON{"buyerPhone": otherBuyerPhone})

	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, 0))

	assert.Equal(t, priceKobo, f.WaitForRefunds(checkout, 1)[0].AmountKobo)
}

func TestDisputeWonAfterItsHolderWasRemovedRefundsTheBuyer(t *testing.T) {
	t.Parallel()
	f, checkout := startWithDisputedTicket(t)
	f.Host.Delete(f.BuildPath("/guests/" + f.Host.ListTickets(f.tier)[0].GuestID.String())).RequireSuccess()

	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, 0))

	assert.Equal(t, priceKobo, f.WaitForRefunds(checkout, 1)[0].AmountKobo)
}

func TestDisputeWonAfterACancellationRefundsTheBuyer(t *testing.T) {
	t.Parallel()
	f, checkout := startWithDisputedTicket(t)
	f.Host.Post(f.BuildPath("/cancel"), nil).RequireSuccess()

	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, 0))
	f.RunSweeps()

	assert.Equal(t, priceKobo, f.WaitForRefunds(checkout, 1)[0].AmountKobo)
}
