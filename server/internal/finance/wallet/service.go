// Package wallet owns the ledger, settlements, bank accounts and payouts.
package wallet

import (
	"sync/atomic"

	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/finance/paystack"
	"ariya/internal/platform/infra"
)

// Service owns the ledger, settlements, bank accounts and payouts.
type Service struct {
	*infra.Resources
	events   *events.Service
	notify   *notify.Service
	paystack *paystack.Client

	cachedBanks atomic.Pointer[bankList]
}

// NewService creates the service and registers its settlement and payout jobs.
func NewService(
	resources *infra.Resources,
	eventsService *events.Service,
	notifyService *notify.Service,
	paystackClient *paystack.Client,
) *Service {
	service := &Service{
		Resources: resources,
		events:    eventsService,
		notify:    notifyService,
		paystack:  paystackClient,
	}
	resources.Jobs.RegisterSweep("wallet:poll-settlements", service.pollSettlements)
	resources.Jobs.RegisterSweep("wallet:check-payouts", service.checkDuePayouts)
	resources.Jobs.RegisterTask(payoutTaskName, service.checkPayout)
	return service
}
