package tickets_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func (f fixture) giveTickets(overrides apiclient.JSON) api.ComplimentaryTickets {
	return apiclient.Decode[api.ComplimentaryTickets](f.Host.PostComplimentaryTickets(f.tier, overrides))
}

func TestComplimentaryTicketsUseStockAndEarnNothing(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	f.giveTickets(apiclient.JSON{"quantity": 3})

	assert.Equal(t, 3, f.getSales().Sold)
	assert.Zero(t, f.getSales().RevenueKobo)
}

func TestComplimentaryTicketCannotTakeAReservedOne(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"quantity": 1})
	f.Public.OrderTickets(f.tier, nil)

	assert.Equal(t, "sold_out", f.Host.PostComplimentaryTickets(f.tier, nil).RequireError(http.StatusConflict).Code)
}

func TestComplimentaryTicketIgnoresTheSalesWindowAndVisibility(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"isHidden": true, "salesEnd": time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC)})

	assert.Equal(t, http.StatusCreated, f.Host.PostComplimentaryTickets(f.tier, nil).Status)
}

func TestCancelledEventGivesNoComplimentaryTicket(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.CancelEvent()

	assert.Equal(t, http.StatusConflict, f.Host.PostComplimentaryTickets(f.tier, nil).Status)
}

func TestComplimentaryTicketIsMarkedInTheList(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	f.giveTickets(nil)

	assert.Equal(t, new(true), f.Host.ListTickets(f.tier)[0].IsComplimentary)
}

func TestComplimentaryPassIsSentToItsHolder(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	issued := f.giveTickets(apiclient.JSON{"phone": "0803 123 4567"})

	assert.Contains(t, f.waitForMessage(buyerPhone, "Your ticket"), *issued.Tickets[0].InviteURL)
}

func TestHostCanShareThePassOfAHolderWithoutAContact(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	issued := f.giveTickets(nil)

	assert.True(t, issued.IsHolderUnreachable)
	assert.Contains(t, f.GetPage(*issued.Tickets[0].InviteURL), "Ngozi Eze")
}

func TestListedGuestHoldsTheirComplimentaryTicket(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	guest := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Eze Ngozi", "phone": buyerPhone})

	assert.Equal(t, guest.ID, f.giveTickets(apiclient.JSON{"phone": buyerPhone}).Tickets[0].GuestID)
}

func TestRepeatedRequestGivesComplimentaryTicketsOnce(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	host := f.Host.WithHeader("Idempotency-Key", uuid.NewString())

	first, second := host.PostComplimentaryTickets(f.tier, nil), host.PostComplimentaryTickets(f.tier, nil)

	assert.JSONEq(t, string(first.RequireSuccess().Body), string(second.Body))
}

func TestRevokedComplimentaryTicketReturnsToSale(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	f.Host.PostTicketRefund(f.Event, f.giveTickets(nil).Tickets[0]).RequireSuccess()

	assert.Zero(t, f.reloadTier().Sold)
}

func TestComplimentaryTicketAdmitsAStrangerToARestrictedEvent(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	for _, restriction := range []apiclient.JSON{{"requireApproval": true}, {"visibility": "private"}} {
		f.updateEvent(restriction)

		ticket := f.giveTickets(nil).Tickets[0]

		assert.Contains(t, f.GetPage(*ticket.InviteURL), "QR pass", restriction)
	}
}

func TestComplimentaryTicketApprovesItsHoldersRequest(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	requester, request := f.requestAttendance()

	f.giveTickets(apiclient.JSON{"name": request.Name, "phone": requester.User.Phone})

	assert.Equal(t, api.RsvpAccepted, f.Host.ReloadGuest(request).Rsvp)
	assert.Equal(t, 1, f.CountRows("guests"))
}

func TestCorrectedContactTakesAComplimentaryPassFromTheWrongRecipient(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	ticket := f.giveTickets(apiclient.JSON{"phone": buyerPhone, "quantity": 2}).Tickets[0]
	orderURL := regexp.MustCompile(`http\S+`).FindString(f.waitForMessage(buyerPhone, "Your 2 tickets"))

	corrected := f.Host.UpdateGuest(api.Guest{ID: ticket.GuestID, EventID: f.Event.ID}, apiclient.JSON{"phone": otherBuyerPhone})

	assert.NotContains(t, f.GetPage(orderURL), apiclient.GetInviteToken(corrected))
}
