package tickets_test

import (
	"net/http"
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
