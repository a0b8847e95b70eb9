package accountpages

import (
	"github.com/gofiber/fiber/v3"

	"ariya/internal/web/site"
)

type unsubscribePage struct {
	IsUnsubscribed  bool
	HasResubscribed bool
}

func (p Pages) showUnsubscribe(c fiber.Ctx) error {
	isUnsubscribed, err := p.Notify.IsUnsubscribed(c.Context(), c.Params("token"))
	if err != nil {
		return err
	}
	return p.renderUnsubscribe(c, unsubscribePage{IsUnsubscribed: isUnsubscribed})
}

// submitUnsubscribe also serves a mail provider's one-click request, for which RFC 8058 forbids a redirect.
func (p Pages) submitUnsubscribe(c fiber.Ctx) error {
	isUnsubscribed := c.FormValue("action") != "resubscribe"
	if err := p.Notify.SetUnsubscribed(c.Context(), c.Params("token"), isUnsubscribed); err != nil {
		return err
	}
	return p.renderUnsubscribe(c, unsubscribePage{IsUnsubscribed: isUnsubscribed, HasResubscribed: !isUnsubscribed})
}

func (p Pages) renderUnsubscribe(c fiber.Ctx, page unsubscribePage) error {
	return p.Site.RenderPage(c, area, "unsubscribe", site.View{Title: "Emails from your host", Data: page})
}
