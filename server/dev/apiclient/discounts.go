package apiclient

import (
	"maps"
	"net/url"

	"ariya/internal/api"
)

// PostDiscountCode creates the code EARLY with the given terms, which may replace its text.
func (a Account) PostDiscountCode(event api.Event, terms JSON) Response {
	a.reporter.Helper()
	input := JSON{"code": "EARLY"}
	maps.Copy(input, terms)
	return a.Post(BuildEventPath(event, "/discount-codes"), input)
}

// CreateDiscountCode is PostDiscountCode for a code that must be accepted.
func (a Account) CreateDiscountCode(event api.Event, terms JSON) api.DiscountCode {
	a.reporter.Helper()
	return Decode[api.DiscountCode](a.PostDiscountCode(event, terms))
}

// ListDiscountCodes returns the first page of the codes of event, newest first.
func (a Account) ListDiscountCodes(event api.Event) []api.DiscountCode {
	a.reporter.Helper()
	return Decode[api.DiscountCodePage](a.Get(BuildEventPath(event, "/discount-codes"))).Items
}

// BuildDiscountCodePath returns the path at which a host changes or removes code.
func BuildDiscountCodePath(code api.DiscountCode) string {
	return "/events/" + code.EventID.String() + "/discount-codes/" + code.ID.String()
}

// GetTicketCatalog returns what a buyer with discountCode, which may be empty, can order.
func (c Client) GetTicketCatalog(event api.Event, discountCode string) api.TicketCatalog {
	c.reporter.Helper()
	return Decode[api.TicketCatalog](c.Get(BuildEventPath(event, "/ticket-catalog?discountCode="+url.QueryEscape(discountCode))))
}

// PostComplimentaryTickets gives one ticket of tier to a holder without a contact, with overrides applied.
func (c Client) PostComplimentaryTickets(tier api.TicketTier, overrides JSON) Response {
	c.reporter.Helper()
	input := JSON{"tierId": tier.ID, "name": "Ngozi Eze", "quantity": 1}
	maps.Copy(input, overrides)
	return c.Post("/events/"+tier.EventID.String()+"/complimentary-tickets", input)
}
