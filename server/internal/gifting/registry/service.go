// Package registry owns cash funds and registry items.
package registry

import (
	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/media"
	"ariya/internal/finance/payments"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/sprays"
	"ariya/internal/platform/infra"
	"ariya/internal/platform/pubsub"
	"ariya/internal/sales/stock"
)

// Service owns cash funds and registry items.
type Service struct {
	*infra.Resources
	events    *events.Service
	gifts     *gifts.Service
	guests    *guests.Service
	media     *media.Service
	payments  *payments.Service
	pubsub    *pubsub.Broker
	sprays    *sprays.Service
	inventory *stock.Inventory
}

// NewService creates the service and registers its fulfiller.
func NewService(
	resources *infra.Resources,
	eventsService *events.Service,
	giftsService *gifts.Service,
	guestsService *guests.Service,
	mediaService *media.Service,
	paymentsService *payments.Service,
	broker *pubsub.Broker,
	spraysService *sprays.Service,
) *Service {
	service := &Service{
		Resources: resources,
		events:    eventsService,
		gifts:     giftsService,
		guests:    guestsService,
		media:     mediaService,
		payments:  paymentsService,
		pubsub:    broker,
		sprays:    spraysService,
		inventory: stock.NewInventory(resources, itemTable),
	}
	paymentsService.RegisterFulfiller(api.PaymentKindRegistry, service)
	return service
}
