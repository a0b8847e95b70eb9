package registry

import (
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/core/media"
	"ariya/internal/platform/erasure"
)

// ErasePersonalData archives the funds and items of the subject's events, and removes the funds' text.
// The item photos that the subject uploaded for other hosts pass to those hosts.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	var uses []media.ImageUse
	err := tx.Raw(`
		SELECT image_id, host_id FROM registry_items JOIN events ON events.id = event_id JOIN images ON images.id = image_id
		WHERE owner_id = ? AND host_id <> owner_id`, subject.UserID).Scan(&uses).Error
	if err != nil {
		return fmt.Errorf("read item photos uploaded by user %s: %w", subject.UserID, err)
	}
	if err := media.TransferImages(tx, uses); err != nil {
		return err
	}
	return subject.ExecuteStatements(tx,
		"UPDATE funds SET title = '', description = '', is_featured = false, archived_at = @now WHERE event_id IN @hostedEvents",
		"UPDATE registry_items SET archived_at = @now WHERE event_id IN @hostedEvents",
	)
}
