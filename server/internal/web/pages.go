// Package web serves the guest pages, which need no app, no sign-in and no JavaScript.
// They call the same services as the JSON API.
package web

import (
	"github.com/gofiber/fiber/v3"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/gifting/board"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/registry"
	"ariya/internal/gifting/sprays"
	"ariya/internal/management/accounts"
	"ariya/internal/outreach/invitations"
	"ariya/internal/platform/infra"
	"ariya/internal/sales/tickets"
)

// Pages holds the services that the pages call.
type Pages struct {
	*infra.Resources
	Auth        *auth.Service
	Events      *events.Service
	Guests      *guests.Service
	Invitations *invitations.Service
	Payments    *payments.Service
	Gifts       *gifts.Service
	Sprays      *sprays.Service
	Tickets     *tickets.Service
	Registry    *registry.Service
	Board       *board.Service
	Accounts    *accounts.Service
}

// RegisterRoutes adds every page and asset to router.
func (p *Pages) RegisterRoutes(router fiber.Router) {
	registerAssetRoutes(router)
	p.registerInvitationRoutes(router)
	p.registerPaymentRoutes(router)
	p.registerSprayRoutes(router)
	p.registerBigScreenRoutes(router)
	p.registerTicketRoutes(router)
	p.registerRegistryRoutes(router)
	p.registerAccountDeletionRoutes(router)
	p.registerAppLinkRoutes(router)
}
