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

func buildReplies(f testserver.SubEventFixture, engagement, reception api.Rsvp) api.SubEventReplies {
	return api.SubEventReplies{f.Engagement.ID.String(): engagement, f.Event.ID.String(): reception}
}

func sendReplies(f testserver.SubEventFixture, guest api.Guest, engagement, reception api.Rsvp) apiclient.Response {
	return f.Public.RecordRsvp(guest, apiclient.JSON{"rsvp": "accepted", "subEventReplies": buildReplies(f, engagement, reception)})
}

// addGuestAtEngagement adds a guest who accepted both sub-events and is checked in at the first.
func addGuestAtEngagement(f testserver.SubEventFixture) api.Guest {
	guest := f.Host.UpdateGuest(f.AddRelative(), apiclient.JSON{"rsvp": "accepted"})
	checkInAtEngagement(f, guest)
	return guest
}

func checkInAtEngagement(f testserver.SubEventFixture, guest api.Guest) {
	f.AdvanceClockTo(f.Engagement.StartAt)
	scan := apiclient.BuildScan(guest, f.Clock.Now())
	scan.CheckpointID = &f.Engagement.ID
	f.Host.UploadScans(f.Event, scan)
}

// addReceptionGuestPastReplyBy adds a guest who accepted only the second sub-event, and lets the reply-by day end.
func addReceptionGuestPastReplyBy(f testserver.SubEventFixture) api.Guest {
	guest := f.AddRelative()
	sendReplies(f, guest, api.RsvpDeclined, api.RsvpAccepted).RequireSuccess()
	f.UpdateEvent(apiclient.JSON{"replyBy": "2027-01-13"})
	f.AdvanceClockTo(f.Event.StartAt)
	return guest
}

func TestPlainAcceptanceCoversTheSubEventsOfTheGuestsGroup(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	invitation := apiclient.Decode[api.Invitation](f.Public.RecordRsvp(f.AddRelative(), apiclient.JSON{"rsvp": "accepted"}))

	assert.Equal(t, buildReplies(f, api.RsvpAccepted, api.RsvpAccepted), invitation.Guest.SubEventReplies)
}

func TestGuestOfNoSubEventCannotAccept(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	guest := f.AddGuest()
	f.Host.SetSubEventGuests(f.Event, f.Event.ID, false, guest)

	appError := f.Public.RecordRsvp(guest, apiclient.JSON{"rsvp": "accepted"}).RequireError(http.StatusConflict)

	assert.Equal(t, "no_sub_events", appError.Code)
}

func TestTableIsHiddenFromAGuestWhoDeclinedItsSubEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	guest := f.Host.UpdateGuest(f.AddRelative(), apiclient.JSON{"tableLabel": "4"})

	sendReplies(f, guest, api.RsvpAccepted, api.RsvpDeclined).RequireSuccess()

	assert.Empty(t, f.GetInvitation(guest).Guest.TableLabel)
}

func TestCheckInLastsUntilTheNextSubEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	guest := addGuestAtEngagement(f)
	require.Equal(t, api.InvitationStateCheckedIn, f.GetInvitation(guest).State)

	f.AdvanceClockTo(f.Event.StartAt.Add(-time.Hour))

	assert.Equal(t, api.InvitationStateGoing, f.GetInvitation(guest).State)
}

func TestPlainDeclineAfterACheckInDeclinesTheRest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	invitation := apiclient.Decode[api.Invitation](f.Public.RecordRsvp(addGuestAtEngagement(f), apiclient.JSON{"rsvp": "declined"}))

	assert.Equal(t, buildReplies(f, api.RsvpAccepted, api.RsvpDeclined), invitation.Guest.SubEventReplies)
}

func TestLinkDeclineAfterACheckInDeclinesTheRest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	guest := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Ada", "email": "ada@example.com", "groupName": "Family"})
	checkInAtEngagement(f, guest)
	reply := apiclient.JSON{"name": guest.Name, "email": guest.Email, "rsvp": "declined"}

	f.SignIn(*guest.Email).PostLinkReply(f.Host.ListInviteLinks(f.Event)[0], reply).RequireSuccess()

	assert.Equal(t, buildReplies(f, api.RsvpAccepted, api.RsvpDeclined), f.Host.ReloadGuest(guest).SubEventReplies)
}

func TestGuestCannotDeclineASubEventThatAdmittedThem(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	appError := sendReplies(f, addGuestAtEngagement(f), api.RsvpDeclined, api.RsvpAccepted).RequireError(http.StatusConflict)

	assert.Equal(t, "already_checked_in", appError.Code)
}

func TestGuestCannotAcceptAnotherSubEventPastReplyBy(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	appError := sendReplies(f, addReceptionGuestPastReplyBy(f), api.RsvpAccepted, api.RsvpAccepted).RequireError(http.StatusConflict)

	assert.Equal(t, "replies_closed", appError.Code)
}

func TestGuestCanRepeatTheirRepliesPastReplyBy(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	response := sendReplies(f, addReceptionGuestPastReplyBy(f), api.RsvpDeclined, api.RsvpAccepted)

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestOwnListHasThePrivateSubEventsOfItsGuest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	f.Host.UpdateGuest(f.AddRelative(), apiclient.JSON{"phone": testserver.GuestPhone})

	page := f.SignIn(testserver.GuestPhone).ListInvitations("")

	assert.Len(t, *page.Items[0].Event.SubEvents, 2)
}

func TestInvitationsGoToTheGuestsOfOneSubEventWithAllTheirDays(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	f.AddGuest()
	relative := f.Host.UpdateGuest(f.AddRelative(), apiclient.JSON{"phone": "+2348031234568"})

	response := f.Host.Post(f.BuildPath("/invitations"), apiclient.JSON{"channel": "sms", "subEventId": f.Engagement.ID})

	assert.Equal(t, 1, apiclient.Decode[api.SendInvitationsResult](response).QueuedCount)
	assert.Contains(t, f.WaitForMessage(*relative.Phone).Body, ", Wed 13 and Thu 14 Jan. RSVP: ")
}
