// Package sprays owns an event's spray settings and starts sprays.
package sprays

import (
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/infra"
	"ariya/internal/platform/pubsub"
)

// Service owns an event's spray settings and starts sprays.
type Service struct {
	*infra.Resources
	auth     *auth.Service
	events   *events.Service
	gifts    *gifts.Service
	payments *payments.Service
	pubsub   *pubsub.Broker
}

// NewService creates the service.
func NewService(
	resources *infra.Resources,
	authService *auth.Service,
	eventsService *events.Service,
	giftsService *gifts.Service,
	paymentsService *payments.Service,
	broker *pubsub.Broker,
) *Service {
	return &Service{
		Resources: resources,
		auth:      authService,
		events:    eventsService,
		gifts:     giftsService,
		payments:  paymentsService,
		pubsub:    broker,
	}
}
