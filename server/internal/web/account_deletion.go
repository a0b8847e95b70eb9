package web

import (
	"github.com/gofiber/fiber/v3"

	"ariya/internal/platform/contact"
)

type accountDeletionPage struct {
	Form       verificationForm
	SupportURL string
}

func (p *Pages) registerAccountDeletionRoutes(router fiber.Router) {
	router.Get("/account/delete", p.useErrorPage, func(c fiber.Ctx) error { return p.renderAccountDeletion(c, verificationForm{}) })
	router.Post("/account/delete", p.useErrorPage, p.submitAccountDeletion)
}

func (p *Pages) submitAccountDeletion(c fiber.Ctx) error {
	form, err := p.submitVerificationForm(c, func(destination contact.Contact, code string) error {
		return p.Accounts.DeleteAccountByCode(c.Context(), destination, code)
	})
	if err != nil {
		return err
	}
	return p.renderAccountDeletion(c, form)
}

func (p *Pages) renderAccountDeletion(c fiber.Ctx, form verificationForm) error {
	page := accountDeletionPage{Form: form, SupportURL: p.Config.SupportURL}
	return p.renderPage(c, "account_deletion", view{Title: "Delete your Ariya account", Data: page})
}
