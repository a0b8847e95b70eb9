package web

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
)

// ticketsPage is the data of templates/pages/tickets.html.
type ticketsPage struct {
	Event         api.Event
	Tiers         []tierCard
	NeedsApproval bool
	HasInvitation bool
	SalesPath     string
	EventPath     string
}

type tierCard struct {
	api.TicketTier
	AvailableCount  int
	QuantityOptions []quantityOption
}

// orderSummaryPage is the data of templates/pages/order-summary.html.
type orderSummaryPage struct {
	checkoutForm
	Event          api.Event
	Tier           api.TicketTier
	Quantity       int
	TotalKobo      int64
	SalesPath      string
	BuyerFields    []inputField
	AttendeeFields []inputField
}

var buyerFields = []inputField{
	{Name: "buyerName", Label: "Your name", Type: "text", Autocomplete: "name"},
	{Name: "buyerPhone", Label: "Phone number", Type: "tel", Autocomplete: "tel"},
	{Name: "payerEmail", Label: "Email address", Type: "email", Autocomplete: "email", Hint: "We send your passes by email, and by SMS where we can."},
}

func (p *Pages) registerTicketRoutes(router fiber.Router) {
	for _, salesPath := range []string{"/e/:id/tickets", "/i/:token/tickets"} {
		router.Get(salesPath, p.useErrorPage, p.showTickets)
		router.Get(salesPath+"/:tierId", p.useErrorPage, p.showOrderSummary)
		router.Post(salesPath+"/:tierId", p.useErrorPage, p.submitTicketOrder)
	}
	router.Get("/p/:id/tickets", p.useErrorPage, p.showTicketOrder)
}

func (p *Pages) showTickets(c fiber.Ctx) error {
	page, err := p.loadTicketsPage(c)
	if err != nil {
		return err
	}
	return p.renderPage(c, "tickets", view{Title: "Tickets for " + page.Event.Title, Theme: newResponseTheme(page.Event), HasLinkPreview: true, Data: page})
}

func (p *Pages) showOrderSummary(c fiber.Ctx) error {
	page, err := p.loadOrderSummary(c)
	if err != nil {
		return err
	}
	return p.renderOrderSummary(c, page, api.Error{})
}

func (p *Pages) submitTicketOrder(c fiber.Ctx) error {
	page, err := p.loadOrderSummary(c)
	if err != nil {
		return err
	}
	httpserver.SetErrorRenderer(c, func(c fiber.Ctx, refusal api.Error) error { return p.renderOrderSummary(c, page, refusal) })

	attendeeNames := database.MapRows(listAttendeeFields(page.Quantity), func(field inputField) string { return c.FormValue(field.Name) })
	return submitCheckout(c, func(idempotencyKey uuid.UUID) (api.Checkout, error) {
		return p.Tickets.CreateOrder(c.Context(), idempotencyKey, api.TicketOrderInput{
			TierID: page.Tier.ID, Quantity: page.Quantity, InviteToken: new(c.Params("token")), AttendeeNames: &attendeeNames,
			BuyerName: c.FormValue("buyerName"), BuyerPhone: new(c.FormValue("buyerPhone")), PayerEmail: new(c.FormValue("payerEmail")),
		})
	})
}

func (p *Pages) loadTicketsPage(c fiber.Ctx) (ticketsPage, error) {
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
	return ticketsPage{
		Event: catalog.Event, Tiers: database.MapRows(catalog.Tiers, newTierCard), NeedsApproval: catalog.NeedsApproval,
		HasInvitation: inviteToken != "", SalesPath: salesPath, EventPath: path.Dir(salesPath),
	}, err
}

func (p *Pages) loadOrderSummary(c fiber.Ctx) (orderSummaryPage, error) {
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
	}, stock.CheckOrderQuantity(quantity)
}

func (p *Pages) renderOrderSummary(c fiber.Ctx, page orderSummaryPage, refusal api.Error) error {
	page.checkoutForm = newCheckoutForm(refusal)
	fillField := func(field inputField) inputField { return page.fillField(c, field) }
	page.BuyerFields = database.MapRows(buyerFields, fillField)
	page.AttendeeFields = database.MapRows(listAttendeeFields(page.Quantity), fillField)
	return p.renderPage(c, "order-summary", view{Title: "Tickets for " + page.Event.Title, Theme: newResponseTheme(page.Event), Data: page})
}

func listAttendeeFields(quantity int) []inputField {
	fields := make([]inputField, quantity)
	for index := range fields {
		fields[index] = inputField{
			Name: fmt.Sprintf("attendeeNames.%d", index), Label: fmt.Sprintf("Ticket %d", index+1), Type: "text", Autocomplete: "off", IsOptional: true,
		}
	}
	return fields
}

func newTierCard(tier api.TicketTier) tierCard {
	return tierCard{
		TicketTier: tier, AvailableCount: tier.Quantity - tier.Sold - tier.Reserved,
		QuantityOptions: listQuantityOptions(tier.MaxOrderQuantity, tier.PriceKobo),
	}
}

func newResponseTheme(event api.Event) theme {
	return newTheme(events.Event{ThemeColor: event.ThemeColor, CoverPattern: event.CoverPattern, CoverImageID: event.CoverImageID})
}
