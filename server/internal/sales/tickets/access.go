package tickets

import (
	"context"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/questions"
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

// GetCatalog returns the tiers that the caller, or the holder of inviteToken, can choose from.
func (s *Service) GetCatalog(ctx context.Context, eventID uuid.UUID, inviteToken string) (api.TicketCatalog, error) {
	access, err := s.Buyers.Authorize(ctx, eventID, inviteToken)
	if err != nil {
		return api.TicketCatalog{}, err
	}
	asked, err := questions.ListAsked(s.DB.WithContext(ctx), eventID)
	if err != nil {
		return api.TicketCatalog{}, err
	}
	var tiers []Tier
	err = selectTiers(s.DB.WithContext(ctx)).Where("event_id = ? AND archived_at IS NULL", eventID).Order("sequence").Find(&tiers).Error
	return api.TicketCatalog{
		Event:         s.Events.ToResponse(access.NarrowToVisible(), access.Role),
		Tiers:         s.toTierResponses(tiers, narrowToPurchasable(access)),
		NeedsApproval: access.NeedsApproval(),
		GuestName:     access.FindGuestName(),
		Questions:     asked,
	}, err
}
