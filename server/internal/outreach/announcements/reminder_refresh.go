package announcements

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
)

// RefreshReminder returns an unsent reminder with the text that it would have now. isCurrent is false once guest has nothing left on its day.
func (s *Service) RefreshReminder(db *gorm.DB, message notify.Message, event events.Event, guest guests.Guest) (_ notify.Message, isCurrent bool, _ error) {
	var sending Announcement
	if err := db.Where("id = ?", message.BatchID).Find(&sending).Error; err != nil {
		return message, false, fmt.Errorf("read announcement %s: %w", message.BatchID, err)
	}
	if sending.ReminderKind == nil { // The erasure of its host has deleted it.
		return message, false, nil
	}
	row, err := getReminder(db, event.ID, *sending.ReminderKind)
	if err != nil {
		return message, false, err
	}

	var rule reminderRule
	if row.Kind == api.ReminderKindReplyBy {
		// A new reply-by day clears SentAt, and has a sending of its own.
		rule, isCurrent = buildReplyRule(event, s.Clock.Now()), row.SentAt != nil && !sending.SendAt.Before(*row.SentAt)
	} else {
		// StaleAt is the rule's deadline, which is on its subjectDay.
		rule, isCurrent = row.findRemindedDayRule(event, clock.TruncateToDay(*message.StaleAt), s.Clock.Now())
	}
	if !isCurrent || rule.namesSubEvents() && len(rule.listGuestSubEvents(guest)) == 0 {
		return message, false, nil
	}
	return message.WithContent(s.buildReminderContent(rule, guest)), true, nil
}

// findRemindedDayRule returns the rule of the sub-events that were reminded for day, are still on it, and start after now.
func (r reminder) findRemindedDayRule(event events.Event, day, now time.Time) (reminderRule, bool) {
	subEvents := slices.DeleteFunc(event.ListSubEvents(), func(subEvent events.SubEvent) bool {
		return !r.RemindedDays[subEvent.ID].Equal(day) || !subEvent.StartAt.After(now)
	})
	if len(subEvents) == 0 {
		return reminderRule{}, false
	}
	return buildDayRule(event, subEvents, nil), true
}
