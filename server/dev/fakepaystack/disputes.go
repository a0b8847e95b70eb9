package fakepaystack

import (
	"net/http"
	"strconv"
	"time"
)

// RouteGetDispute is the dispute route, for InjectFault and CountRequests.
const RouteGetDispute = "GET /dispute/{id}"

// DisputeResponsePeriod is how long a merchant has to answer a dispute.
const DisputeResponsePeriod = 16 * time.Hour

// dispute is the one dispute of a transaction. Its id is zero until it is opened.
type dispute struct {
	id         int64
	status     string
	resolution *string
	amountKobo *int64
	dueAt      *time.Time
}

// OpenDispute starts a chargeback of a checkout's whole amount, or reopens the one that has ended.
func (s *Server) OpenDispute(checkoutURL string) error {
	return s.updateDispute(checkoutURL, "charge.dispute.create", func(transaction *Transaction) {
		disputeID := transaction.dispute.id
		if disputeID == 0 {
			disputeID = s.generateID()
		}
		transaction.dispute = dispute{
			id: disputeID, status: "awaiting-merchant-feedback",
			amountKobo: new(transaction.AmountKobo), dueAt: new(s.options.Clock.Now().Add(DisputeResponsePeriod)),
		}
	})
}

func (s *Server) handleDisputeControl(writer http.ResponseWriter, request *http.Request) {
	if err := s.OpenDispute(request.FormValue("checkoutUrl")); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	writer.WriteHeader(http.StatusNoContent)
}

// AnswerDispute passes a checkout's dispute to the payer's bank, as an operator's answer does. It sends no webhook.
func (s *Server) AnswerDispute(checkoutURL string) error {
	_, err := s.updateTransaction(checkoutURL, func(transaction *Transaction) { transaction.dispute.status = "awaiting-bank-feedback" })
	return err
}

// ResolveDispute ends a checkout's dispute with acceptedKobo going to the payer. Zero means that the merchant won.
func (s *Server) ResolveDispute(checkoutURL string, acceptedKobo int64) error {
	return s.updateDispute(checkoutURL, "charge.dispute.resolve", func(transaction *Transaction) {
		transaction.dispute.status, transaction.dispute.resolution = "resolved", new("declined")
		if acceptedKobo > 0 {
			transaction.Status = "reversed"
			transaction.dispute.resolution, transaction.dispute.amountKobo = new("merchant-accepted"), &acceptedKobo
		}
	})
}

// StartDisputeRefund starts the refund that pays amountKobo of a checkout's accepted dispute.
func (s *Server) StartDisputeRefund(checkoutURL string, amountKobo int64) error {
	var event JSON
	_, err := s.updateTransaction(checkoutURL, func(transaction *Transaction) {
		refund := s.addRefund(transaction, "", amountKobo)
		refund.disputeID = new(transaction.dispute.id)
		event = refund.toEventJSON()
	})
	if err != nil {
		return err
	}
	return s.emitWebhook("refund.pending", event)
}

// ArchiveDispute ends a checkout's dispute without a resolution, an amount or a webhook.
func (s *Server) ArchiveDispute(checkoutURL string) error {
	_, err := s.updateTransaction(checkoutURL, func(transaction *Transaction) {
		transaction.dispute = dispute{id: transaction.dispute.id, status: "archived"}
	})
	return err
}

func (s *Server) updateDispute(checkoutURL, event string, update func(*Transaction)) error {
	transaction, err := s.updateTransaction(checkoutURL, update)
	if err != nil {
		return err
	}
	return s.emitWebhook(event, transaction.toDisputeJSON())
}

func (t *Transaction) toDisputeJSON() JSON {
	return JSON{
		"id": t.dispute.id, "status": t.dispute.status, "resolution": t.dispute.resolution, "category": "chargeback",
		"refund_amount": t.dispute.amountKobo, "dueAt": t.dispute.dueAt, "currency": "NGN", "domain": "test",
		"transaction": t.toJSON(), "transaction_reference": nil,
	}
}

func (s *Server) getDispute(request *http.Request) response {
	for _, transaction := range s.paidTransactions {
		if transaction.dispute.id != 0 && strconv.FormatInt(transaction.dispute.id, 10) == request.PathValue("id") {
			return buildSuccess("Dispute retrieved", transaction.toDisputeJSON())
		}
	}
	return buildError(http.StatusNotFound, "not_found", "Dispute not found")
}
