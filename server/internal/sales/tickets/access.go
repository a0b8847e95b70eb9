package tickets

import (
	"context"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/questions"
	"ariya/internal/sales/buyers"
)

// dependsOnGuest reports whether the buyer's order needs the first of their OwnGuests to stay approved.
func dependsOnGuest(access buyers.Access) bool {
	return len(access.OwnGuests) > 0 && (access.OwnGuests[0].NeedsTicket || access.Event.RequireApproval || !access.Event.IsPublic())
}

// listHolderIDs returns the OwnGuests that may take a ticket. An unverified reply takes one only through its own link,
// because a stranger may have that link and its pass.
func listHolderIDs(access buyers.Access) []uuid.UUID {
	guestIDs := []uuid.UUID{}
	for _, entry := range access.OwnGuests {
		if !entry.IsContactUnverified || entry.ID == access.BuyerID {
			guestIDs = append(guestIDs, entry.ID)
		}
	}
	return guestIDs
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
