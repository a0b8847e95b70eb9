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

func (f fixture) refundFirstTicket() api.Ticket {
	return apiclient.Decode[api.Ticket](f.Host.PostTicketRefund(f.Event, f.Host.ListTickets(f.tier)[0]))
}

func TestRefundReturnsTheFullPriceOfOneTicket(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	checkout := f.buyTickets(apiclient.JSON{"quantity": 3})

	f.refundFirstTicket()

	assert.Equal(t, priceKobo, f.WaitForRefunds(checkout, 1)[0].AmountKobo)
}

func TestRefundRevokesThePass(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	checkout := f.buyTickets(nil)

	f.refundFirstTicket()

	assert.Nil(t, f.Public.ListPasses(checkout)[0].PassCode)
	assert.True(t, f.Host.ListGuests(f.Event, "")[0].IsRefunded)
}

func TestRefundReleasesTheStock(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"quantity": 1})
	f.buyTickets(nil)

	f.refundFirstTicket()

	f.Public.PostTicketOrder(f.tier, nil).RequireSuccess()
}

func TestRefundedTicketLeavesTheRevenue(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.buyTickets(apiclient.JSON{"quantity": 3})

	f.refundFirstTicket()

	assert.Equal(t, 2*priceKobo, f.getSales().RevenueKobo)
}

func TestBuyerIsToldAboutARefund(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.buyTickets(nil)

	f.refundFirstTicket()

	assert.Contains(t, f.waitForMessage(buyerPhone, "refund"), "N5,000")
}

func TestRefundMessageNamesTheTicketsHolder(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.buyTickets(apiclient.JSON{"quantity": 2, "attendeeNames": []string{"Zainab Bello", "Sani Bello"}})

	ticket := f.refundFirstTicket()

	assert.Contains(t, f.waitForMessage(buyerPhone, "refund"), "for "+ticket.HolderName+"'s ticket")
}

func TestRefundPreviewShowsTheShortfallAfterAWithdrawal(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.buyTickets(nil)
	f.WithdrawEverything()
	f.PaySpray(nil)

	response := f.Host.Get(f.BuildPath("/tickets/" + f.Host.ListTickets(f.tier)[0].ID.String() + "/refund-preview"))

	assert.Equal(t, api.RefundPreview{WalletDebitKobo: 4_725_00, ShortfallKobo: 4_725_00 - 965_00}, apiclient.Decode[api.RefundPreview](response))
}

func TestConcurrentRefundsOfOneTicketRefundItOnce(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.buyTickets(apiclient.JSON{"quantity": 2})
	ticket := f.Host.ListTickets(f.tier)[0]

	statusCounts := apiclient.CountConcurrentStatuses(6, func(int) apiclient.Response { return f.Host.PostTicketRefund(f.Event, ticket) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 5}, statusCounts)
}

func TestRepeatedRefundKeyRefundsOnce(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	checkout := f.buyTickets(apiclient.JSON{"quantity": 2})
	host, ticket := f.Host.WithHeader("Idempotency-Key", uuid.NewString()), f.Host.ListTickets(f.tier)[0]

	host.PostTicketRefund(f.Event, ticket).RequireSuccess()
	host.PostTicketRefund(f.Event, ticket).RequireSuccess()

	assert.Len(t, f.GetPayment(checkout).Refunds, 1)
}

func TestTicketOfAnotherEventCannotBeRefunded(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.buyTickets(nil)
	other := f.CreateEventFixture()

	other.Host.PostTicketRefund(other.Event, f.Host.ListTickets(f.tier)[0]).RequireError(http.StatusNotFound)
}

func TestFreeTicketIsRevokedWithoutARefund(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"priceKobo": 0})
	f.Host.OrderTickets(f.tier, nil)

	ticket := f.refundFirstTicket()

	assert.Equal(t, api.TicketStatusRefunded, ticket.Status)
	assert.Nil(t, ticket.RefundStatus)
}

func TestRefundAtPaystackRevokesTheTicketsThatItCovers(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	checkout := f.buyTickets(apiclient.JSON{"quantity": 3})

	require.NoError(t, f.Paystack.StartRefund(checkout.CheckoutURL, priceKobo*3/2))

	assert.Equal(t, 2, f.reloadTier().Sold)
}

func TestDisputeRevokesEveryTicketOfTheOrder(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	checkout := f.buyTickets(apiclient.JSON{"quantity": 3})

	require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))

	assert.Empty(t, f.Host.ListGuests(f.Event, "filter=accepted"))
}

func TestSweepRefundsACancelledEventWhoseTaskWasLost(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	checkout := f.buyTickets(apiclient.JSON{"quantity": 3})
	require.NoError(t, f.DB.Exec("UPDATE events SET status = 'cancelled'").Error)

	f.RunSweeps()

	assert.Equal(t, 3*priceKobo, f.WaitForRefunds(checkout, 1)[0].AmountKobo)
}

func TestRefundAfterAWithdrawalShowsHostAndBuyerThatItAwaitsFunds(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	checkout := f.buyTickets(nil)
	f.WithdrawEverything()

	ticket := f.refundFirstTicket()

	assert.Equal(t, api.RefundStatusAwaitingFunds, *ticket.RefundStatus)
	assert.Equal(t, api.RefundStatusAwaitingFunds, *f.Public.ListPasses(checkout)[0].RefundStatus)
}

func TestTicketsOfOneOrderSplitItsNetExactly(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"priceKobo": 3_333_33})
	f.buyTickets(apiclient.JSON{"quantity": 3})

	for _, ticket := range f.Host.ListTickets(f.tier) {
		f.Host.PostTicketRefund(f.Event, ticket).RequireSuccess()
	}

	assert.Zero(t, f.Host.GetWallet(f.Event).PendingKobo)
}
