package eventpages

import "github.com/gofiber/fiber/v3"

// newInvitationRedirect returns a handler that leads to suffix under the event's current spray link,
// which the host can replace while the invitation is open.
func (p Pages) newInvitationRedirect(suffix string) fiber.Handler {
	return func(c fiber.Ctx) error {
		page, err := p.loadInvitationPage(c)
		if err != nil {
			return err
		}
		sprayPath := "/s/" + page.Details.Links.PublicSlug
		p.Site.RememberGuest(c, page.Guest, sprayPath)
		return redirectToGiftPage(c, sprayPath+suffix)
	}
}

// newPublicEventRedirect is newInvitationRedirect for the public page.
func (p Pages) newPublicEventRedirect(suffix string) fiber.Handler {
	return func(c fiber.Ctx) error {
		page, err := p.loadPublicEventPage(c)
		if err != nil {
			return err
		}
		return redirectToGiftPage(c, "/s/"+page.Details.Links.PublicSlug+suffix)
	}
}

// redirectToGiftPage keeps the query that asks for a general gift in place of the lead fund.
func redirectToGiftPage(c fiber.Ctx, path string) error {
	if c.Query("general") != "" {
		path += "?general=1"
	}
	return c.Redirect().To(path)
}
