package shop_test

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// collectionFixture is a shop with a checker and one placed order.
type collectionFixture struct {
	testserver.ShopFixture
	checker      apiclient.Account
	order        api.ShopOrder
	checkpointID uuid.UUID
}

func newCollectionFixture(f testserver.ShopFixture, order api.ShopOrder) collectionFixture {
	return collectionFixture{ShopFixture: f, checker: f.CreateStaff(api.StaffRoleChecker), order: order, checkpointID: f.Host.FindOrderCheckpoint(f.Event).ID}
}

func startCollection(t *testing.T) collectionFixture {
	f := testserver.StartWithShop(t)
	order, _ := f.PayOrder(nil)
	return newCollectionFixture(f, order)
}

func startCollectionOfOwingOrder(t *testing.T) collectionFixture {
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()
	return newCollectionFixture(f, order)
}

// buildScan advances the clock, so each scan is later than the one before it.
func (f collectionFixture) buildScan() api.ScanUpload {
	f.Clock.Advance(time.Minute)
	return apiclient.BuildOrderScan(f.order.ID, f.checkpointID, f.Clock.Now().Add(-time.Second).Truncate(time.Second).UTC())
}

func (f collectionFixture) buildUndo(scan api.ScanUpload) api.ScanUpload {
	scan.VoidedAt = new(f.Clock.Now())
	return scan
}

func (f collectionFixture) uploadScan(scan api.ScanUpload) api.ScanStatus {
	return f.checker.UploadScans(f.Event, scan)[0].Status
}

func (f collectionFixture) collectOrder() api.ScanUpload {
	scan := f.buildScan()
	f.uploadScan(scan)
	return scan
}

func (f collectionFixture) getCollectedAt() *time.Time {
	return f.Host.GetShopOrder(f.order).Order.CollectedAt
}

func TestUnpaidCheckoutHasNoCodeAndAddsNoCheckpoint(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	checkout := f.StartOrder(nil)

	assert.Nil(t, f.Public.GetBuyerOrder(checkout).Order.CollectionCode)
	assert.Nil(t, f.Host.GetScannerList(f.Event, 0).OrderCheckpoint)
}

func TestOrderThatStaffAddBringsTheOrderCheckpointApartFromTheOthers(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Product, 1), nil)

	list := f.Host.GetScannerList(f.Event, 0)
	assert.Equal(t, "Order collection", list.OrderCheckpoint.Name)
	assert.Len(t, list.Checkpoints, 1)
}

func TestOrderCheckpointCannotBeEditedOrRemoved(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	path := apiclient.BuildCheckpointPath(f.Event, f.checkpointID)

	assert.Equal(t, "order_checkpoint", f.Host.Patch(path, apiclient.JSON{"name": "Food"}).RequireError(http.StatusConflict).Code)
	assert.Equal(t, "order_checkpoint", f.Host.Delete(path).RequireError(http.StatusConflict).Code)
}

func TestOrderIsCollectedAtItsEarliestScan(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	earlier := f.buildScan()
	f.collectOrder()

	assert.Equal(t, api.ScanStatusDuplicate, f.uploadScan(earlier))
	assert.Equal(t, &earlier.ScannedAt, f.getCollectedAt())
}

func TestOrderCanBeCollectedAfterTheEvent(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	f.EndEvent()

	assert.Equal(t, api.ScanStatusCheckedIn, f.uploadScan(f.buildScan()))
}

func TestReplayedCollectionCountsOnce(t *testing.T) {
	t.Parallel()
	f := startCollection(t)

	assert.Equal(t, api.ScanStatusCheckedIn, f.uploadScan(f.collectOrder()))
	assert.Empty(t, f.listConflictKinds())
}

func TestOnlyOneOfConcurrentCollectionsIsFirst(t *testing.T) {
	t.Parallel()
	f := startCollection(t)

	actual := make([]api.ScanStatus, 3)
	var uploads sync.WaitGroup
	for index := range actual {
		scan := f.buildScan()
		uploads.Go(func() { actual[index] = f.uploadScan(scan) })
	}
	uploads.Wait()

	assert.ElementsMatch(t, []api.ScanStatus{api.ScanStatusCheckedIn, api.ScanStatusDuplicate, api.ScanStatusDuplicate}, actual)
}

