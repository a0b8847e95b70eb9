package notify_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

var contactByChannel = map[string]string{"sms": testserver.GuestPhone, "email": testserver.GuestEmail}

// runOnEachChannel runs test with an event that is a month away.
func runOnEachChannel(t *testing.T, test func(t *testing.T, f testserver.EventFixture, channel, contact string)) {
	for channel, contact := range contactByChannel {
		t.Run(channel, func(t *testing.T) {
			t.Parallel()
			f := testserver.StartWithEvent(t)
			f.UpdateEvent(apiclient.JSON{"startAt": f.Event.StartAt.AddDate(0, 1, 0), "endAt": f.Event.EndAt.AddDate(0, 1, 0)})
			test(t, f, channel, contact)
		})
	}
}

// attemptInvitation returns guest after the first attempt to invite them.
func attemptInvitation(f testserver.EventFixture, guest api.Guest, channel string) api.Guest {
	f.Host.Post(f.BuildPath("/invitations"), apiclient.JSON{"guestIds": []any{guest.ID}, "channel": channel}).RequireSuccess()
	f.WaitForAttempts()
	return f.Host.ReloadGuest(guest)
}

func TestMessageArrivesAfterAnOutageOf20Hours(t *testing.T) {
	t.Parallel()
	runOnEachChannel(t, func(t *testing.T, f testserver.EventFixture, channel, contact string) {
		f.Outbox.SetUnavailableRecipients(contact)
		attemptInvitation(f, f.AddGuest(), channel)
		for range 10 {
			f.RetryMessagesAfter(2 * time.Hour)
		}

		f.Outbox.SetUnavailableRecipients()
		f.RetryMessagesAfter(2 * time.Hour)

		assert.Len(t, f.Outbox.ListMessages(contact), 1)
	})
}

func TestMessageFailsAfterADayOfTemporaryFailures(t *testing.T) {
	t.Parallel()
	runOnEachChannel(t, func(t *testing.T, f testserver.EventFixture, channel, contact string) {
		f.Outbox.SetUnavailableRecipients(contact)
		guest := attemptInvitation(f, f.AddGuest(), channel)

		f.RetryMessagesAfter(24 * time.Hour)

		assert.Equal(t, api.InviteStatusFailed, f.Host.ReloadGuest(guest).InviteStatus)
	})
}

func TestRejectedMessageFailsAtOnce(t *testing.T) {
	t.Parallel()
	runOnEachChannel(t, func(t *testing.T, f testserver.EventFixture, channel, contact string) {
		f.Outbox.SetRefusedRecipients(contact)

		assert.Equal(t, api.InviteStatusFailed, attemptInvitation(f, f.AddGuest(), channel).InviteStatus)
	})
}

func TestEveryAttemptHasTheSameMessageID(t *testing.T) {
	t.Parallel()
	runOnEachChannel(t, func(t *testing.T, f testserver.EventFixture, channel, contact string) {
		f.Outbox.SetUnavailableRecipients(contact)
		attemptInvitation(f, f.AddGuest(), channel)
		f.Outbox.SetUnavailableRecipients()

		f.RetryMessagesAfter(time.Hour)

		assert.Equal(t, f.Outbox.ListFailedAttempts()[0].ID, f.WaitForMessage(contact).ID)
	})
}

func TestSecondSendHasAnotherMessageID(t *testing.T) {
	t.Parallel()
	runOnEachChannel(t, func(t *testing.T, f testserver.EventFixture, channel, contact string) {
		attemptInvitation(f, attemptInvitation(f, f.AddGuest(), channel), channel)

		sent := f.Outbox.ListMessages(contact)
		require.Len(t, sent, 2)
		assert.NotEqual(t, sent[0].ID, sent[1].ID)
	})
}

func TestProgressReportsAnOutage(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Outbox.SetUnavailableRecipients(testserver.GuestPhone)

	attemptInvitation(f, f.AddGuest(), "sms")

	assert.True(t, apiclient.Decode[api.InvitationProgress](f.Host.Get(f.BuildPath("/invitation-progress"))).IsDelayed)
}
