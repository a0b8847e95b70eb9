package tickets

import (
	"gorm.io/gorm"

	"ariya/internal/core/auth"
)

// ApplyContactChange moves a user's orders, so messages about them reach the buyer. It is an auth.ContactChangeHook.
func ApplyContactChange(tx *gorm.DB, change auth.ContactChange) error {
	column := "buyer_" + change.Column
	return tx.Model(&ticketOrder{}).Where(column, change.Previous).Update(column, change.Current).Error
}
