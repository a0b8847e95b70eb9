package apiclient

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
)

// FindOrderCheckpoint returns nil for an event without shop orders.
func (c Client) FindOrderCheckpoint(event api.Event) *api.OrderCheckpoint {
	c.reporter.Helper()
	return Decode[api.CheckpointPage](c.Get(BuildEventPath(event, "/checkpoints"))).OrderCheckpoint
}

// BuildOrderScan returns the hand-over of a whole order.
func BuildOrderScan(orderID, checkpointID uuid.UUID, scannedAt time.Time) api.ScanUpload {
	return api.ScanUpload{ID: uuid.New(), OrderID: &orderID, CheckpointID: &checkpointID, ScannedAt: scannedAt}
}

// GetScannerOrders returns the first page of a scanner's orders.
func (a Account) GetScannerOrders(event api.Event) api.ScannerOrderList {
	a.reporter.Helper()
	return Decode[api.ScannerOrderList](a.Get(BuildEventPath(event, "/scanner-orders")))
}

// GetScannerOrdersAfter returns the page that follows previous.
func (a Account) GetScannerOrdersAfter(event api.Event, previous api.ScannerOrderList) api.ScannerOrderList {
	a.reporter.Helper()
	path := fmt.Sprintf("/scanner-orders?afterVersion=%d&afterGuestVersion=%d", previous.Version, previous.GuestVersion)
	return Decode[api.ScannerOrderList](a.Get(BuildEventPath(event, path)))
}

// ListCollectionConflicts returns the first page of an event's flagged orders.
func (a Account) ListCollectionConflicts(event api.Event) []api.CollectionConflict {
	a.reporter.Helper()
	return Decode[api.CollectionConflictPage](a.Get(BuildEventPath(event, "/collection-conflicts"))).Items
}

// DismissCollectionConflict dismisses the scanIDs of an order.
func (a Account) DismissCollectionConflict(order api.ShopOrder, scanIDs ...uuid.UUID) {
	a.reporter.Helper()
	a.Put(fmt.Sprintf("/events/%s/collection-conflicts/%s/dismissal", order.EventID, order.ID), JSON{"scanIds": scanIDs}).RequireSuccess()
}

// ReplaceCollectionCode gives an order a new code, once for each idempotencyKey.
func (a Account) ReplaceCollectionCode(order api.ShopOrder, idempotencyKey uuid.UUID) {
	a.reporter.Helper()
	a.WithHeader("Idempotency-Key", idempotencyKey.String()).Post(BuildShopOrderPath(order, "/collection-code"), nil).RequireSuccess()
}
