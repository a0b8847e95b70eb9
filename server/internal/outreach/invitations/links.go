package invitations

import (
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/gifting/registry"
	"ariya/internal/sales/shop"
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
	// One statement answers both, because every invitation reads them.
	var listings struct{ HasGifts, HasProducts bool }
	err = db.Raw("SELECT fund_count + item_count > 0 AS has_gifts, EXISTS (?) AS has_products FROM (?) AS entries",
		shop.SelectListedProducts(db, event.ID), registry.SelectEntryCounts(db, event.ID)).Scan(&listings).Error
	return api.EventLinks{
		HasTickets: hasTiers && event.Allows(api.EventActionSellTickets),
		HasShop:    listings.HasProducts && event.Allows(api.EventActionSellProducts),
		HasSpray:   sprayConfig.IsGiftingOpen(event),
		GiftStyle:  sprayConfig.GetGiftStyle(event),
		HasGifts:   listings.HasGifts && event.Allows(api.EventActionGive),
		LeadFund:   leadFund,
		PublicSlug: sprayConfig.PublicSlug,
	}, err
}
