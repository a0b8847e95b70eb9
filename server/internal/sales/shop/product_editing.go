package shop

import (
	"context"
	"fmt"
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

const maxProductCount = 50

// CreateProduct adds a product with its variants to an event.
func (s *Service) CreateProduct(ctx context.Context, eventID uuid.UUID, key *uuid.UUID, input api.ProductInput) (Product, error) {
	create := func(tx *gorm.DB, productID uuid.UUID) (Product, error) {
		if err := s.checkProductLimit(tx, eventID); err != nil {
			return Product{}, err
		}
		product := Product{ID: productID, EventID: eventID}
		if err := tx.Create(&product).Error; err != nil {
			return Product{}, err
		}
		return s.saveChanges(tx, product, toProductChanges(input))
	}
	load := func(tx *gorm.DB, productID uuid.UUID) (Product, error) {
		product, err := getProduct(tx, eventID, productID)
		if apperror.HasKind(err, apperror.KindNotFound) {
			return Product{}, idempotency.ErrAlreadyRemoved
		}
		return product, err
	}
	return idempotency.RunOnce(ctx, s.DB, idempotency.NewRequest("products:"+eventID.String(), key, input), create, load)
}

func toProductChanges(input api.ProductInput) api.ProductChanges {
	return api.ProductChanges{
		Name: &input.Name, Description: input.Description, ImageID: input.ImageID,
		OrderDeadline: input.OrderDeadline, CollectionAddress: input.CollectionAddress, CollectionTimes: input.CollectionTimes,
		Variants: new(database.MapRows(input.Variants, func(variant api.VariantInput) api.VariantChanges {
			return api.VariantChanges{Name: &variant.Name, PriceKobo: &variant.PriceKobo, Quantity: &variant.Quantity}
		})),
	}
}

// checkProductLimit locks the event, and refuses when it already has maxProductCount products.
func (s *Service) checkProductLimit(tx *gorm.DB, eventID uuid.UUID) error {
	if _, err := s.Events.LockEvent(tx, eventID); err != nil {
		return err
	}
	var productCount int64
	if err := tx.Model(&Product{}).Where("event_id = ?", eventID).Count(&productCount).Error; err != nil {
		return err
	}
	if productCount >= maxProductCount {
		return apperror.Conflict("product_limit", fmt.Sprintf("A shop can have at most %d products.", maxProductCount))
	}
	return nil
}

// UpdateProduct changes the fields and variants that changes sets. A new name or price applies to later orders only.
func (s *Service) UpdateProduct(ctx context.Context, eventID, productID uuid.UUID, changes api.ProductChanges) (Product, error) {
	product, err := getProduct(s.DB.WithContext(ctx), eventID, productID)
	if err != nil {
		return Product{}, err
	}
	if err := s.queueCollectionNotices(ctx, eventID, product.Terms, toTermChanges(changes)); err != nil {
		return Product{}, err
	}
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if product, err = lockProduct(tx, eventID, productID); err != nil {
			return err
		}
		product, err = s.saveChanges(tx, product, changes)
		return err
	})
	return product, err
}

func toTermChanges(changes api.ProductChanges) termChanges {
	return termChanges{
		deadline: changes.OrderDeadline, clearDeadline: changes.ClearOrderDeadline, address: changes.CollectionAddress, times: changes.CollectionTimes,
	}
}

func (s *Service) saveChanges(tx *gorm.DB, product Product, changes api.ProductChanges) (saved Product, err error) {
	product.Name = text.CleanLine(optional.GetOr(changes.Name, product.Name))
	product.Description = text.CleanLine(optional.GetOr(changes.Description, product.Description))
	product.ArchivedAt = optional.ResolveTimestamp(changes.IsArchived, product.ArchivedAt, s.Clock.Now())
	if product.Name == "" {
		return Product{}, apperror.InvalidField("name", "The name is required.")
	}
	if product.Terms, err = product.applyChanges(toTermChanges(changes)); err != nil {
		return Product{}, err
	}
	if changes.ImageID != nil {
		if product.ImageID, err = s.Media.ResolveImageID(tx, "imageId", *changes.ImageID); err != nil {
			return Product{}, err
		}
	}
	if err := tx.Select("*").Updates(&product).Error; err != nil {
		return Product{}, err
	}
	if err := saveVariants(tx, product, optional.GetOr(changes.Variants, nil)); err != nil {
		return Product{}, err
	}
	if saved, err = getProduct(tx, product.EventID, product.ID); err != nil {
		return Product{}, err
	}
	return saved, checkVariants(saved.Variants)
}

// RemoveProduct deletes a product, or archives it when an order refers to one of its variants.
func (s *Service) RemoveProduct(ctx context.Context, eventID, productID uuid.UUID) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		product, err := lockProduct(tx, eventID, productID)
		if err != nil {
			return err
		}
		variantIDs := database.MapRows(product.Variants, func(variant Variant) uuid.UUID { return variant.ID })
		isDeleted, err := stock.DeleteUnlessOrdered(tx, variantIDs, func(tx *gorm.DB) error { return tx.Delete(&product).Error })
		if err != nil {
			return err
		}
		if isDeleted {
			return nil
		}
		return tx.Model(&product).Update("archived_at", s.Clock.Now()).Error
	})
}

// RemoveContent archives the products of eventIDs, and removes the text that their buyers could still read.
func RemoveContent(tx *gorm.DB, eventIDs []uuid.UUID, now time.Time) error {
	if err := tx.Where("event_id IN ?", eventIDs).Delete(&Settings{}).Error; err != nil {
		return fmt.Errorf("delete shop settings of events %v: %w", eventIDs, err)
	}
	return tx.Model(&Product{}).Where("event_id IN ?", eventIDs).
		Updates(map[string]any{"archived_at": now, "description": "", "collection_address": "", "collection_times": ""}).Error
}
