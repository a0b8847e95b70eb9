package console

import (
	"crypto/hmac"
	"net/url"
	"path"
	"strings"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/management/operator"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/web/site"
)

const (
	sessionCookieName = "operator_session"
	signInPath        = operator.ConsolePath + "/sign-in"
)

var errForgedRequest = apperror.Forbidden("This form didn’t come from your console session. Reload the page and try again.")

type sessionKey struct{}

// refuseCrossOriginPost also protects the sign-in form, which has no session and so no CSRF token.
func refuseCrossOriginPost(c fiber.Ctx) error {
	if c.Method() == fiber.MethodPost && c.Get("Sec-Fetch-Site", "same-origin") != "same-origin" {
		return errForgedRequest
	}
	return c.Next()
}

// requireSession redirects a visitor without a session to the sign-in page, and refuses a post without the session's CSRF token.
func (p Pages) requireSession(c fiber.Ctx) error {
	session, isFound, err := p.Operator.FindSession(c.Context(), c.Cookies(sessionCookieName))
	if err != nil {
		return err
	}
	if !isFound {
		return c.Redirect().To(signInPath + "?next=" + url.QueryEscape(c.Path()))
	}
	if c.Method() == fiber.MethodPost && !hmac.Equal([]byte(c.FormValue("csrfToken")), []byte(session.CSRFToken)) {
		return errForgedRequest
	}
	c.Locals(sessionKey{}, session)
	return c.Next()
}

func getSession(c fiber.Ctx) operator.Session {
	return c.Locals(sessionKey{}).(operator.Session)
}

func (p Pages) submitSignIn(c fiber.Ctx) error {
	var token string
	form, err := site.SubmitVerificationForm(c, p.Auth, func(destination contact.Contact, code string) (err error) {
		token, err = p.Operator.SignIn(c.Context(), destination, code)
		return err
	})
	if err != nil {
		return err
	}
	if !form.IsDone {
		return p.renderSignIn(c, form)
	}
	p.Site.SetCookie(c, site.Cookie{Name: sessionCookieName, Value: token, Path: operator.ConsolePath, Lifetime: operator.SessionLifetime})
	return c.Redirect().To(resolveNextPath(c.Query("next")))
}

// resolveNextPath takes only a known page or an event id from requestedPath, so a link cannot redirect to another site.
func resolveNextPath(requestedPath string) string {
	if strings.HasPrefix(requestedPath, operator.TransfersPath) {
		return operator.TransfersPath
	}
	if eventID, err := uuid.Parse(path.Base(requestedPath)); err == nil {
		return operator.BuildEventPath(eventID)
	}
	return operator.ConsolePath
}

func (p Pages) renderSignIn(c fiber.Ctx, form site.VerificationForm) error {
	return p.Site.RenderPage(c, area, "sign-in", site.View{Title: "Operator console", Data: form})
}

func (p Pages) signOut(c fiber.Ctx) error {
	if err := p.Operator.SignOut(c.Context(), getSession(c).Email); err != nil {
		return err
	}
	return c.Redirect().To(signInPath)
}
