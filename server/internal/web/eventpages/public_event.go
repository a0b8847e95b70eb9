package eventpages

import (
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/core/events"
	"ariya/internal/outreach/discover"
	"ariya/internal/platform/apperror"
	"ariya/internal/web/site"
)

type publicEventPage struct {
	discover.PublicEvent
	Details eventDetails
}

func (p Pages) loadPublicEventPage(c fiber.Ctx) (publicEventPage, error) {
	eventID, err := uuid.Parse(c.Params("id"))
	if err != nil {
		return publicEventPage{}, apperror.NotFound("event")
	}
	public, err := p.Discover.GetPublicEvent(c.Context(), eventID)
	public.Event = public.Event.NarrowForVisitor()
	details := eventDetails{Event: public.Event, HostName: public.HostName, Links: public.Links, Path: "/e/" + eventID.String()}
	details.SessionCards, details.IsReplyByHidden = listSessionCards(public.Event), public.IsTicketOnly()
	return publicEventPage{PublicEvent: public, Details: details}, err
}

func (p Pages) showPublicEvent(c fiber.Ctx) error {
	page, err := p.loadPublicEventPage(c)
	if err != nil {
		return err
	}
	return p.Site.RenderPage(c, area, "public-event", site.View{
		Title: page.Event.Title, Theme: site.NewTheme(page.Event), PreviewDescription: site.DescribeDates(page.Event.GetDates()), IsIndexable: true, Data: page,
	})
}

func (p Pages) sendPublicCalendar(c fiber.Ctx) error {
	page, err := p.loadPublicEventPage(c)
	if err != nil {
		return err
	}
	return p.sendCalendar(c, page.Details, func(subEvent events.SubEvent) bool { return subEvent.IsForEveryone })
}
