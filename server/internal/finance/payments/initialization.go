package payments

import (
	"context"
	"errors"
	"strings"
	"time"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/paystack"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
)

// initializationTimeout covers the call to Paystack and the write of its result.
const initializationTimeout = 13 * time.Second

func (s *Service) initializeCheckout(ctx context.Context, order Order, payment Payment) (Payment, error) {
	// The result must be stored even when the request's own deadline has passed.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), initializationTimeout)
	defer cancel()

	checkoutURL, err := s.Paystack.InitializeTransaction(ctx, paystack.TransactionInput{
		Reference:   payment.ProviderRef,
		Email:       s.choosePayerEmail(payment),
		AmountKobo:  payment.AmountKobo,
		Label:       order.Event.Title,
		CallbackURL: s.BuildReceiptURL(payment.ID) + "/return",
		CancelURL:   s.BuildReceiptURL(payment.ID) + "/cancel",
	})
	if err != nil {
		return Payment{}, apperror.ProviderFailed(
			"We couldn’t reach Paystack, and you haven’t been charged. Please try again.",
			errors.Join(err, s.abandonCheckout(ctx, order, payment)))
	}

	update := s.DB.WithContext(ctx).Model(&payment).Where("status <> 'failed'").Update("checkout_url", checkoutURL)
	if update.Error != nil {
		return Payment{}, update.Error
	}
	if update.RowsAffected == 0 {
		return Payment{}, errCheckoutNotReady // A replay has abandoned this payment and released its stock.
	}
	payment.CheckoutURL = checkoutURL
	return payment, nil
}

// choosePayerEmail makes up an address when the payer gave none, because Paystack requires one.
func (s *Service) choosePayerEmail(payment Payment) string {
	if payment.PayerEmail != nil {
		return *payment.PayerEmail
	}
	return "payer-" + strings.ToLower(payment.ProviderRef) + "@" + s.PayerEmailDomain
}

// abandonCheckout fails a payment whose checkout URL nobody received. Paystack accepts a
// reference only once, so the key is released and a retry creates another payment.
func (s *Service) abandonCheckout(ctx context.Context, order Order, payment Payment) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		update := tx.Model(&payment).Where("status = 'pending' AND checkout_url = ''").
			Updates(map[string]any{"status": api.PaymentStatusFailed, "completed_at": s.Clock.Now(), "verify_due_at": nil})
		if update.Error != nil {
			return update.Error
		}
		if update.RowsAffected == 0 {
			return nil
		}
		if err := idempotency.ReleaseKey(tx, order.buildIdempotencyRequest(), payment.ID); err != nil {
			return err
		}
		return s.Fulfillers[payment.Kind].ReleasePayment(tx, payment)
	})
}
