// Package guests owns guest lists, replies and pass codes.
package guests

import (
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/infra"
)

// Service owns guest lists, replies and pass codes.
type Service struct {
	*infra.Resources
	auth   *auth.Service
	events *events.Service
	notify *notify.Service
}

// NewService creates the service.
func NewService(
	resources *infra.Resources,
	authService *auth.Service,
	eventsService *events.Service,
	notifyService *notify.Service,
) *Service {
	return &Service{
		Resources: resources,
		auth:      authService,
		events:    eventsService,
		notify:    notifyService,
	}
}
