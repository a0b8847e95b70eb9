package registry_test

import (
	"slices"
	"testing"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// fixture is a private event with one fund and one unit of one item.
type fixture struct {
	testserver.EventFixture
	slug string
	fund api.Fund
	item api.RegistryItem
}

func startWithRegistry(t *testing.T) fixture {
	t.Helper()
	f := testserver.StartWithEvent(t)
	return fixture{
		EventFixture: f, slug: f.Host.GetRegistry(f.Event).PublicSlug,
		fund: f.Host.CreateFund(f.Event, nil), item: f.Host.CreateRegistryItem(f.Event, nil),
	}
}

func (f fixture) payContribution(overrides apiclient.JSON) {
	f.PayCheckout(apiclient.Decode[api.Checkout](f.Public.PostContribution(f.slug, f.fund, overrides)))
}

func (f fixture) startPurchase(overrides apiclient.JSON) api.Checkout {
	return apiclient.Decode[api.Checkout](f.Public.PostRegistryPurchase(f.slug, f.item, overrides))
}

func (f fixture) getPublicRegistry() api.Registry {
	return apiclient.Decode[api.Registry](f.Public.Get("/registries/" + f.slug))
}

// listGifts returns the gifts that count.
func (f fixture) listGifts() []api.Gift {
	return slices.DeleteFunc(f.Host.ListGifts(f.Event, ""), func(gift api.Gift) bool { return gift.Status != api.GiftStatusSucceeded })
}

func (f fixture) buildFundPath() string {
	return f.BuildPath("/funds/" + f.fund.ID.String())
}

func (f fixture) buildItemPath() string {
	return f.BuildPath("/registry-items/" + f.item.ID.String())
}

func (f fixture) setItemQuantity(quantity int) {
	f.Host.Patch(f.buildItemPath(), apiclient.JSON{"quantity": quantity}).RequireSuccess()
}
