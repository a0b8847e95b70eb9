package tickets_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func (f fixture) replaceCheckout(previous api.Checkout) api.Checkout {
	return f.Public.OrderTickets(f.tier, apiclient.JSON{"previousPaymentId": previous.PaymentID})
}

func TestPhoneNumberReleasesNoReservation(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"quantity": 1})
	f.Public.OrderTickets(f.tier, apiclient.JSON{"buyerPhone": buyerPhone})

	appError := f.Public.PostTicketOrder(f.tier, apiclient.JSON{"buyerPhone": buyerPhone}).RequireError(http.StatusConflict)

	assert.Equal(t, "sold_out", appError.Code)
}

func TestTicketsInOtherCheckoutsDoNotReadSoldOut(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"quantity": 1})
	f.Public.OrderTickets(f.tier, apiclient.JSON{"buyerPhone": otherBuyerPhone})

	assert.Contains(t, f.Public.PostTicketOrder(f.tier, nil).RequireError(http.StatusConflict).Message, "in other checkouts")
}

func TestBuyerWhoPaysTheFirstOfThreeCheckoutsKeepsTheLastTicket(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"quantity": 1})
	first := f.Public.OrderTickets(f.tier, nil)
	f.replaceCheckout(f.replaceCheckout(first))

	f.PayCheckout(first)

	assert.Len(t, f.Public.ListPasses(first), 1)
	assert.Zero(t, f.CountRows("stock_reservations"))
}

func TestReplacedCheckoutTakesUnreservedStockFirst(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"quantity": 2})
	first := f.Public.OrderTickets(f.tier, nil)
	f.replaceCheckout(first)

	f.PayCheckout(first)

	assert.Equal(t, api.TicketTierStatusReserved, f.reloadTier().Status)
}

func TestTransferUnderWayKeepsItsReservation(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"quantity": 1})
	first := f.Public.OrderTickets(f.tier, nil)
	require.NoError(t, f.Paystack.StartBankTransfer(first.CheckoutURL))

	f.Public.PostTicketOrder(f.tier, apiclient.JSON{"previousPaymentId": first.PaymentID}).RequireError(http.StatusConflict)
}

func TestConcurrentReplacementsOfOneCheckoutHoldOneReservation(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	first := f.Public.OrderTickets(f.tier, nil)

	statusCounts := apiclient.CountConcurrentStatuses(8, func(int) apiclient.Response {
		return f.Public.PostTicketOrder(f.tier, apiclient.JSON{"quantity": 2, "previousPaymentId": first.PaymentID})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, statusCounts)
	assert.Equal(t, 2, f.reloadTier().Reserved)
}

func TestUnknownPreviousPaymentIsIgnored(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	f.replaceCheckout(api.Checkout{PaymentID: uuid.New()})

	assert.Equal(t, 1, f.reloadTier().Reserved)
}

func TestBrowserReplacesItsOwnCheckoutOfTheLastTickets(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"quantity": 2})
	f.Public = f.Public.WithCookies(f.submitOrderForm(uuid.NewString(), buyerPhone))

	assert.Equal(t, http.StatusSeeOther, f.submitOrderForm(uuid.NewString(), buyerPhone).Status)
}
