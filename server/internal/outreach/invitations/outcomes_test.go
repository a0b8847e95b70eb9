package invitations_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func sendInvitations(f testserver.EventFixture, input apiclient.JSON) api.SendInvitationsResult {
	result := apiclient.Decode[api.SendInvitationsResult](postInvitations(f, input))
	f.WaitForDeliveries()
	return result
}

// failInvitation returns a guest whose SMS, with the message "Wear gold.", the gateway refused.
func failInvitation(f testserver.EventFixture) api.Guest {
	guest := f.AddGuest()
	f.Outbox.SetRefusedRecipients(testserver.GuestPhone)
	sendInvitations(f, apiclient.JSON{"channel": "sms", "message": "Wear gold."})
	f.Outbox.SetRefusedRecipients()
	return f.Host.ReloadGuest(guest)
}

func getProgress(f testserver.EventFixture) api.InvitationProgress {
	return apiclient.Decode[api.InvitationProgress](f.Host.Get(f.BuildPath("/invitation-progress")))
}

func TestRetryKeepsTheHostsMessage(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	failInvitation(f)

	sendInvitations(f, apiclient.JSON{"channel": "email", "onlyFailed": true})

	assert.Contains(t, f.WaitForMessage(testserver.GuestEmail).Body, "Wear gold.")
}

func TestHostsMessageIsShownOnTheInvitation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	guest := failInvitation(f)

	assert.Contains(t, f.GetPage(guest.InviteURL), "Wear gold.")
}

func TestRetrySkipsAGuestWhoHasReplied(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Public.RecordRsvp(failInvitation(f), apiclient.JSON{"rsvp": "declined"}).RequireSuccess()

	result := sendInvitations(f, apiclient.JSON{"channel": "sms", "onlyFailed": true})

	assert.Zero(t, result.QueuedCount)
}

func TestGuestWhoHasRepliedIsNotCountedAsFailed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.Public.RecordRsvp(failInvitation(f), apiclient.JSON{"rsvp": "accepted"}).RequireSuccess()

	assert.Zero(t, getProgress(f).FailedCount)
	assert.Empty(t, f.Host.ListGuests(f.Event, "filter=invite_failed"))
}

func TestGuestWhomSMSCannotReachIsUnreachableAndNotFailed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	for phone, expectedCause := range map[string]string{
		"":              "This guest has no phone number.",
		"+447911123456": "We can’t send SMS to this country. Use email instead.",
	} {
		guest := inviteGuest(f, f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Musa Garba", "phone": phone}), "sms")

		assert.Equal(t, api.InviteStatusNotSent, guest.InviteStatus)
		assert.Equal(t, &expectedCause, guest.InviteError)
	}
}

func TestRemovedGuestDoesNotStopTheRestOfASelection(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	kept, removed := f.AddGuest(), f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Musa Garba", "phone": "08031234568"})
	f.Host.Delete(apiclient.BuildGuestPath(removed)).RequireSuccess()

	result := sendInvitations(f, apiclient.JSON{"guestIds": []any{kept.ID, removed.ID}, "channel": "sms"})

	assert.Equal(t, 1, result.QueuedCount)
}
