package announcements

import (
	"context"
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/optional"
)

// reminder is the switch of one kind of automatic message. It goes out once for each day of listSubjectDays.
type reminder struct {
	EventID uuid.UUID        `gorm:"primaryKey"`
	Kind    api.ReminderKind `gorm:"primaryKey"`
	IsOn    bool
	// RemindedDays holds the entries of listSubjectDays for which the reminder has gone out.
	RemindedDays map[uuid.UUID]time.Time `gorm:"serializer:json"`
	// DueAt is the time of the next sending, or nil when none is left.
	DueAt *time.Time
	// SentAt is the time of the last sending. It is nil while RemindedDays is empty.
	SentAt *time.Time
}

// getReminder returns a reminder that is off when the host has never switched it.
func getReminder(db *gorm.DB, eventID uuid.UUID, kind api.ReminderKind) (reminder, error) {
	row := reminder{EventID: eventID, Kind: kind, RemindedDays: map[uuid.UUID]time.Time{}}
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
		if input.IsOn && !row.IsOn {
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
	switch _, row.DueAt = row.findNextSending(event, s.Clock.Now()); {
	case row.DueAt != nil, row.SentAt != nil:
		return row, nil
	case len(listSubjectDays(row.Kind, event)) == 0:
		return row, apperror.Conflict("reminder_unavailable", "Set a reply-by date first.")
	default:
		return row, apperror.Conflict("reminder_unavailable", "It’s too late for this reminder. Send a message now instead.")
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
		if err := storeReminder(tx, row.followEvent(event, s.Clock.Now())); err != nil {
			return err
		}
	}
	return nil
}

func (r reminder) followEvent(event events.Event, now time.Time) reminder {
	remindedDays := listSubjectDays(r.Kind, event)
	maps.DeleteFunc(remindedDays, func(subjectID uuid.UUID, day time.Time) bool { return !day.Equal(r.RemindedDays[subjectID]) })
	if r.RemindedDays = remindedDays; len(remindedDays) == 0 {
		r.SentAt = nil
	}
	// An edit between the due time and the sweep must not postpone the sending.
	if isDue := r.DueAt != nil && !r.DueAt.After(now); !isDue {
		_, r.DueAt = r.findNextSending(event, now)
	}
	return r
}

func (s *Service) sendDueReminders(tx *gorm.DB, event events.Event) error {
	var due []reminder
	if err := tx.Where("event_id = ? AND is_on AND due_at <= ?", event.ID, s.Clock.Now()).Find(&due).Error; err != nil {
		return err
	}
	for _, row := range due {
		if err := s.sendDueRules(tx, event, row); err != nil {
			return err
		}
	}
	return nil
}

// sendDueRules makes each sending of row whose usual time has come, and schedules the next.
func (s *Service) sendDueRules(tx *gorm.DB, event events.Event, row reminder) error {
	now := s.Clock.Now()
	for _, rule := range row.listPendingRules(event, now) {
		if !event.Allows(api.EventActionInvite) || rule.getUsualSendTime().After(now) {
			break
		}
		if err := s.sendReminder(tx, rule); err != nil {
			return err
		}
		row.SentAt = &now
		for _, subjectID := range rule.subjectIDs {
			row.RemindedDays[subjectID] = rule.subjectDay
		}
	}
	_, row.DueAt = row.findNextSending(event, now)
	return storeReminder(tx, row)
}

func (s *Service) describeReminder(db *gorm.DB, event events.Event, kind api.ReminderKind) (api.Reminder, error) {
	row, err := getReminder(db, event.ID, kind)
	if err != nil {
		return api.Reminder{}, err
	}
	rule, sendAt := row.findNextSending(event, s.Clock.Now())
	if row.IsOn {
		sendAt = row.DueAt
	}
	var guestCount int64
	if err := rule.selectRecipients(db).Count(&guestCount).Error; err != nil {
		return api.Reminder{}, fmt.Errorf("count recipients of %s reminder of event %s: %w", kind, event.ID, err)
	}

	// A host can send Message by hand, so it names one sub-event, whose guests are then its audience.
	response := api.Reminder{
		Kind: kind, IsOn: row.IsOn, Audience: rule.getAudience(), GuestCount: int(guestCount), Message: rule.buildMessage(rule.subEvents[:1]),
	}
	if rule.namesSubEvents() {
		response.SubEventID = &rule.subEvents[0].ID
	}
	switch {
	case !event.Allows(api.EventActionInvite):
		response.State = api.ReminderStateEventClosed
	case sendAt != nil:
		response.State, response.SendAt = api.ReminderStateAvailable, optional.ConvertToUTC(sendAt)
	case row.SentAt != nil:
		response.State, response.SendAt = api.ReminderStateSent, optional.ConvertToUTC(row.SentAt)
	case len(listSubjectDays(kind, event)) == 0:
		response.State = api.ReminderStateNoDate
	default:
		response.State = api.ReminderStateTooLate
	}
	return response, nil
}
