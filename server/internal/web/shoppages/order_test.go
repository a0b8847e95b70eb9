package shoppages_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/testserver"
	"ariya/internal/api"
)

const qrCodeLabel = "Collection code of order"

func TestPaidCheckoutLeadsToItsOrder(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, checkout := f.PayOrder(nil)

	purchasePath := f.Public.Get("/p/" + checkout.PaymentID.String() + "/return").Header.Get("Location")

	assert.Equal(t, "/o/"+order.Token, f.Public.Get(purchasePath).Header.Get("Location"))
}

func TestUnpaidCheckoutLeadsToItsPayment(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	receiptPath := "/p/" + f.StartOrder(nil).PaymentID.String()

	assert.Equal(t, receiptPath, f.Public.Get(receiptPath+"/order").Header.Get("Location"))
}

func TestOrderPageShowsThePaymentIDOnlyInThePayersBrowser(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, checkout := f.PayOrder(nil)
	paymentID := checkout.PaymentID.String()

	payer := f.Public.WithCookies(f.Public.Get("/p/" + paymentID + "/order"))

	assert.Contains(t, string(payer.Get(order.OrderURL).Body), paymentID)
	assert.NotContains(t, f.GetPage(order.OrderURL), paymentID)
}

func TestChangedBalanceIsShownBeforeAnyCheckout(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()
	fields := f.Public.Get(order.OrderURL).ReadHiddenFields()
	fields.Set("idempotencyKey", uuid.NewString())
	f.Host.PostOrderCash(order, 2_000_00).RequireSuccess()

	assert.Contains(t, string(f.Public.PostForm(order.OrderURL, fields).Body), "Your balance has changed. It is now ₦40,000.")
}

func TestPartAboveTheBalanceIsRefusedAtItsField(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()

	response := f.Public.PostForm(order.OrderURL, url.Values{"idempotencyKey": {uuid.NewString()}, "payment": {"part"}, "partAmountKobo": {"50,000"}})

	assert.Contains(t, string(response.Body), `id="part-amount-error" role="alert">That’s more than the ₦42,000`)
}

func TestOnlyAnOrderThatCanBeCollectedShowsItsCode(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	owing, _ := f.PayPartOfOrder()
	collected, _ := f.PayOrder(nil)
	refunded, _ := f.PayOrder(nil)
	f.Host.MarkOrderCollected(collected)
	f.Host.PostShopRefund(refunded, api.ShopRefundInput{}).RequireSuccess()
	pending := f.Public.GetBuyerOrder(f.StartOrder(nil)).Order

	for pageURL, expected := range map[string]bool{
		owing.OrderURL: true, *owing.CollectionURL: true, pending.OrderURL: false,
		collected.OrderURL: false, *collected.CollectionURL: false, refunded.OrderURL: false, *refunded.CollectionURL: false,
	} {
		assert.Equal(t, expected, strings.Contains(f.GetPage(pageURL), qrCodeLabel), pageURL)
	}
}

func TestCollectionPageHasNoTokenMoneyOrContact(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()

	page := f.GetPage(*order.CollectionURL)

	assert.Contains(t, page, "2 × Cord lace")
	assert.NotRegexp(t, order.Token+"|₦|8035550164", page)
}

func TestCollectionPageNeedsTheOrdersSignature(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayOrder(nil)

	for _, key := range []string{order.ID.String(), order.ID.String() + ".0123456789abcdef", order.Token} {
		assert.Equal(t, http.StatusNotFound, f.Public.Get("/c/"+key).Status, key)
	}
}

func TestCollectionCodeDownloadsAsAnImage(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayOrder(nil)

	dimensions, _ := f.DownloadImage(*order.CollectionURL + "/code.png")

	assert.Equal(t, 780, dimensions.X)
}

func TestOrderPageSubtractsCashThatTheHostReturned(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()
	f.Host.PostOrderCash(order, 10_000_00).RequireSuccess()
	f.Host.PostShopRefund(order, api.ShopRefundInput{}).RequireSuccess()

	f.Host.PostHandBack(order, 10_000_00).RequireSuccess()

	assert.Contains(t, f.GetPage(order.OrderURL), "<dt>Returned by the host</dt><dd>−₦10,000</dd>")
}
