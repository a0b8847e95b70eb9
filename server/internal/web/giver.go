package web

import (
	"net/url"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
)

const (
	giverCookieName     = "giver"
	giverCookieLifetime = 24 * time.Hour
)

// giverForm is the data of the giverFields partial.
type giverForm struct {
	DisplayName string
	IsAnonymous bool
	Message     string
	// Errors maps a request field to the message shown beside it.
	Errors map[string]string
}

// readGiverForm returns the submitted values of the giverFields partial.
func readGiverForm(c fiber.Ctx) giverForm {
	return giverForm{
		DisplayName: c.FormValue("displayName"),
		IsAnonymous: c.FormValue("anonymous") != "",
		Message:     c.FormValue("message"),
	}
}

// readRememberedGiver returns the name and anonymity of this browser's previous gift.
func readRememberedGiver(c fiber.Ctx) giverForm {
	values, _ := url.ParseQuery(c.Cookies(giverCookieName)) // A malformed cookie leaves the form empty.
	return giverForm{DisplayName: values.Get("displayName"), IsAnonymous: values.Has("anonymous")}
}

func (p *Pages) rememberGiver(c fiber.Ctx, form giverForm) {
	values := url.Values{"displayName": {form.DisplayName}}
	if form.IsAnonymous {
		values = url.Values{"anonymous": {"on"}}
	}
	c.Cookie(&fiber.Cookie{
		Name:     giverCookieName,
		Value:    values.Encode(),
		Path:     "/s",
		MaxAge:   int(giverCookieLifetime.Seconds()),
		HTTPOnly: true,
		Secure:   strings.HasPrefix(p.Config.PublicURL, "https:"),
		SameSite: fiber.CookieSameSiteLaxMode,
	})
}
