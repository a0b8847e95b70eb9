package tickets_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

var tenTickets = apiclient.JSON{"quantity": 10}

// startAtTheAddressLimit returns a tier of 60, of which the test's own address holds 20, and its last checkout.
func startAtTheAddressLimit(t *testing.T) (fixture, api.Checkout) {
	t.Helper()
	f := startWithTier(t, apiclient.JSON{"quantity": 60})
	f.Public.OrderTickets(f.tier, tenTickets)
	return f, f.Public.OrderTickets(f.tier, tenTickets)
}

func buildOrderForm() url.Values {
	return url.Values{"idempotencyKey": {uuid.NewString()}, "buyerName": {"Ngozi Eze"}, "buyerPhone": {otherBuyerPhone}}
}

// requestBuyerCode submits orderForm and the contact step as a browser does, and returns the form of the code step.
func (f fixture) requestBuyerCode(orderForm url.Values) url.Values {
	form := f.Public.PostForm(f.buildFormPath(), orderForm).ReadHiddenFields()
	form.Set("contact", otherBuyerPhone)
	form = f.Public.PostForm(f.buildFormPath(), form).ReadHiddenFields()
	form.Set("code", f.Outbox.FindCode(otherBuyerPhone))
	return form
}

func TestUnpaidOrdersOfOneAddressHoldThirtyPercent(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"quantity": 500})

	actual := apiclient.CountConcurrentStatuses(50, func(int) apiclient.Response { return f.Public.PostTicketOrder(f.tier, tenTickets) })

	assert.Equal(t, map[int]int{http.StatusCreated: 15, http.StatusTooManyRequests: 35}, actual)
	assert.Equal(t, 150, f.reloadTier().Reserved)
}

func TestAddressHoldsTwentyUnitsOfASmallStock(t *testing.T) {
	t.Parallel()
	f, _ := startAtTheAddressLimit(t)

	assert.Equal(t, "address_limit", f.Public.PostTicketOrder(f.tier, nil).RequireError(http.StatusTooManyRequests).Code)
}

func TestHoldsOfOneAddressLeaveAnotherItsShare(t *testing.T) {
	t.Parallel()
	f, _ := startAtTheAddressLimit(t)

	assert.Equal(t, http.StatusCreated, f.Public.WithAddress(apiclient.BuildAddress(1)).PostTicketOrder(f.tier, tenTickets).Status)
}

func TestBuyerAtTheAddressLimitReplacesTheirOwnHold(t *testing.T) {
	t.Parallel()
	f, checkout := startAtTheAddressLimit(t)

	response := f.Public.PostTicketOrder(f.tier, apiclient.JSON{"quantity": 10, "previousPaymentId": checkout.PaymentID})

	assert.Equal(t, http.StatusCreated, response.Status)
}

func TestPayingHallBehindOneAddressBuysTheWholeStock(t *testing.T) {
	t.Parallel()
	const batchSize, batchCount = 50, 4
	f := startWithTier(t, apiclient.JSON{"quantity": batchSize * batchCount})

	for batchIndex := range batchCount {
		checkouts := make([]api.Checkout, batchSize)
		for index := range checkouts {
			checkouts[index] = f.Public.OrderTickets(f.tier, apiclient.JSON{"buyerPhone": fmt.Sprintf("+234803%07d", batchIndex*batchSize+index)})
		}
		for _, checkout := range checkouts {
			f.PayCheckout(checkout)
		}
	}

	assert.Equal(t, batchSize*batchCount, f.reloadTier().Sold)
}

func TestSignedInBuyerHoldsOneOrderPastTheAddressLimit(t *testing.T) {
	t.Parallel()
	f, _ := startAtTheAddressLimit(t)
	buyer := f.CreateAccount()
	buyer.OrderTickets(f.tier, tenTickets)

	assert.Equal(t, "hold_limit", buyer.PostTicketOrder(f.tier, nil).RequireError(http.StatusTooManyRequests).Code)
}

func TestAliasesOfOneMailboxShareAHoldLimit(t *testing.T) {
	t.Parallel()
	f, _ := startAtTheAddressLimit(t)
	f.SignIn("ngozi@gmail.com").OrderTickets(f.tier, tenTickets)

	for _, alias := range []string{"ngozi+2@gmail.com", "n.gozi@googlemail.com"} {
		assert.Equal(t, http.StatusTooManyRequests, f.SignIn(alias).PostTicketOrder(f.tier, tenTickets).Status, alias)
	}
}

func TestSignedInBuyerAlsoHoldsTheShareOfTheirAddress(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"quantity": 60})
	buyer := f.CreateAccount()

	actual := apiclient.CountConcurrentStatuses(6, func(int) apiclient.Response { return buyer.PostTicketOrder(f.tier, tenTickets) })

	assert.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusTooManyRequests: 3}, actual)
}

func TestVisitorPastTheAddressLimitOrdersWithACode(t *testing.T) {
	t.Parallel()
	f, _ := startAtTheAddressLimit(t)

	response := f.Public.PostForm(f.buildFormPath(), f.requestBuyerCode(buildOrderForm()))

	require.Equal(t, http.StatusSeeOther, response.Status)
	f.PayCheckout(api.Checkout{CheckoutURL: response.Header.Get("Location")})
	assert.Equal(t, "Ngozi Eze", f.Host.ListGuests(f.Event, "")[0].Name)
}

func TestWrongCodeHoldsNothingPastTheAddressLimit(t *testing.T) {
	t.Parallel()
	f, _ := startAtTheAddressLimit(t)
	form := f.requestBuyerCode(buildOrderForm())
	form.Set("code", "wrong")

	response := f.Public.PostForm(f.buildFormPath(), form)

	assert.Contains(t, string(response.Body), "That code isn’t right")
	assert.Equal(t, 20, f.reloadTier().Reserved)
}

func TestCodeStepPastTheAddressLimitCanBeRepeated(t *testing.T) {
	t.Parallel()
	f, _ := startAtTheAddressLimit(t)
	form := f.requestBuyerCode(buildOrderForm())

	first, second := f.Public.PostForm(f.buildFormPath(), form), f.Public.PostForm(f.buildFormPath(), form)

	assert.Equal(t, http.StatusSeeOther, second.Status)
	assert.Equal(t, first.Header.Get("Location"), second.Header.Get("Location"))
}

func TestVerifiedBrowserNeedsNoSecondCodeAtTheAddressLimit(t *testing.T) {
	t.Parallel()
	f, _ := startAtTheAddressLimit(t)
	verification := f.Public.PostForm(f.buildFormPath(), f.requestBuyerCode(buildOrderForm()))
	f.PayCheckout(api.Checkout{CheckoutURL: verification.Header.Get("Location")})

	assert.Equal(t, http.StatusSeeOther, f.Public.WithCookies(verification).PostForm(f.buildFormPath(), buildOrderForm()).Status)
}

func TestSessionTokenIsNoContactProofAtTheAddressLimit(t *testing.T) {
	t.Parallel()
	f, _ := startAtTheAddressLimit(t)

	response := f.Public.WithHeader("Cookie", "contact="+f.Host.Token).PostForm(f.buildFormPath(), buildOrderForm())

	assert.Contains(t, string(response.Body), "Confirm it’s you")
}
