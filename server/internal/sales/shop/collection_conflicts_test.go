package shop_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func (f collectionFixture) listConflictKinds() []api.CollectionConflictKind {
	return database.MapRows(f.Host.ListCollectionConflicts(f.Event), func(row api.CollectionConflict) api.CollectionConflictKind { return row.Kind })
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

func TestOfflineCollectionIsFlaggedWhenTheEventIsCancelledBeforeIt(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	f.CancelEvent()

	f.collectOrder()

	assert.Equal(t, []api.CollectionConflictKind{api.CollectionConflictKindCollectedAfterRefund}, f.listConflictKinds())
}

func TestDismissedOrderIsNotFlaggedAndStaysCollected(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	first, second := f.collectOrder(), f.collectOrder()

	f.Host.DismissCollectionConflict(f.order, first.ID, second.ID)

	assert.Empty(t, f.listConflictKinds())
	assert.Equal(t, &first.ScannedAt, f.getCollectedAt())
}

func TestScanThatWasNotDismissedKeepsTheOrderFlagged(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	first, second := f.collectOrder(), f.collectOrder()
	f.collectOrder()

	f.Host.DismissCollectionConflict(f.order, first.ID, second.ID)

	assert.Equal(t, []api.CollectionConflictKind{api.CollectionConflictKindCollectedTwice}, f.listConflictKinds())
}
