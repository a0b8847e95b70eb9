package shop

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/sales/stock"
)

// Product is something that an event sells. Its Terms override those of the shop.
type Product struct {
	ID          uuid.UUID
	EventID     uuid.UUID
	Name        string
	Description string
	ImageID     *uuid.UUID
	Terms
	ArchivedAt *time.Time
	// Sequence is the order of creation.
	Sequence int64 `gorm:"->"`
	// Variants includes archived ones, oldest first.
	Variants []Variant `gorm:"-"`
}

// Variant is a colour or size of a product, with its own price and stock.
type Variant struct {
	ID        uuid.UUID
	EventID   uuid.UUID
	ProductID uuid.UUID
	// Name may be empty for a product's only variant.
	Name      string
	PriceKobo int64
	stock.Counts
	IsArchived bool
}

// TableName implements gorm's schema.Tabler.
func (Variant) TableName() string { return "product_variants" }

// countUnsold includes reserved units, because they may belong to a buyer's own abandoned checkout.
func (v Variant) countUnsold() int {
	if v.IsArchived {
		return 0
	}
	return v.Quantity - v.Sold
}

func (p Product) computeStatus(event events.Event, settings Settings, now time.Time) api.ProductStatus {
	deadline := p.withDefaults(settings.Terms).OrderDeadline
	switch {
	case p.ArchivedAt != nil:
		return api.ProductStatusArchived
	case !event.Allows(api.EventActionSellProducts), deadline != nil && !now.Before(*deadline):
		return api.ProductStatusClosed
	case slices.ContainsFunc(p.Variants, func(variant Variant) bool { return variant.countUnsold() > 0 }):
		return api.ProductStatusOnSale
	default:
		return api.ProductStatusSoldOut
	}
}

// Products is some of an event's products, with their variants.
type Products []Product

// findVariant returns a variant with its product.
func (p Products) findVariant(variantID uuid.UUID) (product Product, variant Variant, isFound bool) {
	for _, product := range p {
		for _, variant := range product.Variants {
			if variant.ID == variantID {
				return product, variant, true
			}
		}
	}
	return Product{}, Variant{}, false
}

// ListAllProducts returns an event's products, including archived ones, oldest first.
func ListAllProducts(db *gorm.DB, eventID uuid.UUID) (Products, error) {
	var products Products
	if err := db.Where("event_id = ?", eventID).Order("sequence").Find(&products).Error; err != nil {
		return nil, fmt.Errorf("list products of event %s: %w", eventID, err)
	}
	return products, loadVariants(db, products)
}

// SelectListedProducts selects the products of an event that are not archived.
func SelectListedProducts(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Model(&Product{}).Where("event_id = ? AND archived_at IS NULL", eventID)
}

var oldestProductFirst = database.KeysetOrder[Product, int64]{
	KeyColumn:   "sequence",
	IDColumn:    "id",
	GetPosition: func(product Product) (int64, uuid.UUID) { return product.Sequence, product.ID },
}

// ListProducts returns a page of ListAllProducts.
func (s *Service) ListProducts(ctx context.Context, eventID uuid.UUID, request database.PageRequest) (database.Page[Product], error) {
	db := s.DB.WithContext(ctx)
	page, err := database.FindPage(db.Where("event_id = ?", eventID), oldestProductFirst, request)
	if err != nil {
		return page, err
	}
	return page, loadVariants(db, page.Rows)
}

func getProduct(db *gorm.DB, eventID, productID uuid.UUID) (Product, error) {
	product, err := database.TakeRow[Product](db.Where("id = ? AND event_id = ?", productID, eventID), "product")
	if err != nil {
		return Product{}, err
	}
	err = selectVariants(db, productID).Order("sequence").Find(&product.Variants).Error
	return product, err
}

// lockProduct waits for the baskets that hold lockBasketProducts, and then locks the product's stocks by ascending id.
func lockProduct(tx *gorm.DB, eventID, productID uuid.UUID) (Product, error) {
	lock := tx.Exec("SELECT FROM products WHERE id = ? AND event_id = ? FOR UPDATE", productID, eventID)
	if lock.Error != nil {
		return Product{}, lock.Error
	}
	if lock.RowsAffected == 0 {
		return Product{}, apperror.NotFound("product")
	}
	if err := selectVariants(tx, productID).Clauses(database.ForUpdate).Order("id").Find(&[]Variant{}).Error; err != nil {
		return Product{}, err
	}
	return getProduct(tx, eventID, productID)
}

func selectVariants(db *gorm.DB, productIDs ...uuid.UUID) *gorm.DB {
	return stock.SelectWithCounts(db, "product_variants").Where("product_id = ANY(?::uuid[])", database.FormatUUIDArray(productIDs))
}

// loadVariants sets the Variants of each of products.
func loadVariants(db *gorm.DB, products Products) error {
	var variants []Variant
	productIDs := database.MapRows(products, func(product Product) uuid.UUID { return product.ID })
	if err := selectVariants(db, productIDs...).Order("sequence").Find(&variants).Error; err != nil {
		return fmt.Errorf("list variants of %d products: %w", len(products), err)
	}
	for _, variant := range variants {
		product := &products[slices.Index(productIDs, variant.ProductID)]
		product.Variants = append(product.Variants, variant)
	}
	return nil
}

func (s *Service) toProductResponse(product Product, event events.Event, settings Settings) api.Product {
	status := product.computeStatus(event, settings, s.Clock.Now())
	return api.Product{
		ID: product.ID, EventID: product.EventID, Name: product.Name, Description: product.Description, Status: status,
		ImageID: product.ImageID, ImageURL: s.Media.BuildURL(product.ImageID), OrderDeadline: optional.ConvertToUTC(product.OrderDeadline),
		CollectionAddress: product.CollectionAddress, CollectionTimes: product.CollectionTimes,
		Variants: database.MapRows(product.Variants, func(variant Variant) api.ProductVariant {
			response := api.ProductVariant{
				ID: variant.ID, Name: variant.Name, PriceKobo: variant.PriceKobo, IsArchived: variant.IsArchived,
				Quantity: variant.Quantity, Sold: variant.Sold, Reserved: variant.Reserved,
			}
			if status == api.ProductStatusOnSale {
				response.MaxOrderQuantity = min(variant.countUnsold(), maxBuyerQuantity)
			}
			return response
		}),
	}
}
