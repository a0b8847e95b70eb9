package app_test

import (
	"fmt"
	"net/http"
	"runtime"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

const (
	burstSize = 40
	giftKobo  = 1_000_00
)

var frequentSweeps = map[string]string{"SWEEP_INTERVAL": "1s"}

// abortingReporter ends the goroutine of a request whose connection a fault has cut.
type abortingReporter struct{}

func (abortingReporter) Helper()               {}
func (abortingReporter) Fatalf(string, ...any) { runtime.Goexit() }

// runBurstWithFault pays gifts and uploads scans concurrently, and calls injectFault once the first
// of each has completed. It returns the guests whose scans the server acknowledged.
func runBurstWithFault(f testserver.EventFixture, injectFault func()) (acknowledgedGuestIDs []uuid.UUID) {
	checker := apiclient.New(abortingReporter{}, f.URL, &http.Transport{}).WithHeader("Authorization", "Bearer "+f.Host.Token)
	startSignal := make(chan struct{})
	paidCheckouts, acknowledgements := make(chan api.Checkout, burstSize), make(chan uuid.UUID, burstSize)
	var requests sync.WaitGroup
	for index := range burstSize {
		checkout := f.StartSpray(apiclient.JSON{"amountKobo": giftKobo})
		guest := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": fmt.Sprint("Guest ", index)})
		requests.Go(func() {
			<-startSignal
			// The payer has paid even when the webhook fails. The fake does not send it again.
			_ = f.Paystack.PayCheckout(checkout.CheckoutURL)
			paidCheckouts <- checkout
		})
		requests.Go(func() {
			<-startSignal
			if checker.Post("/checkins/sync", f.Host.BuildScanBatch(f.Event, apiclient.BuildScan(guest, f.Clock.Now()))).Status == http.StatusOK {
				acknowledgements <- guest.ID
			}
		})
	}

	close(startSignal)
	f.WaitUntil("a gift is paid and a scan is acknowledged", func() bool { return len(paidCheckouts) > 0 && len(acknowledgements) > 0 })
	injectFault()
	requests.Wait()

	close(acknowledgements)
	for guestID := range acknowledgements {
		acknowledgedGuestIDs = append(acknowledgedGuestIDs, guestID)
	}
	return acknowledgedGuestIDs
}

func assertNothingLost(t *testing.T, deployment *testserver.Deployment, f testserver.EventFixture, acknowledgedGuestIDs []uuid.UUID) {
	f.WaitUntil("every paid gift is credited", func() bool { return f.CountRows("ledger_entries") >= burstSize })

	assert.EqualValues(t, burstSize*giftKobo, getWithRetry[api.Wallet](f, "/wallet").CollectedKobo)
	checkedInGuests := getWithRetry[api.GuestPage](f, "/guests?filter=checked_in&limit=200").Items
	assert.Subset(t, database.MapRows(checkedInGuests, func(guest api.Guest) uuid.UUID { return guest.ID }), acknowledgedGuestIDs)
	output, err := deployment.BuildCommand("reconcile").CombinedOutput()
	assert.NoError(t, err, string(output))
}

// getWithRetry reads a path of the event. After a connection cut, each pooled connection can fail one request.
func getWithRetry[Body any](f testserver.EventFixture, pathSuffix string) Body {
	var response apiclient.Response
	f.WaitUntil("the server answers", func() bool {
		response = f.Host.Get(f.BuildPath(pathSuffix))
		return response.Status == http.StatusOK
	})
	return apiclient.Decode[Body](response)
}

func TestSIGKILLDuringABurstLosesNothing(t *testing.T) {
	t.Parallel()
	deployment := testserver.StartDeployment(t, frequentSweeps)
	f := deployment.CreateEventFixture()

	acknowledgedGuestIDs := runBurstWithFault(f, func() {
		require.NoError(t, deployment.Process.Process.Kill())
		require.Error(t, deployment.Process.Wait())
	})
	deployment.StartProcess(strings.TrimPrefix(deployment.URL, "http://"))

	assertNothingLost(t, deployment, f, acknowledgedGuestIDs)
}

func TestCutPostgreSQLConnectionsDuringABurstLoseNothing(t *testing.T) {
	t.Parallel()
	deployment := testserver.StartDeployment(t, frequentSweeps, map[string]string{"PGAPPNAME": "ariya-under-test"})
	f := deployment.CreateEventFixture()

	acknowledgedGuestIDs := runBurstWithFault(f, func() {
		cut := f.DB.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
			WHERE datname = current_database() AND application_name = 'ariya-under-test'`)
		require.Positive(t, cut.RowsAffected)
	})

	assertNothingLost(t, deployment, f, acknowledgedGuestIDs)
}

func TestWebhooksAndCheckInKeepWorkingWhenRedisStops(t *testing.T) {
	t.Parallel()
	redisURL, stopRedis := startRedisProxy(t)
	deployment := testserver.StartDeployment(t, frequentSweeps, map[string]string{"REDIS_URL": redisURL})
	f := deployment.CreateEventFixture()

	acknowledgedGuestIDs := runBurstWithFault(f, stopRedis)

	assert.Len(t, acknowledgedGuestIDs, burstSize)
	assertNothingLost(t, deployment, f, acknowledgedGuestIDs)
}

func TestServerIsReadyWithoutRedis(t *testing.T) {
	t.Parallel()
	server := testserver.StartDeployment(t, map[string]string{"REDIS_URL": "redis://" + testserver.ReserveAddress(t)})

	assert.Equal(t, http.StatusOK, server.Public.Get("/readyz").Status)
}

func TestSweepsRecoverLostWebhooksAfterRedisIsEmptied(t *testing.T) {
	t.Parallel()
	deployment := testserver.StartDeployment(t, frequentSweeps)
	f := deployment.CreateEventFixture()
	f.Paystack.HoldWebhooks()
	options, err := redis.ParseURL(f.Environment["REDIS_URL"])
	require.NoError(t, err)
	client := redis.NewClient(options)
	defer client.Close()

	acknowledgedGuestIDs := runBurstWithFault(f, func() {
		for _, key := range client.Keys(t.Context(), "*"+f.Environment["REDIS_NAMESPACE"]+"*").Val() {
			require.NoError(t, client.Del(t.Context(), key).Err())
		}
	})

	assert.Len(t, acknowledgedGuestIDs, burstSize)
	assertNothingLost(t, deployment, f, acknowledgedGuestIDs)
}
