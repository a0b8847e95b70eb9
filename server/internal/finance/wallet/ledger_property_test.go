package wallet_test

import (
	"errors"
	"flag"
	"log"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ariya/dev/apiclient"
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

func TestEveryKoboOfARandomHistoryEndsWithItsOwnerOrOnAnOperatorTask(t *testing.T) {
	t.Parallel()
	checkRandomHistories(t, func(h *history) map[string]func(*rapid.T) {
		return map[string]func(*rapid.T){
			"gift":              h.payRandomGift,
			"ticket order":      h.buyTickets,
			"two checkouts":     h.payFirstOfTwoCheckouts,
			"repeated order":    h.orderDuringTransfer,
			"registry return":   h.returnToAbandonedRegistryCheckout,
			"returned transfer": h.returnTransfer,
			"shop order":        h.orderProducts,
			"balance":           h.payBalance,
			"cash":              h.recordCash,
			"line refund":       h.refundLine,
			"settlement":        h.settlePayments,
			"ticket refund":     h.refundTicket,
			"external refund":   h.startExternalRefund,
			"refund outcome":    h.finishRefunds,
			"refund retry":      h.retryRefund,
			"operator overdraw": h.payUnfundedRefund,
			"Paystack balance":  h.setPaystackBalance,
			"top-up":            h.payTopUp,
			"dispute":           h.openDispute,
			"dispute outcome":   h.endDispute,
			"payout":            h.requestPayout,
			"payout outcome":    h.finishPayout,
			"cancellation":      h.cancelEvent,
			"closing":           h.closeWallet,
			"sweeps":            h.runDueSweeps,
			"replay":            h.replayWebhook,
		}
	})
}

// With fewer kinds of action, more of them meet on one order.
func TestOrdersOfARandomHistoryAgreeWithTheLedgerAndTheStock(t *testing.T) {
	t.Parallel()
	checkRandomHistories(t, func(h *history) map[string]func(*rapid.T) {
		return map[string]func(*rapid.T){
			"shop order":           h.orderProducts,
			"balance":              h.payBalance,
			"cash during checkout": h.recordCashDuringCheckout,
			"cash":                 h.recordCash,
			"void":                 h.voidCash,
			"line refund":          h.refundLine,
			"hand-back":            h.handBackCash,
			"ticket refund":        h.refundTicket,
			"external refund":      h.startExternalRefund,
			"refund outcome":       h.finishRefunds,
			"dispute":              h.openDispute,
			"dispute outcome":      h.endDispute,
		}
	})
}

func checkRandomHistories(t *testing.T, listActions func(*history) map[string]func(*rapid.T)) {
	t.Helper()
	f := testserver.StartWithWallet(t, testserver.ConsoleSettings)
	rapid.Check(t, func(t *rapid.T) {
		h := &history{WalletFixture: f}
		h.EventFixture = f.CreateEventFixture()
		h.Host.AddBankAccount(h.Event)
		h.tier = h.Host.CreateTicketTier(h.Event, apiclient.JSON{"priceKobo": ticketPriceKobo, "quantity": 4})
		h.Host.CreateDiscountCode(h.Event, apiclient.JSON{"code": discountCode, "percentOff": rapid.IntRange(1, 99).Draw(t, "percentOff")})
		h.product = h.Host.CreateProduct(h.Event, nil)
		h.Host.UpdateShopSettings(h.Event, apiclient.JSON{"allowsPartPayment": true})
		h.Paystack.SetBalance(ampleBalanceKobo)
		// Few short histories would reach a shortfall by themselves.
		h.buyTickets(t)
		h.orderProducts(t)
		h.deliverNewWebhooks(t)
		if rapid.Bool().Draw(t, "startsWithPayout") {
			h.settlePayments(t)
			h.requestPayout(t)
		}
		actions := listActions(h)
		actions[""] = h.checkInvariants
		t.Repeat(actions)

		h.cancelEvent(t)
		if h.Host.GetWallet(h.Event).UnfundedRefundKobo > 0 && rapid.Bool().Draw(t, "endsWithOverdraw") {
			h.payUnfundedRefund(t)
		}
		h.settlePayments(t)
		h.waitForRequestedRefunds(t)
		h.closeWallet(t)
		h.checkInvariants(t)
		h.checkOwners(t)
	})
}

func (h *history) checkInvariants(t *rapid.T) {
	h.deliverNewWebhooks(t)
	actual := h.Host.GetWallet(h.Event)
	paidInKobo, paidOutKobo := h.sumTotals()

	require.Equal(t, paidInKobo, actual.CollectedKobo+actual.ToppedUpKobo)
	require.Equal(t, paidOutKobo, actual.PaidOutKobo)
	require.Equal(t, paidInKobo-actual.FeeKobo-actual.RefundedKobo-paidOutKobo, actual.PendingKobo+actual.AvailableKobo)
	if !slices.ContainsFunc(h.payments, func(payment *modelPayment) bool { return !payment.isSettled }) {
		require.Zero(t, actual.PendingKobo)
	}
	report, err := reconcile.BuildReport(t.Context(), h.DB, h.Clock.Now())
	require.NoError(t, err)
	require.Empty(t, report.Differences)
	h.checkShopOrders(t)
	h.checkTicketOrders(t)
	h.checkStocks(t)
}

func (h *history) sumTotals() (paidInKobo, paidOutKobo int64) {
	for _, payment := range h.payments {
		paidInKobo += payment.grossKobo
	}
	for _, payout := range h.payouts {
		if payout.Status != api.PayoutStatusFailed {
			paidOutKobo += payout.AmountKobo
		}
	}
	return paidInKobo, paidOutKobo
}

// waitForRequestedRefunds runs the sweeps until each refund that they can send has been offered to Paystack.
func (h *history) waitForRequestedRefunds(t *rapid.T) {
	h.runDueSweeps(t)
	h.WaitUntil("every requested refund is sent, refused or disputed", func() (isIdle bool) {
		h.runDueSweeps(t)
		require.NoError(t, h.DB.Raw(`
			SELECT count(*) = 0 FROM refunds WHERE event_id = ? AND status = 'requested' AND failure_reason = ''
			AND payment_id NOT IN (SELECT payment_id FROM disputes WHERE status = 'open')`, h.Event.ID).Scan(&isIdle).Error)
		return isIdle
	})
}

// checkOwners requires that nobody is left without their money, unless an operator task lists it.
func (h *history) checkOwners(t *rapid.T) {
	taskRecordIDs := h.listTaskRecordIDs(t)
	for _, payment := range h.payments {
		stored, returnedKobo := h.readStoredAmounts(t, payment, taskRecordIDs), h.sumReturnedByPaystack(payment)
		require.GreaterOrEqual(t, stored.WalletKobo+returnedKobo+stored.TaskKobo, payment.grossKobo, "Ariya keeps money of %+v", payment)
		if !payment.isTopUp {
			require.GreaterOrEqual(t, stored.PurchaseKobo+returnedKobo+stored.TaskKobo, payment.grossKobo, "the payer lacks money of %+v", payment)
			require.LessOrEqual(t, stored.WalletKobo, stored.PurchaseKobo+stored.UnfundedKobo, "the host keeps money of %+v", payment)
		}
	}
	for _, payment := range h.refusedPayments {
		stored := h.readStoredAmounts(t, payment, taskRecordIDs)
		require.Zero(t, stored.WalletKobo, "the host keeps money of %+v", payment)
		require.GreaterOrEqual(t, h.sumReturnedByPaystack(payment)+stored.TaskKobo, payment.grossKobo, "the payer lacks money of %+v", payment)
	}
	for _, checkout := range h.returnedCheckouts {
		require.NotNil(t, h.GetPayment(checkout).ReturnReason)
	}
	if actual := h.Host.GetWallet(h.Event); len(taskRecordIDs) == 0 {
		require.Zero(t, actual.PendingKobo+actual.AvailableKobo, "the host cannot take the remainder")
	}
}

func (h *history) listTaskRecordIDs(t *rapid.T) (recordIDs []uuid.UUID) {
	report, err := reconcile.BuildReport(t.Context(), h.DB, h.Clock.Now())
	require.NoError(t, err)
	for _, task := range report.OperatorTasks {
		if task.EventID == h.Event.ID {
			recordIDs = append(recordIDs, task.RecordID)
		}
	}
	return recordIDs
}

// storedAmounts is where Ariya's tables have the gross of one payment.
type storedAmounts struct {
	// PurchaseKobo is the gift that counts, the price of the valid tickets, or what a shop order counts as paid.
	PurchaseKobo, WalletKobo, UnfundedKobo, TaskKobo int64
}

func (h *history) readStoredAmounts(t *rapid.T, payment *modelPayment, taskRecordIDs []uuid.UUID) (amounts storedAmounts) {
	require.NoError(t, h.DB.Raw(`
		SELECT (SELECT coalesce(sum(amount_kobo), 0) FROM gifts WHERE payment_id = @id AND status = 'succeeded')
		     + (SELECT coalesce(sum(price_kobo), 0) FROM tickets WHERE payment_id = @id AND status = 'valid')
		     + (SELECT coalesce(sum(kept_kobo - disputed_kobo), 0) FROM order_payments JOIN shop_orders USING (order_id)
		        WHERE payment_id = @id) AS purchase_kobo,
		       (SELECT sum(CASE WHEN kind IN ('refund', 'dispute') THEN -gross_kobo ELSE gross_kobo END)
		        FROM ledger_entries WHERE payment_id = @id) AS wallet_kobo,
		       (SELECT coalesce(sum(amount_kobo), 0) FROM refunds WHERE payment_id = @id AND status = 'awaiting_funds') AS unfunded_kobo,
		       (SELECT coalesce(sum(amount_kobo), 0) FROM refunds WHERE payment_id = @id AND id IN @tasks)
		     + (SELECT coalesce(sum(amount_kobo), 0) FROM disputes WHERE payment_id = @id AND id IN @tasks) AS task_kobo`,
		map[string]any{"id": payment.PaymentID, "tasks": taskRecordIDs}).Scan(&amounts).Error)
	return amounts
}

func (h *history) sumReturnedByPaystack(payment *modelPayment) int64 {
	returnedKobo := payment.lostDisputeKobo
	for _, refund := range h.Paystack.ListRefunds(payment.CheckoutURL) {
		if refund.Status != "failed" {
			returnedKobo += refund.AmountKobo
		}
	}
	return returnedKobo
}
