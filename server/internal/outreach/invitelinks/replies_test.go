package invitelinks_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func TestAcceptingGivesAPassWithoutACode(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)

	guest := f.sendReply(JSON{"partySize": 2}).Guest

	assert.NotNil(t, guest.PassCode)
	assert.Equal(t, 2, guest.PartySize)
}

func TestGuestIsSentTheLinkOfTheirPass(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)

	for field, recipient := range map[string]string{"phone": apiclient.LinkGuestPhone, "email": "hauwa@example.com"} {
		guest := f.sendReply(JSON{field: recipient}).Guest

		assert.Contains(t, f.WaitForMessage(recipient).Body, guest.InviteURL)
	}
}

func TestSMSCarriesNoTextThatTheSenderTyped(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)

	f.sendReply(JSON{"name": "Visit scam.example"})

	assert.NotContains(t, f.WaitForMessage(apiclient.LinkGuestPhone).Body, "scam")
}

func TestDeclineSendsNoMessage(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)

	f.sendReply(JSON{"rsvp": "declined"})

	f.WaitForDeliveries()
	assert.Empty(t, f.Outbox.ListMessages(apiclient.LinkGuestPhone))
}

func TestInvalidReplyNamesItsField(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)

	for field, value := range (JSON{"name": " ", "phone": "0803", "email": "hauwa", "partySize": 3}) {
		assert.Contains(t, *f.postReply(JSON{field: value}).RequireError(http.StatusBadRequest).Fields, field)
	}
}

func TestClosedLinkRefusesReplies(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"isClosed": true})

	assert.Equal(t, "link_closed", f.postReply(nil).RequireError(http.StatusConflict).Code)
}

func TestConcurrentRepeatsCreateOneGuest(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	client := f.Public.WithHeader("Idempotency-Key", uuid.NewString())

	statusCounts := apiclient.CountConcurrentStatuses(8, func(int) apiclient.Response { return client.PostLinkReply(f.link, nil) })

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, statusCounts)
	assert.Len(t, f.listGuests(), 1)
}

func TestRepeatReturnsThePassAfterTheLinkHasClosed(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	client := f.Public.WithHeader("Idempotency-Key", uuid.NewString())
	expected := f.openResult(client.PostLinkReply(f.link, nil)).Token
	f.Host.UpdateInviteLink(f.link, JSON{"isClosed": true})

	assert.Equal(t, expected, f.openResult(client.PostLinkReply(f.link, nil)).Token)
}

func TestRepeatCannotObtainAReissuedPass(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	client := f.Public.WithHeader("Idempotency-Key", uuid.NewString())
	guest := f.openResult(client.PostLinkReply(f.link, nil)).Guest

	f.Host.Post(apiclient.BuildGuestPath(guest)+"/reissue", nil).RequireSuccess()

	client.PostLinkReply(f.link, nil).RequireError(http.StatusNotFound)
}

func TestLinkWithApprovalMakesARequest(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"requireApproval": true})

	invitation := f.sendReply(nil)

	assert.Equal(t, api.InvitationStateAwaitingApproval, invitation.State)
	assert.Nil(t, invitation.Guest.PassCode)
}

func TestEventApprovalAppliesToEveryLink(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	f.UpdateEvent(JSON{"visibility": "public", "requireApproval": true})

	assert.Equal(t, api.InvitationStateAwaitingApproval, f.sendReply(nil).State)
}

func TestDecliningFirstDoesNotBypassApproval(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"requireApproval": true})

	for index, rsvp := range []string{"accepted", "invited"} {
		guest := f.sendReply(JSON{"rsvp": "declined", "phone": buildPhone(index)}).Guest

		f.Public.RecordRsvp(guest, JSON{"rsvp": rsvp}).RequireSuccess()

		assert.Equal(t, api.InvitationStateAwaitingApproval, f.GetInvitation(guest).State, rsvp)
	}
}

func TestUnapprovedDeclineCannotBuyATicket(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"requireApproval": true})
	tier := f.Host.CreateTicketTier(f.Event, nil)

	invitation := f.sendReply(JSON{"rsvp": "declined"})

	f.Public.PostTicketOrder(tier, JSON{"inviteToken": invitation.Token}).RequireError(http.StatusNotFound)
}

func TestRejectedGuestStaysRejected(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"requireApproval": true})
	f.Host.UpdateGuest(f.sendReply(nil).Guest, JSON{"rsvp": "rejected"})
	f.link = f.Host.CreateInviteLink(f.Event, JSON{})

	invitation := f.sendReply(JSON{"code": f.requestCode(apiclient.LinkGuestPhone)})

	assert.Equal(t, api.InvitationStateRejected, invitation.State)
}

func TestRejectedGuestNoLongerSeesAPrivateVenue(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"requireApproval": true})
	guest := f.sendReply(nil).Guest

	f.Host.UpdateGuest(guest, JSON{"rsvp": "rejected"})

	assert.Empty(t, f.GetInvitation(guest).Event.Venue)
}

func TestRequiredTicketPrecedesThePass(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	tier := f.Host.CreateTicketTier(f.Event, nil)
	invitation := f.sendReply(nil)
	assert.Equal(t, api.InvitationStateAwaitingTicket, invitation.State)

	f.PayCheckout(f.Public.OrderTickets(tier, JSON{"inviteToken": invitation.Token}))

	assert.Equal(t, api.InvitationStateGoing, f.GetInvitation(invitation.Guest).State)
}

func TestDecliningFirstDoesNotBypassTheTicket(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	f.Host.CreateTicketTier(f.Event, nil)
	declined := f.sendReply(JSON{"rsvp": "declined"})
	assert.Equal(t, api.InvitationStateDeclined, declined.State)

	f.Public.RecordRsvp(declined.Guest, JSON{"rsvp": "accepted"}).RequireSuccess()

	assert.Equal(t, api.InvitationStateAwaitingTicket, f.GetInvitation(declined.Guest).State)
}

func TestOptionalTicketDoesNotHoldBackThePass(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	f.Host.CreateTicketTier(f.Event, nil)
	f.UpdateEvent(JSON{"requireTicket": false})

	assert.Equal(t, api.InvitationStateGoing, f.sendReply(nil).State)
}
