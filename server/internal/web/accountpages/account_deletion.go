package accountpages

import (
	"github.com/gofiber/fiber/v3"

	"ariya/internal/platform/contact"
	"ariya/internal/web/site"
)

type accountDeletionPage struct {
	Form       site.VerificationForm
	SupportURL string
}

func (p Pages) submitAccountDeletion(c fiber.Ctx) error {
	form, err := site.SubmitVerificationForm(c, p.Auth, func(destination contact.Contact, code string) error {
		return p.Accounts.DeleteAccountByCode(c.Context(), destination, code)
	})
	if err != nil {
		return err
	}
	return p.renderAccountDeletion(c, form)
}

func (p Pages) renderAccountDeletion(c fiber.Ctx, form site.VerificationForm) error {
	page := accountDeletionPage{Form: form, SupportURL: p.SupportURL}
	return p.Site.RenderPage(c, area, "account-deletion", site.View{Title: "Delete your Ariya account", Data: page})
}
