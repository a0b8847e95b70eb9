package payments

import (
	"errors"

	"gorm.io/gorm"

	"ariya/internal/api"
)

// ErrSoldOut is a Fulfiller's answer that a payment cannot be honoured.
// The payment is then refunded and never enters the wallet.
var ErrSoldOut = errors.New("no stock is left for the payment")

// Fulfiller delivers what one kind of payment buys. Each method runs in the transaction that changes the payment.
type Fulfiller interface {
	// FulfillPayment runs once, when the payment succeeds. It may return ErrSoldOut before it writes anything.
	FulfillPayment(tx *gorm.DB, payment Payment) error
	// ReleasePayment frees the stock of a payment that will never be fulfilled, because its
	// checkout could not be created or its event was cancelled.
	ReleasePayment(tx *gorm.DB, payment Payment) error
	// RevokePayment runs when a refund or dispute of a fulfilled payment starts at Paystack.
	// returnedKobo is the running total, and includes the refunds of RequestRefund.
	RevokePayment(tx *gorm.DB, payment Payment, returnedKobo int64) error
}

// RegisterFulfiller sets the Fulfiller of kind. Call it while the services are being created.
func (s *Service) RegisterFulfiller(kind api.PaymentKind, fulfiller Fulfiller) {
	s.fulfillers[kind] = fulfiller
}
