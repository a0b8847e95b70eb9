package orders

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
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

// SetCollectionTimes stores when each order was handed over, or nil to undo that. A cancellation refunds no collected order.
func SetCollectionTimes(tx *gorm.DB, timeByOrderID map[uuid.UUID]*time.Time) error {
	timesJSON, err := json.Marshal(timeByOrderID)
	if err != nil {
		return err
	}
	err = tx.Exec("UPDATE orders SET collected_at = (?::jsonb ->> id::text)::timestamptz WHERE id = ANY(?::uuid[])",
		string(timesJSON), database.FormatUUIDArray(slices.Collect(maps.Keys(timeByOrderID)))).Error
	if err != nil {
		return fmt.Errorf("set collected_at of %d orders: %w", len(timeByOrderID), err)
	}
	return nil
}

// AnnounceChange runs the triggers of an order for a change that another table stores, so that screens and scanners reload it.
func AnnounceChange(tx *gorm.DB, orderID uuid.UUID) error {
	if err := tx.Exec("UPDATE orders SET collected_at = collected_at WHERE id = ?", orderID).Error; err != nil {
		return fmt.Errorf("announce change of order %s: %w", orderID, err)
	}
	return nil
}
