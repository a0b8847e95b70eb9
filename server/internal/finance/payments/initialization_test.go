package payments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/dev/standins"
	"ariya/internal/finance/paystack"
)

// createOtherInstanceClient returns the Paystack client of a second instance of the same deployment.
func (f paymentFixture) createOtherInstanceClient() *paystack.Client {
	options, err := redis.ParseURL(f.Environment["REDIS_URL"])
	require.NoError(f.t, err)
	pacer := &paystack.Pacer{Redis: redis.NewClient(options), Namespace: f.Environment["REDIS_NAMESPACE"], Clock: f.Clock, CheckoutsPerMinute: 1}
	f.t.Cleanup(func() { assert.NoError(f.t, pacer.Redis.Close()) })
	return paystack.NewClient(f.Environment["PAYSTACK_BASE_URL"], standins.PaystackSecretKey, pacer)
}

func TestEmailThatPaystackRefusesIsAFieldError(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	response := fixture.postSpray(fixture.Public, apiclient.JSON{"payerEmail": "tola@home.local"})

	assert.Contains(t, *response.RequireError(http.StatusBadRequest).Fields, "payerEmail")
}

func TestRefusedPayerEmailDomainIsNotBlamedOnThePayer(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t, map[string]string{"PAYER_EMAIL_DOMAIN": "ariya.local"})

	assert.Empty(t, fixture.postSpray(fixture.Public, nil).RequireError(http.StatusBadGateway).Fields)
}

func TestAmountThatPaystackRefusesIsNamed(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	fixture.Paystack.InjectFault(fakepaystack.RouteInitialize, fakepaystack.FaultInvalidAmount)

	assert.Contains(t, fixture.postSpray(fixture.Public, nil).RequireError(http.StatusBadRequest).Message, "₦1,000")
}

func TestCheckoutsOfAllEventsAndInstancesShareOneLimit(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t, map[string]string{"CHECKOUTS_PER_MINUTE": "1"})
	for _, reference := range []string{"A", "B"} {
		input := paystack.TransactionInput{Reference: reference, Email: "tola@example.com", AmountKobo: sprayKobo}
		_, err := fixture.createOtherInstanceClient().InitializeTransaction(t.Context(), input)
		require.NoError(t, err)
	}

	appError := fixture.postSpray(fixture.Public, nil).RequireError(http.StatusTooManyRequests)

	assert.Contains(t, appError.Message, "2 payments a minute")
	assert.Equal(t, 2, fixture.Paystack.CountRequests(fakepaystack.RouteInitialize))
}

func TestCheckoutsPauseUntilPaystacksLimitResets(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	fixture.Paystack.InjectFault(fakepaystack.RouteInitialize, fakepaystack.FaultRateLimitedFor30Seconds)
	fixture.postSpray(fixture.Public, nil).RequireError(http.StatusBadGateway)

	fixture.Clock.Advance(29 * time.Second)
	fixture.postSpray(fixture.Public, nil).RequireError(http.StatusBadGateway)
	fixture.Clock.Advance(time.Second)
	fixture.postSpray(fixture.Public, nil).RequireSuccess()

	assert.Equal(t, 2, fixture.Paystack.CountRequests(fakepaystack.RouteInitialize))
}

func TestRateLimitedVerificationLeavesCheckoutsOpen(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	fixture.Paystack.InjectFault(fakepaystack.RouteVerifyTransaction, fakepaystack.FaultRateLimitedFor30Seconds)
	fixture.GetPayment(fixture.StartSpray(nil))

	assert.Equal(t, http.StatusCreated, fixture.postSpray(fixture.Public, nil).Status)
}

func TestLowPriorityCallsLeaveHalfOfALimit(t *testing.T) {
	t.Parallel()
	client, lowPriorityContext := startFixture(t).createOtherInstanceClient(), paystack.WithLowPriority(t.Context())
	for range 300 {
		_, err := client.ListSettlements(lowPriorityContext)
		require.NoError(t, err)
	}

	_, lowPriorityError := client.ListSettlements(lowPriorityContext)
	_, normalError := client.ListSettlements(t.Context())

	require.ErrorIs(t, lowPriorityError, paystack.ErrBudgetExhausted)
	assert.NoError(t, normalError)
}
