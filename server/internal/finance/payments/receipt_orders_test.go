package payments_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestTicketReceiptListsItsLinesAndCompany(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checkout := f.Host.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), apiclient.JSON{"quantity": 2, "companyName": " Kano Mills Ltd "})

	f.PayCheckout(checkout)

	expected := api.ReceiptOrder{
		CompanyName: new("Kano Mills Ltd"), TotalKobo: 10_000_00,
		Lines: []api.ReceiptLine{{Name: "After-party", Quantity: 2, UnitPriceKobo: 5_000_00, AmountKobo: 10_000_00}},
	}
	assert.Equal(t, &expected, f.GetPayment(checkout).Order)
}

func TestReceiptPageOfAPartPaymentShowsTheWholeOrder(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	_, checkout := f.PayPartOfOrder()

	assert.Regexp(t, `(?s)Seller.* × .*Total.*This payment`, f.GetPage("/p/"+checkout.PaymentID.String()))
}

func TestReceiptPageShowsTheCompanyAsText(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	_, checkout := f.PayOrder(apiclient.JSON{"companyName": "Ade & <Sons>"})

	assert.Contains(t, f.GetPage("/p/"+checkout.PaymentID.String()), "Ade &amp; &lt;Sons&gt;")
}

func TestAnonymousRegistryGiftRefusesACompanyName(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	item := f.Host.CreateRegistryItem(f.Event, nil)

	response := f.Public.PostRegistryPurchase(f.GetSpraySlug(), item, apiclient.JSON{"anonymous": true, "companyName": "Kano Mills Ltd"})

	assert.Contains(t, *response.RequireError(http.StatusBadRequest).Fields, "companyName")
}
