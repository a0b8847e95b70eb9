package announcements

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/optional"
)

// reminder is the switch of one kind of automatic message. It goes out once for each SubjectDay.
type reminder struct {
	EventID    uuid.UUID        `gorm:"primaryKey"`
	Kind       api.ReminderKind `gorm:"primaryKey"`
	IsOn       bool
	SubjectDay *time.Time
	// DueAt is nil once the reminder is sent, and when no time is left for it.
	DueAt  *time.Time
	SentAt *time.Time
}

// getReminder returns a reminder that is off when the host has never switched it.
func getReminder(db *gorm.DB, eventID uuid.UUID, kind api.ReminderKind) (reminder, error) {
	row := reminder{EventID: eventID, Kind: kind}
	if err := db.Where("event_id = ? AND kind = ?", eventID, kind).Find(&row).Error; err != nil {
		return reminder{}, fmt.Errorf("read %s reminder of event %s: %w", kind, eventID, err)
	}
	return row, nil
}

func storeReminder(tx *gorm.DB, row reminder) error {
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("store %s reminder of event %s: %w", row.Kind, row.EventID, err)
	}
	return nil
}

// SetReminder switches a reminder on or off.
func (s *Service) SetReminder(ctx context.Context, eventID uuid.UUID, input api.ReminderInput) (response api.Reminder, err error) {
	err = s.writeMessages(ctx, eventID, func(tx *gorm.DB, event events.Event) error {
		row, err := getReminder(tx, eventID, input.Kind)
		if err != nil {
			return err
		}
		if input.IsOn && !row.IsOn && row.SentAt == nil {
			if row, err = s.scheduleReminder(event, row); err != nil {
				return err
			}
		}
		row.IsOn = input.IsOn
		if err := storeReminder(tx, row); err != nil {
			return err
		}
		response, err = s.describeReminder(tx, event, input.Kind)
		return err
	})
	return response, err
}

func (s *Service) scheduleReminder(event events.Event, row reminder) (reminder, error) {
	if err := event.CheckAction(api.EventActionInvite); err != nil {
		return row, err
	}
	rule := buildReminderRule(row.Kind, event)
	row.SubjectDay, row.DueAt = rule.subjectDay, rule.findSendTime(s.Clock.Now())
	switch {
	case row.SubjectDay == nil:
		return row, apperror.Conflict("reminder_unavailable", "Set a reply-by date first.")
	case row.DueAt == nil:
		return row, apperror.Conflict("reminder_unavailable", "It’s too late for this reminder. Send a message now instead.")
	default:
		return row, nil
	}
}

// MoveReminders is an events.Hook. A reminder whose day has changed is scheduled again, even if it was sent.
func (s *Service) MoveReminders(tx *gorm.DB, eventID uuid.UUID) error {
	event, err := s.Events.GetEvent(tx, eventID)
	if err != nil {
		return err
	}
	var rows []reminder
	if err := tx.Where("event_id = ?", eventID).Find(&rows).Error; err != nil {
		return fmt.Errorf("read reminders of event %s: %w", eventID, err)
	}
	for _, row := range rows {
		rule := buildReminderRule(row.Kind, event)
		if optional.GetOr(rule.subjectDay, time.Time{}).Equal(optional.GetOr(row.SubjectDay, time.Time{})) {
			continue
		}
		row.SubjectDay, row.DueAt, row.SentAt = rule.subjectDay, rule.findSendTime(s.Clock.Now()), nil
		if err := storeReminder(tx, row); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) sendDueReminders(tx *gorm.DB, event events.Event) error {
	now := s.Clock.Now()
	var due []reminder
	if err := tx.Where("event_id = ? AND is_on AND due_at <= ?", event.ID, now).Find(&due).Error; err != nil {
		return err
	}
	for _, row := range due {
		row.DueAt = nil
		if rule := buildReminderRule(row.Kind, event); event.Allows(api.EventActionInvite) && now.Before(rule.deadline) {
			if err := s.sendReminder(tx, event, row.Kind, rule); err != nil {
				return err
			}
			row.SentAt = &now
		}
		if err := storeReminder(tx, row); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) sendReminder(tx *gorm.DB, event events.Event, kind api.ReminderKind, rule reminderRule) error {
	now := s.Clock.Now()
	announcement := Announcement{
		ID: uuid.New(), EventID: event.ID, Message: rule.message, Audience: rule.audience, Channel: api.AnnouncementChannelSms,
		ReminderKind: &kind, Status: api.AnnouncementStatusScheduled, SendAt: now, CreatedAt: now,
	}
	if err := tx.Create(&announcement).Error; err != nil {
		return fmt.Errorf("create %s reminder of event %s: %w", kind, event.ID, err)
	}
	dispatch := announcement.newDispatch(event)
	dispatch.IsScheduled, dispatch.StaleAt = true, &rule.deadline
	_, err := s.sendAnnouncement(tx, event, announcement, dispatch)
	return err
}

func (s *Service) describeReminder(db *gorm.DB, event events.Event, kind api.ReminderKind) (api.Reminder, error) {
	row, err := getReminder(db, event.ID, kind)
	if err != nil {
		return api.Reminder{}, err
	}
	rule := buildReminderRule(kind, event)
	var guestCount int64
	if err := selectAudience(db, event, Announcement{Audience: rule.audience}).Count(&guestCount).Error; err != nil {
		return api.Reminder{}, fmt.Errorf("count audience %s of event %s: %w", rule.audience, event.ID, err)
	}
	if !row.IsOn {
		row.DueAt = rule.findSendTime(s.Clock.Now())
	}

	response := api.Reminder{Kind: kind, IsOn: row.IsOn, Audience: rule.audience, GuestCount: int(guestCount), Message: rule.message}
	switch {
	case !event.Allows(api.EventActionInvite):
		response.State = api.ReminderStateEventClosed
	case row.SentAt != nil:
		response.State, response.SendAt = api.ReminderStateSent, optional.ConvertToUTC(row.SentAt)
	case rule.subjectDay == nil:
		response.State = api.ReminderStateNoDate
	case row.DueAt == nil:
		response.State = api.ReminderStateTooLate
	default:
		response.State, response.SendAt = api.ReminderStateAvailable, optional.ConvertToUTC(row.DueAt)
	}
	return response, nil
}
