package payments

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
)

// Kind is all that the server knows about one api.PaymentKind. Its name is also the source of its ledger entries.
type Kind struct {
	Fulfiller Fulfiller
	// Action is what the event must allow when the money arrives. It is empty for a kind that an event takes in any status.
	Action api.EventAction
	// RefundCancelledOrder refunds one order of a cancelled event, under LockRefunds.
	// It is nil for a kind whose money stays with the host.
	RefundCancelledOrder func(tx *gorm.DB, orderID uuid.UUID) error
	HasNoPlatformFee     bool
	// CanBeOverpaid runs AdjustPurchase after each credit, which refunds what the purchase did not need.
	// The kind's FulfillPayment takes LockRefunds.
	CanBeOverpaid bool
	// CheckOrigin is required for a kind whose payments have an OriginPath.
	CheckOrigin OriginChecker

	// Label names the kind on a receipt, and Confirmation tells the payer there that it is paid.
	Label        string
	Confirmation string
	// PurchasePathSuffix, after the receipt's path, is the page that follows a successful payment.
	PurchasePathSuffix string
	// PurchaseLinkLabel is the text of the receipt's link to that page, if it has one.
	PurchaseLinkLabel string
	// DescribeOrder returns the Purpose and the Order of a receipt. It is nil for a kind that sells no stock.
	DescribeOrder func(db *gorm.DB, paymentID uuid.UUID) (ReceiptDetails, error)
}

// IsRefundedOnCancellation reports whether cancelling an event refunds its orders of this kind.
func (k Kind) IsRefundedOnCancellation() bool {
	return k.RefundCancelledOrder != nil
}

// findRestriction returns why event would not honour a payment of this kind that succeeded now, or nil.
func (k Kind) findRestriction(event events.Event) *api.Restriction {
	if k.Action == "" {
		return nil
	}
	return event.FindRestriction(k.Action)
}
