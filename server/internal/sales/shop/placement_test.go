package shop_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/sales/stock"
)

var endSalesByCause = map[string]func(testserver.ShopFixture){
	"deadline": func(f testserver.ShopFixture) {
		f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"orderDeadline": f.Clock.Now().Add(-time.Second)})
	},
	"archived product": func(f testserver.ShopFixture) { f.Host.Delete(apiclient.BuildProductPath(f.Product)).RequireSuccess() },
	"archived variant": func(f testserver.ShopFixture) {
		patchVariants(f, apiclient.JSON{"id": f.Product.Variants[0].ID, "isRemoved": true}).RequireSuccess()
	},
}

func TestReservedOrderIsPlacedAfterSalesEnd(t *testing.T) {
	t.Parallel()
	for cause, endSales := range endSalesByCause {
		t.Run(cause, func(t *testing.T) {
			t.Parallel()
			f := testserver.StartWithShop(t)
			checkout := f.StartOrder(nil)
			endSales(f)

			f.PayCheckout(checkout)

			assert.Equal(t, api.ShopOrderStatusPaid, f.Public.GetBuyerOrder(checkout).Order.Status)
		})
	}
}

func TestLatePaymentIsRefundedAfterSalesEnd(t *testing.T) {
	t.Parallel()
	for cause, endSales := range endSalesByCause {
		t.Run(cause, func(t *testing.T) {
			t.Parallel()
			f := testserver.StartWithShop(t)
			checkout := f.StartOrder(nil)
			endSales(f)
			f.Clock.Advance(stock.ReservationDuration)
			f.RunSweeps()

			f.PayCheckout(checkout)

			assertRefused(t, f, checkout)
		})
	}
}

func TestGuestRemovedDuringTheCheckoutOfAPrivateEventIsRefunded(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.UpdateEvent(apiclient.JSON{"visibility": "private"})

	checkout := payAsRemovedGuest(f)

	assertRefused(t, f, checkout)
}

func TestGuestRemovedDuringTheCheckoutOfAPublicEventKeepsTheOrder(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	checkout := payAsRemovedGuest(f)

	assert.Equal(t, api.ShopOrderStatusPaid, f.Public.GetBuyerOrder(checkout).Order.Status)
}

func payAsRemovedGuest(f testserver.ShopFixture) api.Checkout {
	guest := f.AddGuest()
	checkout := f.StartOrder(apiclient.JSON{"inviteToken": apiclient.GetInviteToken(guest)})
	f.Host.Delete(apiclient.BuildGuestPath(guest)).RequireSuccess()
	f.PayCheckout(checkout)
	return checkout
}

func assertRefused(t *testing.T, f testserver.ShopFixture, checkout api.Checkout) {
	t.Helper()
	variant := f.ListVariants()[1]
	if assert.Zero(t, variant.Sold+variant.Reserved) {
		assert.EqualValues(t, 102_000_00, f.WaitForRefunds(checkout, 1)[0].AmountKobo)
	}
}
