package cancellation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// The price and net of the default ticket tier.
const (
	ticketPriceKobo int64 = 5_000_00
	ticketNetKobo   int64 = 4_725_00
)

const guestPhone = "+2348031234567"

type fixture struct{ testserver.EventFixture }

func startFixture(t *testing.T) fixture {
	return fixture{testserver.StartWithEvent(t)}
}

func (f fixture) sellTicket() api.Checkout {
	checkout := f.Host.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), nil)
	f.PayCheckout(checkout)
	return checkout
}

func (f fixture) cancelEvent() {
	f.Host.Post(f.BuildPath("/cancel"), nil).RequireSuccess()
}

func (f fixture) getPreview() api.CancellationPreview {
	return apiclient.Decode[api.CancellationPreview](f.Host.Get(f.BuildPath("/cancellation-preview")))
}

func TestPreviewCountsGuestsTicketsAndGifts(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Mama Bísí"})
	f.sellTicket()
	f.PaySpray(nil)

	assert.Equal(t, api.CancellationPreview{
		ReachableGuestCount: 1, UnreachableGuestCount: 1,
		TicketCount: 1, TicketRefundKobo: ticketPriceKobo, WalletDebitKobo: ticketNetKobo, GiftKobo: 1_000_00,
	}, f.getPreview())
}

func TestPreviewWarnsAboutTicketMoneyThatWasWithdrawn(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.sellTicket()

	f.WithdrawEverything()

	assert.Equal(t, ticketNetKobo, f.getPreview().ShortfallKobo)
}

func TestPreviewListsARefundThatAwaitsFundsApartFromTheTickets(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.sellTicket()
	tier := f.Host.CreateTicketTier(f.Event, apiclient.JSON{"name": "Balcony", "priceKobo": 1_000_00})
	f.PayCheckout(f.Host.OrderTickets(tier, nil))
	f.WithdrawEverything()
	f.Host.PostTicketRefund(f.Event, f.Host.ListTickets(tier)[0]).RequireSuccess()

	actual := f.getPreview()

	assert.Equal(t, []int64{ticketPriceKobo, ticketNetKobo, 965_00, ticketNetKobo + 965_00},
		[]int64{actual.TicketRefundKobo, actual.WalletDebitKobo, actual.UnfundedDebitKobo, actual.ShortfallKobo})
}

func TestCancellingRefundsTicketsInFull(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	checkout := f.sellTicket()

	f.cancelEvent()

	assert.Equal(t, ticketPriceKobo, f.WaitForRefunds(checkout, 1)[0].AmountKobo)
}

func TestGiftsStayWithTheHost(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.PaySpray(nil)
	giftNetKobo := f.Host.GetWallet(f.Event).PendingKobo
	checkout := f.sellTicket()

	f.cancelEvent()
	f.WaitForRefunds(checkout, 1)

	assert.Equal(t, giftNetKobo, f.Host.GetWallet(f.Event).PendingKobo)
}

func TestWithdrawnTicketMoneyIsNotRefundedFromOtherWallets(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	checkout := f.sellTicket()
	f.WithdrawEverything()

	f.cancelEvent()
	f.RunSweeps()

	assert.Equal(t, ticketPriceKobo, f.Host.GetWallet(f.Event).UnfundedRefundKobo)
	assert.Empty(t, f.Paystack.ListRefunds(checkout.CheckoutURL))
}

func TestPreviewLeavesAGuestWhoWasNeverInvitedToTheHost(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddGuest()

	assert.Equal(t, api.CancellationPreview{UnreachableGuestCount: 1}, f.getPreview())
}

func TestCancellingTellsTheGuests(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Bísí", "phone": guestPhone})

	f.cancelEvent()

	assert.Contains(t, f.WaitForMessage(guestPhone).Body, "has been cancelled")
}

func TestCancellingADraftTellsNobody(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Event = f.Host.CreateDraftEvent(nil)
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Bísí", "phone": guestPhone})

	f.cancelEvent()

	assert.Zero(t, f.CountRows("messages"))
	assert.Empty(t, f.Outbox.ListMessages(guestPhone))
}

func TestCancellingStopsCheckouts(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	input := apiclient.BuildSprayInput(f.GetSpraySlug(), nil)

	f.cancelEvent()

	assert.Equal(t, http.StatusConflict, f.Public.Post("/sprays", input).Status)
}

func TestEventCannotBeCancelledTwice(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.cancelEvent()

	assert.Equal(t, http.StatusConflict, f.Host.Post(f.BuildPath("/cancel"), nil).Status)
}

func TestCheckerCannotCancel(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	assert.Equal(t, http.StatusForbidden, f.CreateStaff(api.StaffRoleChecker).Post(f.BuildPath("/cancel"), nil).Status)
}
