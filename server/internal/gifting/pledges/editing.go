package pledges

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

const maxPledgeCount = 5000

// CreatePledge records a pledge, and returns its id.
func (s *Service) CreatePledge(ctx context.Context, event events.Event, key *uuid.UUID, input api.PledgeInput) (uuid.UUID, error) {
	if err := event.CheckAction(api.EventActionRecordGifts); err != nil {
		return uuid.Nil, err
	}
	request := idempotency.NewRequest("pledges:"+event.ID.String(), key, input)
	created, err := idempotency.CreateOnce(ctx, s.DB, request, func(tx *gorm.DB, pledgeID uuid.UUID) (Pledge, error) {
		if err := s.checkLimit(tx, event.ID); err != nil {
			return Pledge{}, err
		}
		pledge := Pledge{ID: pledgeID, EventID: event.ID, Token: generateToken(), IsReminderOn: true, CreatedAt: s.Clock.Now()}
		return s.applyInput(tx, pledge, input)
	})
	return created.ID, err
}

// UpdatePledge applies the fields that changes sets.
func (s *Service) UpdatePledge(ctx context.Context, eventID, pledgeID uuid.UUID, changes api.PledgeChanges) error {
	return s.changePledge(ctx, eventID, pledgeID, func(tx *gorm.DB, pledge Pledge) error {
		input, err := mergeChanges(pledge, changes)
		if err != nil {
			return err
		}
		if pledge, err = s.applyInput(tx, pledge, input); err != nil {
			return err
		}
		pledge.IsReminderOn = optional.GetOr(changes.IsReminderOn, pledge.IsReminderOn)
		unpaidKobo := max(pledge.AmountKobo-pledge.PaidKobo, 0)
		if changes.AmountKobo != nil {
			pledge.WriteOffKobo = min(pledge.WriteOffKobo, unpaidKobo)
		}
		if changes.IsWrittenOff != nil {
			pledge.WriteOffKobo = 0
			if *changes.IsWrittenOff {
				pledge.WriteOffKobo = unpaidKobo
			}
		}
		return tx.Select(
			"fund_id", "guest_id", "display_name", "amount_kobo", "write_off_kobo", "phone", "due_at", "is_reminder_on", "remind_at",
		).Updates(&pledge).Error
	})
}

// RemovePledge deletes a pledge towards which nothing counts. A checkout that succeeds afterwards is an ordinary gift.
func (s *Service) RemovePledge(ctx context.Context, eventID, pledgeID uuid.UUID) error {
	return s.changePledge(ctx, eventID, pledgeID, func(tx *gorm.DB, pledge Pledge) error {
		if pledge.PaidKobo > 0 {
			return apperror.Conflict("pledge_has_payments", "This pledge has payments, so it can’t be removed. Edit it or write off the rest.")
		}
		return tx.Delete(&pledge).Error
	})
}

// ReplaceLink gives a pledge a new personal link, and ends the previous one.
func (s *Service) ReplaceLink(ctx context.Context, eventID, pledgeID uuid.UUID) error {
	return s.changePledge(ctx, eventID, pledgeID, func(tx *gorm.DB, pledge Pledge) error {
		return tx.Model(&pledge).Update("token", generateToken()).Error
	})
}

// changePledge runs change in a transaction that holds the pledge's row.
func (s *Service) changePledge(ctx context.Context, eventID, pledgeID uuid.UUID, change func(*gorm.DB, Pledge) error) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		pledge, err := lockPledge(tx, eventID, pledgeID)
		if err != nil {
			return err
		}
		return change(tx, pledge)
	})
}

func (s *Service) checkLimit(tx *gorm.DB, eventID uuid.UUID) error {
	if _, err := s.Events.LockEvent(tx, eventID); err != nil {
		return err
	}
	var pledgeCount int64
	if err := tx.Model(&Pledge{}).Where("event_id = ?", eventID).Count(&pledgeCount).Error; err != nil {
		return err
	}
	if pledgeCount >= maxPledgeCount {
		return apperror.Conflict("pledge_limit", "An event can have at most "+text.FormatCount(maxPledgeCount)+" pledges.")
	}
	return nil
}
