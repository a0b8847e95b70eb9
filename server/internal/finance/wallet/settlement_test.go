package wallet_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/fakepaystack"
)

func TestTimeAloneReleasesNothing(t *testing.T) {
	f := startFixture(t)
	f.payGift()

	f.Clock.Advance(7 * 24 * time.Hour)
	f.RunSweeps()

	assert.Equal(t, balances{pendingKobo: netKobo}, f.getBalances())
}

func TestSettlementReleasesOnlyItsOwnPayments(t *testing.T) {
	f := startFixture(t)
	f.payGift()
	f.Paystack.CreateSettlement("success")
	f.payGift()

	f.RunSweeps()

	assert.Equal(t, balances{pendingKobo: netKobo, availableKobo: netKobo}, f.getBalances())
}

func TestUnsuccessfulSettlementsReleaseNothing(t *testing.T) {
	f := startFixture(t)
	for _, status := range []string{"pending", "processing", "failed"} {
		f.payGift()
		f.Paystack.CreateSettlement(status)
	}

	f.RunSweeps()

	assert.Equal(t, balances{pendingKobo: 3 * netKobo}, f.getBalances())
}

func TestOldSettlementOnALaterPageIsReleasedWhenItSucceeds(t *testing.T) {
	f := startFixture(t)
	f.Paystack.SetMaxPageSize(1)
	f.payGift()
	oldSettlementID := f.Paystack.CreateSettlement("pending")
	f.payGift()
	f.SettlePayments()

	f.Paystack.SetSettlementStatus(oldSettlementID, "success")
	f.RunSweeps()

	assert.Equal(t, balances{availableKobo: 2 * netKobo}, f.getBalances())
}

func TestSettlementIsReadAgainAfterOneOfItsPagesFails(t *testing.T) {
	f := startFixture(t)
	f.Paystack.SetMaxPageSize(1)
	f.payGift()
	f.payGift()
	f.Paystack.InjectFault(fakepaystack.RouteListSettledTransactions, fakepaystack.FaultNone, fakepaystack.FaultServerError)
	f.SettlePayments()

	f.RunSweeps()

	assert.Equal(t, balances{availableKobo: 2 * netKobo}, f.getBalances())
}

func TestImportedSettlementIsNotReadAgain(t *testing.T) {
	f := startFundedFixture(t)

	f.RunSweeps()

	assert.Equal(t, 1, f.Paystack.CountRequests(fakepaystack.RouteListSettledTransactions))
}

func TestPaymentConfirmedAfterItsSettlementIsReleased(t *testing.T) {
	f := startFixture(t)
	f.Paystack.HoldWebhooks()
	f.payGift()
	f.SettlePayments()
	require.Equal(t, balances{}, f.getBalances())

	require.NoError(t, f.Paystack.DeliverWebhooks(f.Paystack.TakeHeldWebhooks()...))
	f.RunSweeps()

	assert.Equal(t, balances{availableKobo: netKobo}, f.getBalances())
}

func TestSettlementCorrectsAnEstimatedFee(t *testing.T) {
	f := startFixture(t)
	f.payGift(hideFee(providerFeeKobo + 120_00))

	f.SettlePayments()

	assert.Equal(t, balances{availableKobo: netKobo - 120_00}, f.getBalances())
	assert.Equal(t, providerFeeKobo+120_00, f.Host.GetWallet(f.Event).ProviderFeeKobo)
}

func TestHostPaysNoFeeCorrectionOnARefundedPayment(t *testing.T) {
	f := startFixture(t)
	f.refundAtPaystack(f.payGift(hideFee(providerFeeKobo+120_00)), grossKobo)

	f.SettlePayments()

	assert.Equal(t, balances{}, f.getBalances())
}
