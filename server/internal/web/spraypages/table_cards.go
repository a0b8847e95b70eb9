package spraypages

import (
	"strings"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/web/site"
)

// tableCardsPage is the data of templates/table-cards.html.
type tableCardsPage struct {
	EventTitle string
	GiftStyle  api.GiftStyle
	SprayURL   string
	// ShortURL is SprayURL without its scheme, for guests who type it.
	ShortURL        string
	TransferAccount *api.TransferDetails
}

func (p Pages) showTableCards(c fiber.Ctx) error {
	config, event, err := p.Sprays.VerifyTableCardsLink(c.Context(), c.Params("token"))
	if err != nil {
		return err
	}
	page := tableCardsPage{EventTitle: event.Title, GiftStyle: config.GetGiftStyle(event), SprayURL: p.Sprays.BuildSprayURL(config)}
	if page.TransferAccount, err = p.Sprays.FindSprayTransferDetails(c.Context(), config, event); err != nil {
		return err
	}
	_, page.ShortURL, _ = strings.Cut(page.SprayURL, "://")
	return p.Site.RenderPage(c, area, "table-cards", site.View{Title: "Table cards for " + event.Title, Theme: site.NewTheme(event), Data: page})
}
