// Package paymentpages serves a payment's status and receipt.
package paymentpages

import (
	"embed"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/finance/payments"
	"ariya/internal/platform/clock"
	"ariya/internal/web/site"
)

//go:embed templates styles static
var files embed.FS

var area = site.NewArea(files)

// Pages holds what the pages call.
type Pages struct {
	Site     site.Site
	Clock    clock.Clock
	Payments *payments.Service
}

// RegisterRoutes adds the pages to router.
func (p Pages) RegisterRoutes(router fiber.Router) {
	area.RegisterAssets(router)
	router.Get("/p/:paymentId", site.UseErrorPage, p.showReceipt(paymentUnconfirmed))
	router.Get("/p/:paymentId/cancel", site.UseErrorPage, p.showReceipt(paymentUnfinished))
	router.Get("/p/:paymentId/return", site.UseErrorPage, p.showPaymentCheck)
}
