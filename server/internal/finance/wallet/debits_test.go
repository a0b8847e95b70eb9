package wallet_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRefundBeforeSettlementComesFromPending(t *testing.T) {
	f := startFundedFixture(t)

	f.refundAtPaystack(f.payGift(), grossKobo)

	assert.Equal(t, balances{availableKobo: netKobo}, f.getBalances())
}

func TestRefundAfterSettlementComesFromAvailable(t *testing.T) {
	f := startFixture(t)
	settled := f.payGift()
	f.SettlePayments()
	f.payGift()

	f.refundAtPaystack(settled, grossKobo)

	assert.Equal(t, balances{pendingKobo: netKobo}, f.getBalances())
}

func TestSettlementReleasesOnlyWhatARefundLeft(t *testing.T) {
	f := startFixture(t)
	f.refundAtPaystack(f.payGift(), grossKobo/2)

	f.SettlePayments()

	assert.Equal(t, balances{availableKobo: netKobo / 2}, f.getBalances())
}

func TestUnevenPartialRefundsAddUpToTheNet(t *testing.T) {
	f := startFixture(t)
	checkout := f.payGift()

	for _, amountKobo := range []int64{1_666_65, 1_666_67, 1_666_68} {
		f.refundAtPaystack(checkout, amountKobo)
	}

	assert.Equal(t, netKobo, f.Host.GetWallet(f.Event).RefundedKobo)
}

func TestRefundAndDisputeTogetherNeverExceedTheNet(t *testing.T) {
	f := startFixture(t)
	checkout := f.payGift()
	f.refundAtPaystack(checkout, grossKobo/2)

	require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))

	assert.Equal(t, netKobo, f.Host.GetWallet(f.Event).RefundedKobo)
}

func TestDisputeWonAfterSettlementReturnsToAvailable(t *testing.T) {
	f := startFixture(t)
	checkout := f.payGift()
	require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))
	f.SettlePayments()

	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, 0))

	assert.Equal(t, balances{availableKobo: netKobo}, f.getBalances())
}

func TestOnlyAFullyRefundedCreditIsMarkedRefunded(t *testing.T) {
	f := startFixture(t)
	f.refundAtPaystack(f.payGift(), grossKobo/2)
	f.refundAtPaystack(f.payGift(), grossKobo)

	credits := f.Host.ListTransactions(f.Event, "filter=spray").Items

	assert.Equal(t, []bool{true, false}, []bool{credits[0].IsRefunded, credits[1].IsRefunded})
}
