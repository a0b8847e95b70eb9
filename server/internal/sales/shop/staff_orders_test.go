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
	"ariya/internal/platform/database"
)

func listNumbers(f testserver.ShopFixture, query string) []int {
	return database.MapRows(f.Host.ListShopOrders(f.Event, query), func(order api.ShopOrder) int { return *order.Number })
}

// startWithOrders has an unpaid checkout, and orders 1001 (collected), 1002 (paid) and 1003 (owing).
func startWithOrders(t *testing.T) testserver.ShopFixture {
	f := testserver.StartWithShop(t)
	f.StartOrder(nil)
	collected, _ := f.PayOrder(apiclient.JSON{"buyerName": "Bísí Adéléké", "buyerPhone": "0803 555 0177"})
	f.Host.MarkOrderCollected(collected)
	f.PayOrder(nil)
	f.PayPartOfOrder()
	return f
}

func TestOrdersAreFilteredAndSearched(t *testing.T) {
	t.Parallel()
	f := startWithOrders(t)

	for query, expected := range map[string][]int{
		"": {1003, 1002, 1001}, "filter=owing": {1003}, "filter=paid": {1002}, "filter=collected": {1001},
		"search=adeleke+bisi": {1001}, "search=0803+555+0177": {1001}, "search=1002": {1002}, "search=0164&filter=owing": {1003},
	} {
		assert.Equal(t, expected, listNumbers(f, query), query)
	}
}

func TestSecondPageFollowsTheFirst(t *testing.T) {
	t.Parallel()
	f := startWithOrders(t)

	first := apiclient.Decode[api.ShopOrderPage](f.Host.Get(f.BuildPath("/shop-orders?limit=2")))

	assert.Equal(t, []int{1001}, listNumbers(f, "cursor="+*first.NextCursor))
}

func TestTotalsCountPlacedOrders(t *testing.T) {
	t.Parallel()
	f := startWithOrders(t)

	expected := api.ShopTotals{
		OrderCount: 3, OwingCount: 1, PaidCount: 1, CollectedCount: 1, UncollectedCount: 2,
		OrderedKobo: 306_000_00, ReceivedKobo: 264_000_00, OwedKobo: 42_000_00,
	}
	assert.Equal(t, expected, apiclient.Decode[api.ShopTotals](f.Host.Get(f.BuildPath("/shop-totals"))))
}

func TestQuantitiesCountEachVariant(t *testing.T) {
	t.Parallel()
	f := startWithOrders(t)

	actual := apiclient.Decode[api.ShopQuantities](f.Host.Get(f.BuildPath("/shop-quantities"))).Products[0].Variants[0]

	assert.Equal(t, api.VariantQuantities{ID: f.Product.Variants[0].ID, Name: "Indigo", OrderedCount: 6, CollectedCount: 2, InStockCount: 4}, actual)
}

func TestWhatStaffCanOpenOmitsThePaymentID(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, checkout := f.PayOrder(nil)

	actual := string(f.Host.Get(apiclient.BuildShopOrderPath(order, "")).RequireSuccess().Body) + f.GetPage("/shop-orders/"+order.Token)

	assert.NotContains(t, actual, checkout.PaymentID.String())
}

func TestOrderOfAnotherEventIsNotFound(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()
	other := f.CreateEventFixture()
	order.EventID = other.Event.ID

	other.Host.PostOrderCash(order, 1_000_00).RequireError(http.StatusNotFound)
}

func TestOrderAddedWithCashIsPaidOutsideTheWallet(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	order := f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Product, 1), apiclient.JSON{"payment": apiclient.JSON{"method": "cash", "amountKobo": 45_000_00}})

	assert.Equal(t, api.ShopOrderStatusPaid, order.Status)
	assert.Zero(t, f.CountRows("ledger_entries"))
}

func TestRepeatedKeyAddsOneOrder(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	host := f.Host.WithHeader("Idempotency-Key", uuid.NewString())
	expected := host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Product, 10), nil)

	assert.Equal(t, expected, host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Product, 10), nil))
}

