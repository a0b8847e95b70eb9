package database

import (
	"context"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
)

const (
	// reserveDivisor keeps an eighth of the pool for urgent work.
	reserveDivisor = 8
	// urgentShareFactor lets the urgent work of one event take three quarters of an idle pool.
	urgentShareFactor = 3
)

// PoolStats describes a connection pool. WaitCount and WaitDuration are cumulative.
type PoolStats struct {
	Size         int
	InUseCount   int
	WaitingCount int
	WaitCount    int64
	WaitDuration time.Duration
}

// queueKey groups the requests for a connection that are served in order of arrival.
type queueKey struct {
	// eventID is uuid.Nil for work of no known event, which has one share in all.
	eventID       uuid.UUID
	workload      Workload
	isTransaction bool
	// isNested marks a client that holds a transaction. Waiting for its own share would deadlock it.
	isNested bool
}

func (k queueKey) hasPriority() bool {
	return k.isNested || k.workload.IsUrgent()
}

// usesShare is false for the lookups with which every request finds its caller and its event.
func (k queueKey) usesShare() bool {
	return k.eventID != uuid.Nil || k.isTransaction || k.workload == WorkloadBackground
}

type waiter struct {
	key            queueKey
	sequenceNumber int64
	granted        chan struct{}
}

func (w *waiter) precedes(other *waiter) bool {
	if w.key.hasPriority() != other.key.hasPriority() {
		return w.key.hasPriority()
	}
	return w.sequenceNumber < other.sequenceNumber
}

// scheduler decides who gets the next connection. No waiter in its queues satisfies canGrant.
type scheduler struct {
	mutex            sync.Mutex
	stats            PoolStats
	heldCountByEvent map[uuid.UUID]int
	heldCountByKey   map[queueKey]int
	queues           map[queueKey][]*waiter
}

func newScheduler(size int) *scheduler {
	return &scheduler{
		stats:            PoolStats{Size: size},
		heldCountByEvent: map[uuid.UUID]int{},
		heldCountByKey:   map[queueKey]int{},
		queues:           map[queueKey][]*waiter{},
	}
}

// canGrant lets an event hold as many connections as it leaves available, so its share shrinks as others need theirs.
func (s *scheduler) canGrant(key queueKey) bool {
	heldCount, reservedCount := s.heldCountByEvent[key.eventID], s.stats.Size/reserveDivisor
	availableCount := s.stats.Size - s.stats.InUseCount
	if !key.hasPriority() {
		availableCount -= reservedCount
	}
	switch {
	case availableCount <= 0:
		return false
	case heldCount == 0, key.isNested, !key.usesShare():
		return true
	case s.heldCountByKey[key] == 0:
		// Writes that wait for a lock must not stop the same event's reads and scans.
		// Only the last unreserved connection is kept for other events.
		return heldCount < s.stats.Size-reservedCount-1
	case key.workload.IsUrgent():
		return heldCount < urgentShareFactor*availableCount
	default:
		return heldCount < availableCount
	}
}

// acquire waits until key may take a connection. It fails only with the error of ctx.
func (s *scheduler) acquire(ctx context.Context, key queueKey) error {
	pending, isGranted := s.grantOrEnqueue(key)
	if isGranted {
		return nil
	}
	startedAt := time.Now() //nolint:forbidigo // The metric is the real duration of the wait.
	select {
	case <-pending.granted:
	case <-ctx.Done():
	}

	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.stats.WaitDuration += time.Since(startedAt)
	select {
	case <-pending.granted:
		return nil
	default:
		s.removeWaiter(pending)
		return ctx.Err()
	}
}

func (s *scheduler) grantOrEnqueue(key queueKey) (pending *waiter, isGranted bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.canGrant(key) {
		s.addHeld(key, 1)
		return nil, true
	}
	s.stats.WaitCount++
	s.stats.WaitingCount++
	pending = &waiter{key: key, sequenceNumber: s.stats.WaitCount, granted: make(chan struct{})}
	s.queues[key] = append(s.queues[key], pending)
	return pending, false
}

func (s *scheduler) release(key queueKey) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.addHeld(key, -1)
	for next := s.findNextWaiter(); next != nil; next = s.findNextWaiter() {
		s.removeWaiter(next)
		s.addHeld(next.key, 1)
		close(next.granted)
	}
}

func (s *scheduler) findNextWaiter() (next *waiter) {
	for key, queue := range s.queues {
		if (next == nil || queue[0].precedes(next)) && s.canGrant(key) {
			next = queue[0]
		}
	}
	return next
}

func (s *scheduler) removeWaiter(removed *waiter) {
	s.stats.WaitingCount--
	s.queues[removed.key] = slices.DeleteFunc(s.queues[removed.key], func(queued *waiter) bool { return queued == removed })
	if len(s.queues[removed.key]) == 0 {
		delete(s.queues, removed.key)
	}
}

func (s *scheduler) addHeld(key queueKey, delta int) {
	s.stats.InUseCount += delta
	addCount(s.heldCountByKey, key, delta)
	if key.usesShare() {
		addCount(s.heldCountByEvent, key.eventID, delta)
	}
}

func (s *scheduler) getStats() PoolStats {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.stats
}

func addCount[Key comparable](counts map[Key]int, key Key, delta int) {
	counts[key] += delta
	if counts[key] == 0 {
		delete(counts, key)
	}
}
