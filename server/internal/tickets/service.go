// Package tickets owns ticket tiers, orders and tickets.
package tickets

import (
	"ariya/internal/events"
	"ariya/internal/guests"
	"ariya/internal/infra"
	"ariya/internal/notify"
	"ariya/internal/payments"
)

// Service owns ticket tiers, orders and tickets.
type Service struct {
	*infra.Resources
	events   *events.Service
	guests   *guests.Service
	notify   *notify.Service
	payments *payments.Service
}

// NewService creates the service.
func NewService(
	resources *infra.Resources,
	eventsService *events.Service,
	guestsService *guests.Service,
	notifyService *notify.Service,
	paymentsService *payments.Service,
) *Service {
	return &Service{
		Resources: resources,
		events:    eventsService,
		guests:    guestsService,
		notify:    notifyService,
		payments:  paymentsService,
	}
}