func TestRepeatedKeyRecordsCashOnce(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order := f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Product, 1), nil)
	host := f.Host.WithHeader("Idempotency-Key", uuid.NewString())

	host.PostOrderCash(order, 1_000_00).RequireSuccess()
	host.PostOrderCash(order, 1_000_00).RequireSuccess()

	assert.EqualValues(t, 1_000_00, f.Host.GetShopOrder(order).Order.PaidKobo)
}

func TestCashAboveTheBalanceIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()

	assert.Equal(t, "exceeds_balance", f.Host.PostOrderCash(order, order.OwedKobo+1).RequireError(http.StatusConflict).Code)
}

// recordAndVoidCash returns an order of ₦45,000 whose whole payment is void.
func recordAndVoidCash(f testserver.ShopFixture) api.ShopOrder {
	order := f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Product, 1), nil)
	cash := apiclient.Decode[api.ShopOrderDetails](f.Host.PostOrderCash(order, order.TotalKobo)).Payments[0]
	voidPath := apiclient.BuildShopOrderPath(order, "/recorded-payments/"+cash.ID.String()+"/void")
	return apiclient.Decode[api.ShopOrderDetails](f.Host.Post(voidPath, apiclient.JSON{"reason": "Wrong order"})).Order
}

func TestVoidedCashIsOwedAgain(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	assert.EqualValues(t, 45_000_00, recordAndVoidCash(f).OwedKobo)
}

func TestBuyerDoesNotSeeVoidedCash(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	order := recordAndVoidCash(f)

	assert.Empty(t, apiclient.Decode[api.BuyerOrder](f.Public.Get("/shop-orders/"+order.Token)).Payments)
}

func TestOnlinePaymentCannotBeVoided(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayOrder(nil)
	voidPath := apiclient.BuildShopOrderPath(order, "/recorded-payments/"+f.Host.GetShopOrder(order).Payments[0].ID.String()+"/void")

	f.Host.Post(voidPath, apiclient.JSON{"reason": "Wrong order"}).RequireError(http.StatusNotFound)
}

func TestStaffActionsAreAudited(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order := recordAndVoidCash(f)

	var actual []string
	require.NoError(t, f.DB.Table("audit_entries").Where("reference_id = ?", order.ID).Order("sequence").Pluck("action", &actual).Error)

	assert.Equal(t, []string{"add_order", "record_order_payment", "void_order_payment"}, actual)
}

func TestCancellingAnUnpaidOrderReleasesItsStock(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order := f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Product, 3, 2), nil)

	f.Host.Post(apiclient.BuildShopOrderPath(order, "/cancel"), nil).RequireSuccess()

	assert.Equal(t, f.Product.Variants, f.ListVariants())
}

func TestOrderThatHoldsMoneyCannotBeCancelled(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()

	assert.Equal(t, "order_has_payments", f.Host.Post(apiclient.BuildShopOrderPath(order, "/cancel"), nil).RequireError(http.StatusConflict).Code)
}

func TestCollectionCanBeUndone(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayOrder(nil)
	f.Host.MarkOrderCollected(order)

	actual := apiclient.Decode[api.ShopOrderDetails](f.Host.Delete(apiclient.BuildShopOrderPath(order, "/collection"))).Order

	assert.Equal(t, order, actual)
}

func TestRecordedCashAnnouncesTheShopTopic(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()

	assert.Equal(t, "collection,shop", f.Host.PostOrderCash(order, 1_000_00).Header.Get("Changed-Topics"))
}

func TestGuestsOrderTakesTheGuestListsContact(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	guest := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Bísí", "phone": "+2348035550199"})
	cases := map[string]struct {
		staff      apiclient.Account
		buyerPhone string
		expected   *string
	}{
		"from a host":          {staff: f.Host, expected: new("+2348035550199")},
		"unless one is typed":  {staff: f.Host, buyerPhone: "+2348035550100", expected: new("+2348035550100")},
		"not from a treasurer": {staff: f.CreateStaff(api.StaffRoleTreasurer)},
	}
	for name, testCase := range cases {
		order := testCase.staff.AddShopOrder(f.Event, apiclient.BuildBasket(f.Product, 1), apiclient.JSON{"guestId": guest.ID, "buyerPhone": testCase.buyerPhone})

		assert.Equal(t, testCase.expected, order.BuyerPhone, name)
	}
}
