package apiclient

import (
	"maps"

	"ariya/internal/api"
)

// CreateTicketTier creates a tier of 10 tickets at ₦5,000, with overrides applied.
func (a Account) CreateTicketTier(event api.Event, overrides JSON) api.TicketTier {
	a.reporter.Helper()
	input := JSON{"name": "After-party", "priceKobo": 5_000_00, "quantity": 10}
	maps.Copy(input, overrides)
	return Decode[api.TicketTier](a.Post(BuildEventPath(event, "/ticket-tiers"), input))
}

// PostTicketOrder orders one ticket of tier, with overrides applied. The host may order at any event.
func (c Client) PostTicketOrder(tier api.TicketTier, overrides JSON) Response {
	c.reporter.Helper()
	input := JSON{"tierId": tier.ID, "quantity": 1, "buyerName": "Emeka Okafor", "buyerPhone": "+2348031234567"}
	maps.Copy(input, overrides)
	return c.Post("/ticket-orders", input)
}

// OrderTickets is PostTicketOrder for an order that must succeed.
func (c Client) OrderTickets(tier api.TicketTier, overrides JSON) api.Checkout {
	c.reporter.Helper()
	return Decode[api.Checkout](c.PostTicketOrder(tier, overrides))
}

// ListPasses returns the passes of an order as its buyer sees them.
func (c Client) ListPasses(checkout api.Checkout) []api.TicketPass {
	c.reporter.Helper()
	return Decode[api.TicketOrder](c.Get("/ticket-orders/" + checkout.PaymentID.String())).Passes
}

// ListTickets returns the newest 200 tickets of tier.
func (a Account) ListTickets(tier api.TicketTier) []api.Ticket {
	a.reporter.Helper()
	return Decode[api.TicketPage](a.Get(BuildTierPath(tier) + "/tickets?limit=200")).Items
}

// PostTicketRefund refunds a ticket of event.
func (c Client) PostTicketRefund(event api.Event, ticket api.Ticket) Response {
	c.reporter.Helper()
	return c.Post(BuildEventPath(event, "/tickets/"+ticket.ID.String()+"/refund"), nil)
}

// BuildTierPath returns the path at which a host changes or removes tier.
func BuildTierPath(tier api.TicketTier) string {
	return "/events/" + tier.EventID.String() + "/ticket-tiers/" + tier.ID.String()
}
