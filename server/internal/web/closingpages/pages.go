// Package closingpages serves the printable closing account.
package closingpages

import (
	"embed"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/management/closingaccount"
	"ariya/internal/web/site"
)

//go:embed templates styles
var files embed.FS

var area = site.NewArea(files)

// Pages holds what the pages call.
type Pages struct {
	Site            site.Site
	ClosingAccounts *closingaccount.Service
}

// RegisterRoutes adds the pages to router.
func (p Pages) RegisterRoutes(router fiber.Router) {
	router.Get("/closing-accounts/:token", site.UseErrorPage, p.showClosingAccount)
}
