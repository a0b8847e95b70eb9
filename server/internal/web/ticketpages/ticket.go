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
	Discount      discountForm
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
	// PayableKobo is the price of one ticket with the buyer's code.
	PayableKobo int64
	// DiscountToken is empty unless an order of the tier uses the buyer's code.
	DiscountToken   string
	AvailableCount  int
	QuantityOptions []site.QuantityOption
}

// IsUnlocked reports whether only the buyer's code shows the tier.
func (card tierCard) IsUnlocked() bool {
	return optional.GetOr(card.IsHidden, false)
}

func (p Pages) showTickets(c fiber.Ctx) error {
	eventID, err := p.getEventID(c)
	if err != nil {
		return err
	}
	page, err := p.loadTicketsPage(c, eventID, readListDiscount(c, eventID))
	if err != nil {
		return err
	}
	p.Site.SaveDiscount(c, eventID, page.Discount.GetToken())
	if c.Query("isTyped") != "" {
		page.Discount.Input = c.Query(discountField)
	}
	return p.renderTickets(c, page)
}

func (p Pages) renderTickets(c fiber.Ctx, page ticketsPage) error {
	return p.Site.RenderPage(c, area, "tickets", site.View{
		Title: "Tickets for " + page.Event.Title, Theme: site.NewResponseTheme(page.Event), PreviewDescription: site.DescribeDates(page.GetDates()), Data: page,
	})
}

// getEventID returns the event of the path's invitation token, or else the path's id.
func (p Pages) getEventID(c fiber.Ctx) (uuid.UUID, error) {
	if inviteToken := c.Params("token"); inviteToken != "" {
		guest, err := guests.GetGuestByToken(p.DB.WithContext(c.Context()), inviteToken)
		return guest.EventID, err
	}
	eventID, _ := uuid.Parse(c.Params("id")) // A malformed id matches no event.
	return eventID, nil
}

func (p Pages) loadTicketsPage(c fiber.Ctx, eventID uuid.UUID, discountCode string) (ticketsPage, error) {
	inviteToken := c.Params("token")
	catalog, err := p.Tickets.GetCatalog(c.Context(), eventID, inviteToken, discountCode)
	salesPath := tickets.BuildSalesPath(eventID, inviteToken)
	var restriction *api.Restriction
	if !slices.Contains(catalog.Event.AllowedActions, api.EventActionSellTickets) {
		restriction = &catalog.Event.Restriction
	}
	discount := discountForm{SalesPath: salesPath, Applied: catalog.Discount, Error: text.FromOptional(catalog.DiscountError)}
	cards := database.MapRows(catalog.Tiers, func(tier api.TicketTier) tierCard { return newTierCard(tier, discount.GetToken()) })
	return ticketsPage{
		Event: catalog.Event, Tiers: cards, Discount: discount, NeedsApproval: catalog.NeedsApproval,
		HasInvitation: inviteToken != "", SalesPath: salesPath, EventPath: path.Dir(salesPath), Restriction: restriction,
		GuestName: text.FromOptional(catalog.GuestName), Questions: catalog.Questions,
	}, err
}

func newTierCard(tier api.TicketTier, discountToken string) tierCard {
	card := tierCard{TicketTier: tier, PayableKobo: tier.PriceKobo, AvailableCount: tier.Quantity - tier.Sold - tier.Reserved}
	if tier.DiscountedPriceKobo != nil {
		card.PayableKobo, card.DiscountToken = *tier.DiscountedPriceKobo, discountToken
	}
	card.QuantityOptions = site.ListQuantityOptions(tier.MaxOrderQuantity, card.PayableKobo)
	return card
}
