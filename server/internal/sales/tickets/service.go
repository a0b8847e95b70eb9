// Package tickets owns ticket tiers, orders and tickets.
package tickets

import (
	"context"

	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/jobs"
	"ariya/internal/sales/stock"
)

// Service owns ticket tiers, orders and tickets.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Jobs      jobs.Queue
	PublicURL string
	Auth      *auth.Service
	Events    *events.Service
	Guests    *guests.Service
	Notify    *notify.Service
	Payments  *payments.Service
	Inventory stock.Inventory
}

// ReleaseExpiredReservations returns the tickets of abandoned checkouts to sale.
func (s *Service) ReleaseExpiredReservations(ctx context.Context) error {
	return s.Inventory.ReleaseExpiredReservations(ctx)
}
