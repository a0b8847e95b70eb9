package invitations_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// startPublicFixture returns a public event and a user with no relation to it.
func startPublicFixture(t *testing.T, requireApproval bool) (fixture, apiclient.Account) {
	f := startFixture(t)
	f.updateEvent(JSON{"visibility": "public", "requireApproval": requireApproval})
	return f, f.CreateAccount()
}

func listDiscoveredTitles(account apiclient.Account, query string) []string {
	var titles []string
	for _, event := range apiclient.Decode[api.DiscoveredEventPage](account.Get("/discover?" + query)).Items {
		titles = append(titles, event.Title)
	}
	return titles
}

func TestDiscoverHidesPrivateEventsAndDrafts(t *testing.T) {
	f, visitor := startPublicFixture(t, false)
	f.Host.CreatePublishedEvent(JSON{"title": "Private"})
	f.Host.CreateDraftEvent(JSON{"title": "Draft", "visibility": "public"})

	assert.Equal(t, []string{f.Event.Title}, listDiscoveredTitles(visitor, ""))
}

func TestDiscoverDropsAnEndedEventWithoutASweep(t *testing.T) {
	f, visitor := startPublicFixture(t, false)

	f.Clock.Advance(72 * time.Hour)

	assert.Empty(t, listDiscoveredTitles(visitor, ""))
}

func TestDiscoverSearchIgnoresMarksAndWordOrder(t *testing.T) {
	f, visitor := startPublicFixture(t, false)
	f.Host.CreatePublishedEvent(JSON{"title": "Book Drive", "visibility": "public"})

	assert.Equal(t, []string{f.Event.Title}, listDiscoveredTitles(visitor, "search=itura+SEGUN"))
}

func TestDiscoverFiltersByType(t *testing.T) {
	f, visitor := startPublicFixture(t, false)
	f.Host.CreatePublishedEvent(JSON{"title": "Book Drive", "type": "fundraiser", "visibility": "public"})

	assert.Equal(t, []string{"Book Drive"}, listDiscoveredTitles(visitor, "type=fundraiser"))
}

func TestRequestIsAcceptedAtOnceWithoutApproval(t *testing.T) {
	f, visitor := startPublicFixture(t, false)

	guest := apiclient.Decode[api.Guest](visitor.RequestAttendance(f.Event))

	assert.Equal(t, api.RsvpAccepted, guest.Rsvp)
}

func TestPublicEventShowsTheCallersPendingRequest(t *testing.T) {
	f, visitor := startPublicFixture(t, true)

	visitor.RequestAttendance(f.Event).RequireSuccess()

	page := apiclient.Decode[api.PublicEvent](visitor.Get("/discover/" + f.Event.ID.String()))
	assert.Equal(t, api.InvitationStateAwaitingApproval, page.Event.Attendance.State)
}

func TestReplyCannotBypassApproval(t *testing.T) {
	f, visitor := startPublicFixture(t, true)
	guest := apiclient.Decode[api.Guest](visitor.RequestAttendance(f.Event))

	visitor.Reply(guest, JSON{"rsvp": "accepted"}).RequireError(http.StatusConflict)
}

func TestRepeatedRequestStaysRejected(t *testing.T) {
	f, visitor := startPublicFixture(t, true)
	f.Host.UpdateGuest(apiclient.Decode[api.Guest](visitor.RequestAttendance(f.Event)), JSON{"rsvp": "rejected"})

	guest := apiclient.Decode[api.Guest](visitor.RequestAttendance(f.Event))

	assert.Equal(t, api.RsvpRejected, guest.Rsvp)
}

func TestPendingRequestLosesAnEventThatBecomesPrivate(t *testing.T) {
	f, visitor := startPublicFixture(t, true)
	guest := apiclient.Decode[api.Guest](visitor.RequestAttendance(f.Event))

	f.updateEvent(JSON{"visibility": "private"})

	visitor.Get(apiclient.BuildInvitationPath(guest)).RequireError(http.StatusNotFound)
	assert.Empty(t, listInvitations(visitor, "").Items)
}

func TestPrivateEventTakesNoRequest(t *testing.T) {
	f := startFixture(t)

	f.CreateAccount().RequestAttendance(f.Event).RequireError(http.StatusNotFound)
}

func TestRequestCannotReplaceARequiredTicket(t *testing.T) {
	f, visitor := startPublicFixture(t, false)
	f.Host.CreateTicketTier(f.Event, nil)

	assert.Equal(t, "ticket_required", visitor.RequestAttendance(f.Event).RequireError(http.StatusConflict).Code)
}

func TestApprovalAtATicketedEventLeadsToThePurchase(t *testing.T) {
	f, visitor := startPublicFixture(t, true)
	f.Host.CreateTicketTier(f.Event, nil)
	guest := apiclient.Decode[api.Guest](visitor.RequestAttendance(f.Event))

	f.Host.UpdateGuest(guest, JSON{"rsvp": "accepted"})

	assert.Equal(t, api.InvitationStateAwaitingTicket, f.getInvitation(guest).State)
}

func TestBlockingAHostHidesTheirEventsButKeepsThePass(t *testing.T) {
	f, visitor := startPublicFixture(t, false)
	visitor.RequestAttendance(f.Event).RequireSuccess()

	visitor.Post(f.BuildPath("/reports"), JSON{"reason": "spam", "blockHost": true}).RequireSuccess()

	assert.Empty(t, listDiscoveredTitles(visitor, ""))
	assert.Empty(t, listInvitations(visitor, "").Items)
	assert.Len(t, listInvitations(visitor, "hasPass=true").Items, 1)
}
