package shop

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/database"
	"ariya/internal/sales/buyers"
)

const maxOwnOrderCount = 20

// GetCatalog returns the products that the caller, or the holder of inviteToken, can choose from.
func (s *Service) GetCatalog(ctx context.Context, eventID uuid.UUID, inviteToken string) (api.ShopCatalog, error) {
	access, err := s.Buyers.Authorize(ctx, eventID, inviteToken)
	if err != nil {
		return api.ShopCatalog{}, err
	}
	db := s.DB.WithContext(ctx)
	settings, err := GetSettings(db, eventID)
	if err != nil {
		return api.ShopCatalog{}, err
	}
	products, err := ListAllProducts(db, eventID)
	if err != nil {
		return api.ShopCatalog{}, err
	}
	ownOrders, err := listOwnOrders(db, access)
	if err != nil {
		return api.ShopCatalog{}, err
	}
	catalog := api.ShopCatalog{
		Event: s.Events.ToResponse(access.NarrowToVisible(), access.Role), Restriction: access.Event.FindRestriction(api.EventActionSellProducts),
		Settings: s.toSettingsResponse(settings, access.Event), Products: []api.Product{},
		NeedsApproval: access.NeedsApproval(), GuestName: access.FindGuestName(), OwnOrders: s.toOrderResponses(ownOrders, products),
	}
	for _, product := range products {
		if product.ArchivedAt == nil {
			product.Variants = slices.DeleteFunc(product.Variants, func(variant Variant) bool { return variant.IsArchived })
			catalog.Products = append(catalog.Products, s.toProductResponse(product, access.Event, settings))
		}
	}
	return catalog, nil
}

func listOwnOrders(db *gorm.DB, access buyers.Access) ([]Order, error) {
	if access.BuyerID == uuid.Nil {
		return nil, nil
	}
	var ownOrders []Order
	guestIDs := database.MapRows(access.ListTrustedGuests(), func(entry guests.Guest) uuid.UUID { return entry.ID })
	err := SelectPlacedOrders(db, access.Event.ID).Where("user_id = ? OR guest_id IN ?", access.BuyerID, guestIDs).
		Order("number DESC").Limit(maxOwnOrderCount).Find(&ownOrders).Error
	if err != nil {
		return nil, fmt.Errorf("list a buyer's orders at event %s: %w", access.Event.ID, err)
	}
	return ownOrders, nil
}

// SellsAsoEbi reports whether an event calls its shop's products "aso-ebi".
func SellsAsoEbi(eventType api.EventType) bool {
	return eventType == api.EventTypeWedding || eventType == api.EventTypeTraditional
}
