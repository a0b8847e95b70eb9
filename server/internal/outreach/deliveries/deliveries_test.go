package deliveries_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/clock"
)

const otherPhone = "+2348031230000"

type fixture struct{ testserver.EventFixture }

func startFixture(t *testing.T) fixture {
	return fixture{testserver.StartWithEvent(t)}
}

// announce returns the path of the announcement's batch, after its first attempts.
func (f fixture) announce() string {
	input := apiclient.JSON{"message": "We’ve moved to Hall B.", "audience": "accepted", "channel": "sms"}
	return f.waitForBatch(apiclient.Decode[api.Announcement](f.Host.Post(f.BuildPath("/announcements"), input)).ID)
}

func (f fixture) inviteEveryone() string {
	return f.waitForBatch(apiclient.Decode[api.SendInvitationsResult](f.Host.Post(f.BuildPath("/invitations"), apiclient.JSON{"channel": "sms"})).BatchID)
}

// waitForNotices returns the path of the event's first notice batch.
func (f fixture) waitForNotices() string {
	var batches []api.NoticeBatch
	f.WaitUntil("a notice is queued", func() bool {
		batches = apiclient.Decode[api.NoticeBatchPage](f.Host.Get(f.BuildPath("/message-batches"))).Items
		return len(batches) > 0
	})
	return f.waitForBatch(batches[0].ID)
}

func (f fixture) waitForBatch(batchID uuid.UUID) string {
	f.WaitForAttempts()
	return f.BuildPath("/message-batches/" + batchID.String())
}

func (f fixture) getCounts(batchPath string) api.MessageCounts {
	return apiclient.Decode[api.MessageCounts](f.Host.Get(batchPath))
}

func (f fixture) retryBatch(batchPath string) {
	f.Outbox.SetRefusedRecipients()
	f.Host.Post(batchPath+"/retry", nil).RequireSuccess()
	f.WaitForDeliveries()
}

func (f fixture) endOutage() {
	f.WaitForAttempts()
	f.Outbox.SetUnavailableRecipients()
	f.RetryMessagesAfter(time.Hour)
}

func TestGuestsWhoShareAPhoneEachHaveItsOutcome(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddAcceptedGuest()
	f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Emeka Nwosu", "phone": testserver.GuestPhone})
	f.Outbox.SetRefusedRecipients(testserver.GuestPhone)

	assert.Equal(t, api.MessageCounts{FailedCount: 2}, f.getCounts(f.announce()))
}

func TestListNamesTheUnreachableGuestAndTheCause(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddAcceptedGuest()
	f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Mama Titi"})

	outcomes := apiclient.Decode[api.MessageOutcomePage](f.Host.Get(f.announce() + "/messages?status=unreachable")).Items

	require.Len(t, outcomes, 1)
	assert.Equal(t, "Mama Titi", outcomes[0].GuestName)
	assert.Equal(t, new("This guest has no phone number or email address."), outcomes[0].Cause)
}

func TestRetrySendsOnlyWhatDidNotArrive(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddAcceptedGuest()
	f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Musa Garba", "phone": otherPhone})
	f.Outbox.SetRefusedRecipients(testserver.GuestPhone)
	batchPath := f.announce()

	f.retryBatch(batchPath)

	assert.Equal(t, api.MessageCounts{SentCount: 2}, f.getCounts(batchPath))
	assert.Len(t, f.Outbox.ListMessages(otherPhone), 1)
}

func TestRetriedCancellationReachesAContactThatWasAddedSince(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	guest := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Mama Titi"})
	f.CancelEvent()
	f.Host.UpdateGuest(guest, apiclient.JSON{"phone": otherPhone})

	f.retryBatch(f.waitForNotices())

	assert.Contains(t, f.WaitForMessage(otherPhone).Body, "has been cancelled")
}

func TestRetryAfterAReissueCarriesTheNewLink(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	guest := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Musa Garba", "email": testserver.GuestEmail})
	f.Outbox.SetRefusedRecipients(testserver.GuestEmail)
	batchPath := f.announce()
	reissued := f.Host.ReissueGuest(guest)

	f.retryBatch(batchPath)

	assert.Contains(t, f.WaitForMessage(testserver.GuestEmail).Links, reissued.InviteURL)
}

func TestRetriedPassLinksToTheGuestAndNotToTheOrder(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Outbox.SetRefusedRecipients(testserver.GuestPhone)
	f.PayCheckout(f.Public.OrderTickets(f.createPublicTier(), apiclient.JSON{"quantity": 2, "buyerPhone": testserver.GuestPhone, "payerEmail": ""}))
	batchPath := f.waitForNotices()
	holder := f.Host.UpdateGuest(f.Host.ListGuests(f.Event, "")[0], apiclient.JSON{"phone": otherPhone})

	f.retryBatch(batchPath)

	assert.Equal(t, []string{holder.InviteURL}, f.WaitForMessage(otherPhone).Links)
}

func (f fixture) createPublicTier() api.TicketTier {
	f.UpdateEvent(apiclient.JSON{"visibility": "public"})
	return f.Host.CreateTicketTier(f.Event, nil)
}

func TestRetriedInvitationIsMarkedOnItsGuest(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	guest := f.AddGuest()
	f.Outbox.SetRefusedRecipients(testserver.GuestPhone)

	f.retryBatch(f.inviteEveryone())

	assert.Equal(t, api.InviteStatusSent, f.Host.ReloadGuest(guest).InviteStatus)
}

