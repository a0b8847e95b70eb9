package guests

import "github.com/google/uuid"

// fallbackName names a guest whose account has no name or was deleted.
const fallbackName = "Guest"

// SetTicketRequired applies a change of the event's ticket requirement to earlier requests to attend.
// It takes no pass away.
func (l LockedList) SetTicketRequired(isRequired bool) error {
	outdatedSQL := "needs_ticket"
	if isRequired {
		outdatedSQL = "NOT needs_ticket AND is_self_registered AND (needs_approval OR rsvp IN ('pending_request', 'rejected', 'invited'))"
	}
	var guestIDs []uuid.UUID
	if err := l.selectGuests().Where(outdatedSQL).Pluck("id", &guestIDs).Error; err != nil {
		return err
	}
	_, err := l.updateGuests(guestIDs, map[string]any{"needs_ticket": isRequired})
	return err
}
