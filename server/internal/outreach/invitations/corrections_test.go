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

func TestCorrectedNumberReplacesALinkThatReachedItWithoutAnSMS(t *testing.T) {
	t.Parallel()
	for name, exposeLink := range map[string]func(f testserver.EventFixture, guest api.Guest){
		"WhatsApp link": func(f testserver.EventFixture, guest api.Guest) {
			f.Host.Post(apiclient.BuildGuestPath(guest)+"/whatsapp-link", nil).RequireSuccess()
		},
		"queue of invitations": func(f testserver.EventFixture, _ api.Guest) {
			f.Host.SetNextEntryStatus(f.Event, f.Host.StartInvitationQueue(f.Event, apiclient.JSON{}), api.QueueEntryStatusSent).RequireSuccess()
		},
		"queue of an announcement": func(f testserver.EventFixture, guest api.Guest) {
			inviteGuest(f, guest, "email")
			announcement := f.Host.CreateAnnouncement(f.Event, apiclient.JSON{"message": "Reply: {link}", "audience": "all", "channel": "whatsapp"})
			f.Host.SetNextEntryStatus(f.Event, f.Host.GetWhatsAppQueue(f.Event, announcement.ID), api.QueueEntryStatusSent).RequireSuccess()
		},
		"app of the number's owner": func(f testserver.EventFixture, _ api.Guest) { f.SignIn(testserver.GuestPhone) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := testserver.StartWithEvent(t)
			guest := f.AddGuest()
			exposeLink(f, guest)
			inviteGuest(f, guest, "email")

			corrected := f.Host.UpdateGuest(guest, apiclient.JSON{"phone": correctedPhone})

			assert.NotEqual(t, guest.InviteURL, corrected.InviteURL)
		})
	}
}

func TestCorrectedNumberKeepsThePass(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := inviteGuest(f, f.AddAcceptedGuest(), "sms")

	corrected := f.Host.UpdateGuest(guest, apiclient.JSON{"phone": correctedPhone})

	assert.Equal(t, *guest.PassCode, *corrected.PassCode)
}
