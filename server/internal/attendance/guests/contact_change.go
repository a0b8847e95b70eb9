package guests

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/auth"
)

// ApplyContactChange moves a user's passes and requests. It is an auth.ContactChangeHook.
// An invitation that was not accepted stays, so its host does not learn the new contact.
func (s *Service) ApplyContactChange(tx *gorm.DB, change auth.ContactChange) error {
	var entries []Guest
	err := tx.Where(change.Column, change.Previous).Where("is_self_registered OR rsvp = 'accepted'").Where(belongsToContactOwnerSQL).
		Order("event_id").Find(&entries).Error
	if err != nil {
		return err
	}
	for _, entry := range entries {
		list, err := s.LockList(tx, entry.EventID)
		if err != nil {
			return err
		}
		if _, err := list.updateGuests([]uuid.UUID{entry.ID}, map[string]any{change.Column: change.Current}); err != nil {
			return err
		}
	}
	return nil
}
