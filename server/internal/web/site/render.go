package site

import (
	"crypto/rand"
	"fmt"
	"strings"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/httpserver"
)

// contentSecurityPolicy has no form-action, which browsers also apply to the redirect to Paystack.
const contentSecurityPolicy = "default-src 'none'; style-src 'nonce-%s'; script-src 'self'; img-src 'self'; " +
	"font-src 'self'; connect-src 'self'; base-uri 'none'; frame-ancestors 'none'"

// View is the data of templates/partials/layout.html. A page's own data is in Data.
type View struct {
	Title string
	// Theme defaults to Ariya's own.
	Theme Theme
	// PreviewDescription gives the page a link preview, with Title and the cover. Everyone in a chat
	// sees it, so it names no guest and no venue.
	PreviewDescription string
	// IsIndexable allows search engines. It is set only on the pages of public events.
	IsIndexable bool
	Data        any

	// StyleNonce, PublicURL and Path are set by RenderPage.
	StyleNonce string
	PublicURL  string
	Path       string
}

// DescribeDates returns the PreviewDescription of a page that invites to an event.
func DescribeDates(dates events.Dates) string {
	return "Join us on " + dates.FormatLong() + "."
}

// RenderPage sends templates/<name>.html of area inside the layout.
func (s Site) RenderPage(c fiber.Ctx, area *Area, name string, page View) error {
	page.StyleNonce, page.PublicURL, page.Path = rand.Text(), s.PublicURL, c.Path()
	if page.Theme == (Theme{}) {
		page.Theme = defaultTheme
	}
	var html strings.Builder
	if err := area.templates[name].Execute(&html, page); err != nil {
		return fmt.Errorf("render page %s: %w", name, err)
	}
	c.Set(fiber.HeaderContentType, fiber.MIMETextHTMLCharsetUTF8)
	c.Set(fiber.HeaderContentSecurityPolicy, fmt.Sprintf(contentSecurityPolicy, page.StyleNonce))
	if !page.IsIndexable {
		c.Set(fiber.HeaderXRobotsTag, "noindex")
	}
	return c.SendString(resolveStyleTokens(html.String(), page.Theme))
}

// UseErrorPage is the first handler of each page route. It shows a returned error as HTML.
func UseErrorPage(c fiber.Ctx) error {
	httpserver.SetErrorRenderer(c, func(c fiber.Ctx, body api.Error) error {
		title := "We couldn’t load this"
		switch c.Response().StatusCode() {
		case fiber.StatusConflict:
			title = "That isn’t possible now"
		case fiber.StatusNotFound:
			title = "This link doesn’t work"
			body.Message += " Check the link, or ask your host to send it again."
		}
		return Site{}.RenderPage(c, sharedArea, "error", View{Title: title, Data: body})
	})
	return c.Next()
}
