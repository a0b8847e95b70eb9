package orders

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/sales/buyers"
	"ariya/internal/sales/stock"
)

// Status is the first of these states that applies to an order. PostgreSQL derives it.
type Status string

// The statuses of an order.
const (
	// StatusPending is a checkout that is unpaid, or whose payment was refused.
	StatusPending Status = "pending"
	// StatusCancelled has no unit left.
	StatusCancelled Status = "cancelled"
	StatusOwing     Status = "owing"
	StatusCollected Status = "collected"
	StatusPaid      Status = "paid"
)

// Order is what one buyer takes from one or more stocks.
type Order struct {
	ID      uuid.UUID
	EventID uuid.UUID
	Kind    api.PaymentKind
	Status  Status
	// Number is set by AssignNumber.
	Number *int
	// Buyer has at most a CompanyName for a registry purchase, whose gift names its giver or is anonymous.
	buyers.Buyer
	// DiscountID is the stock of a discount code. DiscountUseCount of its units are reserved and sold with the lines.
	DiscountID       *uuid.UUID
	DiscountUseCount int
	// UnitCount and TotalKobo leave out the refunded units.
	UnitCount int
	TotalKobo int64
	// PaidKobo leaves out what is refunded, voided or disputed.
	PaidKobo  int64
	CreatedAt time.Time
	// PlacedAt is when the units were sold.
	PlacedAt    *time.Time
	CollectedAt *time.Time
	Lines       []Line `gorm:"->;serializer:json"`
	// Payments are those that were received, oldest first.
	Payments []Payment `gorm:"->;serializer:json"`
}

// LinesSQL reads the Lines of an Order from a row of orders.
const LinesSQL = "(SELECT json_agg(line ORDER BY line.line_index) FROM order_lines AS line WHERE line.order_id = orders.id) AS lines"

// ColumnsSQL reads an Order from a row of orders. PostgreSQL evaluates its subqueries for the rows of one page only.
const ColumnsSQL = "orders.*, " + LinesSQL + `,
	(SELECT json_agg(payment ORDER BY payment.received_at, payment.sequence) FROM order_payments AS payment
	 WHERE payment.order_id = orders.id AND payment.received_at IS NOT NULL) AS payments`

// NewOrder returns an unsaved order of lines, each of which has a different stock.
func NewOrder(eventID uuid.UUID, kind api.PaymentKind, buyer buyers.Buyer, lines ...Line) Order {
	order := Order{ID: uuid.New(), EventID: eventID, Kind: kind, Status: StatusPending, Buyer: buyer, Lines: lines}
	for _, line := range lines {
		order.UnitCount += line.Quantity
		order.TotalKobo += line.ComputeTotalKobo()
	}
	return order
}

// ComputeOwedKobo returns what the buyer still has to pay.
func (o Order) ComputeOwedKobo() int64 {
	return max(o.TotalKobo-o.PaidKobo, 0)
}

// ComputeExcessKobo returns what the buyer has paid beyond the total.
func (o Order) ComputeExcessKobo() int64 {
	return max(o.PaidKobo-o.TotalKobo, 0)
}

// listUnits returns what placing the order takes from each stock.
func (o Order) listUnits() stock.Units {
	units := stock.Units{}
	for _, line := range o.Lines {
		units[line.StockID] = line.Quantity
	}
	if o.DiscountID != nil {
		units[*o.DiscountID] = o.DiscountUseCount
	}
	return units
}

// GetOrder returns an order with its lines and payments.
func GetOrder(db *gorm.DB, orderID uuid.UUID) (Order, error) {
	return database.TakeRow[Order](db.Select(ColumnsSQL).Where("id = ?", orderID), "order")
}

// GetOrderByPayment returns the order that a checkout pays for.
func GetOrderByPayment(db *gorm.DB, paymentID uuid.UUID) (Order, error) {
	return database.TakeRow[Order](db.Select(ColumnsSQL).Where(HasPaymentSQL, paymentID), "order")
}

// HasPaymentSQL is a condition on a row of orders. Its parameter is the id of a checkout's payment.
const HasPaymentSQL = "orders.id = (SELECT order_id FROM order_payments WHERE order_payments.payment_id = ?)"

// insertOrderSQL is one statement, because every checkout runs it.
const insertOrderSQL = `
	WITH new_order AS (
		INSERT INTO orders (id, event_id, kind, buyer_name, buyer_phone, buyer_email, company_name, discount_id, discount_use_count,
		                    unit_count, total_kobo, created_at, placed_at)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
	), new_lines AS (
		INSERT INTO order_lines SELECT * FROM json_populate_recordset(NULL::order_lines, ?::json)
	)
	INSERT INTO order_payments (id, order_id, payment_id, method, amount_kobo)
	SELECT id, order_id, payment_id, method, amount_kobo FROM json_populate_recordset(NULL::order_payments, ?::json)`

// insertOrder stores order, its lines and unpaidCheckouts, which must not be nil.
func (s *Service) insertOrder(tx *gorm.DB, order Order, unpaidCheckouts []Payment) error {
	lines := slices.Clone(order.Lines)
	for index := range lines {
		lines[index].OrderID, lines[index].LineIndex = order.ID, index
	}
	linesJSON, err := json.Marshal(lines)
	if err != nil {
		return err
	}
	checkoutsJSON, err := json.Marshal(unpaidCheckouts)
	if err != nil {
		return err
	}
	err = tx.Exec(insertOrderSQL,
		order.ID, order.EventID, order.Kind, order.BuyerName, order.BuyerPhone, order.BuyerEmail, order.CompanyName, order.DiscountID, order.DiscountUseCount,
		order.UnitCount, order.TotalKobo, s.Clock.Now(), order.PlacedAt, string(linesJSON), string(checkoutsJSON)).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) { // The host has just deleted a stock.
		return apperror.NotFound("item")
	}
	if err != nil {
		return fmt.Errorf("insert %s order %s: %w", order.Kind, order.ID, err)
	}
	return nil
}

// updateTotals sums the lines and payments of an order after a change to them, and returns the order.
func updateTotals(tx *gorm.DB, orderID uuid.UUID) (Order, error) {
	var order Order
	err := tx.Raw(`
		UPDATE orders SET
			(unit_count, total_kobo) = (
				SELECT sum(quantity - refunded_count), sum(unit_price_kobo * quantity - discount_kobo - refunded_kobo)
				FROM order_lines WHERE order_id = orders.id),
			paid_kobo = (SELECT coalesce(sum(kept_kobo - disputed_kobo), 0) FROM order_payments WHERE order_id = orders.id)
		WHERE id = ? RETURNING `+ColumnsSQL, orderID).Scan(&order).Error
	if err != nil {
		return Order{}, fmt.Errorf("update totals of order %s: %w", orderID, err)
	}
	return order, nil
}
