package whatsappqueues

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guestlists"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/outreach/invitations"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/text"
)

// CanQueueSQL leaves out numbered cards, which have no person to write to until the host adds a phone.
const CanQueueSQL = "(guests.card_number IS NULL OR guests.phone IS NOT NULL)"

// CreateQueue stores queue with the guests that guestQuery selects, and returns their number.
func CreateQueue(tx *gorm.DB, queue Queue, guestQuery *gorm.DB) (int, error) {
	if err := tx.Create(&queue).Error; err != nil {
		return 0, fmt.Errorf("create queue %s: %w", queue.ID, err)
	}
	return addGuests(tx, queue, guestQuery)
}

// StartInvitationQueue queues the invitations that input selects. Without guest ids it resumes the queue of the same segment.
func (s *Service) StartInvitationQueue(ctx context.Context, event events.Event, key uuid.UUID, input api.InvitationQueueInput) (Queue, error) {
	if err := event.CheckAction(api.EventActionInvite); err != nil {
		return Queue{}, err
	}
	openQueue := func(tx *gorm.DB, queueID uuid.UUID) (Queue, error) {
		return findOrCreateQueue(tx, Queue{
			ID: queueID, EventID: event.ID, HasSelection: input.GuestIds != nil, CreatedAt: s.Clock.Now(),
			Segment: guests.Segment{GroupName: input.GroupName, TableLabel: input.TableLabel, SubEventID: input.SubEventID},
		})
	}
	fillQueue := func(tx *gorm.DB, queueID uuid.UUID) (Queue, error) {
		if input.Message != nil {
			if err := events.SetInvitationMessage(tx, event.ID, text.CleanParagraphs(*input.Message)); err != nil {
				return Queue{}, err
			}
		}
		if _, err := s.Guests.LockList(tx, event.ID); err != nil {
			return Queue{}, err
		}
		queue, err := openQueue(tx, queueID)
		if err != nil {
			return Queue{}, err
		}
		guestCount, err := addGuests(tx, queue, selectInvitees(tx, event, queue, input.GuestIds))
		if err == nil && guestCount == 0 {
			err = apperror.Conflict("no_recipients", "Nobody here is waiting for an invitation.")
		}
		return queue, err
	}
	request := idempotency.NewRequest("whatsapp-queues:"+event.ID.String(), &key, input)
	return idempotency.RunOnce(ctx, s.DB, request, fillQueue, openQueue)
}

// findOrCreateQueue returns the queue of invitations that candidate repeats or resumes, and otherwise stores candidate.
func findOrCreateQueue(tx *gorm.DB, candidate Queue) (Queue, error) {
	query := tx.Where("id = ?", candidate.ID)
	if !candidate.HasSelection {
		query = tx.Where("event_id = ? AND audience IS NULL AND NOT has_selection", candidate.EventID).
			Where("group_name IS NOT DISTINCT FROM ? AND table_label IS NOT DISTINCT FROM ?", candidate.GroupName, candidate.TableLabel).
			Where("sub_event_id IS NOT DISTINCT FROM ?", candidate.SubEventID)
	}
	var matches []Queue
	if err := query.Order("created_at").Find(&matches).Error; err != nil {
		return Queue{}, fmt.Errorf("find invitation queue of event %s: %w", candidate.EventID, err)
	}
	if len(matches) > 0 {
		return matches[0], nil
	}
	err := tx.Create(&candidate).Error
	return candidate, err
}

func selectInvitees(tx *gorm.DB, event events.Event, queue Queue, guestIDs *[]uuid.UUID) *gorm.DB {
	query := invitations.SelectInvitees(tx, queue.EventID).Scopes(guests.FilterBySegment(event, queue.Segment))
	if guestIDs == nil {
		return query.Where(guestlists.IsUnsentSQL)
	}
	return query.Scopes(guests.FilterByIDs(*guestIDs)).Where("guests.rsvp <> 'declined'")
}

// addGuests appends the guests of guestQuery by name, those without a phone last, and returns their number.
// A guest who is already in the queue stays skipped, and is otherwise pending again.
func addGuests(tx *gorm.DB, queue Queue, guestQuery *gorm.DB) (guestCount int, err error) {
	selected := guestQuery.Where(CanQueueSQL).
		Select("guests.id, guests.event_id, guests.rsvp, guests.phone, guests.search_name, " + isInvitedSQL + " AS is_invited")
	err = tx.Raw(`
		WITH selected AS (?), reopened AS (
			UPDATE whatsapp_queue_entries SET status = 'pending'
			WHERE queue_id = ? AND status = 'sent' AND guest_id IN (SELECT id FROM selected)
		), added AS (
			INSERT INTO whatsapp_queue_entries (queue_id, event_id, guest_id, initial_rsvp, was_invited, sort_index)
			SELECT ?::uuid, event_id, id, rsvp, is_invited,
				(SELECT coalesce(max(sort_index), 0) FROM whatsapp_queue_entries WHERE queue_id = ?)
					+ row_number() OVER (ORDER BY phone IS NULL, search_name, id)
			FROM selected
			ON CONFLICT (guest_id, queue_id) DO NOTHING
		)
		SELECT count(*) FROM selected`, selected, queue.ID, queue.ID, queue.ID).Scan(&guestCount).Error
	if err != nil {
		return 0, fmt.Errorf("add guests to queue %s: %w", queue.ID, err)
	}
	return guestCount, nil
}
