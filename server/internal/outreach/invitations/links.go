package invitations

import (
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/gifting/registry"
	"ariya/internal/sales/tickets"
)

// FindLinks returns what any visitor can open from the event's page.
func (s *Service) FindLinks(db *gorm.DB, event events.Event) (api.EventLinks, error) {
	sprayConfig, err := s.Sprays.GetConfig(db, event.ID)
	if err != nil {
		return api.EventLinks{}, err
	}
	hasTiers, err := tickets.HasTiers(db, event.ID)
	if err != nil {
		return api.EventLinks{}, err
	}
	leadFund, err := registry.FindLeadFund(db, event, sprayConfig)
	if err != nil {
		return api.EventLinks{}, err
	}
	hasGifts, err := registry.HasEntries(db, event.ID)
	return api.EventLinks{
		HasTickets: hasTiers && event.Allows(api.EventActionSellTickets),
		HasSpray:   sprayConfig.IsGiftingOpen(event),
		GiftStyle:  sprayConfig.GetGiftStyle(event),
		HasGifts:   hasGifts && event.Allows(api.EventActionGive),
		LeadFund:   leadFund,
		PublicSlug: sprayConfig.PublicSlug,
	}, err
}
