package payments

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/paystack"
	"ariya/internal/platform/apperror"
)

// HandleChargeEvent applies a charge.success webhook.
func (s *Service) HandleChargeEvent(ctx context.Context, charge paystack.Transaction) error {
	return s.updateUnconfirmed(ctx, charge.Reference, func(tx *gorm.DB, payment Payment) error {
		if payment.ReturnReason == api.ReturnReasonChargeReversed {
			// The event can be older than the reversal, so only a verification may credit this charge.
			return tx.Model(&payment).Update("verify_due_at", s.Clock.Now()).Error
		}
		return s.confirmCharge(tx, payment, charge)
	})
}

// HandleRejectedTransfer applies a bank.transfer.rejected webhook.
func (s *Service) HandleRejectedTransfer(ctx context.Context, event paystack.RejectedTransferEvent) error {
	charge, err := s.Paystack.GetTransaction(ctx, int64(event.BankTransfer.TransactionID))
	switch {
	case errors.Is(err, paystack.ErrTransactionNotFound):
		return nil
	case err != nil:
		return apperror.ProviderFailed("The transaction could not be read.", err)
	case charge.Status == paystack.TransactionSuccess: // The payer has since sent the right amount.
		return s.ConfirmPayment(ctx, charge)
	default:
		return s.recordReturn(ctx, charge)
	}
}

// recordReturn fails an unconfirmed payment whose money Paystack has sent back, and tells the payer once.
// The checkout of a rejected transfer can still be paid, so only a reversed charge releases its stock.
func (s *Service) recordReturn(ctx context.Context, charge paystack.Transaction) error {
	reason := api.ReturnReasonTransferRejected
	if charge.IsReversed() {
		reason = api.ReturnReasonChargeReversed
	}
	return s.updateUnconfirmed(ctx, charge.Reference, func(tx *gorm.DB, payment Payment) error {
		if payment.ReturnReason == reason {
			return nil
		}
		err := tx.Model(&payment).Updates(map[string]any{
			"status": api.PaymentStatusFailed, "provider_status": charge.Status, "return_reason": reason,
			"decline_reason": "", "mismatch": "", "completed_at": s.Clock.Now(),
		}).Error
		if err != nil {
			return err
		}
		if charge.IsReversed() {
			if err := s.Fulfillers[payment.Kind].ReleasePayment(tx, payment); err != nil {
				return err
			}
		}
		return s.notifyPayerOfReturn(tx, payment)
	})
}

// findPaidPayment first confirms a payment whose refund or dispute event has overtaken its success event,
// unless refundedKobo, the amount of that refund, is the whole charge: Paystack returns a late transfer that way.
func (s *Service) findPaidPayment(ctx context.Context, reference string, refundedKobo int64) (payment Payment, isPaid bool, err error) {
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
	if charge.IsReversed() && refundedKobo >= charge.AmountKobo {
		return Payment{}, false, s.recordReturn(ctx, charge)
	}
	if err := s.ConfirmPayment(ctx, charge); err != nil {
		return Payment{}, false, err
	}
	payment, err = s.GetPayment(db, payment.ID)
	return payment, payment.Status == api.PaymentStatusSucceeded, err
}
