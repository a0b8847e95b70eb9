package site

import (
	"net/url"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
)

const (
	giverCookieName     = "giver"
	giverCookieLifetime = 24 * time.Hour
)

// GiverForm is the data of the giverFields partial.
type GiverForm struct {
	DisplayName string
	IsAnonymous bool
	Message     string
	// Errors maps a request field to the message shown beside it.
	Errors map[string]string
}

// readGiverForm returns the submitted values of the giverFields partial.
func readGiverForm(c fiber.Ctx) GiverForm {
	return GiverForm{
		DisplayName: c.FormValue("displayName"),
		IsAnonymous: c.FormValue("anonymous") != "",
		Message:     c.FormValue("message"),
	}
}

// readRememberedGiver returns the name and anonymity of this browser's previous gift.
func readRememberedGiver(c fiber.Ctx) GiverForm {
	values, _ := url.ParseQuery(c.Cookies(giverCookieName)) // A malformed cookie leaves the form empty.
	return GiverForm{DisplayName: values.Get("displayName"), IsAnonymous: values.Has("anonymous")}
}

func (s Site) rememberGiver(c fiber.Ctx, form GiverForm) {
	values := url.Values{"displayName": {form.DisplayName}}
	if form.IsAnonymous {
		values = url.Values{"anonymous": {"on"}}
	}
	s.SetCookie(c, Cookie{Name: giverCookieName, Value: values.Encode(), Path: "/s", Lifetime: giverCookieLifetime})
}

// GiftForm is the state of a form that starts the checkout of a gift.
type GiftForm struct {
	CheckoutForm
	Giver GiverForm
}

// NewGiftForm returns a form that shows apiError. Its giver is the submitted one, or else this browser's previous one.
func NewGiftForm(c fiber.Ctx, apiError api.Error) GiftForm {
	form := GiftForm{CheckoutForm: NewCheckoutForm(apiError), Giver: readRememberedGiver(c)}
	if c.Method() == fiber.MethodPost {
		form.Giver = readGiverForm(c)
	}
	form.Giver.Errors = form.Errors
	return form
}

// SubmitGift is SubmitCheckout for a GiftForm. It remembers the giver for this browser's next gift.
func (s Site) SubmitGift(c fiber.Ctx, startCheckout func(idempotencyKey uuid.UUID, giver GiverForm) (api.Checkout, error)) error {
	giver := readGiverForm(c)
	err := SubmitCheckout(c, func(idempotencyKey uuid.UUID) (api.Checkout, error) { return startCheckout(idempotencyKey, giver) })
	if err != nil {
		return err
	}
	s.rememberGiver(c, giver)
	return nil
}
