package tickets

import (
	"github.com/google/uuid"

	"ariya/internal/attendance/guests"
	"ariya/internal/platform/database"
	"ariya/internal/sales/buyers"
)

// dependsOnGuest reports whether the buyer's order needs the first of their OwnGuests to stay approved.
func dependsOnGuest(access buyers.Access) bool {
	return len(access.OwnGuests) > 0 && (access.OwnGuests[0].NeedsTicket || access.Event.RequireApproval || !access.Event.IsPublic())
}

// listHolderIDs returns the buyer's entries that may take a ticket.
func listHolderIDs(access buyers.Access) []uuid.UUID {
	return database.MapRows(access.ListTrustedGuests(), func(entry guests.Guest) uuid.UUID { return entry.ID })
}
