package web

import (
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/outreach/invitations"
	"ariya/internal/platform/apperror"
)

type publicEventPage struct {
	invitations.PublicEvent
	Details eventDetails
}

func (p *Pages) loadPublicEventPage(c fiber.Ctx) (publicEventPage, error) {
	eventID, err := uuid.Parse(c.Params("id"))
	if err != nil {
		return publicEventPage{}, apperror.NotFound("event")
	}
	public, err := p.Invitations.GetPublicEvent(c.Context(), eventID)
	details := eventDetails{Event: public.Event, Links: public.Links, Path: "/e/" + eventID.String()}
	return publicEventPage{PublicEvent: public, Details: details}, err
}

func (p *Pages) showPublicEvent(c fiber.Ctx) error {
	page, err := p.loadPublicEventPage(c)
	if err != nil {
		return err
	}
	return p.renderPage(c, "public_event", view{
		Title: page.Event.Title, Theme: newTheme(page.Event), HasLinkPreview: true, IsIndexable: true, Data: page,
	})
}

func (p *Pages) sendPublicCalendar(c fiber.Ctx) error {
	page, err := p.loadPublicEventPage(c)
	if err != nil {
		return err
	}
	return p.sendCalendar(c, page.Details)
}
