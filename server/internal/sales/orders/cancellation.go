package orders

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/database"
)

// CancellationSweepName is the job of RefundCancelledEvents.
const CancellationSweepName = "orders:refund-cancelled"

// selectRefundable selects the orders that cancelling their event refunds.
func (s *Service) selectRefundable(db *gorm.DB) *gorm.DB {
	var kinds []api.PaymentKind
	for name, kind := range s.Payments.Kinds {
		if kind.IsRefundedOnCancellation() {
			kinds = append(kinds, name)
		}
	}
	return db.Table("orders").Where("kind IN ? AND status IN ('owing', 'paid') AND collected_at IS NULL", kinds)
}

// StartCancellationRefunds refunds the orders of the event that tx cancels, after tx commits. It writes
// nothing: the event's status is the record of the work, from which the sweep resumes after a crash.
func (s *Service) StartCancellationRefunds(tx *gorm.DB) {
	database.RunAfterCommit(tx, func() { s.Jobs.EnqueueSweep(CancellationSweepName) })
}

// RefundCancelledEvents refunds the orders of every cancelled event, each in its own transaction.
func (s *Service) RefundCancelledEvents(ctx context.Context) error {
	var dueOrders []Order
	err := s.selectRefundable(s.DB.WithContext(ctx)).Select("id, event_id, kind").
		Where("event_id = ANY (ARRAY(SELECT id FROM events WHERE status = 'cancelled'))").Find(&dueOrders).Error
	if err != nil {
		return fmt.Errorf("list orders of cancelled events: %w", err)
	}
	// One order's failure must not hold back the other refunds.
	var failures []error
	for _, order := range dueOrders {
		if err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error { return s.refundIfStillDue(tx, order) }); err != nil {
			failures = append(failures, fmt.Errorf("refund order %s of a cancelled event: %w", order.ID, err))
		}
	}
	return cmp.Or(ctx.Err(), errors.Join(failures...))
}

func (s *Service) refundIfStillDue(tx *gorm.DB, order Order) error {
	if err := payments.LockRefunds(tx, order.EventID); err != nil {
		return err
	}
	var dueCount int64
	if err := s.selectRefundable(tx).Where("id = ?", order.ID).Count(&dueCount).Error; err != nil {
		return err
	}
	if dueCount == 0 {
		return nil
	}
	return s.Payments.Kinds[order.Kind].RefundCancelledOrder(tx, order.ID)
}

// CancellationPreview is the effect of cancelling an event on its orders.
type CancellationPreview struct {
	payments.RefundPreview
	// OnlineKoboByKind is what the buyers get back through Paystack.
	OnlineKoboByKind map[api.PaymentKind]int64
	// HandBackKobo is the recorded money that the host returns in person.
	HandBackKobo int64
}

// PreviewCancellation computes what RefundCancelledEvents would refund for eventID now. Disputed money is already debited.
func (s *Service) PreviewCancellation(db *gorm.DB, eventID uuid.UUID) (CancellationPreview, error) {
	var rows []struct {
		Kind      api.PaymentKind
		PaymentID *uuid.UUID
		GrossKobo int64
	}
	err := s.selectRefundable(db).Joins("JOIN order_payments ON order_id = orders.id").Where("event_id = ? AND kept_kobo > 0", eventID).
		Select("kind, payment_id, kept_kobo - disputed_kobo AS gross_kobo").Find(&rows).Error
	if err != nil {
		return CancellationPreview{}, fmt.Errorf("list refundable payments of event %s: %w", eventID, err)
	}
	preview := CancellationPreview{OnlineKoboByKind: map[api.PaymentKind]int64{}}
	grossKoboByPaymentID := map[uuid.UUID]int64{}
	for _, row := range rows {
		if row.PaymentID == nil {
			preview.HandBackKobo += row.GrossKobo
			continue
		}
		grossKoboByPaymentID[*row.PaymentID] = row.GrossKobo
		preview.OnlineKoboByKind[row.Kind] += row.GrossKobo
	}
	preview.RefundPreview, err = previewRefunds(db, eventID, grossKoboByPaymentID)
	return preview, err
}

// SumCancellationDebit returns what the refunds of PreviewCancellation would take from the wallet.
func (s *Service) SumCancellationDebit(db *gorm.DB, eventID uuid.UUID) (int64, error) {
	preview, err := s.PreviewCancellation(db, eventID)
	return preview.DebitKobo, err
}
