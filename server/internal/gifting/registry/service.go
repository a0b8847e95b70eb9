// Package registry owns cash funds and registry items.
package registry

import (
	"context"

	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/core/media"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/sprays"
	"ariya/internal/platform/clock"
	"ariya/internal/sales/stock"
)

// Service owns cash funds and registry items.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	PublicURL string
	Events    *events.Service
	Gifts     *gifts.Service
	Media     *media.Service
	Sprays    *sprays.Service
	Inventory stock.Inventory
}

// ReleaseExpiredReservations returns the items of abandoned checkouts to sale.
func (s *Service) ReleaseExpiredReservations(ctx context.Context) error {
	return s.Inventory.ReleaseExpiredReservations(ctx)
}
