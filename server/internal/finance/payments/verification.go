package payments

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/paystack"
	"ariya/internal/platform/database"
)

// How long the sweep asks about one checkout. After that, ConfirmLateSuccesses covers it.
const (
	idleVerificationWindow       = 3 * time.Hour
	inProgressVerificationWindow = 72 * time.Hour
)

// VerifyDuePayments finds the successes whose webhook was lost, and the declines, which have no webhook.
func (s *Service) VerifyDuePayments(ctx context.Context) error {
	queue := database.WorkQueue[Payment]{
		DB: s.DB, Clock: s.Clock, Table: "payments", DueColumn: "verify_due_at", AttemptColumn: "verify_count",
		// A verification is safe to repeat, so the next sweep takes over one that a crash interrupted.
		LeaseDuration: s.SweepInterval / 2, BatchSize: sweepBatchSize,
		// Someone is waiting on a fresh payment, while an old one is most likely abandoned.
		OrderBy: "created_at DESC",
	}
	return queue.ProcessDueRows(paystack.WithLowPriority(ctx), func(ctx context.Context, payment Payment) error {
		err := s.verifyPayment(ctx, payment.ProviderRef)
		if paystack.IsRateLimited(err) {
			return database.ErrPostponed
		}
		s.logVerificationFailure(payment.ProviderRef, err)
		return s.scheduleVerification(ctx, payment)
	})
}

func (s *Service) scheduleVerification(ctx context.Context, payment Payment) error {
	window := idleVerificationWindow
	if payment.IsInProgress() {
		window = inProgressVerificationWindow
	}
	var dueAt *time.Time
	if now := s.Clock.Now(); now.Sub(payment.CreatedAt) < window {
		dueAt = new(now.Add(s.Jobs.ComputeBackoff(payment.VerifyCount)))
	}
	return selectUnconfirmed(s.DB.WithContext(ctx), payment.ProviderRef).Update("verify_due_at", dueAt).Error
}

// AttemptVerification only logs a failure, because the sweep asks again.
func (s *Service) AttemptVerification(ctx context.Context, reference string) {
	s.logVerificationFailure(reference, s.verifyPayment(ctx, reference))
}

func (s *Service) logVerificationFailure(reference string, err error) {
	if err != nil && !errors.Is(err, paystack.ErrTransactionNotFound) {
		s.Logger.Warn("payment verification failed", "reference", reference, "error", err)
	}
}

// verifyPayment copies Paystack's state of a charge to its payment.
func (s *Service) verifyPayment(ctx context.Context, reference string) error {
	charge, err := s.Paystack.VerifyTransaction(ctx, reference)
	if err != nil {
		return err
	}
	changes := map[string]any{"provider_status": charge.Status}
	switch {
	case charge.Status == paystack.TransactionSuccess:
		return s.ConfirmPayment(ctx, charge)
	case charge.IsReversed():
		// Paystack has already returned the money, as it does with a late bank transfer.
		return s.recordReturn(ctx, charge)
	case charge.Status == paystack.TransactionFailed:
		changes["status"], changes["decline_reason"] = api.PaymentStatusFailed, charge.GatewayResponse
		changes["completed_at"] = gorm.Expr("coalesce(completed_at, ?)", s.Clock.Now())
	case paystack.IsInProgress(charge.Status):
		changes["status"], changes["decline_reason"], changes["completed_at"] = api.PaymentStatusPending, "", nil
	}
	// The charge of a rejected transfer can stay "ongoing", which must not hide the return.
	return selectUnconfirmed(s.DB.WithContext(ctx), reference).Where("return_reason = ''").Updates(changes).Error
}
