package guests

import (
	"fmt"
	"slices"

	"ariya/internal/attendance/guestnames"
	"ariya/internal/platform/apperror"
)

// ListContactKeys returns the phone and the email, or one empty key for a guest with neither.
// Guests with the same name are duplicates if they have a key in common.
func (d Details) ListContactKeys() []string {
	if d.Phone != "" && d.Email != "" {
		return []string{d.Phone, d.Email}
	}
	return []string{d.Phone + d.Email}
}

func (d Details) isDuplicateOf(other Details) bool {
	hasCommonKey := slices.ContainsFunc(d.ListContactKeys(), func(key string) bool { return slices.Contains(other.ListContactKeys(), key) })
	return hasCommonKey && guestnames.IsSame(d.Name, other.Name)
}

// HasSameIdentity reports whether an edit from d to edited leaves the name and the contacts as they compare.
func (d Details) HasSameIdentity(edited Details) bool {
	return d.Phone == edited.Phone && d.Email == edited.Email &&
		(d.Name == edited.Name || guestnames.Parse(d.Name).Equals(guestnames.Parse(edited.Name)))
}

func (l LockedList) checkNotDuplicate(guest Guest) error {
	query := l.selectGuests().Where("id <> ?", guest.ID)
	if guest.Phone == nil && guest.Email == nil {
		query = query.Where("phone IS NULL AND email IS NULL")
	} else {
		query = query.Where("phone = ? OR email = ?", guest.Phone, guest.Email)
	}
	for _, word := range guestnames.Parse(guest.Name).Words {
		query = query.Where("strpos(replace(search_name, ?, ''), ?) > 0", "'", word)
	}
	var candidates []Details
	if err := query.Select("name, coalesce(phone, '') AS phone, coalesce(email, '') AS email").Scan(&candidates).Error; err != nil {
		return fmt.Errorf("find duplicates in event %s: %w", l.eventID, err)
	}
	if slices.ContainsFunc(candidates, guest.GetDetails().isDuplicateOf) {
		return apperror.Conflict("duplicate_guest", guest.Name+" is already on your guest list.")
	}
	return nil
}
