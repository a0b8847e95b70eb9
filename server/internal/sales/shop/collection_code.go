package shop

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/audit"
	"ariya/internal/core/events"
	"ariya/internal/platform/idempotency"
	"ariya/internal/sales/orders"
)

// collectionCodePrefix is covered by the MAC, so a collection code and a pass code cannot be converted into each other.
const collectionCodePrefix = "order:"

// BuildCollectionCode returns the content of the order's QR code, or "" when it has nothing to collect.
// testdata/pass-codes.json tests it against the app.
func (o Order) BuildCollectionCode() string {
	if o.Status == orders.StatusPending || o.Status == orders.StatusCancelled {
		return ""
	}
	return o.signCollectionCode()
}

func (o Order) signCollectionCode() string {
	return guests.SignCode(o.EventSecret, fmt.Sprintf("%s%s.%d", collectionCodePrefix, o.ID, o.CodeVersion))
}

// ReplaceCollectionCode revokes an order's collection code and link. The buyer's own link stays, and shows the new code.
func (s *Service) ReplaceCollectionCode(ctx context.Context, event events.Event, orderID, idempotencyKey uuid.UUID) error {
	request := idempotency.Request{Scope: "collection-codes:" + event.ID.String(), Key: idempotencyKey, Body: orderID}
	return s.changeOrderOnce(ctx, event.ID, orderID, request, func(tx *gorm.DB, order Order) error {
		if order.Status == orders.StatusCancelled {
			return errOrderCancelled
		}
		if err := event.CheckAction(api.EventActionSettleOrders); err != nil {
			return err
		}
		if err := tx.Exec("UPDATE shop_orders SET code_version = code_version + 1 WHERE order_id = ?", order.ID).Error; err != nil {
			return fmt.Errorf("replace collection code of order %s: %w", order.ID, err)
		}
		if err := orders.AnnounceChange(tx, order.ID); err != nil {
			return err
		}
		return s.recordAction(tx, order, audit.ActionReplaceOrderCode, 0)
	})
}
