package shop_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/core/audit"
)

func TestAccountDeletionErasesTheBuyerOfAnOrderThatStaffAdded(t *testing.T) {
	t.Parallel()
	for field, contact := range map[string]string{"buyerPhone": "+2348035550199", "payerEmail": "chiamaka@example.com"} {
		t.Run(field, func(t *testing.T) {
			t.Parallel()
			f := testserver.StartWithShop(t)
			order := f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Product, 1), apiclient.JSON{field: contact})

			f.SignIn(contact).Delete("/me").RequireSuccess()

			actual := f.Host.GetShopOrder(order).Order
			assert.Empty(t, actual.BuyerName)
			assert.Nil(t, actual.BuyerPhone)
			assert.Nil(t, actual.BuyerEmail)
		})
	}
}

func TestAccountDeletionKeepsOtherBuyers(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	expected := f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Product, 1), nil)

	f.CreateAccount().Delete("/me").RequireSuccess()

	assert.Equal(t, expected, f.Host.GetShopOrder(expected).Order)
}

func TestHostDeletionErasesBuyersAndCollectionDetails(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"collectionAddress": "14 Bode Thomas"})
	f.Host.Patch(apiclient.BuildProductPath(f.Product), apiclient.JSON{"collectionAddress": "2 Allen Avenue"}).RequireSuccess()
	f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Product, 1), nil)
	cancelEvent(f)

	f.Host.Delete("/me").RequireSuccess()

	var storedTexts []string
	require.NoError(t, f.DB.Raw(`
		SELECT concat(buyer_name, buyer_phone) FROM orders
		UNION SELECT collection_address FROM products UNION SELECT collection_address FROM shop_settings`).Scan(&storedTexts).Error)
	assert.Equal(t, []string{""}, storedTexts)
}

func TestTakeDownArchivesTheProductsAndRemovesTheirDescriptions(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t, testserver.ConsoleSettings)
	f.Host.CreateProduct(f.Event, apiclient.JSON{"description": "Pay into my own account"})

	f.SignInOperator().PostAction(f.Event, audit.ActionTakeDown, "The shop is a fraud")

	actual := f.Host.ListProducts(f.Event)[0]
	assert.Equal(t, api.ProductStatusArchived, actual.Status)
	assert.Empty(t, actual.Description)
}
