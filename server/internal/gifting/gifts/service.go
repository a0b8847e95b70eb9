// Package gifts owns the gifts that sprays, funds and the registry create.
package gifts

import (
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
}
