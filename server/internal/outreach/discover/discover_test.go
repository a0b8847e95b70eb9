package discover_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// startPublicFixture returns a public event and a user with no relation to it.
func startPublicFixture(t *testing.T, requireApproval bool) (testserver.EventFixture, apiclient.Account) {
	f := testserver.StartWithEvent(t)
	f.UpdateEvent(apiclient.JSON{"visibility": "public", "requireApproval": requireApproval})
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
	t.Parallel()
	f, visitor := startPublicFixture(t, false)
	f.Host.CreatePublishedEvent(apiclient.JSON{"title": "Private"})
	f.Host.CreateDraftEvent(apiclient.JSON{"title": "Draft", "visibility": "public"})

	assert.Equal(t, []string{f.Event.Title}, listDiscoveredTitles(visitor, ""))
}

func TestDiscoverDropsAnEndedEventWithoutASweep(t *testing.T) {
	t.Parallel()
	f, visitor := startPublicFixture(t, false)

	f.Clock.Advance(72 * time.Hour)

	assert.Empty(t, listDiscoveredTitles(visitor, ""))
}

func TestDiscoverSearchIgnoresMarksAndWordOrder(t *testing.T) {
	t.Parallel()
	f, visitor := startPublicFixture(t, false)
	f.Host.CreatePublishedEvent(apiclient.JSON{"title": "Book Drive", "visibility": "public"})

	assert.Equal(t, []string{f.Event.Title}, listDiscoveredTitles(visitor, "search=itura+SEGUN"))
}

func TestDiscoverFiltersByType(t *testing.T) {
	t.Parallel()
	f, visitor := startPublicFixture(t, false)
	f.Host.CreatePublishedEvent(apiclient.JSON{"title": "Book Drive", "type": "fundraiser", "visibility": "public"})

	assert.Equal(t, []string{"Book Drive"}, listDiscoveredTitles(visitor, "type=fundraiser"))
}

func TestRequestIsAcceptedAtOnceWithoutApproval(t *testing.T) {
	t.Parallel()
	f, visitor := startPublicFixture(t, false)

	guest := apiclient.Decode[api.Guest](visitor.RequestAttendance(f.Event))

	assert.Equal(t, api.RsvpAccepted, guest.Rsvp)
}

func TestPublicEventShowsTheCallersPendingRequest(t *testing.T) {
	t.Parallel()
	f, visitor := startPublicFixture(t, true)

	visitor.RequestAttendance(f.Event).RequireSuccess()

	page := apiclient.Decode[api.PublicEvent](visitor.Get("/discover/" + f.Event.ID.String()))
	assert.Equal(t, api.InvitationStateAwaitingApproval, page.Event.Attendance.State)
}

func TestReplyCannotBypassApproval(t *testing.T) {
	t.Parallel()
	f, visitor := startPublicFixture(t, true)
	guest := apiclient.Decode[api.Guest](visitor.RequestAttendance(f.Event))

	visitor.RecordRsvp(guest, apiclient.JSON{"rsvp": "accepted"}).RequireError(http.StatusConflict)
}

func TestRepeatedRequestStaysRejected(t *testing.T) {
	t.Parallel()
	f, visitor := startPublicFixture(t, true)
	f.Host.UpdateGuest(apiclient.Decode[api.Guest](visitor.RequestAttendance(f.Event)), apiclient.JSON{"rsvp": "rejected"})

	guest := apiclient.Decode[api.Guest](visitor.RequestAttendance(f.Event))

	assert.Equal(t, api.RsvpRejected, guest.Rsvp)
}

func TestPendingRequestLosesAnEventThatBecomesPrivate(t *testing.T) {
	t.Parallel()
	f, visitor := startPublicFixture(t, true)
	guest := apiclient.Decode[api.Guest](visitor.RequestAttendance(f.Event))

	f.UpdateEvent(apiclient.JSON{"visibility": "private"})

	visitor.Get(apiclient.BuildInvitationPath(guest)).RequireError(http.StatusNotFound)
	assert.Empty(t, visitor.ListInvitations("").Items)
}

func TestPrivateEventTakesNoRequest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.CreateAccount().RequestAttendance(f.Event).RequireError(http.StatusNotFound)
}

func TestRequestCannotReplaceARequiredTicket(t *testing.T) {
	t.Parallel()
	f, visitor := startPublicFixture(t, false)
	f.Host.CreateTicketTier(f.Event, nil)

	assert.Equal(t, "ticket_required", visitor.RequestAttendance(f.Event).RequireError(http.StatusConflict).Code)
}

func TestApprovalAtATicketedEventLeadsToThePurchase(t *testing.T) {
	t.Parallel()
	f, visitor := startPublicFixture(t, true)
	f.Host.CreateTicketTier(f.Event, nil)
	guest := apiclient.Decode[api.Guest](visitor.RequestAttendance(f.Event))

	f.Host.UpdateGuest(guest, apiclient.JSON{"rsvp": "accepted"})

	assert.Equal(t, api.InvitationStateAwaitingTicket, f.GetInvitation(guest).State)
}

func TestBlockingAHostHidesTheirEventsButKeepsThePass(t *testing.T) {
	t.Parallel()
	f, visitor := startPublicFixture(t, false)
	visitor.RequestAttendance(f.Event).RequireSuccess()

	visitor.Post(f.BuildPath("/reports"), apiclient.JSON{"reason": "spam", "blockHost": true}).RequireSuccess()

	assert.Empty(t, listDiscoveredTitles(visitor, ""))
	assert.Empty(t, visitor.ListInvitations("").Items)
	assert.Len(t, visitor.ListInvitations("hasPass=true").Items, 1)
}
