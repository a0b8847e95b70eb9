// Package board streams the celebration board.
package board

import (
	"ariya/internal/events"
	"ariya/internal/gifts"
	"ariya/internal/guests"
	"ariya/internal/infra"
	"ariya/internal/pubsub"
	"ariya/internal/registry"
	"ariya/internal/sprays"
)

// Service streams the celebration board.
type Service struct {
	*infra.Resources
	events   *events.Service
	gifts    *gifts.Service
	guests   *guests.Service
	pubsub   *pubsub.Broker
	registry *registry.Service
	sprays   *sprays.Service
}

// NewService creates the service.
func NewService(
	resources *infra.Resources,
	eventsService *events.Service,
	giftsService *gifts.Service,
	guestsService *guests.Service,
	broker *pubsub.Broker,
	registryService *registry.Service,
	spraysService *sprays.Service,
) *Service {
	return &Service{
		Resources: resources,
		events:    eventsService,
		gifts:     giftsService,
		guests:    guestsService,
		pubsub:    broker,
		registry:  registryService,
		sprays:    spraysService,
	}
}
