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
	return s.updateUnconfirmed(ctx, charge, func(tx *gorm.DB, payment Payment) error {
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
	return s.updateUnconfirmed(ctx, charge, func(tx *gorm.DB, payment Payment) error {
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
			if err := s.Kinds[payment.Kind].Fulfiller.ReleasePayment(tx, payment); err != nil {
				return err
			}
		}
		return s.notifyPayerOfReturn(tx, payment)
	})
}

// findPaidPayment first confirms a charge whose refund or dispute event has overtaken its success event.
// refundedKobo is the amount of that refund. An unknown reference is verified too, because it can be a new transfer.
func (s *Service) findPaidPayment(ctx context.Context, reference string, refundedKobo int64) (payment Payment, isPaid bool, err error) {
	payment, isFound, err := findByReference(s.DB.WithContext(ctx), reference)
	if err != nil {
		return Payment{}, false, err
	}
	if reference == "" || payment.Status == api.PaymentStatusSucceeded {
		return payment, isFound, nil
	}
	charge, err := s.Paystack.VerifyTransaction(ctx, reference)
	if !isFound && errors.Is(err, paystack.ErrTransactionNotFound) {
		return Payment{}, false, nil
	}
	if err != nil {
		return Payment{}, false, apperror.ProviderFailed("The transaction could not be verified.", err)
	}
	return s.confirmClaimedCharge(ctx, charge, refundedKobo)
}

// confirmClaimedCharge confirms a charge that already has a refund or a dispute, unless
// refundedKobo is the whole charge: Paystack returns a late transfer that way.
func (s *Service) confirmClaimedCharge(ctx context.Context, charge paystack.Transaction, refundedKobo int64) (payment Payment, isPaid bool, err error) {
	db := s.DB.WithContext(ctx)
	if charge.IsReversed() && refundedKobo >= charge.AmountKobo {
		if err := s.recordReturn(ctx, charge); err != nil {
			return Payment{}, false, err
		}
		return Payment{}, false, markUnmatchedTransferRefunded(db, charge)
	}
	if err := s.ConfirmPayment(ctx, charge); err != nil {
		return Payment{}, false, err
	}
	payment, _, err = findByReference(db, charge.Reference)
	return payment, payment.Status == api.PaymentStatusSucceeded, err
}