func TestRetryAfterACancellationSendsNoEarlierAnnouncement(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddAcceptedGuest()
	f.Outbox.SetRefusedRecipients(testserver.GuestPhone)
	batchPath := f.announce()
	f.CancelEvent()

	f.retryBatch(batchPath)

	assert.Equal(t, api.MessageCounts{StaleCount: 1}, f.getCounts(batchPath))
}

func TestInvitationThatIsOutOfDateAfterAnOutageIsStale(t *testing.T) {
	t.Parallel()
	for name, change := range map[string]func(f fixture, guest api.Guest){
		"cancelled": func(f fixture, _ api.Guest) { f.CancelEvent() },
		"ended":     func(f fixture, _ api.Guest) { f.EndEvent() },
		"removed":   func(f fixture, guest api.Guest) { f.Host.Delete(apiclient.BuildGuestPath(guest)).RequireSuccess() },
		"declined":  func(f fixture, guest api.Guest) { f.Host.UpdateGuest(guest, apiclient.JSON{"rsvp": "declined"}) },
		"rejected":  func(f fixture, guest api.Guest) { f.Host.UpdateGuest(guest, apiclient.JSON{"rsvp": "rejected"}) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startFixture(t)
			guest := f.AddGuest()
			f.Outbox.SetUnavailableRecipients(testserver.GuestPhone)
			batchPath := f.inviteEveryone()

			change(f, guest)
			f.endOutage()

			assert.Equal(t, api.MessageCounts{StaleCount: 1}, f.getCounts(batchPath))
		})
	}
}

func TestQueuedMessageDoesNotGoToACorrectedNumber(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	guest := f.AddGuest()
	f.Outbox.SetUnavailableRecipients(testserver.GuestPhone)
	f.inviteEveryone()

	f.Host.UpdateGuest(guest, apiclient.JSON{"phone": otherPhone})
	f.endOutage()

	assert.Empty(t, f.Outbox.ListMessages(testserver.GuestPhone))
}

func TestSharedMessageStillGoesWhenEitherGuestIsRemoved(t *testing.T) {
	t.Parallel()
	for removedIndex := range 2 {
		f := startFixture(t)
		family, _ := f.queueSharedSMS()

		f.Host.Delete(apiclient.BuildGuestPath(family[removedIndex])).RequireSuccess()
		f.endOutage()

		assert.Len(t, f.Outbox.ListMessages(testserver.GuestPhone), 1)
	}
}

func TestBatchOfAnotherEventIsNotFound(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddGuest()
	result := apiclient.Decode[api.SendInvitationsResult](f.Host.Post(f.BuildPath("/invitations"), apiclient.JSON{"channel": "sms"}))
	other := f.CreateEventFixture()

	other.Host.Post(other.BuildPath("/message-batches/"+result.BatchID.String()+"/retry"), nil).RequireError(http.StatusNotFound)
}

func TestQueuedInvitationOfAMovedEventGoesWithTheNewTime(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddGuest()
	f.Outbox.SetUnavailableRecipients(testserver.GuestPhone)
	f.inviteEveryone()
	startAt := f.Event.StartAt.Add(time.Hour)

	f.UpdateEvent(apiclient.JSON{"startAt": startAt})
	f.endOutage()

	messages := f.Outbox.ListMessages(testserver.GuestPhone)
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Body, clock.FormatDateTime(startAt))
}

func TestQueuedInvitationGoesWithTheNewVenue(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddGuest()
	f.Outbox.SetUnavailableRecipients(testserver.GuestEmail)
	f.Host.Post(f.BuildPath("/invitations"), apiclient.JSON{"channel": "email"}).RequireSuccess()

	f.UpdateEvent(apiclient.JSON{"venue": "Harbour Point"})
	f.endOutage()

	assert.Contains(t, f.WaitForMessage(testserver.GuestEmail).Body, "Harbour Point")
}

// queueSharedSMS returns two guests whose one SMS awaits another attempt, and the path of its batch.
func (f fixture) queueSharedSMS() (family []api.Guest, batchPath string) {
	family = []api.Guest{f.AddAcceptedGuest(), f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Emeka", "phone": testserver.GuestPhone})}
	f.Outbox.SetUnavailableRecipients(testserver.GuestPhone)
	return family, f.announce()
}

func TestSharedMessageStillGoesWhenEitherGuestGetsAnotherNumber(t *testing.T) {
	t.Parallel()
	for correctedIndex := range 2 {
		f := startFixture(t)
		family, batchPath := f.queueSharedSMS()

		f.Host.UpdateGuest(family[correctedIndex], apiclient.JSON{"phone": otherPhone})
		f.RunSweeps()
		f.endOutage()

		assert.Equal(t, api.MessageCounts{SentCount: 1, FailedCount: 1}, f.getCounts(batchPath))
	}
}

func TestEachGuestOfASharedMessageShowsWhyItIsLate(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	_, batchPath := f.queueSharedSMS()

	outcomes := apiclient.Decode[api.MessageOutcomePage](f.Host.Get(batchPath + "/messages")).Items

	assert.NotContains(t, []*string{outcomes[0].Cause, outcomes[1].Cause}, (*string)(nil))
}
