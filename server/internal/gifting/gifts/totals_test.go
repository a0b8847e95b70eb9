package gifts_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/gifting/gifts"
)

// startWithConcurrentGift confirms two gifts of ₦1,000 from Ada, the second while another transaction holds every total.
func startWithConcurrentGift(t *testing.T) testserver.EventFixture {
	f := testserver.StartWithEvent(t)
	gift := apiclient.JSON{"displayName": "Ada", "amountKobo": 1_000_00}
	f.PaySpray(gift)
	writer := f.DB.Begin()
	defer writer.Rollback()
	require.NoError(t, writer.Exec("SELECT refresh_name_totals(?) FROM ledger_totals, gift_totals, name_totals FOR UPDATE", f.Event.ID).Error)
	f.PaySpray(gift)
	return f
}

func TestGiftCountsWhileAnotherTransactionHoldsTheTotals(t *testing.T) {
	t.Parallel()
	f := startWithConcurrentGift(t)

	leaders, err := gifts.ListLeaders(f.DB, f.Event.ID, leaderCount)

	require.NoError(t, err)
	assert.Equal(t, []gifts.Leader{{DisplayName: "Ada", TotalKobo: 2_000_00}}, leaders)
	assert.EqualValues(t, 2_000_00, f.Host.GetSprayConfig(f.Event).SprayTotalKobo)
	assert.EqualValues(t, 2_000_00, f.Host.GetWallet(f.Event).CollectedKobo)
}

func TestSweepRefreshesTheNamesThatAConcurrentGiftLeftStale(t *testing.T) {
	t.Parallel()
	f := startWithConcurrentGift(t)
	require.EqualValues(t, 1, f.CountRows("stale_names"))

	f.RunSweeps()

	assert.Zero(t, f.CountRows("stale_names"))
}

func TestSweepRemovesANameThatWasErasedDuringAnotherGift(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	giver := f.CreateAccount()
	f.PayCheckout(giver.StartSpray(f.GetSpraySlug(), nil))
	writer := f.DB.Begin()
	defer writer.Rollback()
	require.NoError(t, writer.Exec("SELECT refresh_name_totals(?)", f.Event.ID).Error)
	giver.Delete("/me").RequireSuccess()
	require.NoError(t, writer.Commit().Error)

	f.RunSweeps()

	assert.Zero(t, f.CountRows("name_totals")+f.CountRows("stale_names"))
}

func TestConsecutiveGiftsShareOneRowOfTotals(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.PaySpray(nil)
	f.PaySpray(nil)

	for _, table := range []string{"ledger_totals", "gift_totals", "name_totals"} {
		assert.EqualValues(t, 1, f.CountRows(table), table)
	}
}
