package payments

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/finance/paystack"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
)

// maxDisputeBackoffStep keeps the checks of an open dispute at most eight sweep intervals apart.
const maxDisputeBackoffStep = 4

type disputeStatus string

const (
	disputeOpen disputeStatus = "open"
	disputeWon  disputeStatus = "won"
	disputeLost disputeStatus = "lost"
)

// dispute is the last state that Paystack reported for one of its disputes. Any status can follow any other.
type dispute struct {
	ID             uuid.UUID
	PaymentID      uuid.UUID
	ProviderID     int64
	ProviderStatus string
	// AmountKobo is the claim, or the accepted part of it once the dispute is lost.
	AmountKobo int64
	Status     disputeStatus
	// DeadlineAt is when Paystack accepts the dispute unless the operator has answered it.
	DeadlineAt *time.Time
	// ReadSequence is higher for a request to Paystack that started later.
	ReadSequence int64
	CheckCount   int
	// CheckDueAt is when the sweep next asks Paystack. It is nil once the dispute has ended.
	CheckDueAt *time.Time
	CreatedAt  time.Time
}

// HandleDisputeEvent applies a dispute webhook. Events arrive in any order, so it asks Paystack for the current state.
func (s *Service) HandleDisputeEvent(ctx context.Context, event paystack.Dispute) error {
	payment, isPaid, err := s.findPaidPayment(ctx, event.Transaction.Reference, 0)
	if err != nil {
		return err
	}
	if !isPaid {
		return nil
	}
	return s.syncDispute(ctx, payment, int64(event.ID))
}

// CheckDueDisputes polls the open disputes, in case the webhook of their outcome is lost.
func (s *Service) CheckDueDisputes(ctx context.Context) error {
	queue := database.WorkQueue[dispute]{
		DB: s.DB, Clock: s.Clock, Table: "disputes", DueColumn: "check_due_at", AttemptColumn: "check_count",
		LeaseDuration: sweepLease, BatchSize: sweepBatchSize,
	}
	return queue.ProcessDueRows(paystack.WithLowPriority(ctx), func(ctx context.Context, due dispute) error {
		db := s.DB.WithContext(ctx)
		payment, err := s.GetPayment(db, due.PaymentID)
		if err != nil {
			return err
		}
		if err := s.syncDispute(ctx, payment, due.ProviderID); paystack.IsRateLimited(err) {
			return database.ErrPostponed
		} else if err != nil {
			s.Logger.Warn("dispute check failed", "disputeId", due.ID, "error", err)
		}
		dueAt := s.Clock.Now().Add(s.Jobs.ComputeBackoff(min(due.CheckCount, maxDisputeBackoffStep)))
		return db.Model(&due).Where("check_due_at IS NOT NULL").Update("check_due_at", dueAt).Error
	})
}

// syncDispute adopts the state that Paystack reports, unless a request that started later has been answered first.
func (s *Service) syncDispute(ctx context.Context, payment Payment, providerID int64) error {
	var readSequence int64
	if err := s.DB.WithContext(ctx).Raw("SELECT nextval('dispute_read_sequence')").Scan(&readSequence).Error; err != nil {
		return fmt.Errorf("number the read of dispute %d: %w", providerID, err)
	}
	report, err := s.Paystack.GetDispute(ctx, providerID)
	if err != nil {
		return apperror.ProviderFailed("The dispute could not be read.", err)
	}
	replaceState := clause.OnConflict{
		Columns:   []clause.Column{{Name: "payment_id"}, {Name: "provider_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"provider_status", "amount_kobo", "status", "deadline_at", "check_due_at", "read_sequence"}),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("disputes.read_sequence < excluded.read_sequence")}},
	}
	return s.changeClaims(ctx, payment, func(tx *gorm.DB) error {
		return tx.Clauses(replaceState).Create(s.newDispute(payment, report, readSequence)).Error
	})
}

func (s *Service) newDispute(payment Payment, report paystack.Dispute, readSequence int64) *dispute {
	now := s.Clock.Now()
	reported := &dispute{
		ID: uuid.New(), PaymentID: payment.ID, ProviderID: int64(report.ID), ProviderStatus: report.Status,
		AmountKobo: cmp.Or(int64(report.AmountKobo), payment.AmountKobo), DeadlineAt: report.DueAt, ReadSequence: readSequence, CreatedAt: now,
	}
	switch {
	case report.IsOpen():
		reported.Status, reported.CheckDueAt = disputeOpen, new(now.Add(s.SweepInterval))
	case report.IsWon():
		reported.Status = disputeWon
	default:
		reported.Status = disputeLost
	}
	return reported
}
