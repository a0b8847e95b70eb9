package shop_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/finance/reconcile"
	"ariya/internal/sales/stock"
)

// raceFixture is a shop with two products of two variants each.
type raceFixture struct {
	testserver.EventFixture
	products []api.Product
}

func startRace(t *testing.T, variantQuantity int) raceFixture {
	t.Helper()
	f := testserver.StartWithShop(t).EventFixture
	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"allowsPartPayment": true})
	input := apiclient.JSON{"variants": []apiclient.JSON{
		{"name": "Gold", "priceKobo": 1_000_00, "quantity": variantQuantity}, {"name": "Wine", "priceKobo": 1_000_00, "quantity": variantQuantity},
	}}
	return raceFixture{EventFixture: f, products: []api.Product{f.Host.CreateProduct(f.Event, input), f.Host.CreateProduct(f.Event, input)}}
}

// buildBasket returns one unit of every variant, in reverse order for an odd index.
func (f raceFixture) buildBasket(index int) api.Basket {
	lines := slices.Concat(apiclient.BuildBasket(f.products[0], 1, 1), apiclient.BuildBasket(f.products[1], 1, 1))
	if index%2 == 1 {
		slices.Reverse(lines)
	}
	return lines
}

// postCheckout starts a payment of half of buildBasket. Each index has its own address, and so its own limit on unpaid units.
func (f raceFixture) postCheckout(index int) apiclient.Response {
	return f.Public.WithAddress(apiclient.BuildAddress(index)).PostShopOrder(f.Event, f.buildBasket(index), apiclient.JSON{"partAmountKobo": 2_000_00})
}

func (f raceFixture) startCheckout(index int) api.Checkout {
	return apiclient.Decode[api.Checkout](f.postCheckout(index))
}

func (f raceFixture) postStaffOrder(index int) apiclient.Response {
	return f.Host.Post(f.BuildPath("/shop-orders"), apiclient.JSON{"buyerName": "Hauwa", "lines": f.buildBasket(index)})
}

func (f raceFixture) patchQuantities(index int) apiclient.Response {
	product := f.products[index%2]
	return f.Host.Patch(apiclient.BuildProductPath(product), apiclient.JSON{"variants": []apiclient.JSON{
		{"id": product.Variants[1].ID, "quantity": 100 + index}, {"id": product.Variants[0].ID, "quantity": 100 + index},
	}})
}

// listTakenCounts returns the sold and reserved units of each variant of products.
func (f raceFixture) listTakenCounts() (takenCounts []int) {
	for _, product := range f.Host.ListProducts(f.Event)[1:] {
		for _, variant := range product.Variants {
			takenCounts = append(takenCounts, variant.Sold+variant.Reserved)
		}
	}
	return takenCounts
}

// prepareWrites returns several requests of every kind that changes an order or a stock. The state may refuse any of them.
func (f raceFixture) prepareWrites(t *testing.T) []func() {
	t.Helper()
	assertHandled := func(response apiclient.Response) {
		assert.Contains(t, []int{http.StatusOK, http.StatusCreated, http.StatusConflict}, response.Status)
	}
	writes := []func(){f.RunSweeps}
	for index := range 4 {
		expired := f.startCheckout(index)
		writes = append(writes, func() { f.PayCheckout(expired) })
	}
	f.Clock.Advance(stock.ReservationDuration)
	for index := range 4 {
		paid, reserved := f.startCheckout(index), f.startCheckout(index)
		f.PayCheckout(paid)
		order := f.Public.GetBuyerOrder(paid).Order
		balance := f.Public.StartBalancePayment(order, nil)
		writes = append(writes,
			func() { f.PayCheckout(reserved) },
			func() { f.PayCheckout(balance) },
			func() { assertHandled(f.postCheckout(index)) },
			func() { assertHandled(f.postStaffOrder(index)) },
			func() { assertHandled(f.patchQuantities(index)) },
			func() { assertHandled(f.Host.PostOrderCash(order, 500_00)) },
			func() { assertHandled(f.Host.PostShopRefund(order, api.ShopRefundInput{})) },
		)
	}
	return writes
}

func (f raceFixture) assertReconciled(t *testing.T) {
	t.Helper()
	assert.Empty(t, f.ListStockDifferences())
	report, err := reconcile.BuildReport(t.Context(), f.DB, f.Clock.Now())
	require.NoError(t, err)
	assert.Empty(t, report.Differences)
}

func runConcurrently(requests []func()) {
	var running sync.WaitGroup
	for _, sendRequest := range requests {
		running.Go(sendRequest)
	}
	running.Wait()
}

