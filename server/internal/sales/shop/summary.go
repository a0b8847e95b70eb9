package shop

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
)

// FindSummary returns the dashboard's figures of a shop, or nil for an event without products.
func FindSummary(db *gorm.DB, eventID uuid.UUID) (*api.ShopSummary, error) {
	var productCounts []int
	err := db.Model(&Product{}).Where("event_id = ?", eventID).Group("event_id").
		Select("count(*) FILTER (WHERE archived_at IS NULL)").Scan(&productCounts).Error
	if err != nil {
		return nil, fmt.Errorf("count products of event %s: %w", eventID, err)
	}
	if len(productCounts) == 0 {
		return nil, nil
	}
	totals, err := GetTotals(db, eventID)
	return &api.ShopSummary{ProductCount: productCounts[0], Totals: totals}, err
}
