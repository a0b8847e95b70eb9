package registry_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/api"
)

func startWithDisputedPurchase(t *testing.T) (fixture, api.Checkout) {
	f := startWithRegistry(t)
	checkout := f.startPurchase(nil)
	f.PayCheckout(checkout)
	require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))
	return f, checkout
}

func TestOpenDisputeHoldsTheItem(t *testing.T) {
	t.Parallel()
	f, _ := startWithDisputedPurchase(t)

	assert.Equal(t, "sold_out", f.Public.PostRegistryPurchase(f.slug, f.item, nil).RequireError(http.StatusConflict).Code)
}

func TestWonDisputeRestoresTheRegistryGift(t *testing.T) {
	t.Parallel()
	f, checkout := startWithDisputedPurchase(t)
	require.Empty(t, f.listGifts())

	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, 0))

	assert.Len(t, f.listGifts(), 1)
}

func TestDisputeWonAfterItsItemWasResoldRefundsTheGiver(t *testing.T) {
	t.Parallel()
	f, checkout := startWithDisputedPurchase(t)
	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, f.item.PriceKobo))
	f.PayCheckout(f.startPurchase(nil))

	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, 0))

	assert.Equal(t, f.item.PriceKobo, f.WaitForRefunds(checkout, 1)[0].AmountKobo)
	assert.Len(t, f.listGifts(), 1)
}
