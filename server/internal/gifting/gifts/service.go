// Package gifts owns the gifts that sprays, funds and the registry create.
package gifts

import (
	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/infra"
	"ariya/internal/platform/pubsub"
)

// Service owns the gifts that sprays, funds and the registry create.
type Service struct {
	*infra.Resources
	events   *events.Service
	payments *payments.Service
	pubsub   *pubsub.Broker
}

// NewService creates the service and registers it as the fulfiller of the gifts that need no stock.
func NewService(
	resources *infra.Resources,
	eventsService *events.Service,
	paymentsService *payments.Service,
	broker *pubsub.Broker,
) *Service {
	service := &Service{
		Resources: resources,
		events:    eventsService,
		payments:  paymentsService,
		pubsub:    broker,
	}
	paymentsService.RegisterFulfiller(api.PaymentKindSpray, service)
	paymentsService.RegisterFulfiller(api.PaymentKindContribution, service)
	return service
}
