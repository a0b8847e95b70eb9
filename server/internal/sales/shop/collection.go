package shop

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/audit"
	"ariya/internal/core/events"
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
		if err := SetCollection(tx, order, new(s.Clock.Now()), &access.User.ID); err != nil {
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
		if err := SetCollection(tx, order, nil, nil); err != nil {
			return err
		}
		return s.recordAction(tx, order, audit.ActionUndoCollection, 0)
	})
}

// SetCollection stores when and by whom an order from LockOrder was handed over. Both are nil to undo that.
func SetCollection(tx *gorm.DB, order Order, collectedAt *time.Time, userID *uuid.UUID) error {
	if err := tx.Model(&order.Links).Update("collected_by", userID).Error; err != nil {
		return fmt.Errorf("set collected_by of order %s: %w", order.ID, err)
	}
	return orders.SetCollectedAt(tx, order.ID, collectedAt)
}
