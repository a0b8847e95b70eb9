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
	relay := NewBroker(Channel{}, slog.New(slog.DiscardHandler), t.Context().Done()).relay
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

func TestIdleRelayWithoutRedisReportsALossEveryHeartbeat(t *testing.T) {
	t.Parallel()
	closedClient := redis.NewClient(&redis.Options{Network: "unix", Addr: t.TempDir()})
	require.NoError(t, closedClient.Close())
	synctest.Test(t, func(t *testing.T) {
		broker := NewBroker(Channel{Client: closedClient}, slog.New(slog.DiscardHandler), t.Context().Done())
		delivered := make(chan Notification)
		broker.relay.deliver = func(notification Notification) { delivered <- notification }
		startedAt := time.Now()

		go broker.relay.runSender()

		assert.Equal(t, []Notification{{IsLoss: true}, {IsLoss: true}}, []Notification{<-delivered, <-delivered})
		assert.Equal(t, 2*heartbeatInterval, time.Since(startedAt))
	})
}
