package tickets

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guestnames"
	"ariya/internal/attendance/guests"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/apperror"
)

// storeHolders gives each ticket to the buyer's entry of that name, or else to a new guest.
func storeHolders(tx *gorm.DB, list guests.LockedList, order ticketOrder, holders []guests.TicketHolder) (map[uuid.UUID]uuid.UUID, error) {
	entries, err := listEntriesWithoutTicket(tx, order)
	if err != nil {
		return nil, err
	}

	guestIDsByTicketID := map[uuid.UUID]uuid.UUID{}
	var newHolders []guests.TicketHolder
	for _, holder := range holders {
		index := findEntryIndex(entries, holder.Name, order.BuyerName)
		if index < 0 {
			newHolders = append(newHolders, holder)
			continue
		}
		if err := list.CheckTicketSeats(entries[index]); apperror.HasKind(err, apperror.KindConflict) {
			return nil, payments.ErrNotApproved
		} else if err != nil {
			return nil, err
		}
		if err := list.AttachTicket(entries[index].ID, holder.TicketID, holder.TierID, holder.TierName); err != nil {
			return nil, err
		}
		if _, err := list.SaveAnswers(entries[index], holder.Answers); err != nil {
			return nil, err
		}
		guestIDsByTicketID[holder.TicketID] = entries[index].ID
		entries = slices.Delete(entries, index, index+1)
	}
	newGuests, err := list.CreateTicketHolders(newHolders)
	for _, guest := range newGuests {
		guestIDsByTicketID[*guest.TicketID] = guest.ID
	}
	return guestIDsByTicketID, err
}

// listEntriesWithoutTicket returns the buyer's entries that can take a ticket, and refuses a buyer
// who has lost the approval that their order depends on.
func listEntriesWithoutTicket(tx *gorm.DB, order ticketOrder) ([]guests.Guest, error) {
	if len(order.OwnGuestIDs) == 0 && order.BuyerGuestID == nil {
		return nil, nil
	}
	var entries []guests.Guest
	if err := tx.Where("id IN ? OR id = ?", order.OwnGuestIDs, order.BuyerGuestID).Order("created_at").Find(&entries).Error; err != nil {
		return nil, err
	}
	for _, entry := range entries {
		if order.BuyerGuestID != nil && entry.ID == *order.BuyerGuestID && !entry.IsApproved() {
			return nil, payments.ErrNotApproved
		}
	}
	return slices.DeleteFunc(entries, func(entry guests.Guest) bool {
		isApproved := entry.IsApproved() || order.approvesRequest(entry)
		return !slices.Contains(order.OwnGuestIDs, entry.ID) || !isApproved || entry.HasValidTicket()
	}), nil
}

// approvesRequest reports whether the order is the host's, and entry a pending request whose pass would admit one person.
func (o ticketOrder) approvesRequest(entry guests.Guest) bool {
	return o.IsComplimentary && entry.Rsvp == api.RsvpPendingRequest && entry.RemovedAt == nil && (entry.NeedsTicket || entry.MaxPartySize == 1)
}

// findEntryIndex returns the index of the entry that a ticket for holderName belongs to, or -1. An entry
// that needs a ticket is the buyer's own request, so it also matches the name that they buy under.
func findEntryIndex(entries []guests.Guest, holderName, buyerName string) int {
	index := slices.IndexFunc(entries, func(entry guests.Guest) bool { return guestnames.IsSame(entry.Name, holderName) })
	if index < 0 && guestnames.IsSame(holderName, buyerName) {
		return slices.IndexFunc(entries, func(entry guests.Guest) bool { return entry.NeedsTicket })
	}
	return index
}
