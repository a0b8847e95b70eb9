package guests

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/guestnames"
)

// MoveTicket gives the valid ticket of previous to holder, and returns the entry of holder. That is never the entry of
// previous, whose gifts, orders, messages and answers stay their own. The caller read previous under this list's lock.
func (l LockedList) MoveTicket(previous Guest, holder TicketHolder) (Guest, error) {
	holderID, err := l.storeNextHolder(previous, holder)
	if err != nil {
		return Guest{}, fmt.Errorf("store next holder of ticket %s: %w", holder.TicketID, err)
	}
	columns := map[string]any{"ticket_id": nil, "ticket_tier_id": nil, "ticket_tier_name": nil}
	if !previous.KeepsPassAfterRefund {
		columns["rsvp"], columns["replied_at"], columns["sub_event_replies"] = api.RsvpDeclined, l.now, nil
	}
	if previous.isListedOnlyByTicket() {
		columns["removed_at"], columns["transferred_to_id"] = l.now, holderID
	}
	if _, err := l.updateGuests([]uuid.UUID{previous.ID}, columns); err != nil {
		return Guest{}, fmt.Errorf("take ticket %s from guest %s: %w", holder.TicketID, previous.ID, err)
	}
	return GetGuest(l.tx, l.eventID, holderID)
}

// isListedOnlyByTicket reports whether a ticket holder was neither invited by a host nor accepted without the ticket.
func (g Guest) isListedOnlyByTicket() bool {
	return g.IsSelfRegistered && !g.KeepsPassAfterRefund
}

// storeNextHolder attaches the ticket to the entry with the name and the contact of holder, or else to a new guest.
func (l LockedList) storeNextHolder(previous Guest, holder TicketHolder) (uuid.UUID, error) {
	var entries []Guest
	if err := l.selectGuests().Scopes(filterByContact(holder.Phone, holder.Email)).Order("created_at").Find(&entries).Error; err != nil {
		return uuid.Nil, err
	}
	index := slices.IndexFunc(entries, func(entry Guest) bool { return entry.canReceiveTicket() && guestnames.IsSame(entry.Name, holder.Name) })
	if index >= 0 {
		return entries[index].ID, l.AttachTicket(entries[index].ID, holder.TicketID, holder.TierID, holder.TierName)
	}
	guest := l.newTicketGuest(holder)
	if previous.isListedOnlyByTicket() {
		// A scan counts for a successor only from their CreatedAt.
		guest.TableLabel, guest.CreatedAt = previous.TableLabel, previous.CreatedAt
	}
	guest, err := l.addGuest(guest)
	return guest.ID, err
}

// canReceiveTicket is false for an unverified reply, whose link a stranger may have.
func (g Guest) canReceiveTicket() bool {
	return g.IsApproved() && !g.HasValidTicket() && !g.IsContactUnverified && !g.NeedsLinkSeat()
}
