package guests

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/text"
)

type identity struct{ searchName, contact string }

// IdentitySet finds duplicates: guests with the same name who share a contact, or who both have none.
type IdentitySet map[identity]bool

// LoadIdentities returns the identities on an event's list.
func LoadIdentities(db *gorm.DB, eventID uuid.UUID) (IdentitySet, error) {
	return findIdentities(SelectGuests(db, eventID))
}

// Add records a guest with normalized details.
func (s IdentitySet) Add(details Details) {
	for _, key := range listIdentities(details) {
		s[key] = true
	}
}

// Contains reports whether normalized details duplicate a recorded guest.
func (s IdentitySet) Contains(details Details) bool {
	for _, key := range listIdentities(details) {
		if s[key] {
			return true
		}
	}
	return false
}

func listIdentities(details Details) []identity {
	searchName := text.FoldForSearch(details.Name)
	if details.Phone != "" && details.Email != "" {
		return []identity{{searchName, details.Phone}, {searchName, details.Email}}
	}
	return []identity{{searchName, details.Phone + details.Email}}
}

func findIdentities(query *gorm.DB) (IdentitySet, error) {
	var rows []Details
	err := query.Select("name, coalesce(phone, '') AS phone, coalesce(email, '') AS email").Scan(&rows).Error
	identities := make(IdentitySet, len(rows))
	for _, details := range rows {
		identities.Add(details)
	}
	return identities, err
}

func (l LockedList) checkNotDuplicate(guest Guest) error {
	sameNameGuests, err := findIdentities(l.selectGuests().Where("search_name = ? AND id <> ?", guest.SearchName, guest.ID))
	if err != nil {
		return err
	}
	if sameNameGuests.Contains(guest.GetDetails()) {
		return apperror.Conflict("duplicate_guest", guest.Name+" is already on your guest list.")
	}
	return nil
}
