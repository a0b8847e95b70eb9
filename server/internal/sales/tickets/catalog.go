package tickets

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/questions"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/sales/discounts"
)

// GetCatalog returns the tiers that the caller, or the holder of inviteToken, can choose from with discountCode.
// Both may be empty. A refused code gives the catalog without it, and a DiscountError.
func (s *Service) GetCatalog(ctx context.Context, eventID uuid.UUID, inviteToken, discountCode string) (api.TicketCatalog, error) {
	access, err := s.Buyers.Authorize(ctx, eventID, inviteToken)
	if err != nil {
		return api.TicketCatalog{}, err
	}
	catalog := api.TicketCatalog{
		Event: s.Events.ToResponse(access.NarrowToVisible(), access.Role), NeedsApproval: access.NeedsApproval(), GuestName: access.FindGuestName(),
	}
	if catalog.Questions, err = questions.ListAsked(s.DB.WithContext(ctx), eventID); err != nil {
		return api.TicketCatalog{}, err
	}

	discount, err := s.findDiscount(ctx, eventID, discountCode)
	switch refusal, isRefused := errors.AsType[*apperror.Error](err); {
	case isRefused:
		catalog.DiscountError = &refusal.Message
	case err != nil:
		return api.TicketCatalog{}, err
	case discount != nil:
		catalog.Discount = new(discount.DescribeForBuyer())
	}

	var tiers []Tier
	err = selectTiers(s.DB.WithContext(ctx)).Where("event_id = ? AND archived_at IS NULL", eventID).
		Order("is_hidden DESC, sequence").Find(&tiers).Error
	catalog.Tiers = s.listOffers(tiers, narrowToPurchasable(access), discount)
	return catalog, err
}

// listOffers returns tiers as a buyer with discount sees them. discount may be nil.
func (s *Service) listOffers(tiers []Tier, event events.Event, discount *discounts.Code) []api.TicketTier {
	offers := []api.TicketTier{}
	for _, tier := range tiers {
		offer := s.toTierResponse(tier, event)
		if tier.acceptsDiscount(discount) {
			offer.DiscountedPriceKobo = new(discount.ComputePriceKobo(tier.PriceKobo))
			offer.MaxOrderQuantity = min(offer.MaxOrderQuantity, discount.ComputeMaxOrderQuantity())
		} else if tier.IsHidden {
			continue
		}
		offers = append(offers, offer)
	}
	return offers
}
