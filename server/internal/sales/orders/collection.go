package orders

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const firstOrderNumber = 1001

// AssignNumber gives an order the next number of its event, which a buyer can quote at collection.
// The caller holds payments.LockRefunds.
func AssignNumber(tx *gorm.DB, order Order) error {
	err := tx.Exec("UPDATE orders SET number = (SELECT coalesce(max(number) + 1, ?) FROM orders WHERE event_id = ?) WHERE id = ?",
		firstOrderNumber, order.EventID, order.ID).Error
	if err != nil {
		return fmt.Errorf("number order %s: %w", order.ID, err)
	}
	return nil
}

// SetCollectedAt stores when an order was handed over, or nil to undo that. A cancellation refunds no collected order.
func SetCollectedAt(tx *gorm.DB, orderID uuid.UUID, collectedAt *time.Time) error {
	if err := tx.Exec("UPDATE orders SET collected_at = ? WHERE id = ?", collectedAt, orderID).Error; err != nil {
		return fmt.Errorf("set collected_at of order %s: %w", orderID, err)
	}
	return nil
}
