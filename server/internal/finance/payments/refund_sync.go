package payments

import (
	"cmp"
	"context"
	"slices"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/paystack"
	"ariya/internal/platform/apperror"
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
	return queue.ProcessDueRows(paystack.WithLowPriority(ctx), func(ctx context.Context, refund Refund) error {
		if err := s.processRefund(ctx, refund); paystack.IsRateLimited(err) {
			return database.ErrPostponed
		} else if err != nil {
			s.Logger.Warn("refund attempt failed", "refundId", refund.ID, "error", err)
		}
		dueAt := s.Clock.Now().Add(s.Jobs.ComputeBackoff(refund.AttemptCount))
		return selectAttempt(s.DB.WithContext(ctx), refund).Where("due_at IS NOT NULL").Update("due_at", dueAt).Error
	})
}

// selectAttempt selects refund unless a retry or a refund at Paystack has replaced its attempt.
func selectAttempt(db *gorm.DB, refund Refund) *gorm.DB {
	return db.Model(&Refund{}).Where("id = ? AND reference = ?", refund.ID, refund.Reference)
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
		if err := s.applyRefundReports(ctx, payment, reports...); err != nil {
			return err
		}
	}
	sendable := selectAttempt(db, refund).Where("status = 'requested'").Where(isUndisputedSQL).Find(&refund)
	if sendable.Error != nil {
		return sendable.Error
	}
	if sendable.RowsAffected == 0 {
		return nil
	}
	return s.sendRefund(ctx, payment, refund)
}

func (s *Service) sendRefund(ctx context.Context, payment Payment, refund Refund) error {
	database.AttributeToEvent(ctx, refund.EventID)
	report, err := s.Paystack.CreateRefund(ctx, payment.ProviderRef, refund.Reference.String(), refund.AmountKobo)
	switch {
	case paystack.IsBalanceInsufficient(err):
		// The refund stays requested, so the sweep sends it again. Its reason makes it an operator task.
		return selectAttempt(s.DB.WithContext(ctx), refund).Where("status = 'requested'").Update("failure_reason", err.Error()).Error
	case paystack.IsRejected(err):
		return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
			if err := LockRefunds(tx, refund.EventID); err != nil {
				return err
			}
			return s.failRefund(tx, payment, refund, err.Error())
		})
	case err != nil:
		return err
	default:
		return s.applyRefundReports(ctx, payment, report)
	}
}

// HandleRefundEvent applies a refund webhook.
func (s *Service) HandleRefundEvent(ctx context.Context, event paystack.RefundEvent) error {
	payment, isPaid, err := s.findPaidPayment(ctx, event.TransactionReference, int64(event.AmountKobo))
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
	return s.applyRefundReports(ctx, payment, reports...)
}

// applyRefundReports brings a payment's refunds in line with what Paystack reports.
func (s *Service) applyRefundReports(ctx context.Context, payment Payment, reports ...paystack.Refund) error {
	// The refund that pays an accepted dispute is booked as that dispute, whose own event can arrive later.
	for _, report := range reports {
		if report.DisputeID == 0 {
			continue
		}
		if err := s.syncDispute(ctx, payment, int64(report.DisputeID)); err != nil {
			return err
		}
	}
	// Oldest first, so that a failure is known before the refund that repeats it.
	slices.SortFunc(reports, func(a, b paystack.Refund) int { return cmp.Compare(a.ID, b.ID) })
	return s.changeClaims(ctx, payment, func(tx *gorm.DB) error {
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
	// A slow response can still show an attempt as pending after it has failed and been repeated.
	if slices.ContainsFunc(refunds, func(refund Refund) bool { return slices.Contains(refund.ReplacedProviderIDs, int64(report.ID)) }) {
		return nil
	}
	if refund, isFound := findReportedRefund(refunds, report); isFound {
		if report.Status == paystack.RefundFailed {
			return s.failRefund(tx, payment, refund, "Paystack could not return the money")
		}
		return updateRefund(tx, refund, report)
	}
	if report.DisputeID != 0 || report.Status == paystack.RefundFailed || report.AmountKobo <= 0 {
		return nil
	}
	return s.recordExternalRefund(tx, payment, refunds, report)
}

func findReportedRefund(refunds []Refund, report paystack.Refund) (refund Refund, isFound bool) {
	for _, refund := range refunds {
		if report.HasReference(refund.Reference.String()) || (report.ID != 0 && refund.ProviderID == int64(report.ID)) {
			return refund, true
		}
	}
	// When either side comes from a webhook without an id, only the amount can tell.
	for _, refund := range refunds {
		isIDMissing := report.ID == 0 || (refund.IsExternal && refund.ProviderID == 0 && refund.Status != api.RefundStatusFailed)
		if isIDMissing && refund.Status != api.RefundStatusAwaitingFunds && refund.AmountKobo == int64(report.AmountKobo) {
			return refund, true
		}
	}
	return Refund{}, false
}

// recordExternalRefund stores a refund that started at Paystack. It first pays the unsent ones among
// refunds, so that an operator who pays them in Paystack's dashboard does not cause a second refund.
func (s *Service) recordExternalRefund(tx *gorm.DB, payment Payment, refunds []Refund, report paystack.Refund) error {
	refund := s.newRefund(payment, int64(report.AmountKobo))
	isPaidInFull := func(owed Refund) bool { return owed.isUnsent() && owed.AmountKobo == refund.AmountKobo }
	if index := slices.IndexFunc(refunds, isPaidInFull); index >= 0 {
		refund = refunds[index]
	} else {
		if err := reduceUnsentRefunds(tx, payment, refund.AmountKobo); err != nil {
			return err
		}
		if err := tx.Create(&refund).Error; err != nil {
			return err
		}
		if err := s.notifyPayerOfRefund(tx, payment, refund); err != nil {
			return err
		}
	}
	refund.startNewAttempt()
	refund.Status, refund.IsExternal, refund.DueAt = api.RefundStatusProcessing, true, new(s.Clock.Now().Add(s.SweepInterval))
	return updateRefund(tx, refund, report)
}

// updateRefund never reopens a refund that has ended, because reports arrive in any order.
func updateRefund(tx *gorm.DB, refund Refund, report paystack.Refund) error {
	switch {
	case refund.Status == api.RefundStatusFailed:
		return nil
	case refund.Status == api.RefundStatusProcessed || report.Status == paystack.RefundProcessed:
		refund.Status, refund.DueAt = api.RefundStatusProcessed, nil
	case report.Status == paystack.RefundNeedsAttention:
		refund.Status = api.RefundStatusNeedsAttention
	default:
		refund.Status = api.RefundStatusProcessing
	}
	refund.ProviderID, refund.FailureReason = cmp.Or(refund.ProviderID, int64(report.ID)), ""
	// reduceUnsentRefunds can have lowered the amount while the request was in flight.
	refund.AmountKobo = cmp.Or(int64(report.AmountKobo), refund.AmountKobo)
	return tx.Select("*").Updates(&refund).Error
}

// failRefund keeps the debit and tells payer and host, unless the refund has changed since it was read.
func (s *Service) failRefund(tx *gorm.DB, payment Payment, refund Refund, reason string) error {
	update := selectAttempt(tx, refund).Where("status = ? AND status <> 'failed'", refund.Status).
		Updates(map[string]any{"status": api.RefundStatusFailed, "failure_reason": reason, "due_at": nil})
	if update.Error != nil {
		return update.Error
	}
	if update.RowsAffected == 0 {
		return nil
	}
	s.Logger.Error("refund failed", "refundId", refund.ID, "reason", reason)
	return s.notifyRefundFailure(tx, payment, refund)
}
