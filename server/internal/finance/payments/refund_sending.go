package payments

import (
	"context"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/paystack"
	"ariya/internal/platform/database"
)

// RefundSweepName is the job of ProcessDueRefunds.
const RefundSweepName = "payments:process-refunds"

// ProcessDueRefunds sends requested refunds and polls the sent ones until they end.
func (s *Service) ProcessDueRefunds(ctx context.Context) error {
	queue := database.WorkQueue[Refund]{
		DB: s.DB, Clock: s.Clock, Table: "refunds", DueColumn: "due_at", AttemptColumn: "attempt_count",
		LeaseDuration: sweepLease, BatchSize: sweepBatchSize,
	}
	return queue.ProcessDueRows(ctx, func(ctx context.Context, refund Refund) error {
		if err := s.processRefund(ctx, refund); err != nil {
			s.Logger.Warn("refund attempt failed", "refundId", refund.ID, "error", err)
		}
		dueAt := s.Clock.Now().Add(s.Jobs.ComputeBackoff(refund.AttemptCount))
		return s.DB.WithContext(ctx).Model(&refund).Where("due_at IS NOT NULL").Update("due_at", dueAt).Error
	})
}

func (s *Service) processRefund(ctx context.Context, refund Refund) error {
	db := s.DB.WithContext(ctx)
	payment, err := s.GetPayment(db, refund.PaymentID)
	if err != nil {
		return err
	}
	// An earlier attempt may have reached Paystack although its response was lost.
	if refund.AttemptCount > 1 {
		reports, err := s.Paystack.ListRefunds(ctx, payment.ProviderID)
		if err != nil {
			return err
		}
		if err := s.applyRefundReports(ctx, payment, reports); err != nil {
			return err
		}
	}
	if err := db.Take(&refund).Error; err != nil {
		return err
	}
	if refund.Status != api.RefundStatusRequested {
		return nil
	}
	return s.sendRefund(ctx, payment, refund)
}

func (s *Service) sendRefund(ctx context.Context, payment Payment, refund Refund) error {
	report, sendError := s.Paystack.CreateRefund(ctx, payment.ProviderRef, refund.ID.String(), refund.AmountKobo)
	if sendError != nil && !paystack.IsRejected(sendError) {
		return sendError
	}
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := LockRefunds(tx, refund.EventID); err != nil {
			return err
		}
		// A webhook can arrive before the response does.
		if err := tx.Take(&refund).Error; err != nil {
			return err
		}
		if refund.Status != api.RefundStatusRequested {
			return nil
		}
		if sendError != nil {
			return s.failRefund(tx, refund, sendError.Error())
		}
		return s.updateRefund(tx, refund, report)
	})
}
