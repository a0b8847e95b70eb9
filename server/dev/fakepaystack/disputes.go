package fakepaystack

// OpenDispute starts a chargeback of a checkout's whole amount.
func (s *Server) OpenDispute(checkoutURL string) error {
	transaction, err := s.updateTransaction(checkoutURL, func(transaction *Transaction) {
		transaction.disputeID = s.generateID()
	})
	if err != nil {
		return err
	}
	return s.emitWebhook("charge.dispute.create", buildDispute(transaction))
}

// ResolveDispute ends a checkout's dispute with acceptedKobo going to the payer. Zero means that the merchant won.
func (s *Server) ResolveDispute(checkoutURL string, acceptedKobo int64) error {
	transaction, err := s.updateTransaction(checkoutURL, func(transaction *Transaction) {
		if acceptedKobo > 0 {
			transaction.Status = "reversed"
		}
	})
	if err != nil {
		return err
	}
	dispute := buildDispute(transaction)
	dispute["status"], dispute["resolution"] = "resolved", "declined"
	if acceptedKobo > 0 {
		dispute["resolution"], dispute["refund_amount"] = "merchant-accepted", acceptedKobo
	}
	return s.emitWebhook("charge.dispute.resolve", dispute)
}

func buildDispute(transaction Transaction) JSON {
	return JSON{
		"id": transaction.disputeID, "status": "awaiting-merchant-feedback", "resolution": nil, "category": "chargeback",
		"refund_amount": transaction.AmountKobo, "currency": "NGN", "domain": "test",
		"transaction": transaction.toJSON(), "transaction_reference": nil,
	}
}
