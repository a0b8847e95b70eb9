package invitations_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func listInvitations(account apiclient.Account, query string) api.InvitationPage {
	return apiclient.Decode[api.InvitationPage](account.Get("/invitations?" + query))
}

func TestAcceptingIssuesAPassForTheParty(t *testing.T) {
	f := startFixture(t)

	invitation := apiclient.Decode[api.Invitation](f.Public.Reply(f.addGuest(), JSON{"rsvp": "accepted", "partySize": 2}))

	assert.Equal(t, api.InvitationStateGoing, invitation.State)
	assert.Equal(t, 2, invitation.Guest.PartySize)
	assert.NotNil(t, invitation.Guest.PassCode)
}

func TestDecliningWithdrawsThePass(t *testing.T) {
	f := startFixture(t)

	invitation := apiclient.Decode[api.Invitation](f.Public.Reply(f.addAcceptedGuest(), JSON{"rsvp": "declined"}))

	assert.Nil(t, invitation.Guest.PassCode)
}

func TestPartyAboveTheHostsLimitIsRefused(t *testing.T) {
	f := startFixture(t)

	refusal := f.Public.Reply(f.addGuest(), JSON{"rsvp": "accepted", "partySize": 4}).RequireError(http.StatusBadRequest)

	assert.Contains(t, refusal.Message, "at most 3")
}

func TestEndedEventTakesNoReply(t *testing.T) {
	f := startFixture(t)
	guest := f.addGuest()
	f.Clock.Advance(72 * time.Hour)

	refusal := f.Public.Reply(guest, JSON{"rsvp": "accepted"}).RequireError(http.StatusConflict)

	assert.Equal(t, "event_ended", refusal.Code)
}

func TestInvitationToADraftIsHidden(t *testing.T) {
	f := startFixture(t)
	f.Event = f.Host.CreateDraftEvent(nil)
	guest := f.addGuest()

	f.Public.Get(apiclient.BuildInvitationPath(guest)).RequireError(http.StatusNotFound)
	assert.Empty(t, listInvitations(f.SignIn(guestPhone), "").Items)
}

func TestRemovedGuestLosesTheInvitation(t *testing.T) {
	f := startFixture(t)
	guest := f.addGuest()

	f.Host.Delete(apiclient.BuildGuestPath(guest)).RequireSuccess()

	f.Public.Get(apiclient.BuildInvitationPath(guest)).RequireError(http.StatusNotFound)
	assert.Empty(t, listInvitations(f.SignIn(guestEmail), "").Items)
}

func TestPersonalLinkRevealsNoContactOrGroup(t *testing.T) {
	f := startFixture(t)
	guest := f.Host.UpdateGuest(f.addGuest(), JSON{"groupName": "Reserve list"})

	body := string(f.Public.Get(apiclient.BuildInvitationPath(guest)).RequireSuccess().Body)

	assert.NotRegexp(t, "Reserve list|8031234567|"+guestEmail, body)
}

func TestFamilySharingAPhonePagesThroughEachInvitation(t *testing.T) {
	f := startFixture(t)
	f.addGuest()
	f.Host.AddGuest(f.Event, JSON{"name": "Emeka Nwosu", "phone": guestPhone})
	account := f.SignIn(guestPhone)

	firstPage := listInvitations(account, "limit=1")
	secondPage := listInvitations(account, "limit=1&cursor="+*firstPage.NextCursor)

	assert.ElementsMatch(t, []string{"Chiamaka Nwosu", "Emeka Nwosu"}, []string{firstPage.Items[0].Guest.Name, secondPage.Items[0].Guest.Name})
}

func TestPassListHoldsOnlyAcceptedInvitations(t *testing.T) {
	f := startFixture(t)
	accepted := f.addAcceptedGuest()
	f.Host.AddGuest(f.Event, JSON{"name": "Emeka Nwosu", "phone": guestPhone})

	passes := listInvitations(f.SignIn(guestPhone), "hasPass=true").Items

	require.Len(t, passes, 1)
	assert.Equal(t, accepted.PassCode, passes[0].Guest.PassCode)
}

func TestInvitationLinksToWhatTheEventOffers(t *testing.T) {
	f := startFixture(t)
	guest := f.addAcceptedGuest()
	before := *f.getInvitation(guest).Links

	f.Host.CreateTicketTier(f.Event, nil)
	f.Host.CreateFund(f.Event, nil)

	after := *f.getInvitation(guest).Links
	assert.False(t, before.HasTickets || before.HasGifts)
	assert.True(t, after.HasTickets && after.HasGifts)
}

func (f fixture) addHolderOfUnfundedRefund() api.Guest {
	tier := f.Host.CreateTicketTier(f.Event, nil)
	f.PayCheckout(f.Host.OrderTickets(tier, nil))
	f.WithdrawEverything()
	f.Host.PostTicketRefund(f.Event, f.Host.ListTickets(tier)[0]).RequireSuccess()
	return f.Host.ListGuests(f.Event, "")[0]
}

func TestInvitationHasTheStatusOfItsRefund(t *testing.T) {
	f := startFixture(t)

	assert.Equal(t, new(api.RefundStatusAwaitingFunds), f.getInvitation(f.addHolderOfUnfundedRefund()).RefundStatus)
}

func TestInvitationPageShowsARefundThatAwaitsFunds(t *testing.T) {
	f := startFixture(t)

	page := f.Public.Get("/i/" + apiclient.GetInviteToken(f.addHolderOfUnfundedRefund()))

	assert.Contains(t, string(page.Body), "The refund is awaiting funds")
}
