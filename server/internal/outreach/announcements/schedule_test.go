package announcements_test

import (
	"maps"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/testserver"
	"ariya/internal/api"
)

// scheduleAnnouncement schedules one for an hour from now.
func (f fixture) scheduleAnnouncement(overrides JSON) api.Announcement {
	input := JSON{"sendAt": f.Clock.Now().Add(time.Hour)}
	maps.Copy(input, overrides)
	return f.Host.CreateAnnouncement(f.Event, input)
}

func TestScheduledAnnouncementWaitsForItsTime(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddAcceptedGuest()
	announcement := f.scheduleAnnouncement(nil)

	f.runSweepsAt(announcement.SendAt.Add(-time.Second))

	assert.Empty(t, f.listBodies(testserver.GuestPhone))
}

func TestAudienceIsResolvedAtTheSendTime(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	declining := f.AddAcceptedGuest()
	announcement := f.scheduleAnnouncement(JSON{"audience": "accepted"})
	f.Host.UpdateGuest(declining, JSON{"rsvp": "declined"})
	f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Musa Garba", "phone": secondPhone})

	f.runSweepsAt(announcement.SendAt)

	assert.Empty(t, f.listBodies(testserver.GuestPhone))
	assert.Len(t, f.listBodies(secondPhone), 1)
}

func TestConcurrentSweepsSendAScheduledAnnouncementOnce(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddAcceptedGuest()
	f.AdvanceClockTo(f.scheduleAnnouncement(nil).SendAt)

	var sweeps sync.WaitGroup
	for range 4 {
		sweeps.Go(f.RunSweeps)
	}
	sweeps.Wait()

	assert.Len(t, f.listBodies(testserver.GuestPhone), 1)
}

func TestScheduledSMSPastTheLimitWaitsForTheNextDay(t *testing.T) {
	t.Parallel()
	f := startFixture(t, map[string]string{"SMS_DAILY_BUDGET": "1"})
	f.AddAcceptedGuest()
	f.addInvitedGuest(JSON{"name": "Musa Garba", "phone": secondPhone})
	f.runSweepsAt(f.scheduleAnnouncement(nil).SendAt)
	f.WaitUntil("the accepted guest's SMS is sent", func() bool { return f.listAnnouncements()[0].SentCount == 1 })
	require.Empty(t, f.Outbox.ListMessages(secondPhone))

	f.runSweepsAt(f.Event.StartAt)

	assert.Len(t, f.listBodies(secondPhone), 1)
}

func TestInvalidSendTimeIsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	for name, input := range map[string]JSON{
		"in the past": {"sendAt": f.Clock.Now().Add(-time.Minute)},
		"on WhatsApp": {"sendAt": f.Clock.Now().Add(time.Hour), "channel": "whatsapp"},
	} {
		assert.Contains(t, *f.Host.PostAnnouncement(f.Event, input).RequireError(http.StatusBadRequest).Fields, "sendAt", name)
	}
}

func TestTwentyFirstScheduledAnnouncementIsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for range 20 {
		f.scheduleAnnouncement(nil)
	}

	appError := f.Host.PostAnnouncement(f.Event, JSON{"sendAt": f.Event.StartAt}).RequireError(http.StatusConflict)

	assert.Equal(t, "schedule_limit", appError.Code)
}

func TestEditedAnnouncementGoesOutWithItsNewText(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddAcceptedGuest()
	announcement := f.scheduleAnnouncement(nil)

	f.Host.Patch(f.buildAnnouncementPath(announcement), JSON{"message": "Hall C."}).RequireSuccess()
	f.runSweepsAt(announcement.SendAt)

	assert.Equal(t, []string{"Olayinka & Segun: Hall C."}, f.listBodies(testserver.GuestPhone))
}

func TestAnnouncementSentEarlyIsNotSentAgainAtItsTime(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddAcceptedGuest()
	announcement := f.scheduleAnnouncement(nil)

	f.Host.Patch(f.buildAnnouncementPath(announcement), JSON{"sendNow": true}).RequireSuccess()
	require.Len(t, f.listBodies(testserver.GuestPhone), 1)
	f.runSweepsAt(announcement.SendAt)

	assert.Len(t, f.listBodies(testserver.GuestPhone), 1)
}

func TestCancelledAnnouncementIsNotSent(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddAcceptedGuest()
	announcement := f.scheduleAnnouncement(nil)

	f.Host.Delete(f.buildAnnouncementPath(announcement)).RequireSuccess()
	f.runSweepsAt(announcement.SendAt)

	assert.Empty(t, f.listBodies(testserver.GuestPhone))
}

func TestSentAnnouncementCannotBeChanged(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddAcceptedGuest()
	path := f.buildAnnouncementPath(f.Host.CreateAnnouncement(f.Event, nil))

	assert.Equal(t, "not_scheduled", f.Host.Patch(path, JSON{"message": "Hall C."}).RequireError(http.StatusConflict).Code)
	assert.Equal(t, "not_scheduled", f.Host.Delete(path).RequireError(http.StatusConflict).Code)
}

func TestCancellingTheEventStopsAScheduledAnnouncement(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	announcement := f.scheduleAnnouncement(nil)

	f.CancelEvent()
	f.runSweepsAt(announcement.SendAt)

	assert.Equal(t, api.AnnouncementStatusStopped, f.listAnnouncements()[0].Status)
}

func TestTakeDownStopsAnAnnouncementScheduledForAfterTheEvent(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddAcceptedGuest()
	announcement := f.scheduleAnnouncement(JSON{"sendAt": f.Event.EndAt.Add(24 * time.Hour)})

	require.NoError(t, f.DB.Exec("UPDATE events SET status = 'ended', is_taken_down = true").Error)
	f.runSweepsAt(announcement.SendAt)

	assert.Empty(t, f.listBodies(testserver.GuestPhone))
}

func TestScheduledAnnouncementFollowsARenamedGroupAndTable(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	table := f.Host.CreateTables(f.Event, 1, 10)[0]
	f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Musa Garba", "phone": secondPhone, "groupName": "Choir", "tableLabel": table.Label})
	announcement := f.scheduleAnnouncement(JSON{"groupName": "Choir", "tableLabel": table.Label})

	f.Host.Post(f.BuildPath("/guest-groups/rename"), JSON{"groupName": "Choir", "newName": "Singers"}).RequireSuccess()
	f.Host.UpdateTable(f.Event, table, JSON{"label": "High table"})
	f.runSweepsAt(announcement.SendAt)

	assert.Len(t, f.listBodies(secondPhone), 1)
}