func TestConcurrentBuyersAndStaffTakeNoMoreUnitsThanAVariantHas(t *testing.T) {
	t.Parallel()
	f := startRace(t, 5)

	statusCounts := apiclient.CountConcurrentStatuses(40, func(index int) apiclient.Response {
		if index%3 == 0 {
			return f.postStaffOrder(index)
		}
		return f.postCheckout(index)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusConflict: 35}, statusCounts)
	assert.Equal(t, []int{5, 5, 5, 5}, f.listTakenCounts())
}

func TestOneOfThreeOrdersThatWaitForTheLastUnitGetsIt(t *testing.T) {
	t.Parallel()
	f := startRace(t, 1)
	lines := apiclient.BuildBasket(f.products[0], 1)
	postCheckout := func() { f.Public.PostShopOrder(f.Event, lines, nil) }
	postStaffOrder := func() { f.Host.Post(f.BuildPath("/shop-orders"), apiclient.JSON{"buyerName": "Hauwa", "lines": lines}) }

	f.RunBehindLock(t, "SELECT FROM stocks FOR NO KEY UPDATE", postCheckout, postStaffOrder, postCheckout)

	assert.Equal(t, 1, f.CountRows("orders"))
}

func TestLatePaymentsAndNewCheckoutsTakeNoMoreUnitsThanAVariantHas(t *testing.T) {
	t.Parallel()
	f := startRace(t, 5)
	var requests []func()
	for index := range 5 {
		late := f.startCheckout(index)
		requests = append(requests, func() { f.PayCheckout(late) }, func() { f.postCheckout(index) })
	}
	f.Clock.Advance(stock.ReservationDuration)
	f.RunSweeps()

	runConcurrently(requests)

	assert.Equal(t, []int{5, 5, 5, 5}, f.listTakenCounts())
	f.assertReconciled(t)
}

func TestBasketsInOppositeOrdersDoNotDeadlock(t *testing.T) {
	t.Parallel()
	f := startRace(t, 100)

	statusCounts := apiclient.CountConcurrentStatuses(40, f.postCheckout)

	assert.Equal(t, map[int]int{http.StatusCreated: 40}, statusCounts)
}

// The blocker holds the lowest stock and then takes the others, which fails if the waiting write holds one of them.
func TestEveryWriteLocksItsLowestStockFirst(t *testing.T) {
	t.Parallel()
	f := startRace(t, 100)
	late := f.startCheckout(0)
	f.Clock.Advance(stock.ReservationDuration)
	reserved, order := f.startCheckout(1), f.Host.AddShopOrder(f.Event, f.buildBasket(1), nil)

	for _, write := range []struct {
		name string
		run  func()
	}{
		{"checkout", func() { f.startCheckout(0) }},
		{"reversed checkout", func() { f.startCheckout(1) }},
		{"payment", func() { f.PayCheckout(reserved) }},
		{"staff order", func() { f.postStaffOrder(1).RequireSuccess() }},
		{"refund", func() { f.Host.PostShopRefund(order, api.ShopRefundInput{}).RequireSuccess() }},
		{"expiry", f.RunSweeps},
		{"late payment", func() { f.PayCheckout(late) }},
	} {
		var running sync.WaitGroup
		err := f.DB.Transaction(func(blocker *gorm.DB) error {
			const selectStocksSQL = "SELECT FROM stocks WHERE id IN (SELECT stock_id FROM order_lines) ORDER BY id "
			require.NoError(t, blocker.Exec(selectStocksSQL+"LIMIT 1 FOR NO KEY UPDATE").Error)
			running.Go(write.run)
			f.WaitForLockWaiters(1)
			return blocker.Exec(selectStocksSQL + "FOR NO KEY UPDATE NOWAIT").Error
		})
		running.Wait()
		assert.NoError(t, err, write.name)
	}
}

func TestBasketsPaymentsRefundsExpiryAndEditsDoNotDeadlock(t *testing.T) {
	t.Parallel()
	f := startRace(t, 100)

	runConcurrently(f.prepareWrites(t))

	f.assertReconciled(t)
}

func TestCancellationAmongOtherWritesRefundsEveryOrder(t *testing.T) {
	t.Parallel()
	f := startRace(t, 100)
	writes := f.prepareWrites(t)

	runConcurrently(slices.Insert(writes, len(writes)/2, f.CancelEvent))
	f.RunSweeps()

	assert.Len(t, f.Host.ListShopOrders(f.Event, "filter=cancelled"), len(f.Host.ListShopOrders(f.Event, "")))
	assert.Zero(t, f.Host.GetWallet(f.Event).PendingKobo)
	f.assertReconciled(t)
}
