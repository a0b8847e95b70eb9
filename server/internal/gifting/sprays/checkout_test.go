package sprays_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
)

func assertGiftingClosed(t *testing.T, f testserver.EventFixture, publicSlug string) {
	t.Helper()
	response := f.Public.Post("/sprays", apiclient.BuildSprayInput(publicSlug, nil))
	assert.Equal(t, "gifting_closed", response.RequireError(http.StatusConflict).Code)
	assert.Contains(t, string(f.Public.Get("/s/"+publicSlug).Body), `id="gifting-closed" role="status" >`, "the notice is hidden")
}

func TestAmountsAtBothLimitsAreAccepted(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.StartSpray(apiclient.JSON{"amountKobo": 100_00})
	f.StartSpray(apiclient.JSON{"amountKobo": 1_000_000_00})

	assert.Equal(t, 2, f.CountRows("gifts"))
}

func TestInvalidSprayIsRefusedBeforePayment(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	for _, testCase := range []struct {
		field string
		value any
	}{
		{"amountKobo", 99_99},
		{"amountKobo", 1_000_000_01},
		{"amountKobo", 0},
		{"amountKobo", -500_00},
		{"displayName", "Olóṣì"},
		{"message", "You be mumu"},
		{"message", strings.Repeat("a", 141)},
		{"payerEmail", "tola@"},
	} {
		response := f.Public.Post("/sprays", apiclient.BuildSprayInput(f.GetSpraySlug(), apiclient.JSON{testCase.field: testCase.value}))

		assert.Contains(t, *response.RequireError(http.StatusBadRequest).Fields, testCase.field)
	}
	assert.Zero(t, f.CountRows("gifts"))
	assert.Zero(t, f.CountRows("payments"))
	assert.Zero(t, f.Paystack.CountRequests(fakepaystack.RouteInitialize))
}

func TestPausedEventTakesNoSprays(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	config := f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"enabled": false})

	assertGiftingClosed(t, f, config.PublicSlug)
}

func TestDraftTakesNoSprays(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	assertGiftingClosed(t, f, f.Host.GetSprayConfig(f.Host.CreateDraftEvent(nil)).PublicSlug)
}

func TestGiftingClosesByTheClockWithoutASweep(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	publicSlug := f.GetSpraySlug()

	f.Clock.Advance(f.Event.EndAt.Sub(f.Clock.Now()) + 6*time.Hour)

	assertGiftingClosed(t, f, publicSlug)
}

func TestPaymentThatSucceedsAfterAPauseCounts(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checkout := f.StartSpray(nil)
	f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"enabled": false})

	f.PayCheckout(checkout)

	assert.Equal(t, 1, f.Host.GetSprayConfig(f.Event).SprayCount)
}

func TestRepeatedKeyReturnsTheSameCheckout(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	payer := f.Public.WithHeader("Idempotency-Key", uuid.NewString())

	expected := payer.StartSpray(f.GetSpraySlug(), nil)

	assert.Equal(t, expected, payer.StartSpray(f.GetSpraySlug(), nil))
	assert.Equal(t, 1, f.CountRows("gifts"))
}

func TestRepeatedKeyWithAnotherAmountIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	payer := f.Public.WithHeader("Idempotency-Key", uuid.NewString())
	payer.StartSpray(f.GetSpraySlug(), nil)

	response := payer.Post("/sprays", apiclient.BuildSprayInput(f.GetSpraySlug(), apiclient.JSON{"amountKobo": 200_00}))

	response.RequireError(http.StatusConflict)
}
