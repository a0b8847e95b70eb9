package invitations_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestAcceptingIssuesAPassForTheParty(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	invitation := apiclient.Decode[api.Invitation](f.Public.RecordRsvp(f.AddGuest(), apiclient.JSON{"rsvp": "accepted", "partySize": 2}))

	assert.Equal(t, api.InvitationStateGoing, invitation.State)
	assert.Equal(t, 2, invitation.Guest.PartySize)
	assert.NotNil(t, invitation.Guest.PassCode)
}

func TestDecliningWithdrawsThePass(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	invitation := apiclient.Decode[api.Invitation](f.Public.RecordRsvp(f.AddAcceptedGuest(), apiclient.JSON{"rsvp": "declined"}))

	assert.Nil(t, invitation.Guest.PassCode)
}

func TestPartyAboveTheHostsLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	appError := f.Public.RecordRsvp(f.AddGuest(), apiclient.JSON{"rsvp": "accepted", "partySize": 4}).RequireError(http.StatusBadRequest)

	assert.Contains(t, appError.Message, "at most 3")
}

func TestEndedEventTakesNoReply(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()
	f.Clock.Advance(72 * time.Hour)

	appError := f.Public.RecordRsvp(guest, apiclient.JSON{"rsvp": "accepted"}).RequireError(http.StatusConflict)

	assert.Equal(t, "event_ended", appError.Code)
}

func TestInvitationToADraftIsHidden(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Event = f.Host.CreateDraftEvent(nil)
	guest := f.AddGuest()

	f.Public.Get(apiclient.BuildInvitationPath(guest)).RequireError(http.StatusNotFound)
	assert.Empty(t, f.SignIn(testserver.GuestPhone).ListInvitations("").Items)
}

func TestRemovedGuestLosesTheInvitation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()

	f.Host.Delete(apiclient.BuildGuestPath(guest)).RequireSuccess()

	f.Public.Get(apiclient.BuildInvitationPath(guest)).RequireError(http.StatusNotFound)
	assert.Empty(t, f.SignIn(testserver.GuestEmail).ListInvitations("").Items)
}

func TestPersonalLinkRevealsNoContactOrGroup(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.Host.UpdateGuest(f.AddGuest(), apiclient.JSON{"groupName": "Reserve list"})

	body := string(f.Public.Get(apiclient.BuildInvitationPath(guest)).RequireSuccess().Body)

	assert.NotRegexp(t, "Reserve list|8031234567|"+testserver.GuestEmail, body)
}

func TestFamilySharingAPhonePagesThroughEachInvitation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.AddGuest()
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Emeka Nwosu", "phone": testserver.GuestPhone})
	account := f.SignIn(testserver.GuestPhone)

	firstPage := account.ListInvitations("limit=1")
	secondPage := account.ListInvitations("limit=1&cursor=" + *firstPage.NextCursor)

	assert.ElementsMatch(t, []string{"Chiamaka Nwosu", "Emeka Nwosu"}, []string{firstPage.Items[0].Guest.Name, secondPage.Items[0].Guest.Name})
}

func TestPassListHoldsOnlyAcceptedInvitations(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	accepted := f.AddAcceptedGuest()
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Emeka Nwosu", "phone": testserver.GuestPhone})

	passes := f.SignIn(testserver.GuestPhone).ListInvitations("hasPass=true").Items

	require.Len(t, passes, 1)
	assert.Equal(t, accepted.PassCode, passes[0].Guest.PassCode)
}

func TestInvitationLinksToWhatTheEventOffers(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddAcceptedGuest()
	before := *f.GetInvitation(guest).Links

	f.Host.CreateTicketTier(f.Event, nil)
	f.Host.CreateFund(f.Event, nil)

	after := *f.GetInvitation(guest).Links
	assert.False(t, before.HasTickets || before.HasGifts)
	assert.True(t, after.HasTickets && after.HasGifts)
}

func addHolderOfUnfundedRefund(f testserver.EventFixture) api.Guest {
	tier := f.Host.CreateTicketTier(f.Event, nil)
	f.PayCheckout(f.Host.OrderTickets(tier, nil))
	f.WithdrawEverything()
	f.Host.PostTicketRefund(f.Event, f.Host.ListTickets(tier)[0]).RequireSuccess()
	return f.Host.ListGuests(f.Event, "")[0]
}

func TestInvitationHasTheStatusOfItsRefund(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	assert.Equal(t, new(api.RefundStatusAwaitingFunds), f.GetInvitation(addHolderOfUnfundedRefund(f)).RefundStatus)
}

func TestInvitationPageShowsARefundThatAwaitsFunds(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	page := f.Public.Get("/i/" + apiclient.GetInviteToken(addHolderOfUnfundedRefund(f)))

	assert.Contains(t, string(page.Body), "The refund is awaiting funds")
}
