package registry_test

import (
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func TestGiverPastTheAddressLimitBuysWithACode(t *testing.T) {
	t.Parallel()
	const email = "ngozi@example.com"
	f := startWithRegistry(t)
	f.setItemQuantity(30)
	f.startPurchase(apiclient.JSON{"quantity": 10})
	f.startPurchase(apiclient.JSON{"quantity": 10})
	path := "/s/" + f.slug + "/items/" + f.item.ID.String()

	form := f.Public.PostForm(path, url.Values{"idempotencyKey": {uuid.NewString()}, "displayName": {"Ngozi"}, "quantity": {"2"}}).ReadHiddenFields()
	require.Equal(t, 20, f.getPublicRegistry().Items[0].Reserved)
	form.Set("contact", email)
	form = f.Public.PostForm(path, form).ReadHiddenFields()
	form.Set("code", f.Outbox.FindCode(email))
	f.PayCheckout(api.Checkout{CheckoutURL: f.Public.PostForm(path, form).Header.Get("Location")})

	assert.Equal(t, 2, f.getPublicRegistry().Items[0].Purchased)
}
