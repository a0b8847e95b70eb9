package registrypages

import (
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/pledges"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/money"
	"ariya/internal/web/site"
)

// pledgePage is the data of templates/pledge.html.
type pledgePage struct {
	site.GiftForm
	pledges.Link
	Amount amountField
	// MaxKobo is the most that one payment can be.
	MaxKobo int64
}

func (p Pages) showPledge(c fiber.Ctx) error {
	link, err := p.Pledges.GetLink(c.Context(), c.Params("token"))
	if err != nil {
		return err
	}
	return p.renderPledge(c, link, api.Error{})
}

func (p Pages) submitPledgePayment(c fiber.Ctx) error {
	link, err := p.Pledges.GetLink(c.Context(), c.Params("token"))
	if err != nil {
		return err
	}
	httpserver.SetErrorRenderer(c, func(c fiber.Ctx, apiError api.Error) error { return p.renderPledge(c, link, apiError) })

	amountKobo, err := parseAmountField(c)
	if err != nil {
		return err
	}
	return p.Site.SubmitGift(c, func(idempotencyKey uuid.UUID, giver site.GiverForm) (api.Checkout, error) {
		return p.Pledges.StartPayment(c.Context(), link, idempotencyKey, pledges.PaymentInput{
			AmountKobo: amountKobo, Giver: gifts.GiverInput{DisplayName: &giver.DisplayName, Anonymous: &giver.IsAnonymous, Message: &giver.Message},
		})
	})
}

func (p Pages) renderPledge(c fiber.Ctx, link pledges.Link, apiError api.Error) error {
	form := site.NewGiftForm(c, apiError)
	form.Giver.IsKnownToHost = true
	amount := newAmountField(c, form, listPledgePresets(link.Pledge.BalanceKobo))
	if !site.HasInput(c) {
		form.Giver.DisplayName, amount.SelectedPreset = gifts.FitName(link.Pledge.DisplayName), money.FormatNaira(amount.PresetsKobo[0])
	}
	return p.Site.RenderPage(c, area, "pledge", site.View{
		Title: "Your pledge to " + link.Event.Title, Theme: site.NewTheme(link.Event), PreviewDescription: "Pay all or part of it. No app needed.",
		Data: pledgePage{GiftForm: form, Link: link, Amount: amount, MaxKobo: gifts.MaxContributionKobo},
	})
}

// listPledgePresets suggests as much of balanceKobo as one payment takes, then round parts of that.
func listPledgePresets(balanceKobo int64) []int64 {
	const stepKobo = gifts.MinContributionKobo
	largestKobo := min(max(balanceKobo, gifts.MinContributionKobo), gifts.MaxContributionKobo)
	presetsKobo := []int64{largestKobo}
	for _, divisor := range []int64{2, 4, 10} {
		partKobo := largestKobo / divisor / stepKobo * stepKobo
		if partKobo > 0 && partKobo < presetsKobo[len(presetsKobo)-1] {
			presetsKobo = append(presetsKobo, partKobo)
		}
	}
	return presetsKobo
}
