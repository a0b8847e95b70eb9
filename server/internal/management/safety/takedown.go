package safety

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/core/media"
	"ariya/internal/core/notify"
	"ariya/internal/gifting/registry"
	"ariya/internal/sales/shop"
)

// TakeDownEvent removes the content of event, freezes its wallet, cancels it unless it is over, and resolves its reports.
// The caller holds LockEvent.
func (s *Service) TakeDownEvent(tx *gorm.DB, event events.Event) error {
	// The content goes first, because the cancellation and refund notices quote the stored title.
	if err := s.removeContent(tx, event.ID); err != nil {
		return fmt.Errorf("remove content of event %s: %w", event.ID, err)
	}
	if err := events.MarkTakenDown(tx, event.ID); err != nil {
		return err
	}
	if event.Allows(api.EventActionCancel) {
		if _, err := s.Cancellation.CancelEvent(tx, event.ID, uuid.Nil); err != nil {
			return err
		}
	}
	return s.ResolveReports(tx, event.ID)
}

func (s *Service) removeContent(tx *gorm.DB, eventID uuid.UUID) error {
	if err := deleteImages(tx, eventID); err != nil {
		return err
	}
	if err := events.RemoveContent(tx, eventID); err != nil {
		return err
	}
	if err := notify.DeleteEventMessages(tx, eventID); err != nil {
		return err
	}
	if err := shop.RemoveContent(tx, []uuid.UUID{eventID}, s.Clock.Now()); err != nil {
		return err
	}
	return registry.ArchiveAll(tx, eventID, s.Clock.Now())
}

// deleteImages deletes the cover, item and product photos of eventID. It keeps an image that another host's event shows,
// because a fake event can use the image id of the event that it copies.
func deleteImages(tx *gorm.DB, eventID uuid.UUID) error {
	var imageIDs []uuid.UUID
	err := tx.Raw(`
		WITH uses AS (
			SELECT id AS event_id, host_id, cover_image_id AS image_id FROM events WHERE cover_image_id IS NOT NULL
			UNION ALL
			SELECT event_id, host_id, image_id FROM registry_items JOIN events ON events.id = event_id WHERE image_id IS NOT NULL
			UNION ALL
			SELECT event_id, host_id, image_id FROM products JOIN events ON events.id = event_id WHERE image_id IS NOT NULL
		)
		SELECT image_id FROM uses AS own
		WHERE event_id = @event AND NOT EXISTS (SELECT FROM uses WHERE image_id = own.image_id AND host_id <> own.host_id)`,
		sql.Named("event", eventID)).Scan(&imageIDs).Error
	if err != nil {
		return err
	}
	return media.DeleteImages(tx, imageIDs)
}
