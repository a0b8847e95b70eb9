package payments

import (
	"errors"

	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
)

// ErrSoldOut is a Fulfiller's answer that a payment cannot be honoured.
// The payment is then refunded and never enters the wallet.
var ErrSoldOut = errors.New("no stock is left for the payment")

// ErrNotApproved is a Fulfiller's answer that the payer has lost the host's approval. It has the effect of ErrSoldOut.
var ErrNotApproved = apperror.Forbidden("You’re no longer on the guest list of this event.")

// Fulfiller delivers what one kind of payment buys. Each method runs in the transaction that changes the payment.
type Fulfiller interface {
	// FulfillPayment runs once, when the payment succeeds. It may return ErrSoldOut or
	// ErrNotApproved before it writes anything.
	FulfillPayment(tx *gorm.DB, payment Payment) error
	// ReleasePayment frees the stock of a payment that will never be fulfilled, because its
	// checkout could not be created or it was refused.
	ReleasePayment(tx *gorm.DB, payment Payment) error
	// RevokePayment runs when a refund or dispute of a fulfilled payment starts at Paystack.
	// returnedKobo is the running total, and includes the refunds of RequestRefund.
	RevokePayment(tx *gorm.DB, payment Payment, returnedKobo int64) error
}
