package tickets_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func (f fixture) raisePrice() {
	f.Host.Patch(apiclient.BuildTierPath(f.tier), apiclient.JSON{"priceKobo": 8_000_00}).RequireSuccess()
}

func TestOrderAtAnOldPriceIsRefusedWithTheNewTotal(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.raisePrice()

	response := f.Public.PostTicketOrder(f.tier, apiclient.JSON{"quantity": 2, "expectedAmountKobo": 2 * priceKobo})

	expected := api.Error{Code: "price_changed", Message: "The price has changed. Your total is now ₦16,000."}
	assert.Equal(t, expected, response.RequireError(http.StatusConflict))
}

func TestOrderFormAtAnOldPriceShowsTheNewTotal(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	require.Contains(t, string(f.Public.Get(f.buildFormPath()).Body), `name="priceKobo" value="500000"`)
	f.raisePrice()

	response := f.Public.PostForm(f.buildFormPath(), url.Values{
		"idempotencyKey": {uuid.NewString()}, "priceKobo": {"500000"}, "buyerName": {"Emeka"}, "buyerPhone": {buyerPhone},
	})

	assert.Equal(t, http.StatusConflict, response.Status)
	assert.Contains(t, string(response.Body), "Pay ₦8,000")
}

func TestOrderReplayedAfterAPriceChangeReturnsItsCheckout(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	form := url.Values{"idempotencyKey": {uuid.NewString()}, "priceKobo": {"500000"}, "buyerName": {"Emeka"}, "buyerPhone": {buyerPhone}}
	first := f.Public.PostForm(f.buildFormPath(), form)
	f.raisePrice()

	replay := f.Public.WithCookies(first).PostForm(f.buildFormPath(), form)

	assert.Equal(t, http.StatusSeeOther, replay.Status)
	assert.Equal(t, first.Header.Get("Location"), replay.Header.Get("Location"))
}
