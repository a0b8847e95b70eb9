// Package tickets owns ticket tiers and the tickets that their orders deliver.
package tickets

import (
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/jobs"
	"ariya/internal/sales/buyers"
	"ariya/internal/sales/discounts"
	"ariya/internal/sales/orders"
)

// Service owns ticket tiers and the tickets that their orders deliver.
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
	Buyers    *buyers.Service
	Orders    *orders.Service
	Discounts *discounts.Service
}
