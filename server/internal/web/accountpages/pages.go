// Package accountpages serves account deletion and unsubscribing.
package accountpages

import (
	"embed"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/core/auth"
	"ariya/internal/core/notify"
	"ariya/internal/management/accounts"
	"ariya/internal/web/site"
)

//go:embed templates
var files embed.FS

var area = site.NewArea(files)

// Pages holds what the pages call.
type Pages struct {
	Site       site.Site
	SupportURL string
	Auth       *auth.Service
	Notify     *notify.Service
	Accounts   *accounts.Service
}

// RegisterRoutes adds the pages to router.
func (p Pages) RegisterRoutes(router fiber.Router) {
	router.Get("/account/delete", site.UseErrorPage, func(c fiber.Ctx) error { return p.renderAccountDeletion(c, accountDeletionPage{}) })
	router.Post("/account/delete", site.UseErrorPage, p.submitAccountDeletion)
	router.Get("/unsubscribe/:token", site.UseErrorPage, p.showUnsubscribe)
	router.Post("/unsubscribe/:token", site.UseErrorPage, p.submitUnsubscribe)
}
