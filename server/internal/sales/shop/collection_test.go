package shop_test

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"net/http"
	"os"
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
	"ariya/internal/sales/orders"
	"ariya/internal/sales/shop"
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

func (f collectionFixture) listConflictKinds() []api.CollectionConflictKind {
	return database.MapRows(f.Host.ListCollectionConflicts(f.Event), func(row api.CollectionConflict) api.CollectionConflictKind { return row.Kind })
}

func TestCollectionCodeMatchesTheSharedVector(t *testing.T) {
	t.Parallel()
	var vector struct {
		Secret, CollectionCode string
		OrderID                uuid.UUID
	}
	content, err := os.ReadFile("../../../testdata/pass-codes.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &vector))
	secret, err := hex.DecodeString(vector.Secret)
	require.NoError(t, err)

	order := shop.Order{Order: orders.Order{ID: vector.OrderID, Status: orders.StatusPaid}, EventSecret: secret}

	assert.Equal(t, vector.CollectionCode, order.BuildCollectionCode())
}

func TestBuyerAndStaffGetTheCodeThatAScannersSecretVerifies(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	secret, err := hex.DecodeString(f.checker.GetScannerList(f.Event, 0).EventSecret)
	require.NoError(t, err)

	expected := shop.Order{Order: orders.Order{ID: f.order.ID}, EventSecret: secret}.BuildCollectionCode()

	assert.Equal(t, &expected, f.order.CollectionCode)
	assert.Equal(t, &expected, f.Host.GetShopOrder(f.order).Order.CollectionCode)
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

func TestUsherCanBeGivenTheOrderCheckpoint(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	usher := f.Public.ClaimGateCode(f.Host.CreateGateCode(f.Event, apiclient.JSON{"checkpointId": f.checkpointID}), "Blessing Udoh")

	usher.UploadScans(f.Event, f.buildScan())

	assert.Equal(t, new("Blessing Udoh"), f.Host.GetShopOrder(f.order).CollectedByName)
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

func TestDoubleCollectionIsFlaggedUntilOneScanIsUndone(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	f.collectOrder()
	second := f.collectOrder()
	require.Equal(t, []api.CollectionConflictKind{api.CollectionConflictKindCollectedTwice}, f.listConflictKinds())

	f.Host.UploadScans(f.Event, f.buildUndo(second))

	assert.Empty(t, f.listConflictKinds())
}

func TestCollectionOfARefundedOrderIsFlagged(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	scan := f.buildScan()
	f.Host.PostShopRefund(f.order, api.ShopRefundInput{}).RequireSuccess()

	assert.Equal(t, api.ScanStatusRevoked, f.uploadScan(scan))
	assert.Equal(t, []api.CollectionConflictKind{api.CollectionConflictKindCollectedAfterRefund}, f.listConflictKinds())
}

func TestCollectionOfARefundedLineCountsAndIsFlagged(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	scan := f.buildScan()
	scan.AdmittedCount = new(3)
	f.Host.PostShopRefund(f.order, api.ShopRefundInput{VariantID: &f.Product.Variants[1].ID}).RequireSuccess()

	f.uploadScan(scan)

	assert.NotNil(t, f.getCollectedAt())
	assert.Equal(t, []api.CollectionConflictKind{api.CollectionConflictKindCollectedAfterRefund}, f.listConflictKinds())
}

func TestRefundAfterAnUploadedCollectionIsNotFlagged(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	f.collectOrder()

	f.Host.PostShopRefund(f.order, api.ShopRefundInput{}).RequireSuccess()

	assert.Empty(t, f.listConflictKinds())
}

func TestCollectionOfAnOwingOrderIsFlaggedUntilItIsPaid(t *testing.T) {
	t.Parallel()
	f := startCollectionOfOwingOrder(t)
	f.collectOrder()
	require.Equal(t, []api.CollectionConflictKind{api.CollectionConflictKindCollectedOwing}, f.listConflictKinds())

	f.Host.PostOrderCash(f.order, f.order.OwedKobo).RequireSuccess()

	assert.Empty(t, f.listConflictKinds())
}

func TestRevokedOrderScanIsNoConcernOfThePasses(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	f.Host.PostShopRefund(f.order, api.ShopRefundInput{}).RequireSuccess()
	f.collectOrder()
	checkpoint := f.Host.CreateCheckpoint(f.Event, nil)

	f.Host.Patch(apiclient.BuildCheckpointPath(f.Event, checkpoint.ID), apiclient.JSON{"name": "Drinks"}).RequireSuccess()

	assert.Empty(t, apiclient.Decode[api.ScanConflictPage](f.Host.Get(f.BuildPath("/scan-conflicts"))).Items)
}
