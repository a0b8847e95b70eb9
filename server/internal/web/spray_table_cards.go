package web

import (
	"strings"

	"github.com/gofiber/fiber/v3"
)

// tableCardsPage is the data of templates/pages/table-cards.html.
type tableCardsPage struct {
	EventTitle string
	SprayURL   string
	// ShortURL is SprayURL without its scheme, for guests who type it.
	ShortURL string
}

func (p *Pages) showTableCards(c fiber.Ctx) error {
	config, event, err := p.Sprays.VerifyTableCardsLink(c.Context(), c.Params("token"))
	if err != nil {
		return err
	}
	page := tableCardsPage{EventTitle: event.Title, SprayURL: p.Sprays.BuildSprayURL(config)}
	_, page.ShortURL, _ = strings.Cut(page.SprayURL, "://")
	return p.renderPage(c, "table-cards", view{Title: "Table cards for " + event.Title, Theme: newTheme(event), Data: page})
}
