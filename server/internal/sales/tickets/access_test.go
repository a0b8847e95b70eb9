package tickets_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func (f fixture) requestAttendance() (apiclient.Account, api.Guest) {
	f.updateEvent(apiclient.JSON{"requireApproval": true})
	requester := f.CreateAccount()
	return requester, apiclient.Decode[api.Guest](requester.Post(f.BuildPath("/attendance-requests"), apiclient.JSON{}))
}

func TestFreeOrderIsRefusedWithoutASessionOrInvitation(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"priceKobo": 0})

	f.Public.PostTicketOrder(f.tier, nil).RequireError(http.StatusUnauthorized)
}

func TestInvitationLinkAllowsAFreeOrder(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"priceKobo": 0})

	f.Public.PostTicketOrder(f.tier, apiclient.JSON{"inviteToken": f.inviteGuest()}).RequireSuccess()
}

func TestPrivateEventSellsOnlyThroughAnInvitationLink(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.updateEvent(apiclient.JSON{"visibility": "private"})

	f.CreateAccount().PostTicketOrder(f.tier, nil).RequireError(http.StatusNotFound)
	f.Public.PostTicketOrder(f.tier, apiclient.JSON{"inviteToken": f.inviteGuest()}).RequireSuccess()
}

func TestInvitationToAnotherEventIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	otherToken := fixture{EventFixture: f.CreateEventFixture()}.inviteGuest()

	f.Public.PostTicketOrder(f.tier, apiclient.JSON{"inviteToken": otherToken}).RequireError(http.StatusNotFound)
}

func TestApprovalPrecedesPurchase(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	requester, request := f.requestAttendance()

	f.Public.PostTicketOrder(f.tier, nil).RequireError(http.StatusForbidden)
	requester.PostTicketOrder(f.tier, nil).RequireError(http.StatusForbidden)
	f.Public.PostTicketOrder(f.tier, apiclient.JSON{"inviteToken": apiclient.GetInviteToken(request)}).RequireError(http.StatusForbidden)
}

func TestApprovedGuestHoldsTheirOwnTicket(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	requester, request := f.requestAttendance()
	f.Host.UpdateGuest(request, apiclient.JSON{"rsvp": "accepted"})

	f.PayCheckout(requester.OrderTickets(f.tier, nil))

	holders := f.Host.ListGuests(f.Event, "")
	require.Len(t, holders, 1)
	assert.Equal(t, request.ID, holders[0].ID)
	assert.NotNil(t, holders[0].PassCode)
}

func TestApprovedGuestsSecondOrderCreatesAnotherGuest(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	requester, request := f.requestAttendance()
	f.Host.UpdateGuest(request, apiclient.JSON{"rsvp": "accepted"})
	first, second := requester.OrderTickets(f.tier, nil), requester.OrderTickets(f.tier, nil)

	f.PayCheckout(first)
	f.PayCheckout(second)

	assert.Len(t, f.Host.ListGuests(f.Event, "filter=accepted"), 2)
}
