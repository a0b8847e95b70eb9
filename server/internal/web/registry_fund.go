package web

import (
	"cmp"
	"slices"
	"strings"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/money"
)

// fundPage is the data of templates/pages/fund.html.
type fundPage struct {
	giftForm
	Fund fundCard
	// SelectedPreset is a formatted amount. A typed CustomAmount replaces it.
	SelectedPreset string
	CustomAmount   string
}

func (p *Pages) showFund(c fiber.Ctx) error {
	registry, fund, err := p.loadFund(c)
	if err != nil {
		return err
	}
	return p.renderFund(c, registry, fund, api.Error{})
}

func (p *Pages) submitContribution(c fiber.Ctx) error {
	registry, fund, err := p.loadFund(c)
	if err != nil {
		return err
	}
	httpserver.SetErrorRenderer(c, func(c fiber.Ctx, refusal api.Error) error { return p.renderFund(c, registry, fund, refusal) })

	amountKobo, err := money.ParseNaira("amountKobo", cmp.Or(strings.TrimSpace(c.FormValue("amount")), c.FormValue("preset")))
	if err != nil {
		return err
	}
	giver := readGiverForm(c)
	return submitCheckout(c, func(idempotencyKey uuid.UUID) (api.Checkout, error) {
		checkout, err := p.Registry.CreateContribution(c.Context(), idempotencyKey, api.ContributionInput{
			PublicSlug: registry.PublicSlug, FundID: fund.ID, AmountKobo: amountKobo,
			DisplayName: &giver.DisplayName, Anonymous: &giver.IsAnonymous, Message: &giver.Message,
		})
		if err == nil {
			p.rememberGiver(c, giver)
		}
		return checkout, err
	})
}

func (p *Pages) loadFund(c fiber.Ctx) (registryPage, fundCard, error) {
	registry, err := p.loadRegistryPage(c)
	if err != nil {
		return registryPage{}, fundCard{}, err
	}
	fundIndex := slices.IndexFunc(registry.FundCards, func(fund fundCard) bool { return fund.ID.String() == c.Params("fundId") })
	if fundIndex < 0 {
		return registryPage{}, fundCard{}, apperror.NotFound("fund")
	}
	return registry, registry.FundCards[fundIndex], nil
}

func (p *Pages) renderFund(c fiber.Ctx, registry registryPage, fund fundCard, refusal api.Error) error {
	return p.renderPage(c, "fund", registry.buildView(fundPage{
		giftForm: newGiftForm(c, registry, refusal), Fund: fund, CustomAmount: c.FormValue("amount"), SelectedPreset: c.FormValue("preset"),
	}))
}
