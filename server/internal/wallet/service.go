// Package wallet owns the ledger, settlements, bank accounts and payouts.
package wallet

import (
	"ariya/internal/events"
	"ariya/internal/infra"
	"ariya/internal/notify"
	"ariya/internal/paystack"
)

// Service owns the ledger, settlements, bank accounts and payouts.
type Service struct {
	*infra.Resources
	events   *events.Service
	notify   *notify.Service
	paystack *paystack.Client
}

// NewService creates the service.
func NewService(
	resources *infra.Resources,
	eventsService *events.Service,
	notifyService *notify.Service,
	paystackClient *paystack.Client,
) *Service {
	return &Service{
		Resources: resources,
		events:    eventsService,
		notify:    notifyService,
		paystack:  paystackClient,
	}
}
