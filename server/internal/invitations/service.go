// Package invitations sends invitations and announcements to guests.
package invitations

import (
	"ariya/internal/events"
	"ariya/internal/guests"
	"ariya/internal/infra"
	"ariya/internal/notify"
)

// Service sends invitations and announcements to guests.
type Service struct {
	*infra.Resources
	events *events.Service
	guests *guests.Service
	notify *notify.Service
}

// NewService creates the service.
func NewService(
	resources *infra.Resources,
	eventsService *events.Service,
	guestsService *guests.Service,
	notifyService *notify.Service,
) *Service {
	return &Service{
		Resources: resources,
		events:    eventsService,
		guests:    guestsService,
		notify:    notifyService,
	}
}
