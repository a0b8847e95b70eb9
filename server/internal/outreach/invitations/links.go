package invitations

import (
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/gifting/registry"
)

// findLinks returns what any visitor can open from the event's page.
func (s *Service) findLinks(db *gorm.DB, event events.Event) (api.EventLinks, error) {
	sprayConfig, err := s.sprays.GetConfig(db, event.ID)
	if err != nil {
		return api.EventLinks{}, err
	}
	var offer struct{ HasTiers, HasGifts bool }
	err = db.Raw(`
		SELECT EXISTS (SELECT FROM ticket_tiers WHERE event_id = @id AND archived_at IS NULL) AS has_tiers,
		       EXISTS (SELECT FROM funds WHERE event_id = @id AND archived_at IS NULL)
		    OR EXISTS (SELECT FROM registry_items WHERE event_id = @id AND archived_at IS NULL) AS has_gifts`,
		map[string]any{"id": event.ID}).Scan(&offer).Error
	return api.EventLinks{
		HasTickets: offer.HasTiers && event.IsOpen(),
		HasSpray:   sprayConfig.IsGiftingOpen(event),
		HasGifts:   offer.HasGifts && registry.IsOpen(event, s.Clock.Now()),
		PublicSlug: sprayConfig.PublicSlug,
	}, err
}
