package orders

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/payments"
	"ariya/internal/sales/stock"
)

// OpenOrder stores a pending order with its first payment and reserves all of its units, or refuses with the code "sold_out".
// It takes over the reservation of previousPaymentID, which only its buyer knows, unless that payment's money is on its way.
func (s *Service) OpenOrder(tx *gorm.DB, order Order, payment payments.Payment, previousPaymentID *uuid.UUID) error {
	if err := s.insertOrder(tx, order, []Payment{newCheckout(order.ID, payment)}); err != nil {
		return err
	}
	// A free order needs no reservation, because this transaction also places it.
	if payment.AmountKobo == 0 {
		return nil
	}
	return s.reserveUnits(tx, payment, order.listUnits(), previousPaymentID)
}

// placeOrderSQL is one statement, because a ticket order runs it with its event's guest list locked.
const placeOrderSQL = `
	WITH received AS (
		UPDATE order_payments SET kept_kobo = amount_kobo, received_at = ? WHERE payment_id = ? RETURNING order_id, kept_kobo, received_at
	), placed AS (
		UPDATE orders SET paid_kobo = kept_kobo, placed_at = received_at FROM received WHERE id = order_id
	)
	DELETE FROM stock_reservations WHERE payment_id = ? RETURNING units`

// PlaceOrder runs deliver and then sells the units of the order that payment opened, so the stocks are locked briefly.
// Its savepoint undoes both for a late payment that finds too few units.
func (s *Service) PlaceOrder(tx *gorm.DB, payment payments.Payment, deliver func(tx *gorm.DB) error) error {
	return tx.Transaction(func(tx *gorm.DB) error {
		if err := deliver(tx); err != nil {
			return err
		}
		var reservation stockReservation
		if err := tx.Raw(placeOrderSQL, s.Clock.Now(), payment.ID, payment.ID).Scan(&reservation).Error; err != nil {
			return fmt.Errorf("place order of payment %s: %w", payment.ProviderRef, err)
		}
		if reservation.Units == nil {
			return sellWithoutReservation(tx, payment.ID)
		}
		return stock.ApplyChange(tx, stock.Change{Release: reservation.Units, Sell: reservation.Units})
	})
}

// sellWithoutReservation takes unreserved units, or else the reservation of the checkout that replaced paymentID.
func sellWithoutReservation(tx *gorm.DB, paymentID uuid.UUID) error {
	order, err := GetOrderByPayment(tx, paymentID)
	if err != nil {
		return err
	}
	replacement, isReplaced, err := lockReservation(tx, paymentID)
	if err != nil {
		return err
	}
	sellUnreserved := func(tx *gorm.DB) error { return stock.ApplyChange(tx, stock.Change{Sell: order.listUnits()}) }
	if !isReplaced {
		return sellUnreserved(tx)
	}
	if err := tx.Transaction(sellUnreserved); !errors.Is(err, payments.ErrSoldOut) {
		return err
	}
	if _, err := deleteReservation(tx, replacement.PaymentID); err != nil {
		return err
	}
	return stock.ApplyChange(tx, stock.Change{Release: replacement.Units, Sell: order.listUnits()})
}

// PlaceUnpaidOrder stores an order without a checkout and sells all of its units, or refuses with the code "sold_out".
func (s *Service) PlaceUnpaidOrder(tx *gorm.DB, order Order) error {
	order.PlacedAt = new(s.Clock.Now())
	if err := s.insertOrder(tx, order, []Payment{}); err != nil {
		return err
	}
	return stock.ApplyChange(tx, stock.Change{Sell: order.listUnits()})
}
