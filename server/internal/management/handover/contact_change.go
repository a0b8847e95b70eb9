package handover

import (
	"gorm.io/gorm"

	"ariya/internal/core/auth"
)

// ApplyContactChange is an auth.ContactChangeHook. An open offer expires: if it stayed, the next holder of
// the previous contact could take the wallet, and if it moved, its sender would learn the new contact.
func (s *Service) ApplyContactChange(tx *gorm.DB, change auth.ContactChange) error {
	err := tx.Model(&Offer{}).Where(change.Column, change.Previous).Where("status = 'open'").Update("expires_at", s.Clock.Now()).Error
	if err != nil {
		return err
	}
	return tx.Model(&Offer{}).Where(change.Column, change.Previous).Where("status = 'accepted'").Update(change.Column, change.Current).Error
}
