// Package payments runs checkouts, confirms payments and refunds them.
package payments

import (
	"time"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/finance/paystack"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/infra"
)

const (
	// sweepBatchSize is also the number of concurrent calls that one sweep makes to Paystack.
	sweepBatchSize = 8
	// sweepLease hides a claimed row from other sweeps. It outlasts two calls to Paystack.
	sweepLease = 30 * time.Second
)

// Service runs checkouts, confirms payments and refunds them.
type Service struct {
	*infra.Resources
	events     *events.Service
	notify     *notify.Service
	paystack   *paystack.Client
	wallet     *wallet.Service
	fulfillers map[api.PaymentKind]Fulfiller
}

// NewService creates the service and registers its sweeps.
func NewService(
	resources *infra.Resources,
	eventsService *events.Service,
	notifyService *notify.Service,
	paystackClient *paystack.Client,
	walletService *wallet.Service,
) *Service {
	service := &Service{
		Resources:  resources,
		events:     eventsService,
		notify:     notifyService,
		paystack:   paystackClient,
		wallet:     walletService,
		fulfillers: map[api.PaymentKind]Fulfiller{},
	}
	resources.Jobs.RegisterSweep("payments:verify", service.verifyDuePayments)
	resources.Jobs.RegisterSweep("payments:fund-refunds", service.fundAwaitingRefunds)
	resources.Jobs.RegisterSweep(refundSweepName, service.processDueRefunds)
	return service
}
