package web

import (
	"bytes"
	"crypto/rand"
	"embed"
	"fmt"
	"html/template"
	"io/fs"
	"path"
	"strings"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/money"
	"ariya/internal/platform/text"
)

// contentSecurityPolicy has no form-action, which browsers also apply to the redirect to Paystack.
const contentSecurityPolicy = "default-src 'none'; style-src 'nonce-%s'; script-src 'self'; img-src 'self'; " +
	"font-src 'self'; connect-src 'self'; base-uri 'none'; frame-ancestors 'none'"

//go:embed templates styles icons static
var files embed.FS

var pageTemplates = parsePageTemplates()

// view is the data of templates/layout.html. A page's own data is in Data.
type view struct {
	Title string
	// Theme defaults to Ariya's own.
	Theme theme
	// HasLinkPreview adds the Open Graph tags, which show only the title and the cover.
	HasLinkPreview bool
	// IsIndexable allows search engines. It is set only on the pages of public events.
	IsIndexable bool
	Data        any

	// StyleNonce and PublicURL are set by renderPage.
	StyleNonce string
	PublicURL  string
}

// renderPage sends templates/pages/<name>.html inside the layout.
func (p *Pages) renderPage(c fiber.Ctx, name string, page view) error {
	page.StyleNonce, page.PublicURL = rand.Text(), p.Config.PublicURL
	if page.Theme == (theme{}) {
		page.Theme = defaultTheme
	}
	var html bytes.Buffer
	if err := pageTemplates[name].Execute(&html, page); err != nil {
		return fmt.Errorf("render page %s: %w", name, err)
	}
	c.Set(fiber.HeaderContentType, fiber.MIMETextHTMLCharsetUTF8)
	c.Set(fiber.HeaderContentSecurityPolicy, fmt.Sprintf(contentSecurityPolicy, page.StyleNonce))
	if !page.IsIndexable {
		c.Set(fiber.HeaderXRobotsTag, "noindex")
	}
	return c.Send(html.Bytes())
}

// useErrorPage is the first handler of each page route. It shows a returned error as HTML.
func (p *Pages) useErrorPage(c fiber.Ctx) error {
	httpserver.SetErrorRenderer(c, func(c fiber.Ctx, body api.Error) error {
		title := "We couldn’t load this"
		if c.Response().StatusCode() == fiber.StatusNotFound {
			title = "This link doesn’t work"
			body.Message += " Check the link, or ask your host to send it again."
		}
		return p.renderPage(c, "error", view{Title: title, Data: body})
	})
	return c.Next()
}

func parsePageTemplates() map[string]*template.Template {
	layout := template.Must(template.New("layout.html").Funcs(template.FuncMap{
		"buildAssetURL":  buildAssetURL,
		"inlineStyle":    inlineStyle,
		"inlineIcon":     inlineIcon,
		"renderQRCode":   renderQRCode,
		"formatNaira":    money.FormatNaira,
		"formatCount":    text.FormatCount[int],
		"formatDate":     clock.FormatDate,
		"formatTime":     clock.FormatTime,
		"formatDateTime": clock.FormatDateTime,
	}).ParseFS(files, "templates/layout.html", "templates/partials/*.html"))

	pagePaths, err := fs.Glob(files, "templates/pages/*.html")
	if err != nil {
		panic(err)
	}
	templates := map[string]*template.Template{}
	for _, pagePath := range pagePaths {
		name := strings.TrimSuffix(path.Base(pagePath), ".html")
		templates[name] = template.Must(template.Must(layout.Clone()).ParseFS(files, pagePath))
	}
	return templates
}
