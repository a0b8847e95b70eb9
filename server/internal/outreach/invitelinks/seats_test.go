package invitelinks_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func assertLinkFull(t *testing.T, response apiclient.Response) {
	t.Helper()
	assert.Equal(t, "link_full", response.RequireError(http.StatusConflict).Code)
}

func TestSeatLimitHoldsUnderConcurrentReplies(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"seatLimit": 11})

	statusCounts := apiclient.CountConcurrentStatuses(32, func(index int) apiclient.Response {
		return f.postReply(JSON{"phone": buildPhone(index), "partySize": 2})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusConflict: 27}, statusCounts)
	assert.Equal(t, 10, f.countTakenSeats())
}

func TestEachLinkHasItsOwnSeats(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"seatLimit": 1})
	f.sendReply(nil)

	otherLink := f.Host.CreateInviteLink(f.Event, JSON{"seatLimit": 1})

	f.Public.PostLinkReply(otherLink, JSON{"phone": buildPhone(1)}).RequireSuccess()
}

func TestPersonalLinkCannotTakeMoreSeatsThanAreLeft(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"seatLimit": 1})
	accepted := f.sendReply(nil).Guest
	declined := f.sendReply(JSON{"phone": buildPhone(1), "rsvp": "declined"}).Guest

	assertLinkFull(t, f.Public.RecordRsvp(accepted, JSON{"rsvp": "accepted", "partySize": 2}))
	assertLinkFull(t, f.Public.RecordRsvp(declined, JSON{"rsvp": "accepted"}))
	assertLinkFull(t, f.Public.RecordRsvp(declined, JSON{"rsvp": "invited"}))
}

func TestApprovalCannotPassTheSeatLimit(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"seatLimit": 3, "requireApproval": true})
	first := f.sendReply(JSON{"partySize": 2}).Guest
	second := f.sendReply(JSON{"partySize": 2, "phone": buildPhone(1)}).Guest
	f.Host.UpdateGuest(first, JSON{"rsvp": "accepted"})

	assertLinkFull(t, f.Host.Patch(apiclient.BuildGuestPath(second), JSON{"rsvp": "accepted"}))
}

func TestRequestIsCountedWithoutTakingSeats(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"requireApproval": true})

	f.sendReply(JSON{"partySize": 2})

	link := f.Host.ListInviteLinks(f.Event)[0]
	assert.Equal(t, []int{0, 2}, []int{link.TakenSeatCount, link.PendingSeatCount})
}

func TestGuestWhoAwaitsATicketHoldsOneSeat(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	f.Host.CreateTicketTier(f.Event, nil)

	f.sendReply(JSON{"partySize": 2})

	assert.Equal(t, 1, f.countTakenSeats())
}

func TestDeclineFreesSeats(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"seatLimit": 1})

	f.Public.RecordRsvp(f.sendReply(nil).Guest, JSON{"rsvp": "declined"}).RequireSuccess()

	f.postReply(JSON{"phone": buildPhone(1)}).RequireSuccess()
}

func TestRemovalFreesSeats(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"seatLimit": 1})

	f.Host.Delete(apiclient.BuildGuestPath(f.sendReply(nil).Guest)).RequireSuccess()

	f.postReply(JSON{"phone": buildPhone(1)}).RequireSuccess()
}

func TestGuestKeepsTheirSeatsUnderALoweredLimit(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	guest := f.sendReply(JSON{"partySize": 2}).Guest

	f.Host.UpdateInviteLink(f.link, JSON{"seatLimit": 1})

	assert.Equal(t, 2, f.Host.UpdateGuest(guest, JSON{"note": "Vegetarian"}).PartySize)
}

func TestGuestWhoDeclinedCannotOrderATicketOnAFullLink(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"seatLimit": 1})
	tier := f.Host.CreateTicketTier(f.Event, nil)
	declined := f.sendReply(JSON{"rsvp": "declined"})
	f.sendReply(JSON{"phone": buildPhone(1)})

	assertLinkFull(t, f.Public.PostTicketOrder(tier, JSON{"inviteToken": declined.Token}))
}

func TestGuestWhoDeclinedTakesAFreeSeatWithATicket(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"seatLimit": 1})
	tier := f.Host.CreateTicketTier(f.Event, nil)
	declined := f.sendReply(JSON{"rsvp": "declined"})

	f.PayCheckout(f.Public.OrderTickets(tier, JSON{"inviteToken": declined.Token}))

	assert.Equal(t, 1, f.countTakenSeats())
}

func TestPaymentIsRefundedWhenTheLinkFillsDuringCheckout(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"seatLimit": 1})
	tier := f.Host.CreateTicketTier(f.Event, nil)
	declined := f.sendReply(JSON{"rsvp": "declined"})
	checkout := f.Public.OrderTickets(tier, JSON{"inviteToken": declined.Token})
	f.sendReply(JSON{"phone": buildPhone(1)})

	f.PayCheckout(checkout)

	require.Equal(t, api.InvitationStateDeclined, f.GetInvitation(declined.Guest).State)
	assert.Len(t, f.WaitForRefunds(checkout, 1), 1)
}
