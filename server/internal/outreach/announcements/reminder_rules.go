package announcements

import (
	"time"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
)

const reminderTimeOfDay = 10 * time.Hour

// reminderRule is what one kind of reminder means for an event as it is now.
type reminderRule struct {
	audience api.AnnouncementAudience
	message  string
	// subjectDay is the start of the Lagos day that the reminder is about. It is nil without a reply-by date.
	subjectDay *time.Time
	// leadDayCount is the number of days between the reminder and subjectDay.
	leadDayCount int
	// deadline is the time from which the reminder is of no use.
	deadline time.Time
}

func buildReminderRule(kind api.ReminderKind, event events.Event) reminderRule {
	if kind == api.ReminderKindDayBefore {
		return reminderRule{
			audience:   api.AnnouncementAudienceAccepted,
			message:    "Hello {name}, see you on " + clock.FormatDateTime(event.StartAt) + ". Your pass: {link}",
			subjectDay: new(clock.TruncateToDay(event.StartAt)), leadDayCount: 1, deadline: event.StartAt,
		}
	}
	if event.ReplyBy == nil {
		return reminderRule{audience: api.AnnouncementAudienceInvited, message: "Hello {name}, will you join us? Please reply here: {link}"}
	}
	deadline := event.ReplyBy.Add(24 * time.Hour)
	if event.StartAt.Before(deadline) {
		deadline = event.StartAt
	}
	return reminderRule{
		audience:   api.AnnouncementAudienceInvited,
		message:    "Hello {name}, will you join us? Please reply by " + clock.FormatShortDate(*event.ReplyBy) + ": {link}",
		subjectDay: event.ReplyBy, leadDayCount: 3, deadline: deadline,
	}
}

// findSendTime returns the usual morning or, once that has passed, the next one before the deadline. It is nil when none is left.
func (r reminderRule) findSendTime(now time.Time) *time.Time {
	if r.subjectDay == nil {
		return nil
	}
	usualTime := r.subjectDay.In(clock.WAT).AddDate(0, 0, -r.leadDayCount).Add(reminderTimeOfDay)
	for sendAt := usualTime; sendAt.Before(r.deadline); sendAt = sendAt.AddDate(0, 0, 1) {
		if sendAt.After(now) {
			return &sendAt
		}
	}
	return nil
}
