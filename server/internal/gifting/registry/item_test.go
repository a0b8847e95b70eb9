package registry_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/internal/api"
)

func TestGiftListIsEmptyBeforeAPayment(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)

	f.startPurchase(nil)

	assert.Empty(t, f.listGifts())
}

func TestHostSeesWhoBoughtAnItem(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	f.setItemQuantity(4)

	f.PayCheckout(f.startPurchase(apiclient.JSON{"quantity": 2, "displayName": "Tola", "message": "Enjoy!"}))

	actual := f.listGifts()[0]
	assert.Equal(t, new("Tola"), actual.DisplayName)
	assert.Equal(t, new("Enjoy!"), actual.Message)
	assert.Equal(t, new("Dinner set"), actual.PurposeTitle)
	assert.Equal(t, 2, actual.Quantity)
	assert.EqualValues(t, 90_000_00, actual.AmountKobo)
}

func TestPaymentMovesAReservedItemToPurchased(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)

	f.PayCheckout(f.startPurchase(nil))

	item := f.getPublicRegistry().Items[0]
	assert.Equal(t, 1, item.Purchased)
	assert.Zero(t, item.Reserved)
}

func TestTwoHundredConcurrentBuyersOfTenItemsStartTenCheckouts(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	f.setItemQuantity(10)

	statusCounts := apiclient.CountConcurrentStatuses(200, func(int) apiclient.Response { return f.Public.PostRegistryPurchase(f.slug, f.item, nil) })

	assert.Equal(t, map[int]int{http.StatusCreated: 10, http.StatusConflict: 190}, statusCounts)
	assert.Equal(t, 10, f.Paystack.CountRequests(fakepaystack.RouteInitialize))
}

func TestGiverReplacesTheirOwnAbandonedCheckout(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	abandoned := f.startPurchase(nil)

	f.startPurchase(apiclient.JSON{"previousPaymentId": abandoned.PaymentID})

	assert.Equal(t, 1, f.getPublicRegistry().Items[0].Reserved)
}

func TestCheckoutOfAnotherItemReleasesNoUnitOfThisOne(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	otherCheckout := f.startPurchase(apiclient.JSON{"itemId": f.Host.CreateRegistryItem(f.Event, nil).ID})
	f.startPurchase(nil)

	response := f.Public.PostRegistryPurchase(f.slug, f.item, apiclient.JSON{"previousPaymentId": otherCheckout.PaymentID})

	assert.Equal(t, "sold_out", response.RequireError(http.StatusConflict).Code)
}

func TestPaystackFailureReleasesTheItem(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	f.Paystack.InjectFault(fakepaystack.RouteInitialize, fakepaystack.FaultServerError)

	f.Public.PostRegistryPurchase(f.slug, f.item, nil).RequireError(http.StatusBadGateway)

	assert.Zero(t, f.getPublicRegistry().Items[0].Reserved)
}

func TestLatePaymentForAGiftedItemIsRefunded(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	late := f.startPurchase(nil)
	f.Clock.Advance(35 * time.Minute)
	f.RunSweeps()
	f.PayCheckout(f.startPurchase(nil))

	f.PayCheckout(late)

	assert.Equal(t, f.item.PriceKobo, f.WaitForRefunds(late, 1)[0].AmountKobo)
	assert.Len(t, f.listGifts(), 1)
}

func TestRefundsAtPaystackReturnEachUnitOnce(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	f.setItemQuantity(3)
	checkout := f.startPurchase(apiclient.JSON{"quantity": 3})
	f.PayCheckout(checkout)

	require.NoError(t, f.Paystack.StartRefund(checkout.CheckoutURL, f.item.PriceKobo))
	require.NoError(t, f.Paystack.StartRefund(checkout.CheckoutURL, f.item.PriceKobo/2))

	assert.Equal(t, 2, f.getPublicRegistry().Items[0].Purchased)
}

func TestItemQuantityCannotFallBelowItsReservations(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	f.setItemQuantity(2)
	f.startPurchase(apiclient.JSON{"quantity": 2})

	f.Host.Patch(f.buildItemPath(), apiclient.JSON{"quantity": 1}).RequireError(http.StatusConflict)
}

func TestItemWithoutPaymentsIsDeleted(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)

	f.Host.Delete(f.buildItemPath()).RequireSuccess()

	assert.Empty(t, f.Host.GetRegistry(f.Event).Items)
}

func TestItemWithPaymentsIsArchived(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	f.PayCheckout(f.startPurchase(nil))

	f.Host.Delete(f.buildItemPath()).RequireSuccess()

	assert.True(t, f.Host.GetRegistry(f.Event).Items[0].IsArchived)
}

func TestItemOfAnotherEventIsNotFound(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	other := f.CreateEventFixture()
	f.item = other.Host.CreateRegistryItem(other.Event, nil)

	f.Public.PostRegistryPurchase(f.slug, f.item, nil).RequireError(http.StatusNotFound)
	f.Host.Delete(f.buildItemPath()).RequireError(http.StatusNotFound)
}

func TestGuestsSeeAnItemsPhoto(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	var photo bytes.Buffer
	require.NoError(t, png.Encode(&photo, image.NewGray(image.Rect(0, 0, 8, 8))))
	upload := apiclient.Decode[api.UploadedImage](f.Host.PostFile("/images", "plates.png", photo.Bytes()))

	f.Host.Patch(f.buildItemPath(), apiclient.JSON{"imageId": upload.ID}).RequireSuccess()

	assert.Equal(t, upload.URL, *f.getPublicRegistry().Items[0].ImageURL)
	assert.Contains(t, string(f.Public.Get("/s/"+f.slug+"/gifts").Body), `src="/images/`+upload.ID.String())
}

func TestUnknownPhotoIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)

	appError := f.Host.Patch(f.buildItemPath(), apiclient.JSON{"imageId": uuid.New()}).RequireError(http.StatusBadRequest)

	assert.Contains(t, *appError.Fields, "imageId")
}
