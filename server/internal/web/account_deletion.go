package web

import (
	"errors"
	"strings"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/apperror"
	"ariya/internal/contact"
	"ariya/internal/httpserver"
)

// deletionForm is the data of the account deletion page.
type deletionForm struct {
	// Step is "contact", "code" or "done".
	Step       string
	Contact    string
	Error      string
	SupportURL string
}

func (p *Pages) registerAccountDeletionRoutes(router fiber.Router) {
	router.Get("/account/delete", p.useErrorPage, func(c fiber.Ctx) error {
		return p.renderDeletionPage(c, deletionForm{Step: "contact"}, nil)
	})
	router.Post("/account/delete", p.useErrorPage, p.sendDeletionCode)
	router.Post("/account/delete/confirm", p.useErrorPage, p.confirmDeletion)
}

func (p *Pages) sendDeletionCode(c fiber.Ctx) error {
	form := deletionForm{Step: "contact", Contact: c.FormValue("contact")}
	destination, err := parseContact(form.Contact)
	if err == nil {
		err = p.Auth.SendCode(c.Context(), destination)
	}
	if err == nil {
		form.Step = "code"
	}
	return p.renderDeletionPage(c, form, err)
}

func (p *Pages) confirmDeletion(c fiber.Ctx) error {
	form := deletionForm{Step: "code", Contact: c.FormValue("contact")}
	destination, err := parseContact(form.Contact)
	if err == nil {
		err = p.Accounts.DeleteAccountByCode(c.Context(), destination, strings.TrimSpace(c.FormValue("code")))
	}
	if err == nil {
		form.Step = "done"
	}
	return p.renderDeletionPage(c, form, err)
}

// renderDeletionPage shows a refusal in err beside the form, and returns any other error.
func (p *Pages) renderDeletionPage(c fiber.Ctx, form deletionForm, err error) error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		status, _ := httpserver.DescribeError(refusal)
		c.Status(status)
		form.Error = refusal.Message
	} else if err != nil {
		return err
	}
	form.SupportURL = p.Config.SupportURL
	return p.renderPage(c, "account_deletion", view{Title: "Delete your Ariya account", Data: form})
}

func parseContact(input string) (contact.Contact, error) {
	if strings.Contains(input, "@") {
		return contact.Parse(nil, &input)
	}
	return contact.Parse(&input, nil)
}
