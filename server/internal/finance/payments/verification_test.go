package payments_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/fakepaystack"
	"ariya/internal/api"
)

func (f paymentFixture) countVerifications() int {
	return f.Paystack.CountRequests(fakepaystack.RouteVerifyTransaction)
}

// startDeclinedSpray returns a checkout whose decline the server has seen.
func (f paymentFixture) startDeclinedSpray() api.Checkout {
	checkout := f.StartSpray(nil)
	require.NoError(f.t, f.Paystack.DeclineCheckout(checkout.CheckoutURL))
	f.runDueSweeps()
	return checkout
}

func TestUnknownPaymentIsNotFound(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusNotFound, startFixture(t).Public.Get("/payments/"+uuid.NewString()).Status)
}

func TestUnpaidCheckoutNeverFails(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.StartSpray(nil)

	fixture.runDueSweeps()

	assert.Equal(t, api.PaymentStatusPending, fixture.GetPayment(checkout).Status)
}

func TestPollingConfirmsAPaymentWhoseWebhookWasLost(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.StartSpray(nil)
	fixture.payWithoutWebhook(checkout)

	assert.Equal(t, api.PaymentStatusSucceeded, fixture.GetPayment(checkout).Status)
}

func TestPollsWithinFiveSecondsCallPaystackOnce(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.StartSpray(nil)

	for range 5 {
		fixture.GetPayment(checkout)
	}

	assert.Equal(t, 1, fixture.countVerifications())
}

func TestPollAfterFiveSecondsCallsPaystackAgain(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.StartSpray(nil)
	fixture.GetPayment(checkout)
	fixture.Clock.Advance(5 * time.Second)

	fixture.GetPayment(checkout)

	assert.Equal(t, 2, fixture.countVerifications())
}

func TestPollingAnswersWhilePaystackIsDown(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	fixture.Paystack.InjectFault(fakepaystack.RouteVerifyTransaction, fakepaystack.FaultTimeout)

	assert.Equal(t, api.PaymentStatusPending, fixture.GetPayment(fixture.StartSpray(nil)).Status)
}

func TestSweepConfirmsALostWebhookOnceAFaultHasPassed(t *testing.T) {
	t.Parallel()
	for _, fault := range immediateFaults {
		t.Run(string(fault), func(t *testing.T) {
			fixture := startFixture(t)
			fixture.payWithoutWebhook(fixture.StartSpray(nil))
			fixture.Paystack.InjectFault(fakepaystack.RouteVerifyTransaction, fault)
			fixture.Paystack.InjectFault(fakepaystack.RouteListTransactions, fault)
			fixture.runDueSweeps()
			require.Zero(t, fixture.getTotals().CollectedKobo)

			fixture.runDueSweeps()

			assert.Equal(t, sprayKobo, fixture.getTotals().CollectedKobo)
		})
	}
}

func TestNextSweepRepeatsAVerificationThatACrashInterrupted(t *testing.T) {
	t.Parallel()
	const sweepInterval = 20 * time.Second
	fixture := startFixture(t, map[string]string{"SWEEP_INTERVAL": sweepInterval.String()})
	fixture.payWithoutWebhook(fixture.StartSpray(nil))
	fixture.Paystack.InjectFault(fakepaystack.RouteVerifyTransaction, fakepaystack.FaultTimeout)
	fixture.Clock.Advance(sweepInterval)
	fixture.InterruptSweeps("the sweep has claimed the payment", func() bool { return fixture.countVerifications() == 1 })

	fixture.Clock.Advance(sweepInterval)
	fixture.RunSweeps()

	assert.Equal(t, sprayKobo, fixture.getTotals().CollectedKobo)
}

func TestSweepVerifiesWithBackoff(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t, map[string]string{"SWEEP_INTERVAL": "10m"})
	fixture.StartSpray(nil)

	var actual []int
	for range 8 {
		fixture.Clock.Advance(10 * time.Minute)
		fixture.RunSweeps()
		actual = append(actual, fixture.countVerifications())
	}

	assert.Equal(t, []int{1, 2, 2, 3, 3, 3, 3, 4}, actual)
}

func TestSweepStopsVerifyingAnAbandonedCheckoutAfterThreeHours(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	fixture.StartSpray(nil)
	fixture.Clock.Advance(3 * time.Hour)
	fixture.RunSweeps()

	fixture.runDueSweeps()

	assert.Equal(t, 1, fixture.countVerifications())
}

func TestFreshPaymentIsVerifiedBeforeABacklogThatMeetsTheRateLimit(t *testing.T) {
	t.Parallel()
	const admittedCount = 8
	fixture := startFixture(t)
	for range 2 * admittedCount {
		fixture.StartSpray(nil)
	}
	fixture.Clock.Advance(time.Hour)
	fixture.Paystack.InjectFault(fakepaystack.RouteVerifyTransaction, slices.Repeat([]fakepaystack.Fault{fakepaystack.FaultNone}, admittedCount)...)
	fixture.Paystack.InjectFault(fakepaystack.RouteVerifyTransaction, fakepaystack.FaultRateLimitedFor30Seconds)

	fresh := fixture.startDeclinedSpray()

	assert.Equal(t, api.PaymentStatusFailed, fixture.GetPayment(fresh).Status)
}

func TestRateLimitedVerificationResumesWhenTheLimitResets(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	fixture.StartSpray(nil)
	fixture.Paystack.InjectFault(fakepaystack.RouteVerifyTransaction, fakepaystack.FaultRateLimitedFor30Seconds)
	fixture.runDueSweeps()

	var actual []int
	for range 2 {
		fixture.Clock.Advance(15 * time.Second)
		fixture.RunSweeps()
		actual = append(actual, fixture.countVerifications())
	}

	assert.Equal(t, []int{1, 2}, actual)
}

func TestLateSuccessIsFoundOnALaterPageOfTheTransactionList(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	fixture.Paystack.SetMaxPageSize(1)
	late := fixture.StartSpray(nil)
	fixture.PaySpray(nil)
	fixture.Clock.Advance(4 * 24 * time.Hour)
	fixture.RunSweeps()
	fixture.payWithoutWebhook(late)

	fixture.runDueSweeps()

	assert.Equal(t, 2*sprayKobo, fixture.getTotals().CollectedKobo)
}

func TestTransactionListIsNotReadWhileEveryPaymentIsConfirmed(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	fixture.PaySpray(nil)

	fixture.runDueSweeps()

	assert.Zero(t, fixture.Paystack.CountRequests(fakepaystack.RouteListTransactions))
}

func TestDeclineIsShownWithItsReason(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	payment := fixture.GetPayment(fixture.startDeclinedSpray())

	assert.Equal(t, api.PaymentStatusFailed, payment.Status)
	assert.Equal(t, new("Insufficient Funds"), payment.DeclineReason)
}

func TestDeclinedPaymentCanSucceed(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	fixture.PayCheckout(fixture.startDeclinedSpray())

	assert.Equal(t, sprayKobo, fixture.getTotals().CollectedKobo)
}

func TestBankTransferAfterADeclineIsInProgress(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.startDeclinedSpray()

	require.NoError(t, fixture.Paystack.StartBankTransfer(checkout.CheckoutURL))

	assert.True(t, fixture.GetPayment(checkout).IsInProgress)
}