func TestOrdersAndPassesAreValidOnlyAtTheirOwnCheckpoints(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	guest, now := f.AddAcceptedGuest(), f.Clock.Now()

	results := f.checker.UploadScans(f.Event,
		api.ScanUpload{ID: uuid.New(), PassCode: *f.order.CollectionCode, ScannedAt: now},
		apiclient.BuildOrderScan(f.order.ID, f.Event.ID, now),
		apiclient.BuildCheckpointScan(guest, f.checkpointID, now),
		apiclient.BuildScan(guest, now),
		f.buildScan(),
	)

	expected := []api.ScanStatus{api.ScanStatusInvalid, api.ScanStatusInvalid, api.ScanStatusInvalid, api.ScanStatusCheckedIn, api.ScanStatusCheckedIn}
	assert.Equal(t, expected, database.MapRows(results, func(result api.ScanUploadResult) api.ScanStatus { return result.Status }))
}

func TestGuestIDNamesNoOrder(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	scan := f.buildScan()
	scan.GuestID, scan.OrderID = &f.order.ID, nil

	assert.Equal(t, api.ScanStatusInvalid, f.uploadScan(scan))
}

func TestOrderOfAnotherEventIsInvalid(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	otherEvent := f.Host.CreatePublishedEvent(nil)
	otherOrder := f.Host.AddShopOrder(otherEvent, apiclient.BuildBasket(f.Host.CreateProduct(otherEvent, nil), 1), nil)

	assert.Equal(t, api.ScanStatusInvalid, f.uploadScan(apiclient.BuildOrderScan(otherOrder.ID, f.checkpointID, f.Clock.Now())))
}

func TestRelayedCollectionBelongsToItsSigner(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	signingKey, err := hex.DecodeString(f.checker.GetScannerList(f.Event, 0).SigningKey)
	require.NoError(t, err)
	scan, deviceID, mac := f.buildScan(), uuid.New(), hmac.New(sha256.New, signingKey)
	mac.Write(fmt.Appendf(nil, "%s:scan:%s:%s:%d:0:%s", deviceID, scan.ID, f.order.ID, scan.ScannedAt.UnixMilli(), f.checkpointID))
	scan.Signature = new(fmt.Sprintf("%s.%s.%x", f.checker.User.ID, deviceID, mac.Sum(nil)))

	f.Host.UploadScans(f.Event, scan)

	assert.Equal(t, &f.checker.User.DisplayName, f.Host.GetShopOrder(f.order).CollectedByName)
}

func TestPhoneShowsItsCollectionsToTheHost(t *testing.T) {
	t.Parallel()
	f := startCollection(t)

	f.collectOrder()

	device := apiclient.Decode[api.ScannerDevicePage](f.Host.Get(f.BuildPath("/scanner-devices"))).Items[0]
	assert.Equal(t, 1, device.ScanCount)
	assert.Equal(t, new("Order collection"), device.CheckpointName)
}

func TestReplayDoesNotRestoreAnUndoneCollection(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	scan := f.collectOrder()
	f.uploadScan(f.buildUndo(scan))

	f.uploadScan(scan)

	assert.Nil(t, f.getCollectedAt())
}

func TestReplayDoesNotRestoreACollectionThatStaffUndid(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	scan := f.collectOrder()
	f.Host.Delete(apiclient.BuildShopOrderPath(f.order, "/collection")).RequireSuccess()

	f.uploadScan(scan)

	assert.Nil(t, f.getCollectedAt())
}

func TestCheckerCannotUndoAnotherUsersCollection(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	scan := f.buildScan()
	f.Host.UploadScans(f.Event, scan)

	f.uploadScan(f.buildUndo(scan))

	assert.NotNil(t, f.getCollectedAt())
}

func TestUndoAfterTheEventsCancellationLeavesTheOrderCollected(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	scan := f.collectOrder()
	f.CancelEvent()

	f.uploadScan(f.buildUndo(scan))

	assert.NotNil(t, f.getCollectedAt())
}
