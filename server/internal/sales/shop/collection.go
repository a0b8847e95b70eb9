package shop

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/core/audit"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/database"
	"ariya/internal/sales/orders"
)

// MarkCollected records that the caller has handed an order over, even if it owes. A collected order keeps its first time.
func (s *Service) MarkCollected(ctx context.Context, access events.Access, orderID uuid.UUID) error {
	return s.changeOrder(ctx, access.Event.ID, orderID, func(tx *gorm.DB, order Order) error {
		if order.CollectedAt != nil {
			return nil
		}
		if order.Status == orders.StatusCancelled {
			return errOrderCancelled
		}
		if err := access.Event.CheckAction(api.EventActionSettleOrders); err != nil {
			return err
		}
		if err := s.Checkins.RecordCollection(tx, order.EventID, order.ID, access.User.ID); err != nil {
			return err
		}
		return s.recordAction(tx, order, audit.ActionMarkCollected, 0)
	})
}

// UndoCollection is refused once the event is cancelled, because the order would then be refunded.
func (s *Service) UndoCollection(ctx context.Context, event events.Event, orderID uuid.UUID) error {
	return s.changeOrder(ctx, event.ID, orderID, func(tx *gorm.DB, order Order) error {
		if order.CollectedAt == nil {
			return nil
		}
		if err := event.CheckAction(api.EventActionSettleOrders); err != nil {
			return err
		}
		if err := s.Checkins.VoidCollection(tx, event, order.ID); err != nil {
			return err
		}
		return s.recordAction(tx, order, audit.ActionUndoCollection, 0)
	})
}

// numberOrder makes a placed order collectable: it gets its number, and its event the order checkpoint.
func numberOrder(tx *gorm.DB, order orders.Order) error {
	if err := checkins.AddOrderCheckpoint(tx, order.EventID); err != nil {
		return err
	}
	return orders.AssignNumber(tx, order)
}

// LockScannedOrders implements checkins.OrderLocker.
func LockScannedOrders(tx *gorm.DB, eventID uuid.UUID, orderIDs []uuid.UUID) ([]checkins.OrderState, error) {
	if err := payments.LockRefunds(tx, eventID); err != nil {
		return nil, err
	}
	var rows []orders.Order
	err := tx.Select("id", "status", "unit_count").
		Where("event_id = ? AND number IS NOT NULL AND id = ANY(?::uuid[])", eventID, database.FormatUUIDArray(orderIDs)).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read %d scanned orders of event %s: %w", len(orderIDs), eventID, err)
	}
	return database.MapRows(rows, func(order orders.Order) checkins.OrderState {
		return checkins.OrderState{ID: order.ID, Status: toScannerStatus(order.Status), UnitCount: order.UnitCount}
	}), nil
}

// SaveCollections implements checkins.CollectionSaver.
func SaveCollections(tx *gorm.DB, collections []checkins.Collection) error {
	timeByOrderID, userIDByOrderID := map[uuid.UUID]*time.Time{}, map[uuid.UUID]*uuid.UUID{}
	for _, collection := range collections {
		timeByOrderID[collection.OrderID], userIDByOrderID[collection.OrderID] = collection.CollectedAt, collection.CollectedBy
	}
	userIDsJSON, err := json.Marshal(userIDByOrderID)
	if err != nil {
		return err
	}
	err = tx.Exec("UPDATE shop_orders SET collected_by = (?::jsonb ->> order_id::text)::uuid WHERE order_id = ANY(?::uuid[])",
		string(userIDsJSON), database.FormatUUIDArray(slices.Collect(maps.Keys(userIDByOrderID)))).Error
	if err != nil {
		return fmt.Errorf("set collected_by of %d orders: %w", len(collections), err)
	}
	return orders.SetCollectionTimes(tx, timeByOrderID)
}
