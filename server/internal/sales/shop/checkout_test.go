package shop_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func TestPaidBasketSellsEveryLine(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	order, _ := f.PayOrder(nil)

	assert.Equal(t, api.ShopOrderStatusPaid, order.Status)
	assert.Equal(t, []int{2, 1}, database.MapRows(f.ListVariants(), func(variant api.ProductVariant) int { return variant.Sold }))
}

func TestOrderCreatesNoGuestOrGift(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	f.PayOrder(nil)

	assert.Zero(t, f.CountRows("guests")+f.CountRows("gifts"))
}

func TestOrderEntersTheWalletAsShopMoney(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	f.PayOrder(nil)

	assert.EqualValues(t, 102_000_00, f.Host.ListTransactions(f.Event, "filter=shop").Items[0].GrossKobo)
}

func TestReceiptListsTheLines(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	_, checkout := f.PayOrder(nil)

	assert.Regexp(t, `(?s)2 × Cord lace \(Indigo\).*1 × Cord lace \(Wine\)`, f.GetPage("/p/"+checkout.PaymentID.String()))
}

func TestBasketWithOneShortLineReservesNothing(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	for field, lines := range map[string]api.Basket{"lines.0.quantity": apiclient.BuildBasket(f.Product, 11, 1), "lines.1.quantity": apiclient.BuildBasket(f.Product, 1, 11)} {
		appError := f.Public.PostShopOrder(f.Event, lines, nil).RequireError(http.StatusConflict)

		assert.Equal(t, "sold_out", appError.Code)
		assert.Contains(t, *appError.Fields, field)
	}
	assert.Equal(t, f.Product.Variants, f.ListVariants())
}

func TestLatePaymentWithOneShortLineSellsNothingAndIsRefunded(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	checkout := f.StartOrder(nil)
	f.Clock.Advance(35 * time.Minute)
	f.RunSweeps()
	f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Product, 0, 10), nil)

	f.PayCheckout(checkout)

	assert.EqualValues(t, 102_000_00, f.WaitForRefunds(checkout, 1)[0].AmountKobo)
	assert.Zero(t, f.ListVariants()[0].Sold)
}

func TestChangedBasketReplacesTheBuyersReservation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	abandoned := f.StartOrder(nil)

	f.StartOrder(apiclient.JSON{"lines": apiclient.BuildBasket(f.Product, 10), "previousPaymentId": abandoned.PaymentID})

	assert.Equal(t, []int{10, 0}, database.MapRows(f.ListVariants(), func(variant api.ProductVariant) int { return variant.Reserved }))
}

func TestBasketOfOtherVariantsReplacesTheBuyersReservation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	abandoned := f.StartOrder(apiclient.JSON{"lines": apiclient.BuildBasket(f.Product, 2)})

	f.StartOrder(apiclient.JSON{"lines": apiclient.BuildBasket(f.Product, 0, 1), "previousPaymentId": abandoned.PaymentID})

	assert.Zero(t, f.ListVariants()[0].Reserved)
}

func TestTicketOrderLeavesTheBuyersBasketReserved(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	abandoned := f.StartOrder(nil)

	f.Public.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), apiclient.JSON{"previousPaymentId": abandoned.PaymentID})

	assert.Equal(t, 2, f.ListVariants()[0].Reserved)
}

func TestInvalidOrderIsRefusedAtItsField(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	overridesByField := map[string]apiclient.JSON{
		"buyerPhone":       {"buyerPhone": ""},
		"lines.0.quantity": {"lines": apiclient.BuildBasket(f.Product, 21)},
		"lines.1.quantity": {"lines": append(apiclient.BuildBasket(f.Product, 1), apiclient.BuildBasket(f.Product, 1)...)},
		"partAmountKobo":   {"partAmountKobo": 60_000_00},
	}

	for field, overrides := range overridesByField {
		assert.Contains(t, *f.PostOrder(overrides).RequireError(http.StatusBadRequest).Fields, field)
	}
}

func TestVariantOfAnotherEventIsNotFound(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.Product = f.CreateEventFixture().OpenShop().Product

	f.PostOrder(nil).RequireError(http.StatusNotFound)
}

func TestPartPaymentAtAnOldTotalIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"allowsPartPayment": true})

	response := f.PostOrder(apiclient.JSON{"partAmountKobo": 60_000_00, "expectedAmountKobo": 90_000_00})

	assert.Equal(t, "price_changed", response.RequireError(http.StatusConflict).Code)
}

func TestOrderPastTheDeadlineIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"orderDeadline": f.Clock.Now().Add(-time.Second)})

	assert.Equal(t, "sales_ended", f.PostOrder(nil).RequireError(http.StatusConflict).Code)
}

func TestProductOverridesTheShopsDeadline(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"orderDeadline": f.Clock.Now().Add(-time.Second)})

	f.Host.Patch(apiclient.BuildProductPath(f.Product), apiclient.JSON{"orderDeadline": f.Event.StartAt}).RequireSuccess()

	f.PostOrder(nil).RequireSuccess()
}

func TestPrivateEventSellsOnlyThroughAnInvitation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"visibility": "private"}).RequireSuccess()

	f.PostOrder(nil).RequireError(http.StatusNotFound)
	f.PostOrder(apiclient.JSON{"inviteToken": apiclient.GetInviteToken(f.AddGuest())}).RequireSuccess()
}

func TestApprovalPrecedesAnOrder(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"requireApproval": true}).RequireSuccess()

	f.PostOrder(nil).RequireError(http.StatusForbidden)
}

func TestCatalogListsOnlyTheGuestsOwnOrdersAfterAReissue(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	guest := f.AddGuest()
	f.PayOrder(nil)
	order, _ := f.PayOrder(apiclient.JSON{"inviteToken": apiclient.GetInviteToken(guest)})

	catalogPath := f.BuildPath("/shop-catalog?inviteToken=" + apiclient.GetInviteToken(f.Host.ReissueGuest(guest)))

	actual := apiclient.Decode[api.ShopCatalog](f.Public.Get(catalogPath)).OwnOrders
	require.Len(t, actual, 1)
	assert.Equal(t, order.ID, actual[0].ID)
}

func TestDeletedBuyersOrderLosesItsNameAndStaysPaid(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	buyer := f.CreateAccount()
	f.PayCheckout(buyer.OrderProducts(f.Event, apiclient.BuildBasket(f.Product, 1), nil))

	buyer.Delete("/me").RequireSuccess()

	actual := f.Host.ListShopOrders(f.Event, "filter=paid")[0]
	assert.Empty(t, actual.BuyerName)
	assert.Nil(t, actual.BuyerPhone)
}
