package orders

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/payments"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/money"
)

// ErrNothingOwed refuses more money for an order without a balance.
var ErrNothingOwed = apperror.Conflict("nothing_owed", "There is nothing left to pay on this order.")

// AddCheckout stores a checkout towards the balance of a placed order.
func AddCheckout(tx *gorm.DB, orderID uuid.UUID, payment payments.Payment) error {
	if err := tx.Create(new(newCheckout(orderID, payment))).Error; err != nil {
		return fmt.Errorf("add a checkout to order %s: %w", orderID, err)
	}
	return nil
}

// AcceptCheckout counts a succeeded payment from AddCheckout in full, unless the order owes nothing any more.
// Its kind's AdjustPurchase then reports any excess, which is refunded.
func (s *Service) AcceptCheckout(tx *gorm.DB, order Order, payment payments.Payment) error {
	if order.ComputeOwedKobo() == 0 {
		return payments.ErrNotOwed
	}
	// The refund of an excess locks the wallet, which comes before the order's row.
	if err := wallet.Lock(tx, order.EventID); err != nil {
		return err
	}
	err := tx.Exec("UPDATE order_payments SET kept_kobo = amount_kobo, received_at = ? WHERE payment_id = ?", s.Clock.Now(), payment.ID).Error
	if err != nil {
		return fmt.Errorf("accept payment %s of order %s: %w", payment.ProviderRef, order.ID, err)
	}
	_, err = updateTotals(tx, order.ID)
	return err
}

// RecordPayment counts money that userID received outside the wallet, up to the order's balance.
func (s *Service) RecordPayment(tx *gorm.DB, order Order, method Method, amountKobo int64, userID uuid.UUID) error {
	owedKobo := order.ComputeOwedKobo()
	if owedKobo == 0 {
		return ErrNothingOwed
	}
	if amountKobo > owedKobo {
		appError := apperror.Conflict("exceeds_balance", "That’s more than the "+money.FormatNaira(owedKobo)+" that this order owes.")
		appError.Fields = map[string]string{"amountKobo": appError.Message}
		return appError
	}
	err := tx.Create(&Payment{
		ID: uuid.New(), OrderID: order.ID, Method: method, AmountKobo: amountKobo, KeptKobo: amountKobo, ReceivedAt: new(s.Clock.Now()), RecordedBy: &userID,
	}).Error
	if err != nil {
		return fmt.Errorf("record a payment of order %s: %w", order.ID, err)
	}
	_, err = updateTotals(tx, order.ID)
	return err
}

// GetRecordedPayment returns one of the order's Payments that staff recorded.
func (o Order) GetRecordedPayment(id uuid.UUID) (Payment, error) {
	index := slices.IndexFunc(o.Payments, func(payment Payment) bool { return payment.ID == id && payment.Method != MethodOnline })
	if index < 0 {
		return Payment{}, apperror.NotFound("payment")
	}
	return o.Payments[index], nil
}

// VoidPayment stops a recorded payment from counting.
func (s *Service) VoidPayment(tx *gorm.DB, payment Payment, reason string) error {
	if payment.HandedBackKobo > 0 {
		return apperror.Conflict("already_handed_back", "Money from this payment has been handed back, so it can’t be voided.")
	}
	if err := tx.Model(&payment).Updates(map[string]any{"kept_kobo": 0, "voided_at": s.Clock.Now(), "void_reason": reason}).Error; err != nil {
		return fmt.Errorf("void payment %s of order %s: %w", payment.ID, payment.OrderID, err)
	}
	_, err := updateTotals(tx, payment.OrderID)
	return err
}

// SumDisputedKobo returns what open disputes claim of the order's payments.
func (o Order) SumDisputedKobo() int64 {
	return o.sumKeptKobo() - o.PaidKobo
}
