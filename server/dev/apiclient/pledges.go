package apiclient

import (
	"net/url"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/money"
)

// CreatePledge records a pledge to event.
func (a Account) CreatePledge(event api.Event, input api.PledgeInput) api.Pledge {
	a.reporter.Helper()
	return Decode[api.Pledge](a.Post(BuildEventPath(event, "/pledges"), input))
}

// GetPledge returns a pledge with its payments.
func (a Account) GetPledge(event api.Event, pledgeID uuid.UUID) api.Pledge {
	a.reporter.Helper()
	return Decode[api.Pledge](a.Get(BuildPledgePath(event, pledgeID, "")))
}

// UpdatePledge applies changes to a pledge.
func (a Account) UpdatePledge(event api.Event, pledgeID uuid.UUID, changes api.PledgeChanges) api.Pledge {
	a.reporter.Helper()
	return Decode[api.Pledge](a.Patch(BuildPledgePath(event, pledgeID, ""), changes))
}

// PostPledgePayment submits the form of a pledge's personal link. It redirects to the checkout.
func (c Client) PostPledgePayment(pledge api.Pledge, amountKobo int64) Response {
	c.reporter.Helper()
	return c.PostForm(pledge.PayURL, url.Values{
		"idempotencyKey": {uuid.NewString()}, "amount": {money.FormatNaira(amountKobo)}, "displayName": {pledge.DisplayName},
	})
}

// BuildPledgePath returns the path of a pledge followed by suffix.
func BuildPledgePath(event api.Event, pledgeID uuid.UUID, suffix string) string {
	return BuildEventPath(event, "/pledges/"+pledgeID.String()+suffix)
}
