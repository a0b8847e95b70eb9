// Package invitations connects hosts and guests: invitations, replies, announcements,
// printed access cards, Discover and requests to attend.
package invitations

import (
	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/gifting/sprays"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/infra"
)

// Service sends invitations and announcements, and serves them to guests.
type Service struct {
	*infra.Resources
	auth   *auth.Service
	events *events.Service
	guests *guests.Service
	notify *notify.Service
	sprays *sprays.Service
}

// NewService creates the service and subscribes it to the delivery of invitations.
func NewService(
	resources *infra.Resources,
	authService *auth.Service,
	eventsService *events.Service,
	guestsService *guests.Service,
	notifyService *notify.Service,
	spraysService *sprays.Service,
) *Service {
	service := &Service{
		Resources: resources,
		auth:      authService,
		events:    eventsService,
		guests:    guestsService,
		notify:    notifyService,
		sprays:    spraysService,
	}
	notifyService.RegisterOutcomeHandler(invitationKind, service.recordDelivery)
	return service
}

// checkEventOpen refuses an event that is not published or live.
func checkEventOpen(event events.Event) error {
	switch event.Status {
	case api.EventStatusDraft:
		return apperror.Conflict("event_draft", "Publish your event first. Guests can’t open a draft.")
	case api.EventStatusCancelled:
		return apperror.Conflict("event_cancelled", "This event was cancelled.")
	case api.EventStatusEnded:
		return apperror.Conflict("event_ended", "This event has ended.")
	default:
		return nil
	}
}
