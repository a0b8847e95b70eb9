package transferaccounts_test

import (
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
)

func TestRepeatedReorderedAndDroppedWebhooksCountEachTransferOnce(t *testing.T) {
	t.Parallel()
	const transferCount, droppedCount = 12, 4
	f := startWithAccount(t)
	f.Paystack.SetMaxPageSize(5)
	f.Paystack.HoldWebhooks()
	for range transferCount {
		f.sendTransfer()
	}
	webhooks := f.Paystack.TakeHeldWebhooks()[droppedCount:]

	var deliveries sync.WaitGroup
	deliveries.Go(f.RunSweeps)
	for _, webhook := range slices.Backward(slices.Repeat(webhooks, 3)) {
		deliveries.Go(func() { assert.NoError(t, f.Paystack.DeliverWebhooks(webhook)) })
	}
	deliveries.Wait()

	assert.Equal(t, transferCount, f.Host.GetBoard(f.Event).GiftCount)
	f.SettlePayments()
	assert.Equal(t, testserver.Balances{AvailableKobo: transferCount * netKobo}, f.GetBalances())
	assert.Empty(t, f.listFindings())
}

func TestTransferRepeatedUnderAnotherReferenceCountsOnce(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	_, webhook := f.holdTransfer()
	f.deliverWebhooks(webhook)

	webhook.Data["reference"] = "another"
	f.deliverWebhooks(webhook)

	assert.Equal(t, netKobo, f.GetBalances().PendingKobo)
}

func TestSweepFindsALostTransferWithItsSender(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.holdTransfer()

	f.runSweepsAfter(48 * time.Hour)

	assert.Equal(t, senderName, f.Host.GetBoard(f.Event).Gifts[0].DisplayName)
}

func TestSweepCreditsEachLostTransferToTheEventOfItsCustomer(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	other := f.CreateEventFixture()
	otherAccount := other.OpenTransferAccount()
	f.Paystack.HoldWebhooks()
	f.sendTransfer()
	f.SendTransfer(otherAccount, 2*grossKobo, "")

	f.RunSweeps()

	assert.Equal(t, netKobo, f.GetBalances().PendingKobo)
	assert.Equal(t, 2*netKobo, other.Host.GetWallet(other.Event).PendingKobo)
}

func TestSweepRetriesAFailedVerification(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.holdTransfer()
	f.Paystack.InjectFault(fakepaystack.RouteVerifyTransaction, fakepaystack.FaultServerError)
	f.runSweepsAfter(time.Hour)
	require.Zero(t, f.GetBalances())

	f.RunSweeps()

	assert.Equal(t, netKobo, f.GetBalances().PendingKobo)
}

func TestSettlementFindsATransferThatNoSweepSaw(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	_, webhook := f.holdTransfer()
	f.Clock.Advance(96 * time.Hour)

	f.SettlePayments()
	f.deliverWebhooks(webhook)

	assert.Equal(t, testserver.Balances{AvailableKobo: netKobo}, f.GetBalances())
	assert.Empty(t, f.listFindings())
}

func (f fixture) failVerifications() {
	f.Paystack.InjectFault(fakepaystack.RouteVerifyTransaction, slices.Repeat([]fakepaystack.Fault{fakepaystack.FaultServerError}, 10)...)
}

func TestFailingTransferHoldsBackNoOtherPaymentOfItsSettlement(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.Paystack.SetMaxPageSize(1)
	f.holdTransfer()
	_, webhook := f.holdTransfer()
	f.deliverWebhooks(webhook)
	f.failVerifications()

	f.SettlePayments()

	assert.Equal(t, testserver.Balances{AvailableKobo: netKobo}, f.GetBalances())
}

func TestSettlementIsReadAgainForAFailedTransfer(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.holdTransfer()
	f.Clock.Advance(96 * time.Hour)
	f.Paystack.InjectFault(fakepaystack.RouteVerifyTransaction, fakepaystack.FaultRateLimited)
	f.SettlePayments()
	require.Zero(t, f.GetBalances())

	f.runSweepsAfter(2 * time.Hour)

	assert.Equal(t, testserver.Balances{AvailableKobo: netKobo}, f.GetBalances())
}

func TestTransferThatCannotBeVerifiedForADayIsCreditedAsListed(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.holdTransfer()
	f.failVerifications()

	f.runSweepsAfter(25 * time.Hour)

	assert.Equal(t, netKobo, f.GetBalances().PendingKobo)
}

func TestSettlementFindsAPartlyRefundedTransferWhoseWebhooksWereAllLost(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.Paystack.HoldWebhooks()
	require.NoError(t, f.Paystack.StartRefund(f.sendTransfer(), grossKobo/2))

	f.SettlePayments()

	assert.Equal(t, testserver.Balances{AvailableKobo: netKobo / 2}, f.GetBalances())
	assert.Empty(t, f.listFindings())
}

func TestRefundSeenBeforeItsTransferIsBooked(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ refundKobo, expectedKobo int64 }{"full": {grossKobo, 0}, "partial": {grossKobo / 2, netKobo / 2}} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithAccount(t)
			reference, webhook := f.holdTransfer()

			require.NoError(t, f.Paystack.StartRefund(reference, testCase.refundKobo))
			f.deliverWebhooks(webhook)
			f.RunSweeps()

			assert.Equal(t, testCase.expectedKobo, f.GetBalances().PendingKobo)
			assert.Empty(t, f.listFindings())
		})
	}
}

func TestTransferIsCreditedWhenTheRefundThatOvertookItFails(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	reference, _ := f.holdTransfer()
	require.NoError(t, f.Paystack.StartRefund(reference, grossKobo))

	require.NoError(t, f.Paystack.FinishRefunds(reference, "failed"))

	assert.Equal(t, netKobo, f.GetBalances().PendingKobo)
}

func TestDisputeSeenBeforeItsTransferIsBooked(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	reference, webhook := f.holdTransfer()

	require.NoError(t, f.Paystack.OpenDispute(reference))
	f.deliverWebhooks(webhook)

	assert.Zero(t, f.GetBalances())
	assert.Equal(t, []string{"dispute_open"}, f.listFindings())
}
