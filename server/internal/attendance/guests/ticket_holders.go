package guests

import (
	"cmp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// IsVoidedSQL is Guest.IsVoided in SQL.
const IsVoidedSQL = "(guests.is_refunded AND guests.is_self_registered)"

// IsVoided reports whether a refund has ended the entry and its approval. A host's invitation outlasts a refund.
func (g Guest) IsVoided() bool {
	return g.IsRefunded && g.IsSelfRegistered
}

// DescribeTicket returns the ticket's tier, or nil without one. The tier covers one person, whatever the invited party.
func (g Guest) DescribeTicket() *string {
	if g.TicketTierName == nil || g.PartySize == 1 {
		return g.TicketTierName
	}
	return new(*g.TicketTierName + " for 1")
}

// TicketHolder is the guest that one ticket admits. Phone and Email are normalized.
type TicketHolder struct {
	TicketID uuid.UUID
	TierID   uuid.UUID
	TierName string
	Name     string
	Phone    *string
	Email    *string
	Answers  api.Answers
}

// CreateTicketHolders adds one accepted guest for each holder, in order. It refuses none, because
// the tickets are paid for: a checkout calls CheckCapacity when it starts.
func (l LockedList) CreateTicketHolders(holders []TicketHolder) ([]Guest, error) {
	newGuests := database.MapRows(holders, l.newTicketGuest)
	return newGuests, l.insertGuests(newGuests)
}

func (l LockedList) newTicketGuest(holder TicketHolder) Guest {
	guest := l.newAcceptedGuest(Details{Name: cmp.Or(holder.Name, fallbackName), MaxPartySize: 1})
	guest.Phone, guest.Email, guest.IsSelfRegistered = holder.Phone, holder.Email, true
	guest.TicketID, guest.TicketTierID, guest.TicketTierName = &holder.TicketID, &holder.TierID, &holder.TierName
	guest.Answers = holder.Answers
	return guest
}

// AttachTicket makes a guest without a valid ticket the holder of this one. An invited guest keeps the
// party that the host invited. A guest who needed the ticket has a party of one.
func (l LockedList) AttachTicket(guestID, ticketID, tierID uuid.UUID, tierName string) error {
	_, err := l.updateGuests([]uuid.UUID{guestID}, map[string]any{
		"ticket_id": ticketID, "ticket_tier_id": tierID, "ticket_tier_name": tierName, "is_refunded": false, "needs_ticket": false,
		"rsvp": api.RsvpAccepted, "replied_at": l.now, "keeps_pass_after_refund": gorm.Expr("rsvp = 'accepted'"),
		"party_size":     gorm.Expr("CASE WHEN needs_ticket THEN 1 ELSE party_size END"),
		"max_party_size": gorm.Expr("CASE WHEN needs_ticket THEN 1 ELSE max_party_size END"),
	}, isListedSQL)
	return err
}

// RevokeTickets takes the tickets of guestIDs, and each pass that only its ticket gave.
func (l LockedList) RevokeTickets(guestIDs []uuid.UUID) error {
	_, err := l.updateGuests(guestIDs, map[string]any{"ticket_id": nil, "ticket_tier_id": nil, "ticket_tier_name": nil}, "keeps_pass_after_refund")
	if err != nil {
		return err
	}
	refunded := map[string]any{"is_refunded": true, "ticket_tier_id": nil, "rsvp": api.RsvpDeclined, "sub_event_replies": nil}
	_, err = l.updateGuests(guestIDs, refunded, "ticket_id IS NOT NULL")
	return err
}
