package payments

import (
	"context"
	"errors"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/paystack"
)

// verificationWindow is how long the sweep asks about an unpaid checkout. A webhook confirms it at any age.
const verificationWindow = 72 * time.Hour

// verifyDuePayments finds the successes whose webhook was lost, and the declines, which have no webhook.
func (s *Service) verifyDuePayments(ctx context.Context) error {
	startedAt := s.Clock.Now()
	for {
		payments, err := s.claimDuePayments(ctx, startedAt)
		if err != nil || len(payments) == 0 {
			return err
		}
		var verifications errgroup.Group
		for _, payment := range payments {
			verifications.Go(func() error {
				s.attemptVerification(ctx, payment.ProviderRef)
				return s.scheduleVerification(ctx, payment)
			})
		}
		if err := verifications.Wait(); err != nil {
			return err
		}
	}
}

func (s *Service) claimDuePayments(ctx context.Context, dueAt time.Time) ([]Payment, error) {
	var payments []Payment
	err := s.DB.WithContext(ctx).Raw(`
		WITH due AS MATERIALIZED (
			SELECT id FROM payments WHERE verify_due_at <= ? ORDER BY verify_due_at LIMIT ? FOR NO KEY UPDATE SKIP LOCKED
		)
		UPDATE payments SET verify_due_at = ?, verify_count = verify_count + 1
		FROM due WHERE payments.id = due.id
		RETURNING payments.*`, dueAt, sweepBatchSize, s.Clock.Now().Add(sweepLease)).Scan(&payments).Error
	return payments, err
}

func (s *Service) scheduleVerification(ctx context.Context, payment Payment) error {
	var dueAt *time.Time
	if now := s.Clock.Now(); now.Sub(payment.CreatedAt) < verificationWindow {
		dueAt = new(now.Add(s.Jobs.ComputeBackoff(payment.VerifyCount)))
	}
	return selectUnconfirmed(s.DB.WithContext(ctx), payment.ProviderRef).Update("verify_due_at", dueAt).Error
}

// attemptVerification only logs a failure, because the sweep asks again.
func (s *Service) attemptVerification(ctx context.Context, reference string) {
	if err := s.verifyPayment(ctx, reference); err != nil && !errors.Is(err, paystack.ErrTransactionNotFound) {
		s.Logger.Warn("payment verification failed", "reference", reference, "error", err)
	}
}

// verifyPayment copies Paystack's state of a charge to its payment.
func (s *Service) verifyPayment(ctx context.Context, reference string) error {
	charge, err := s.paystack.VerifyTransaction(ctx, reference)
	if err != nil {
		return err
	}
	db := s.DB.WithContext(ctx)
	changes := map[string]any{"provider_status": charge.Status}
	switch {
	case charge.Status == paystack.TransactionSuccess:
		return s.confirmPayment(ctx, charge)
	case charge.WasPaid():
		// Paystack has already returned the money, as it does with a late bank transfer.
		return s.recordMismatch(db, charge)
	case charge.Status == paystack.TransactionFailed:
		changes["status"], changes["decline_reason"] = api.PaymentStatusFailed, charge.GatewayResponse
		changes["completed_at"] = gorm.Expr("coalesce(completed_at, ?)", s.Clock.Now())
	case paystack.IsInProgress(charge.Status):
		changes["status"], changes["decline_reason"], changes["completed_at"] = api.PaymentStatusPending, "", nil
	}
	return selectUnconfirmed(db, reference).Updates(changes).Error
}
