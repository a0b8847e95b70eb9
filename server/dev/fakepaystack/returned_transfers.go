package fakepaystack

import (
	"net/http"
	"strconv"
)

// RouteGetTransaction is the route that reads a charge by its id, for InjectFault and CountRequests.
const RouteGetTransaction = "GET /transaction/{id}"

// RejectBankTransfer sends back a transfer of the wrong amount. The charge stays "ongoing" and can still be paid.
func (s *Server) RejectBankTransfer(checkoutURL string) error {
	if err := s.StartBankTransfer(checkoutURL); err != nil {
		return err
	}
	transaction, err := s.GetTransaction(checkoutURL)
	if err != nil {
		return err
	}
	return s.emitWebhook("bank.transfer.rejected", JSON{
		"bank_transfer": JSON{
			"amount": strconv.FormatInt(transaction.AmountKobo/2, 10), "transaction_id": strconv.FormatInt(transaction.ID, 10),
			"message": "incorrect amount sent", "message_type": "INCORRECT_AMOUNT",
		},
		"customer": JSON{"email": transaction.Email},
	})
}

// ReverseLateTransfer sends back a transfer that arrived after its account expired. It sends no webhook.
func (s *Server) ReverseLateTransfer(checkoutURL string) error {
	return s.setUnpaidStatus(checkoutURL, "reversed", "Transfer received after the account expired")
}

func (s *Server) getTransactionByID(request *http.Request) response {
	for _, transaction := range s.transactions {
		if strconv.FormatInt(transaction.ID, 10) == request.PathValue("id") {
			return buildSuccess("Transaction retrieved", transaction.toJSON())
		}
	}
	return buildError(http.StatusNotFound, "transaction_not_found", "Transaction not found")
}
