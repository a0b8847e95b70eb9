// Package cancellation cancels an event across features.
package cancellation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/outreach/invitations"
	"ariya/internal/platform/infra"
	"ariya/internal/sales/tickets"
)

// Service cancels an event across features.
type Service struct {
	*infra.Resources
	events      *events.Service
	invitations *invitations.Service
	tickets     *tickets.Service
}

// NewService creates the service.
func NewService(resources *infra.Resources, eventsService *events.Service, invitationsService *invitations.Service, ticketsService *tickets.Service) *Service {
	return &Service{Resources: resources, events: eventsService, invitations: invitationsService, tickets: ticketsService}
}

// CancelEvent stops checkouts, tells the guests and starts the refunds of the tickets. Gifts stay with the host.
func (s *Service) CancelEvent(ctx context.Context, eventID uuid.UUID) (events.Event, error) {
	var cancelled events.Event
	err := s.RunTransaction(ctx, func(tx *gorm.DB) error {
		previous, err := s.events.LockEvent(tx, eventID)
		if err != nil {
			return err
		}
		cancelled, err = s.events.ChangeStatus(tx, eventID, api.EventStatusCancelled)
		if err != nil || previous.Status == api.EventStatusDraft {
			return err
		}
		s.tickets.RefundEventTickets(tx)
		return s.invitations.AnnounceCancellation(tx, cancelled)
	})
	return cancelled, err
}
