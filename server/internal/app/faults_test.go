package app_test

import (
	"fmt"
	"net/http"
	"runtime"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

const (
	burstSize = 40
	giftKobo  = 1_000_00
)

// frequentSweeps also bounds the pool, because test packages share PostgreSQL's connections.
var frequentSweeps = map[string]string{"SWEEP_INTERVAL": "1s", "DATABASE_POOL_SIZE": "8"}

// abortingReporter ends the goroutine of a request whose connection a fault has cut.
type abortingReporter struct{}

func (abortingReporter) Helper()               {}
func (abortingReporter) Fatalf(string, ...any) { runtime.Goexit() }

// runBurstWithFault pays gifts and uploads scans concurrently, and calls injectFault while they
// are in flight. It returns how many scans the server acknowledged.
func runBurstWithFault(f testserver.EventFixture, injectFault func()) (acknowledgedScanCount int) {
	checker := apiclient.New(abortingReporter{}, f.URL, &http.Transport{}).WithHeader("Authorization", "Bearer "+f.Host.Token)
	startSignal, firstPaymentSignal := make(chan struct{}), make(chan struct{}, burstSize)
	var acknowledgedCount atomic.Int64
	var requests sync.WaitGroup
	for index := range burstSize {
		checkout := f.StartSpray(apiclient.JSON{"amountKobo": giftKobo})
		guest := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": fmt.Sprint("Guest ", index)})
		requests.Go(func() {
			<-startSignal
			// The payer has paid even when the webhook fails. The fake does not send it again.
			_ = f.Paystack.PayCheckout(checkout.CheckoutURL)
			firstPaymentSignal <- struct{}{}
		})
		requests.Go(func() {
			<-startSignal
			if checker.Post("/checkins/sync", f.Host.BuildScanBatch(f.Event, apiclient.BuildScan(guest, f.Clock.Now()))).Status == http.StatusOK {
				acknowledgedCount.Add(1)
			}
		})
	}

	close(startSignal)
	<-firstPaymentSignal
	injectFault()
	requests.Wait()
	return int(acknowledgedCount.Load())
}

func assertNothingLost(t *testing.T, deployment *testserver.Deployment, f testserver.EventFixture, acknowledgedScanCount int) {
	f.WaitUntil("every paid gift is credited", func() bool { return f.CountRows("ledger_entries") >= burstSize })
	// After a connection cut, each pooled connection can fail one request.
	var response apiclient.Response
	f.WaitUntil("the server answers", func() bool {
		response = f.Host.Get(f.BuildPath("/command-center"))
		return response.Status == http.StatusOK
	})

	report := apiclient.Decode[api.CommandCenter](response)
	assert.EqualValues(t, burstSize*giftKobo, report.CollectedKobo)
	assert.GreaterOrEqual(t, report.CheckedInCount, acknowledgedScanCount)
	output, err := deployment.BuildCommand("reconcile").CombinedOutput()
	assert.NoError(t, err, string(output))
}

func TestSIGKILLDuringABurstLosesNothing(t *testing.T) {
	t.Parallel()
	deployment := testserver.StartDeployment(t, frequentSweeps)
	f := deployment.CreateEventFixture()

	acknowledgedScanCount := runBurstWithFault(f, func() {
		require.NoError(t, deployment.Process.Process.Kill())
		require.Error(t, deployment.Process.Wait())
	})
	deployment.StartProcess(strings.TrimPrefix(deployment.URL, "http://"))

	assertNothingLost(t, deployment, f, acknowledgedScanCount)
}

func TestCutPostgreSQLConnectionsDuringABurstLoseNothing(t *testing.T) {
	t.Parallel()
	deployment := testserver.StartDeployment(t, frequentSweeps, map[string]string{"PGAPPNAME": "ariya-under-test"})
	f := deployment.CreateEventFixture()

	acknowledgedScanCount := runBurstWithFault(f, func() {
		cut := f.DB.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
			WHERE datname = current_database() AND application_name = 'ariya-under-test'`)
		require.Positive(t, cut.RowsAffected)
	})

	assertNothingLost(t, deployment, f, acknowledgedScanCount)
}

func TestWebhooksAndCheckInKeepWorkingWhenRedisStops(t *testing.T) {
	t.Parallel()
	redisURL, stopRedis := startRedisProxy(t)
	deployment := testserver.StartDeployment(t, frequentSweeps, map[string]string{"REDIS_URL": redisURL})
	f := deployment.CreateEventFixture()

	runBurstWithFault(f, stopRedis)

	assertNothingLost(t, deployment, f, burstSize)
	assert.Equal(t, http.StatusOK, f.Public.Get("/readyz").Status)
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

	runBurstWithFault(f, func() {
		for _, key := range client.Keys(t.Context(), "*"+f.Environment["REDIS_NAMESPACE"]+"*").Val() {
			require.NoError(t, client.Del(t.Context(), key).Err())
		}
	})

	assertNothingLost(t, deployment, f, burstSize)
}
