package wallet_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func TestNewPayoutIsRequestedAndDebitedAtOnce(t *testing.T) {
	f := startFundedFixture(t)

	payout := f.withdrawBalance()

	assert.Equal(t, api.PayoutStatusRequested, payout.Status)
	assert.Equal(t, balances{}, f.getBalances())
}

func TestPendingMoneyCannotBeWithdrawn(t *testing.T) {
	f := startFundedFixture(t)
	f.payGift()

	refusal := f.Host.PostPayout(f.Event, netKobo+1).RequireError(http.StatusConflict)

	assert.Equal(t, "That’s more than your available balance of ₦4,725.", refusal.Message)
}

func TestMinimumPayoutIsOneThousandNaira(t *testing.T) {
	f := startFundedFixture(t)

	for amountKobo, expected := range map[int64]int{-1_000_00: http.StatusBadRequest, 999_99: http.StatusBadRequest, 1_000_00: http.StatusCreated} {
		assert.Equal(t, expected, f.Host.PostPayout(f.Event, amountKobo).Status, amountKobo)
	}
}

func TestPayoutNeedsABankAccount(t *testing.T) {
	f := startFixture(t)
	f.payGift()
	f.SettlePayments()

	assert.Equal(t, "bank_account_required", f.Host.PostPayout(f.Event, netKobo).RequireError(http.StatusConflict).Code)
}

func TestCoHostCannotWithdraw(t *testing.T) {
	f := startFundedFixture(t)

	assert.Equal(t, http.StatusForbidden, f.CreateStaff(api.StaffRoleCoHost).PostPayout(f.Event, netKobo).Status)
}

func TestSixteenConcurrentWithdrawalsOfTheBalanceCreateOnePayout(t *testing.T) {
	f := startFundedFixture(t)

	statusCounts := apiclient.CountConcurrentStatuses(16, func(int) apiclient.Response { return f.Host.PostPayout(f.Event, netKobo) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 15}, statusCounts)
	assert.Equal(t, 1, f.CountRows("payouts"))
}

func TestRepeatedIdempotencyKeyReturnsTheFirstPayout(t *testing.T) {
	f := startFundedFixture(t)
	host := f.Host.WithHeader("Idempotency-Key", uuid.NewString())

	first := apiclient.Decode[api.Payout](host.PostPayout(f.Event, 1_000_00))
	second := apiclient.Decode[api.Payout](host.PostPayout(f.Event, 1_000_00))

	assert.Equal(t, first.ID, second.ID)
	assert.Equal(t, balances{availableKobo: netKobo - 1_000_00}, f.getBalances())
}

func TestIdempotencyKeyWithAnotherAmountIsRefused(t *testing.T) {
	f := startFundedFixture(t)
	host := f.Host.WithHeader("Idempotency-Key", uuid.NewString())
	host.PostPayout(f.Event, 1_000_00).RequireSuccess()

	assert.Equal(t, "idempotency_conflict", host.PostPayout(f.Event, 2_000_00).RequireError(http.StatusConflict).Code)
}

func TestNegativeWalletBlocksPayoutsFromTheHostsOtherEvents(t *testing.T) {
	f := startFundedFixture(t)
	overdrawn := f
	overdrawn.Event = f.Host.CreatePublishedEvent(nil)
	checkout := overdrawn.payGift()
	overdrawn.WithdrawEverything()

	overdrawn.refundAtPaystack(checkout, grossKobo)

	assert.Equal(t, "negative_wallet", f.Host.PostPayout(f.Event, netKobo).RequireError(http.StatusConflict).Code)
}
