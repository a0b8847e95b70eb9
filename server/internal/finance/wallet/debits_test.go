package wallet_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/testserver"
)

func TestRefundBeforeSettlementComesFromPending(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)

	f.RefundAtPaystack(f.PayGift(), testserver.GiftGrossKobo)

	assert.Equal(t, testserver.Balances{AvailableKobo: testserver.GiftNetKobo}, f.GetBalances())
}

func TestRefundAfterSettlementComesFromAvailable(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	settled := f.PayGift()
	f.SettlePayments()
	f.PayGift()

	f.RefundAtPaystack(settled, testserver.GiftGrossKobo)

	assert.Equal(t, testserver.Balances{PendingKobo: testserver.GiftNetKobo}, f.GetBalances())
}

func TestSettlementReleasesOnlyWhatARefundLeft(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.RefundAtPaystack(f.PayGift(), testserver.GiftGrossKobo/2)

	f.SettlePayments()

	assert.Equal(t, testserver.Balances{AvailableKobo: testserver.GiftNetKobo / 2}, f.GetBalances())
}

func TestUnevenPartialRefundsAddUpToTheNet(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	checkout := f.PayGift()

	for _, amountKobo := range []int64{1_666_65, 1_666_67, 1_666_68} {
		f.RefundAtPaystack(checkout, amountKobo)
	}

	assert.Equal(t, testserver.GiftNetKobo, f.Host.GetWallet(f.Event).RefundedKobo)
}

func TestRefundAndDisputeTogetherNeverExceedTheNet(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	checkout := f.PayGift()
	f.RefundAtPaystack(checkout, testserver.GiftGrossKobo/2)

	require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))

	assert.Equal(t, testserver.GiftNetKobo, f.Host.GetWallet(f.Event).RefundedKobo)
}

func TestDisputeWonAfterSettlementReturnsToAvailable(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	checkout := f.PayGift()
	require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))
	f.SettlePayments()

	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, 0))

	assert.Equal(t, testserver.Balances{AvailableKobo: testserver.GiftNetKobo}, f.GetBalances())
}

func TestOnlyAFullyRefundedCreditIsMarkedRefunded(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.RefundAtPaystack(f.PayGift(), testserver.GiftGrossKobo/2)
	f.RefundAtPaystack(f.PayGift(), testserver.GiftGrossKobo)

	credits := f.Host.ListTransactions(f.Event, "filter=spray").Items

	assert.Equal(t, []bool{true, false}, []bool{credits[0].IsRefunded, credits[1].IsRefunded})
}
