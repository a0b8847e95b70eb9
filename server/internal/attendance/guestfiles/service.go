// Package guestfiles imports and exports guest lists.
package guestfiles

import (
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/infra"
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
