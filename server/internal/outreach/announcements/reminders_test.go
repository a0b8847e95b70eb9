package announcements_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/clock"
)

// buildJanuaryTime returns an hour in Lagos. The test clock stands at noon on the 13th.
func buildJanuaryTime(day, hour int) time.Time {
	return time.Date(2027, time.January, day, hour, 0, 0, 0, clock.WAT).UTC()
}

func (f fixture) moveEvent(day, hour int) {
	f.UpdateEvent(JSON{"startAt": buildJanuaryTime(day, hour), "endAt": buildJanuaryTime(day, 22)})
}

func (f fixture) getReminder(kind api.ReminderKind) (found api.Reminder) {
	for _, reminder := range f.Host.GetUpcomingMessages(f.Event).Reminders {
		if reminder.Kind == kind {
			found = reminder
		}
	}
	return found
}

// startWithReminder returns an event on 23 January at 2 PM, with replies by the 20th.
func startWithReminder(t *testing.T, kind api.ReminderKind) fixture {
	f := startFixture(t)
	f.moveEvent(23, 14)
	f.UpdateEvent(JSON{"replyBy": "2027-01-20"})
	f.Host.SetReminder(f.Event, kind, true).RequireSuccess()
	return f
}

func TestReplyReminderGoesThreeDaysEarlyToThoseWithoutAReply(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t, api.ReminderKindReplyBy)
	f.AddAcceptedGuest()
	guest := f.addInvitedGuest(JSON{"name": "Musa Garba", "phone": secondPhone})

	f.runSweepsAt(buildJanuaryTime(17, 10))

	expected := "Olayinka & Segun: Hello Musa Garba, will you join us? Please reply by Wed 20 Jan: " + guest.InviteURL
	assert.Equal(t, []string{expected}, f.listBodies(secondPhone))
	assert.Empty(t, f.listBodies(testserver.GuestPhone))
}

func TestDayBeforeReminderCarriesTheTimeAndThePass(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t, api.ReminderKindDayBefore)
	guest := f.AddAcceptedGuest()

	f.runSweepsAt(buildJanuaryTime(22, 10))

	expected := "Olayinka & Segun: Hello Chiamaka Nwosu, see you on Sat 23 Jan, 2:00 PM WAT. Your pass: " + guest.InviteURL
	assert.Equal(t, []string{expected}, f.listBodies(testserver.GuestPhone))
}

func TestRemindersFollowAMovedEvent(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t, api.ReminderKindDayBefore)
	f.Host.SetReminder(f.Event, api.ReminderKindReplyBy, true).RequireSuccess()

	f.moveEvent(30, 14)

	assert.Equal(t, new(buildJanuaryTime(29, 10)), f.getReminder(api.ReminderKindDayBefore).SendAt)
	assert.Equal(t, new(buildJanuaryTime(24, 10)), f.getReminder(api.ReminderKindReplyBy).SendAt)
}

func TestSentReminderGoesAgainForANewDay(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t, api.ReminderKindDayBefore)
	f.runSweepsAt(buildJanuaryTime(22, 10))

	f.moveEvent(30, 14)
	f.runSweepsAt(buildJanuaryTime(29, 10))

	assert.Len(t, f.listAnnouncements(), 2)
}

func TestSentReminderDoesNotGoAgainForANewHour(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t, api.ReminderKindDayBefore)
	f.runSweepsAt(buildJanuaryTime(22, 10))

	f.moveEvent(23, 15)
	f.runSweepsAt(buildJanuaryTime(23, 10))

	assert.Len(t, f.listAnnouncements(), 1)
}

func TestSentReminderDoesNotGoAgainWhenSwitchedOffAndOn(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t, api.ReminderKindDayBefore)
	f.runSweepsAt(buildJanuaryTime(22, 10))

	f.Host.SetReminder(f.Event, api.ReminderKindDayBefore, false).RequireSuccess()
	f.Host.SetReminder(f.Event, api.ReminderKindDayBefore, true).RequireSuccess()
	f.runSweepsAt(buildJanuaryTime(23, 10))

	assert.Len(t, f.listAnnouncements(), 1)
}

func TestReminderThatIsSwitchedOffIsNotSent(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t, api.ReminderKindDayBefore)

	f.Host.SetReminder(f.Event, api.ReminderKindDayBefore, false).RequireSuccess()
	f.runSweepsAt(buildJanuaryTime(22, 10))

	assert.Empty(t, f.listAnnouncements())
}

func TestCancellingTheEventStopsItsReminders(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t, api.ReminderKindDayBefore)

	f.CancelEvent()
	f.runSweepsAt(buildJanuaryTime(22, 10))

	assert.Empty(t, f.listAnnouncements())
}

func TestReminderThatAnOutageDelayedPastTheStartIsNotSent(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t, api.ReminderKindDayBefore)

	f.runSweepsAt(buildJanuaryTime(23, 14))

	assert.Equal(t, api.ReminderStateTooLate, f.getReminder(api.ReminderKindDayBefore).State)
}

func TestReminderSwitchedOnLateGoesTheNextMorning(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.moveEvent(14, 14)

	f.Host.SetReminder(f.Event, api.ReminderKindDayBefore, true).RequireSuccess()

	assert.Equal(t, new(buildJanuaryTime(14, 10)), f.getReminder(api.ReminderKindDayBefore).SendAt)
}

func TestReplyReminderNeedsAReplyByDate(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	appError := f.Host.SetReminder(f.Event, api.ReminderKindReplyBy, true).RequireError(http.StatusConflict)

	assert.Equal(t, "Set a reply-by date first.", appError.Message)
}

func TestQueuedReplyReminderOutlastsANewHour(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t, api.ReminderKindReplyBy)
	f.addInvitedGuest(JSON{"name": "Musa Garba", "phone": secondPhone})

	f.editWhileQueued(17, func() { f.moveEvent(23, 15) })

	assert.Len(t, f.listBodies(secondPhone), 1)
}

func TestQueuedReplyReminderIsDroppedForANewReplyByDay(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t, api.ReminderKindReplyBy)
	f.addInvitedGuest(JSON{"name": "Musa Garba", "phone": secondPhone})

	f.editWhileQueued(17, func() { f.UpdateEvent(JSON{"replyBy": "2027-01-22"}) })

	assert.Empty(t, f.listBodies(secondPhone))
}
