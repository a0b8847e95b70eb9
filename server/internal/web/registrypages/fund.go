package registrypages

import (
	"slices"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/httpserver"
	"ariya/internal/web/site"
)

// fundPage is the data of templates/fund.html.
type fundPage struct {
	site.GiftForm
	Registry registryPage
	Fund     api.Fund
	Amount   amountField
}

// BuildTransferTab returns the data of the "transferTab" partial.
func (f fundPage) BuildTransferTab() site.TransferTab {
	return site.TransferTab{Account: f.Registry.TransferAccount, FundID: &f.Fund.ID, StatusPath: "/registries/" + f.Registry.PublicSlug}
}

func (p Pages) showFund(c fiber.Ctx) error {
	registry, fund, err := p.loadFund(c)
	if err != nil {
		return err
	}
	return p.renderFund(c, registry, fund, api.Error{})
}

func (p Pages) submitContribution(c fiber.Ctx) error {
	registry, fund, err := p.loadFund(c)
	if err != nil {
		return err
	}
	httpserver.SetErrorRenderer(c, func(c fiber.Ctx, apiError api.Error) error { return p.renderFund(c, registry, fund, apiError) })

	amountKobo, err := parseAmountField(c)
	if err != nil {
		return err
	}

	return p.Site.SubmitGift(c, func(idempotencyKey uuid.UUID, giver site.GiverForm) (api.Checkout, error) {
		return p.Registry.CreateContribution(c.Context(), idempotencyKey, api.ContributionInput{
			PublicSlug: registry.PublicSlug, FundID: fund.ID, AmountKobo: amountKobo,
			DisplayName: &giver.DisplayName, Anonymous: &giver.IsAnonymous, Message: &giver.Message, InviteToken: giver.InviteToken,
		})
	})
}

func (p Pages) loadFund(c fiber.Ctx) (registryPage, api.Fund, error) {
	registry, err := p.loadRegistryPage(c)
	if err != nil {
		return registryPage{}, api.Fund{}, err
	}
	fundIndex := slices.IndexFunc(registry.Funds, func(fund api.Fund) bool { return fund.ID.String() == c.Params("fundId") })
	if fundIndex < 0 {
		return registryPage{}, api.Fund{}, apperror.NotFound("fund")
	}
	return registry, registry.Funds[fundIndex], nil
}

func (p Pages) renderFund(c fiber.Ctx, registry registryPage, fund api.Fund, apiError api.Error) error {
	form := site.NewGiftForm(c, apiError)
	return p.Site.RenderPage(c, area, "fund", registry.buildView(fundPage{
		Registry: registry, GiftForm: form, Fund: fund, Amount: newAmountField(c, form, registry.PresetsKobo),
	}))
}
