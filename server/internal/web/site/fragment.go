package site

import (
	"fmt"
	"strings"

	"github.com/gofiber/fiber/v3"
)

// RenderFragment sends the template blockName of templates/<pageName>.html without the layout, for a script that updates its page.
func (a *Area) RenderFragment(c fiber.Ctx, pageName, blockName string, data any) error {
	var html strings.Builder
	if err := a.templates[pageName].ExecuteTemplate(&html, blockName, data); err != nil {
		return fmt.Errorf("render block %s of page %s: %w", blockName, pageName, err)
	}
	c.Set(fiber.HeaderContentType, fiber.MIMETextHTMLCharsetUTF8)
	c.Set(fiber.HeaderContentSecurityPolicy, "default-src 'none'; frame-ancestors 'none'")
	c.Set(fiber.HeaderXRobotsTag, "noindex")
	return c.SendString(html.String())
}
