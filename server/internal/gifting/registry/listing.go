package registry

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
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

var giftOrder = database.KeysetOrder[api.RegistryGift, time.Time]{
	KeyColumn:    "gifts.succeeded_at",
	IDColumn:     "gifts.id",
	IsDescending: true,
	GetPosition:  func(gift api.RegistryGift) (time.Time, uuid.UUID) { return gift.PaidAt, gift.ID },
}

// ListGifts returns a page of an event's paid contributions and registry purchases.
func (s *Service) ListGifts(ctx context.Context, eventID uuid.UUID, page database.PageRequest) (database.Page[api.RegistryGift], error) {
	query := gifts.SelectCounted(s.DB.WithContext(ctx), eventID).
		Select(`gifts.id, gifts.amount_kobo, gifts.display_name, nullif(gifts.message, '') AS message, gifts.succeeded_at AS paid_at,
			coalesce(funds.title, items.name) AS title, coalesce(purchases.quantity, 1) AS quantity`).
		Joins("LEFT JOIN funds ON funds.id = gifts.fund_id").
		Joins("LEFT JOIN registry_items AS items ON items.id = gifts.registry_item_id").
		Joins("LEFT JOIN registry_purchases AS purchases ON purchases.payment_id = gifts.payment_id").
		Where("gifts.kind IN ('contribution', 'registry')")
	return database.FindPage(query, giftOrder, page)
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
	err = db.Where("event_id = ?", event.ID).Order("sequence").Find(&items).Error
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
