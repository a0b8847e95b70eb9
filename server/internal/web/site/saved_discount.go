package site

import (
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
)

const (
	// discountCookieName holds one event's code, because every request carries it.
	discountCookieName = "discount"
	// savedDiscountLifetime outlasts the wait for an invitation or an approval.
	savedDiscountLifetime = 30 * 24 * time.Hour
)

// SaveDiscount makes this browser remember the token of a discount code. An empty token forgets it.
func (s Site) SaveDiscount(c fiber.Ctx, eventID uuid.UUID, token string) {
	if token != FindSavedDiscount(c, eventID) {
		s.SetCookie(c, Cookie{Name: discountCookieName, Value: eventID.String() + "." + token, Path: "/", Lifetime: savedDiscountLifetime})
	}
}

// FindSavedDiscount returns the token that SaveDiscount stored for eventID, or "".
func FindSavedDiscount(c fiber.Ctx, eventID uuid.UUID) string {
	if token, isForEvent := strings.CutPrefix(c.Cookies(discountCookieName), eventID.String()+"."); isForEvent {
		return token
	}
	return ""
}
