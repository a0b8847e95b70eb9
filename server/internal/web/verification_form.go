package web

import (
	"errors"
	"strings"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/httpserver"
)

// verificationForm is the data of the "verificationFields" partial, with which a visitor proves
// that a phone number or an email address is theirs. It is posted once without and once with the code.
type verificationForm struct {
	Contact    string
	IsCodeSent bool
	IsDone     bool
	Error      string
}

// submitVerificationForm sends a code, or calls finish with the one that was entered.
// A refusal becomes the form's Error.
func (p *Pages) submitVerificationForm(c fiber.Ctx, finish func(destination contact.Contact, code string) error) (verificationForm, error) {
	code := strings.TrimSpace(c.FormValue("code"))
	form := verificationForm{Contact: c.FormValue("contact"), IsCodeSent: code != ""}
	destination, err := parseContact(form.Contact)
	if err == nil && form.IsCodeSent {
		err = finish(destination, code)
		form.IsDone = err == nil
	} else if err == nil {
		err = p.Auth.SendCode(c.Context(), destination)
		form.IsCodeSent = err == nil
	}

	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	if !isRefusal {
		return form, err
	}
	status, _ := httpserver.DescribeError(refusal)
	c.Status(status)
	form.Error = refusal.Message
	return form, nil
}

func parseContact(input string) (contact.Contact, error) {
	if strings.Contains(input, "@") {
		return contact.Parse(nil, &input)
	}
	return contact.Parse(&input, nil)
}
