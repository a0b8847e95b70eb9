package database

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const testPoolSize = 20

func newTransactionKey(eventID uuid.UUID, workload Workload) queueKey {
	return queueKey{eventID: eventID, workload: workload, isTransaction: true}
}

// acquireShare takes every connection that key gets without waiting.
func acquireShare(s *scheduler, key queueKey) (heldCount int) {
	for ; s.canGrant(key); heldCount++ {
		s.grantOrEnqueue(key)
	}
	return heldCount
}

func TestOneEventTakesHalfOfTheUnreservedConnections(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 9, acquireShare(newScheduler(testPoolSize), newTransactionKey(uuid.New(), WorkloadRequest)))
}

func TestWebhooksOfOneEventTakeMostOfAnIdlePool(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 15, acquireShare(newScheduler(testPoolSize), newTransactionKey(uuid.New(), WorkloadWebhook)))
}

func TestBackgroundStatementsOfNoEventHaveOneShare(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 9, acquireShare(newScheduler(testPoolSize), queueKey{workload: WorkloadBackground}))
}

func TestFourBlockedEventsLeaveAConnectionForAFifth(t *testing.T) {
	t.Parallel()
	s := newScheduler(testPoolSize)
	for range 4 {
		acquireShare(s, newTransactionKey(uuid.New(), WorkloadRequest))
	}

	assert.True(t, s.canGrant(newTransactionKey(uuid.New(), WorkloadRequest)))
}

func TestEventBlockedInEveryWorkloadLeavesAConnectionForAnother(t *testing.T) {
	t.Parallel()
	s, eventID := newScheduler(testPoolSize), uuid.New()
	for _, workload := range []Workload{WorkloadWebhook, WorkloadScan, WorkloadRequest, WorkloadBackground} {
		acquireShare(s, newTransactionKey(eventID, workload))
		acquireShare(s, queueKey{eventID: eventID, workload: workload})
	}

	assert.True(t, s.canGrant(newTransactionKey(uuid.New(), WorkloadRequest)))
}

func TestEventWithBlockedWritesCanStillRead(t *testing.T) {
	t.Parallel()
	s, eventID := newScheduler(testPoolSize), uuid.New()
	acquireShare(s, newTransactionKey(eventID, WorkloadRequest))

	assert.True(t, s.canGrant(queueKey{eventID: eventID}))
}

func TestReadsLeaveTheReserveToScans(t *testing.T) {
	t.Parallel()
	s := newScheduler(testPoolSize)
	acquireShare(s, queueKey{})

	assert.Equal(t, 2, acquireShare(s, newTransactionKey(uuid.New(), WorkloadScan)))
}

func TestWebhookOvertakesAnEarlierRead(t *testing.T) {
	t.Parallel()
	s, read, webhook := newScheduler(1), queueKey{}, queueKey{workload: WorkloadWebhook}
	acquireShare(s, read)
	s.grantOrEnqueue(read)
	s.grantOrEnqueue(webhook)

	s.release(read)

	assert.Equal(t, map[queueKey]int{webhook: 1}, s.heldCountByKey)
}

func TestClientWithATransactionDoesNotWaitForItsOwnShare(t *testing.T) {
	t.Parallel()
	s, key := newScheduler(testPoolSize), newTransactionKey(uuid.New(), WorkloadRequest)
	acquireShare(s, key)
	key.isNested = true

	assert.Equal(t, 11, acquireShare(s, key))
}

func TestCancelledWaiterTakesNoConnection(t *testing.T) {
	t.Parallel()
	s := newScheduler(1)
	acquireShare(s, queueKey{})
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	require.ErrorIs(t, s.acquire(ctx, queueKey{}), context.Canceled)
	s.release(queueKey{})

	assert.Zero(t, s.getStats().InUseCount)
	assert.Empty(t, s.queues)
}
