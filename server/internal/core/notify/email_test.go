package notify_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// emailGuest returns an invited guest and the unsubscribe URL of their email.
func emailGuest(f testserver.EventFixture) (guest api.Guest, unsubscribeURL string) {
	guest = attemptInvitation(f, f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Musa Garba", "email": testserver.GuestEmail}), "email")
	return guest, f.WaitForMessage(testserver.GuestEmail).UnsubscribeURL
}

func unsubscribeGuest(f testserver.EventFixture) (guest api.Guest, unsubscribeURL string) {
	guest, unsubscribeURL = emailGuest(f)
	f.Public.PostForm(unsubscribeURL, url.Values{"List-Unsubscribe": {"One-Click"}}).RequireSuccess()
	f.Outbox.Clear()
	return guest, unsubscribeURL
}

func TestEmailsShareAConnection(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest, _ := emailGuest(f)

	attemptInvitation(f, guest, "email")

	assert.Len(t, f.Outbox.ListMessages(testserver.GuestEmail), 2)
	assert.Equal(t, 1, f.Outbox.CountSMTPConnections())
}

func TestDroppedIdleConnectionCostsNoAttempt(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest, _ := emailGuest(f)
	f.Outbox.DropSMTPConnections()

	attemptInvitation(f, guest, "email")

	assert.Len(t, f.Outbox.ListMessages(testserver.GuestEmail), 2)
}

func TestHELOAndMessageIDUseTheDomainOfMailFrom(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t, map[string]string{"MAIL_FROM": "Ariya <hello@mail.ariya.example>"})

	queueEmail(f)

	email := f.WaitForMessage(recipient)
	assert.Equal(t, "mail.ariya.example", email.HELOName)
	assert.Regexp(t, `^<[0-9a-f-]{36}@mail\.ariya\.example>$`, email.ID)
}

func TestNoticeHasNoUnsubscribeLink(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	queueEmail(f)

	assert.Empty(t, f.WaitForMessage(recipient).UnsubscribeURL)
}

func TestOneClickUnsubscribeStopsInvitations(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest, _ := unsubscribeGuest(f)

	attemptInvitation(f, guest, "email")

	assert.Empty(t, f.Outbox.ListMessages(testserver.GuestEmail))
}

func TestOpeningTheUnsubscribePageChangesNothing(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	_, unsubscribeURL := emailGuest(f)

	assert.Contains(t, f.GetPage(unsubscribeURL), "Stop emails from this host?")

	assert.Zero(t, f.CountRows("unsubscriptions"))
}

func TestUnsubscribedGuestIsToldOfACancellation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	unsubscribeGuest(f)

	f.CancelEvent()

	assert.Contains(t, f.WaitForMessage(testserver.GuestEmail).Body, "has been cancelled")
}

func TestUnsubscribedGuestCanBeInvitedByAnotherHost(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	unsubscribeGuest(f)

	guest, _ := emailGuest(f.CreateEventFixture())

	assert.Equal(t, api.InviteStatusSent, guest.InviteStatus)
}

func TestGuestCanSubscribeAgain(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest, unsubscribeURL := unsubscribeGuest(f)

	f.Public.PostForm(unsubscribeURL, url.Values{"action": {"resubscribe"}}).RequireSuccess()

	attemptInvitation(f, guest, "email")
	assert.Len(t, f.Outbox.ListMessages(testserver.GuestEmail), 1)
}

func TestAlteredUnsubscribeLinkIsNotFound(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	_, unsubscribeURL := emailGuest(f)

	assert.Equal(t, http.StatusNotFound, f.Public.PostForm(unsubscribeURL+"0", nil).Status)
}
