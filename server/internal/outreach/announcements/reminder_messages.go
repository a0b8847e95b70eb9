package announcements

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
)

func (r reminderRule) getAudience() api.AnnouncementAudience {
	return api.AnnouncementAudience(r.reply)
}

// namesSubEvents reports whether the text differs by sub-event.
func (r reminderRule) namesSubEvents() bool {
	return r.kind == api.ReminderKindDayBefore && r.event.HasSeveralSubEvents()
}

func (r reminderRule) selectRecipients(db *gorm.DB) *gorm.DB {
	if !r.event.HasSeveralSubEvents() {
		return selectAudience(db, r.event, Announcement{Audience: r.getAudience()})
	}
	return selectAudience(db, r.event, Announcement{Audience: api.AnnouncementAudienceAll}).
		Where("? AND NOT ?", r.buildHasReplySQL(r.subEvents), r.buildHasReplySQL(r.remindedSubEvents))
}

// buildHasReplySQL returns the condition that a guest has the rule's reply to one of subEvents.
func (r reminderRule) buildHasReplySQL(subEvents []events.SubEvent) clause.Expr {
	hasReply := gorm.Expr("false")
	for _, subEvent := range subEvents {
		hasReply = gorm.Expr("(? OR ? AND "+guests.BuildReplySQL(subEvent.ID)+" = ?)", hasReply, guests.BuildIsInvitedSQL(subEvent), r.reply)
	}
	return hasReply
}

// listGuestSubEvents returns the sub-events for which guest is a recipient.
func (r reminderRule) listGuestSubEvents(guest guests.Guest) []events.SubEvent {
	return slices.DeleteFunc(slices.Clone(r.subEvents), func(subEvent events.SubEvent) bool {
		return !guest.IsInvitedTo(subEvent) || guest.GetReplyTo(subEvent.ID) != r.reply
	})
}

// buildMessage returns the text, with placeholders, for a guest of subEvents.
func (r reminderRule) buildMessage(subEvents []events.SubEvent) string {
	switch {
	case r.namesSubEvents():
		starts := database.MapRows(subEvents, func(subEvent events.SubEvent) string {
			return subEvent.Title + " at " + clock.FormatTime(subEvent.StartAt)
		})
		return "Hello {name}, see you on " + clock.FormatShortDate(r.subjectDay) + ": " + strings.Join(starts, ", ") + " WAT. Your pass: {link}"
	case r.kind == api.ReminderKindDayBefore:
		return "Hello {name}, see you on " + clock.FormatDateTime(r.event.StartAt) + ". Your pass: {link}"
	case r.event.ReplyBy == nil:
		return "Hello {name}, will you join us? Please reply here: {link}"
	default:
		return "Hello {name}, will you join us? Please reply by " + clock.FormatShortDate(r.subjectDay) + ": {link}"
	}
}

func (s *Service) buildReminderContent(rule reminderRule, guest guests.Guest) notify.Content {
	message := s.personalizeMessage(rule.buildMessage(rule.listGuestSubEvents(guest)), guest)
	return s.Invitations.BuildUpdateContent(rule.event, guest, "Reminder", message)
}

// sendReminder queues each recipient's own text, and records the sending as an announcement that only hosts see.
func (s *Service) sendReminder(tx *gorm.DB, rule reminderRule) error {
	event, now := rule.event, s.Clock.Now()
	var recipients []guests.Guest
	if err := rule.selectRecipients(tx).Find(&recipients).Error; err != nil {
		return fmt.Errorf("read recipients of %s reminder of event %s: %w", rule.kind, event.ID, err)
	}

	dispatch := event.NewDispatch(notify.KindReminder)
	dispatch.BatchID, dispatch.IsScheduled, dispatch.StaleAt = uuid.New(), true, &rule.deadline
	summary, err := s.Notify.SendMessages(tx, dispatch, database.MapRows(recipients, func(guest guests.Guest) notify.Recipient {
		return guest.ToRecipient(s.buildReminderContent(rule, guest))
	})...)
	if err != nil {
		return err
	}

	announcement := Announcement{
		ID: dispatch.BatchID, EventID: event.ID, Message: rule.buildMessage(rule.subEvents), Audience: rule.getAudience(),
		Channel: api.AnnouncementChannelSms, ReminderKind: &rule.kind, Status: api.AnnouncementStatusSent, SendAt: now, CreatedAt: now,
		ReachedCount: summary.ReachedCount, UnreachableCount: summary.UnreachableCount,
	}
	if err := tx.Create(&announcement).Error; err != nil {
		return fmt.Errorf("create %s reminder of event %s: %w", rule.kind, event.ID, err)
	}
	return nil
}
