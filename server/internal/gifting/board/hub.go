package board

import (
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

// inbox passes work to the goroutine of one event's reader.
type inbox struct {
	work       pendingWork
	wakeSignal chan struct{}
}

func (i *inbox) wakeReader() {
	select {
	case i.wakeSignal <- struct{}{}:
	default:
	}
}

// hub runs one reader for each event that has a subscriber in this process.
type hub struct {
	service *Service
	// mutex guards inboxes and their work.
	mutex   sync.Mutex
	inboxes map[uuid.UUID]*inbox
}

func newHub(service *Service) *hub {
	return &hub{service: service, inboxes: map[uuid.UUID]*inbox{}}
}

// subscribe returns a subscriber whose first message is a snapshot read after this call.
func (h *hub) subscribe(eventID uuid.UUID, viewer viewer) *subscriber {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	eventInbox, isWatched := h.inboxes[eventID]
	if !isWatched {
		eventInbox = &inbox{wakeSignal: make(chan struct{}, 1)}
		h.inboxes[eventID] = eventInbox
		go h.runReader(eventID, eventInbox.wakeSignal)
	}
	added := newSubscriber(viewer)
	eventInbox.work.newSubscribers = append(eventInbox.work.newSubscribers, added)
	eventInbox.wakeReader()
	return added
}

func (h *hub) handleNotification(notification pubsub.Notification) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	eventInbox, isWatched := h.inboxes[notification.EventID]
	if !isWatched {
		return
	}
	if notification.Notes.Count == 0 {
		eventInbox.work.hasChanged = true
	} else if len(eventInbox.work.throws) < maxThrowsPerCycle {
		eventInbox.work.throws = append(eventInbox.work.throws, notification.Notes)
	}
	eventInbox.wakeReader()
}

// runReader returns once the event has no subscriber, which a shutdown brings about.
func (h *hub) runReader(eventID uuid.UUID, wakeSignal <-chan struct{}) {
	eventReader := newReader(h.service, eventID)
	pollTicks := time.Tick(pollInterval)
	for {
		isPollDue := false
		select {
		case <-wakeSignal:
		case <-h.service.ShutdownSignal:
		case <-pollTicks:
			isPollDue = true
		}
		nextCycle := time.After(minCycleInterval)
		work := h.takeWork(eventID)
		work.isPollDue = isPollDue
		eventReader.runCycle(work)
		if len(eventReader.subscribers) == 0 && h.removeIdleInbox(eventID) {
			return
		}
		<-nextCycle
	}
}

func (h *hub) takeWork(eventID uuid.UUID) pendingWork {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	work := h.inboxes[eventID].work
	h.inboxes[eventID].work = pendingWork{}
	return work
}

// removeIdleInbox reports false, and removes nothing, when a subscriber has arrived since takeWork.
func (h *hub) removeIdleInbox(eventID uuid.UUID) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if len(h.inboxes[eventID].work.newSubscribers) > 0 {
		return false
	}
	delete(h.inboxes, eventID)
	return true
}
