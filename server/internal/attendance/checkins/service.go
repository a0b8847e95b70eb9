// Package checkins records scans and serves the scanner list.
package checkins

import (
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/infra"
)

// Service records scans and serves the scanner list.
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
