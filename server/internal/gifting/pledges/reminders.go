package pledges

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/text"
)

const (
	reminderLeadDayCount = 3
	// reminderTimeOfDay is in Lagos.
	reminderTimeOfDay = 10 * time.Hour
)

// RemindPledge sends the balance and link of one pledge by SMS.
func (s *Service) RemindPledge(ctx context.Context, event events.Event, pledgeID, key uuid.UUID) error {
	return s.sendOnce(ctx, event, key, pledgeID, func(tx *gorm.DB) error {
		pledge, err := lockPledge(tx, event.ID, pledgeID)
		if err != nil {
			return err
		}
		if err := checkPayable(event, pledge); err != nil {
			return err
		}
		if pledge.Phone == nil {
			return apperror.Conflict("no_phone", "Add a phone number to this pledge first.")
		}
		sentCount, err := s.sendReminders(tx, event, newDispatch(event), []Pledge{pledge})
		if err == nil && sentCount == 0 {
			return apperror.Conflict("already_reminded", "This pledge already has its SMS for today. You can still use WhatsApp.")
		}
		return err
	})
}

// RemindOpenPledges is RemindPledge for every pledge of event that it would not refuse.
func (s *Service) RemindOpenPledges(ctx context.Context, event events.Event, key uuid.UUID) error {
	return s.sendOnce(ctx, event, key, uuid.Nil, func(tx *gorm.DB) error {
		if err := checkEventOpen(event); err != nil {
			return err
		}
		candidates, err := lockPledges(tx, gorm.Expr("event_id = ? AND phone IS NOT NULL", event.ID))
		if err != nil {
			return err
		}
		sentCount, err := s.sendReminders(tx, event, newDispatch(event), candidates)
		if err == nil && sentCount == 0 {
			return apperror.Conflict("nobody_to_remind", "Every open pledge either has no phone number or already has its SMS for today.")
		}
		return err
	})
}

// SendDueReminders is the sweep of the automatic reminders.
func (s *Service) SendDueReminders(ctx context.Context) error {
	var eventIDs []uuid.UUID
	if err := s.DB.WithContext(ctx).Model(&Pledge{}).Where("remind_at <= ?", s.Clock.Now()).Distinct().Pluck("event_id", &eventIDs).Error; err != nil {
		return fmt.Errorf("find events with due pledge reminders: %w", err)
	}
	var failures []error
	for _, eventID := range eventIDs {
		failures = append(failures, database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error { return s.sendDueEventReminders(tx, eventID) }))
	}
	return errors.Join(failures...)
}

// FindStaleCause is the notify.StaleCauseFinder of reminders. It stops one whose pledge was paid or changed while it waited.
func (s *Service) FindStaleCause(db *gorm.DB, message notify.Message) (string, error) {
	event, err := s.Events.GetEvent(db, *message.EventID)
	if err != nil {
		return "", err
	}
	switch pledge, err := getPledge(db, event.ID, *message.BatchID); {
	case apperror.HasKind(err, apperror.KindNotFound):
		return "The pledge was removed before it could be sent.", nil
	case err != nil:
		return "", err
	case !isRemindable(event, pledge) || *pledge.Phone != message.Recipient || s.buildReminderSMS(event, pledge) != message.Body:
		return "The pledge was paid or changed before it could be sent.", nil
	default:
		return "", nil
	}
}

func (s *Service) sendDueEventReminders(tx *gorm.DB, eventID uuid.UUID) error {
	event, err := s.Events.GetEvent(tx, eventID)
	if err != nil {
		return err
	}
	isDue := gorm.Expr("event_id = ? AND remind_at <= ?", eventID, s.Clock.Now())
	duePledges, err := lockPledges(tx, isDue)
	if err != nil {
		return err
	}
	if err := tx.Model(&Pledge{}).Where(isDue).Update("remind_at", nil).Error; err != nil {
		return err
	}
	dispatch := newDispatch(event)
	dispatch.IsScheduled = true
	_, err = s.sendReminders(tx, event, dispatch, slices.DeleteFunc(duePledges, func(pledge Pledge) bool { return !pledge.IsReminderOn }))
	return err
}

// sendReminders reminds those of the locked candidates that can be paid, have a phone, and have no reminder today.
func (s *Service) sendReminders(tx *gorm.DB, event events.Event, dispatch notify.Dispatch, candidates []Pledge) (sentCount int, err error) {
	lastByPledgeID, err := findLastReminders(tx, event.ID, candidates)
	if err != nil {
		return 0, err
	}
	var recipients []notify.Recipient
	for _, pledge := range candidates {
		if isRemindable(event, pledge) && !s.isRepeatOf(lastByPledgeID[pledge.ID], pledge) {
			content := notify.Content{Body: s.buildReminderSMS(event, pledge)}
			recipients = append(recipients, notify.Recipient{Content: content, Phone: pledge.Phone, BatchID: pledge.ID})
		}
	}
	_, err = s.Notify.SendMessages(tx, dispatch, recipients...)
	return len(recipients), err
}

// isRepeatOf reports whether previous reached the pledge's phone today, or is still on its way there.
func (s *Service) isRepeatOf(previous notify.Message, pledge Pledge) bool {
	return previous.Recipient == text.FromOptional(pledge.Phone) && previous.IsQueuedOrSentToday(s.Clock.Now())
}

func (s *Service) sendOnce(ctx context.Context, event events.Event, key, pledgeID uuid.UUID, send func(tx *gorm.DB) error) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		_, isReplay, err := idempotency.ClaimKey(tx, idempotency.NewRequest("pledge-reminders:"+event.ID.String(), &key, pledgeID))
		if err != nil || isReplay {
			return err
		}
		return send(tx)
	})
}

func findLastReminders(db *gorm.DB, eventID uuid.UUID, pledges []Pledge) (map[uuid.UUID]notify.Message, error) {
	return notify.FindLastReminders(db, eventID, database.MapRows(pledges, func(pledge Pledge) uuid.UUID { return pledge.ID })...)
}

func lockPledges(tx *gorm.DB, condition clause.Expr) ([]Pledge, error) {
	var pledges []Pledge
	err := selectPledges(tx).Clauses(database.ForUpdate).Where(condition).Order("id").Find(&pledges).Error
	return pledges, err
}

func isRemindable(event events.Event, pledge Pledge) bool {
	return pledge.BalanceKobo > 0 && pledge.Phone != nil && findRestriction(event) == nil
}

func newDispatch(event events.Event) notify.Dispatch {
	dispatch := event.NewDispatch(notify.KindPledgeReminder)
	dispatch.Route = notify.RouteSMS
	return dispatch
}

// computeReminderTime falls back to the due day when that is too close. It returns nil when both times have passed.
func computeReminderTime(dueAt, now time.Time) *time.Time {
	onDueDay := clock.TruncateToDay(dueAt).Add(reminderTimeOfDay).UTC()
	for _, remindAt := range []time.Time{onDueDay.AddDate(0, 0, -reminderLeadDayCount), onDueDay} {
		if remindAt.After(now) {
			return &remindAt
		}
	}
	return nil
}
