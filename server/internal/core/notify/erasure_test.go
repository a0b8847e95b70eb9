package notify_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

func dumpMessages(t *testing.T, f testserver.EventFixture) (dump string) {
	require.NoError(t, f.DB.Raw("SELECT table_to_xml('messages', false, false, '')::text").Scan(&dump).Error)
	return dump
}

func TestSentMessageKeepsNoLink(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	guest := attemptInvitation(f, attemptInvitation(f, f.AddGuest(), "sms"), "email")

	assert.Equal(t, 2, f.CountRows("messages"))
	assert.NotContains(t, dumpMessages(t, f), apiclient.GetInviteToken(guest))
}

func TestDeletingADraftDeletesItsMessages(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Event = f.Host.CreateDraftEvent(nil)
	queueEmail(f)
	f.WaitForDeliveries()

	f.Host.Delete(f.BuildPath("")).RequireSuccess()

	assert.Zero(t, f.CountRows("messages"))
}

func TestDeletingAnAccountErasesTheMessagesToIt(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	account := f.SignIn(testserver.GuestPhone)
	account.Patch("/me", apiclient.JSON{"pushToken": "device-1"}).RequireSuccess()
	f.Outbox.SetRefusedRecipients(testserver.GuestPhone)
	attemptInvitation(f, f.AddGuest(), "sms")

	account.Delete("/me").RequireSuccess()

	assert.NotRegexp(t, `\+234|Chiamaka|device-1`, dumpMessages(t, f))
}

func TestQueuedCancellationOutlastsItsHostAndIsThenDeleted(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.AddAcceptedGuest()
	f.Outbox.SetUnavailableRecipients(testserver.GuestPhone)
	f.CancelEvent()
	f.WaitForAttempts()
	f.Host.Delete("/me").RequireSuccess()
	f.Outbox.SetUnavailableRecipients()

	f.RetryMessagesAfter(time.Hour)
	f.RunSweeps()

	assert.Contains(t, f.WaitForMessage(testserver.GuestPhone).Body, "has been cancelled")
	assert.Zero(t, f.CountRows("messages"))
}
