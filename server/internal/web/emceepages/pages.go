// Package emceepages serves the MC's page.
package emceepages

import (
	"embed"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/etag"

	"ariya/internal/gifting/emcee"
	"ariya/internal/gifting/rounds"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/pubsub"
	"ariya/internal/web/site"
)

//go:embed templates styles static
var files embed.FS

var area = site.NewArea(files)

// Pages holds what the pages call.
type Pages struct {
	Site   site.Site
	Clock  clock.Clock
	Broker *pubsub.Broker
	Emcee  *emcee.Service
	Rounds *rounds.Service
}

// RegisterRoutes adds the pages to router.
func (p Pages) RegisterRoutes(router fiber.Router) {
	area.RegisterAssets(router)
	router.Get("/m/:token", site.UseErrorPage, p.showPage)
	// The tag is weak because the body is compressed after it is hashed.
	router.Get("/m/:token/content", p.newUnchangedPollHandler(), etag.New(etag.Config{Weak: true}), p.sendContent)
	router.Post("/m/:token/marks", useErrorPageForForms, p.submitMarks)
	router.Post("/m/:token/rounds/:roundId/start", useErrorPageForForms, p.newRoundHandler(p.Rounds.StartRound))
	router.Post("/m/:token/rounds/:roundId/end", useErrorPageForForms, p.newRoundHandler(p.Rounds.EndRound))
}
