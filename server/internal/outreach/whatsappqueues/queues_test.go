package whatsappqueues_test

import (
	"net/http"
	"net/url"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

type JSON = apiclient.JSON

const (
	pending = api.QueueEntryStatusPending
	sent    = api.QueueEntryStatusSent
	skipped = api.QueueEntryStatusSkipped
)

// fixture has a queue of invitations to Bassey, Chiamaka and Ada, who has no phone.
type fixture struct {
	testserver.EventFixture
	firstGuest api.Guest
	queue      api.WhatsAppQueue
}

func startFixture(t *testing.T) fixture {
	f := fixture{EventFixture: testserver.StartWithEvent(t)}
	f.Host.AddGuest(f.Event, JSON{"name": "Ada"})
	f.AddGuest()
	f.firstGuest = f.Host.AddGuest(f.Event, JSON{"name": "Bassey Etim", "phone": "+2348031234568"})
	f.queue = f.Host.StartInvitationQueue(f.Event, JSON{})
	return f
}

func (f fixture) setFirstStatus(status api.QueueEntryStatus) api.QueueEntryResult {
	return apiclient.Decode[api.QueueEntryResult](f.Host.SetNextEntryStatus(f.Event, f.queue, status))
}

func (f fixture) updateQueue(changes JSON) apiclient.Response {
	return f.Host.Patch(apiclient.BuildQueuePath(f.Event, f.queue.ID), changes)
}

func (f fixture) listNames(status api.QueueEntryStatus) []string {
	page := apiclient.Decode[api.QueueEntryPage](f.Host.Get(apiclient.BuildQueuePath(f.Event, f.queue.ID) + "/entries?status=" + string(status)))
	return database.MapRows(page.Items, func(entry api.QueueEntry) string { return entry.Name })
}

func TestGuestsWithoutAPhoneComeLast(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []string{"Bassey Etim", "Chiamaka Nwosu", "Ada"}, startFixture(t).listNames(pending))
}

func TestSendReturnsTheGuestsChatWithTheirLink(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	chatURL, err := url.Parse(f.setFirstStatus(sent).Entry.URL)

	require.NoError(t, err)
	assert.Equal(t, "wa.me/2348031234568", chatURL.Host+chatURL.Path)
	assert.Contains(t, chatURL.Query().Get("text"), f.firstGuest.InviteURL)
}

func TestSendMarksTheGuestAsInvited(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.setFirstStatus(sent)

	assert.Equal(t, api.InviteStatusSent, f.Host.ReloadGuest(f.firstGuest).InviteStatus)
}

func TestUndoLeavesTheGuestAsTheyWere(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.setFirstStatus(sent)

	f.setFirstStatus(pending)

	assert.Equal(t, f.firstGuest, f.Host.ReloadGuest(f.firstGuest))
}

func TestCoHostResumesTheSameQueueWithNewGuests(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.setFirstStatus(skipped)
	f.Host.AddGuest(f.Event, JSON{"name": "Abu", "phone": "+2348031234569"})

	resumed := f.CreateStaff(api.StaffRoleCoHost).StartInvitationQueue(f.Event, JSON{})

	assert.Equal(t, f.queue.ID, resumed.ID)
	assert.Equal(t, []string{"Chiamaka Nwosu", "Ada", "Abu"}, f.listNames(pending))
}

