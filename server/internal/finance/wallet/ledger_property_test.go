package wallet_test

import (
	"errors"
	"flag"
	"log"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/finance/reconcile"
)

// TestMain sets rapid's defaults. The flags -rapid.seed and -rapid.checks override them.
func TestMain(m *testing.M) {
	if err := errors.Join(flag.Set("rapid.seed", "7"), flag.Set("rapid.checks", "15")); err != nil {
		log.Fatal(err)
	}
	m.Run()
}

func TestLedgerAccountsForEveryKoboOfARandomHistory(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	rapid.Check(t, func(t *rapid.T) {
		h := &history{WalletFixture: f}
		h.EventFixture = f.CreateEventFixture()
		h.Host.AddBankAccount(h.Event)
		t.Repeat(map[string]func(*rapid.T){
			"gift":           h.payRandomGift,
			"settlement":     h.settleGifts,
			"refund":         h.startRefund,
			"refund outcome": h.finishRefunds,
			"dispute":        h.advanceDispute,
			"payout":         h.requestPayout,
			"payout outcome": h.finishPayout,
			"replay":         h.replayWebhook,
			"":               h.checkInvariants,
		})
	})
}

type modelGift struct {
	checkoutURL                          string
	grossKobo                            int64
	isSettled, isDisputed, isDisputeOver bool
}

// history drives one event and records, independently of the ledger, what happened to it.
type history struct {
	testserver.WalletFixture
	gifts    []*modelGift
	payouts  []*api.Payout
	webhooks []fakepaystack.Webhook
}

// drawElement skips the step when elements is empty.
func drawElement[Element any](t *rapid.T, elements []Element) Element {
	if len(elements) == 0 {
		t.Skip("no element to act on")
	}
	return elements[rapid.IntRange(0, len(elements)-1).Draw(t, "index")]
}

func (h *history) payRandomGift(t *rapid.T) {
	amountKobo := rapid.Int64Range(2_000_00, 1_000_000_00).Draw(t, "amountKobo")
	checkout := h.StartSpray(apiclient.JSON{"amountKobo": amountKobo})
	if rapid.Bool().Draw(t, "isFeeHidden") {
		h.PayCheckout(checkout, testserver.HideFee(rapid.Int64Range(0, amountKobo/10).Draw(t, "feeKobo")))
	} else {
		h.PayCheckout(checkout)
	}
	h.gifts = append(h.gifts, &modelGift{checkoutURL: checkout.CheckoutURL, grossKobo: amountKobo})
}

func (h *history) settleGifts(*rapid.T) {
	h.SettlePayments()
	for _, gift := range h.gifts {
		gift.isSettled = true
	}
}

func (h *history) startRefund(t *rapid.T) {
	gift := drawElement(t, h.gifts)
	refundableKobo := gift.grossKobo
	for _, refund := range h.Paystack.ListRefunds(gift.checkoutURL) {
		refundableKobo -= refund.AmountKobo
	}
	amountKobo := refundableKobo / rapid.Int64Range(1, 3).Draw(t, "divisor")
	if amountKobo == 0 {
		t.Skip("the gift is fully refunded")
	}
	require.NoError(t, h.Paystack.StartRefund(gift.checkoutURL, amountKobo))
}

func (h *history) finishRefunds(t *rapid.T) {
	gift := drawElement(t, h.gifts)
	require.NoError(t, h.Paystack.FinishRefunds(gift.checkoutURL, drawElement(t, []string{"processed", "failed"})))
}

func (h *history) advanceDispute(t *rapid.T) {
	switch gift := drawElement(t, h.gifts); {
	case !gift.isDisputed:
		gift.isDisputed = true
		require.NoError(t, h.Paystack.OpenDispute(gift.checkoutURL))
	case !gift.isDisputeOver:
		gift.isDisputeOver = true
		acceptedKobo := drawElement(t, []int64{0, gift.grossKobo / 3, gift.grossKobo})
		require.NoError(t, h.Paystack.ResolveDispute(gift.checkoutURL, acceptedKobo))
	default:
		t.Skip("the dispute is resolved")
	}
}

func (h *history) requestPayout(t *rapid.T) {
	wallet := h.Host.GetWallet(h.Event)
	if wallet.AvailableKobo < wallet.MinPayoutKobo {
		t.Skip("the balance is below the minimum")
	}
	amountKobo := drawElement(t, []int64{wallet.AvailableKobo, wallet.MinPayoutKobo})
	payout := apiclient.Decode[api.Payout](h.Host.PostPayout(h.Event, amountKobo))
	h.WaitForFirstCheck(payout)
	h.payouts = append(h.payouts, &payout)
}

func (h *history) finishPayout(t *rapid.T) {
	payout := drawElement(t, h.payouts)
	status := drawElement(t, []string{"success", "failed", "reversed"})
	h.SetTransferStatus(*payout, status)
	if status != "success" {
		payout.Status = api.PayoutStatusFailed
	}
}

func (h *history) replayWebhook(t *rapid.T) {
	require.NoError(t, h.Paystack.DeliverWebhooks(drawElement(t, h.webhooks)))
}

// deliverNewWebhooks delivers what the last step emitted and keeps it for replayWebhook.
func (h *history) deliverNewWebhooks(t *rapid.T) {
	webhooks := h.Paystack.TakeHeldWebhooks()
	h.Paystack.HoldWebhooks()
	h.webhooks = append(h.webhooks, webhooks...)
	require.NoError(t, h.Paystack.DeliverWebhooks(webhooks...))
}

func (h *history) checkInvariants(t *rapid.T) {
	h.deliverNewWebhooks(t)
	actual := h.Host.GetWallet(h.Event)
	collectedKobo, paidOutKobo := h.sumTotals()

	require.Equal(t, collectedKobo, actual.CollectedKobo)
	require.Equal(t, paidOutKobo, actual.PaidOutKobo)
	require.Equal(t, collectedKobo-actual.FeeKobo-actual.RefundedKobo-paidOutKobo, actual.PendingKobo+actual.AvailableKobo)
	if !slices.ContainsFunc(h.gifts, func(gift *modelGift) bool { return !gift.isSettled }) {
		require.Zero(t, actual.PendingKobo)
	}
	report, err := reconcile.BuildReport(t.Context(), h.DB)
	require.NoError(t, err)
	require.Empty(t, report.Differences)
}

func (h *history) sumTotals() (collectedKobo, paidOutKobo int64) {
	for _, gift := range h.gifts {
		collectedKobo += gift.grossKobo
	}
	for _, payout := range h.payouts {
		if payout.Status != api.PayoutStatusFailed {
			paidOutKobo += payout.AmountKobo
		}
	}
	return collectedKobo, paidOutKobo
}
