package rounds

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/text"
)

// maxRoundCount includes the removed rounds that are kept, so one page of 200 lists every round.
const maxRoundCount = 100

// CreateRound adds a round after the others, and returns its id.
func (s *Service) CreateRound(ctx context.Context, eventID uuid.UUID, key *uuid.UUID, input api.RoundInput) (uuid.UUID, error) {
	title, err := parseTitle(input.Title)
	if err != nil {
		return uuid.Nil, err
	}
	request := idempotency.NewRequest("rounds:"+eventID.String(), key, input)
	round, err := idempotency.CreateOnce(ctx, s.DB, request, func(tx *gorm.DB, roundID uuid.UUID) (Round, error) {
		if _, err := s.Events.LockEvent(tx, eventID); err != nil {
			return Round{}, err
		}
		var existing struct{ RoundCount, NextIndex int }
		err := tx.Model(&Round{}).Where("event_id = ?", eventID).
			Select("count(*) AS round_count, coalesce(max(sort_index), 0) + 1 AS next_index").Scan(&existing).Error
		if err != nil {
			return Round{}, err
		}
		if existing.RoundCount >= maxRoundCount {
			return Round{}, apperror.Conflict("round_limit", fmt.Sprintf("An event can have at most %d rounds.", maxRoundCount))
		}
		return Round{ID: roundID, EventID: eventID, Title: title, SortIndex: existing.NextIndex}, nil
	})
	return round.ID, err
}

// UpdateRound applies the fields that changes sets.
func (s *Service) UpdateRound(ctx context.Context, eventID, roundID uuid.UUID, changes api.RoundChanges) error {
	return s.changeRound(ctx, eventID, roundID, func(tx *gorm.DB, _ events.Event, round Round) error {
		if changes.Title != nil {
			if err := renameRound(tx, round, *changes.Title); err != nil {
				return err
			}
		}
		if changes.Index != nil {
			return moveRound(tx, round, *changes.Index)
		}
		return nil
	})
}

// RemoveRound deletes a round that was never started. Any other is ended and kept for its gifts, which can still arrive.
func (s *Service) RemoveRound(ctx context.Context, eventID, roundID uuid.UUID) error {
	return s.changeRound(ctx, eventID, roundID, func(tx *gorm.DB, _ events.Event, round Round) error {
		if round.StartedAt == nil {
			return tx.Delete(&round).Error
		}
		if err := s.endPeriod(tx, round); err != nil {
			return err
		}
		return tx.Model(&round).Update("is_removed", true).Error
	})
}

// changeRound runs change in a transaction that holds the event's row.
func (s *Service) changeRound(ctx context.Context, eventID, roundID uuid.UUID, change func(*gorm.DB, events.Event, Round) error) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		event, err := s.Events.LockEvent(tx, eventID)
		if err != nil {
			return err
		}
		round, err := getRound(tx, event, roundID)
		if err != nil {
			return err
		}
		return change(tx, event, round)
	})
}

func parseTitle(input string) (string, error) {
	title := text.CleanLine(input)
	if title == "" {
		return "", apperror.InvalidField("title", "Enter who this round is for.")
	}
	return title, nil
}

func renameRound(tx *gorm.DB, round Round, input string) error {
	title, err := parseTitle(input)
	if err != nil {
		return err
	}
	return tx.Model(&round).Update("title", title).Error
}

func moveRound(tx *gorm.DB, round Round, index int) error {
	var otherIDs []uuid.UUID
	err := tx.Model(&Round{}).Where("event_id = ? AND id <> ? AND NOT is_removed", round.EventID, round.ID).
		Order("sort_index, id").Pluck("id", &otherIDs).Error
	if err != nil {
		return err
	}
	orderedIDs := slices.Insert(otherIDs, min(index, len(otherIDs)), round.ID)
	return tx.Exec(`
		UPDATE rounds SET sort_index = ordered.sort_index
		FROM unnest(?::uuid[]) WITH ORDINALITY AS ordered (id, sort_index) WHERE rounds.id = ordered.id`,
		database.FormatUUIDArray(orderedIDs)).Error
}
