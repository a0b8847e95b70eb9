// Package registrypages serves funds, registry items and pledges.
package registrypages

import (
	"embed"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/core/auth"
	"ariya/internal/finance/payments"
	"ariya/internal/gifting/pledges"
	"ariya/internal/gifting/registry"
	"ariya/internal/web/site"
)

//go:embed templates styles static
var files embed.FS

var area = site.NewArea(files)

// Pages holds what the pages call.
type Pages struct {
	Site     site.Site
	Auth     *auth.Service
	Registry *registry.Service
	Pledges  *pledges.Service
	Payments *payments.Service
}

// RegisterRoutes adds the pages to router.
func (p Pages) RegisterRoutes(router fiber.Router) {
	loadDraft := site.NewDraftLoader(p.Payments)
	area.RegisterAssets(router)
	router.Get("/s/:slug/gifts", site.UseErrorPage, p.showRegistry)
	router.Get("/s/:slug/funds/:fundId", site.UseErrorPage, loadDraft, p.showFund)
	router.Post("/s/:slug/funds/:fundId", site.UseErrorPage, loadDraft, p.submitContribution)
	router.Get("/s/:slug/items/:itemId", site.UseErrorPage, loadDraft, p.showItem)
	router.Post("/s/:slug/items/:itemId", site.UseErrorPage, loadDraft, p.Site.NewBuyerVerifier(p.Auth), p.submitPurchase)
	router.Get("/pledge/:token", site.UseErrorPage, loadDraft, p.showPledge)
	router.Post("/pledge/:token", site.UseErrorPage, loadDraft, p.submitPledgePayment)
}
