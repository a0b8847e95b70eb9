package rounds_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

func getBalance(f testserver.EventFixture) int64 {
	wallet := f.Host.GetWallet(f.Event)
	return wallet.PendingKobo + wallet.AvailableKobo
}

func TestNetEqualsTheWalletAfterRefundsADisputeAndAFeeCorrection(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	startNewRound(f, "Parents")
	corrected := f.StartSpray(apiclient.JSON{"amountKobo": 33_333_33})
	f.PayCheckout(corrected, testserver.HideFee(1_399_99))
	require.NoError(t, f.Paystack.StartRefund(corrected.CheckoutURL, 3_000_01))
	require.NoError(t, f.Paystack.StartRefund(f.PaySpray(nil).CheckoutURL, 1_000_00))
	require.NoError(t, f.Paystack.OpenDispute(f.PaySpray(nil).CheckoutURL))
	f.SettlePayments()

	round := f.Host.ListRounds(f.Event).Items[0]

	assert.EqualValues(t, 30_333_32, round.TotalKobo)
	assert.Equal(t, getBalance(f), round.NetKobo)
}

func TestRoundsAndOutsideAddUpToTheWallet(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.PaySpray(apiclient.JSON{"amountKobo": 777_77})
	startNewRound(f, "Couple")
	f.PaySpray(apiclient.JSON{"amountKobo": 250_000_00})
	startNewRound(f, "Parents")
	f.PaySpray(nil)

	page := f.Host.ListRounds(f.Event)

	assert.Equal(t, getBalance(f), page.Items[0].NetKobo+page.Items[1].NetKobo+page.OutsideRounds.NetKobo)
	assert.Equal(t, getBalance(f), page.EventTotal.NetKobo)
}

func TestWithdrawalChangesNoTotal(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	startNewRound(f, "Parents")
	f.PaySpray(apiclient.JSON{"amountKobo": 50_000_00})
	expected := f.Host.ListRounds(f.Event)

	f.WithdrawEverything()

	assert.Equal(t, expected, f.Host.ListRounds(f.Event))
}

func TestGiftIsConfirmedWhileItsRoundIsLocked(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	startNewRound(f, "Parents")
	checkout := f.StartSpray(nil)
	tx := f.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("SELECT FROM rounds, round_periods, events FOR NO KEY UPDATE").Error)

	f.PayCheckout(checkout)

	assert.Equal(t, 1, f.Host.ListRounds(f.Event).Items[0].GiftCount)
}
