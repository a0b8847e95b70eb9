package events

import (
	"gorm.io/gorm"

	"ariya/internal/core/auth"
)

// ApplyContactChange moves a user's staff roles. It is an auth.ContactChangeHook. A role whose event
// the user never opened stays, or anyone could learn the new contact by assigning the previous one.
func ApplyContactChange(tx *gorm.DB, change auth.ContactChange) error {
	return tx.Model(&StaffAssignment{}).Where(change.Column, change.Previous).Where("has_opened_event").
		Update(change.Column, change.Current).Error
}
