package shop_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

const collectorPhone = "+2348035550164"

// downloadAfter returns the orders of the download that follows change.
func (f collectionFixture) downloadAfter(change func()) []api.ScannerOrder {
	previous := f.checker.GetScannerOrders(f.Event)
	change()
	return f.checker.GetScannerOrdersAfter(f.Event, previous).Orders
}

func TestScannerDownloadsPlacedOrdersWithTheirLines(t *testing.T) {
	t.Parallel()
	f := startCollectionOfOwingOrder(t)
	f.StartOrder(nil)

	expected := []api.ScannerOrder{{
		ID: f.order.ID, Number: 1001, CodeVersion: 1, Name: "Chiamaka Nwosu", PhoneSuffix: new("0164"),
		Status: api.ScannerOrderStatusOwing, Scans: []api.GuestScan{},
		Lines: []api.ScannerOrderLine{
			{ProductID: f.Product.ID, ProductName: "Cord lace", VariantName: "Indigo", Quantity: 2},
			{ProductID: f.Product.ID, ProductName: "Cord lace", VariantName: "Wine", Quantity: 1},
		},
	}}
	assert.Equal(t, expected, f.checker.GetScannerOrders(f.Event).Orders)
}

func TestScannerReceivesNoAmountTokenCodeOrFullPhone(t *testing.T) {
	t.Parallel()
	f := startCollectionOfOwingOrder(t)

	body := string(f.checker.Get(f.BuildPath("/scanner-orders")).RequireSuccess().Body)

	for _, secret := range []string{"Kobo", f.order.Token, *f.order.CollectionCode, collectorPhone[4:]} {
		assert.NotContains(t, body, secret)
	}
}

func TestUnchangedOrdersAreNotDownloadedAgain(t *testing.T) {
	t.Parallel()
	f := startCollection(t)

	assert.Empty(t, f.downloadAfter(func() { f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Emeka Obi"}) }))
}

func TestPaidBalanceReachesTheScanner(t *testing.T) {
	t.Parallel()
	f := startCollectionOfOwingOrder(t)

	actual := f.downloadAfter(func() { f.PayCheckout(f.Public.StartBalancePayment(f.order, nil)) })

	assert.Equal(t, api.ScannerOrderStatusPaid, actual[0].Status)
}

func TestRefundedOrderReachesTheScannerWithoutLines(t *testing.T) {
	t.Parallel()
	f := startCollection(t)

	actual := f.downloadAfter(func() { f.Host.PostShopRefund(f.order, api.ShopRefundInput{}).RequireSuccess() })

	assert.Equal(t, api.ScannerOrderStatusCancelled, actual[0].Status)
	assert.Empty(t, actual[0].Lines)
}

func TestOrderMarkedCollectedReachesTheScannerAsAScan(t *testing.T) {
	t.Parallel()
	f := startCollection(t)

	actual := f.downloadAfter(func() { f.Host.MarkOrderCollected(f.order) })

	assert.Equal(t, f.Host.User.DisplayName, actual[0].Scans[0].CheckerName)
	assert.Equal(t, &f.checkpointID, actual[0].Scans[0].CheckpointID)
}

func TestUndoneCollectionReachesTheScannerAsAVoidedScan(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	f.collectOrder()

	actual := f.downloadAfter(func() { f.Host.Delete(apiclient.BuildShopOrderPath(f.order, "/collection")).RequireSuccess() })

	assert.NotNil(t, actual[0].Scans[0].VoidedAt)
}

func TestCheckersStreamNamesAChangedOrder(t *testing.T) {
	t.Parallel()
	f := startCollectionOfOwingOrder(t)
	stream := f.checker.WatchChanges(f.Event)

	f.Host.PostOrderCash(f.order, f.order.OwedKobo).RequireSuccess()

	stream.WaitForTopic(api.TopicCollection)
}

func TestDownloadMissesNoChangeThatCommitsLate(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	slowWriter := f.DB.Begin()
	defer slowWriter.Rollback()
	require.NoError(t, slowWriter.Exec("UPDATE orders SET buyer_name = '' WHERE id = ?", f.order.ID).Error)
	f.PayOrder(nil)

	actual := f.downloadAfter(func() { require.NoError(t, slowWriter.Commit().Error) })

	assert.Equal(t, f.order.ID, actual[0].ID)
}

func TestConcurrentChangesEachGetAVersion(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	const orderCount = 6
	for range orderCount - 1 {
		f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Product, 1), nil)
	}

	actual := f.downloadAfter(func() {
		var writers sync.WaitGroup
		for index := range orderCount {
			writers.Go(func() {
				assert.NoError(t, f.DB.Exec("UPDATE orders SET buyer_name = '' WHERE number = ?", 1001+index).Error)
			})
		}
		writers.Wait()
	})

	assert.Len(t, actual, orderCount)
}

func TestOrderBelongsToAGuestWithItsPhoneWhoIsAddedLater(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	var guest api.Guest

	actual := f.downloadAfter(func() { guest = f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Mrs Nwosu", "phone": collectorPhone}) })

	assert.Equal(t, &guest.ID, actual[0].GuestID)
}

func TestOrderOfAFamilysPhoneBelongsToTheGuestWithItsName(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Obinna Nwosu", "phone": collectorPhone})
	expected := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Nwosu Chiamaka", "phone": collectorPhone})
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Ada Nwosu", "phone": collectorPhone})

	assert.Equal(t, &expected.ID, f.checker.GetScannerOrders(f.Event).Orders[0].GuestID)
}

func TestOrderThatStaffTiedToAGuestFollowsTheirNewPass(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	guest := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Emeka Obi"})
	f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Product, 1), apiclient.JSON{"guestId": guest.ID})

	actual := f.downloadAfter(func() { guest = f.Host.ReissueGuest(guest) })

	assert.Equal(t, &guest.ID, actual[0].GuestID)
}
