package apiclient

import "ariya/internal/api"

// ListOwedRefunds returns the oldest refunds of event that have failed or await funds.
func (a Account) ListOwedRefunds(event api.Event) []api.OwedRefund {
	a.reporter.Helper()
	return Decode[api.OwedRefundPage](a.Get(BuildEventPath(event, "/owed-refunds"))).Items
}

// PostRefundRetry asks to send a failed refund of event again.
func (c Client) PostRefundRetry(event api.Event, refund api.OwedRefund) Response {
	c.reporter.Helper()
	return c.Post(BuildEventPath(event, "/refunds/"+refund.ID.String()+"/retry"), nil)
}

// PostTopUp asks for a checkout that pays the shortfall of event.
func (c Client) PostTopUp(event api.Event) Response {
	c.reporter.Helper()
	return c.Post(BuildEventPath(event, "/wallet/top-ups"), nil)
}

// PostWalletClosing asks to close the wallet of event.
func (c Client) PostWalletClosing(event api.Event) Response {
	c.reporter.Helper()
	return c.Post(BuildEventPath(event, "/wallet/close"), nil)
}
