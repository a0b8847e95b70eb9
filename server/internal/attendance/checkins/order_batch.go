package checkins

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/optional"
)

// collectionRequest is everything that decides the scan of an order.
type collectionRequest struct {
	// order is nil when the code is not one of the event's.
	order       *OrderState
	isEventOpen bool
	isCollected bool
	// unitCount is what the scanner told its checker to hand over.
	unitCount int
}

// decideCollection has a twin of the same name in the app. testdata/collection-decisions.json tests both.
// The goods have left by the time of the upload, so every status but invalid and revoked makes the order collected.
func decideCollection(request collectionRequest) api.ScanStatus {
	switch order := request.order; {
	case order == nil:
		return api.ScanStatusInvalid
	case !request.isEventOpen, order.Status == api.ScannerOrderStatusCancelled:
		return api.ScanStatusRevoked
	case request.isCollected:
		return api.ScanStatusDuplicate
	case request.unitCount > order.UnitCount:
		return api.ScanStatusPartlyRefunded
	case order.Status == api.ScannerOrderStatusOwing:
		return api.ScanStatusOwing
	default:
		return api.ScanStatusCheckedIn
	}
}

func listOrderIDs(uploads []api.ScanUpload) (orderIDs []uuid.UUID) {
	for _, upload := range uploads {
		if upload.OrderID != nil {
			orderIDs = append(orderIDs, *upload.OrderID)
		}
	}
	return orderIDs
}

// getScannedID returns the order of an upload at the order checkpoint, and its guest at any other.
func (b *scanBatch) getScannedID(upload api.ScanUpload) uuid.UUID {
	if b.getCheckpointID(upload) == b.orderCheckpointID {
		return optional.GetOr(upload.OrderID, uuid.Nil)
	}
	return b.getGuestID(upload)
}

// decideOrderScan sets the order, the count and the status of added.
func (b *scanBatch) decideOrderScan(added *scan, orderID uuid.UUID, unitCount *int) {
	order := b.orders.ordersByID[orderID]
	added.Status = decideCollection(collectionRequest{
		order: order, isEventOpen: b.event.WasOpenAt(added.ScannedAt),
		isCollected: len(b.orders.listCountedScans(orderID)) > 0, unitCount: optional.GetOr(unitCount, 0),
	})
	if order != nil {
		added.OrderID, added.AdmittedCount = &orderID, optional.GetOr(unitCount, order.UnitCount)
		b.orders.addScan(added)
	}
}

// canVoidOrderScan reports whether target is a scan of orderID that an undo at voidedAt may void.
// An undo after the event's cancellation must leave the order collected, because it would otherwise be refunded.
func (b *scanBatch) canVoidOrderScan(target *scan, orderID uuid.UUID, voidedAt time.Time) bool {
	isOnlyCountedScan := slices.Equal(b.orders.listCountedScans(orderID), []*scan{target})
	return slices.Contains(b.orders.scansByOrderID[orderID], target) && (b.event.WasOpenAt(voidedAt) || !isOnlyCountedScan)
}
