package events

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/audit"
	"ariya/internal/platform/apperror"
)

// actionsByTargetStatus holds the action with which a host reaches each status.
var actionsByTargetStatus = map[api.EventStatus]api.EventAction{
	api.EventStatusPublished: api.EventActionPublish,
	api.EventStatusLive:      api.EventActionStart,
	api.EventStatusEnded:     api.EventActionEnd,
	api.EventStatusCancelled: api.EventActionCancel,
}

// ChangeStatus locks the event and moves it to target, or refuses a transition that is not allowed.
func (s *Service) ChangeStatus(tx *gorm.DB, eventID uuid.UUID, target api.EventStatus) (Event, error) {
	event, err := s.LockEvent(tx, eventID)
	if err != nil {
		return Event{}, err
	}
	if err := event.CheckAction(actionsByTargetStatus[target]); err != nil {
		return Event{}, err
	}
	now := s.Clock.Now()
	if target == api.EventStatusPublished && !event.EndAt.After(now) {
		return Event{}, apperror.Conflict(string(api.RestrictionCodeEndTimePassed), describePastEnd(event))
	}
	if target == api.EventStatusPublished && event.IsPastReplyBy() {
		return Event{}, apperror.Conflict(string(api.RestrictionCodeRepliesClosed), "The reply-by date has passed, so nobody could accept. Change or remove it.")
	}
	entry := audit.Entry{EventID: eventID, Action: audit.ActionChangeStatus, Detail: fmt.Sprintf("From %s to %s", event.Status, target), CreatedAt: now}
	if err := audit.Record(tx, entry); err != nil {
		return Event{}, err
	}
	if target == api.EventStatusCancelled {
		event.CancelledAt, event.IsCancelledDraft = &now, !event.WasPublished()
	}
	if target == api.EventStatusEnded || target == api.EventStatusCancelled {
		for _, hook := range s.EndHooks {
			if err := hook(tx, eventID); err != nil {
				return Event{}, err
			}
		}
	}
	event.Status = target
	event.Revision++
	event = event.AdvanceStatus(now)
	err = tx.Select("status", "cancelled_at", "is_cancelled_draft", "revision").Updates(&event).Error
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
