package payments

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/money"
)

const replayPollInterval = 100 * time.Millisecond

// errCheckoutNotReady reports that another request with the same key is still calling Paystack.
var errCheckoutNotReady = errors.New("checkout is being initialized")

// Order describes what a payer is about to pay for.
type Order struct {
	Event events.Event
	Kind  api.PaymentKind
	// AmountKobo is zero for a free order, which is fulfilled at once.
	AmountKobo int64
	// ExpectedAmountKobo is the total that the payer was shown, if the client sent it.
	ExpectedAmountKobo *int64
	// PreviousPaymentID is verified with Paystack first, so that Prepare knows whether it is in progress.
	PreviousPaymentID *uuid.UUID
	IdempotencyKey    uuid.UUID
	// RequestBody must be equal, as JSON, in every request with the same IdempotencyKey.
	RequestBody any

	// PayerName labels the wallet entry. It must be empty for an anonymous payer.
	PayerName string
	// PayerUserID must be nil for an anonymous payer.
	PayerUserID *uuid.UUID
	// PayerEmail and PayerPhone are normalized. They receive the notice of an automatic refund.
	PayerEmail *string
	PayerPhone *string
	// OriginPath is the guest page to which the receipt links back, if any.
	OriginPath string

	// Prepare checks availability, reserves stock and writes the caller's rows. It runs last in the
	// transaction that creates the payment, and not on a replay.
	Prepare func(tx *gorm.DB, payment Payment) error
}

func (o Order) buildIdempotencyRequest() idempotency.Request {
	scope := fmt.Sprintf("checkouts:%s:%s", o.Kind, o.Event.ID)
	return idempotency.Request{Scope: scope, Key: o.IdempotencyKey, Body: o.RequestBody}
}

// StartCheckout creates a payment and its Paystack checkout. A repeated key returns the same
// checkout, or a new one when Paystack failed to create the first.
func (s *Service) StartCheckout(ctx context.Context, order Order) (api.Checkout, error) {
	if order.PreviousPaymentID != nil {
		if _, err := s.pollPayment(ctx, *order.PreviousPaymentID); err != nil && !apperror.HasKind(err, apperror.KindNotFound) {
			return api.Checkout{}, fmt.Errorf("verify the previous payment of a %s checkout: %w", order.Kind, err)
		}
	}
	for {
		payment, err := s.attemptCheckout(ctx, order)
		if !errors.Is(err, errCheckoutNotReady) {
			return api.Checkout{PaymentID: payment.ID, CheckoutURL: payment.CheckoutURL}, err
		}
		select {
		case <-time.After(replayPollInterval):
		case <-ctx.Done():
			return api.Checkout{}, ctx.Err()
		}
	}
}

func (s *Service) attemptCheckout(ctx context.Context, order Order) (Payment, error) {
	payment, isReplay, err := s.claimPayment(ctx, order)
	switch {
	case err != nil:
		return Payment{}, err
	case payment.CheckoutURL != "":
		return payment, nil
	case !isReplay:
		return s.initializeCheckout(ctx, order, payment)
	case s.Clock.Now().Sub(payment.CreatedAt) > initializationTimeout:
		// The instance that created the payment stopped before it stored Paystack's answer.
		if err := s.abandonCheckout(ctx, order, payment); err != nil {
			return Payment{}, err
		}
	}
	return Payment{}, errCheckoutNotReady
}

// claimPayment creates the payment of the order's key, or returns the existing one.
func (s *Service) claimPayment(ctx context.Context, order Order) (payment Payment, isReplay bool, err error) {
	// Inside the transaction, the counters' row locks would serialize the checkouts of an event or a hall.
	db, limits := s.DB.WithContext(ctx), s.buildCheckoutLimits(ctx, order.Event.ID)
	limitError := limits.consumeCheckout(db)

	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		var paymentID uuid.UUID
		paymentID, isReplay, err = idempotency.ClaimKey(tx, order.buildIdempotencyRequest())
		switch {
		case errors.Is(err, gorm.ErrRecordNotFound): // The first request has just released the key.
			return errCheckoutNotReady
		case err != nil:
			return err
		case isReplay:
			payment, err = s.GetPayment(tx, paymentID)
		case limitError != nil:
			return limitError
		default:
			if err := limits.recordAddress(tx, paymentID); err != nil {
				return err
			}
			payment, err = s.createPayment(tx, paymentID, order)
		}
		return err
	})

	// Only created payments count, so requests for a sold-out tier cannot exhaust the event's quota.
	isCreated := err == nil && !isReplay
	if limitError == nil && !isCreated {
		err = errors.Join(err, limits.releaseCheckout(db))
	}
	return payment, isReplay, err
}

func (s *Service) createPayment(tx *gorm.DB, paymentID uuid.UUID, order Order) (Payment, error) {
	if err := CheckExpectedAmount(order.ExpectedAmountKobo, order.AmountKobo); err != nil {
		return Payment{}, err
	}
	now := s.Clock.Now()
	payment := Payment{
		ID: paymentID, EventID: order.Event.ID, Kind: order.Kind, AmountKobo: order.AmountKobo,
		PayerName: order.PayerName, PayerEmail: order.PayerEmail, PayerPhone: order.PayerPhone, OriginPath: order.OriginPath,
		PayerUserID: order.PayerUserID, Status: api.PaymentStatusPending, ProviderRef: rand.Text(),
		VerifyDueAt: new(now.Add(s.SweepInterval)), CreatedAt: now,
	}
	isFree := order.AmountKobo == 0
	if isFree {
		payment.Status, payment.CompletedAt, payment.VerifyDueAt = api.PaymentStatusSucceeded, &now, nil
		payment.CheckoutURL = s.BuildReceiptURL(paymentID) + "/return"
	}

	if err := tx.Create(&payment).Error; err != nil {
		return Payment{}, err
	}
	if err := order.Prepare(tx, payment); err != nil {
		return payment, err
	}
	if !isFree {
		return payment, nil
	}
	return payment, s.Kinds[payment.Kind].Fulfiller.FulfillPayment(tx, payment)
}

// CheckExpectedAmount refuses a totalKobo other than the one that the payer was shown. expectedKobo may be nil.
func CheckExpectedAmount(expectedKobo *int64, totalKobo int64) error {
	if expectedKobo != nil && *expectedKobo != totalKobo {
		return apperror.Conflict("price_changed", "The price has changed. Your total is now "+money.FormatNaira(totalKobo)+".")
	}
	return nil
}
