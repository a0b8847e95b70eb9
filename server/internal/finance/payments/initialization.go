package payments

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/paystack"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/money"
	"ariya/internal/platform/text"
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
		EventID:     payment.EventID,
	})
	if err != nil {
		checkoutError := s.toCheckoutError(payment, err)
		checkoutError.Cause = errors.Join(err, s.abandonCheckout(ctx, order, payment))
		return Payment{}, checkoutError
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

// toCheckoutError tells the payer why Paystack created no checkout, and what they can do about it.
func (s *Service) toCheckoutError(payment Payment, err error) *apperror.Error {
	switch {
	case paystack.HasCode(err, paystack.CodeInvalidEmail) && payment.PayerEmail != nil:
		return apperror.InvalidField("payerEmail", "Paystack doesn’t accept this email address. Check it or use another.")
	case paystack.HasCode(err, paystack.CodeInvalidAmount):
		return apperror.Invalid("Paystack can’t take a payment of " + money.FormatNaira(payment.AmountKobo) + ". Try a different amount.")
	case errors.Is(err, paystack.ErrBudgetExhausted):
		return apperror.RateLimited(fmt.Sprintf(
			"So many people are paying that Ariya has reached its limit of %s payments a minute. Try again in a moment.",
			text.FormatCount(paystack.CheckoutLimitFactor*s.CheckoutsPerMinute)))
	case paystack.IsRateLimited(err):
		return apperror.ProviderFailed("Paystack is busy, and you haven’t been charged. Try again in a moment.", err)
	case paystack.IsRejected(err):
		return apperror.ProviderFailed("Paystack couldn’t start this payment, and you haven’t been charged. Please try again later.", err)
	default:
		return apperror.ProviderFailed("We couldn’t reach Paystack, and you haven’t been charged. Please try again.", err)
	}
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
		return s.Kinds[payment.Kind].Fulfiller.ReleasePayment(tx, payment)
	})
}
