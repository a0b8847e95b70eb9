package shop

import (
	"gorm.io/gorm"

	"ariya/internal/finance/payments"
	"ariya/internal/sales/orders"
)

// FulfillPayment implements payments.Fulfiller. An order's first payment places it, and a later one lowers its balance.
func (s *Service) FulfillPayment(tx *gorm.DB, payment payments.Payment) error {
	if err := payments.LockRefunds(tx, payment.EventID); err != nil {
		return err
	}
	order, err := orders.GetOrderByPayment(tx, payment.ID)
	if err != nil {
		return err
	}
	if order.Status != orders.StatusPending {
		if err := s.Orders.AcceptCheckout(tx, order, payment); err != nil {
			return err
		}
		return s.queueNotice(tx, order.ID, noticeBalance)
	}
	if err := s.checkPlaceable(tx, order.ID); err != nil {
		return err
	}
	if err := s.Orders.PlaceOrder(tx, payment, func(tx *gorm.DB) error { return numberOrder(tx, order) }); err != nil {
		return err
	}
	return s.queueNotice(tx, order.ID, noticePlaced)
}

// ReleasePayment implements payments.Fulfiller.
func (s *Service) ReleasePayment(tx *gorm.DB, payment payments.Payment) error {
	return orders.ReleaseReservation(tx, payment.ID)
}

// AdjustPurchase implements payments.Fulfiller. The order keeps its units: it owes what the payment has lost,
// and does not keep what exceeds its total.
func (s *Service) AdjustPurchase(tx *gorm.DB, payment payments.Payment, remainder payments.Remainder) (deliveredKobo int64, err error) {
	order, err := orders.ApplyRemainder(tx, payment, remainder)
	return max(remainder.PaidKobo-order.ComputeExcessKobo(), 0), err
}
