package gifts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

func TestGiftCountsOnlyAfterItsPayment(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checkout := f.StartSpray(nil)
	require.Zero(t, f.Host.GetSprayConfig(f.Event).SprayCount)

	f.PayCheckout(checkout)

	config := f.Host.GetSprayConfig(f.Event)
	assert.Equal(t, 1, config.SprayCount)
	assert.EqualValues(t, 100_000, config.SprayTotalKobo)
}

func TestAnonymousGiftStoresNeitherNameNorUser(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	payer := f.CreateAccount()

	f.PayCheckout(payer.StartSpray(f.GetSpraySlug(), apiclient.JSON{"displayName": "Secret Admirer", "anonymous": true}))

	for _, table := range []string{"gifts", "payments", "ledger_entries", "idempotency_keys"} {
		var rows string
		require.NoError(t, f.DB.Raw("SELECT lower(json_agg(stored)::text) FROM "+table+" AS stored").Scan(&rows).Error)
		assert.NotContains(t, rows, "admirer", table)
		assert.NotContains(t, rows, payer.User.ID.String(), table)
	}
}

func TestRefundedGiftNoLongerCounts(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checkout := f.PaySpray(nil)

	require.NoError(t, f.Paystack.StartRefund(checkout.CheckoutURL, 100_000))

	assert.Zero(t, f.Host.GetSprayConfig(f.Event).SprayCount)
}

func TestPartlyRefundedGiftCountsItsRemainder(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checkout := f.PaySpray(nil)

	require.NoError(t, f.Paystack.StartRefund(checkout.CheckoutURL, 30_000))

	assert.EqualValues(t, 70_000, f.Host.GetSprayConfig(f.Event).SprayTotalKobo)
}

func getGiftSuffix(t *testing.T, f testserver.EventFixture) string {
	t.Helper()
	var giftID string
	require.NoError(t, f.DB.Raw("SELECT id FROM gifts").Scan(&giftID).Error)
	return "/gifts/" + giftID
}

func TestHiddenGiftKeepsItsMoney(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.PaySpray(nil)

	f.Host.Patch(f.BuildPath(getGiftSuffix(t, f)), apiclient.JSON{"hidden": true}).RequireSuccess()

	assert.EqualValues(t, 100_000, f.Host.GetSprayConfig(f.Event).SprayTotalKobo)
}

func TestHostCannotHideAnotherEventsGift(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.PaySpray(nil)
	other := f.CreateEventFixture()

	response := other.Host.Patch(other.BuildPath(getGiftSuffix(t, f)), apiclient.JSON{"hidden": true})

	response.RequireError(http.StatusNotFound)
}
