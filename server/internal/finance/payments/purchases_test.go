package payments_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/clock"
)

func payForDinnerSets(f testserver.EventFixture) api.Checkout {
	f.UpdateEvent(apiclient.JSON{"hostedBy": "The Bankole family"})
	item := f.Host.CreateRegistryItem(f.Event, apiclient.JSON{"quantity": 2})
	checkout := apiclient.Decode[api.Checkout](f.Public.PostRegistryPurchase(f.GetSpraySlug(), item, apiclient.JSON{"quantity": 2}))
	f.PayCheckout(checkout)
	return checkout
}

func TestPaidPaymentNamesItsHostAndPurpose(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	payment := f.GetPayment(payForDinnerSets(f))

	assert.Equal(t, []*string{new("The Bankole family"), new("2 × Dinner set")}, []*string{payment.HostName, payment.Purpose})
}

func TestReceiptPageShowsTheHostPurposeAndYear(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	page := f.GetPage("/p/" + payForDinnerSets(f).PaymentID.String())

	for _, expected := range []string{"The Bankole family", "2 × Dinner set", f.Clock.Now().In(clock.WAT).Format("2 Jan 2006")} {
		assert.Contains(t, page, expected)
	}
}
