// Package boardpages serves the big screen.
package boardpages

import (
	"embed"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"ariya/internal/gifting/board"
	"ariya/internal/gifting/sprays"
	"ariya/internal/web/site"
)

//go:embed templates styles static
var files embed.FS

var area = site.NewArea(files)

// Pages holds what the pages call.
type Pages struct {
	Site   site.Site
	DB     *gorm.DB
	Board  *board.Service
	Sprays *sprays.Service
}

// RegisterRoutes adds the pages to router.
func (p Pages) RegisterRoutes(router fiber.Router) {
	area.RegisterAssets(router)
	router.Get("/b/:token", site.UseErrorPage, p.showBigScreen)
	router.Get("/b/:token/qr-code", p.sendBigScreenQRCode)
}
