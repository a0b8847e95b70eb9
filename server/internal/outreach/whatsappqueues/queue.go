package whatsappqueues

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/placeholders"
	"ariya/internal/platform/text"
)

// Queue is one message and the guests who get it. The queue of an announcement has that announcement's ID.
type Queue struct {
	guests.Segment
	ID      uuid.UUID
	EventID uuid.UUID
	// Audience is nil in a queue of invitations.
	Audience *api.AnnouncementAudience
	// HasSelection marks invitations to chosen guests, which no later request joins.
	HasSelection bool
	// Message is nil while invitations have the standard text, which follows the event.
	Message   *string
	CreatedAt time.Time
}

// TableName implements GORM's Tabler.
func (Queue) TableName() string { return "whatsapp_queues" }

func (q Queue) isForInvitations() bool { return q.Audience == nil }

func (q Queue) getEventAction() api.EventAction {
	if q.isForInvitations() {
		return api.EventActionInvite
	}
	return api.EventActionAnnounce
}

// GetQueue returns a queue of the given event.
func GetQueue(db *gorm.DB, eventID, queueID uuid.UUID) (Queue, error) {
	return database.TakeRow[Queue](db.Where("event_id = ? AND id = ?", eventID, queueID), "WhatsApp queue")
}

// UpdateQueue applies changes to a queue of event.
func (s *Service) UpdateQueue(ctx context.Context, event events.Event, queueID uuid.UUID, changes api.WhatsAppQueueChanges) (queue Queue, err error) {
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if _, err := s.Guests.LockList(tx, event.ID); err != nil {
			return err
		}
		if queue, err = GetQueue(tx, event.ID, queueID); err != nil {
			return err
		}
		if err := event.CheckAction(queue.getEventAction()); err != nil {
			return err
		}
		if changes.Message != nil {
			queue.Message = new(text.CleanParagraphs(*changes.Message))
			if err := s.storeMessage(tx, queue); err != nil {
				return err
			}
		}
		switch entries := tx.Where("queue_id = ?", queueID); {
		case changes.IsStopped == nil:
			return nil
		case *changes.IsStopped:
			return replaceStatus(entries, api.QueueEntryStatusPending, api.QueueEntryStatusSkipped)
		default:
			return replaceStatus(entries, api.QueueEntryStatusSkipped, api.QueueEntryStatusPending)
		}
	})
	return queue, err
}

// StopQueues skips the pending guests of every queue of eventID.
func StopQueues(tx *gorm.DB, eventID uuid.UUID) error {
	entries := tx.Where("queue_id IN (SELECT id FROM whatsapp_queues WHERE event_id = ?)", eventID)
	return replaceStatus(entries, api.QueueEntryStatusPending, api.QueueEntryStatusSkipped)
}

// RenameSegment follows a new name of a group or a table. column is group_name or table_label.
func RenameSegment(tx *gorm.DB, eventID uuid.UUID, column, name, newName string) error {
	return tx.Model(&Queue{}).Where(map[string]any{"event_id": eventID, column: name}).Update(column, newName).Error
}

func (s *Service) storeMessage(tx *gorm.DB, queue Queue) error {
	message := *queue.Message
	if message == "" {
		return apperror.InvalidField("message", "Write your message.")
	}
	if queue.isForInvitations() && !placeholders.HasLink(message) {
		return apperror.InvalidField("message", "Add their link. A guest needs it to reply and get a pass.")
	}
	if err := tx.Model(&queue).Update("message", message).Error; err != nil {
		return fmt.Errorf("store message of queue %s: %w", queue.ID, err)
	}
	if queue.isForInvitations() {
		return nil
	}
	return s.UpdateAnnouncementText(tx, queue.ID, message)
}

func replaceStatus(entries *gorm.DB, status, newStatus api.QueueEntryStatus) error {
	return entries.Model(&entry{}).Where("status = ?", status).
		Updates(map[string]any{"status": newStatus, "handled_by": nil, "handled_at": nil}).Error
}
