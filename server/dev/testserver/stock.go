package testserver

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// StockDifference is a stock whose counts differ from the sums over its placed orders and its reservations.
type StockDifference struct {
	ID                         uuid.UUID
	Sold, ExpectedSold         int
	Reserved, ExpectedReserved int
}

// ListStockDifferences recounts every stock of the event.
func (f EventFixture) ListStockDifferences() (differences []StockDifference) {
	f.tb.Helper()
	require.NoError(f.tb, f.DB.Raw(`
		SELECT id, sold, expected_sold, reserved, expected_reserved FROM stocks, LATERAL (SELECT
			(SELECT coalesce(sum(order_lines.quantity - refunded_count), 0) FROM order_lines JOIN orders ON orders.id = order_id
			 WHERE stock_id = stocks.id AND placed_at IS NOT NULL)
			+ (SELECT coalesce(sum(discount_use_count), 0) FROM orders WHERE discount_id = stocks.id AND placed_at IS NOT NULL) AS expected_sold,
			(SELECT coalesce(sum((units ->> stocks.id::text)::integer), 0) FROM stock_reservations) AS expected_reserved
		) AS recount
		WHERE event_id = ? AND (sold <> expected_sold OR reserved <> expected_reserved)`, f.Event.ID).Scan(&differences).Error)
	return differences
}
