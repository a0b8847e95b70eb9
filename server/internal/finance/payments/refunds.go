package payments

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/audit"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
)

// FundingSweepName is the job of FundAwaitingRefunds.
const FundingSweepName = "payments:fund-refunds"

var (
	// ErrNotRefundable refuses a refund of a payment that has nothing left to return.
	ErrNotRefundable = apperror.Conflict("not_refundable", "This payment has already been refunded or disputed.")

	errDisputeOpen = apperror.Conflict("dispute_open",
		"The payer’s bank is disputing this payment. The refund can be sent once the dispute ends.")
)

// Refund is money that is owed to a payer, from its creation until it is processed.
// The wallet is debited in every status but awaiting_funds, so a failed refund cannot be withdrawn.
type Refund struct {
	ID         uuid.UUID
	PaymentID  uuid.UUID
	EventID    uuid.UUID
	AmountKobo int64
	Status     api.RefundStatus
	// Reference identifies the current attempt at Paystack, which accepts a reference once.
	Reference uuid.UUID
	// IsExternal marks a refund that started at Paystack.
	IsExternal bool
	// ProviderID is zero until Paystack has reported it.
	ProviderID int64
	// ReplacedProviderIDs are the ProviderIDs of the earlier attempts.
	ReplacedProviderIDs []int64 `gorm:"serializer:json"`
	// FailureReason is set on a failed refund, on a requested one that Paystack's balance does not cover,
	// and on one that awaits funds because it failed in format 1, which reversed its debit.
	FailureReason string
	AttemptCount  int
	// DueAt is when the sweep next sends the refund or asks for its status.
	DueAt     *time.Time
	CreatedAt time.Time
}

// isUnsent reports whether Paystack is not known to be paying the refund.
func (r Refund) isUnsent() bool {
	return r.Status == api.RefundStatusAwaitingFunds || r.Status == api.RefundStatusRequested || r.Status == api.RefundStatusFailed
}

// startNewAttempt detaches the refund from its earlier attempt, which AttemptCount still counts.
func (r *Refund) startNewAttempt() {
	if r.ProviderID != 0 {
		r.ReplacedProviderIDs = append(r.ReplacedProviderIDs, r.ProviderID)
	}
	r.Reference, r.IsExternal, r.ProviderID, r.FailureReason, r.AttemptCount = uuid.New(), false, 0, "", 1
}

func (s *Service) newRefund(payment Payment, amountKobo int64) Refund {
	refundID := uuid.New()
	return Refund{
		ID: refundID, Reference: refundID, PaymentID: payment.ID, EventID: payment.EventID, AmountKobo: amountKobo,
		Status: api.RefundStatusAwaitingFunds, CreatedAt: s.Clock.Now(),
	}
}

// RequestRefund returns amountKobo of a succeeded payment, or what is left of it, and debits the
// wallet by that share of the net. The refund is sent after tx commits, or awaits funds when the
// wallet cannot cover it. The caller revokes the purchase and tells the payer.
func (s *Service) RequestRefund(tx *gorm.DB, paymentID uuid.UUID, amountKobo int64) (Refund, error) {
	payment, err := s.GetPayment(tx, paymentID)
	if err != nil {
		return Refund{}, err
	}
	if err := LockRefunds(tx, payment.EventID); err != nil {
		return Refund{}, err
	}
	claims, err := sumClaims(tx, paymentID)
	if err != nil {
		return Refund{}, err
	}
	refund := s.newRefund(payment, min(amountKobo, payment.AmountKobo-claims.sumReturned()))
	if payment.Status != api.PaymentStatusSucceeded || refund.AmountKobo <= 0 {
		return Refund{}, ErrNotRefundable
	}
	if err := tx.Create(&refund).Error; err != nil {
		return Refund{}, fmt.Errorf("create refund of payment %s: %w", payment.ProviderRef, err)
	}
	if claims.hasOpenDispute() {
		return refund, nil
	}
	err = s.fundRefund(tx, &refund)
	return refund, err
}

// RetryRefund sends a failed refund of eventID again, after tx commits. Its debit is already booked.
func (s *Service) RetryRefund(tx *gorm.DB, eventID, refundID uuid.UUID) (Refund, error) {
	refund, err := lockSendableRefund(tx, eventID, refundID)
	if err != nil {
		return Refund{}, err
	}
	if refund.Status != api.RefundStatusFailed {
		return Refund{}, apperror.Conflict("refund_not_failed", "This refund doesn’t need another try.")
	}
	refund.startNewAttempt()
	err = s.queueRefund(tx, &refund)
	return refund, err
}

// RetryRefundOnce is RetryRefund for a request that can be repeated.
func (s *Service) RetryRefundOnce(ctx context.Context, eventID, refundID, idempotencyKey uuid.UUID) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		request := idempotency.Request{Scope: "refund-retries:" + eventID.String(), Key: idempotencyKey, Body: refundID}
		_, isReplay, err := idempotency.ClaimKey(tx, request)
		if err != nil {
			return err
		}
		if isReplay {
			return nil
		}
		refund, err := s.RetryRefund(tx, eventID, refundID)
		if err != nil {
			return err
		}
		return audit.Record(tx, audit.Entry{
			EventID: eventID, Action: audit.ActionRetryRefund, ReferenceID: &refundID, AmountKobo: refund.AmountKobo, CreatedAt: s.Clock.Now(),
		})
	})
}

