package site

import (
	"context"
	"errors"
	"strings"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/core/auth"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/httpserver"
)

// VerificationForm is the data of the "verificationFields" partial, with which a visitor proves
// that a phone number or an email address is theirs. It is posted once without and once with the code.
type VerificationForm struct {
	Contact    string
	IsCodeSent bool
	IsDone     bool
	Error      string
}

// SubmitVerificationForm sends a code, or calls finish with the one that was entered.
// A refusal becomes the form's Error.
func SubmitVerificationForm(
	c fiber.Ctx, authService *auth.Service, finish func(destination contact.Contact, code string) error,
) (VerificationForm, error) {
	code := strings.TrimSpace(c.FormValue("code"))
	form := VerificationForm{Contact: c.FormValue("contact"), IsCodeSent: code != ""}
	err := form.advance(c.Context(), authService, code, finish)
	appError, isAppError := errors.AsType[*apperror.Error](err)
	if !isAppError {
		return form, err
	}
	status, _ := httpserver.DescribeError(appError)
	c.Status(status)
	form.Error = appError.Message
	return form, nil
}

// advance takes the form one step: it sends a code, or passes the submitted one to finish.
func (f *VerificationForm) advance(
	ctx context.Context, authService *auth.Service, code string, finish func(destination contact.Contact, code string) error,
) error {
	destination, err := contact.ParseText("contact", f.Contact)
	if err != nil {
		return err
	}
	if f.IsCodeSent {
		err = finish(destination, code)
		f.IsDone = err == nil
		return err
	}
	err = authService.SendCode(ctx, destination)
	f.IsCodeSent = err == nil
	return err
}
