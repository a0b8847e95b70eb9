// Package safety lets users report events and block hosts, and lets an operator act on the reports.
package safety

import (
	"ariya/internal/core/events"
	"ariya/internal/management/cancellation"
	"ariya/internal/platform/infra"
)

// Service records reports and blocks.
type Service struct {
	*infra.Resources
	events       *events.Service
	cancellation *cancellation.Service
}

// NewService creates the service.
func NewService(resources *infra.Resources, eventsService *events.Service, cancellationService *cancellation.Service) *Service {
	return &Service{Resources: resources, events: eventsService, cancellation: cancellationService}
}
