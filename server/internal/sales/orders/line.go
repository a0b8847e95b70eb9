package orders

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

// Line is the units of one stock in an order. Its JSON names are the columns of order_lines.
type Line struct {
	OrderID   uuid.UUID `json:"order_id"`
	StockID   uuid.UUID `json:"stock_id"`
	LineIndex int       `json:"line_index"`
	// Name, VariantName and UnitPriceKobo are those at checkout.
	Name          string `json:"name"`
	VariantName   string `json:"variant_name"`
	UnitPriceKobo int64  `json:"unit_price_kobo"`
	Quantity      int    `json:"quantity"`
	// DiscountKobo is taken off the whole line.
	DiscountKobo int64 `json:"discount_kobo"`
	// RefundedCount units have returned to stock. RefundedKobo is their price after the discount.
	RefundedCount int   `json:"refunded_count"`
	RefundedKobo  int64 `json:"refunded_kobo"`
}

// CountKept returns the units that are not refunded.
func (l Line) CountKept() int {
	return l.Quantity - l.RefundedCount
}

// ComputeTotalKobo returns the price of the line at checkout, after its discount.
func (l Line) ComputeTotalKobo() int64 {
	return l.UnitPriceKobo*int64(l.Quantity) - l.DiscountKobo
}

// ComputeUnitKobo returns the share of ComputeTotalKobo of the unit at unitIndex. The first units take the odd kobo.
func (l Line) ComputeUnitKobo(unitIndex int) int64 {
	totalKobo, quantity := l.ComputeTotalKobo(), int64(l.Quantity)
	if int64(unitIndex) < totalKobo%quantity {
		return totalKobo/quantity + 1
	}
	return totalKobo / quantity
}

// FormatName returns a name like "Cord lace (Indigo)".
func (l Line) FormatName() string {
	if l.VariantName == "" {
		return l.Name
	}
	return l.Name + " (" + l.VariantName + ")"
}

// DescribeLines returns a text like "2 × Cord lace (Indigo), 1 × Gele".
func DescribeLines(lines []Line) string {
	describeLine := func(line Line) string { return fmt.Sprintf("%d × %s", line.Quantity, line.FormatName()) }
	return strings.Join(database.MapRows(lines, describeLine), ", ")
}

// Return is units of one line that go back to stock.
type Return struct {
	StockID   uuid.UUID
	UnitCount int
	// TotalKobo is their price after the discount.
	TotalKobo int64
}

// BuildReturn returns the last unitCount of the kept units, for a line whose units are interchangeable.
func (l Line) BuildReturn(unitCount int) Return {
	result := Return{StockID: l.StockID, UnitCount: unitCount}
	for unitIndex := l.CountKept() - unitCount; unitIndex < l.CountKept(); unitIndex++ {
		result.TotalKobo += l.ComputeUnitKobo(unitIndex)
	}
	return result
}

// recordReturn adds returned to the refunded units of its line. Negative values take units back.
func recordReturn(tx *gorm.DB, orderID uuid.UUID, returned Return) error {
	return tx.Exec("UPDATE order_lines SET refunded_count = refunded_count + ?, refunded_kobo = refunded_kobo + ? WHERE order_id = ? AND stock_id = ?",
		returned.UnitCount, returned.TotalKobo, orderID, returned.StockID).Error
}
