package shop_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func (f collectionFixture) addUsher(checkpointID uuid.UUID) apiclient.Account {
	return f.Public.ClaimGateCode(f.Host.CreateGateCode(f.Event, apiclient.JSON{"checkpointId": checkpointID}), "Blessing Udoh")
}

func (f collectionFixture) addSouvenirCheckpoint() api.Checkpoint {
	return f.Host.CreateCheckpoint(f.Event, apiclient.JSON{"name": "Souvenir", "kind": "per_party"})
}

func TestUsherOfTheOrderCheckpointReceivesWhatACheckerDoes(t *testing.T) {
	t.Parallel()
	f := startCollection(t)

	usher := f.addUsher(f.checkpointID)

	assert.NotNil(t, usher.GetScannerList(f.Event, 0).OrderCheckpoint)
	assert.Equal(t, f.checker.GetScannerOrders(f.Event).Orders, usher.GetScannerOrders(f.Event).Orders)
}

func TestUshersCollectionHasTheirName(t *testing.T) {
	t.Parallel()
	f := startCollection(t)

	f.addUsher(f.checkpointID).UploadScans(f.Event, f.buildScan())

	assert.Equal(t, new("Blessing Udoh"), f.Host.GetShopOrder(f.order).CollectedByName)
}

func TestUsherAtAGateReceivesNoOrder(t *testing.T) {
	t.Parallel()
	f := startCollection(t)

	usher := f.addUsher(f.Event.ID)

	assert.False(t, usher.GetScannerList(f.Event, 0).HasOrders)
	assert.Empty(t, usher.GetScannerOrders(f.Event).Orders)
}

func TestUsherAtTheSouvenirsHasOrdersButNoOrderCheckpoint(t *testing.T) {
	t.Parallel()
	f := startCollection(t)

	actual := f.addUsher(f.addSouvenirCheckpoint().ID).GetScannerList(f.Event, 0)

	assert.True(t, actual.HasOrders)
	assert.Nil(t, actual.OrderCheckpoint)
}

func TestUsherAtTheSouvenirsReceivesOnlyWhatAGuestBought(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	f.collectOrder()
	guest := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Mrs Nwosu", "phone": collectorPhone})

	actual := f.addUsher(f.addSouvenirCheckpoint().ID).GetScannerOrders(f.Event).Orders[0]

	expected := api.ScannerOrder{
		ID: actual.ID, Number: 1001, GuestID: &guest.ID, Status: api.ScannerOrderStatusPaid,
		Lines: f.checker.GetScannerOrders(f.Event).Orders[0].Lines, Scans: []api.GuestScan{},
	}
	assert.Equal(t, expected, actual)
	assert.NotEqual(t, f.order.ID, actual.ID)
}

func TestUsherAtTheSouvenirsReceivesNothingOfABuyerWhoIsNoGuest(t *testing.T) {
	t.Parallel()
	f := startCollectionOfOwingOrder(t)

	body := f.addUsher(f.addSouvenirCheckpoint().ID).Get(f.BuildPath("/scanner-orders")).RequireSuccess().Body

	assert.NotRegexp(t, f.order.ID.String()+"|Chiamaka|phoneSuffix|Cord lace|owing", string(body))
}

func TestSouvenirCheckpointThatIsAddedLaterBringsAnUsherEveryPurchase(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	usher := f.addUsher(f.Event.ID)
	previous := usher.GetScannerOrders(f.Event)

	f.addSouvenirCheckpoint()

	assert.Len(t, usher.GetScannerOrdersAfter(f.Event, previous).Orders, 1)
}
