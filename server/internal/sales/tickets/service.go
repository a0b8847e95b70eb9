// Package tickets owns ticket tiers, orders and tickets.
package tickets

import (
	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/infra"
	"ariya/internal/sales/stock"
)

// Service owns ticket tiers, orders and tickets.
type Service struct {
	*infra.Resources
	events    *events.Service
	guests    *guests.Service
	notify    *notify.Service
	payments  *payments.Service
	inventory *stock.Inventory
}

// NewService creates the service and registers its fulfiller and jobs.
func NewService(
	resources *infra.Resources,
	eventsService *events.Service,
	guestsService *guests.Service,
	notifyService *notify.Service,
	paymentsService *payments.Service,
) *Service {
	service := &Service{
		Resources: resources,
		events:    eventsService,
		guests:    guestsService,
		notify:    notifyService,
		payments:  paymentsService,
		inventory: stock.NewInventory(resources, tierTable),
	}
	paymentsService.RegisterFulfiller(api.PaymentKindTicket, service)
	eventsService.RegisterUpdateHandler(service.syncRequirement)
	resources.Jobs.RegisterTask(deliveryTaskName, service.deliverPasses)
	resources.Jobs.RegisterSweep("tickets:deliver-due-passes", service.deliverDuePasses)
	resources.Jobs.RegisterSweep(cancellationSweepName, service.refundCancelledEvents)
	return service
}
