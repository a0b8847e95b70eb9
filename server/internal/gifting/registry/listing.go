package registry

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/sprays"
	"ariya/internal/platform/database"
)

// GetRegistry returns all funds and items of event, for its hosts.
func (s *Service) GetRegistry(ctx context.Context, event events.Event) (api.Registry, error) {
	db := s.DB.WithContext(ctx)
	config, err := s.Sprays.GetConfig(db, event.ID)
	if err != nil {
		return api.Registry{}, err
	}
	return s.buildRegistry(db, event, config, toFundResponse)
}

// GetPublicRegistry returns what the holder of a spray link may see: no hidden amount, nothing archived, and nothing of a draft.
func (s *Service) GetPublicRegistry(ctx context.Context, publicSlug string) (api.Registry, events.Event, error) {
	db := s.DB.WithContext(ctx)
	config, event, err := s.Sprays.GetConfigBySlug(db, publicSlug)
	if err != nil {
		return api.Registry{}, events.Event{}, err
	}
	registry, err := s.buildRegistry(db, event, config, func(fund Fund) api.Fund { return fund.ToGuestResponse(config.HideAmounts) })
	isDraft := !event.WasPublished()
	registry.Funds = slices.DeleteFunc(registry.Funds, func(fund api.Fund) bool { return isDraft || fund.IsArchived })
	registry.Items = slices.DeleteFunc(registry.Items, func(item api.RegistryItem) bool { return isDraft || item.IsArchived })
	return registry, event, err
}

func (s *Service) buildRegistry(db *gorm.DB, event events.Event, config sprays.SprayConfig, convertFund func(Fund) api.Fund) (api.Registry, error) {
	funds, err := ListFunds(db, event.ID)
	if err != nil {
		return api.Registry{}, err
	}
	transferAccount, err := s.Sprays.FindTransferDetails(db, event, config)
	if err != nil {
		return api.Registry{}, err
	}
	var items []Item
	err = selectItems(db, event.ID).Order("sequence").Find(&items).Error
	return api.Registry{
		Title: event.Title, ThemeColor: event.ThemeColor, CoverPattern: event.CoverPattern, CoverURL: s.Media.BuildURL(event.CoverImageID),
		GiftStyle: config.GetGiftStyle(event), PublicSlug: config.PublicSlug, RegistryURL: s.PublicURL + buildRegistryPath(config),
		IsOpen: event.Allows(api.EventActionGive), Restriction: event.FindRestriction(api.EventActionGive), HasSpray: new(config.IsGiftingOpen(event)),
		PresetsKobo: contributionPresetsKobo, MinKobo: gifts.MinContributionKobo, MaxKobo: gifts.MaxContributionKobo, TransferAccount: transferAccount,
		Funds: database.MapRows(funds, convertFund), Items: database.MapRows(items, s.toItemResponse),
	}, err
}

func buildRegistryPath(config sprays.SprayConfig) string {
	return "/s/" + config.PublicSlug + "/gifts"
}

func (s *Service) toItemResponse(item Item) api.RegistryItem {
	return api.RegistryItem{
		ID: item.ID, EventID: item.EventID, Name: item.Name, PriceKobo: item.PriceKobo,
		Quantity: item.Quantity, Purchased: item.Sold, Reserved: item.Reserved, MaxOrderQuantity: item.ComputeMaxOrderQuantity(),
		ImageID: item.ImageID, ImageURL: s.Media.BuildURL(item.ImageID), IsArchived: item.ArchivedAt != nil,
	}
}
