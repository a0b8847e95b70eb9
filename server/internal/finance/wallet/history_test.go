package wallet_test

import (
	"net/http"
	"slices"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/core/audit"
)

const (
	// ticketPriceKobo does not divide evenly into the net of an order.
	ticketPriceKobo  = 333_333_33
	ampleBalanceKobo = 1_000_000_000_00
	discountCode     = "EARLY"
)

type modelPayment struct {
	api.Checkout
	grossKobo, lostDisputeKobo     int64
	isTopUp, isSettled, isDisputed bool
}

// history drives one event and records, independently of the ledger, what happened to it.
type history struct {
	testserver.WalletFixture
	tier              api.TicketTier
	product           api.Product
	orders            []*modelOrder
	payments          []*modelPayment
	refusedPayments   []*modelPayment
	returnedCheckouts []api.Checkout
	payouts           []*api.Payout
	webhooks          []fakepaystack.Webhook
}

// drawElement skips the step when elements is empty.
func drawElement[Element any](t *rapid.T, elements []Element) Element {
	if len(elements) == 0 {
		t.Skip("no element to act on")
	}
	return elements[rapid.IntRange(0, len(elements)-1).Draw(t, "index")]
}

func (h *history) drawPayment(t *rapid.T, isEligible func(*modelPayment) bool) *modelPayment {
	return drawElement(t, slices.DeleteFunc(slices.Clone(h.payments), func(payment *modelPayment) bool { return !isEligible(payment) }))
}

// isAccepted reports whether the request took effect. The state may refuse it, and any other failure ends the test.
func isAccepted(response apiclient.Response) bool {
	if response.Status == http.StatusConflict {
		return false
	}
	response.RequireSuccess()
	return true
}

func (h *history) postSpray(amountKobo int64) apiclient.Response {
	return h.Public.Post("/sprays", apiclient.BuildSprayInput(h.GetSpraySlug(), apiclient.JSON{"amountKobo": amountKobo}))
}

func (h *history) payAcceptedCheckout(response apiclient.Response, overrides ...func(*fakepaystack.Transaction)) {
	if !isAccepted(response) {
		return
	}
	checkout := apiclient.Decode[api.Checkout](response)
	payment := h.GetPayment(checkout)
	h.PayCheckout(checkout, overrides...)
	h.payments = append(h.payments, &modelPayment{Checkout: checkout, grossKobo: payment.AmountKobo, isTopUp: payment.Kind == api.PaymentKindTopUp})
}

func (h *history) payRandomGift(t *rapid.T) {
	amountKobo := rapid.Int64Range(100_00, 500_000_00).Draw(t, "amountKobo")
	var overrides []func(*fakepaystack.Transaction)
	if rapid.Bool().Draw(t, "isFeeHidden") {
		overrides = append(overrides, testserver.HideFee(rapid.Int64Range(0, amountKobo/10).Draw(t, "feeKobo")))
	}
	h.payAcceptedCheckout(h.postSpray(amountKobo), overrides...)
}

func (h *history) buyTickets(t *rapid.T) {
	input := apiclient.JSON{"quantity": rapid.IntRange(1, 3).Draw(t, "quantity")}
	if rapid.Bool().Draw(t, "hasDiscount") {
		input["discountCode"] = discountCode
	}
	h.payAcceptedCheckout(h.Host.PostTicketOrder(h.tier, input))
}

func (h *history) payTopUp(*rapid.T) {
	h.payAcceptedCheckout(h.Host.PostTopUp(h.Event))
}

func (h *history) returnTransfer(t *rapid.T) {
	sendBack := drawElement(t, []func(string) error{h.Paystack.RejectBankTransfer, h.Paystack.ReverseLateTransfer})
	if response := h.postSpray(1_000_00); isAccepted(response) {
		checkout := apiclient.Decode[api.Checkout](response)
		require.NoError(t, sendBack(checkout.CheckoutURL))
		h.returnedCheckouts = append(h.returnedCheckouts, checkout)
	}
}

func (h *history) settlePayments(*rapid.T) {
	h.SettlePayments()
	for _, payment := range h.payments {
		payment.isSettled = true
	}
}

func (h *history) refundTicket(t *rapid.T) {
	if isAccepted(h.Host.PostTicketRefund(h.Event, drawElement(t, h.Host.ListTickets(h.tier)))) {
		h.RunSweeps()
	}
}

func (h *history) retryRefund(t *rapid.T) {
	if isAccepted(h.Host.PostRefundRetry(h.Event, drawElement(t, h.Host.ListOwedRefunds(h.Event)))) {
		h.RunSweeps()
	}
}

