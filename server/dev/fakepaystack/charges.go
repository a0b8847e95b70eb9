package fakepaystack

import (
	"fmt"
	"path"

	"ariya/internal/platform/money"
)

// GetTransaction returns the current state of the charge behind checkoutURL.
func (s *Server) GetTransaction(checkoutURL string) (Transaction, error) {
	return s.updateTransaction(checkoutURL, func(*Transaction) {})
}

// PayCheckout completes a charge at the list price and returns once its webhook is answered.
// Each override then changes what Paystack reports, such as FeeKobo or AmountKobo.
// Paying again repeats the webhook.
func (s *Server) PayCheckout(checkoutURL string, overrides ...func(*Transaction)) error {
	paid, err := s.updateTransaction(checkoutURL, func(transaction *Transaction) {
		if transaction.PaidAt != nil {
			return
		}
		transaction.Status, transaction.GatewayResponse = "success", "Successful"
		transaction.FeeKobo = money.EstimateProviderFee(transaction.AmountKobo)
		transaction.PaidAt = new(s.options.Clock.Now())
		for _, override := range overrides {
			override(transaction)
		}
		s.paidTransactions = append(s.paidTransactions, transaction)
	})
	if err != nil {
		return err
	}
	return s.emitWebhook("charge.success", paid.toJSON())
}

// DeclineCheckout fails an attempt. Like Paystack, it sends no webhook and allows a later success.
func (s *Server) DeclineCheckout(checkoutURL string) error {
	return s.setUnpaidStatus(checkoutURL, "failed", "Insufficient Funds")
}

// StartBankTransfer leaves a charge waiting for the payer's transfer, until PayCheckout.
func (s *Server) StartBankTransfer(checkoutURL string) error {
	return s.setUnpaidStatus(checkoutURL, "ongoing", "Pending bank transfer")
}

func (s *Server) setUnpaidStatus(checkoutURL, status, gatewayResponse string) error {
	_, err := s.updateTransaction(checkoutURL, func(transaction *Transaction) {
		if transaction.PaidAt == nil {
			transaction.Status, transaction.GatewayResponse = status, gatewayResponse
		}
	})
	return err
}

// updateTransaction runs update with the mutex held and returns a copy of the result.
func (s *Server) updateTransaction(checkoutURL string, update func(*Transaction)) (Transaction, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	transaction := s.transactions[path.Base(checkoutURL)]
	if transaction == nil {
		return Transaction{}, fmt.Errorf("no transaction has checkoutURL %q", checkoutURL)
	}
	update(transaction)
	return *transaction, nil
}
