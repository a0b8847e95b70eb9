package events

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// MarkWalletClosed sets Event.IsWalletClosed, and locks the event's row until tx ends.
func MarkWalletClosed(tx *gorm.DB, eventID uuid.UUID) error {
	if err := tx.Model(&Event{ID: eventID}).Update("is_wallet_closed", true).Error; err != nil {
		return fmt.Errorf("close wallet of event %s: %w", eventID, err)
	}
	return nil
}
