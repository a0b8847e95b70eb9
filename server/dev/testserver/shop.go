package testserver

import (
	"testing"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// ShopFixture is a public event that sells the product of apiclient.BuildProductInput.
type ShopFixture struct {
	EventFixture
	Product api.Product
}

// StartWithShop starts a server as StartWithEvent does, and opens a shop that takes payment in full.
func StartWithShop(tb testing.TB, overrides ...map[string]string) ShopFixture {
	tb.Helper()
	return StartWithEvent(tb, overrides...).OpenShop()
}

// OpenShop makes the event public and adds one product.
func (f EventFixture) OpenShop() ShopFixture {
	f.tb.Helper()
	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"visibility": "public"}).RequireSuccess()
	return ShopFixture{EventFixture: f, Product: f.Host.CreateProduct(f.Event, nil)}
}

// PostOrder starts a visitor's checkout of two Indigo and one Wine, for ₦102,000, with overrides applied.
func (f ShopFixture) PostOrder(overrides apiclient.JSON) apiclient.Response {
	f.tb.Helper()
	return f.Public.PostShopOrder(f.Event, apiclient.BuildBasket(f.Product, 2, 1), overrides)
}

// StartOrder is PostOrder for a checkout that must start.
func (f ShopFixture) StartOrder(overrides apiclient.JSON) api.Checkout {
	f.tb.Helper()
	return apiclient.Decode[api.Checkout](f.PostOrder(overrides))
}

// PayOrder pays the checkout of StartOrder.
func (f ShopFixture) PayOrder(overrides apiclient.JSON) (api.ShopOrder, api.Checkout) {
	f.tb.Helper()
	checkout := f.StartOrder(overrides)
	f.PayCheckout(checkout)
	return f.Public.GetBuyerOrder(checkout).Order, checkout
}

// PayPartOfOrder allows part payment, and pays ₦60,000 of an order that then owes ₦42,000.
func (f ShopFixture) PayPartOfOrder() (api.ShopOrder, api.Checkout) {
	f.tb.Helper()
	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"allowsPartPayment": true})
	return f.PayOrder(apiclient.JSON{"partAmountKobo": 60_000_00})
}

// ListVariants returns the current variants of the product.
func (f ShopFixture) ListVariants() []api.ProductVariant {
	f.tb.Helper()
	return f.Host.ListProducts(f.Event)[0].Variants
}
