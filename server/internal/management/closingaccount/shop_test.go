package closingaccount_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/money"
)

func TestEveryReportAgreesWithTheOrdersAfterEachChange(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	shop := f.OpenShop()
	partPaid, firstCheckout := shop.PayPartOfOrder()
	paid, paidCheckout := shop.PayOrder(nil)
	added := f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(shop.Product, 1, 1), apiclient.JSON{
		"payment": apiclient.JSON{"method": "transfer", "amountKobo": 50_000_00},
	})

	for _, change := range []struct {
		name  string
		apply func()
	}{
		{"record cash", func() { f.Host.PostOrderCash(partPaid, 10_000_00).RequireSuccess() }},
		{"collect an owing order", func() { f.Host.MarkOrderCollected(partPaid) }},
		{"pay a balance", func() { f.PayCheckout(f.Public.StartBalancePayment(partPaid, nil)) }},
		{"void cash", func() {
			path := "/recorded-payments/" + f.Host.GetShopOrder(partPaid).Payments[1].ID.String() + "/void"
			f.Host.Post(apiclient.BuildShopOrderPath(partPaid, path), apiclient.JSON{"reason": "Typo"}).RequireSuccess()
		}},
		{"refund a line", func() {
			f.Host.PostShopRefund(paid, api.ShopRefundInput{VariantID: &shop.Product.Variants[1].ID}).RequireSuccess()
		}},
		{"refund recorded money", func() {
			f.Host.PostShopRefund(added, api.ShopRefundInput{VariantID: &shop.Product.Variants[0].ID}).RequireSuccess()
		}},
		{"refund at Paystack", func() { f.RefundAtPaystack(paidCheckout, 5_000_00) }},
		{"open a dispute", func() { require.NoError(t, f.Paystack.OpenDispute(firstCheckout.CheckoutURL)) }},
		{"win the dispute", func() { require.NoError(t, f.Paystack.ResolveDispute(firstCheckout.CheckoutURL, 0)) }},
		{"abandon a checkout", func() { shop.StartOrder(nil) }},
		{"cancel the event", f.CancelEvent},
	} {
		t.Log(change.name)
		change.apply()
		f.RunSweeps()
		requireShopReportsAgree(t, f)
	}
}

func sumOrders(orders []api.ShopOrder) (totals api.ShopTotals, handBackKobo int64) {
	countByStatus := map[api.ShopOrderStatus]int{}
	for _, order := range orders {
		countByStatus[order.Status]++
		totals.OrderedKobo += order.TotalKobo
		totals.ReceivedKobo += order.PaidKobo
		totals.OwedKobo += order.OwedKobo
		handBackKobo += order.HandBackKobo
		if order.Status != api.ShopOrderStatusCancelled && order.CollectedAt == nil {
			totals.UncollectedCount++
		}
	}
	totals.OwingCount, totals.PaidCount = countByStatus[api.ShopOrderStatusOwing], countByStatus[api.ShopOrderStatusPaid]
	totals.CollectedCount, totals.CancelledCount = countByStatus[api.ShopOrderStatusCollected], countByStatus[api.ShopOrderStatusCancelled]
	totals.OrderCount = len(orders) - totals.CancelledCount
	return totals, handBackKobo
}