func TestOnlyOneOfTwoCoHostsSendsToAGuest(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	senders := []apiclient.Account{f.Host, f.CreateStaff(api.StaffRoleCoHost)}

	statuses := make([]int, len(senders))
	var requests sync.WaitGroup
	for index, sender := range senders {
		requests.Go(func() { statuses[index] = sender.SetNextEntryStatus(f.Event, f.queue, sent).Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestSecondPhoneOfOneAccountDoesNotSendAgain(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.setFirstStatus(sent)

	assert.Equal(t, "already_sent", f.Host.SetNextEntryStatus(f.Event, f.queue, sent).RequireError(http.StatusConflict).Code)
}

func TestSendIsRepeatableAfterALostResponse(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	host := f.Host.WithHeader("Idempotency-Key", uuid.NewString())
	expected := host.SetNextEntryStatus(f.Event, f.queue, sent).RequireSuccess().Body

	assert.JSONEq(t, string(expected), string(host.SetNextEntryStatus(f.Event, f.queue, sent).Body))
}

func TestCoHostCannotUndoAnotherPersonsSend(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.setFirstStatus(sent)

	appError := f.CreateStaff(api.StaffRoleCoHost).SetNextEntryStatus(f.Event, f.queue, pending).RequireError(http.StatusConflict)

	assert.Equal(t, "already_sent", appError.Code)
}

func TestGuestWhoNoLongerNeedsAnInvitationLeavesTheQueue(t *testing.T) {
	t.Parallel()
	for name, changeGuest := range map[string]func(f fixture){
		"removed": func(f fixture) { f.Host.Delete(apiclient.BuildGuestPath(f.firstGuest)).RequireSuccess() },
		"replied": func(f fixture) { f.Public.RecordRsvp(f.firstGuest, JSON{"rsvp": "accepted"}).RequireSuccess() },
		"invited by SMS": func(f fixture) {
			f.Host.Post(f.BuildPath("/invitations"), JSON{"channel": "sms", "guestIds": []uuid.UUID{f.firstGuest.ID}}).RequireSuccess()
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startFixture(t)

			changeGuest(f)

			assert.Equal(t, "Chiamaka Nwosu", f.Host.GetWhatsAppQueue(f.Event, f.queue.ID).Next.Name)
			assert.Equal(t, "not_in_queue", f.Host.SetNextEntryStatus(f.Event, f.queue, sent).RequireError(http.StatusConflict).Code)
		})
	}
}

func TestSelectedGuestIsInvitedAgain(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.setFirstStatus(sent)

	queue := f.Host.StartInvitationQueue(f.Event, JSON{"guestIds": []uuid.UUID{f.firstGuest.ID}})

	assert.Equal(t, 1, queue.Summary.PendingCount)
}

func TestQueueFollowsAReplacedLink(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	reissued := apiclient.Decode[api.Guest](f.Host.Post(apiclient.BuildGuestPath(f.firstGuest)+"/reissue", nil))

	assert.Contains(t, f.setFirstStatus(sent).Entry.Text, reissued.InviteURL)
}

func TestHostsMessageIsPartOfTheInvitation(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	queue := f.Host.StartInvitationQueue(f.Event, JSON{"message": "Wear gold."})

	assert.Contains(t, queue.Next.Text, "Wear gold.")
}

func TestEditedTextGoesToTheNextGuest(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.updateQueue(JSON{"message": "Dear {name}: {link}"}).RequireSuccess()

	assert.Equal(t, "Dear Bassey Etim: "+f.firstGuest.InviteURL, f.setFirstStatus(sent).Entry.Text)
}

func TestInvitationTextMustKeepTheLink(t *testing.T) {
	t.Parallel()

	appError := startFixture(t).updateQueue(JSON{"message": "Come!"}).RequireError(http.StatusBadRequest)

	assert.Contains(t, *appError.Fields, "message")
}

func TestStoppedQueueIsNoLongerUpcoming(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	require.Len(t, f.Host.GetUpcomingMessages(f.Event).Queues, 1)

	f.updateQueue(JSON{"isStopped": true}).RequireSuccess()

	assert.Empty(t, f.Host.GetUpcomingMessages(f.Event).Queues)
}

func TestSkippedGuestsCanBePutBack(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.setFirstStatus(skipped)

	queue := apiclient.Decode[api.WhatsAppQueue](f.updateQueue(JSON{"isStopped": false}))

	assert.Equal(t, "Bassey Etim", queue.Next.Name)
}

func TestCancelledEventSendsNoInvitation(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.CancelEvent()

	assert.Equal(t, "event_cancelled", f.Host.SetNextEntryStatus(f.Event, f.queue, sent).RequireError(http.StatusConflict).Code)
}

func TestReminderQueueDropsAGuestWhoReplies(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.setFirstStatus(sent)
	reminder := f.Host.CreateAnnouncement(f.Event, JSON{"audience": "invited", "channel": "whatsapp"})
	require.Equal(t, 1, reminder.QueuedCount)

	f.Public.RecordRsvp(f.firstGuest, JSON{"rsvp": "declined"}).RequireSuccess()

	assert.Nil(t, f.Host.GetWhatsAppQueue(f.Event, reminder.ID).Next)
}
