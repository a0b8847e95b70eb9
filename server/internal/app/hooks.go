package app

import (
	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/finance/payments"
	"ariya/internal/gifting/sprays"
	"ariya/internal/outreach/invitations"
)

// registerHooks connects each package to the packages above it that react to its changes.
func registerHooks(r *resources, s *services) {
	s.notify.OutcomeHandlers = map[string]notify.OutcomeHandler{invitations.MessageKind: s.invitations.RecordDelivery}
	s.events.CreateHooks = []events.Hook{sprays.CreateDefaultConfig}
	s.events.UpdateHooks = []events.Hook{s.tickets.SyncRequirement}
	s.payments.Fulfillers = map[api.PaymentKind]payments.Fulfiller{
		api.PaymentKindSpray:        s.gifts,
		api.PaymentKindContribution: s.gifts,
		api.PaymentKindRegistry:     s.registry,
		api.PaymentKindTicket:       s.tickets,
	}
	r.broker.Subscribe(s.boardHub.HandleNotification)
}
