package shop

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
)

// GetTotals counts an event's placed orders by status and sums their money, in one statement on their running totals.
func GetTotals(db *gorm.DB, eventID uuid.UUID) (api.ShopTotals, error) {
	var totals api.ShopTotals
	err := db.Raw(`
		SELECT coalesce(sum(order_count) FILTER (WHERE status <> 'cancelled'), 0) AS order_count,
		       coalesce(sum(order_count) FILTER (WHERE status = 'owing'), 0) AS owing_count,
		       coalesce(sum(order_count) FILTER (WHERE status = 'paid'), 0) AS paid_count,
		       coalesce(sum(order_count) FILTER (WHERE status = 'collected'), 0) AS collected_count,
		       coalesce(sum(order_count) FILTER (WHERE status = 'cancelled'), 0) AS cancelled_count,
		       coalesce(sum(order_count) FILTER (WHERE status <> 'cancelled' AND NOT is_collected), 0) AS uncollected_count,
		       coalesce(sum(total_kobo), 0) AS ordered_kobo,
		       coalesce(sum(paid_kobo), 0) AS received_kobo,
		       coalesce(sum(total_kobo - paid_kobo) FILTER (WHERE status = 'owing'), 0) AS owed_kobo
		FROM order_totals WHERE event_id = ?`, eventID).Scan(&totals).Error
	if err != nil {
		return api.ShopTotals{}, fmt.Errorf("sum shop orders of event %s: %w", eventID, err)
	}
	return totals, nil
}

// RecordedTotals is the money that staff recorded for an event's orders, outside the wallet.
type RecordedTotals struct {
	CashKobo     int64
	TransferKobo int64
	// HandBackKobo was refunded, for the host to return in person. The other amounts leave it out.
	HandBackKobo int64
}

// GetRecordedTotals reads the running totals of an event's recorded payments.
func GetRecordedTotals(db *gorm.DB, eventID uuid.UUID) (RecordedTotals, error) {
	var totals RecordedTotals
	err := db.Raw(`
		SELECT coalesce(sum(kept_kobo) FILTER (WHERE method = 'cash'), 0) AS cash_kobo,
		       coalesce(sum(kept_kobo) FILTER (WHERE method = 'transfer'), 0) AS transfer_kobo,
		       coalesce(sum(hand_back_kobo), 0) AS hand_back_kobo
		FROM recorded_totals WHERE event_id = ?`, eventID).Scan(&totals).Error
	if err != nil {
		return RecordedTotals{}, fmt.Errorf("sum recorded order payments of event %s: %w", eventID, err)
	}
	return totals, nil
}

// variantSales sums the units of one variant that placed orders still have.
type variantSales struct {
	StockID        uuid.UUID
	OrderedCount   int
	CollectedCount int
	OrderedKobo    int64
}

func sumSalesByVariant(db *gorm.DB, eventID uuid.UUID) (map[uuid.UUID]variantSales, error) {
	var rows []variantSales
	err := db.Raw(`
		SELECT stock_id, sum(quantity - refunded_count) AS ordered_count,
		       coalesce(sum(quantity - refunded_count) FILTER (WHERE collected_at IS NOT NULL), 0) AS collected_count,
		       sum(unit_price_kobo * quantity - discount_kobo - refunded_kobo) AS ordered_kobo
		FROM orders JOIN order_lines ON order_id = orders.id
		WHERE event_id = ? AND number IS NOT NULL GROUP BY stock_id`, eventID).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("sum shop order lines of event %s: %w", eventID, err)
	}
	salesByVariantID := make(map[uuid.UUID]variantSales, len(rows))
	for _, row := range rows {
		salesByVariantID[row.StockID] = row
	}
	return salesByVariantID, nil
}

// GetQuantities returns what the host has to buy and to hand over of each variant.
func (s *Service) GetQuantities(ctx context.Context, eventID uuid.UUID) (api.ShopQuantities, error) {
	db := s.DB.WithContext(ctx)
	products, err := ListAllProducts(db, eventID)
	if err != nil {
		return api.ShopQuantities{}, err
	}
	salesByVariantID, err := sumSalesByVariant(db, eventID)
	quantities := api.ShopQuantities{Products: []api.ProductQuantities{}}
	for _, product := range products {
		if row := s.buildQuantities(product, salesByVariantID); len(row.Variants) > 0 {
			quantities.Products = append(quantities.Products, row)
		}
	}
	return quantities, err
}

// buildQuantities leaves out the variants that are neither on sale nor ordered.
func (s *Service) buildQuantities(product Product, salesByVariantID map[uuid.UUID]variantSales) api.ProductQuantities {
	row := api.ProductQuantities{ID: product.ID, Name: product.Name, ImageURL: s.Media.BuildURL(product.ImageID)}
	for _, variant := range product.Variants {
		sales := salesByVariantID[variant.ID]
		if sales.OrderedCount == 0 && (variant.IsArchived || product.ArchivedAt != nil) {
			continue
		}
		row.OrderedCount += sales.OrderedCount
		row.OrderedKobo += sales.OrderedKobo
		row.Variants = append(row.Variants, api.VariantQuantities{
			ID: variant.ID, Name: variant.Name, OrderedCount: sales.OrderedCount, CollectedCount: sales.CollectedCount,
			InStockCount: variant.Quantity - variant.Sold,
		})
	}
	return row
}
