// Package gifts owns the gifts that sprays, funds and the registry create.
package gifts

import (
	"ariya/internal/events"
	"ariya/internal/infra"
	"ariya/internal/payments"
	"ariya/internal/pubsub"
)

// Service owns the gifts that sprays, funds and the registry create.
type Service struct {
	*infra.Resources
	events   *events.Service
	payments *payments.Service
	pubsub   *pubsub.Broker
}

// NewService creates the service.
func NewService(
	resources *infra.Resources,
	eventsService *events.Service,
	paymentsService *payments.Service,
	broker *pubsub.Broker,
) *Service {
	return &Service{
		Resources: resources,
		events:    eventsService,
		payments:  paymentsService,
		pubsub:    broker,
	}
}
