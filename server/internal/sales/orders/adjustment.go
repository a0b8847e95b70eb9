package orders

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/payments"
	"ariya/internal/sales/stock"
)

// ApplyRemainder stores what refunds and disputes have left of a fulfilled payment, and returns its order.
// The order keeps its units, and so owes the difference unless the caller runs KeepPaidUnits.
func ApplyRemainder(tx *gorm.DB, payment payments.Payment, remainder payments.Remainder) (Order, error) {
	var updated Payment
	err := tx.Raw("UPDATE order_payments SET kept_kobo = ?, disputed_kobo = ? WHERE payment_id = ? RETURNING order_id",
		remainder.PaidKobo, remainder.PaidKobo-remainder.UndisputedKobo, payment.ID).Scan(&updated).Error
	if err != nil {
		return Order{}, fmt.Errorf("store remainder of payment %s: %w", payment.ProviderRef, err)
	}
	return updateTotals(tx, updated.OrderID)
}

// Unit is one unit of a line, as KeepPaidUnits reads and changes it.
type Unit struct {
	PriceKobo int64
	// IsDeliverable is false for a unit that its buyer cannot have, whatever they have paid.
	IsDeliverable bool
	IsSold        bool
	// IsDisputed marks a sold unit that only disputed money pays for.
	IsDisputed bool
}

// ListUnits returns the units of a line whose units are interchangeable.
func (l Line) ListUnits() []Unit {
	units := make([]Unit, l.Quantity)
	for index := range units {
		units[index] = Unit{PriceKobo: l.ComputeUnitKobo(index), IsDeliverable: true, IsSold: index < l.CountKept()}
	}
	return units
}

// KeepPaidUnits restocks each of units whose whole price is returned, the last ones first, and sells it again if
// its money comes back while stock remains. order has one line. It updates units, and returns the price of the sold ones.
func KeepPaidUnits(tx *gorm.DB, order Order, units []Unit) (deliveredKobo int64, err error) {
	for index := range units {
		unit := &units[index]
		if err := setUnitSold(tx, order.ID, order.Lines[0].StockID, unit, unit.IsDeliverable && deliveredKobo < order.sumKeptKobo()); err != nil {
			return 0, fmt.Errorf("adjust unit %d of order %s: %w", index, order.ID, err)
		}
		unit.IsDisputed = unit.IsSold && deliveredKobo >= order.PaidKobo
		if unit.IsSold {
			deliveredKobo += unit.PriceKobo
		}
	}
	_, err = updateTotals(tx, order.ID)
	return deliveredKobo, err
}

// setUnitSold leaves unit unsold when another buyer has taken its stock.
func setUnitSold(tx *gorm.DB, orderID, stockID uuid.UUID, unit *Unit, isSold bool) error {
	if unit.IsSold == isSold {
		return nil
	}
	change, returnedCount := stock.Change{Restock: stock.Units{stockID: 1}}, 1
	if isSold {
		change, returnedCount = stock.Change{Sell: stock.Units{stockID: 1}}, -1
	}
	if err := stock.ApplyChange(tx, change); errors.Is(err, payments.ErrSoldOut) {
		return nil
	} else if err != nil {
		return err
	}
	unit.IsSold = isSold
	return recordReturn(tx, orderID, Return{StockID: stockID, UnitCount: returnedCount, TotalKobo: int64(returnedCount) * unit.PriceKobo})
}
