// Package spraypages serves the spray form, the notes and the table cards.
package spraypages

import (
	"embed"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"ariya/internal/finance/payments"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/sprays"
	"ariya/internal/web/site"
)

//go:embed templates styles static
var files embed.FS

var area = site.NewArea(files)

// Pages holds what the pages call.
type Pages struct {
	Site     site.Site
	DB       *gorm.DB
	Gifts    *gifts.Service
	Sprays   *sprays.Service
	Payments *payments.Service
}

// RegisterRoutes adds the pages to router.
func (p Pages) RegisterRoutes(router fiber.Router) {
	loadDraft := site.NewDraftLoader(p.Payments)
	area.RegisterAssets(router)
	router.Get("/s/:slug", site.UseErrorPage, loadDraft, p.showSprayPage)
	router.Post("/s/:slug", site.UseErrorPage, loadDraft, p.submitSpray)
	router.Get("/p/:id/notes", site.UseErrorPage, p.showNotes)
	router.Post("/p/:id/notes", site.UseErrorPage, p.submitNotes)
	router.Get("/table-cards/:token", site.UseErrorPage, p.showTableCards)
}
