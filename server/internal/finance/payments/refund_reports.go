package payments

import (
	"cmp"
	"context"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/paystack"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/database"
)

// applyRefundReports brings a payment's refunds in line with what Paystack reports.
func (s *Service) applyRefundReports(ctx context.Context, payment Payment, reports []paystack.Refund) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := LockRefunds(tx, payment.EventID); err != nil {
			return err
		}
		for _, report := range reports {
			if err := s.applyRefundReport(tx, payment, report); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) applyRefundReport(tx *gorm.DB, payment Payment, report paystack.Refund) error {
	refunds, err := listRefunds(tx, payment.ID)
	if err != nil {
		return err
	}
	if refund, isFound := findReportedRefund(refunds, report); isFound {
		return s.updateRefund(tx, refund, report)
	}
	// The refund that pays an accepted dispute is already booked as that dispute.
	_, isDisputed, err := findDispute(tx, payment, int64(report.DisputeID))
	if err != nil {
		return err
	}
	if isDisputed || report.Status == paystack.RefundFailed || report.AmountKobo <= 0 {
		return nil
	}

	// An operator who pays an unfunded refund at Paystack must not cause a second one.
	for _, refund := range refunds {
		if refund.Status == api.RefundStatusAwaitingFunds && refund.AmountKobo == int64(report.AmountKobo) {
			return s.bookExternalRefund(tx, payment, refund, report)
		}
	}
	if err := reduceAwaitingRefunds(tx, payment, int64(report.AmountKobo)); err != nil {
		return err
	}
	return s.createExternalRefund(tx, payment, report)
}

func findReportedRefund(refunds []Refund, report paystack.Refund) (refund Refund, isFound bool) {
	for _, refund := range refunds {
		if report.HasReference(refund.ID.String()) || (report.ID != 0 && refund.ProviderID == int64(report.ID)) {
			return refund, true
		}
	}
	// When either side comes from a webhook without an id, only the amount can tell.
	for _, refund := range refunds {
		isIDMissing := report.ID == 0 || (refund.IsExternal && refund.ProviderID == 0)
		if isIDMissing && refund.Status != api.RefundStatusAwaitingFunds && refund.AmountKobo == int64(report.AmountKobo) {
			return refund, true
		}
	}
	return Refund{}, false
}

func (s *Service) createExternalRefund(tx *gorm.DB, payment Payment, report paystack.Refund) error {
	refund := s.newRefund(payment, int64(report.AmountKobo))
	if err := tx.Create(&refund).Error; err != nil {
		return err
	}
	if err := s.bookExternalRefund(tx, payment, refund, report); err != nil {
		return err
	}
	if err := s.revokePayment(tx, payment); err != nil {
		return err
	}
	return s.notifyPayerOfRefund(tx, payment, refund)
}

func (s *Service) bookExternalRefund(tx *gorm.DB, payment Payment, refund Refund, report paystack.Refund) error {
	changes := map[string]any{"is_external": true, "attempt_count": 1, "due_at": s.Clock.Now().Add(s.SweepInterval)}
	if err := tx.Model(&refund).Updates(changes).Error; err != nil {
		return err
	}
	if err := s.updateRefund(tx, refund, report); err != nil {
		return err
	}
	return s.bookMissingDebits(tx, payment)
}

// updateRefund never reopens a refund that has ended, because reports arrive in any order.
func (s *Service) updateRefund(tx *gorm.DB, refund Refund, report paystack.Refund) error {
	changes := map[string]any{"provider_id": cmp.Or(refund.ProviderID, int64(report.ID))}
	switch {
	case refund.Status == api.RefundStatusFailed:
		return nil
	case report.Status == paystack.RefundFailed:
		return s.failRefund(tx, refund, "Paystack could not return the money")
	case report.Status == paystack.RefundProcessed || refund.Status == api.RefundStatusProcessed:
		changes["status"], changes["due_at"] = api.RefundStatusProcessed, nil
	case report.Status == paystack.RefundNeedsAttention:
		changes["status"] = api.RefundStatusNeedsAttention
	default:
		changes["status"] = api.RefundStatusProcessing
	}
	return tx.Model(&refund).Updates(changes).Error
}

func (s *Service) failRefund(tx *gorm.DB, refund Refund, reason string) error {
	s.Logger.Error("refund failed", "refundId", refund.ID, "reason", reason)
	changes := map[string]any{"status": api.RefundStatusFailed, "failure_reason": reason, "due_at": nil}
	if err := tx.Model(&refund).Updates(changes).Error; err != nil {
		return err
	}
	if err := s.Wallet.ReverseDebit(tx, refund.ID); err != nil {
		return err
	}
	payment, err := s.GetPayment(tx, refund.PaymentID)
	if err != nil {
		return err
	}
	return s.bookMissingDebits(tx, payment)
}

// bookMissingDebits debits each dispute and sent refund of a payment that is not yet in the ledger.
// It also runs after a reversal: debits never exceed the net, so the reversed one may have kept another out.
func (s *Service) bookMissingDebits(tx *gorm.DB, payment Payment) error {
	var debits []wallet.Debit
	err := tx.Raw(`
		SELECT id, 'refund' AS kind, amount_kobo AS gross_kobo FROM refunds
		WHERE payment_id = ? AND status NOT IN ('awaiting_funds', 'failed')
		UNION ALL
		SELECT id, 'dispute', amount_kobo FROM disputes WHERE payment_id = ? AND status <> 'won'`,
		payment.ID, payment.ID).Scan(&debits).Error
	if err != nil {
		return err
	}
	for _, debit := range debits {
		debit.EventID, debit.PaymentID, debit.CanOverdraw = payment.EventID, payment.ID, true
		if _, err := s.Wallet.DebitPayment(tx, debit); err != nil {
			return err
		}
	}
	return nil
}
