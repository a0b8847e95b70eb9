package accountpages

import (
	"github.com/gofiber/fiber/v3"

	"ariya/internal/platform/contact"
	"ariya/internal/web/site"
)

type accountDeletionPage struct {
	Form site.VerificationForm
	// HadAccount tells, once Form is done, whether an account was deleted.
	HadAccount bool
	SupportURL string
}

func (p Pages) submitAccountDeletion(c fiber.Ctx) error {
	var hadAccount bool
	form, err := site.SubmitVerificationForm(c, p.Auth, func(destination contact.Contact, code string) (err error) {
		hadAccount, err = p.Accounts.DeleteAccountByCode(c.Context(), destination, code)
		return err
	})
	if err != nil {
		return err
	}
	return p.renderAccountDeletion(c, accountDeletionPage{Form: form, HadAccount: hadAccount})
}

func (p Pages) renderAccountDeletion(c fiber.Ctx, page accountDeletionPage) error {
	page.SupportURL = p.SupportURL
	return p.Site.RenderPage(c, area, "account-deletion", site.View{Title: "Delete your Ariya account", Data: page})
}