// payUnfundedRefund is the operator's overdraw.
func (h *history) payUnfundedRefund(t *rapid.T) {
	isFailed := func(refund api.OwedRefund) bool { return refund.Status == api.RefundStatusFailed }
	refund := drawElement(t, slices.DeleteFunc(h.Host.ListOwedRefunds(h.Event), isFailed))
	response := h.SignInOperator().PostRefundAction(h.Event, audit.ActionPayRefund, refund.ID, "The host can’t be reached")
	require.Contains(t, []int{http.StatusSeeOther, http.StatusConflict}, response.Status)
	h.RunSweeps()
}

func (h *history) cancelEvent(*rapid.T) {
	if isAccepted(h.Host.Post(h.BuildPath("/cancel"), nil)) {
		h.RunSweeps()
		for _, order := range h.orders {
			clear(order.quantities)
		}
	}
}

func (h *history) startExternalRefund(t *rapid.T) {
	payment := drawElement(t, h.payments)
	amountKobo := (payment.grossKobo - h.sumReturnedByPaystack(payment)) / rapid.Int64Range(1, 3).Draw(t, "divisor")
	if amountKobo <= 0 {
		t.Skip("the payment is fully returned")
	}
	require.NoError(t, h.Paystack.StartRefund(payment.CheckoutURL, amountKobo))
}

func (h *history) finishRefunds(t *rapid.T) {
	payment := h.drawPayment(t, func(payment *modelPayment) bool { return len(h.Paystack.ListRefunds(payment.CheckoutURL)) > 0 })
	require.NoError(t, h.Paystack.FinishRefunds(payment.CheckoutURL, drawElement(t, []string{"failed", "processed"})))
}

func (h *history) setPaystackBalance(t *rapid.T) {
	h.Paystack.SetBalance(drawElement(t, []int64{0, ampleBalanceKobo}))
}

// openDispute also reopens a dispute that was won or lost.
func (h *history) openDispute(t *rapid.T) {
	payment := drawElement(t, h.payments)
	payment.isDisputed, payment.lostDisputeKobo = true, 0
	require.NoError(t, h.Paystack.OpenDispute(payment.CheckoutURL))
}

func (h *history) endDispute(t *rapid.T) {
	payment := h.drawPayment(t, func(payment *modelPayment) bool { return payment.isDisputed })
	acceptedKobo := drawElement(t, []int64{0, payment.grossKobo / 3, payment.grossKobo})
	isArchived := acceptedKobo == 0 && rapid.Bool().Draw(t, "isArchived")
	payment.isDisputed, payment.lostDisputeKobo = false, acceptedKobo
	if isArchived {
		require.NoError(t, h.Paystack.ArchiveDispute(payment.CheckoutURL))
	} else {
		require.NoError(t, h.Paystack.ResolveDispute(payment.CheckoutURL, acceptedKobo))
	}
}

func (h *history) requestPayout(t *rapid.T) {
	wallet := h.Host.GetWallet(h.Event)
	if wallet.AvailableKobo < wallet.MinPayoutKobo {
		t.Skip("the balance is below the minimum")
	}
	amountKobo := drawElement(t, []int64{wallet.AvailableKobo, wallet.MinPayoutKobo})
	h.sendPayout(func() apiclient.Response { return h.Host.PostPayout(h.Event, amountKobo) })
}

func (h *history) closeWallet(*rapid.T) {
	h.sendPayout(func() apiclient.Response { return h.Host.PostWalletClosing(h.Event) })
}

func (h *history) sendPayout(postRequest func() apiclient.Response) {
	h.Paystack.SetBalance(ampleBalanceKobo) // Only finishPayout fails a transfer.
	if response := postRequest(); isAccepted(response) {
		payout := apiclient.Decode[api.Payout](response)
		h.WaitForFirstCheck(payout)
		h.payouts = append(h.payouts, &payout)
	}
}

func (h *history) finishPayout(t *rapid.T) {
	payout := drawElement(t, h.payouts)
	status := drawElement(t, []string{"success", "failed", "reversed"})
	h.SetTransferStatus(*payout, status)
	if status != "success" {
		payout.Status = api.PayoutStatusFailed
	}
}

// runDueSweeps advances the clock past the longest backoff, then runs the sweeps.
func (h *history) runDueSweeps(*rapid.T) {
	h.Clock.Advance(time.Hour)
	h.RunSweeps()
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
