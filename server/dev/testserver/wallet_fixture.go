package testserver

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/internal/api"
)

// The amounts of the ₦5,000 gift that the tests use.
const (
	GiftGrossKobo       int64 = 5_000_00
	GiftProviderFeeKobo int64 = 175_00
	GiftPlatformFeeKobo int64 = 100_00
	GiftNetKobo         int64 = 4_725_00
)

// WalletFixture is an EventFixture whose transfers stay pending until the test sets their status.
type WalletFixture struct{ EventFixture }

type Balances struct{ PendingKobo, AvailableKobo int64 }

func StartWithWallet(t *testing.T, overrides ...map[string]string) WalletFixture {
	f := WalletFixture{StartWithEvent(t, overrides...)}
	f.Paystack.HoldTransfers("pending")
	return f
}

// StartWithFundedWallet has a bank account and GiftNetKobo available.
func StartWithFundedWallet(t *testing.T) WalletFixture {
	f := StartWithWallet(t)
	f.PayGift()
	f.SettlePayments()
	f.Host.AddBankAccount(f.Event)
	return f
}

func (f WalletFixture) PayGift(overrides ...func(*fakepaystack.Transaction)) api.Checkout {
	checkout := f.StartSpray(apiclient.JSON{"amountKobo": GiftGrossKobo})
	f.PayCheckout(checkout, overrides...)
	return checkout
}

// HideFee makes Paystack report feeKobo only at settlement.
func HideFee(feeKobo int64) func(*fakepaystack.Transaction) {
	return func(transaction *fakepaystack.Transaction) {
		transaction.FeeKobo, transaction.IsFeeHidden = feeKobo, true
	}
}

func (f WalletFixture) RefundAtPaystack(checkout api.Checkout, amountKobo int64) {
	require.NoError(f.tb, f.Paystack.StartRefund(checkout.CheckoutURL, amountKobo))
}

func (f WalletFixture) GetBalances() Balances {
	wallet := f.Host.GetWallet(f.Event)
	return Balances{wallet.PendingKobo, wallet.AvailableKobo}
}

// WithdrawBalance requests a payout of GiftNetKobo and waits until its first check has ended.
func (f WalletFixture) WithdrawBalance() api.Payout {
	payout := apiclient.Decode[api.Payout](f.Host.PostPayout(f.Event, GiftNetKobo))
	f.WaitForFirstCheck(payout)
	return payout
}

// WaitForFirstCheck tells the backoff after a check, which is minutes, from the lease during it.
func (f WalletFixture) WaitForFirstCheck(payout api.Payout) {
	f.WaitUntil("the first check of the payout has ended", func() (hasEnded bool) {
		query := f.DB.Raw("SELECT coalesce(check_due_at > ?, true) FROM payouts WHERE id = ?", f.Clock.Now().Add(5*time.Minute), payout.ID)
		require.NoError(f.tb, query.Scan(&hasEnded).Error)
		return hasEnded
	})
}

func (f WalletFixture) SetTransferStatus(payout api.Payout, status string) {
	require.NoError(f.tb, f.Paystack.SetTransferStatus(payout.ID.String(), status))
}

func (f WalletFixture) PollPayouts() {
	f.Clock.Advance(time.Hour)
	f.RunSweeps()
}

func (f WalletFixture) GetNewestPayout() api.Payout {
	return *f.Host.ListTransactions(f.Event, "filter=payout").Items[0].Payout
}
