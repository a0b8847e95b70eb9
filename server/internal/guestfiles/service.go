// Package guestfiles imports and exports guest lists.
package guestfiles

import (
	"ariya/internal/events"
	"ariya/internal/guests"
	"ariya/internal/infra"
)

// Service imports and exports guest lists.
type Service struct {
	*infra.Resources
	events *events.Service
	guests *guests.Service
}

// NewService creates the service.
func NewService(
	resources *infra.Resources,
	eventsService *events.Service,
	guestsService *guests.Service,
) *Service {
	return &Service{
		Resources: resources,
		events:    eventsService,
		guests:    guestsService,
	}
}
