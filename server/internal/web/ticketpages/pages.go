// Package ticketpages serves ticket sales, the passes of an order and the transfer of a ticket.
package ticketpages

import (
	"embed"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/sales/discounts"
	"ariya/internal/sales/tickets"
	"ariya/internal/web/site"
)

//go:embed templates styles
var files embed.FS

var area = site.NewArea(files)

// Pages holds what the pages call.
type Pages struct {
	Site      site.Site
	DB        *gorm.DB
	Auth      *auth.Service
	Events    *events.Service
	Tickets   *tickets.Service
	Discounts *discounts.Service
	Payments  *payments.Service
}

// RegisterRoutes adds the pages to router.
func (p Pages) RegisterRoutes(router fiber.Router) {
	router.Get("/d/:token", site.UseErrorPage, p.openDiscountLink)
	loadDraft := site.NewDraftLoader(p.Payments)
	for _, salesPath := range []string{"/e/:id/tickets", "/i/:token/tickets"} {
		router.Get(salesPath, site.UseErrorPage, p.showTickets)
		router.Get(salesPath+"/:tierId", site.UseErrorPage, loadDraft, p.showOrderSummary)
		router.Post(salesPath+"/:tierId", site.UseErrorPage, loadDraft, p.Site.NewBuyerVerifier(p.Auth), p.submitTicketOrder)
	}
	router.Get("/p/:id/tickets", site.UseErrorPage, p.showTicketOrder)
	router.Get("/i/:token/transfer", site.UseErrorPage, p.showTransfer)
	router.Post("/i/:token/transfer", site.UseErrorPage, p.submitTransfer)
}
