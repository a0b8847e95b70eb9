// Package cancellation cancels an event across features.
package cancellation

import (
	"ariya/internal/events"
	"ariya/internal/infra"
	"ariya/internal/invitations"
	"ariya/internal/payments"
	"ariya/internal/tickets"
	"ariya/internal/wallet"
)

// Service cancels an event across features.
type Service struct {
	*infra.Resources
	events      *events.Service
	invitations *invitations.Service
	payments    *payments.Service
	tickets     *tickets.Service
	wallet      *wallet.Service
}

// NewService creates the service.
func NewService(
	resources *infra.Resources,
	eventsService *events.Service,
	invitationsService *invitations.Service,
	paymentsService *payments.Service,
	ticketsService *tickets.Service,
	walletService *wallet.Service,
) *Service {
	return &Service{
		Resources:   resources,
		events:      eventsService,
		invitations: invitationsService,
		payments:    paymentsService,
		tickets:     ticketsService,
		wallet:      walletService,
	}
}
