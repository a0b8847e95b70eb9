package payments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
)

func (f paymentFixture) createClientWithFixedKey() apiclient.Client {
	return f.Public.WithHeader("Idempotency-Key", uuid.NewString())
}

func (f paymentFixture) postSpray(client apiclient.Client, overrides apiclient.JSON) apiclient.Response {
	return client.Post("/sprays", apiclient.BuildSprayInput(f.GetSpraySlug(), overrides))
}

// startLimitedFixture allows two checkouts a minute, and starts at the beginning of a minute.
func startLimitedFixture(t *testing.T) paymentFixture {
	fixture := startFixture(t, map[string]string{"CHECKOUTS_PER_MINUTE": "2"})
	now := fixture.Clock.Now()
	fixture.Clock.Advance(now.Truncate(time.Minute).Add(time.Minute).Sub(now))
	return fixture
}

func TestPayerWithoutAnEmailGetsAnAddressOnThePayerDomain(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t, map[string]string{"PAYER_EMAIL_DOMAIN": "payers.example.com"})

	transaction, err := fixture.Paystack.GetTransaction(fixture.StartSpray(nil).CheckoutURL)

	require.NoError(t, err)
	assert.Regexp(t, `^payer-\w{26}@payers\.example\.com$`, transaction.Email)
}

func TestRepeatedKeyReturnsTheSameCheckout(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	client, slug := fixture.createClientWithFixedKey(), fixture.GetSpraySlug()

	first := client.StartSpray(slug, nil)

	assert.Equal(t, first, client.StartSpray(slug, nil))
}

func TestRepeatedKeyWithAnotherAmountIsRefused(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	client := fixture.createClientWithFixedKey()
	fixture.postSpray(client, nil).RequireSuccess()

	appError := fixture.postSpray(client, apiclient.JSON{"amountKobo": 2 * sprayKobo}).RequireError(http.StatusConflict)

	assert.Equal(t, "idempotency_conflict", appError.Code)
}

func TestConcurrentSubmitsCreateOneCheckout(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	client := fixture.createClientWithFixedKey()

	statusCounts := apiclient.CountConcurrentStatuses(16, func(int) apiclient.Response { return fixture.postSpray(client, nil) })

	assert.Equal(t, map[int]int{http.StatusCreated: 16}, statusCounts)
	assert.Equal(t, 1, fixture.Paystack.CountRequests(fakepaystack.RouteInitialize))
}

func TestRetryAfterAPaystackFaultCountsTheGiftOnce(t *testing.T) {
	t.Parallel()
	for _, fault := range append([]fakepaystack.Fault{fakepaystack.FaultTimeout}, immediateFaults...) {
		t.Run(string(fault), func(t *testing.T) {
			fixture := startFixture(t)
			client := fixture.createClientWithFixedKey()
			fixture.Paystack.InjectFault(fakepaystack.RouteInitialize, fault)
			fixture.postSpray(client, nil).RequireError(http.StatusBadGateway)

			fixture.PayCheckout(client.StartSpray(fixture.GetSpraySlug(), nil))
			fixture.runDueSweeps()

			assert.Equal(t, sprayKobo, fixture.getTotals().CollectedKobo)
		})
	}
}

func TestRetryReplacesACheckoutWhoseInstanceStoppedBeforeStoringItsURL(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	client, slug := fixture.createClientWithFixedKey(), fixture.GetSpraySlug()
	client.StartSpray(slug, nil)
	require.NoError(t, fixture.DB.Exec("UPDATE payments SET checkout_url = ''").Error)
	fixture.Clock.Advance(time.Minute)

	fixture.PayCheckout(client.StartSpray(slug, nil))

	assert.Equal(t, sprayKobo, fixture.getTotals().CollectedKobo)
}

func TestCheckoutPastTheLimitIsRefusedWithTheLimit(t *testing.T) {
	t.Parallel()
	fixture := startLimitedFixture(t)
	fixture.postSprayFrom(1).RequireSuccess()
	fixture.postSprayFrom(2).RequireSuccess()

	appError := fixture.postSpray(fixture.Public, nil).RequireError(http.StatusTooManyRequests)

	assert.Contains(t, appError.Message, "2 payments a minute")
	assert.Equal(t, 2, fixture.CountRows("payments"))
}

func TestCheckoutLimitRestartsEachMinute(t *testing.T) {
	t.Parallel()
	fixture := startLimitedFixture(t)
	fixture.postSprayFrom(1).RequireSuccess()
	fixture.postSprayFrom(2).RequireSuccess()

	fixture.Clock.Advance(time.Minute)

	assert.Equal(t, http.StatusCreated, fixture.postSpray(fixture.Public, nil).Status)
}

func TestCheckoutLimitIsPerEvent(t *testing.T) {
	t.Parallel()
	fixture := startLimitedFixture(t)
	otherEvent := paymentFixture{fixture.CreateEventFixture(), t}
	otherEvent.postSprayFrom(1).RequireSuccess()
	otherEvent.postSprayFrom(2).RequireSuccess()

	assert.Equal(t, http.StatusCreated, fixture.postSpray(fixture.Public, nil).Status)
}

func TestReplayDoesNotCountTowardsTheLimit(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t, map[string]string{"CHECKOUTS_PER_MINUTE": "4"})
	client := fixture.createClientWithFixedKey()
	for range 4 {
		fixture.postSpray(client, nil).RequireSuccess()
	}

	assert.Equal(t, http.StatusCreated, fixture.postSpray(fixture.Public, nil).Status)
}

func TestReplaySucceedsAtTheLimit(t *testing.T) {
	t.Parallel()
	fixture := startLimitedFixture(t)
	client := fixture.createClientWithFixedKey()
	fixture.postSpray(client, nil).RequireSuccess()
	fixture.postSprayFrom(1).RequireSuccess()

	assert.Equal(t, http.StatusCreated, fixture.postSpray(client, nil).Status)
}
