package payments

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
)

// ErrNotRefundable refuses a refund of a payment that has nothing left to return.
var ErrNotRefundable = apperror.Conflict("not_refundable", "This payment has already been refunded or disputed.")

// Refund returns all or part of a payment to its payer.
type Refund struct {
	ID         uuid.UUID
	PaymentID  uuid.UUID
	EventID    uuid.UUID
	AmountKobo int64
	Status     api.RefundStatus
	// IsExternal marks a refund that started at Paystack.
	IsExternal bool
	// ProviderID is zero until Paystack has reported it.
	ProviderID    int64
	FailureReason string
	AttemptCount  int
	// DueAt is when the sweep next sends the refund or asks for its status.
	DueAt     *time.Time
	CreatedAt time.Time
}

// LockRefunds serializes the refunds and disputes of an event until tx ends. A caller of
// RequestRefund takes it before any lock that its Fulfiller's RevokePayment takes.
func LockRefunds(tx *gorm.DB, eventID uuid.UUID) error {
	return database.LockKey(tx, "refunds:"+eventID.String())
}

// RequestRefund returns amountKobo of a fulfilled payment, or what is left of it, and debits the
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
	returnedKobo, err := sumReturned(tx, payment)
	if err != nil {
		return Refund{}, err
	}
	refund := s.newRefund(payment, min(amountKobo, payment.AmountKobo-returnedKobo))
	if !payment.IsFulfilled() || refund.AmountKobo <= 0 {
		return Refund{}, ErrNotRefundable
	}
	if err := tx.Create(&refund).Error; err != nil {
		return Refund{}, err
	}
	err = s.fundRefund(tx, &refund)
	return refund, err
}

func (s *Service) newRefund(payment Payment, amountKobo int64) Refund {
	return Refund{
		ID: uuid.New(), PaymentID: payment.ID, EventID: payment.EventID, AmountKobo: amountKobo,
		Status: api.RefundStatusAwaitingFunds, CreatedAt: s.Clock.Now(),
	}
}

func (r Refund) toDebit() wallet.Debit {
	return wallet.Debit{
		EventID: r.EventID, PaymentID: r.PaymentID, ID: r.ID,
		Kind: wallet.KindRefund, GrossKobo: r.AmountKobo, CanOverdraw: r.IsExternal,
	}
}

// fundRefund debits and queues a refund that awaits funds, if the wallet covers it.
func (s *Service) fundRefund(tx *gorm.DB, refund *Refund) error {
	isCovered, err := s.Wallet.DebitPayment(tx, refund.toDebit())
	if err != nil {
		return err
	}
	if !isCovered {
		return nil
	}
	return s.queueRefund(tx, refund)
}

func (s *Service) queueRefund(tx *gorm.DB, refund *Refund) error {
	database.RunAfterCommit(tx, func() { s.Jobs.EnqueueSweep(RefundSweepName) })
	refund.Status, refund.DueAt = api.RefundStatusRequested, new(s.Clock.Now())
	return tx.Select("status", "due_at").Updates(refund).Error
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
			return err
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
	err := tx.Where("event_id = ? AND status = 'awaiting_funds'", eventID).
		// An open dispute can return the same money, so its refund waits until the dispute ends.
		Where("NOT EXISTS (SELECT FROM disputes WHERE disputes.payment_id = refunds.payment_id AND disputes.status = 'open')").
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

func listRefunds(db *gorm.DB, paymentID uuid.UUID) ([]Refund, error) {
	var refunds []Refund
	err := db.Where("payment_id = ?", paymentID).Order("created_at, id").Find(&refunds).Error
	return refunds, err
}

// sumReturned returns the amount of a payment that is refunded or due to be refunded.
func sumReturned(tx *gorm.DB, payment Payment) (int64, error) {
	var returnedKobo int64
	err := tx.Raw(`
		SELECT (SELECT coalesce(sum(amount_kobo), 0) FROM refunds WHERE payment_id = ? AND status <> 'failed')
		     + (SELECT coalesce(sum(amount_kobo), 0) FROM disputes WHERE payment_id = ? AND status <> 'won')`,
		payment.ID, payment.ID).Scan(&returnedKobo).Error
	return min(returnedKobo, payment.AmountKobo), err
}

// revokePayment takes back the purchase after a refund or dispute that started at Paystack.
func (s *Service) revokePayment(tx *gorm.DB, payment Payment) error {
	returnedKobo, err := sumReturned(tx, payment)
	if err != nil {
		return err
	}
	if !payment.IsFulfilled() {
		return nil
	}
	return s.Fulfillers[payment.Kind].RevokePayment(tx, payment, returnedKobo)
}

// SumUnfundedRefunds returns the gross of the refunds that the wallet of eventID cannot cover yet.
func SumUnfundedRefunds(db *gorm.DB, eventID uuid.UUID) (int64, error) {
	var unfundedKobo int64
	err := db.Model(&Refund{}).Select("coalesce(sum(amount_kobo), 0)").
		Where("status = 'awaiting_funds' AND event_id = ?", eventID).Scan(&unfundedKobo).Error
	return unfundedKobo, err
}
