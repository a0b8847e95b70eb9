package events

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// SetWalletFrozen sets Event.IsWalletFrozen, and locks the event's row until tx ends.
func SetWalletFrozen(tx *gorm.DB, eventID uuid.UUID, isFrozen bool) error {
	if err := tx.Model(&Event{ID: eventID}).Update("is_wallet_frozen", isFrozen).Error; err != nil {
		return fmt.Errorf("set is_wallet_frozen of event %s to %t: %w", eventID, isFrozen, err)
	}
	return nil
}

// MarkTakenDown sets Event.IsTakenDown and freezes the wallet.
func MarkTakenDown(tx *gorm.DB, eventID uuid.UUID) error {
	if err := tx.Model(&Event{ID: eventID}).Updates(map[string]any{"is_taken_down": true, "is_wallet_frozen": true}).Error; err != nil {
		return fmt.Errorf("mark event %s as taken down: %w", eventID, err)
	}
	return nil
}
