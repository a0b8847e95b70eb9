package shop_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func buildIndigoRefund(f testserver.ShopFixture, quantity int) api.ShopRefundInput {
	return api.ShopRefundInput{VariantID: &f.Product.Variants[0].ID, Quantity: &quantity}
}

func cancelEvent(f testserver.ShopFixture) {
	f.Host.Post(f.BuildPath("/cancel"), nil).RequireSuccess()
	f.RunSweeps()
}

func TestRefundedUnitReturnsItsPriceAndItsStock(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, checkout := f.PayOrder(nil)

	f.Host.PostShopRefund(order, buildIndigoRefund(f, 1)).RequireSuccess()

	assert.EqualValues(t, 45_000_00, f.WaitForRefunds(checkout, 1)[0].AmountKobo)
	assert.Equal(t, 1, f.ListVariants()[0].Sold)
}

func TestRefundOfAPartPaidOrderReturnsOnlyTheExcess(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, checkout := f.PayPartOfOrder()

	f.Host.PostShopRefund(order, buildIndigoRefund(f, 1)).RequireSuccess()

	assert.EqualValues(t, 60_000_00-57_000_00, f.WaitForRefunds(checkout, 1)[0].AmountKobo)
	assert.Equal(t, api.ShopOrderStatusPaid, f.Host.GetShopOrder(order).Order.Status)
}

func TestRefundOfAnOrderPaidInTwoPartsEmptiesTheWallet(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()
	f.PayCheckout(f.Public.StartBalancePayment(order, nil))

	details := apiclient.Decode[api.ShopOrderDetails](f.Host.PostShopRefund(order, api.ShopRefundInput{}))

	assert.Len(t, details.Refunds, 2)
	assert.Zero(t, f.Host.GetWallet(f.Event).PendingKobo)
}

func TestRefundLeavesRecordedMoneyForTheHostToHandBack(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()
	f.Host.PostOrderCash(order, 42_000_00).RequireSuccess()

	details := apiclient.Decode[api.ShopOrderDetails](f.Host.PostShopRefund(order, buildIndigoRefund(f, 2)))

	assert.EqualValues(t, 90_000_00-60_000_00, details.Order.HandBackKobo)
}

func TestRefundPreviewSplitsOnlineAndRecordedMoney(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()
	f.Host.PostOrderCash(order, 2_000_00).RequireSuccess()

	actual := apiclient.Decode[api.ShopRefundPreview](f.Host.Get(apiclient.BuildShopOrderPath(order, "/refund-preview")))

	expected := api.ShopRefundPreview{OnlineKobo: 60_000_00, HandBackKobo: 2_000_00, WalletDebitKobo: f.Host.GetWallet(f.Event).PendingKobo}
	assert.Equal(t, expected, actual)
}

func TestRepeatedRefundKeyRefundsOneUnit(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayOrder(nil)
	host := f.Host.WithHeader("Idempotency-Key", uuid.NewString())

	host.PostShopRefund(order, buildIndigoRefund(f, 1)).RequireSuccess()
	host.PostShopRefund(order, buildIndigoRefund(f, 1)).RequireSuccess()

	assert.Equal(t, 1, f.Host.GetShopOrder(order).Order.Lines[0].RefundedCount)
}

func TestRefundOfMoreUnitsThanALineHasIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayOrder(nil)

	f.Host.PostShopRefund(order, buildIndigoRefund(f, 3)).RequireError(http.StatusConflict)
}

func TestDisputedOrderCannotBeRefunded(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, checkout := f.PayOrder(nil)
	require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))

	assert.Equal(t, "dispute_open", f.Host.PostShopRefund(order, api.ShopRefundInput{}).RequireError(http.StatusConflict).Code)
}

func TestCancellationRefundsOnlyUncollectedOrders(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	collected, _ := f.PayOrder(nil)
	f.Host.MarkOrderCollected(collected)
	_, checkout := f.PayPartOfOrder()

	cancelEvent(f)

	assert.EqualValues(t, 60_000_00, f.WaitForRefunds(checkout, 1)[0].AmountKobo)
	assert.Empty(t, f.Host.GetShopOrder(collected).Refunds)
}

func TestCancellationPreviewCountsUncollectedOrders(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()
	f.Host.PostOrderCash(order, 2_000_00).RequireSuccess()

	preview := apiclient.Decode[api.CancellationPreview](f.Host.Get(f.BuildPath("/cancellation-preview")))

	assert.Equal(t, []int64{1, 60_000_00, 2_000_00}, []int64{int64(preview.ShopOrderCount), preview.ShopRefundKobo, preview.HandBackKobo})
}

func TestDisputeWonAfterACancellationRefundsTheBuyer(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	_, checkout := f.PayOrder(nil)
	require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))
	cancelEvent(f)

	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, 0))

	assert.EqualValues(t, 102_000_00, f.WaitForRefunds(checkout, 1)[0].AmountKobo)
}

func TestOnlyCollectedOrdersCanBeWithdrawnBeforeACancellationsRefundsStart(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t).OpenShop()
	collected, _ := f.PayOrder(nil)
	f.Host.MarkOrderCollected(collected)
	f.SettlePayments()
	keptKobo := f.Host.GetWallet(f.Event).AvailableKobo
	f.PayOrder(nil)
	f.SettlePayments()
	require.NoError(t, f.DB.Exec("UPDATE events SET status = 'cancelled'").Error)

	assert.Equal(t, "refunds_owed", f.Host.PostPayout(f.Event, keptKobo+1).RequireError(http.StatusConflict).Code)
	f.Host.PostPayout(f.Event, keptKobo).RequireSuccess()
}
