package tickets_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/internal/api"
)

func TestSoldOutTierMakesNoCharge(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"quantity": 1})
	f.buyTickets(nil)

	appError := f.Public.PostTicketOrder(f.tier, nil).RequireError(http.StatusConflict)

	assert.Equal(t, api.Error{Code: "sold_out", Message: "Sold out"}, appError)
	assert.Equal(t, 1, f.Paystack.CountRequests(fakepaystack.RouteInitialize))
}

func TestTwoHundredConcurrentBuyersOfTenTicketsStartTenCheckouts(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"quantity": 10})

	statusCounts := apiclient.CountConcurrentStatuses(200, func(index int) apiclient.Response {
		return f.Public.PostTicketOrder(f.tier, apiclient.JSON{"buyerPhone": fmt.Sprintf("+234803%07d", index)})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 10, http.StatusConflict: 190}, statusCounts)
	assert.Equal(t, 10, f.Paystack.CountRequests(fakepaystack.RouteInitialize))
}

func TestConcurrentFreeOrdersStayWithinTheQuantity(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"priceKobo": 0, "quantity": 5})

	statusCounts := apiclient.CountConcurrentStatuses(30, func(int) apiclient.Response { return f.Host.PostTicketOrder(f.tier, nil) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusConflict: 25}, statusCounts)
	assert.Len(t, f.Host.ListGuests(f.Event, ""), 5)
}

func TestRefusalNamesTheTicketsThatAreLeft(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"quantity": 3})
	f.Public.OrderTickets(f.tier, apiclient.JSON{"buyerPhone": otherBuyerPhone})

	appError := f.Public.PostTicketOrder(f.tier, apiclient.JSON{"quantity": 3}).RequireError(http.StatusConflict)

	assert.Contains(t, appError.Message, "Only 2 left")
}

func TestPaymentMovesReservedTicketsToSold(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	f.buyTickets(apiclient.JSON{"quantity": 2})

	tier := f.reloadTier()
	assert.Equal(t, 2, tier.Sold)
	assert.Zero(t, tier.Reserved)
}

func TestReservationExpiresAfterThirtyFiveMinutes(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"quantity": 1})
	f.Public.OrderTickets(f.tier, nil)

	f.Clock.Advance(33 * time.Minute)
	f.RunSweeps()
	assert.Equal(t, api.TicketTierStatusReserved, f.reloadTier().Status)

	f.Clock.Advance(2 * time.Minute)
	f.RunSweeps()
	assert.Equal(t, api.TicketTierStatusOnSale, f.reloadTier().Status)
}

func TestPaystackFailureReleasesTheReservation(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.Paystack.InjectFault(fakepaystack.RouteInitialize, fakepaystack.FaultServerError)

	f.Public.PostTicketOrder(f.tier, nil).RequireError(http.StatusBadGateway)

	assert.Zero(t, f.reloadTier().Reserved)
}

func TestLatePaymentTakesUnreservedStock(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"quantity": 1})
	checkout := f.Public.OrderTickets(f.tier, nil)
	f.expireReservations()

	f.PayCheckout(checkout)

	assert.Len(t, f.Public.ListPasses(checkout), 1)
}

// payAfterLosingTheLastTicket pays an expired order whose ticket another buyer has reserved.
func payAfterLosingTheLastTicket(t *testing.T) (fixture, api.Checkout) {
	t.Helper()
	f := startWithTier(t, apiclient.JSON{"quantity": 1})
	checkout := f.Public.OrderTickets(f.tier, nil)
	f.expireReservations()
	f.Public.OrderTickets(f.tier, apiclient.JSON{"buyerPhone": otherBuyerPhone})
	f.PayCheckout(checkout)
	return f, checkout
}

func TestLatePaymentWithoutStockIsRefunded(t *testing.T) {
	t.Parallel()
	f, checkout := payAfterLosingTheLastTicket(t)

	assert.Equal(t, priceKobo, f.WaitForRefunds(checkout, 1)[0].AmountKobo)
}

func TestLatePaymentWithoutStockIsExplainedToItsPayer(t *testing.T) {
	t.Parallel()
	f, _ := payAfterLosingTheLastTicket(t)

	assert.Contains(t, f.WaitForMessage(buyerPhone).Body, "sold out")
}

func TestLatePaymentWithoutStockCreatesNoGuest(t *testing.T) {
	t.Parallel()
	f, _ := payAfterLosingTheLastTicket(t)

	assert.Empty(t, f.Host.ListGuests(f.Event, ""))
}

func TestLatePaymentWithoutStockNeverEntersTheWallet(t *testing.T) {
	t.Parallel()
	f, _ := payAfterLosingTheLastTicket(t)

	assert.Zero(t, f.CountRows("ledger_entries"))
}
