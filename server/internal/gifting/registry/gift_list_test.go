package registry_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

func TestGiftListHasEachGiversAmountAndMessage(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.PaySpray(apiclient.JSON{"displayName": "Bísí", "message": "Ẹ kú oríire"})
	f.PaySpray(apiclient.JSON{"anonymous": true})

	records := f.Host.Get(f.BuildPath("/wallet/gift-list")).ReadCSVRecords()

	assert.Equal(t, []string{"Bísí", "Spray", "", "1000.00", "Ẹ kú oríire"}, records[0][:5])
	assert.Equal(t, []string{"Anonymous", "Spray", "", "1000.00", ""}, records[1][:5])
}

func TestGiftListOmitsUnpaidAndRefundedGifts(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.StartSpray(nil)
	f.RefundAtPaystack(f.PayGift(), testserver.GiftGrossKobo)

	assert.Empty(t, f.Host.Get(f.BuildPath("/wallet/gift-list")).ReadCSVRecords())
}
