package spraypages

import (
	"cmp"
	"slices"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/money"
	"ariya/internal/web/site"
)

// sprayPage is the data of templates/spray.html.
type sprayPage struct {
	api.SprayPage
	site.GiftForm
	event      events.Event
	PublicSlug string
	Presets    []sprayPreset
	// SelectedPreset is a formatted amount, and empty while the custom amount is selected.
	SelectedPreset string
	CustomAmount   string
}

type sprayPreset struct {
	Amount    string
	NoteClass string
}

// BuildTransferTab returns the data of the "transferTab" partial.
func (s *sprayPage) BuildTransferTab() site.TransferTab {
	return site.TransferTab{Account: s.TransferAccount, StatusPath: "/spray-pages/" + s.PublicSlug}
}

func (p Pages) showSprayPage(c fiber.Ctx) error {
	page, err := p.loadSprayPage(c)
	if err != nil {
		return err
	}
	if page.LeadFundID != nil && c.Query("general") == "" && !site.HasInput(c) {
		return c.Redirect().To("/s/" + page.PublicSlug + "/funds/" + page.LeadFundID.String())
	}

	if site.HasInput(c) {
		page.readAmount(c)
	} else if len(page.Presets) > 0 {
		page.SelectedPreset = page.Presets[len(page.Presets)/2].Amount
	}
	return p.renderSprayPage(c, page, api.Error{})
}

func (p Pages) submitSpray(c fiber.Ctx) error {
	page, err := p.loadSprayPage(c)
	if err != nil {
		return err
	}
	page.readAmount(c)
	httpserver.SetErrorRenderer(c, func(c fiber.Ctx, apiError api.Error) error { return p.renderSprayPage(c, page, apiError) })

	amountKobo, err := money.ParseNaira("amountKobo", cmp.Or(page.SelectedPreset, page.CustomAmount))
	if err != nil {
		return err
	}
	return p.Site.SubmitGift(c, func(idempotencyKey uuid.UUID, giver site.GiverForm) (api.Checkout, error) {
		return p.Sprays.StartSpray(c.Context(), idempotencyKey, api.SprayInput{
			PublicSlug: page.PublicSlug, AmountKobo: amountKobo,
			DisplayName: &giver.DisplayName, Anonymous: &giver.IsAnonymous, Message: &giver.Message, InviteToken: giver.InviteToken,
		})
	})
}

func (p Pages) loadSprayPage(c fiber.Ctx) (*sprayPage, error) {
	config, event, err := p.Sprays.GetConfigBySlug(p.DB.WithContext(c.Context()), c.Params("slug"))
	if err != nil {
		return nil, err
	}
	details, err := p.Sprays.BuildSprayPage(c.Context(), config, event)
	presets := database.MapRows(details.PresetsKobo, func(amountKobo int64) sprayPreset {
		return sprayPreset{Amount: money.FormatNaira(amountKobo), NoteClass: selectNoteClass(amountKobo)}
	})
	return &sprayPage{SprayPage: details, event: event, PublicSlug: config.PublicSlug, Presets: presets}, err
}

func (p Pages) renderSprayPage(c fiber.Ctx, page *sprayPage, apiError api.Error) error {
	page.GiftForm = site.NewGiftForm(c, apiError)
	title := "Spray " + page.event.Title
	if page.Event.GiftStyle == api.GiftStyleCalm {
		title = "Give to " + page.event.Title
	}
	return p.Site.RenderPage(c, area, "spray", site.View{
		Title: title, Theme: site.NewTheme(page.event), PreviewDescription: "Send a cash gift from your phone. No app needed.", Data: page,
	})
}

func (s *sprayPage) readAmount(c fiber.Ctx) {
	s.SelectedPreset, s.CustomAmount = site.ReadField(c, "preset"), site.ReadField(c, "amount")
	// A preset that the host has removed since the page loaded stays as the custom amount.
	isOffered := slices.ContainsFunc(s.Presets, func(preset sprayPreset) bool { return preset.Amount == s.SelectedPreset })
	if s.SelectedPreset != "" && !isOffered {
		s.SelectedPreset, s.CustomAmount = "", s.SelectedPreset
	}
}
