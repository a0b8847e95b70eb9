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

func TestNewPayoutIsRequestedAndDebitedAtOnce(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)

	payout := f.WithdrawBalance()

	assert.Equal(t, api.PayoutStatusRequested, payout.Status)
	assert.Equal(t, testserver.Balances{}, f.GetBalances())
}

func TestPendingMoneyCannotBeWithdrawn(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	f.PayGift()

	appError := f.Host.PostPayout(f.Event, testserver.GiftNetKobo+1).RequireError(http.StatusConflict)

	assert.Equal(t, "That’s more than your available balance of ₦4,725.", appError.Message)
}

func TestMinimumPayoutIsOneThousandNaira(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)

	for amountKobo, expected := range map[int64]int{-1_000_00: http.StatusBadRequest, 999_99: http.StatusBadRequest, 1_000_00: http.StatusCreated} {
		assert.Equal(t, expected, f.Host.PostPayout(f.Event, amountKobo).Status, amountKobo)
	}
}

func TestPayoutNeedsABankAccount(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.PayGift()
	f.SettlePayments()

	assert.Equal(t, "bank_account_required", f.Host.PostPayout(f.Event, testserver.GiftNetKobo).RequireError(http.StatusConflict).Code)
}

func TestCoHostCannotWithdraw(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)

	assert.Equal(t, http.StatusForbidden, f.CreateStaff(api.StaffRoleCoHost).PostPayout(f.Event, testserver.GiftNetKobo).Status)
}

func TestSixteenConcurrentWithdrawalsOfTheBalanceCreateOnePayout(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)

	statusCounts := apiclient.CountConcurrentStatuses(16, func(int) apiclient.Response { return f.Host.PostPayout(f.Event, testserver.GiftNetKobo) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 15}, statusCounts)
	assert.Equal(t, 1, f.CountRows("payouts"))
}

func TestRepeatedIdempotencyKeyReturnsTheFirstPayout(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	host := f.Host.WithHeader("Idempotency-Key", uuid.NewString())

	first := apiclient.Decode[api.Payout](host.PostPayout(f.Event, 1_000_00))
	second := apiclient.Decode[api.Payout](host.PostPayout(f.Event, 1_000_00))

	assert.Equal(t, first.ID, second.ID)
	assert.Equal(t, testserver.Balances{AvailableKobo: testserver.GiftNetKobo - 1_000_00}, f.GetBalances())
}

func TestIdempotencyKeyWithAnotherAmountIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	host := f.Host.WithHeader("Idempotency-Key", uuid.NewString())
	host.PostPayout(f.Event, 1_000_00).RequireSuccess()

	assert.Equal(t, "idempotency_conflict", host.PostPayout(f.Event, 2_000_00).RequireError(http.StatusConflict).Code)
}

func TestNegativeWalletBlocksPayoutsFromTheHostsOtherEvents(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	overdrawn := f
	overdrawn.Event = f.Host.CreatePublishedEvent(nil)
	checkout := overdrawn.PayGift()
	overdrawn.WithdrawEverything()

	overdrawn.RefundAtPaystack(checkout, testserver.GiftGrossKobo)

	assert.Equal(t, "negative_wallet", f.Host.PostPayout(f.Event, testserver.GiftNetKobo).RequireError(http.StatusConflict).Code)
}

func TestWithdrawalOverPaystacksLimitIsRefusedWithTheLimit(t *testing.T) {
	t.Parallel()
	const limitKobo = 10_000_000_00
	f := testserver.StartWithFundedWallet(t)
	for range 11 {
		f.PaySpray(apiclient.JSON{"amountKobo": 1_000_000_00})
	}
	f.SettlePayments()

	assert.Contains(t, f.Host.PostPayout(f.Event, limitKobo+1).RequireError(http.StatusBadRequest).Message, "₦10,000,000")
	assert.Equal(t, http.StatusCreated, f.Host.PostPayout(f.Event, limitKobo).Status)
}

func TestOnlyGiftsCanBeWithdrawnBeforeACancellationsRefundsStart(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	f.PayCheckout(f.Host.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), nil))
	f.SettlePayments()
	require.NoError(t, f.DB.Exec("UPDATE events SET status = 'cancelled'").Error)

	assert.Equal(t, "refunds_owed", f.Host.PostPayout(f.Event, testserver.GiftNetKobo+1).RequireError(http.StatusConflict).Code)
	f.Host.PostPayout(f.Event, testserver.GiftNetKobo).RequireSuccess()
}
