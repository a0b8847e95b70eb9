package stock

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/payments"
	"ariya/internal/platform/database"
)

// stockReservation belongs to a buyer's newest checkout. Its column replaced_payment_ids lists their earlier ones.
type stockReservation struct {
	Order
	ProductTable string
	ExpiresAt    time.Time
}

// lockReservation returns the product's reservation that paymentID holds or once held.
func lockReservation(tx *gorm.DB, productID, paymentID uuid.UUID) (reservation stockReservation, isFound bool, err error) {
	result := tx.Clauses(database.ForUpdate).
		Where("product_id = ? AND ? = ANY (replaced_payment_ids || payment_id)", productID, paymentID).Limit(1).Find(&reservation)
	return reservation, result.RowsAffected == 1, result.Error
}

// lockReplaceableReservation is lockReservation for a reservation whose payment is not in progress. paymentID may be nil.
func lockReplaceableReservation(tx *gorm.DB, productID uuid.UUID, paymentID *uuid.UUID) (stockReservation, bool, error) {
	if paymentID == nil {
		return stockReservation{}, false, nil
	}
	reservation, isFound, err := lockReservation(tx, productID, *paymentID)
	if !isFound {
		return stockReservation{}, false, err
	}
	payment, err := database.TakeRow[payments.Payment](tx.Where("id = ?", reservation.PaymentID), "payment")
	return reservation, !payment.IsInProgress(), err
}

// deleteReservation returns the units that it deleted, so two racing callers release them once.
func deleteReservation(tx *gorm.DB, paymentID uuid.UUID) (unitCount int, err error) {
	err = tx.Raw("DELETE FROM stock_reservations WHERE payment_id = ? RETURNING quantity", paymentID).Scan(&unitCount).Error
	return unitCount, err
}
