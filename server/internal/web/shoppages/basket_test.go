package shoppages_test

import (
	"net/http"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

type JSON = apiclient.JSON

var basketRowPattern = regexp.MustCompile(`(?s)<li .*?</li>`)

func buildShopPath(f testserver.ShopFixture) string {
	return "/e/" + f.Event.ID.String() + "/shop"
}

// basketForm is the open basket of two Indigo and one Wine, with its buyer's details typed.
type basketForm struct {
	url    string
	fields url.Values
}

func openBasket(f testserver.ShopFixture) basketForm {
	return openBasketOf(f, f.Product.Variants[0].ID.String()+"=2&"+f.Product.Variants[1].ID.String()+"=1")
}

func openBasketOf(f testserver.ShopFixture, selection string) basketForm {
	basketURL := f.Public.Send(http.MethodPost, buildShopPath(f)+"/selection", "application/x-www-form-urlencoded", []byte(selection)).Header.Get("Location")
	fields := f.Public.Get(basketURL).RequireSuccess().ReadHiddenFields()
	fields.Set("idempotencyKey", uuid.NewString())
	fields.Set("buyerName", "Chiamaka Nwosu")
	fields.Set("buyerPhone", "0803 555 0164")
	return basketForm{url: basketURL, fields: fields}
}

func (b basketForm) submit(client apiclient.Client) apiclient.Response {
	return client.PostForm(b.url, b.fields)
}

func changeWine(f testserver.ShopFixture, changes JSON) {
	changes["id"] = f.Product.Variants[1].ID
	f.Host.Patch(apiclient.BuildProductPath(f.Product), JSON{"variants": []JSON{changes}}).RequireSuccess()
}

func TestRepeatedSubmissionLeadsToTheSameCheckout(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	basket := openBasket(f)

	first := basket.submit(f.Public)
	second := basket.submit(f.Public.WithCookies(first))

	require.Equal(t, http.StatusSeeOther, first.Status)
	assert.Equal(t, first.Header.Get("Location"), second.Header.Get("Location"))
}

func TestOrderingAgainAfterPaystackHoldsTheStockOnce(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	basket := openBasket(f)
	browser := f.Public.WithCookies(basket.submit(f.Public))

	basket.fields.Set("change", f.Product.Variants[0].ID.String()+"_3")
	changed := basket.submit(browser)
	basket.url = changed.Header.Get("Location")
	basket.fields.Del("change")
	basket.fields.Set("idempotencyKey", uuid.NewString())
	basket.submit(f.Public.WithCookies(changed))

	assert.Equal(t, 3, f.ListVariants()[0].Reserved)
}

func TestProductsReopenWithTheAbandonedBasket(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	browser := f.Public.WithCookies(openBasket(f).submit(f.Public))

	assert.Contains(t, string(browser.Get(buildShopPath(f)).Body), "<option selected>2</option>")
}

func TestProductsReopenWithEveryLineOfTheLongestBasket(t *testing.T) {
	t.Parallel()
	const lineCount = 20
	f := testserver.StartWithShop(t)
	var variants []JSON
	for index := range lineCount {
		variants = append(variants, JSON{"name": strconv.Itoa(index), "priceKobo": 45_000_00, "quantity": 5})
	}
	selection := url.Values{}
	for _, variant := range f.Host.CreateProduct(f.Event, JSON{"name": "Gele", "variants": variants}).Variants {
		selection.Set(variant.ID.String(), "1")
	}

	browser := f.Public.WithCookies(openBasketOf(f, selection.Encode()).submit(f.Public))

	assert.Equal(t, lineCount, strings.Count(string(browser.Get(buildShopPath(f)).Body), "<option selected>1</option>"))
}

func TestStepperKeepsWhatWasTyped(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	basket := openBasket(f)
	basket.fields.Set("change", f.Product.Variants[1].ID.String()+"_0")

	response := basket.submit(f.Public)

	page := string(f.Public.WithCookies(response).Get(response.Header.Get("Location")).Body)
	assert.Contains(t, page, "data-total>₦90,000")
	assert.Contains(t, page, `value="Chiamaka Nwosu"`)
	assert.Zero(t, f.CountRows("orders"))
}

func TestRefusalIsShownBesideItsLineWithTheInputKept(t *testing.T) {
	t.Parallel()
	for expected, changes := range map[string]JSON{
		"Sold out":                   {"quantity": 0},
		"This is no longer on sale.": {"isRemoved": true},
		"This was ₦12,000 each, and is now ₦15,000.": {"priceKobo": 15_000_00},
	} {
		t.Run(expected, func(t *testing.T) {
			t.Parallel()
			f := testserver.StartWithShop(t)
			basket := openBasket(f)
			changeWine(f, changes)

			page := string(basket.submit(f.Public).Body)

			rows := basketRowPattern.FindAllString(page, -1)
			require.Len(t, rows, 2)
			assert.NotContains(t, rows[0], `role="alert"`)
			assert.Contains(t, rows[1], expected)
			assert.Contains(t, page, `value="Chiamaka Nwosu"`)
		})
	}
}

func TestRefusalOfTheWholeBasketGivesItsReason(t *testing.T) {
	t.Parallel()
	for expected, closeShop := range map[string]func(f testserver.ShopFixture){
		"The host approves guests first": func(f testserver.ShopFixture) { f.UpdateEvent(JSON{"requireApproval": true}) },
		"This event was cancelled":       func(f testserver.ShopFixture) { f.CancelEvent() },
		"The order deadline has passed.": func(f testserver.ShopFixture) {
			f.Host.UpdateShopSettings(f.Event, JSON{"orderDeadline": f.Clock.Now().Add(-time.Minute)})
		},
	} {
		t.Run(expected, func(t *testing.T) {
			t.Parallel()
			f := testserver.StartWithShop(t)
			basket := openBasket(f)
			closeShop(f)

			page := string(basket.submit(f.Public).Body)

			assert.Contains(t, page, expected)
			assert.Contains(t, page, `value="Chiamaka Nwosu"`)
		})
	}
}

func TestPartPaymentBelowTheMinimumIsRefusedAtItsField(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.Host.UpdateShopSettings(f.Event, JSON{"allowsPartPayment": true})
	basket := openBasket(f)
	basket.fields.Set("payment", "part")
	basket.fields.Set("partAmountKobo", "20k")

	page := string(basket.submit(f.Public).Body)

	assert.Contains(t, page, `id="part-amount-error" role="alert">Pay at least ₦51,000 now.`)
	assert.Contains(t, page, `value="20k"`)
}

func TestRefusedPartPaymentIsExplainedWhenItsFieldIsGone(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	basket := openBasket(f)
	basket.fields.Set("payment", "part")
	basket.fields.Set("partAmountKobo", "60,000")

	assert.Contains(t, string(basket.submit(f.Public).Body), "This shop takes payment in full.")
}

func TestBuyerPastTheAddressLimitVerifiesAContactAndThenPays(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	changeWine(f, JSON{"quantity": 50})
	f.StartOrder(JSON{"lines": apiclient.BuildBasket(f.Product, 0, 20)})
	basket := openBasket(f)

	basket.fields = basket.submit(f.Public).ReadHiddenFields()
	basket.fields.Set("contact", "chiamaka@example.com")
	basket.fields = basket.submit(f.Public).ReadHiddenFields()
	f.WaitForCodeDeliveries()
	basket.fields.Set("code", f.Outbox.FindCode("chiamaka@example.com"))

	assert.Equal(t, http.StatusSeeOther, basket.submit(f.Public).Status)
	assert.Equal(t, 21, f.ListVariants()[1].Reserved)
}
