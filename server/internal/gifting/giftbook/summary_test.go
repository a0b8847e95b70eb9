package giftbook_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/gifting/gifts"
)

func TestTotalsKeepEachMethodApart(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.PayGift()
	f.recordGift(nil)
	f.recordGift(apiclient.JSON{"method": "transfer", "amountKobo": 300_000_00})
	f.recordGift(apiclient.JSON{"method": "cheque", "amountKobo": 25_000_000_00})
	f.recordGift(itemInput)

	expected := api.GiftTotals{
		PaidCount: 1, PaidKobo: testserver.GiftGrossKobo,
		RecordedCount: 4, CashKobo: 20_000_00, TransferKobo: 300_000_00, ChequeKobo: 25_000_000_00, ItemCount: 50,
	}
	assert.Equal(t, expected, f.Host.GetGiftTotals(f.Event))
}

func TestTotalsOmitUnpaidRefundedAndVoidedGifts(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.StartSpray(nil)
	f.RefundAtPaystack(f.PayGift(), testserver.GiftGrossKobo)
	f.Host.VoidGift(f.recordGift(nil))

	assert.Zero(t, f.Host.GetGiftTotals(f.Event))
}

func TestBreakdownSplitsAFundIntoPaidAndRecorded(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	fund := f.Host.CreateFund(f.Event, nil)
	f.payContribution(fund)
	f.recordGift(apiclient.JSON{"fundId": fund.ID})
	f.recordGift(apiclient.JSON{"fundId": f.Host.CreateFund(f.Event, nil).ID})

	breakdown, err := gifts.GetBreakdown(f.DB, f.Event.ID)

	require.NoError(t, err)
	assert.Equal(t, gifts.Total{Count: 1, Kobo: 5_000_00}, breakdown.FilterByFund(fund.ID).FilterPaid().Sum())
	assert.Equal(t, gifts.Total{Count: 1, Kobo: 20_000_00}, breakdown.FilterByFund(fund.ID).FilterRecorded().Sum())
}

func TestBreakdownAddsPaidAndRecordedSprays(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.PayGift()
	f.recordGift(apiclient.JSON{"kind": "spray"})
	f.recordGift(nil)

	breakdown, err := gifts.GetBreakdown(f.DB, f.Event.ID)

	require.NoError(t, err)
	assert.Equal(t, gifts.Total{Count: 2, Kobo: 25_000_00}, breakdown.FilterByKind(api.GiftKindSpray).Sum())
}

func TestDashboardKeepsRecordedGiftsApart(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.PayGift()
	f.recordGift(apiclient.JSON{"kind": "spray"})

	dashboard := apiclient.Decode[api.Dashboard](f.Host.Get(f.BuildPath("/dashboard")))

	assert.Equal(t, 1, dashboard.RecordedGiftCount)
	assert.EqualValues(t, 20_000_00, dashboard.RecordedKobo)
	assert.Equal(t, testserver.GiftGrossKobo, dashboard.SprayedKobo)
}
