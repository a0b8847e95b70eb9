package rounds

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/gifting/gifts"
)

// roundPeriod is the half-open interval [StartedAt, EndedAt). An event has at most one whose EndedAt is nil.
type roundPeriod struct {
	ID        uuid.UUID
	EventID   uuid.UUID
	RoundID   uuid.UUID
	StartedAt time.Time
	EndedAt   *time.Time
}

// StartRound starts or resumes a round, and ends the active one at the same instant.
func (s *Service) StartRound(ctx context.Context, eventID, roundID uuid.UUID) error {
	return s.changeRound(ctx, eventID, roundID, func(tx *gorm.DB, event events.Event, round Round) error {
		if round.IsActive {
			return nil
		}
		if err := event.CheckAction(api.EventActionSpray); err != nil {
			return err
		}
		now := s.Clock.Now()
		if err := selectOpenPeriod(tx, eventID).Update("ended_at", now).Error; err != nil {
			return err
		}
		return tx.Create(&roundPeriod{ID: uuid.New(), EventID: eventID, RoundID: roundID, StartedAt: now}).Error
	})
}

// EndRound ends a round if it is active. It names the round, so a stale screen cannot end the one that followed.
func (s *Service) EndRound(ctx context.Context, eventID, roundID uuid.UUID) error {
	return s.changeRound(ctx, eventID, roundID, func(tx *gorm.DB, _ events.Event, round Round) error {
		return s.endPeriod(tx, round)
	})
}

// EndActiveRound ends whichever round of an event is active. It is an events.Hook.
func (s *Service) EndActiveRound(tx *gorm.DB, eventID uuid.UUID) error {
	return selectOpenPeriod(tx, eventID).Update("ended_at", s.Clock.Now()).Error
}

func (s *Service) endPeriod(tx *gorm.DB, round Round) error {
	return selectOpenPeriod(tx, round.EventID).Where("round_id = ?", round.ID).Update("ended_at", s.Clock.Now()).Error
}

func selectOpenPeriod(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Model(&roundPeriod{}).Where("event_id = ? AND ended_at IS NULL", eventID)
}

// FindIDAt returns the id of the round of event that was active at the given time, or nil. db may be a transaction.
func FindIDAt(db *gorm.DB, event events.Event, at time.Time) (*uuid.UUID, error) {
	var period struct{ RoundID *uuid.UUID }
	err := db.Model(&roundPeriod{}).Select("round_id").
		Where("event_id = ? AND started_at <= ? AND coalesce(ended_at, ?) > ?", event.ID, at, event.GetAutomaticEndTime(), at).
		Order("started_at DESC").Limit(1).Scan(&period).Error
	if err != nil {
		return nil, fmt.Errorf("find round of event %s at %s: %w", event.ID, at, err)
	}
	return period.RoundID, nil
}

// ActiveRound is the round for which gifts count now.
type ActiveRound struct {
	ID    uuid.UUID
	Title string
	Total gifts.Total `gorm:"-"`
}

// FindActive returns the active round of event with its gross total. db may be a transaction.
func FindActive(db *gorm.DB, event events.Event) (active ActiveRound, isFound bool, err error) {
	result := selectActive(db, event).Select("id, title").Scan(&active)
	if result.Error != nil || result.RowsAffected == 0 {
		return ActiveRound{}, false, result.Error
	}
	err = gifts.SelectCountedTotals(db, event.ID).Where("round_id = ?", active.ID).
		Select("coalesce(sum(gift_count), 0) AS count, coalesce(sum(amount_kobo), 0) AS kobo").Scan(&active.Total).Error
	return active, true, err
}

// FindActiveTitle returns the title of the active round of event, or nil. It reads no gift.
func FindActiveTitle(db *gorm.DB, event events.Event) (*string, error) {
	var round struct{ Title *string }
	err := selectActive(db, event).Select("title").Scan(&round).Error
	return round.Title, err
}

func selectActive(db *gorm.DB, event events.Event) *gorm.DB {
	return db.Table("rounds").Where("? AND id = (?)", event.Allows(api.EventActionSpray), selectOpenPeriod(db, event.ID).Select("round_id"))
}
