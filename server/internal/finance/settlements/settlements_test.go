package settlements_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
)

func TestTimeAloneReleasesNothing(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.PayGift()

	f.Clock.Advance(7 * 24 * time.Hour)
	f.RunSweeps()

	assert.Equal(t, testserver.Balances{PendingKobo: testserver.GiftNetKobo}, f.GetBalances())
}

func TestSettlementReleasesOnlyItsOwnPayments(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.PayGift()
	f.Paystack.CreateSettlement("success")
	f.PayGift()

	f.RunSweeps()

	assert.Equal(t, testserver.Balances{PendingKobo: testserver.GiftNetKobo, AvailableKobo: testserver.GiftNetKobo}, f.GetBalances())
}

func TestUnsuccessfulSettlementsReleaseNothing(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	for _, status := range []string{"pending", "processing", "failed"} {
		f.PayGift()
		f.Paystack.CreateSettlement(status)
	}

	f.RunSweeps()

	assert.Equal(t, testserver.Balances{PendingKobo: 3 * testserver.GiftNetKobo}, f.GetBalances())
}

func TestOldSettlementOnALaterPageIsReleasedWhenItSucceeds(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.Paystack.SetMaxPageSize(1)
	f.PayGift()
	oldSettlementID := f.Paystack.CreateSettlement("pending")
	f.PayGift()
	f.SettlePayments()

	f.Paystack.SetSettlementStatus(oldSettlementID, "success")
	f.RunSweeps()

	assert.Equal(t, testserver.Balances{AvailableKobo: 2 * testserver.GiftNetKobo}, f.GetBalances())
}

// startWithTwoPages has two paid gifts, which a settlement lists on a page each.
func startWithTwoPages(t *testing.T) testserver.WalletFixture {
	f := testserver.StartWithWallet(t)
	f.Paystack.SetMaxPageSize(1)
	f.PayGift()
	f.PayGift()
	return f
}

func TestImportResumesAtThePageThatWasRateLimited(t *testing.T) {
	t.Parallel()
	f := startWithTwoPages(t)
	f.Paystack.InjectFault(fakepaystack.RouteListSettledTransactions, fakepaystack.FaultNone, fakepaystack.FaultRateLimited)
	f.SettlePayments()

	f.Clock.Advance(time.Minute)
	f.RunSweeps()

	assert.Equal(t, testserver.Balances{AvailableKobo: 2 * testserver.GiftNetKobo}, f.GetBalances())
	assert.Equal(t, 3, f.Paystack.CountRequests(fakepaystack.RouteListSettledTransactions))
}

func TestSettlementWhoseRowsDifferFromItsTotalIsReadAgain(t *testing.T) {
	t.Parallel()
	for name, listedIndexes := range map[string][]int{"missing row": {0}, "repeated row": {0, 0}} {
		t.Run(name, func(t *testing.T) {
			f := startWithTwoPages(t)
			settlementID := f.Paystack.CreateSettlement("success")
			f.Paystack.SetSettlementListing(settlementID, listedIndexes...)
			f.RunSweeps()
			require.Zero(t, f.CountRows("imported_settlements"))

			f.Paystack.SetSettlementListing(settlementID)
			f.Clock.Advance(time.Hour)
			f.RunSweeps()

			assert.Equal(t, testserver.Balances{AvailableKobo: 2 * testserver.GiftNetKobo}, f.GetBalances())
		})
	}
}

func TestImportedSettlementIsNotReadAgain(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)

	f.RunSweeps()

	assert.Equal(t, 1, f.Paystack.CountRequests(fakepaystack.RouteListSettledTransactions))
}

func TestPaymentConfirmedAfterItsSettlementIsReleased(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.Paystack.HoldWebhooks()
	f.PayGift()
	f.SettlePayments()
	require.Equal(t, testserver.Balances{}, f.GetBalances())

	require.NoError(t, f.Paystack.DeliverWebhooks(f.Paystack.TakeHeldWebhooks()...))
	f.RunSweeps()

	assert.Equal(t, testserver.Balances{AvailableKobo: testserver.GiftNetKobo}, f.GetBalances())
}

func TestSettlementCorrectsAnEstimatedFee(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.PayGift(testserver.HideFee(testserver.GiftProviderFeeKobo + 120_00))

	f.SettlePayments()

	assert.Equal(t, testserver.Balances{AvailableKobo: testserver.GiftNetKobo - 120_00}, f.GetBalances())
	assert.Equal(t, testserver.GiftProviderFeeKobo+120_00, f.Host.GetWallet(f.Event).ProviderFeeKobo)
}

func TestHostPaysNoFeeCorrectionOnARefundedPayment(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.RefundAtPaystack(f.PayGift(testserver.HideFee(testserver.GiftProviderFeeKobo+120_00)), testserver.GiftGrossKobo)

	f.SettlePayments()

	assert.Equal(t, testserver.Balances{}, f.GetBalances())
}
