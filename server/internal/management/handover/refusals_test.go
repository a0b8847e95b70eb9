package handover_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

const otherEventTitle = "Book Drive"

var refusalCases = map[string]struct {
	expectedCode string
	prepare      func(f fixture)
}{
	"payout":                    {"payout_in_progress", func(f fixture) { f.PayGift(); f.WithdrawEverything() }},
	"frozen wallet":             {"wallet_frozen", func(f fixture) { f.updateEvents("is_wallet_frozen = true") }},
	"take-down after unfreeze":  {"event_removed", func(f fixture) { f.updateEvents("is_taken_down = true") }},
	"negative wallet":           {"negative_wallet", fixture.overdrawWallet},
	"negative wallet elsewhere": {"negative_wallet", fixture.overdrawOtherWallet},
	"failed refund": {"refunds_owed", func(f fixture) {
		checkout := f.PayGift()
		f.RefundAtPaystack(checkout, testserver.GiftGrossKobo)
		require.NoError(f.t, f.Paystack.FinishRefunds(checkout.CheckoutURL, "failed"))
	}},
	"refund awaiting funds": {"refunds_owed", func(f fixture) {
		f.PayCheckout(f.Host.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), nil))
		f.payOutEverything()
		f.Host.Post(f.BuildPath("/cancel"), nil).RequireSuccess()
		f.RunSweeps()
	}},
}

func (f fixture) updateEvents(assignment string) {
	require.NoError(f.t, f.DB.Exec("UPDATE events SET "+assignment).Error)
}

func (f fixture) payOutEverything() {
	payout := f.WithdrawEverything()
	f.WaitForFirstCheck(payout)
	f.SetTransferStatus(payout, "success")
}

func (f fixture) overdrawWallet() {
	checkout := f.PayGift()
	f.payOutEverything()
	require.NoError(f.t, f.Paystack.OpenDispute(checkout.CheckoutURL))
}

func (f fixture) overdrawOtherWallet() {
	f.Event = f.Host.CreatePublishedEvent(apiclient.JSON{"title": otherEventTitle})
	f.overdrawWallet()
}

func TestOfferIsRefusedWithItsReason(t *testing.T) {
	t.Parallel()
	for name, testCase := range refusalCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithEmptyWallet(t)
			testCase.prepare(f)

			refusal := f.postOffer().RequireError(http.StatusConflict)

			assert.Equal(t, testCase.expectedCode, refusal.Code)
			assert.Equal(t, &refusal.Message, f.getHandover().Refusal)
		})
	}
}

func TestAcceptanceIsRefusedForWhatHappenedSinceTheOffer(t *testing.T) {
	t.Parallel()
	for name, testCase := range refusalCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithEmptyWallet(t)
			f.postOffer().RequireSuccess()
			testCase.prepare(f)

			assert.Equal(t, testCase.expectedCode, f.postAcceptance().RequireError(http.StatusConflict).Code)
		})
	}
}

func TestRefusedOfferCanBeAcceptedOnceThePayoutIsPaid(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)
	payout := f.WithdrawBalance()
	f.postAcceptance().RequireError(http.StatusConflict)

	f.SetTransferStatus(payout, "success")

	assert.Equal(t, http.StatusOK, f.postAcceptance().Status)
}

func TestRefusalNamesTheOtherEventOnlyToItsHost(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)

	f.overdrawOtherWallet()

	assert.Contains(t, *f.getHandover().Refusal, otherEventTitle)
	assert.NotContains(t, *f.getOfferState(f.recipient.ListReceivedOffers()[0]).Terms.Refusal, otherEventTitle)
}

func TestOpenDisputeThatTheWalletCoversRefusesNothing(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)

	require.NoError(t, f.Paystack.OpenDispute(f.PayGift().CheckoutURL))

	assert.Equal(t, http.StatusOK, f.postAcceptance().Status)
}

func TestRecipientCannotGainAFourthTransferAccount(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)
	f.OpenTransferAccount()
	for range 3 {
		testserver.EventFixture{Server: f.Server, Host: f.recipient, Event: f.recipient.CreatePublishedEvent(nil)}.OpenTransferAccount()
	}

	assert.Equal(t, "transfer_account_limit", f.postAcceptance().RequireError(http.StatusConflict).Code)
}
