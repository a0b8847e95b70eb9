package apiclient

import (
	"maps"

	"ariya/internal/api"
)

// GetRegistry returns the funds and items of event as its host sees them.
func (a Account) GetRegistry(event api.Event) api.Registry {
	a.reporter.Helper()
	return Decode[api.Registry](a.Get(BuildEventPath(event, "/registry")))
}

// CreateFund creates a fund with a goal of ₦100,000, with overrides applied.
func (a Account) CreateFund(event api.Event, overrides JSON) api.Fund {
	a.reporter.Helper()
	input := JSON{"title": "Our first home", "goalKobo": 100_000_00}
	maps.Copy(input, overrides)
	return Decode[api.Fund](a.Post(BuildEventPath(event, "/funds"), input))
}

// CreateRegistryItem creates one unit of an item at ₦45,000, with overrides applied.
func (a Account) CreateRegistryItem(event api.Event, overrides JSON) api.RegistryItem {
	a.reporter.Helper()
	input := JSON{"name": "Dinner set", "priceKobo": 45_000_00, "quantity": 1}
	maps.Copy(input, overrides)
	return Decode[api.RegistryItem](a.Post(BuildEventPath(event, "/registry-items"), input))
}

// PostContribution starts a contribution of ₦5,000, with overrides applied.
func (c Client) PostContribution(publicSlug string, fund api.Fund, overrides JSON) Response {
	c.reporter.Helper()
	input := JSON{"publicSlug": publicSlug, "fundId": fund.ID, "amountKobo": 5_000_00, "displayName": "Tola"}
	maps.Copy(input, overrides)
	return c.Post("/contributions", input)
}

// PostRegistryPurchase starts the purchase of one unit of item, with overrides applied.
func (c Client) PostRegistryPurchase(publicSlug string, item api.RegistryItem, overrides JSON) Response {
	c.reporter.Helper()
	input := JSON{"publicSlug": publicSlug, "itemId": item.ID, "quantity": 1, "displayName": "Tola"}
	maps.Copy(input, overrides)
	return c.Post("/registry-purchases", input)
}
