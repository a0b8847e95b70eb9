package shop_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// startWithHandBack returns an order of two Indigo that was paid in cash, one of which is refunded for ₦45,000.
func startWithHandBack(t *testing.T) (testserver.ShopFixture, api.ShopOrder) {
	t.Helper()
	f := testserver.StartWithShop(t)
	order := f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Product, 2), nil)
	f.Host.PostOrderCash(order, 90_000_00).RequireSuccess()
	f.Host.PostShopRefund(order, buildIndigoRefund(f, 1)).RequireSuccess()
	return f, order
}

func TestRecordedHandBackIsNoLongerDue(t *testing.T) {
	t.Parallel()
	f, order := startWithHandBack(t)

	actual := apiclient.Decode[api.ShopOrderDetails](f.Host.PostHandBack(order, 45_000_00))

	assert.Zero(t, actual.Order.HandBackKobo)
	assert.EqualValues(t, 45_000_00, actual.Payments[0].HandedBackKobo)
}

func TestHandBackOfAnOutdatedAmountIsRefused(t *testing.T) {
	t.Parallel()
	f, order := startWithHandBack(t)
	f.Host.PostShopRefund(order, api.ShopRefundInput{}).RequireSuccess()

	assert.Equal(t, "hand_back_changed", f.Host.PostHandBack(order, 45_000_00).RequireError(http.StatusConflict).Code)
}

func TestRepeatedHandBackKeyLeavesALaterRefundDue(t *testing.T) {
	t.Parallel()
	f, order := startWithHandBack(t)
	host := f.Host.WithHeader("Idempotency-Key", uuid.NewString())
	host.PostHandBack(order, 45_000_00).RequireSuccess()
	f.Host.PostShopRefund(order, api.ShopRefundInput{}).RequireSuccess()

	actual := apiclient.Decode[api.ShopOrderDetails](host.PostHandBack(order, 45_000_00))

	assert.EqualValues(t, 45_000_00, actual.Order.HandBackKobo)
}

func TestHandBackCanBeRecordedAfterACancellation(t *testing.T) {
	t.Parallel()
	f, order := startWithHandBack(t)
	cancelEvent(f)

	f.Host.PostHandBack(order, 90_000_00).RequireSuccess()
}

func TestHandedBackPaymentCannotBeVoided(t *testing.T) {
	t.Parallel()
	f, order := startWithHandBack(t)
	cash := apiclient.Decode[api.ShopOrderDetails](f.Host.PostHandBack(order, 45_000_00)).Payments[0]

	response := f.Host.Post(apiclient.BuildShopOrderPath(order, "/recorded-payments/"+cash.ID.String()+"/void"), apiclient.JSON{"reason": "Typo"})

	assert.Equal(t, "already_handed_back", response.RequireError(http.StatusConflict).Code)
}
