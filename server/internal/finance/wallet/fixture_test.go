package wallet_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// The amounts of the ₦5,000 gift that the tests use.
const (
	grossKobo       int64 = 5_000_00
	providerFeeKobo int64 = 175_00
	platformFeeKobo int64 = 100_00
	netKobo         int64 = 4_725_00
)

type fixture struct {
	testserver.EventFixture
	t *testing.T
}

type balances struct{ pendingKobo, availableKobo int64 }

func startFixture(t *testing.T) fixture {
	f := fixture{testserver.StartWithEvent(t), t}
	f.Paystack.HoldTransfers("pending")
	return f
}

// startFundedFixture has a bank account and netKobo available.
func startFundedFixture(t *testing.T) fixture {
	f := startFixture(t)
	f.payGift()
	f.SettlePayments()
	f.Host.AddBankAccount(f.Event)
	return f
}

func (f fixture) payGift(overrides ...func(*fakepaystack.Transaction)) api.Checkout {
	checkout := f.StartSpray(apiclient.JSON{"amountKobo": grossKobo})
	f.PayCheckout(checkout, overrides...)
	return checkout
}

// hideFee makes Paystack report feeKobo only at settlement.
func hideFee(feeKobo int64) func(*fakepaystack.Transaction) {
	return func(transaction *fakepaystack.Transaction) {
		transaction.FeeKobo, transaction.IsFeeHidden = feeKobo, true
	}
}

func (f fixture) refundAtPaystack(checkout api.Checkout, amountKobo int64) {
	require.NoError(f.t, f.Paystack.StartRefund(checkout.CheckoutURL, amountKobo))
}

func (f fixture) getBalances() balances {
	wallet := f.Host.GetWallet(f.Event)
	return balances{wallet.PendingKobo, wallet.AvailableKobo}
}

// withdrawBalance requests a payout of netKobo and waits until its first check has ended.
func (f fixture) withdrawBalance() api.Payout {
	payout := apiclient.Decode[api.Payout](f.Host.PostPayout(f.Event, netKobo))
	f.waitForFirstCheck(payout)
	return payout
}

// waitForFirstCheck tells the backoff after a check, which is minutes, from the lease during it.
func (f fixture) waitForFirstCheck(payout api.Payout) {
	f.WaitUntil("the first check of the payout has ended", func() (hasEnded bool) {
		query := f.DB.Raw("SELECT coalesce(check_due_at > ?, true) FROM payouts WHERE id = ?", f.Clock.Now().Add(5*time.Minute), payout.ID)
		require.NoError(f.t, query.Scan(&hasEnded).Error)
		return hasEnded
	})
}

func (f fixture) setTransferStatus(payout api.Payout, status string) {
	require.NoError(f.t, f.Paystack.SetTransferStatus(payout.ID.String(), status))
}

func (f fixture) pollPayouts() {
	f.Clock.Advance(time.Hour)
	f.RunSweeps()
}

func (f fixture) getNewestPayout() api.Payout {
	return *f.Host.ListTransactions(f.Event, "filter=payout").Items[0].Payout
}
