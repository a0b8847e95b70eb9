package app_test

import (
	"context"
	"fmt"
	"log/slog"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/platform/jobs"
	"ariya/internal/sales/stock"
)

const blockingSweepName = "test:block"

// runnerFixture has a sweep whose runs block until unblockSignal is closed.
type runnerFixture struct {
	*testserver.Server
	t             *testing.T
	redisClient   *redis.Client
	namespace     string
	runCount      atomic.Int64
	unblockSignal chan struct{}
}

func startRunnerFixture(t *testing.T) *runnerFixture {
	server := testserver.Start(t)
	options, err := redis.ParseURL(server.Environment["REDIS_URL"])
	require.NoError(t, err)
	redisClient := redis.NewClient(options)
	t.Cleanup(func() { assert.NoError(t, redisClient.Close()) })
	return &runnerFixture{
		Server: server, t: t, redisClient: redisClient,
		namespace: server.Environment["REDIS_NAMESPACE"] + "-runner", unblockSignal: make(chan struct{}),
	}
}

func (f *runnerFixture) createRunner(sweepInterval time.Duration) *jobs.Runner {
	runner := jobs.NewRunner(f.redisClient, f.namespace, sweepInterval, slog.New(slog.DiscardHandler))
	runner.RegisterSweep(jobs.QueueSMS, blockingSweepName, f.blockRun)
	return runner
}

func (f *runnerFixture) startRunner(runner *jobs.Runner) *jobs.Runner {
	require.NoError(f.t, runner.Start(time.Second))
	f.t.Cleanup(runner.Shutdown)
	return runner
}

func (f *runnerFixture) blockRun(context.Context) error {
	f.runCount.Add(1)
	select {
	case <-f.unblockSignal:
	case <-f.t.Context().Done():
	}
	return nil
}

func (f *runnerFixture) waitForRuns(expectedCount int64) {
	f.WaitUntil(fmt.Sprint(expectedCount, " runs have started"), func() bool { return f.runCount.Load() >= expectedCount })
}

func TestSweepEnqueuedDuringItsRunRunsAgainBeforeItsInterval(t *testing.T) {
	t.Parallel()
	f := startRunnerFixture(t)
	runner := f.startRunner(f.createRunner(time.Hour))
	runner.EnqueueSweep(blockingSweepName)
	f.waitForRuns(1)

	runner.EnqueueSweep(blockingSweepName)
	close(f.unblockSignal)

	f.waitForRuns(2)
}

func TestLongSweepRunsOnceAcrossInstances(t *testing.T) {
	t.Parallel()
	f := startRunnerFixture(t)
	for range 3 {
		f.startRunner(f.createRunner(time.Second)).EnqueueSweep(blockingSweepName)
	}
	f.waitForRuns(1)

	// The run lock would expire after 3 s without its renewal.
	assert.Never(t, func() bool { return f.runCount.Load() > 1 }, 4*time.Second, 100*time.Millisecond)
}

func TestSweepLockThatIsNeverReleasedDoesNotStallAnotherInstance(t *testing.T) {
	t.Parallel()
	f := startRunnerFixture(t)
	stopped := f.createRunner(time.Second)
	require.NoError(t, stopped.Start(time.Second))
	f.waitForRuns(1)
	stopped.Shutdown() // The run ignores its context, so it never releases the lock.

	f.startRunner(f.createRunner(time.Second))

	f.waitForRuns(2)
}

func TestBusyQueueLeavesTheWorkersOfOtherQueuesFree(t *testing.T) {
	t.Parallel()
	f := startRunnerFixture(t)
	runner := f.createRunner(time.Hour)
	var hasPaid atomic.Bool
	runner.RegisterTask(jobs.QueueSMS, "test:send", func(ctx context.Context, _ uuid.UUID) error { return f.blockRun(ctx) })
	runner.RegisterTask(jobs.QueueMoney, "test:pay", func(context.Context, uuid.UUID) error {
		hasPaid.Store(true)
		return nil
	})
	f.startRunner(runner)
	for range 50 {
		runner.EnqueueTask("test:send", uuid.New())
	}
	f.waitForRuns(8)

	runner.EnqueueTask("test:pay", uuid.New())

	f.WaitUntil("the money task has run", hasPaid.Load)
}

// startHangingSend invites 3,000 guests, half by SMS and half by email, through gateways that never answer.
func startHangingSend(t *testing.T, f testserver.WalletFixture) {
	const guestCount, concurrentSendCount = 3000, 16
	f.WaitForDeliveries()
	var guestList strings.Builder
	guestList.WriteString("Name,Phone,Email\n")
	for index := range guestCount / 2 {
		fmt.Fprintf(&guestList, "Texted %[1]d,+234803%07[1]d,\nEmailed %[1]d,,guest%[1]d@example.com\n", index)
	}
	f.Host.ImportGuests(f.Event, guestList.String())
	f.Outbox.BlockDeliveries(t.Context())
	for _, channel := range []string{"sms", "email"} {
		f.Host.Post(f.BuildPath("/invitations"), apiclient.JSON{"channel": channel}).RequireSuccess()
	}
	f.WaitUntil("both gateways hang", func() bool { return f.Outbox.CountBlockedDeliveries() >= concurrentSendCount })
}

func TestMoneyJobsRunWithinOneIntervalWhileBothGatewaysHang(t *testing.T) {
	t.Parallel()
	const sweepInterval, maxRunDuration = time.Second, 3 * time.Second
	f := testserver.StartWithWallet(t, map[string]string{"SWEEP_INTERVAL": sweepInterval.String()})
	f.Host.AddBankAccount(f.Event)
	f.PayGift()
	f.Paystack.CreateSettlement("success")
	f.WaitUntil("the first gift is settled", func() bool { return f.GetBalances().AvailableKobo > 0 })
	startHangingSend(t, f)
	f.Paystack.HoldWebhooks()
	f.PayGift()
	f.Host.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), nil)
	require.Equal(t, 1, f.CountRows("stock_reservations"))

	f.Clock.Advance(stock.ReservationDuration)
	f.Host.PostPayout(f.Event, testserver.GiftNetKobo).RequireSuccess()
	startedAt := time.Now() // asynq schedules by the real clock.
	f.WaitUntil("the payout is sent", func() bool { return len(f.Paystack.ListTransfers()) == 1 })
	f.WaitUntil("the second gift is verified", func() bool { return f.GetBalances().PendingKobo > 0 })
	f.WaitUntil("the reservation has expired", func() bool { return f.CountRows("stock_reservations") == 0 })

	assert.Less(t, time.Since(startedAt), sweepInterval+maxRunDuration)
	assert.Greater(t, f.CountQueuedMessages(), 1500)
}
