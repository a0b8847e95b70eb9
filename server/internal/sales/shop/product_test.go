package shop_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func patchVariants(f testserver.ShopFixture, changes ...apiclient.JSON) apiclient.Response {
	return f.Host.Patch(apiclient.BuildProductPath(f.Product), apiclient.JSON{"variants": changes})
}

func TestRepeatedPatchAddsAVariantOnceAndKeepsTheOthers(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	gold := apiclient.JSON{"name": "Gold", "priceKobo": 8_000_00, "quantity": 5}

	patchVariants(f, gold).RequireSuccess()
	patchVariants(f, gold).RequireSuccess()

	assert.Equal(t, []string{"Indigo", "Wine", "Gold"}, database.MapRows(f.ListVariants(), func(variant api.ProductVariant) string { return variant.Name }))
}

func TestVariantsNeedDistinctNames(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	for _, name := range []string{"indigo", " "} {
		response := patchVariants(f, apiclient.JSON{"id": f.Product.Variants[1].ID, "name": name})

		assert.Contains(t, *response.RequireError(http.StatusBadRequest).Fields, "variants")
	}
}

func TestVariantQuantityCannotFallBelowItsReservations(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.StartOrder(nil)

	response := patchVariants(f, apiclient.JSON{"id": f.Product.Variants[0].ID, "quantity": 1})

	assert.Contains(t, *response.RequireError(http.StatusConflict).Fields, "variants.0.quantity")
}

func TestVariantWithoutOrdersIsDeleted(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	patchVariants(f, apiclient.JSON{"id": f.Product.Variants[0].ID, "isRemoved": true}).RequireSuccess()

	assert.Len(t, f.ListVariants(), 1)
}

func TestOrderedVariantIsArchivedAndNoLongerSold(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.PayOrder(nil)

	patchVariants(f, apiclient.JSON{"id": f.Product.Variants[0].ID, "isRemoved": true}).RequireSuccess()

	assert.True(t, f.ListVariants()[0].IsArchived)
	assert.Equal(t, "sales_ended", f.PostOrder(nil).RequireError(http.StatusConflict).Code)
}

func TestProductWithoutOrdersIsDeletedWithItsStocks(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	f.Host.Delete(apiclient.BuildProductPath(f.Product)).RequireSuccess()

	assert.Empty(t, f.Host.ListProducts(f.Event))
	assert.Zero(t, f.CountRows("stocks"))
}

func TestOrderedProductIsArchivedAndLeavesTheCatalog(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.PayOrder(nil)

	f.Host.Delete(apiclient.BuildProductPath(f.Product)).RequireSuccess()

	assert.Equal(t, api.ProductStatusArchived, f.Host.ListProducts(f.Event)[0].Status)
	assert.Empty(t, apiclient.Decode[api.ShopCatalog](f.Public.Get(f.BuildPath("/shop-catalog"))).Products)
}

func TestSettingsKeepTheFieldsThatAChangeOmits(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"collectionAddress": "Surulere", "allowsPartPayment": true, "orderDeadline": f.Event.StartAt})

	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"allowsPartPayment": false, "clearOrderDeadline": true})

	expected := api.ShopSettings{CollectionAddress: "Surulere", MinPaymentPercent: 50, ShopURL: f.URL + "/e/" + f.Event.ID.String() + "/shop"}
	assert.Equal(t, expected, apiclient.Decode[api.ShopSettings](f.Host.Get(f.BuildPath("/shop"))))
}

func TestProductOverridesTheShopsCollectionDetails(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"collectionAddress": "Surulere", "collectionTimes": "Saturdays"})
	f.Host.Patch(apiclient.BuildProductPath(f.Product), apiclient.JSON{"collectionAddress": "Ikeja"}).RequireSuccess()

	_, checkout := f.PayOrder(nil)

	expected := []api.CollectionPoint{{Address: "Ikeja", Times: "Saturdays", ProductNames: []string{"Cord lace"}}}
	assert.Equal(t, expected, f.Public.GetBuyerOrder(checkout).CollectionPoints)
}
