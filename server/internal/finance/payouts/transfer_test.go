package payouts_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestTransferCarriesThePayoutIDAndTheWholeAmount(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)

	payout := f.WithdrawBalance()

	expected := fakepaystack.Transfer{Reference: payout.ID.String(), RecipientCode: "RCP_0580123454821", AmountKobo: testserver.GiftNetKobo, Status: "pending"}
	assert.Equal(t, []fakepaystack.Transfer{expected}, f.Paystack.ListTransfers())
}

func TestSuccessWebhookMarksThePayoutPaid(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)

	f.SetTransferStatus(f.WithdrawBalance(), "success")

	assert.Equal(t, api.PayoutStatusPaid, f.GetNewestPayout().Status)
}

func TestInconclusiveStatusesKeepTheFundsDebited(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	payout := f.WithdrawBalance()

	for _, status := range []string{"pending", "otp", "received", "undocumented"} {
		f.SetTransferStatus(payout, status)
		f.PollPayouts()

		assert.Equal(t, api.PayoutStatusProcessing, f.GetNewestPayout().Status, status)
		assert.Equal(t, testserver.Balances{}, f.GetBalances(), status)
	}
}

func TestPollingReturnsTheFundsOfEveryConclusiveFailureWithItsCause(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	f.Paystack.HoldWebhooks()

	for status, expectedCause := range map[string]string{
		"failed": "couldn’t reach your bank", "reversed": "sent the money back",
		"abandoned": "wasn’t approved", "blocked": "wasn’t approved", "rejected": "wasn’t approved",
	} {
		f.SetTransferStatus(f.WithdrawBalance(), status)
		f.PollPayouts()

		require.Equal(t, testserver.Balances{AvailableKobo: testserver.GiftNetKobo}, f.GetBalances(), status)
		assert.Contains(t, *f.GetNewestPayout().Cause, expectedCause)
	}
}

func TestTransferWhoseResponseIsLostIsPaidOnce(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	f.Paystack.HoldTransfers("success")
	f.Paystack.InjectFault(fakepaystack.RouteCreateTransfer, fakepaystack.FaultLostResponse)
	f.WithdrawBalance()
	require.Equal(t, api.PayoutStatusProcessing, f.GetNewestPayout().Status)

	f.PollPayouts()

	assert.Equal(t, api.PayoutStatusPaid, f.GetNewestPayout().Status)
	assert.Len(t, f.Paystack.ListTransfers(), 1)
}

func TestTransferThatNeverArrivedIsResentWithTheSameReference(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	f.Paystack.InjectFault(fakepaystack.RouteCreateTransfer, fakepaystack.FaultServerError)
	payout := f.WithdrawBalance()

	f.PollPayouts()

	assert.Equal(t, payout.ID.String(), f.Paystack.ListTransfers()[0].Reference)
}

func TestHTMLNotFoundDoesNotCauseAResend(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	f.WithdrawBalance()
	f.Paystack.InjectFault(fakepaystack.RouteVerifyTransfer, fakepaystack.FaultHTMLNotFound)

	f.PollPayouts()

	assert.Equal(t, 1, f.Paystack.CountRequests(fakepaystack.RouteCreateTransfer))
}

func TestChangingTheBankAccountDoesNotRedirectARequestedPayout(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	f.Paystack.InjectFault(fakepaystack.RouteCreateTransfer, fakepaystack.FaultRateLimited)
	payout := f.WithdrawBalance()

	putBankAccount(f, "0987654321").RequireSuccess()
	f.PollPayouts()

	assert.Contains(t, f.Paystack.ListTransfers()[0].RecipientCode, payout.AccountNumber)
}

func TestRejectedTransferReturnsTheFunds(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	f.Paystack.SetBalance(0)

	f.WithdrawBalance()

	assert.Equal(t, api.PayoutStatusFailed, f.GetNewestPayout().Status)
	assert.Equal(t, testserver.Balances{AvailableKobo: testserver.GiftNetKobo}, f.GetBalances())
}

func TestRepeatedReversalAfterPaidReturnsTheFundsOnce(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	payout := f.WithdrawBalance()

	for _, status := range []string{"success", "reversed", "reversed", "failed"} {
		f.SetTransferStatus(payout, status)
	}

	assert.Equal(t, testserver.Balances{AvailableKobo: testserver.GiftNetKobo}, f.GetBalances())
}

func TestPollingFindsAReversalWhoseWebhookIsLost(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	payout := f.WithdrawBalance()
	f.SetTransferStatus(payout, "success")
	f.Paystack.HoldWebhooks()

	f.SetTransferStatus(payout, "reversed")
	f.PollPayouts()

	assert.Equal(t, testserver.Balances{AvailableKobo: testserver.GiftNetKobo}, f.GetBalances())
}

func TestPollingOfAPaidPayoutEndsAfterTwoDays(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	f.SetTransferStatus(f.WithdrawBalance(), "success")
	f.Clock.Advance(48 * time.Hour)

	f.PollPayouts()
	f.PollPayouts()

	assert.Equal(t, 1, f.Paystack.CountRequests(fakepaystack.RouteVerifyTransfer))
}

func TestSuccessDeliveredAfterAReversalIsIgnored(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	payout := f.WithdrawBalance()
	f.Paystack.HoldWebhooks()
	f.SetTransferStatus(payout, "success")
	f.SetTransferStatus(payout, "reversed")
	webhooks := f.Paystack.TakeHeldWebhooks()
	slices.Reverse(webhooks)

	require.NoError(t, f.Paystack.DeliverWebhooks(webhooks...))

	assert.Equal(t, api.PayoutStatusFailed, f.GetNewestPayout().Status)
}

func TestHostIsToldWhyAPayoutFailed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	f.WaitForMessage(*f.Host.User.Phone)
	f.Outbox.Clear()

	f.SetTransferStatus(f.WithdrawBalance(), "reversed")

	assert.Contains(t, f.WaitForMessage(*f.Host.User.Phone).Body, "Your bank sent the money back")
}

func TestWebhookOfAnUnknownTransferIsAcknowledged(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)

	for _, reference := range []string{"office-rent", uuid.NewString()} {
		webhook := fakepaystack.Webhook{Event: "transfer.failed", Data: fakepaystack.JSON{"reference": reference, "status": "failed"}}
		assert.NoError(t, f.Paystack.DeliverWebhooks(webhook))
	}
}
