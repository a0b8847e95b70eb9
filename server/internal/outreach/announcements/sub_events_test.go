package announcements_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// subEventFixture has a "Reception" for everyone on Saturday 23 January at 2 PM, and the day-before reminder on.
type subEventFixture struct {
	fixture
	// engagement is on Friday at 11 AM, for the group "Family".
	engagement api.SubEvent
	// relative has secondPhone and has accepted both. The guest with testserver.GuestPhone has accepted the reception.
	relative api.Guest
}

func startWithEngagement(t *testing.T) subEventFixture {
	f := subEventFixture{fixture: startWithReminder(t, api.ReminderKindDayBefore)}
	f.engagement = f.Host.CreateSubEvent(f.Event, JSON{
		"startAt": buildJanuaryTime(22, 11), "endAt": buildJanuaryTime(22, 13), "groupNames": []string{"Family"}, "originalTitle": "Reception",
	})
	f.relative = f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Ada", "phone": secondPhone, "groupName": "Family"})
	f.AddAcceptedGuest()
	return f
}

func (f subEventFixture) moveEngagement(day, hour int) {
	f.Host.UpdateSubEvent(f.Event, f.engagement.ID, JSON{"startAt": buildJanuaryTime(day, hour), "endAt": buildJanuaryTime(day, hour+1)})
}

func (f subEventFixture) declineEngagement() {
	f.Public.RecordRsvp(f.relative, JSON{"rsvp": "accepted", "subEventReplies": JSON{f.engagement.ID.String(): "declined"}}).RequireSuccess()
}

func (f subEventFixture) runMorningSweeps(days ...int) {
	for _, day := range days {
		f.runSweepsAt(buildJanuaryTime(day, 10))
		f.WaitForDeliveries()
	}
}

// listReminderSubjects returns the day and the sub-events that each reminder to recipient names.
func (f subEventFixture) listReminderSubjects(recipient string) []string {
	return database.MapRows(f.listBodies(recipient), func(body string) string {
		_, rest, _ := strings.Cut(body, "see you on ")
		subject, _, _ := strings.Cut(rest, " WAT")
		return subject
	})
}

const receptionSubject = "Sat 23 Jan: Reception at 2:00 PM"

func TestDayBeforeReminderGoesOnceForEachDayOfAGuest(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)

	f.runMorningSweeps(21, 22, 23)

	assert.ElementsMatch(t, []string{"Fri 22 Jan: Engagement at 11:00 AM", receptionSubject}, f.listReminderSubjects(secondPhone))
	assert.Equal(t, []string{receptionSubject}, f.listReminderSubjects(testserver.GuestPhone))
}

func TestDayBeforeReminderNamesEachGuestsOwnSubEventsOfADay(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)
	f.moveEngagement(23, 9)

	f.runMorningSweeps(21, 22, 23)

	assert.Equal(t, []string{"Sat 23 Jan: Engagement at 9:00 AM, Reception at 2:00 PM"}, f.listReminderSubjects(secondPhone))
	assert.Equal(t, []string{receptionSubject}, f.listReminderSubjects(testserver.GuestPhone))
}

func TestDayBeforeReminderSkipsADeclinedSubEvent(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)
	f.declineEngagement()

	f.runMorningSweeps(21, 22)

	assert.Equal(t, []string{receptionSubject}, f.listReminderSubjects(secondPhone))
}

func TestDayBeforeReminderSkipsARemovedSubEvent(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)

	f.Host.Delete(apiclient.BuildSubEventPath(f.Event, f.engagement.ID)).RequireSuccess()

	assert.Equal(t, new(buildJanuaryTime(22, 10)), f.getReminder(api.ReminderKindDayBefore).SendAt)
}

func TestDayBeforeReminderGoesAgainForASubEventOnANewDay(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)
	f.runMorningSweeps(21)

	f.moveEngagement(24, 11)
	f.runMorningSweeps(22, 23)

	assert.Contains(t, f.listReminderSubjects(secondPhone), "Sun 24 Jan: Engagement at 11:00 AM")
}