// requireShopReportsAgree expects an event whose only income is its shop.
func requireShopReportsAgree(t *testing.T, f testserver.WalletFixture) {
	t.Helper()
	expected, handBackKobo := sumOrders(f.Host.ListShopOrders(f.Event, ""))
	require.Equal(t, expected, apiclient.Decode[api.ShopTotals](f.Host.Get(f.BuildPath("/shop-totals"))))

	analytics, wallet := apiclient.Decode[api.Analytics](f.Host.Get(f.BuildPath("/analytics"))), f.Host.GetWallet(f.Event)
	require.Contains(t, analytics.Revenue, api.SourceRevenue{Source: api.SourceRevenueSourceShop, CollectedKobo: wallet.CollectedKobo})
	require.Equal(t, &analytics.Revenue, wallet.Revenue)
	require.Equal(t, wallet.CollectedKobo, apiclient.Decode[api.CommandCenter](f.Host.Get(f.BuildPath("/command-center"))).CollectedKobo)

	report, account := analytics.Shop, readAccount(t, f)
	require.Equal(t, expected.OrderedKobo, report.OnlineKobo+report.CashKobo+report.TransferKobo+report.OwedKobo)
	require.Equal(t, sumStatementGross(t, f), report.OnlineKobo)
	require.Equal(t, printedRow{"Shop", []int64{report.OnlineKobo, report.CashKobo, report.TransferKobo, 0, expected.ReceivedKobo}}, account[incomeHeading][0])
	account.requireReconciled(t, wallet)
	if handBackKobo > 0 {
		require.Contains(t, getAccountPage(f), "Refunds left "+money.FormatNaira(handBackKobo)+" of recorded shop payments")
	}
}

func sumStatementGross(t *testing.T, f testserver.WalletFixture) (grossKobo int64) {
	t.Helper()
	const grossColumn = 4
	for _, record := range f.Host.Get(f.BuildPath("/wallet/statement")).ReadCSVRecords() {
		grossKobo += parseKobo(t, record[grossColumn])
	}
	return grossKobo
}

func TestAccountSplitsTheShopByMethodAndNamesWhatIsOwed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	order, _ := f.OpenShop().PayPartOfOrder()

	f.Host.PostOrderCash(order, 10_000_00).RequireSuccess()

	assert.Equal(t, printedRow{"Shop", []int64{60_000_00, 10_000_00, 0, 0, 70_000_00}}, readAccount(t, f)[incomeHeading][0])
	assert.Contains(t, getAccountPage(f), "1 shop order still owes ₦32,000")
}

func TestStatementCountsTheUnitsOfAnOrderPaidInPartsOnce(t *testing.T) {
	t.Parallel()
	const purposeColumn, quantityColumn = 9, 12
	f := testserver.StartWithShop(t)
	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"allowsPartPayment": true})
	order, _ := f.PayOrder(apiclient.JSON{"lines": apiclient.BuildBasket(f.Product, 2), "partAmountKobo": 60_000_00})

	f.PayCheckout(f.Public.StartBalancePayment(order, nil))

	records := f.Host.Get(f.BuildPath("/wallet/statement")).ReadCSVRecords()
	assert.Equal(t, []string{"2", ""}, []string{records[0][quantityColumn], records[1][quantityColumn]})
	assert.Equal(t, "Balance of 2 × Cord lace (Indigo)", records[1][purposeColumn])
}

func TestCommandCenterListsAShopPayment(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	f.PayPartOfOrder()

	activity := apiclient.Decode[api.CommandCenter](f.Host.Get(f.BuildPath("/command-center"))).Activity
	require.Len(t, activity, 1)
	assert.Equal(t, []any{api.ActivityKindShop, "Chiamaka Nwosu", int64(60_000_00)}, []any{activity[0].Kind, activity[0].Name, activity[0].AmountKobo})
}

func TestAnalyticsOmitsAShopWithoutOrders(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	report := apiclient.Decode[api.Analytics](f.Host.Get(f.BuildPath("/analytics")))

	assert.Nil(t, report.Shop)
	assert.False(t, slices.ContainsFunc(report.Revenue, func(revenue api.SourceRevenue) bool { return revenue.Source == api.SourceRevenueSourceShop }))
}

func TestFootnoteOmitsMoneyThatWasHandedBack(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	order := f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(f.OpenShop().Product, 1), nil)
	f.Host.PostOrderCash(order, 5_000_00).RequireSuccess()
	f.Host.PostShopRefund(order, api.ShopRefundInput{}).RequireSuccess()
	require.Contains(t, getAccountPage(f), "Refunds left")

	f.Host.PostHandBack(order, 5_000_00).RequireSuccess()

	require.NotContains(t, getAccountPage(f), "Refunds left")
}
