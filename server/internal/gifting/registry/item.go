package registry

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
	"ariya/internal/sales/stock"
)

const maxItemCount = 100

// Item is a gift that the host asks for. Its price goes to the wallet: Ariya ships nothing.
type Item struct {
	ID        uuid.UUID
	EventID   uuid.UUID
	Name      string
	ImageID   *uuid.UUID
	PriceKobo int64
	stock.Counts
	ArchivedAt *time.Time
	CreatedAt  time.Time
}

// TableName implements gorm's schema.Tabler.
func (Item) TableName() string { return "registry_items" }

func selectItems(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return stock.SelectWithCounts(db, "registry_items").Where("event_id = ?", eventID)
}

// CreateItem adds an item to an event's registry.
func (s *Service) CreateItem(ctx context.Context, eventID uuid.UUID, key *uuid.UUID, input api.RegistryItemInput) (Item, error) {
	item := Item{EventID: eventID, Name: input.Name, PriceKobo: input.PriceKobo, CreatedAt: s.Clock.Now()}
	request := idempotency.NewRequest("registry-items:"+eventID.String(), key, input)
	created, err := idempotency.CreateOnce(ctx, s.DB, request, func(tx *gorm.DB, itemID uuid.UUID) (Item, error) {
		if err := s.checkLimit(tx, eventID, &Item{}, maxItemCount, "registry items"); err != nil {
			return Item{}, err
		}
		item.ID = itemID
		if err := s.normalizeItem(tx, &item, input.ImageID); err != nil {
			return Item{}, err
		}
		return item, stock.Create(tx, itemID, eventID, api.TopicRegistry, input.Quantity)
	})
	if err != nil {
		return Item{}, err
	}
	return getItem(s.DB.WithContext(ctx), eventID, created.ID)
}

// UpdateItem changes the fields that changes sets.
func (s *Service) UpdateItem(ctx context.Context, eventID, itemID uuid.UUID, changes api.RegistryItemChanges) (Item, error) {
	var item Item
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if item, err = getItem(tx.Clauses(database.ForUpdate), eventID, itemID); err != nil {
			return err
		}
		item.Name = optional.GetOr(changes.Name, item.Name)
		item.PriceKobo = optional.GetOr(changes.PriceKobo, item.PriceKobo)
		item.ArchivedAt = optional.ResolveTimestamp(changes.IsArchived, item.ArchivedAt, s.Clock.Now())
		if err := s.normalizeItem(tx, &item, changes.ImageID); err != nil {
			return err
		}
		if item.Counts, err = stock.SetQuantity(tx, itemID, optional.GetOr(changes.Quantity, item.Quantity)); err != nil {
			return err
		}
		return tx.Select("name", "image_id", "price_kobo", "archived_at").Updates(&item).Error
	})
	return item, err
}

// RemoveItem deletes an item, or archives it when a purchase refers to it.
func (s *Service) RemoveItem(ctx context.Context, eventID, itemID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	item, err := getItem(db, eventID, itemID)
	if err != nil {
		return err
	}
	isDeleted, err := stock.DeleteUnlessOrdered(db, []uuid.UUID{itemID}, func(tx *gorm.DB) error { return tx.Delete(&item).Error })
	if err != nil {
		return err
	}
	if isDeleted {
		return nil
	}
	return db.Model(&item).Update("archived_at", s.Clock.Now()).Error
}

// normalizeItem cleans and validates item, and sets its image unless imageID is nil.
func (s *Service) normalizeItem(tx *gorm.DB, item *Item, imageID *string) (err error) {
	item.Name = text.CleanLine(item.Name)
	if item.Name == "" {
		return apperror.InvalidField("name", "The name is required.")
	}
	if imageID != nil {
		item.ImageID, err = s.Media.ResolveImageID(tx, "imageId", *imageID)
	}
	return err
}

func getItem(db *gorm.DB, eventID, itemID uuid.UUID) (Item, error) {
	return database.TakeRow[Item](selectItems(db, eventID).Where("id = ?", itemID), "item")
}
