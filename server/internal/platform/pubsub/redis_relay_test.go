package pubsub

import (
	"encoding/json"
	"log/slog"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// receiveEmptyBatches returns what a relay delivers for another instance's batches with the given sequences.
func receiveEmptyBatches(t *testing.T, sequences ...uint64) (delivered []Notification) {
	t.Helper()
	relay := redisRelay{lastSequences: map[uuid.UUID]uint64{}}
	relay.deliver = func(notification Notification) { delivered = append(delivered, notification) }
	senderID := uuid.New()
	for _, sequence := range sequences {
		payload, err := json.Marshal(batch{InstanceID: senderID, Sequence: sequence})
		require.NoError(t, err)
		relay.deliverBatch(string(payload))
	}
	return delivered
}

func TestConsecutiveBatchesReportNoLoss(t *testing.T) {
	t.Parallel()

	assert.Empty(t, receiveEmptyBatches(t, 1, 2, 3))
}

func TestSkippedBatchReportsOneLoss(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []Notification{{IsLoss: true}}, receiveEmptyBatches(t, 1, 3, 4))
}

func createUnreachableChannel(t *testing.T) Channel {
	t.Helper()
	closedClient := redis.NewClient(&redis.Options{Network: "unix", Addr: t.TempDir()})
	require.NoError(t, closedClient.Close())
	return Channel{Client: closedClient}
}

func TestIdleRelayWithoutRedisReportsALossEveryHeartbeat(t *testing.T) {
	t.Parallel()
	channel := createUnreachableChannel(t)
	synctest.Test(t, func(t *testing.T) {
		relay := redisRelay{channel: channel, logger: slog.New(slog.DiscardHandler), stopSignal: make(chan struct{})}
		defer close(relay.stopSignal)
		delivered := make(chan Notification)
		relay.deliver = func(notification Notification) { delivered <- notification }
		startedAt := time.Now()

		go relay.runSender()

		assert.Equal(t, []Notification{{IsLoss: true}, {IsLoss: true}}, []Notification{<-delivered, <-delivered})
		assert.Equal(t, 2*heartbeatInterval, time.Since(startedAt))
	})
}

func TestCloseLeavesNoNotificationQueued(t *testing.T) {
	t.Parallel()
	broker := NewBroker(createUnreachableChannel(t), slog.New(slog.DiscardHandler))
	broker.PublishNotesThrown(uuid.New(), ThrownNotes{Count: 1})

	broker.Close()

	assert.Empty(t, broker.relay.queue)
}
