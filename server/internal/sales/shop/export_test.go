package shop_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/csvexport"
)

func TestExportHasEachPlacedOrderWithItsLinesMoneyAndCollection(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.StartOrder(nil)
	order, _ := f.PayPartOfOrder()
	f.Host.PostOrderCash(order, 10_000_00).RequireSuccess()
	f.Host.PostShopRefund(order, api.ShopRefundInput{VariantID: &f.Product.Variants[1].ID}).RequireSuccess()
	f.Host.MarkOrderCollected(order)

	response := f.Host.Get(f.BuildPath("/shop-order-list"))

	now := csvexport.FormatTimeCell(f.Clock.Now())
	assert.Contains(t, string(response.Body), "Collected (WAT),Cord lace (Indigo),Cord lace (Wine)\r\n")
	assert.Equal(t, [][]string{{
		"1001", "Chiamaka Nwosu", "'+2348035550164", "", "Owing", "2 × Cord lace (Indigo)",
		"90000.00", "60000.00", "10000.00", "20000.00", "0.00", now, now, "2", "0",
	}}, response.ReadCSVRecords())
}

func TestExportKeepsFormulasAsText(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	product := f.Host.CreateProduct(f.Event, apiclient.JSON{"name": "=1+1"})
	f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(product, 1), apiclient.JSON{"buyerName": "@SUM(A1)"})

	response := f.Host.Get(f.BuildPath("/shop-order-list"))

	assert.Contains(t, string(response.Body), ",'=1+1 (Indigo)")
	assert.Contains(t, response.ReadCSVRecords()[0], "'@SUM(A1)")
}
