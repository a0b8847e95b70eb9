package web

import (
	"cmp"
	"slices"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/money"
)

// sprayPage is the data of templates/pages/spray.html.
type sprayPage struct {
	api.SprayPage
	event          events.Event
	PublicSlug     string
	Presets        []sprayPreset
	IdempotencyKey uuid.UUID

	// SelectedPreset is a formatted amount, and empty while the custom amount is selected.
	SelectedPreset string
	CustomAmount   string
	Giver          giverForm
	// FormError is a refusal that belongs to no field.
	FormError string
}

type sprayPreset struct {
	Amount    string
	NoteClass string
}

func (p *Pages) registerSprayRoutes(router fiber.Router) {
	router.Get("/s/:slug", p.useErrorPage, p.showSprayPage)
	router.Post("/s/:slug", p.useErrorPage, p.submitSpray)
	router.Get("/p/:id/notes", p.useErrorPage, p.showNotes)
	router.Post("/p/:id/notes", p.useErrorPage, p.submitNotes)
	router.Get("/table-cards/:token", p.useErrorPage, p.showTableCards)
}

func (p *Pages) showSprayPage(c fiber.Ctx) error {
	page, err := p.loadSprayPage(c)
	if err != nil {
		return err
	}
	page.Giver = readRememberedGiver(c)
	if len(page.Presets) > 0 {
		page.SelectedPreset = page.Presets[len(page.Presets)/2].Amount
	}
	return p.renderSprayPage(c, page)
}

func (p *Pages) submitSpray(c fiber.Ctx) error {
	page, err := p.loadSprayPage(c)
	if err != nil {
		return err
	}
	page.readForm(c)
	httpserver.SetErrorRenderer(c, func(c fiber.Ctx, refusal api.Error) error {
		if refusal.Fields != nil {
			page.Giver.Errors = *refusal.Fields
		} else {
			page.FormError = refusal.Message
		}
		return p.renderSprayPage(c, page)
	})

	idempotencyKey, err := uuid.Parse(c.FormValue("idempotencyKey"))
	if err != nil {
		return apperror.Invalid("This page was out of date. Please check it and pay again.")
	}
	amountKobo, err := money.ParseNaira("amountKobo", cmp.Or(page.SelectedPreset, page.CustomAmount))
	if err != nil {
		return err
	}
	checkout, err := p.Sprays.StartSpray(c.Context(), idempotencyKey, api.SprayInput{
		PublicSlug: page.PublicSlug, AmountKobo: amountKobo,
		DisplayName: &page.Giver.DisplayName, Anonymous: &page.Giver.IsAnonymous, Message: &page.Giver.Message,
	})
	if err != nil {
		return err
	}
	p.rememberGiver(c, page.Giver)
	return c.Redirect().Status(fiber.StatusSeeOther).To(checkout.CheckoutURL)
}

func (p *Pages) loadSprayPage(c fiber.Ctx) (*sprayPage, error) {
	config, event, err := p.Sprays.GetConfigBySlug(p.DB.WithContext(c.Context()), c.Params("slug"))
	if err != nil {
		return nil, err
	}
	details, err := p.Sprays.BuildSprayPage(c.Context(), config, event)
	presets := database.MapRows(details.PresetsKobo, func(amountKobo int64) sprayPreset {
		return sprayPreset{Amount: money.FormatNaira(amountKobo), NoteClass: selectNoteClass(amountKobo)}
	})
	return &sprayPage{SprayPage: details, event: event, PublicSlug: config.PublicSlug, Presets: presets, IdempotencyKey: uuid.New()}, err
}

func (p *Pages) renderSprayPage(c fiber.Ctx, page *sprayPage) error {
	return p.renderPage(c, "spray", view{Title: "Spray " + page.event.Title, Theme: newTheme(page.event), HasLinkPreview: true, Data: page})
}

func (s *sprayPage) readForm(c fiber.Ctx) {
	s.SelectedPreset, s.CustomAmount, s.Giver = c.FormValue("preset"), c.FormValue("amount"), readGiverForm(c)
	// A preset that the host has removed since the page loaded stays as the custom amount.
	isOffered := slices.ContainsFunc(s.Presets, func(preset sprayPreset) bool { return preset.Amount == s.SelectedPreset })
	if s.SelectedPreset != "" && !isOffered {
		s.SelectedPreset, s.CustomAmount = "", s.SelectedPreset
	}
}
