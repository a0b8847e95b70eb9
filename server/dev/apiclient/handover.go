package apiclient

import "ariya/internal/api"

// PostHandoverOffer asks to offer event to the contact in input.
func (c Client) PostHandoverOffer(event api.Event, input JSON) Response {
	c.reporter.Helper()
	return c.Post(BuildEventPath(event, "/handover"), input)
}

// DeleteHandoverOffer asks to cancel or decline the open offer of event.
func (c Client) DeleteHandoverOffer(event api.Event) Response {
	c.reporter.Helper()
	return c.Delete(BuildEventPath(event, "/handover"))
}

// PostHandoverAcceptance asks to become the host of event.
func (c Client) PostHandoverAcceptance(event api.Event) Response {
	c.reporter.Helper()
	return c.Post(BuildEventPath(event, "/handover/accept"), nil)
}

// ListReceivedOffers returns the newest open offers to the account.
func (a Account) ListReceivedOffers() []api.ReceivedOffer {
	a.reporter.Helper()
	return Decode[api.ReceivedOfferPage](a.Get("/me/handover-offers")).Items
}
