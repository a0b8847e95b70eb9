// Package registry owns cash funds and registry items.
package registry

import (
	"ariya/internal/api"
	"ariya/internal/events"
	"ariya/internal/gifts"
	"ariya/internal/guests"
	"ariya/internal/infra"
	"ariya/internal/media"
	"ariya/internal/payments"
	"ariya/internal/pubsub"
	"ariya/internal/sprays"
	"ariya/internal/stock"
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
