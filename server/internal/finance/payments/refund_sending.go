package payments

import (
	"context"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/paystack"
)

const refundSweepName = "payments:process-refunds"

// processDueRefunds sends requested refunds and follows the sent ones until they end.
func (s *Service) processDueRefunds(ctx context.Context) error {
	startedAt := s.Clock.Now()
	for {
		refunds, err := s.claimDueRefunds(ctx, startedAt)
		if err != nil || len(refunds) == 0 {
			return err
		}
		var attempts errgroup.Group
		for _, refund := range refunds {
			attempts.Go(func() error {
				if err := s.processRefund(ctx, refund); err != nil {
					s.Logger.Warn("refund attempt failed", "refundId", refund.ID, "error", err)
				}
				dueAt := s.Clock.Now().Add(s.Jobs.ComputeBackoff(refund.AttemptCount))
				return s.DB.WithContext(ctx).Model(&refund).Where("due_at IS NOT NULL").Update("due_at", dueAt).Error
			})
		}
		if err := attempts.Wait(); err != nil {
			return err
		}
	}
}

func (s *Service) claimDueRefunds(ctx context.Context, dueAt time.Time) ([]Refund, error) {
	var refunds []Refund
	err := s.DB.WithContext(ctx).Raw(`
		WITH due AS MATERIALIZED (
			SELECT id FROM refunds WHERE due_at <= ? ORDER BY due_at LIMIT ? FOR NO KEY UPDATE SKIP LOCKED
		)
		UPDATE refunds SET due_at = ?, attempt_count = attempt_count + 1
		FROM due WHERE refunds.id = due.id
		RETURNING refunds.*`, dueAt, sweepBatchSize, s.Clock.Now().Add(sweepLease)).Scan(&refunds).Error
	return refunds, err
}

func (s *Service) processRefund(ctx context.Context, refund Refund) error {
	db := s.DB.WithContext(ctx)
	payment, err := s.GetPayment(db, refund.PaymentID)
	if err != nil {
		return err
	}
	// An earlier attempt may have reached Paystack although its response was lost.
	if refund.AttemptCount > 1 {
		reports, err := s.paystack.ListRefunds(ctx, payment.ProviderID)
		if err != nil {
			return err
		}
		if err := s.applyRefundReports(ctx, payment, reports); err != nil {
			return err
		}
	}
	if err := db.Take(&refund).Error; err != nil || refund.Status != api.RefundStatusRequested {
		return err
	}
	return s.sendRefund(ctx, payment, refund)
}

func (s *Service) sendRefund(ctx context.Context, payment Payment, refund Refund) error {
	report, sendError := s.paystack.CreateRefund(ctx, payment.ProviderRef, refund.ID.String(), refund.AmountKobo)
	if sendError != nil && !paystack.IsRejected(sendError) {
		return sendError
	}
	return s.RunTransaction(ctx, func(tx *gorm.DB) error {
		if err := LockRefunds(tx, refund.EventID); err != nil {
			return err
		}
		// A webhook can arrive before the response does.
		if err := tx.Take(&refund).Error; err != nil || refund.Status != api.RefundStatusRequested {
			return err
		}
		if sendError != nil {
			return s.failRefund(tx, refund, sendError.Error())
		}
		return s.updateRefund(tx, refund, report)
	})
}
