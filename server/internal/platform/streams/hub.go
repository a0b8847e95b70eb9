// Package streams keeps the open server-sent event streams of each event: it batches notifications,
// sends heartbeats, and ends a stream with its session or with the server.
package streams

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/pubsub"
)

const (
	// tickInterval is the longest time between two cycles. A tick alone runs no query.
	tickInterval = 2 * time.Second
	// batchDelay lets the topics of one commit, which are published one by one, share a cycle.
	batchDelay = 2 * time.Millisecond
	// maxThrowsPerCycle is the number of notes that a big screen shows at once.
	maxThrowsPerCycle = 16
)

// Work is what has happened to a watched event since its last cycle.
type Work[Viewer any] struct {
	NewSubscribers []*Subscriber[Viewer]
	ChangedTopics  []api.Topic
	Throws         []pubsub.ThrownNotes
	// IsPollDue holds once in each pollInterval.
	IsPollDue bool
	// RequestCycle starts another cycle. Any goroutine may call it.
	RequestCycle func()

	endedSessionIDs []uuid.UUID
}

// HasChanged reports whether any of topics is among ChangedTopics.
func (w Work[Viewer]) HasChanged(topics ...api.Topic) bool {
	return slices.ContainsFunc(w.ChangedTopics, func(changed api.Topic) bool { return slices.Contains(topics, changed) })
}

// Reader produces the messages of one event. One goroutine calls it.
type Reader[Viewer any] interface {
	// SendMessages handles one cycle. subscribers excludes work.NewSubscribers, whose streams an error ends.
	// After an error, the next cycle repeats work.ChangedTopics and work.IsPollDue.
	SendMessages(ctx context.Context, subscribers []*Subscriber[Viewer], work Work[Viewer]) error
}

// Dependencies holds what every hub of a process shares.
type Dependencies struct {
	Clock  clock.Clock
	Logger *slog.Logger
	// ShutdownSignal ends every stream when it is closed.
	ShutdownSignal <-chan struct{}
	// FindEndedSessions returns those of sessionIDs that are signed out or expired.
	FindEndedSessions func(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error)
}

// Hub runs one Reader for each event that has a subscriber in this process.
type Hub[Viewer any] struct {
	Dependencies
	// Topics are the topics whose changes start a cycle.
	Topics []api.Topic
	// MinCycleInterval condenses a burst of notifications into one cycle.
	MinCycleInterval time.Duration
	NewReader        func(eventID uuid.UUID) Reader[Viewer]

	// mutex guards workQueues and their work.
	mutex      sync.Mutex
	workQueues map[uuid.UUID]*workQueue[Viewer]
}

// workQueue passes work to the goroutine of one event.
type workQueue[Viewer any] struct {
	work       Work[Viewer]
	wakeSignal chan struct{}
}

func (q *workQueue[Viewer]) requestCycle() {
	select {
	case q.wakeSignal <- struct{}{}:
	default:
	}
}

// Subscribe returns a subscriber that the event's next cycle receives. sessionID is uuid.Nil without a session.
func (h *Hub[Viewer]) Subscribe(eventID uuid.UUID, viewer Viewer, sessionID uuid.UUID) *Subscriber[Viewer] {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.workQueues == nil {
		h.workQueues = map[uuid.UUID]*workQueue[Viewer]{}
	}
	queue, isWatched := h.workQueues[eventID]
	if !isWatched {
		queue = &workQueue[Viewer]{wakeSignal: make(chan struct{}, 1)}
		h.workQueues[eventID] = queue
		go h.runCycles(eventID, queue)
	}
	added := newSubscriber(viewer, sessionID)
	queue.work.NewSubscribers = append(queue.work.NewSubscribers, added)
	queue.requestCycle()
	return added
}

// HandleNotification adds notification to the next cycle of the events that it concerns. It never blocks.
func (h *Hub[Viewer]) HandleNotification(notification pubsub.Notification) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if notification.EndedSessionID != uuid.Nil {
		for _, queue := range h.workQueues {
			queue.work.endedSessionIDs = append(queue.work.endedSessionIDs, notification.EndedSessionID)
			queue.requestCycle()
		}
		return
	}
	if notification.IsLoss {
		for _, queue := range h.workQueues {
			queue.work.ChangedTopics = slices.Clone(h.Topics)
			queue.requestCycle()
		}
		return
	}
	queue, isWatched := h.workQueues[notification.EventID]
	if !isWatched {
		return
	}
	if topic := notification.Topic; slices.Contains(h.Topics, topic) && !slices.Contains(queue.work.ChangedTopics, topic) {
		queue.work.ChangedTopics = append(queue.work.ChangedTopics, topic)
		queue.requestCycle()
	}
	if notification.Notes.Count > 0 && len(queue.work.Throws) < maxThrowsPerCycle {
		queue.work.Throws = append(queue.work.Throws, notification.Notes)
		queue.requestCycle()
	}
}

// runCycles returns once the event has no subscriber, which a shutdown brings about.
func (h *Hub[Viewer]) runCycles(eventID uuid.UUID, queue *workQueue[Viewer]) {
	group := newSubscriberGroup(h.Dependencies, eventID, h.NewReader(eventID))
	ticks := time.Tick(tickInterval)
	for {
		select {
		case <-queue.wakeSignal:
			time.Sleep(batchDelay)
		case <-h.ShutdownSignal:
		case <-ticks:
		}
		nextCycle := time.After(h.MinCycleInterval)
		work := h.takeWork(eventID)
		work.RequestCycle = queue.requestCycle
		group.runCycle(work)
		if len(group.subscribers) == 0 && h.removeIdleQueue(eventID) {
			return
		}
		// A cycle without a notification does not delay the next change.
		if len(work.ChangedTopics)+len(work.Throws)+len(work.NewSubscribers) > 0 {
			select {
			case <-nextCycle:
			case <-h.ShutdownSignal:
			}
		}
	}
}

func (h *Hub[Viewer]) takeWork(eventID uuid.UUID) Work[Viewer] {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	work := h.workQueues[eventID].work
	h.workQueues[eventID].work = Work[Viewer]{}
	return work
}

// removeIdleQueue reports false, and removes nothing, when a subscriber has arrived since takeWork.
func (h *Hub[Viewer]) removeIdleQueue(eventID uuid.UUID) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if len(h.workQueues[eventID].work.NewSubscribers) > 0 {
		return false
	}
	delete(h.workQueues, eventID)
	return true
}
