package payments

import (
	"errors"

	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
)

// ErrSoldOut is a Fulfiller's answer that a payment cannot be honoured.
// The payment is then refunded and never enters the wallet.
var ErrSoldOut = errors.New("no stock is left for the payment")

// ErrDiscountUsedUp is a Fulfiller's answer that the order's discount code has too few uses left. It has the effect of ErrSoldOut.
var ErrDiscountUsedUp = errors.New("the discount code of the payment has too few uses left")

// ErrNotApproved is a Fulfiller's answer that the payer has lost the host's approval. It has the effect of ErrSoldOut.
var ErrNotApproved = apperror.Forbidden("You’re no longer on the guest list of this event.")

// ErrNotOwed is a Fulfiller's answer that the payment's order has no balance any more. It has the effect of ErrSoldOut.
var ErrNotOwed = errors.New("the order of the payment has no balance")

// Fulfiller delivers what one kind of payment buys. Each method runs in the transaction that changes the payment.
type Fulfiller interface {
	// FulfillPayment runs once, when the payment succeeds. It may return ErrSoldOut,
	// ErrDiscountUsedUp, ErrNotApproved or ErrNotOwed before it writes anything.
	FulfillPayment(tx *gorm.DB, payment Payment) error
	// ReleasePayment frees the stock of a payment that will never be fulfilled, because its
	// checkout could not be created or it was refused.
	ReleasePayment(tx *gorm.DB, payment Payment) error
	// AdjustPurchase revokes or restores a fulfilled purchase so that it matches remainder, and returns
	// the price of what the payer keeps, disputed or not. It runs after each of Paystack's reports of a
	// refund or dispute, so repeating it must change nothing.
	AdjustPurchase(tx *gorm.DB, payment Payment, remainder Remainder) (deliveredKobo int64, err error)
}

// Remainder is what refunds and disputes have left of a payment.
type Remainder struct {
	// PaidKobo is neither returned nor owed to the payer. Its stock stays sold.
	PaidKobo int64
	// UndisputedKobo is the part of PaidKobo that no open dispute claims. Only it counts as a gift or admits a guest.
	UndisputedKobo int64
}
