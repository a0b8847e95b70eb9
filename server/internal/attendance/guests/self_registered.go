package guests

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/auth"
)

// fallbackName names a guest whose account has no name or was deleted.
const fallbackName = "Guest"

// SetTicketRequired applies a change of the event's ticket requirement to earlier requests to attend.
// It takes no pass away.
func (l LockedList) SetTicketRequired(isRequired bool) error {
	outdatedSQL := "needs_ticket"
	if isRequired {
		outdatedSQL = "NOT needs_ticket AND is_self_registered AND rsvp IN ('pending_request', 'rejected', 'invited')"
	}
	var guestIDs []uuid.UUID
	if err := l.selectGuests().Where(outdatedSQL).Pluck("id", &guestIDs).Error; err != nil {
		return err
	}
	_, err := l.updateGuests(guestIDs, map[string]any{"needs_ticket": isRequired})
	return err
}

// AnonymizeOwnEntries erases the names and contacts that the requests and purchases of user put on
// guest lists. The passes stay valid.
func (s *Service) AnonymizeOwnEntries(tx *gorm.DB, user auth.User) error {
	var entries []Guest
	if err := tx.Scopes(FilterByUser(user)).Where("is_self_registered").Order("event_id").Find(&entries).Error; err != nil {
		return err
	}
	unnamed := Guest{}.withDetails(Details{Name: fallbackName})
	columns := map[string]any{"name": unnamed.Name, "search_name": unnamed.SearchName, "phone": nil, "email": nil}
	for _, entry := range entries {
		list, err := s.LockList(tx, entry.EventID)
		if err != nil {
			return err
		}
		if _, err := list.updateGuests([]uuid.UUID{entry.ID}, columns); err != nil {
			return err
		}
	}
	return nil
}
