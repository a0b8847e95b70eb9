package ticketpages

import (
	"fmt"
	"path"
	"slices"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
	"ariya/internal/sales/tickets"
	"ariya/internal/web/site"
)

// ticketsPage is the data of templates/tickets.html.
type ticketsPage struct {
	Event         api.Event
	Tiers         []tierCard
	NeedsApproval bool
	HasInvitation bool
	GuestName     string
	SalesPath     string
	EventPath     string
	Questions     []api.Question
	// Restriction is nil while the event sells tickets.
	Restriction *api.Restriction
}

// GetDates returns the dates of the sub-events that the buyer sees.
func (page ticketsPage) GetDates() events.Dates {
	return events.GetResponseDates(page.Event)
}

// DescribeVenue returns the venue, or the number of sub-events when the buyer sees several.
func (page ticketsPage) DescribeVenue() string {
	if subEventCount := len(optional.GetOr(page.Event.SubEvents, nil)); subEventCount > 1 {
		return fmt.Sprintf("%d sessions", subEventCount)
	}
	return page.Event.Venue
}

type tierCard struct {
	api.TicketTier
	AvailableCount  int
	QuantityOptions []site.QuantityOption
}

func (p Pages) showTickets(c fiber.Ctx) error {
	page, err := p.loadTicketsPage(c)
	if err != nil {
		return err
	}
	return p.Site.RenderPage(c, area, "tickets", site.View{
		Title: "Tickets for " + page.Event.Title, Theme: newResponseTheme(page.Event), PreviewDescription: site.DescribeDates(page.GetDates()), Data: page,
	})
}

func (p Pages) loadTicketsPage(c fiber.Ctx) (ticketsPage, error) {
	inviteToken := c.Params("token")
	eventID, _ := uuid.Parse(c.Params("id")) // A malformed id matches no event.
	if inviteToken != "" {
		guest, err := guests.GetGuestByToken(p.DB.WithContext(c.Context()), inviteToken)
		if err != nil {
			return ticketsPage{}, err
		}
		eventID = guest.EventID
	}
	catalog, err := p.Tickets.GetCatalog(c.Context(), eventID, inviteToken)
	salesPath := tickets.BuildSalesPath(eventID, inviteToken)
	var restriction *api.Restriction
	if !slices.Contains(catalog.Event.AllowedActions, api.EventActionSellTickets) {
		restriction = &catalog.Event.Restriction
	}
	return ticketsPage{
		Event: catalog.Event, Tiers: database.MapRows(catalog.Tiers, newTierCard), NeedsApproval: catalog.NeedsApproval,
		HasInvitation: inviteToken != "", SalesPath: salesPath, EventPath: path.Dir(salesPath), Restriction: restriction,
		GuestName: text.FromOptional(catalog.GuestName), Questions: catalog.Questions,
	}, err
}

func newTierCard(tier api.TicketTier) tierCard {
	return tierCard{
		TicketTier: tier, AvailableCount: tier.Quantity - tier.Sold - tier.Reserved,
		QuantityOptions: site.ListQuantityOptions(tier.MaxOrderQuantity, tier.PriceKobo),
	}
}

func newResponseTheme(event api.Event) site.Theme {
	return site.NewTheme(events.Event{ThemeColor: event.ThemeColor, CoverPattern: event.CoverPattern, CoverImageID: event.CoverImageID})
}
