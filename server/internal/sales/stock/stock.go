// Package stock reserves and sells the units of a product: a ticket tier or a registry item.
//
// Every buyer of a product contends for its row, so a transaction calls these methods last.
// They lock reservations before the product, which keeps the lock order the same everywhere.
package stock

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/payments"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
)

// ReservationDuration outlasts a bank transfer, which can take 30 minutes.
const ReservationDuration = 35 * time.Minute

// Order is the units of one product that one payment buys.
type Order struct {
	PaymentID uuid.UUID
	ProductID uuid.UUID
	Quantity  int
}

// Inventory changes the Counts of the rows of ProductTable, on behalf of the package that owns that table.
type Inventory struct {
	DB           *gorm.DB
	Clock        clock.Clock
	ProductTable string
}

// ReserveUnits reserves the units of order, or refuses with the code "sold_out". The order takes over the
// reservation of previousPaymentID, which only its buyer knows, unless that payment's money is on its way.
func (i Inventory) ReserveUnits(tx *gorm.DB, order Order, previousPaymentID *uuid.UUID) error {
	previous, isReplaceable, err := lockReplaceableReservation(tx, order.ProductID, previousPaymentID)
	if err != nil {
		return err
	}
	expiresAt := i.Clock.Now().Add(ReservationDuration)
	if !isReplaceable {
		if err := tx.Create(&stockReservation{Order: order, ProductTable: i.ProductTable, ExpiresAt: expiresAt}).Error; err != nil {
			return err
		}
		return i.adjustCounts(tx, order, 0, order.Quantity)
	}
	// The row is updated in place, so a concurrent confirmation of a replaced payment still finds it.
	err = tx.Model(&stockReservation{}).Where("payment_id = ?", previous.PaymentID).Updates(map[string]any{
		"payment_id": order.PaymentID, "quantity": order.Quantity, "expires_at": expiresAt,
		"replaced_payment_ids": gorm.Expr("array_append(replaced_payment_ids, payment_id)"),
	}).Error
	if err != nil {
		return err
	}
	return i.adjustCounts(tx, order, 0, order.Quantity-previous.Quantity)
}

// SellUnits moves the units of order from reserved to sold. An order without its reservation takes
// unreserved stock, then the reservation of the checkout that replaced it, or is refused with the code "sold_out".
func (i Inventory) SellUnits(tx *gorm.DB, order Order) error {
	releasedCount, err := deleteReservation(tx, order.PaymentID)
	if err != nil {
		return err
	}
	if releasedCount > 0 {
		return i.adjustCounts(tx, order, order.Quantity, -releasedCount)
	}

	replacement, isReplaced, err := lockReservation(tx, order.ProductID, order.PaymentID)
	if err != nil {
		return err
	}
	err = i.adjustCounts(tx, order, order.Quantity, 0)
	if needsReplacement := isReplaced && errors.Is(err, payments.ErrSoldOut); !needsReplacement {
		return err
	}
	if err := i.adjustCounts(tx, order, order.Quantity, -replacement.Quantity); err != nil {
		return err
	}
	_, err = deleteReservation(tx, replacement.PaymentID)
	return err
}

// ReleaseUnits ends the reservation of order, if it still has one.
func (i Inventory) ReleaseUnits(tx *gorm.DB, order Order) error {
	releasedCount, err := deleteReservation(tx, order.PaymentID)
	if err != nil {
		return err
	}
	return i.adjustCounts(tx, order, 0, -releasedCount)
}

// RestockUnits returns unitCount sold units of order to sale.
func (i Inventory) RestockUnits(tx *gorm.DB, order Order, unitCount int) error {
	return i.adjustCounts(tx, order, -unitCount, 0)
}

// ReclaimUnits sells up to unitCount restocked units to order again, and returns how many were still available.
func (i Inventory) ReclaimUnits(tx *gorm.DB, order Order, unitCount int) (reclaimedCount int, err error) {
	counts, err := database.TakeRow[Counts](tx.Table(i.ProductTable).Clauses(database.ForUpdate).Where("id = ?", order.ProductID), "item")
	if err != nil {
		return 0, err
	}
	reclaimedCount = min(unitCount, counts.CountAvailable())
	return reclaimedCount, i.adjustCounts(tx, order, reclaimedCount, 0)
}

// NewSoldOutError refuses an order for more than availableCount units of a product. It wraps payments.ErrSoldOut.
func NewSoldOutError(counts Counts, availableCount int) error {
	appError := apperror.Conflict("sold_out", "Sold out")
	if availableCount > 0 {
		appError.Message = fmt.Sprintf("Only %d left. Choose a smaller quantity.", availableCount)
	} else if counts.Sold < counts.Quantity {
		appError.Message = fmt.Sprintf(
			"The last ones are in other checkouts. Any that aren’t paid for come back within %.0f minutes.", ReservationDuration.Minutes())
	}
	appError.Cause = payments.ErrSoldOut
	return appError
}

// adjustCounts applies both deltas in one conditional UPDATE, so concurrent buyers cannot exceed the quantity.
func (i Inventory) adjustCounts(tx *gorm.DB, order Order, soldDelta, reservedDelta int) error {
	neededCount := soldDelta + reservedDelta
	update := tx.Table(i.ProductTable).
		Where("id = ? AND sold + reserved + ? <= quantity", order.ProductID, neededCount).
		Updates(map[string]any{"sold": gorm.Expr("sold + ?", soldDelta), "reserved": gorm.Expr("reserved + ?", reservedDelta)})
	if update.Error != nil {
		return update.Error
	}
	if update.RowsAffected == 1 {
		return nil
	}

	counts, err := database.TakeRow[Counts](tx.Table(i.ProductTable).Where("id = ?", order.ProductID), "item")
	if err != nil {
		return err
	}
	// Units released since the UPDATE must not make the message offer the quantity that was refused.
	missingCount := max(neededCount-counts.CountAvailable(), 1)
	return NewSoldOutError(counts, order.Quantity-missingCount)
}

// ReleaseExpiredReservations returns the units of expired reservations to sale.
func (i Inventory) ReleaseExpiredReservations(ctx context.Context) error {
	var expired []stockReservation
	err := i.DB.WithContext(ctx).Where("product_table = ? AND expires_at <= ?", i.ProductTable, i.Clock.Now()).Find(&expired).Error
	if err != nil {
		return err
	}
	for _, reservation := range expired {
		err := database.RunTransaction(ctx, i.DB, func(tx *gorm.DB) error { return i.ReleaseUnits(tx, reservation.Order) })
		if err != nil {
			return err
		}
	}
	return nil
}
