// Package stock reserves and sells the units of a product: a ticket tier or a registry item.
//
// Every buyer of a product contends for its row, so a transaction calls these methods last.
// They lock reservations before the product, which keeps the lock order the same everywhere.
package stock

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/apperror"
	"ariya/internal/database"
	"ariya/internal/infra"
)

const reservationDuration = 35 * time.Minute

type stockReservation struct {
	PaymentID    uuid.UUID `gorm:"primaryKey"`
	ProductTable string
	ProductID    uuid.UUID
	Quantity     int
	ExpiresAt    time.Time
}

// Order is the units of one product that one payment buys.
type Order struct {
	PaymentID uuid.UUID
	ProductID uuid.UUID
	Quantity  int
}

// Inventory changes the Counts of the rows of one table.
type Inventory struct {
	*infra.Resources
	productTable string
}

// NewInventory creates the inventory of productTable and registers its expiry sweep.
func NewInventory(resources *infra.Resources, productTable string) *Inventory {
	inventory := &Inventory{Resources: resources, productTable: productTable}
	resources.Jobs.RegisterSweep("stock:expire:"+productTable, inventory.releaseExpiredReservations)
	return inventory
}

// ReserveUnits reserves the units of order, or refuses with the code "sold_out". In the same
// statement it releases the product's reservations that belong to replacedPaymentIDs.
func (i *Inventory) ReserveUnits(tx *gorm.DB, order Order, replacedPaymentIDs ...uuid.UUID) error {
	releasedCount, err := deleteReservations(tx, order.ProductID, replacedPaymentIDs)
	if err != nil {
		return err
	}
	reservation := stockReservation{
		PaymentID: order.PaymentID, ProductTable: i.productTable, ProductID: order.ProductID,
		Quantity: order.Quantity, ExpiresAt: i.Clock.Now().Add(reservationDuration),
	}
	if err := tx.Create(&reservation).Error; err != nil {
		return err
	}
	hasStock, err := i.adjustCounts(tx, order.ProductID, 0, order.Quantity-releasedCount)
	if err != nil || hasStock {
		return err
	}
	counts, err := database.TakeRow[Counts](tx.Table(i.productTable).Where("id = ?", order.ProductID), "item")
	if err != nil {
		return err
	}
	return NewSoldOutError(counts.CountAvailable() + releasedCount)
}

// SellUnits moves the units of order from reserved to sold. An order whose reservation has ended
// takes unreserved stock, and hasStock is false when there is not enough of it.
func (i *Inventory) SellUnits(tx *gorm.DB, order Order) (hasStock bool, err error) {
	releasedCount, err := deleteReservations(tx, order.ProductID, []uuid.UUID{order.PaymentID})
	if err != nil {
		return false, err
	}
	return i.adjustCounts(tx, order.ProductID, order.Quantity, -releasedCount)
}

// ReleaseReservations ends the reservations that paymentIDs still hold on a product.
func (i *Inventory) ReleaseReservations(tx *gorm.DB, productID uuid.UUID, paymentIDs ...uuid.UUID) error {
	releasedCount, err := deleteReservations(tx, productID, paymentIDs)
	if err != nil {
		return err
	}
	_, err = i.adjustCounts(tx, productID, 0, -releasedCount)
	return err
}

// RestockUnits returns unitCount sold units to sale.
func (i *Inventory) RestockUnits(tx *gorm.DB, productID uuid.UUID, unitCount int) error {
	_, err := i.adjustCounts(tx, productID, -unitCount, 0)
	return err
}

// NewSoldOutError refuses an order for more than availableCount units.
func NewSoldOutError(availableCount int) error {
	if availableCount > 0 {
		return apperror.Conflict("sold_out", fmt.Sprintf("Only %d left. Choose a smaller quantity.", availableCount))
	}
	return apperror.Conflict("sold_out", "Sold out")
}

// adjustCounts applies both deltas, unless the result would exceed the product's quantity.
func (i *Inventory) adjustCounts(tx *gorm.DB, productID uuid.UUID, soldDelta, reservedDelta int) (hasStock bool, err error) {
	result := tx.Table(i.productTable).
		Where("id = ? AND sold + reserved + ? <= quantity", productID, soldDelta+reservedDelta).
		Updates(map[string]any{"sold": gorm.Expr("sold + ?", soldDelta), "reserved": gorm.Expr("reserved + ?", reservedDelta)})
	return result.RowsAffected == 1, result.Error
}

// deleteReservations returns the units that it deleted, so two racing callers release them once.
func deleteReservations(tx *gorm.DB, productID uuid.UUID, paymentIDs []uuid.UUID) (unitCount int, err error) {
	if len(paymentIDs) == 0 {
		return 0, nil
	}
	err = tx.Raw(`
		WITH deleted AS (DELETE FROM stock_reservations WHERE product_id = ? AND payment_id IN ? RETURNING quantity)
		SELECT coalesce(sum(quantity), 0) FROM deleted`, productID, paymentIDs).Scan(&unitCount).Error
	return unitCount, err
}

func (i *Inventory) releaseExpiredReservations(ctx context.Context) error {
	var expired []stockReservation
	err := i.DB.WithContext(ctx).Where("product_table = ? AND expires_at <= ?", i.productTable, i.Clock.Now()).Find(&expired).Error
	if err != nil {
		return err
	}
	for _, reservation := range expired {
		err := i.RunTransaction(ctx, func(tx *gorm.DB) error {
			return i.ReleaseReservations(tx, reservation.ProductID, reservation.PaymentID)
		})
		if err != nil {
			return err
		}
	}
	return nil
}
