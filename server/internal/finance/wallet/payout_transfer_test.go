package wallet_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/fakepaystack"
	"ariya/internal/api"
)

func TestTransferCarriesThePayoutIDAndTheWholeAmount(t *testing.T) {
	f := startFundedFixture(t)

	payout := f.withdrawBalance()

	expected := fakepaystack.Transfer{Reference: payout.ID.String(), RecipientCode: "RCP_0580123454821", AmountKobo: netKobo, Status: "pending"}
	assert.Equal(t, []fakepaystack.Transfer{expected}, f.Paystack.ListTransfers())
}

func TestSuccessWebhookMarksThePayoutPaid(t *testing.T) {
	f := startFundedFixture(t)

	f.setTransferStatus(f.withdrawBalance(), "success")

	assert.Equal(t, api.PayoutStatusPaid, f.getNewestPayout().Status)
}

func TestInconclusiveStatusesKeepTheFundsDebited(t *testing.T) {
	f := startFundedFixture(t)
	payout := f.withdrawBalance()

	for _, status := range []string{"pending", "otp", "received", "undocumented"} {
		f.setTransferStatus(payout, status)
		f.pollPayouts()

		assert.Equal(t, api.PayoutStatusProcessing, f.getNewestPayout().Status, status)
		assert.Equal(t, balances{}, f.getBalances(), status)
	}
}

func TestPollingReturnsTheFundsOfEveryConclusiveFailureWithItsCause(t *testing.T) {
	f := startFundedFixture(t)
	f.Paystack.HoldWebhooks()

	for status, expectedCause := range map[string]string{
		"failed": "couldn’t reach your bank", "reversed": "sent the money back",
		"abandoned": "wasn’t approved", "blocked": "wasn’t approved", "rejected": "wasn’t approved",
	} {
		f.setTransferStatus(f.withdrawBalance(), status)
		f.pollPayouts()

		require.Equal(t, balances{availableKobo: netKobo}, f.getBalances(), status)
		assert.Contains(t, *f.getNewestPayout().Cause, expectedCause)
	}
}

func TestTransferWhoseResponseIsLostIsPaidOnce(t *testing.T) {
	f := startFundedFixture(t)
	f.Paystack.HoldTransfers("success")
	f.Paystack.InjectFault(fakepaystack.RouteCreateTransfer, fakepaystack.FaultLostResponse)
	f.withdrawBalance()
	require.Equal(t, api.PayoutStatusProcessing, f.getNewestPayout().Status)

	f.pollPayouts()

	assert.Equal(t, api.PayoutStatusPaid, f.getNewestPayout().Status)
	assert.Len(t, f.Paystack.ListTransfers(), 1)
}

func TestTransferThatNeverArrivedIsResentWithTheSameReference(t *testing.T) {
	f := startFundedFixture(t)
	f.Paystack.InjectFault(fakepaystack.RouteCreateTransfer, fakepaystack.FaultServerError)
	payout := f.withdrawBalance()

	f.pollPayouts()

	assert.Equal(t, payout.ID.String(), f.Paystack.ListTransfers()[0].Reference)
}

func TestHTMLNotFoundDoesNotCauseAResend(t *testing.T) {
	f := startFundedFixture(t)
	f.withdrawBalance()
	f.Paystack.InjectFault(fakepaystack.RouteVerifyTransfer, fakepaystack.FaultHTMLNotFound)

	f.pollPayouts()

	assert.Equal(t, 1, f.Paystack.CountRequests(fakepaystack.RouteCreateTransfer))
}

func TestChangingTheBankAccountDoesNotRedirectARequestedPayout(t *testing.T) {
	f := startFundedFixture(t)
	f.Paystack.InjectFault(fakepaystack.RouteCreateTransfer, fakepaystack.FaultRateLimited)
	payout := f.withdrawBalance()

	f.putBankAccount("0987654321").RequireSuccess()
	f.pollPayouts()

	assert.Contains(t, f.Paystack.ListTransfers()[0].RecipientCode, payout.AccountNumber)
}

func TestRejectedTransferReturnsTheFunds(t *testing.T) {
	f := startFundedFixture(t)
	f.Paystack.SetBalance(0)

	f.withdrawBalance()

	assert.Equal(t, api.PayoutStatusFailed, f.getNewestPayout().Status)
	assert.Equal(t, balances{availableKobo: netKobo}, f.getBalances())
}

func TestRepeatedReversalAfterPaidReturnsTheFundsOnce(t *testing.T) {
	f := startFundedFixture(t)
	payout := f.withdrawBalance()

	for _, status := range []string{"success", "reversed", "reversed", "failed"} {
		f.setTransferStatus(payout, status)
	}

	assert.Equal(t, balances{availableKobo: netKobo}, f.getBalances())
}

func TestPollingFindsAReversalWhoseWebhookIsLost(t *testing.T) {
	f := startFundedFixture(t)
	payout := f.withdrawBalance()
	f.setTransferStatus(payout, "success")
	f.Paystack.HoldWebhooks()

	f.setTransferStatus(payout, "reversed")
	f.pollPayouts()

	assert.Equal(t, balances{availableKobo: netKobo}, f.getBalances())
}

func TestPollingOfAPaidPayoutEndsAfterTwoDays(t *testing.T) {
	f := startFundedFixture(t)
	f.setTransferStatus(f.withdrawBalance(), "success")
	f.Clock.Advance(48 * time.Hour)

	f.pollPayouts()
	f.pollPayouts()

	assert.Equal(t, 1, f.Paystack.CountRequests(fakepaystack.RouteVerifyTransfer))
}

func TestSuccessDeliveredAfterAReversalIsIgnored(t *testing.T) {
	f := startFundedFixture(t)
	payout := f.withdrawBalance()
	f.Paystack.HoldWebhooks()
	f.setTransferStatus(payout, "success")
	f.setTransferStatus(payout, "reversed")
	webhooks := f.Paystack.TakeHeldWebhooks()
	slices.Reverse(webhooks)

	require.NoError(t, f.Paystack.DeliverWebhooks(webhooks...))

	assert.Equal(t, api.PayoutStatusFailed, f.getNewestPayout().Status)
}

func TestHostIsToldWhyAPayoutFailed(t *testing.T) {
	f := startFundedFixture(t)
	f.WaitForMessage(*f.Host.User.Phone)
	f.Outbox.Clear()

	f.setTransferStatus(f.withdrawBalance(), "reversed")

	assert.Contains(t, f.WaitForMessage(*f.Host.User.Phone).Body, "Your bank sent the money back")
}

func TestWebhookOfAnUnknownTransferIsAcknowledged(t *testing.T) {
	f := startFixture(t)

	for _, reference := range []string{"office-rent", uuid.NewString()} {
		webhook := fakepaystack.Webhook{Event: "transfer.failed", Data: fakepaystack.JSON{"reference": reference, "status": "failed"}}
		assert.NoError(t, f.Paystack.DeliverWebhooks(webhook))
	}
}
