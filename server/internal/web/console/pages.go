// Package console serves the operator console.
package console

import (
	"embed"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/statements"
	"ariya/internal/management/operator"
	"ariya/internal/platform/clock"
	"ariya/internal/web/site"
)

//go:embed templates styles
var files embed.FS

var area = site.NewArea(files)

// Pages holds what the pages call.
type Pages struct {
	Site       site.Site
	DB         *gorm.DB
	Clock      clock.Clock
	Auth       *auth.Service
	Events     *events.Service
	Payments   *payments.Service
	Statements *statements.Service
	Operator   *operator.Service
}

// RegisterRoutes adds the pages to router.
func (p Pages) RegisterRoutes(router fiber.Router) {
	console := router.Group(operator.ConsolePath, site.UseErrorPage, refuseCrossOriginPost)
	console.Get("/sign-in", func(c fiber.Ctx) error { return p.renderSignIn(c, site.VerificationForm{}) })
	console.Post("/sign-in", p.submitSignIn)

	console.Use(p.requireSession)
	console.Get("", p.showSearch)
	console.Post("/sign-out", p.signOut)
	console.Get("/events/:eventId", p.showEvent)
	console.Post("/events/:eventId", p.submitAction)
	console.Get("/transfers", p.showTransfers)
	console.Post("/transfers/:transferId", p.submitResolution)
}
