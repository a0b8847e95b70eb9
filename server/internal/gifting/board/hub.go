package board

import (
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"

	"ariya/internal/platform/pubsub"
)

const (
	// minCycleInterval condenses a burst of notifications into one read and one write for each subscriber.
	minCycleInterval = 100 * time.Millisecond
	// pollInterval bounds the delay of a change that sends no notification, or whose notification was lost.
	pollInterval = 2 * time.Second
	// maxThrowsPerCycle is the number of notes that a big screen shows at once.
	maxThrowsPerCycle = 16
)

// pendingWork is what has happened to a watched event since its reader's last cycle.
type pendingWork struct {
	newSubscribers []*subscriber
	throws         []pubsub.ThrownNotes
	hasChanged     bool
	isPollDue      bool
}

// workQueue passes work to the goroutine of one event's reader.
type workQueue struct {
	work       pendingWork
	wakeSignal chan struct{}
}

func (q *workQueue) wakeReader() {
	select {
	case q.wakeSignal <- struct{}{}:
	default:
	}
}

// Hub runs one reader for each event that has a subscriber in this process.
type Hub struct {
	service        *Service
	logger         *slog.Logger
	shutdownSignal <-chan struct{}
	// mutex guards workQueues and their work.
	mutex      sync.Mutex
	workQueues map[uuid.UUID]*workQueue
}

// NewHub creates a hub whose streams end when shutdownSignal is closed.
func NewHub(service *Service, logger *slog.Logger, shutdownSignal <-chan struct{}) *Hub {
	return &Hub{service: service, logger: logger, shutdownSignal: shutdownSignal, workQueues: map[uuid.UUID]*workQueue{}}
}

// subscribe returns a subscriber whose first message is a snapshot read after this call.
func (h *Hub) subscribe(eventID uuid.UUID, viewer viewer) *subscriber {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	queue, isWatched := h.workQueues[eventID]
	if !isWatched {
		queue = &workQueue{wakeSignal: make(chan struct{}, 1)}
		h.workQueues[eventID] = queue
		go h.runReader(eventID, queue.wakeSignal)
	}
	added := newSubscriber(viewer)
	queue.work.newSubscribers = append(queue.work.newSubscribers, added)
	queue.wakeReader()
	return added
}

// HandleNotification wakes the reader of the notification's event, if it has one. It never blocks.
func (h *Hub) HandleNotification(notification pubsub.Notification) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	queue, isWatched := h.workQueues[notification.EventID]
	if !isWatched {
		return
	}
	if notification.Notes.Count == 0 {
		queue.work.hasChanged = true
	} else if len(queue.work.throws) < maxThrowsPerCycle {
		queue.work.throws = append(queue.work.throws, notification.Notes)
	}
	queue.wakeReader()
}

// runReader returns once the event has no subscriber, which a shutdown brings about.
func (h *Hub) runReader(eventID uuid.UUID, wakeSignal <-chan struct{}) {
	eventReader := newReader(h, eventID)
	pollTicks := time.Tick(pollInterval)
	for {
		isPollDue := false
		select {
		case <-wakeSignal:
		case <-h.shutdownSignal:
		case <-pollTicks:
			isPollDue = true
		}
		nextCycle := time.After(minCycleInterval)
		work := h.takeWork(eventID)
		work.isPollDue = isPollDue
		eventReader.runCycle(work)
		if len(eventReader.subscribers) == 0 && h.removeIdleQueue(eventID) {
			return
		}
		<-nextCycle
	}
}

func (h *Hub) takeWork(eventID uuid.UUID) pendingWork {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	work := h.workQueues[eventID].work
	h.workQueues[eventID].work = pendingWork{}
	return work
}

// removeIdleQueue reports false, and removes nothing, when a subscriber has arrived since takeWork.
func (h *Hub) removeIdleQueue(eventID uuid.UUID) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if len(h.workQueues[eventID].work.newSubscribers) > 0 {
		return false
	}
	delete(h.workQueues, eventID)
	return true
}
