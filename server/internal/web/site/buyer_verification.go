package site

import (
	"cmp"
	"errors"
	"net/url"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/core/auth"
	"ariya/internal/platform/contact"
	"ariya/internal/sales/orders"
)

const (
	contactCookieName = "contact"
	// verificationMarkerField tells a submission of templates/confirm-buyer.html from one of the order's own form.
	verificationMarkerField = "verifiesBuyer"
)

// buyerVerificationPage is the data of templates/confirm-buyer.html.
type buyerVerificationPage struct {
	VerificationForm
	// OrderFields are posted again with each step, so the last step places the order.
	OrderFields url.Values
}

// NewBuyerVerifier returns the handler that precedes the POST of a form that reserves stock. When the
// order is refused with orders.ErrAddressLimit, it has the buyer verify a contact and then repeats the order.
func (s Site) NewBuyerVerifier(authService *auth.Service) fiber.Handler {
	return func(c fiber.Ctx) (err error) {
		proof := c.Cookies(contactCookieName)
		form := VerificationForm{Contact: cmp.Or(c.FormValue("buyerPhone"), c.FormValue("payerEmail"))}
		if c.FormValue(verificationMarkerField) != "" {
			hasCode := c.FormValue("code") != ""
			form, err = SubmitVerificationForm(c, authService, func(destination contact.Contact, code string) (err error) {
				proof, err = authService.ProveContact(c.Context(), destination, code)
				return err
			})
			if err != nil {
				return err
			}
			for _, name := range []string{verificationMarkerField, "contact", "code"} {
				c.Request().PostArgs().Del(name)
			}
			if !hasCode {
				return s.renderBuyerVerification(c, form)
			}
		}
		if form.IsDone {
			s.SetCookie(c, Cookie{Name: contactCookieName, Value: proof, Path: "/", Lifetime: auth.ContactProofLifetime})
		}

		// The order also runs after a refused code, because a replay has a used code and still gets its checkout.
		c.SetContext(authService.WithContactProof(c.Context(), proof))
		if err := c.Next(); !errors.Is(err, orders.ErrAddressLimit) {
			return err
		}
		return s.renderBuyerVerification(c, form)
	}
}

func (s Site) renderBuyerVerification(c fiber.Ctx, form VerificationForm) error {
	page := buyerVerificationPage{VerificationForm: form, OrderFields: url.Values{}}
	for name, value := range c.Request().PostArgs().All() {
		page.OrderFields.Add(string(name), string(value))
	}
	return s.RenderPage(c, sharedArea, "confirm-buyer", View{Title: "Confirm it’s you", Data: page})
}
