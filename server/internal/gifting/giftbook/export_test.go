package giftbook_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// stoppedTimeCell is standins.StoppedTime in West Africa Time.
const stoppedTimeCell = "2027-01-13 12:00:00"

func (f fixture) exportRecords() [][]string {
	return f.Host.Get(f.BuildPath("/wallet/gift-list")).ReadCSVRecords()
}

func TestExportedSprayHasItsRoundAndItsReceiptsReference(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.startRound("Mother of the bride")

	reference := f.GetPayment(f.PaySpray(apiclient.JSON{"displayName": "Bísí", "message": "Ẹ kú oríire"})).ProviderRef

	expected := []string{"Bísí", "Spray", "Spray", "1000.00", "Ẹ kú oríire", stoppedTimeCell, "Mother of the bride", "Ariya checkout", "1", reference, "", "", ""}
	assert.Equal(t, [][]string{expected}, f.exportRecords())
}

func TestExportedRegistryGiftHasItsItemAndQuantity(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	item := f.Host.CreateRegistryItem(f.Event, apiclient.JSON{"quantity": 4})

	f.PayCheckout(apiclient.Decode[api.Checkout](f.Public.PostRegistryPurchase(f.GetSpraySlug(), item, apiclient.JSON{"quantity": 2})))

	assert.Subset(t, f.exportRecords()[0], []string{"Registry gift", "Dinner set", "90000.00", "2"})
}

func TestExportedItemHasItsDescriptionAndRecorder(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	gift := f.recordGift(itemInput)

	expected := []string{
		"Mrs Bello", "General gift", "General gift", "0.00", "", stoppedTimeCell, "", "Item", "50", gift.ID.String(), "Bag of cement", "", f.Host.User.DisplayName,
	}
	assert.Equal(t, [][]string{expected}, f.exportRecords())
}

func TestExportDoesNotNameAnAnonymousGiver(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.PaySpray(apiclient.JSON{"anonymous": true})

	assert.Equal(t, "Anonymous", f.exportRecords()[0][0])
}

func TestExportKeepsRecordedTextFromRunningAsAFormula(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.recordGift(apiclient.JSON{"method": "item", "amountKobo": nil, "displayName": "=A1", "description": "+A2", "note": "@A3"})

	assert.Subset(t, f.exportRecords()[0], []string{"'=A1", "'+A2", "'@A3"})
}

func TestExportOmitsUnpaidRefundedAndVoidedGifts(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.StartSpray(nil)
	f.RefundAtPaystack(f.PayGift(), testserver.GiftGrossKobo)
	f.Host.VoidGift(f.recordGift(nil))

	assert.Empty(t, f.exportRecords())
}
