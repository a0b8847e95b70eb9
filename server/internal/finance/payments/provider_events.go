package payments

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/finance/paystack"
	"ariya/internal/platform/apperror"
)

// HandleRefundEvent applies a refund webhook.
func (s *Service) HandleRefundEvent(ctx context.Context, event paystack.RefundEvent) error {
	payment, isPaid, err := s.findPaidPayment(ctx, event.TransactionReference)
	if err != nil {
		return err
	}
	if !isPaid {
		return nil
	}
	// The event cannot tell two refunds of equal amount apart, so it is used only while the list is empty.
	reports, err := s.Paystack.ListRefunds(ctx, payment.ProviderID)
	if err != nil {
		return apperror.ProviderFailed("The refunds of the transaction could not be listed.", err)
	}
	if len(reports) == 0 {
		reports = []paystack.Refund{event.Refund}
	}
	return s.applyRefundReports(ctx, payment, reports)
}

// HandleDisputeEvent applies a dispute webhook.
func (s *Service) HandleDisputeEvent(ctx context.Context, report paystack.Dispute) error {
	payment, isPaid, err := s.findPaidPayment(ctx, report.Transaction.Reference)
	if err != nil {
		return err
	}
	if !isPaid {
		return nil
	}
	return s.applyDisputeReport(ctx, payment, report)
}

// findPaidPayment first confirms a payment whose refund or dispute event has overtaken its success event.
func (s *Service) findPaidPayment(ctx context.Context, reference string) (payment Payment, isPaid bool, err error) {
	db := s.DB.WithContext(ctx)
	payment, isFound, err := findByReference(db, reference)
	if err != nil {
		return payment, isFound, err
	}
	if !isFound || payment.Status == api.PaymentStatusSucceeded {
		return payment, isFound, nil
	}
	charge, err := s.Paystack.VerifyTransaction(ctx, reference)
	if err != nil {
		return Payment{}, false, apperror.ProviderFailed("The transaction could not be verified.", err)
	}
	if err := s.ConfirmPayment(ctx, charge); err != nil {
		return Payment{}, false, err
	}
	payment, err = s.GetPayment(db, payment.ID)
	return payment, payment.Status == api.PaymentStatusSucceeded, err
}
