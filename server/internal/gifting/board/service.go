// Package board streams the celebration board.
package board

import (
	"ariya/internal/core/events"
	"ariya/internal/gifting/sprays"
	"ariya/internal/platform/infra"
	"ariya/internal/platform/pubsub"
)

// Service streams the celebration board.
type Service struct {
	*infra.Resources
	events *events.Service
	sprays *sprays.Service
	hub    *hub
}

// NewService creates the service and subscribes it to the broker.
func NewService(resources *infra.Resources, eventsService *events.Service, broker *pubsub.Broker, spraysService *sprays.Service) *Service {
	service := &Service{Resources: resources, events: eventsService, sprays: spraysService}
	service.hub = newHub(service)
	broker.Subscribe(service.hub.handleNotification)
	return service
}
