package shop_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/finance/reconcile"
)

func TestPartPaymentSellsTheUnitsAndLeavesABalance(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	order, _ := f.PayPartOfOrder()

	assert.EqualValues(t, 42_000_00, order.OwedKobo)
	assert.Equal(t, 2, f.ListVariants()[0].Sold)
}

func TestBalanceCanBePaidAfterTheEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()
	f.EndEvent()

	f.PayCheckout(f.Public.StartBalancePayment(order, nil))

	assert.Equal(t, api.ShopOrderStatusPaid, f.Host.GetShopOrder(order).Order.Status)
}

func TestOnlyAnOwingOrderTakesABalancePayment(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	paid, _ := f.PayOrder(nil)
	pending := f.Public.GetBuyerOrder(f.StartOrder(nil)).Order

	for _, order := range []api.ShopOrder{paid, pending} {
		assert.Equal(t, "nothing_owed", f.Public.PostBalancePayment(order, nil).RequireError(http.StatusConflict).Code)
	}
}

func TestRepeatedKeyReturnsTheCheckoutThatPaidTheBalance(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()
	buyer := f.Public.WithHeader("Idempotency-Key", uuid.NewString())
	expected := buyer.StartBalancePayment(order, nil)
	f.PayCheckout(expected)

	assert.Equal(t, expected, buyer.StartBalancePayment(order, nil))
}

func TestOneOfTwoConcurrentBalancePaymentsIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()
	first, second := f.Public.StartBalancePayment(order, nil), f.Public.StartBalancePayment(order, nil)

	f.RunBehindLock(t, "SELECT FROM order_payments FOR UPDATE", func() { f.PayCheckout(first) }, func() { f.PayCheckout(second) })

	assert.Equal(t, new(api.RefusalReasonNotOwed), f.GetPayment(second).RefusalReason)
	assert.Equal(t, order.TotalKobo, f.Host.GetWallet(f.Event).CollectedKobo)
}

// payBalanceAfterCash pays a balance of ₦42,000 for which ₦10,000 was recorded during the checkout.
func payBalanceAfterCash(f testserver.ShopFixture) api.Checkout {
	order, _ := f.PayPartOfOrder()
	checkout := f.Public.StartBalancePayment(order, nil)
	f.Host.PostOrderCash(order, 10_000_00).RequireSuccess()
	f.PayCheckout(checkout)
	return checkout
}

func TestCashRecordedDuringACheckoutRefundsTheExcess(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	checkout := payBalanceAfterCash(f)

	assert.EqualValues(t, 10_000_00, f.WaitForRefunds(checkout, 1)[0].AmountKobo)
	assert.EqualValues(t, 102_000_00, f.Public.GetBuyerOrder(checkout).Order.PaidKobo)
}

func TestLedgerReconcilesAfterAnExcessIsRefunded(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	payBalanceAfterCash(f)

	report, err := reconcile.BuildReport(t.Context(), f.DB, f.Clock.Now())

	require.NoError(t, err)
	assert.Empty(t, report.Differences)
}

func TestRefundAtPaystackMakesTheOrderOweAgain(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, checkout := f.PayOrder(nil)

	require.NoError(t, f.Paystack.StartRefund(checkout.CheckoutURL, 50_000_00))

	assert.EqualValues(t, 50_000_00, f.Host.GetShopOrder(order).Order.OwedKobo)
}

func TestCollectedOrderOwesWhileItIsDisputed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, checkout := f.PayOrder(nil)
	f.Host.MarkOrderCollected(order)

	require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))
	assert.Equal(t, api.ShopOrderStatusOwing, f.Host.GetShopOrder(order).Order.Status)

	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, 0))
	assert.Equal(t, api.ShopOrderStatusCollected, f.Host.GetShopOrder(order).Order.Status)
}

func TestDisputeWonAfterTheBuyerPaidAgainRefundsTheExcess(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, checkout := f.PayOrder(nil)
	require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))
	f.Host.PostOrderCash(order, 30_000_00).RequireSuccess()

	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, 0))

	assert.EqualValues(t, 30_000_00, f.WaitForRefunds(checkout, 1)[0].AmountKobo)
}