func TestSubEventMovedToARemindedDayRemindsNobodyTwice(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)
	f.moveEngagement(25, 11)
	f.runMorningSweeps(22)

	f.moveEngagement(23, 11)
	f.runMorningSweeps(23)

	assert.Equal(t, []string{receptionSubject}, f.listReminderSubjects(secondPhone))
}

func TestLateReminderOfOneDayDoesNotDelayTheNext(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)

	f.runMorningSweeps(22)

	assert.Len(t, f.listReminderSubjects(secondPhone), 2)
}

func TestAnnouncementGoesToTheGuestsOfOneSubEvent(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)

	f.Host.CreateAnnouncement(f.Event, JSON{"subEventId": f.engagement.ID})

	assert.Len(t, f.listBodies(secondPhone), 1)
	assert.Empty(t, f.listBodies(testserver.GuestPhone))
}

func TestAudiencesReadTheEntryOfTheirSubEvent(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)
	f.AdvanceClockTo(buildJanuaryTime(23, 15))
	scan := apiclient.BuildScan(f.relative, f.engagement.StartAt)
	scan.CheckpointID = &f.engagement.ID
	f.Host.UploadScans(f.Event, scan)

	response := f.Host.Post(f.BuildPath("/announcement-preview"), JSON{"message": "Hello", "audience": "all", "channel": "sms", "subEventId": f.Event.ID})

	expected := map[string]int{"all": 2, "accepted": 2, "invited": 0, "checked_in": 0, "no_show": 2}
	assert.Equal(t, expected, apiclient.Decode[api.AnnouncementPreview](response).CountByAudience)
}

func TestWhatsAppQueueDropsAGuestWhoDeclinesItsSubEvent(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)
	announcement := f.Host.CreateAnnouncement(f.Event, JSON{"subEventId": f.engagement.ID, "audience": "accepted", "channel": "whatsapp"})
	require.NotNil(t, f.Host.GetWhatsAppQueue(f.Event, announcement.ID).Next)

	f.declineEngagement()

	assert.Nil(t, f.Host.GetWhatsAppQueue(f.Event, announcement.ID).Next)
}

func TestAnnouncementCannotBeScheduledForAnUnknownSubEvent(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)

	response := f.Host.PostAnnouncement(f.Event, JSON{"subEventId": uuid.New(), "sendAt": buildJanuaryTime(20, 10)})

	assert.Equal(t, "no_recipients", response.RequireError(http.StatusConflict).Code)
}

// editWhileQueued runs edit while the gateway refuses the reminders of the morning of day, and then lets them go.
func (f fixture) editWhileQueued(day int, edit func()) {
	f.Outbox.SetUnavailableRecipients(secondPhone, testserver.GuestPhone)
	f.runSweepsAt(buildJanuaryTime(day, 10))
	f.WaitForAttempts()
	edit()
	f.Outbox.SetUnavailableRecipients()
	f.RetryMessagesAfter(10 * time.Minute)
	f.WaitForDeliveries()
}

func TestQueuedReminderGoesWithTheNewHourOfItsSubEvent(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)

	f.editWhileQueued(21, func() { f.moveEngagement(22, 15) })

	assert.Equal(t, []string{"Fri 22 Jan: Engagement at 3:00 PM"}, f.listReminderSubjects(secondPhone))
}

func TestQueuedReminderIsDroppedWhenItsSubEventLeavesTheDay(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)

	f.editWhileQueued(21, func() { f.moveEngagement(25, 11) })

	assert.Empty(t, f.listBodies(secondPhone))
}

func TestQueuedReminderOmitsASubEventThatItsGuestHasLost(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)
	f.moveEngagement(23, 9)

	f.editWhileQueued(22, func() { f.Host.SetSubEventGuests(f.Event, f.engagement.ID, false, f.relative) })

	assert.Equal(t, []string{receptionSubject}, f.listReminderSubjects(secondPhone))
}

func TestQueuedReminderOutlastsTheRemovalOfOneOfItsSubEvents(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)
	f.moveEngagement(23, 9)

	f.editWhileQueued(22, func() { f.Host.Delete(apiclient.BuildSubEventPath(f.Event, f.engagement.ID)).RequireSuccess() })

	assert.Equal(t, []string{"Sat 23 Jan, 2:00 PM"}, f.listReminderSubjects(secondPhone))
}
