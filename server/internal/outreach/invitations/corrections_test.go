package invitations_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

const correctedPhone = "+2348031230000"

func TestCorrectedNumberMakesTheInvitationUnsent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := inviteGuest(f, f.AddGuest(), "sms")

	corrected := f.Host.UpdateGuest(guest, apiclient.JSON{"phone": correctedPhone})

	assert.Equal(t, api.InviteStatusNotSent, corrected.InviteStatus)
	assert.Nil(t, corrected.InviteSentAt)
}

func TestCorrectedNumberReplacesTheLinkThatWentToIt(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := inviteGuest(f, inviteGuest(f, f.AddGuest(), "sms"), "email")

	corrected := f.Host.UpdateGuest(guest, apiclient.JSON{"phone": correctedPhone})

	assert.Equal(t, http.StatusNotFound, f.Public.RecordRsvp(guest, apiclient.JSON{"rsvp": "accepted"}).Status)
	assert.Equal(t, http.StatusOK, f.Public.RecordRsvp(corrected, apiclient.JSON{"rsvp": "accepted"}).Status)
}

func TestAddressCorrectedByAnImportReplacesTheLink(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := inviteGuest(f, f.AddGuest(), "email")
	export := string(f.Host.Get(f.BuildPath("/guests/export")).RequireSuccess().Body)

	f.Host.ImportGuests(f.Event, strings.Replace(export, testserver.GuestEmail, "amaka@example.com", 1))

	assert.NotEqual(t, guest.InviteURL, f.Host.ReloadGuest(guest).InviteURL)
}

func TestCorrectingAContactThatGotNoMessageKeepsTheInvitation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := inviteGuest(f, f.AddGuest(), "email")

	corrected := f.Host.UpdateGuest(guest, apiclient.JSON{"phone": correctedPhone})

	assert.Equal(t, guest.InviteURL, corrected.InviteURL)
	assert.Equal(t, api.InviteStatusSent, corrected.InviteStatus)
}
