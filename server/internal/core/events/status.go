package events

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
)

// sourceStatuses lists, for each status, the statuses from which a host can move to it.
var sourceStatuses = map[api.EventStatus][]api.EventStatus{
	api.EventStatusPublished: {api.EventStatusDraft},
	api.EventStatusLive:      {api.EventStatusPublished},
	api.EventStatusEnded:     {api.EventStatusLive},
	api.EventStatusCancelled: {api.EventStatusDraft, api.EventStatusPublished, api.EventStatusLive},
}

// ChangeStatus locks the event and moves it to target, or refuses a transition that is not allowed.
func (s *Service) ChangeStatus(tx *gorm.DB, eventID uuid.UUID, target api.EventStatus) (Event, error) {
	event, err := s.LockEvent(tx, eventID)
	if err != nil {
		return Event{}, err
	}
	if event.Status == target {
		return Event{}, apperror.Conflict("invalid_status", fmt.Sprintf("This event is already %s.", target))
	}
	if !slices.Contains(sourceStatuses[target], event.Status) {
		return Event{}, apperror.Conflict("invalid_status",
			fmt.Sprintf("An event can’t go from %s to %s.", event.Status, target))
	}
	event.IsCancelledDraft = event.Status == api.EventStatusDraft && target == api.EventStatusCancelled
	event.Status = target
	event = event.AdvanceStatus(s.Clock.Now())
	err = tx.Select("status", "is_cancelled_draft").Updates(&event).Error
	return event, err
}

// AdvanceStatuses stores the transitions that Event.AdvanceStatus applies on read.
func (s *Service) AdvanceStatuses(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	err := db.Model(&Event{}).Where("status = 'published' AND start_at <= ?", now).Update("status", api.EventStatusLive).Error
	if err != nil {
		return err
	}
	return db.Model(&Event{}).Where("status = 'live' AND end_at <= ?", now.Add(-endDelay)).Update("status", api.EventStatusEnded).Error
}
