package events

import (
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/core/media"
	"ariya/internal/platform/erasure"
)

// ErasePersonalData removes the content and staff of the subject's events, and the subject's assignments and blocks.
// The covers that the subject uploaded for other hosts pass to those hosts.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	var uses []media.ImageUse
	err := tx.Raw(`
		SELECT images.id AS image_id, host_id FROM events JOIN images ON images.id = cover_image_id
		WHERE owner_id = ? AND host_id <> owner_id`, subject.UserID).Scan(&uses).Error
	if err != nil {
		return fmt.Errorf("read covers uploaded by user %s: %w", subject.UserID, err)
	}
	if err := media.TransferImages(tx, uses); err != nil {
		return err
	}
	for _, eventID := range subject.HostedEventIDs {
		if err := RemoveContent(tx, eventID); err != nil {
			return err
		}
	}
	if err := eraseUshers(tx, subject.HostedEventIDs); err != nil {
		return err
	}
	return subject.ExecuteStatements(tx,
		"DELETE FROM staff_assignments WHERE event_id IN @hostedEvents OR phone = @phone OR email = @email",
		"DELETE FROM host_blocks WHERE user_id = @user OR host_id = @user",
	)
}
