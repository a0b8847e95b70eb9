package site

import (
	"cmp"
	"net/url"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/text"
)

const (
	giverCookieName      = "giver"
	guestCookieName      = "guest"
	invitationCookieName = "invitation"
	giverCookieLifetime  = 24 * time.Hour
)

// GiverForm is the data of the giverFields partial.
type GiverForm struct {
	DisplayName string
	IsAnonymous bool
	Message     string
	// InviteToken is set by SubmitGift, and is never rendered.
	InviteToken *string
	// IsKnownToHost words IsAnonymous as staying off the board, for a link that identifies its giver.
	IsKnownToHost bool
	// Errors maps a request field to the message shown beside it.
	Errors map[string]string
}

// readGiverForm returns the payer's input in the giverFields partial.
func readGiverForm(c fiber.Ctx) GiverForm {
	return GiverForm{
		DisplayName: ReadField(c, "displayName"),
		IsAnonymous: ReadField(c, "anonymous") != "",
		Message:     ReadField(c, "message"),
	}
}

// readRememberedGiver returns the name and anonymity of this browser's previous gift, or else its invitation's name.
func readRememberedGiver(c fiber.Ctx) GiverForm {
	values, _ := url.ParseQuery(c.Cookies(giverCookieName)) // A malformed cookie leaves the form empty.
	guestName, _ := url.QueryUnescape(c.Cookies(guestCookieName))
	return GiverForm{DisplayName: cmp.Or(values.Get("displayName"), guestName), IsAnonymous: values.Has("anonymous")}
}

// RememberGuest fills the name of guest into this browser's gift forms, and ties its named gifts under sprayPath to guest.
// Cookies keep both out of the URL, which guests share.
func (s Site) RememberGuest(c fiber.Ctx, guest guests.Guest, sprayPath string) {
	s.SetCookie(c, Cookie{Name: guestCookieName, Value: url.QueryEscape(guest.Name), Path: "/s", Lifetime: giverCookieLifetime})
	s.SetCookie(c, Cookie{Name: invitationCookieName, Value: guest.InviteToken, Path: sprayPath, Lifetime: giverCookieLifetime})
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
	form := GiftForm{CheckoutForm: NewCheckoutForm(c, apiError), Giver: readRememberedGiver(c)}
	if HasInput(c) {
		form.Giver = readGiverForm(c)
	}
	form.Giver.Errors = form.Errors
	return form
}

// SubmitGift is SubmitCheckout for a GiftForm. It drops an anonymous giver's name, and remembers the giver for this browser's next gift.
func (s Site) SubmitGift(c fiber.Ctx, startCheckout func(idempotencyKey uuid.UUID, giver GiverForm) (api.Checkout, error)) error {
	giver := readGiverForm(c)
	if giver.IsAnonymous {
		giver.DisplayName = ""
	} else {
		giver.InviteToken = text.ToOptional(c.Cookies(invitationCookieName))
	}
	return s.SubmitCheckout(c, func(idempotencyKey uuid.UUID) (api.Checkout, error) {
		checkout, err := startCheckout(idempotencyKey, giver)
		if err == nil {
			s.rememberGiver(c, giver)
		}
		return checkout, err
	})
}
