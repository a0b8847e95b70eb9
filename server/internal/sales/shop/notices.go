package shop

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/database"
	"ariya/internal/sales/orders"
)

const (
	// NoticeTaskName is the job of SendOrderNotices.
	NoticeTaskName = "shop:send-notices"
	// collectionNoticeDelay lets a host finish editing, so that buyers get one message.
	collectionNoticeDelay = 10 * time.Minute
)

type noticeKind string

const (
	noticePlaced         noticeKind = "placed"
	noticeBalance        noticeKind = "balance"
	noticeCollection     noticeKind = "collection"
	noticeEventCancelled noticeKind = "event_cancelled"
)

// orderNotice is a message that a buyer is owed. Its text is composed from the order as it is when the notice is sent.
type orderNotice struct {
	OrderID uuid.UUID  `gorm:"primaryKey"`
	Kind    noticeKind `gorm:"primaryKey"`
	DueAt   time.Time
	// KnownCollection is the describeCollection that the buyer has, for a noticeCollection.
	KnownCollection string
}

// storeNotices only moves the DueAt of a notice that an order already has.
func storeNotices(tx *gorm.DB, notices ...orderNotice) error {
	if len(notices) == 0 {
		return nil
	}
	onConflict := clause.OnConflict{Columns: []clause.Column{{Name: "order_id"}, {Name: "kind"}}, DoUpdates: clause.AssignmentColumns([]string{"due_at"})}
	if err := tx.Clauses(onConflict).Create(&notices).Error; err != nil {
		return fmt.Errorf("store %d order notices of kind %s: %w", len(notices), notices[0].Kind, err)
	}
	return nil
}

// queueNotice sends a notice after tx commits. A payment's transaction must not lock the SMS budget, which every event shares.
func (s *Service) queueNotice(tx *gorm.DB, orderID uuid.UUID, kind noticeKind) error {
	database.RunAfterCommit(tx, func() { s.Jobs.EnqueueTask(NoticeTaskName, orderID) })
	return storeNotices(tx, orderNotice{OrderID: orderID, Kind: kind, DueAt: s.Clock.Now()})
}

// queueCollectionNotices runs before changes are applied to current. It reads every uncollected order, so it does not share
// the edit's transaction, whose locks buyers need. If the edit fails, the details stay the same and no message is sent.
func (s *Service) queueCollectionNotices(ctx context.Context, eventID uuid.UUID, current Terms, changes termChanges) error {
	if !changes.altersCollection(current) {
		return nil
	}
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		var uncollected []Order
		err := SelectPlacedOrders(tx, eventID).Where("orders.status IN ('owing', 'paid') AND orders.collected_at IS NULL").Order("orders.id").Find(&uncollected).Error
		if err != nil {
			return fmt.Errorf("list uncollected orders of event %s: %w", eventID, err)
		}
		describe, err := newCollectionDescriber(tx, eventID)
		if err != nil {
			return err
		}
		return storeNotices(tx, database.MapRows(uncollected, func(order Order) orderNotice {
			return orderNotice{OrderID: order.ID, Kind: noticeCollection, DueAt: s.Clock.Now().Add(collectionNoticeDelay), KnownCollection: describe(order)}
		})...)
	})
}

// newCollectionDescriber returns describeCollection for the event's current products and settings.
func newCollectionDescriber(db *gorm.DB, eventID uuid.UUID) (func(Order) string, error) {
	products, err := ListAllProducts(db, eventID)
	if err != nil {
		return nil, err
	}
	settings, err := GetSettings(db, eventID)
	return func(order Order) string { return describeCollection(order, products, settings) }, err
}

// AnnounceCancellation tells the buyers of collected orders that event is cancelled. The other buyers learn of it with their refund.
func AnnounceCancellation(tx *gorm.DB, event events.Event) error {
	err := tx.Exec(`
		INSERT INTO order_notices (order_id, kind, due_at)
		SELECT id, ?, ? FROM orders WHERE event_id = ? AND number IS NOT NULL AND status <> 'cancelled' AND collected_at IS NOT NULL
		ON CONFLICT DO NOTHING`, noticeEventCancelled, event.CancelledAt, event.ID).Error
	if err != nil {
		return fmt.Errorf("queue cancellation notices for the orders of event %s: %w", event.ID, err)
	}
	return nil
}

// SendDueNotices is the sweep of the delayed notices, and of those whose task was lost.
func (s *Service) SendDueNotices(ctx context.Context) error {
	var orderIDs []uuid.UUID
	if err := s.DB.WithContext(ctx).Model(&orderNotice{}).Where("due_at <= ?", s.Clock.Now()).Distinct().Pluck("order_id", &orderIDs).Error; err != nil {
		return fmt.Errorf("list orders with due notices: %w", err)
	}
	failures := database.MapRows(orderIDs, func(orderID uuid.UUID) error { return s.SendOrderNotices(ctx, orderID) })
	return cmp.Or(ctx.Err(), errors.Join(failures...))
}

// SendOrderNotices replaces the due notices of an order with messages.
func (s *Service) SendOrderNotices(ctx context.Context, orderID uuid.UUID) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		var notices []orderNotice
		if err := tx.Raw("DELETE FROM order_notices WHERE order_id = ? AND due_at <= ? RETURNING *", orderID, s.Clock.Now()).Scan(&notices).Error; err != nil {
			return fmt.Errorf("claim notices of order %s: %w", orderID, err)
		}
		if len(notices) == 0 {
			return nil
		}
		// A confirmation already states the balance.
		if slices.ContainsFunc(notices, func(notice orderNotice) bool { return notice.Kind == noticePlaced }) {
			notices = slices.DeleteFunc(notices, func(notice orderNotice) bool { return notice.Kind == noticeBalance })
		}
		order, err := getOrderByID(tx, orderID)
		if err != nil {
			return err
		}
		event, err := s.Events.GetEvent(tx, order.EventID)
		if err != nil {
			return err
		}
		for _, notice := range notices {
			if err := s.sendNotice(tx, event, order, notice); err != nil {
				return err
			}
		}
		return nil
	})
}

// sendNotice sends nothing when notice is out of date.
func (s *Service) sendNotice(tx *gorm.DB, event events.Event, order Order, notice orderNotice) error {
	switch {
	case order.Status == orders.StatusCancelled:
		return nil
	case notice.Kind == noticeEventCancelled:
		return s.sendToBuyer(tx, event, order, notify.KindCancellation, composeEventCancellation(order))
	case !event.Allows(api.EventActionSettleOrders):
		return nil
	case notice.Kind == noticePlaced:
		return s.sendToBuyer(tx, event, order, notify.KindOrder, composeConfirmation(order))
	case notice.Kind == noticeBalance:
		return s.sendToBuyer(tx, event, order, notify.KindOrder, composeBalanceUpdate(order))
	}
	describe, err := newCollectionDescriber(tx, event.ID)
	if err != nil {
		return err
	}
	details := describe(order)
	if details == "" || details == notice.KnownCollection || order.CollectedAt != nil {
		return nil
	}
	return s.sendToBuyer(tx, event, order, notify.KindOrder, composeCollectionUpdate(order, details))
}

func (s *Service) sendToBuyer(tx *gorm.DB, event events.Event, order Order, kind notify.Kind, message orderMessage) error {
	if !order.HasContact() {
		return nil
	}
	dispatch := event.NewDispatch(kind)
	dispatch.Route = notify.RouteSMSAndEmail
	_, err := s.Notify.SendMessages(tx, dispatch, s.buildRecipient(event, order, message))
	return err
}
