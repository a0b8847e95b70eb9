// Package payments runs checkouts, confirms payments and refunds them.
package payments

import (
	"ariya/internal/events"
	"ariya/internal/infra"
	"ariya/internal/notify"
	"ariya/internal/paystack"
	"ariya/internal/wallet"
)

// Service runs checkouts, confirms payments and refunds them.
type Service struct {
	*infra.Resources
	events   *events.Service
	notify   *notify.Service
	paystack *paystack.Client
	wallet   *wallet.Service
}

// NewService creates the service.
func NewService(
	resources *infra.Resources,
	eventsService *events.Service,
	notifyService *notify.Service,
	paystackClient *paystack.Client,
	walletService *wallet.Service,
) *Service {
	return &Service{
		Resources: resources,
		events:    eventsService,
		notify:    notifyService,
		paystack:  paystackClient,
		wallet:    walletService,
	}
}
