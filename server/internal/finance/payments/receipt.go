package payments

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
)

const (
	// minPollVerifyInterval keeps payers' polling within Paystack's rate limit.
	minPollVerifyInterval = 5 * time.Second
	pollVerifyTimeout     = 3 * time.Second
)

// Receipt is what a payer may see of their payment.
type Receipt struct {
	Payment
	Event   events.Event
	Refunds []Refund
	// Registration is that of the payment's kind.
	Registration Kind
}

// FindRestriction returns why the event would not honour the payment if it succeeded now, or nil.
func (r Receipt) FindRestriction() *api.Restriction {
	return r.Registration.findRestriction(r.Event)
}

// IsPayable reports whether the checkout can still be paid, and would be honoured.
func (r Receipt) IsPayable() bool {
	isCheckoutOpen := r.CheckoutURL != "" && r.ReturnReason != api.ReturnReasonChargeReversed
	return isCheckoutOpen && r.Status != api.PaymentStatusSucceeded && r.FindRestriction() == nil
}

// PledgePathPrefix starts the OriginPath of a payment through a pledge's personal link.
const PledgePathPrefix = "/pledge/"

// OriginChecker returns an error of apperror.KindNotFound when the OriginPath of payment no longer opens.
type OriginChecker func(ctx context.Context, payment Payment) error

// FindOriginPath returns the guest page that payment started on, or "" once its link is revoked.
func (s *Service) FindOriginPath(ctx context.Context, payment Payment) (string, error) {
	if payment.OriginPath == "" {
		return "", nil
	}
	err := s.Kinds[payment.Kind].CheckOrigin(ctx, payment)
	if apperror.HasKind(err, apperror.KindNotFound) {
		return "", nil
	}
	return payment.OriginPath, err
}

// GetReceipt returns a payment for its payer, after asking Paystack if it is unconfirmed.
func (s *Service) GetReceipt(ctx context.Context, paymentID uuid.UUID) (Receipt, error) {
	payment, err := s.pollPayment(ctx, paymentID)
	if err != nil {
		return Receipt{}, err
	}
	db, receipt := s.DB.WithContext(ctx), Receipt{Payment: payment, Registration: s.Kinds[payment.Kind]}
	if receipt.Event, err = s.Events.GetEvent(db, payment.EventID); err != nil {
		return Receipt{}, err
	}
	receipt.Refunds, err = listRefunds(db, paymentID)
	return receipt, err
}

func (s *Service) pollPayment(ctx context.Context, paymentID uuid.UUID) (Payment, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	payment, err := s.GetPayment(db, paymentID)
	if err != nil {
		return payment, err
	}
	if payment.Status == api.PaymentStatusSucceeded {
		return payment, nil
	}
	claim := db.Model(&Payment{ID: paymentID}).Where("polled_at IS NULL OR polled_at <= ?", now.Add(-minPollVerifyInterval)).Update("polled_at", now)
	if claim.Error != nil {
		return payment, claim.Error
	}
	if claim.RowsAffected == 0 {
		return payment, nil
	}

	verifyContext, cancel := context.WithTimeout(ctx, pollVerifyTimeout)
	defer cancel()
	s.AttemptVerification(verifyContext, payment.ProviderRef)
	return s.GetPayment(db, paymentID)
}
