// Package gifts owns the gifts that sprays, funds and the registry create.
package gifts

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/pubsub"
)

// Service owns the gifts that sprays, funds and the registry create.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Broker   *pubsub.Broker
	Events   *events.Service
	Payments *payments.Service
	// FindRoundID returns the round that was active at a time, or nil. The owner of rounds imports this package.
	FindRoundID func(db *gorm.DB, event events.Event, at time.Time) (*uuid.UUID, error)
}
