package payouts_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

const remainderKobo int64 = 965_00

// startWithRemainder has a bank account and remainderKobo available, which is below the minimum payout.
func startWithRemainder(t *testing.T) testserver.WalletFixture {
	f := testserver.StartWithWallet(t)
	f.PaySpray(nil)
	f.SettlePayments()
	f.Host.AddBankAccount(f.Event)
	return f
}

func endEvent(f testserver.WalletFixture) {
	f.Host.Post(f.BuildPath("/start"), nil).RequireSuccess()
	f.Host.Post(f.BuildPath("/end"), nil).RequireSuccess()
}

func TestClosingPaysOutARemainderBelowTheMinimum(t *testing.T) {
	t.Parallel()
	f := startWithRemainder(t)
	f.Host.Post(f.BuildPath("/cancel"), nil).RequireSuccess()
	require.True(t, f.Host.GetWallet(f.Event).CanClose)

	payout := apiclient.Decode[api.Payout](f.Host.PostWalletClosing(f.Event))

	assert.Equal(t, remainderKobo, payout.AmountKobo)
}

func TestRemainderThatPaystackRefusesAsTooSmallIsRoundedUp(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	f.WaitForFirstCheck(apiclient.Decode[api.Payout](f.Host.PostPayout(f.Event, testserver.GiftNetKobo-25_00)))
	endEvent(f)

	f.WaitForFirstCheck(apiclient.Decode[api.Payout](f.Host.PostWalletClosing(f.Event)))

	require.Zero(t, f.GetBalances())
	assert.EqualValues(t, 100_00, f.Paystack.ListTransfers()[1].AmountKobo)
}

func TestClosedWalletAllowsAccountDeletion(t *testing.T) {
	t.Parallel()
	f := startWithRemainder(t)
	endEvent(f)
	payout := apiclient.Decode[api.Payout](f.Host.PostWalletClosing(f.Event))
	f.WaitForFirstCheck(payout)
	f.SetTransferStatus(payout, "success")

	assert.Equal(t, http.StatusNoContent, f.Host.Delete("/me").Status)
}

func TestClosingEndsTheFunds(t *testing.T) {
	t.Parallel()
	f := startWithRemainder(t)
	slug, fund := f.GetSpraySlug(), f.Host.CreateFund(f.Event, nil)
	endEvent(f)

	f.Host.PostWalletClosing(f.Event).RequireSuccess()

	assert.Equal(t, "gifting_closed", f.Public.PostContribution(slug, fund, nil).RequireError(http.StatusConflict).Code)
}

func TestGiftThatArrivesAfterClosingIsPaidOutByClosingAgain(t *testing.T) {
	t.Parallel()
	f := startWithRemainder(t)
	lateCheckout := f.StartSpray(nil)
	endEvent(f)
	f.Host.PostWalletClosing(f.Event).RequireSuccess()
	f.PayCheckout(lateCheckout)
	f.SettlePayments()

	assert.Equal(t, remainderKobo, apiclient.Decode[api.Payout](f.Host.PostWalletClosing(f.Event)).AmountKobo)
}

func TestConcurrentClosingsCreateOnePayout(t *testing.T) {
	t.Parallel()
	f := startWithRemainder(t)
	endEvent(f)

	statusCounts := apiclient.CountConcurrentStatuses(6, func(int) apiclient.Response { return f.Host.PostWalletClosing(f.Event) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 5}, statusCounts)
}

func TestRepeatedClosingKeyReturnsTheFirstPayout(t *testing.T) {
	t.Parallel()
	f := startWithRemainder(t)
	endEvent(f)
	host := f.Host.WithHeader("Idempotency-Key", uuid.NewString())

	first := apiclient.Decode[api.Payout](host.PostWalletClosing(f.Event))

	assert.Equal(t, first.ID, apiclient.Decode[api.Payout](host.PostWalletClosing(f.Event)).ID)
}

func TestClosingIsRefusedWithItsReason(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		expectedCode string
		prepare      func(t *testing.T, f testserver.WalletFixture)
	}{
		"upcoming event": {"event_not_over", func(*testing.T, testserver.WalletFixture) {}},
		"unsettled gift": {"funds_pending", func(_ *testing.T, f testserver.WalletFixture) {
			f.PayGift()
			endEvent(f)
		}},
		"balance above one transfer's limit": {"balance_too_large", func(_ *testing.T, f testserver.WalletFixture) {
			for range 11 {
				f.PaySpray(apiclient.JSON{"amountKobo": 1_000_000_00})
			}
			f.SettlePayments()
			endEvent(f)
		}},
		"open dispute": {"refunds_owed", func(t *testing.T, f testserver.WalletFixture) {
			require.NoError(t, f.Paystack.OpenDispute(f.PayGift().CheckoutURL))
			endEvent(f)
		}},
		"failed refund": {"refunds_owed", func(t *testing.T, f testserver.WalletFixture) {
			checkout := f.PayGift()
			f.RefundAtPaystack(checkout, testserver.GiftGrossKobo)
			require.NoError(t, f.Paystack.FinishRefunds(checkout.CheckoutURL, "failed"))
			endEvent(f)
		}},
		"cancellation whose refunds have not started": {"refunds_owed", func(t *testing.T, f testserver.WalletFixture) {
			f.PayCheckout(f.Host.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), nil))
			f.SettlePayments()
			require.NoError(t, f.DB.Exec("UPDATE events SET status = 'cancelled'").Error)
		}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithRemainder(t)
			testCase.prepare(t, f)

			assert.Equal(t, testCase.expectedCode, f.Host.PostWalletClosing(f.Event).RequireError(http.StatusConflict).Code)
			assert.False(t, f.Host.GetWallet(f.Event).IsClosed)
		})
	}
}
