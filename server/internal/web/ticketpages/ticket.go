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
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/httpserver"
	"ariya/internal/sales/stock"
	"ariya/internal/sales/tickets"
	"ariya/internal/web/site"
)

// ticketsPage is the data of templates/tickets.html.
type ticketsPage struct {
	Event         api.Event
	Tiers         []tierCard
	NeedsApproval bool
	HasInvitation bool
	SalesPath     string
	EventPath     string
	// Restriction is nil while the event sells tickets.
	Restriction *api.Restriction
}

type tierCard struct {
	api.TicketTier
	AvailableCount  int
	QuantityOptions []site.QuantityOption
}

// orderSummaryPage is the data of templates/order-summary.html.
type orderSummaryPage struct {
	site.CheckoutForm
	Event          api.Event
	Tier           api.TicketTier
	Quantity       int
	TotalKobo      int64
	SalesPath      string
	BuyerFields    []site.InputField
	AttendeeFields []site.InputField
	Restriction    *api.Restriction
}

var buyerFields = []site.InputField{
	{Name: "buyerName", Label: "Your name", Type: "text", Autocomplete: "name"},
	{Name: "buyerPhone", Label: "Phone number", Type: "tel", Autocomplete: "tel"},
	{Name: "payerEmail", Label: "Email address", Type: "email", Autocomplete: "email", Hint: "We send your passes by email, and by SMS where we can."},
}

func (p Pages) showTickets(c fiber.Ctx) error {
	page, err := p.loadTicketsPage(c)
	if err != nil {
		return err
	}
	return p.Site.RenderPage(c, area, "tickets", site.View{Title: "Tickets for " + page.Event.Title, Theme: newResponseTheme(page.Event), HasLinkPreview: true, Data: page})
}

func (p Pages) showOrderSummary(c fiber.Ctx) error {
	page, err := p.loadOrderSummary(c)
	if err != nil {
		return err
	}
	return p.renderOrderSummary(c, page, api.Error{})
}

func (p Pages) submitTicketOrder(c fiber.Ctx) error {
	page, err := p.loadOrderSummary(c)
	if err != nil {
		return err
	}
	httpserver.SetErrorRenderer(c, func(c fiber.Ctx, apiError api.Error) error { return p.renderOrderSummary(c, page, apiError) })

	attendeeNames := database.MapRows(listAttendeeFields(page.Quantity), func(field site.InputField) string { return c.FormValue(field.Name) })
	return site.SubmitCheckout(c, func(idempotencyKey uuid.UUID) (api.Checkout, error) {
		return p.Tickets.CreateOrder(c.Context(), idempotencyKey, api.TicketOrderInput{
			TierID: page.Tier.ID, Quantity: page.Quantity, InviteToken: new(c.Params("token")), AttendeeNames: &attendeeNames,
			BuyerName: c.FormValue("buyerName"), BuyerPhone: new(c.FormValue("buyerPhone")), PayerEmail: new(c.FormValue("payerEmail")),
		})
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
	}, err
}

func (p Pages) loadOrderSummary(c fiber.Ctx) (orderSummaryPage, error) {
	page, err := p.loadTicketsPage(c)
	if err != nil {
		return orderSummaryPage{}, err
	}
	tierIndex := slices.IndexFunc(page.Tiers, func(tier tierCard) bool { return tier.ID.String() == c.Params("tierId") })
	if tierIndex < 0 {
		return orderSummaryPage{}, apperror.NotFound("ticket")
	}
	tier, quantity := page.Tiers[tierIndex].TicketTier, fiber.Query(c, "quantity", 1)
	return orderSummaryPage{
		Event: page.Event, Tier: tier, Quantity: quantity, TotalKobo: tier.PriceKobo * int64(quantity), SalesPath: page.SalesPath,
		Restriction: page.Restriction,
	}, stock.CheckOrderQuantity(quantity)
}

func (p Pages) renderOrderSummary(c fiber.Ctx, page orderSummaryPage, apiError api.Error) error {
	page.CheckoutForm = site.NewCheckoutForm(apiError)
	fillField := func(field site.InputField) site.InputField { return page.FillField(c, field) }
	page.BuyerFields = database.MapRows(buyerFields, fillField)
	page.AttendeeFields = database.MapRows(listAttendeeFields(page.Quantity), fillField)
	return p.Site.RenderPage(c, area, "order-summary", site.View{Title: "Tickets for " + page.Event.Title, Theme: newResponseTheme(page.Event), Data: page})
}

func listAttendeeFields(quantity int) []site.InputField {
	fields := make([]site.InputField, quantity)
	for index := range fields {
		fields[index] = site.InputField{
			Name: fmt.Sprintf("attendeeNames.%d", index), Label: fmt.Sprintf("Ticket %d", index+1), Type: "text", Autocomplete: "off", IsOptional: true,
		}
	}
	return fields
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
