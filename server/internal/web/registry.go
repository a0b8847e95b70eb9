package web

import (
	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// registryPage is the data of templates/pages/registry.html.
type registryPage struct {
	api.Registry
	FundCards []fundCard
	theme     theme
}

// fundCard is the data of the fundHero partial.
type fundCard struct {
	api.Fund
	// Percentage is rounded down, and passes 100 with the goal.
	Percentage int64
}

func (p *Pages) registerRegistryRoutes(router fiber.Router) {
	router.Get("/s/:slug/gifts", p.useErrorPage, p.showRegistry)
	router.Get("/s/:slug/funds/:fundId", p.useErrorPage, p.showFund)
	router.Post("/s/:slug/funds/:fundId", p.useErrorPage, p.submitContribution)
	router.Get("/s/:slug/items/:itemId", p.useErrorPage, p.showItem)
	router.Post("/s/:slug/items/:itemId", p.useErrorPage, p.submitPurchase)
}

func (p *Pages) showRegistry(c fiber.Ctx) error {
	page, err := p.loadRegistryPage(c)
	if err != nil {
		return err
	}
	return p.renderPage(c, "registry", page.buildView(page))
}

func (p *Pages) loadRegistryPage(c fiber.Ctx) (registryPage, error) {
	registry, event, err := p.Registry.GetPublicRegistry(c.Context(), c.Params("slug"))
	if err != nil {
		return registryPage{}, err
	}
	fundCards := database.MapRows(registry.Funds, func(fund api.Fund) fundCard {
		return fundCard{Fund: fund, Percentage: fund.RaisedKobo * 100 / fund.GoalKobo}
	})
	return registryPage{Registry: registry, FundCards: fundCards, theme: newTheme(event)}, nil
}

func (r registryPage) buildView(data any) view {
	return view{Title: "Gifts for " + r.Title, Theme: r.theme, HasLinkPreview: true, Data: data}
}

// giftForm is the data that the fund page and the item page share.
type giftForm struct {
	checkoutForm
	Registry registryPage
	Giver    giverForm
}

func newGiftForm(c fiber.Ctx, registry registryPage, refusal api.Error) giftForm {
	form := giftForm{checkoutForm: newCheckoutForm(refusal), Registry: registry, Giver: readRememberedGiver(c)}
	if c.Method() == fiber.MethodPost {
		form.Giver = readGiverForm(c)
	}
	form.Giver.Errors = form.Errors
	return form
}
