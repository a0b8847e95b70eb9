package orders

import (
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/money"
)

// SumHandBackKobo returns the recorded money that refunds have left for the host to return in person.
func (o Order) SumHandBackKobo() (handBackKobo int64) {
	for _, payment := range o.Payments {
		if payment.Method != MethodOnline && payment.VoidedAt == nil {
			handBackKobo += payment.AmountKobo - payment.KeptKobo - payment.HandedBackKobo
		}
	}
	return handBackKobo
}

// RecordHandBack stores that the buyer has received amountKobo, which must equal SumHandBackKobo.
func RecordHandBack(tx *gorm.DB, order Order, amountKobo int64) error {
	dueKobo := order.SumHandBackKobo()
	if dueKobo == 0 {
		return apperror.Conflict("already_handed_back", "There is nothing left to hand back on this order.")
	}
	if amountKobo != dueKobo {
		return apperror.Conflict("hand_back_changed", "The amount to hand back is now "+money.FormatNaira(dueKobo)+".")
	}
	err := tx.Exec(`
		UPDATE order_payments SET handed_back_kobo = amount_kobo - kept_kobo
		WHERE order_id = ? AND method <> ? AND voided_at IS NULL`, order.ID, MethodOnline).Error
	if err != nil {
		return fmt.Errorf("record hand-back of order %s: %w", order.ID, err)
	}
	// The totals stay the same, and the update announces the change.
	_, err = updateTotals(tx, order.ID)
	return err
}
