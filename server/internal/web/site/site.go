// Package site holds what the guest pages share: the layout, the theme, assets and form helpers.
// The pages need no app, no sign-in and no JavaScript, and call the same services as the JSON API.
package site

import (
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
)

// Site is the deployment that serves the pages.
type Site struct{ PublicURL string }

// Cookie is a cookie that scripts cannot read and that other sites cannot post.
type Cookie struct {
	Name, Value, Path string
	Lifetime          time.Duration
}

// SetCookie adds cookie to the response.
func (s Site) SetCookie(c fiber.Ctx, cookie Cookie) {
	c.Cookie(&fiber.Cookie{
		Name:     cookie.Name,
		Value:    cookie.Value,
		Path:     cookie.Path,
		MaxAge:   int(cookie.Lifetime.Seconds()),
		HTTPOnly: true,
		Secure:   strings.HasPrefix(s.PublicURL, "https:"),
		SameSite: fiber.CookieSameSiteLaxMode,
	})
}