// PayUnfundedRefund debits and sends a refund of eventID that awaits funds, even if that overdraws the wallet.
// It spends other hosts' money, so only an operator may call it.
func (s *Service) PayUnfundedRefund(tx *gorm.DB, eventID, refundID uuid.UUID) (Refund, error) {
	refund, err := lockSendableRefund(tx, eventID, refundID)
	if err != nil {
		return Refund{}, err
	}
	if refund.Status != api.RefundStatusAwaitingFunds {
		return Refund{}, apperror.Conflict("refund_not_awaiting_funds", "This refund isn’t waiting for funds any more.")
	}
	refund.FailureReason = ""
	err = s.debitRefund(tx, &refund)
	return refund, err
}

// lockSendableRefund returns a refund under LockRefunds, unless its payment has an open dispute.
func lockSendableRefund(tx *gorm.DB, eventID, refundID uuid.UUID) (Refund, error) {
	if err := LockRefunds(tx, eventID); err != nil {
		return Refund{}, err
	}
	refund, err := database.TakeRow[Refund](tx.Where("id = ? AND event_id = ?", refundID, eventID), "refund")
	if err != nil {
		return Refund{}, err
	}
	claims, err := sumClaims(tx, refund.PaymentID)
	if err != nil {
		return Refund{}, err
	}
	if claims.hasOpenDispute() {
		return Refund{}, errDisputeOpen
	}
	return refund, nil
}

// FundAwaitingRefunds queues each refund that its wallet now covers.
func (s *Service) FundAwaitingRefunds(ctx context.Context) error {
	var eventIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&Refund{}).Where("status = 'awaiting_funds'").Distinct().Pluck("event_id", &eventIDs).Error
	if err != nil {
		return err
	}
	for _, eventID := range eventIDs {
		if err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error { return s.fundEventRefunds(tx, eventID) }); err != nil {
			return fmt.Errorf("fund refunds of event %s: %w", eventID, err)
		}
	}
	return nil
}

// fundEventRefunds takes the smallest refund first, so it can stop at the first one that is not covered.
func (s *Service) fundEventRefunds(tx *gorm.DB, eventID uuid.UUID) error {
	if err := LockRefunds(tx, eventID); err != nil {
		return err
	}
	var refunds []Refund
	err := tx.Where("event_id = ? AND status = 'awaiting_funds'", eventID).Where(isUndisputedSQL).
		Order("amount_kobo, created_at").Find(&refunds).Error
	if err != nil {
		return err
	}
	for _, refund := range refunds {
		if err := s.fundRefund(tx, &refund); err != nil {
			return err
		}
		if refund.Status == api.RefundStatusAwaitingFunds {
			return nil
		}
	}
	return nil
}

// fundRefund debits and queues a refund that awaits funds, if pending plus available covers it.
func (s *Service) fundRefund(tx *gorm.DB, refund *Refund) error {
	if err := wallet.Lock(tx, refund.EventID); err != nil {
		return err
	}
	debitKobo, err := wallet.ComputeRefundDebit(tx, map[uuid.UUID]int64{refund.PaymentID: refund.AmountKobo})
	if err != nil {
		return err
	}
	totals, err := wallet.GetTotals(tx, refund.EventID)
	if err != nil {
		return err
	}
	// A payment that never entered the wallet has no debit, so even a negative wallet covers it.
	if debitKobo > max(totals.BalanceKobo(), 0) {
		return nil
	}
	if refund.FailureReason != "" {
		return s.debitFailedRefund(tx, refund)
	}
	return s.debitRefund(tx, refund)
}

// debitFailedRefund leaves the sending to a person, because the host may have repaid the payer by hand since the failure.
func (s *Service) debitFailedRefund(tx *gorm.DB, refund *Refund) error {
	refund.Status = api.RefundStatusFailed
	if err := tx.Select("*").Updates(refund).Error; err != nil {
		return err
	}
	return s.bookClaims(tx, refund.EventID, refund.PaymentID)
}

func (s *Service) debitRefund(tx *gorm.DB, refund *Refund) error {
	if err := s.queueRefund(tx, refund); err != nil {
		return err
	}
	return s.bookClaims(tx, refund.EventID, refund.PaymentID)
}

func (s *Service) queueRefund(tx *gorm.DB, refund *Refund) error {
	database.RunAfterCommit(tx, func() { s.Jobs.EnqueueSweep(RefundSweepName) })
	refund.Status, refund.DueAt = api.RefundStatusRequested, new(s.Clock.Now())
	return tx.Select("*").Updates(refund).Error
}

func listRefunds(db *gorm.DB, paymentID uuid.UUID) ([]Refund, error) {
	var refunds []Refund
	err := db.Where("payment_id = ?", paymentID).Order("created_at, id").Find(&refunds).Error
	return refunds, err
}
