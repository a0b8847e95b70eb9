package fakepaystack

import (
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"strconv"
	"time"
)

// The refund routes, for InjectFault and CountRequests.
const (
	RouteCreateRefund = "POST /refund"
	RouteListRefunds  = "GET /refund"
)

// FailingRefundEmail is the payer whose first refund of each payment fails under ProcessRefundsAfter.
const FailingRefundEmail = "refund-fails@example.com"

// Refund is a refund as the fake stores it.
type Refund struct {
	ID         int64
	Reference  string
	AmountKobo int64
	Status     string

	transaction *Transaction
	// disputeID is set on the refund that pays an accepted dispute.
	disputeID *int64
}

func (r *Refund) toJSON() JSON {
	return JSON{
		"id": r.ID, "reference": r.Reference, "amount": r.AmountKobo, "status": r.Status, "currency": "NGN",
		"transaction": r.transaction.ID, "dispute": r.disputeID, "domain": "test",
	}
}

// toEventJSON has no id and no reference, and the amount as a string, like Paystack's events.
func (r *Refund) toEventJSON() JSON {
	return JSON{
		"status": r.Status, "transaction_reference": r.transaction.Reference, "refund_reference": nil,
		"amount": strconv.FormatInt(r.AmountKobo, 10), "currency": "NGN", "domain": "test",
	}
}

// ListRefunds returns the refunds of a checkout, oldest first.
func (s *Server) ListRefunds(checkoutURL string) []Refund {
	var refunds []Refund
	// An unknown checkout has no refunds.
	_, _ = s.updateTransaction(checkoutURL, func(transaction *Transaction) {
		for _, refund := range transaction.refunds {
			refunds = append(refunds, *refund)
		}
	})
	return refunds
}

// StartRefund refunds amountKobo as an operator does in Paystack's dashboard.
func (s *Server) StartRefund(checkoutURL string, amountKobo int64) error {
	var event JSON
	_, err := s.updateTransaction(checkoutURL, func(transaction *Transaction) {
		event = s.addRefund(transaction, "", amountKobo).toEventJSON()
	})
	if err != nil {
		return err
	}
	return s.emitWebhook("refund.pending", event)
}

// FinishRefunds moves a checkout's open refunds to "processed", "failed" or "needs-attention".
func (s *Server) FinishRefunds(checkoutURL, status string) error {
	var events []JSON
	_, err := s.updateTransaction(checkoutURL, func(transaction *Transaction) {
		for _, refund := range transaction.refunds {
			if refund.Status != "processed" && refund.Status != "failed" {
				refund.Status = status
				events = append(events, refund.toEventJSON())
			}
		}
		switch {
		case transaction.sumRefunds() == 0:
			transaction.Status = "success"
		case status == "processed":
			transaction.Status = "reversed"
		}
	})
	for _, event := range events {
		err = errors.Join(err, s.emitWebhook("refund."+status, event))
	}
	return err
}

func (t *Transaction) sumRefunds() int64 {
	var totalKobo int64
	for _, refund := range t.refunds {
		if refund.Status != "failed" {
			totalKobo += refund.AmountKobo
		}
	}
	return totalKobo
}

func (s *Server) addRefund(transaction *Transaction, reference string, amountKobo int64) *Refund {
	refund := &Refund{ID: s.generateID(), Reference: reference, AmountKobo: amountKobo, Status: "pending", transaction: transaction}
	transaction.Status = "reversal-pending"
	transaction.refunds = append(transaction.refunds, refund)
	s.refunds = append(s.refunds, refund)
	return refund
}

func (s *Server) registerRefundRoutes() {
	s.registerAPIRoute(RouteCreateRefund, s.createRefund)
	s.registerAPIRoute(RouteListRefunds, s.listRefunds)
	s.registerAPIRoute(RouteGetDispute, s.getDispute)
	s.registerAPIRoute(RouteGetTransaction, s.getTransactionByID)
}

func (s *Server) createRefund(request *http.Request) response {
	var input struct {
		Transaction, Reference string
		Amount                 int64
	}
	decodeError := json.NewDecoder(request.Body).Decode(&input)
	transaction := s.transactions[input.Transaction]
	hasReference := func(refund *Refund) bool { return refund.Reference == input.Reference }
	switch {
	case decodeError != nil || input.Amount <= 0:
		return buildError(http.StatusBadRequest, "invalid_amount", "Invalid amount")
	case transaction == nil || transaction.PaidAt == nil:
		return buildError(http.StatusBadRequest, "transaction_not_found", "Transaction not found")
	case input.Reference != "" && slices.ContainsFunc(transaction.refunds, hasReference):
		return buildError(http.StatusConflict, "", "A refund with this reference already exists")
	case transaction.sumRefunds()+input.Amount > transaction.AmountKobo:
		return buildError(http.StatusBadRequest, "invalid_amount", "Refund amount cannot be greater than transaction amount")
	case s.wallet.balanceKobo < input.Amount && s.isSettled(transaction):
		return buildError(http.StatusBadRequest, "unknown", "Insufficient balance to process refund")
	}
	data := s.addRefund(transaction, input.Reference, input.Amount).toJSON()
	data["transaction"] = transaction.toJSON()
	if s.refundDelay > 0 {
		status := "processed"
		if transaction.Email == FailingRefundEmail && len(transaction.refunds) == 1 {
			status = "failed"
		}
		// Without the webhook, the server's sweep still finds the result.
		s.runLater(s.refundDelay, func() { _ = s.FinishRefunds(input.Transaction, status) })
	}
	return buildSuccess("Refund has been queued for processing", data)
}

// isSettled reports whether the charge has left the pending payout, so that its refund draws on the balance of SetBalance.
func (s *Server) isSettled(transaction *Transaction) bool {
	return slices.Contains(s.paidTransactions[:s.wallet.settledCount], transaction)
}

// ProcessRefundsAfter makes each requested refund end by itself. Tests call FinishRefunds instead.
func (s *Server) ProcessRefundsAfter(delay time.Duration) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.refundDelay = delay
}

func (s *Server) listRefunds(request *http.Request) response {
	transactionID := request.URL.Query().Get("transaction")
	rows := []JSON{}
	for _, refund := range slices.Backward(s.refunds) {
		if transactionID == "" || transactionID == strconv.FormatInt(refund.transaction.ID, 10) {
			rows = append(rows, refund.toJSON())
		}
	}
	return buildSuccess("Refunds retrieved", rows)
}
