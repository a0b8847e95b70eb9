package registry_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
)

func TestPurchaseAtAnOldPriceIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	f.Host.Patch(f.buildItemPath(), apiclient.JSON{"priceKobo": 50_000_00}).RequireSuccess()

	response := f.Public.PostRegistryPurchase(f.slug, f.item, apiclient.JSON{"expectedAmountKobo": f.item.PriceKobo})

	assert.Equal(t, "price_changed", response.RequireError(http.StatusConflict).Code)
}

func TestItemFormAtAnOldPriceShowsTheNewTotal(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	formPath := "/s/" + f.slug + "/items/" + f.item.ID.String()
	require.Contains(t, string(f.Public.Get(formPath).Body), `name="priceKobo" value="4500000"`)
	f.Host.Patch(f.buildItemPath(), apiclient.JSON{"priceKobo": 50_000_00}).RequireSuccess()

	response := f.Public.PostForm(formPath, url.Values{"idempotencyKey": {uuid.NewString()}, "priceKobo": {"4500000"}})

	assert.Equal(t, http.StatusConflict, response.Status)
	assert.Contains(t, string(response.Body), "Pay ₦50,000")
}
