package shop

import (
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/core/media"
	"ariya/internal/platform/erasure"
	"ariya/internal/sales/orders"
)

// ErasePersonalData closes the shops of the subject's events, and unlinks the subject from their orders, which can still be collected.
// The product photos that the subject uploaded for other hosts pass to those hosts.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	var uses []media.ImageUse
	err := tx.Raw(`
		SELECT image_id, host_id FROM products JOIN events ON events.id = event_id JOIN images ON images.id = image_id
		WHERE owner_id = ? AND host_id <> owner_id`, subject.UserID).Scan(&uses).Error
	if err != nil {
		return fmt.Errorf("read product photos uploaded by user %s: %w", subject.UserID, err)
	}
	if err := media.TransferImages(tx, uses); err != nil {
		return err
	}
	if err := RemoveContent(tx, subject.HostedEventIDs, subject.ErasedAt); err != nil {
		return err
	}
	return subject.ExecuteStatements(tx,
		"UPDATE shop_orders SET user_id = NULL, guest_id = NULL WHERE order_id = ANY ("+orders.SubjectOrderIDsSQL+")",
	)
}
