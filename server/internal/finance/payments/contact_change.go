package payments

import (
	"gorm.io/gorm"

	"ariya/internal/core/auth"
)

// ApplyContactChange moves a user's payments, so refund notices and erasure still find them. It is an auth.ContactChangeHook.
func ApplyContactChange(tx *gorm.DB, change auth.ContactChange) error {
	column := "payer_" + change.Column
	return tx.Model(&Payment{}).Where(column, change.Previous).Update(column, change.Current).Error
}
