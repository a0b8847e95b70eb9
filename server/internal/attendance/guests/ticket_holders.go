package guests

import (
	"cmp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// TicketHolder is the guest that one ticket admits. Phone and Email are normalized.
type TicketHolder struct {
	TicketID uuid.UUID
	TierName string
	Name     string
	Phone    *string
	Email    *string
}

// CreateTicketHolders adds one accepted guest for each holder, in order. It refuses none, because
// the tickets are paid for: a checkout calls CheckCapacity when it starts.
func (l LockedList) CreateTicketHolders(holders []TicketHolder) ([]Guest, error) {
	newGuests := database.MapRows(holders, func(holder TicketHolder) Guest {
		guest := l.newAcceptedGuest(Details{Name: cmp.Or(holder.Name, fallbackName), MaxPartySize: 1})
		guest.Phone, guest.Email, guest.IsSelfRegistered = holder.Phone, holder.Email, true
		guest.TicketID, guest.TicketTierName = &holder.TicketID, &holder.TierName
		return guest
	})
	return newGuests, l.insertGuests(newGuests)
}

// AttachTicket makes a guest without a valid ticket the holder of this one. An invited guest keeps the
// party that the host invited. A guest who needed the ticket has a party of one.
func (l LockedList) AttachTicket(guestID, ticketID uuid.UUID, tierName string) (Guest, error) {
	_, err := l.updateGuests([]uuid.UUID{guestID}, map[string]any{
		"ticket_id": ticketID, "ticket_tier_name": tierName, "is_refunded": false, "needs_ticket": false,
		"rsvp": api.RsvpAccepted, "replied_at": l.now,
		"party_size":     gorm.Expr("CASE WHEN needs_ticket THEN 1 ELSE party_size END"),
		"max_party_size": gorm.Expr("CASE WHEN needs_ticket THEN 1 ELSE max_party_size END"),
	}, isListedSQL)
	if err != nil {
		return Guest{}, err
	}
	return GetGuest(l.tx, l.eventID, guestID)
}

// SetRefunded revokes the passes of ticket holders, or restores them after a failed refund.
func (l LockedList) SetRefunded(guestIDs []uuid.UUID, isRefunded bool) error {
	rsvp := api.RsvpAccepted
	if isRefunded {
		rsvp = api.RsvpDeclined
	}
	_, err := l.updateGuests(guestIDs, map[string]any{"is_refunded": isRefunded, "rsvp": rsvp}, "ticket_id IS NOT NULL")
	return err
}
