// Package discounts owns the codes that lower the price of tickets or unlock hidden tiers.
// The uses of a code are a stock, which an order reserves and sells together with its tickets.
package discounts

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
)

// Service owns discount codes.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	PublicURL string
	Auth      *auth.Service
	Events    *events.Service
	// ListTiers returns every tier of an event. The owner of tiers implements it, because that package imports this one.
	ListTiers func(db *gorm.DB, eventID uuid.UUID) ([]Tier, error)
}
