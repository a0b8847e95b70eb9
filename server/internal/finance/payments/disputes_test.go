package payments_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/internal/api"
)

func (f paymentFixture) payDisputedSpray() api.Checkout {
	checkout := f.PaySpray(nil)
	require.NoError(f.t, f.Paystack.OpenDispute(checkout.CheckoutURL))
	return checkout
}

func TestOpenDisputeDebitsTheNet(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	fixture.payDisputedSpray()

	assert.Equal(t, sprayNetKobo, fixture.getTotals().RefundedKobo)
}

func TestResolvedDisputeLeavesWhatWasNotAccepted(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ acceptedKobo, expectedKobo int64 }{
		"won":             {0, sprayNetKobo},
		"partly accepted": {sprayKobo / 2, sprayNetKobo / 2},
		"lost":            {sprayKobo, 0},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			fixture := startFixture(t)

			require.NoError(t, fixture.Paystack.ResolveDispute(fixture.payDisputedSpray().CheckoutURL, testCase.acceptedKobo))

			assert.Equal(t, testCase.expectedKobo, fixture.getTotals().BalanceKobo())
		})
	}
}

func TestLateOpeningEventDoesNotReopenAWonDispute(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	fixture.Paystack.HoldWebhooks()
	require.NoError(t, fixture.Paystack.ResolveDispute(fixture.payDisputedSpray().CheckoutURL, 0))

	fixture.deliverHeldWebhooksInReverse()

	assert.Equal(t, sprayNetKobo, fixture.getTotals().BalanceKobo())
}

func TestDisputeAndRefundTogetherNeverExceedTheNet(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	require.NoError(t, fixture.Paystack.StartRefund(fixture.payDisputedSpray().CheckoutURL, sprayKobo))

	assert.Zero(t, fixture.getTotals().BalanceKobo())
}

func TestWonDisputeDoesNotRestoreMoneyThatWasRefundedMeanwhile(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.payDisputedSpray()
	require.NoError(t, fixture.Paystack.StartRefund(checkout.CheckoutURL, sprayKobo))

	require.NoError(t, fixture.Paystack.ResolveDispute(checkout.CheckoutURL, 0))

	assert.Zero(t, fixture.getTotals().BalanceKobo())
}

func TestDisputeAfterAPayoutMakesTheWalletNegative(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.PaySpray(nil)
	fixture.PaySpray(nil)
	fixture.WithdrawEverything()

	require.NoError(t, fixture.Paystack.OpenDispute(checkout.CheckoutURL))

	assert.Equal(t, -sprayNetKobo, fixture.getTotals().AvailableKobo)
}

func (f paymentFixture) payAndWinDispute() api.Checkout {
	checkout := f.payDisputedSpray()
	require.NoError(f.t, f.Paystack.ResolveDispute(checkout.CheckoutURL, 0))
	return checkout
}

func TestWonDisputeRestoresTheGift(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	fixture.payAndWinDispute()

	assert.Equal(t, sprayKobo, *fixture.Host.GetBoard(fixture.Event).TotalKobo)
}

func TestWonDisputeThatIsReopenedAndLostIsDebitedAsOneDispute(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.payAndWinDispute()

	require.NoError(t, fixture.Paystack.OpenDispute(checkout.CheckoutURL))
	require.NoError(t, fixture.Paystack.ResolveDispute(checkout.CheckoutURL, sprayKobo/2))

	assert.Equal(t, sprayNetKobo/2, fixture.getTotals().BalanceKobo())
	assert.Equal(t, 1, fixture.CountRows("disputes"))
}

func TestDisputeWhoseRefundIsReportedFirstIsDebitedOnce(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.PaySpray(apiclient.JSON{"amountKobo": sprayKobo})
	fixture.Paystack.HoldWebhooks()
	require.NoError(t, fixture.Paystack.OpenDispute(checkout.CheckoutURL))
	require.NoError(t, fixture.Paystack.ResolveDispute(checkout.CheckoutURL, sprayKobo/2))
	disputeEvents := fixture.Paystack.TakeHeldWebhooks()
	require.NoError(t, fixture.Paystack.StartDisputeRefund(checkout.CheckoutURL, sprayKobo/2))

	require.NoError(t, fixture.Paystack.DeliverWebhooks(slices.Concat(fixture.Paystack.TakeHeldWebhooks(), disputeEvents)...))

	assert.Equal(t, sprayNetKobo/2, fixture.getTotals().BalanceKobo())
}

func TestSweepFindsTheOutcomeOfADisputeWhoseWebhookWasLost(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.payDisputedSpray()
	fixture.Paystack.HoldWebhooks()
	require.NoError(t, fixture.Paystack.ResolveDispute(checkout.CheckoutURL, 0))

	fixture.runDueSweeps()

	assert.Equal(t, sprayNetKobo, fixture.getTotals().BalanceKobo())
}

func TestArchivedDisputeHoldsNoMoney(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	require.NoError(t, fixture.Paystack.ArchiveDispute(fixture.payDisputedSpray().CheckoutURL))

	fixture.runDueSweeps()

	assert.Equal(t, sprayNetKobo, fixture.getTotals().BalanceKobo())
}

func TestDisputeThatHasEndedIsNotPolled(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	fixture.payAndWinDispute()
	requestCount := fixture.Paystack.CountRequests(fakepaystack.RouteGetDispute)

	fixture.runDueSweeps()

	assert.Equal(t, requestCount, fixture.Paystack.CountRequests(fakepaystack.RouteGetDispute))
}

func TestDisputeEventIsNotAcknowledgedWhilePaystackIsDown(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	fixture.Paystack.InjectFault(fakepaystack.RouteGetDispute, fakepaystack.FaultServerError)

	assert.ErrorContains(t, fixture.Paystack.OpenDispute(fixture.PaySpray(nil).CheckoutURL), "status 502")
}

func TestRefundReplacedByALostDisputeIsOwedAgainWhenThatIsWon(t *testing.T) {
	t.Parallel()
	fixture := startUnfundedRefund(t)
	fixture.loseDispute(2 * ticketKobo)

	require.NoError(t, fixture.Paystack.ResolveDispute(fixture.checkout.CheckoutURL, 0))

	fixture.assertOnlyRefund(api.RefundStatusAwaitingFunds)
}

func TestStaleResponseDoesNotEndAReopenedDispute(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.payDisputedSpray()
	fixture.Paystack.DelayResponse(fakepaystack.RouteGetDispute, func() {
		assert.NoError(t, fixture.Paystack.OpenDispute(checkout.CheckoutURL))
	})

	require.NoError(t, fixture.Paystack.ResolveDispute(checkout.CheckoutURL, 0))

	assert.Zero(t, fixture.getTotals().BalanceKobo())
}
