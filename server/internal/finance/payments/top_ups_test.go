package payments_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/database"
	"ariya/internal/platform/jobs"
)

func (f paymentFixture) payTopUp() {
	f.PayCheckout(apiclient.Decode[api.Checkout](f.Host.PostTopUp(f.Event)))
}

func TestTopUpPriceNetsTheShortfall(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ shortfallKobo, expectedKobo int64 }{
		"below Paystack's minimum":       {1, 50_00},
		"without the flat fee":           {985_00, 1_000_00},
		"raised past the flat threshold": {2_490_00, 2_629_45},
		"with the flat fee":              {4_825_00, 5_000_00},
		"at the fee's cap":               {998_000_00, 1_000_000_00},
	}
	for name, testCase := range testCases {
		assert.Equal(t, testCase.expectedKobo, payments.ComputeTopUpPrice(testCase.shortfallKobo), name)
	}
}

func TestShortfallIsTheNetThatTheWalletLacks(t *testing.T) {
	t.Parallel()
	fixture := startUnfundedRefund(t)

	fixture.PaySpray(nil)

	assert.Equal(t, ticketNetKobo-sprayNetKobo, fixture.Host.GetWallet(fixture.Event).ShortfallKobo)
}

func TestTopUpSendsTheRefundAndLeavesNothing(t *testing.T) {
	t.Parallel()
	fixture := startUnfundedRefund(t)

	fixture.payTopUp()

	fixture.WaitForRefunds(fixture.checkout, 1)
	assert.Zero(t, fixture.getTotals().BalanceKobo())
}

func TestCancelledEventAcceptsATopUp(t *testing.T) {
	t.Parallel()
	fixture := startRefundFixture(t)
	fixture.WithdrawEverything()
	fixture.cancelEvent()
	fixture.RunSweeps()

	fixture.payTopUp()

	assert.Equal(t, 2*ticketKobo, fixture.WaitForRefunds(fixture.checkout, 1)[0].AmountKobo)
}

func TestTopUpHasNoPlatformFeeAndIsNotCollected(t *testing.T) {
	t.Parallel()
	fixture := startUnfundedRefund(t)
	before := fixture.getTotals()

	fixture.payTopUp()

	after := fixture.getTotals()
	assert.Equal(t, []int64{before.PlatformFeeKobo, before.CollectedKobo}, []int64{after.PlatformFeeKobo, after.CollectedKobo})
}

func TestTopUpCoversANegativeWallet(t *testing.T) {
	t.Parallel()
	fixture := startRefundFixture(t)
	fixture.WithdrawEverything()
	fixture.loseDispute(ticketKobo)

	fixture.payTopUp()

	assert.Zero(t, fixture.getTotals().BalanceKobo())
}

func TestTopUpWithoutAShortfallIsRefused(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	assert.Equal(t, "no_shortfall", fixture.Host.PostTopUp(fixture.Event).RequireError(http.StatusConflict).Code)
}

func TestRepeatedTopUpKeyReturnsThePaidCheckout(t *testing.T) {
	t.Parallel()
	fixture := startUnfundedRefund(t)
	host := fixture.Host.WithHeader("Idempotency-Key", uuid.NewString())
	checkout := apiclient.Decode[api.Checkout](host.PostTopUp(fixture.Event))
	fixture.PayCheckout(checkout)

	assert.Equal(t, checkout, apiclient.Decode[api.Checkout](host.PostTopUp(fixture.Event)))
}

// discardingQueue leaves the work to the server's own sweeps.
type discardingQueue struct{ jobs.Queue }

func (discardingQueue) EnqueueSweep(string) {}

func TestPayingAnUnfundedRefundOverdrawsTheWallet(t *testing.T) {
	t.Parallel()
	fixture := startUnfundedRefund(t)
	service := payments.Service{Clock: fixture.Clock, Jobs: discardingQueue{}, Wallet: &wallet.Service{Clock: fixture.Clock}}

	require.NoError(t, database.RunTransaction(t.Context(), fixture.DB, func(tx *gorm.DB) error {
		_, err := service.PayUnfundedRefund(tx, fixture.Event.ID, fixture.getOwedRefund().ID)
		return err
	}))

	fixture.waitForRefundStatus(fixture.checkout, api.RefundStatusProcessing)
	assert.Equal(t, -ticketNetKobo, fixture.getTotals().BalanceKobo())
}
