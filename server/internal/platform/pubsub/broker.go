// Package pubsub carries notifications about events to this process and, over Redis, to other instances.
// Delivery is best effort: PostgreSQL holds all state, and subscribers are told of a loss.
package pubsub

import (
	"log/slog"
	"sync"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// sessionTopic is the topic of the trigger on the sessions table.
const sessionTopic = "session"

// ThrownNotes describes notes that a guest has thrown at the big screen.
type ThrownNotes struct {
	Count int `json:"count"`
	// NoteKobo is the value of one note. It selects the note's colour.
	NoteKobo int64 `json:"noteKobo"`
}

// Notification reports a changed topic of an event, notes thrown at its big screen, an ended session, or a loss.
type Notification struct {
	EventID        uuid.UUID   `json:"eventId,omitzero"`
	Topic          api.Topic   `json:"topic,omitzero"`
	Notes          ThrownNotes `json:"notes,omitzero"`
	EndedSessionID uuid.UUID   `json:"endedSessionId,omitzero"`
	// IsLoss reports that notifications of another instance may not have arrived, so anything may have changed.
	IsLoss bool `json:"-"`
}

// Broker publishes and receives notifications about events. Publishing never blocks and never fails.
type Broker struct {
	relay *redisRelay

	mutex    sync.RWMutex
	handlers []func(Notification)
}

// NewBroker creates a broker that relays over channel until Close.
func NewBroker(channel Channel, logger *slog.Logger) *Broker {
	broker := &Broker{}
	broker.relay = &redisRelay{
		channel:       channel,
		logger:        logger,
		stopSignal:    make(chan struct{}),
		instanceID:    uuid.New(),
		queue:         make(chan Notification, maxQueuedNotifications),
		deliver:       broker.callHandlers,
		lastSequences: map[uuid.UUID]uint64{},
	}
	broker.relay.sender.Go(broker.relay.runSender)
	return broker
}

// Close returns once the queued notifications have been offered to Redis, so that a process can exit right after a write.
func (b *Broker) Close() {
	close(b.relay.stopSignal)
	b.relay.sender.Wait()
}

// PublishChange is the database's change handler. No feature calls it.
func (b *Broker) PublishChange(change database.Change) {
	if change.Topic == sessionTopic {
		b.publish(Notification{EndedSessionID: change.SubjectID})
	} else {
		b.publish(Notification{EventID: change.SubjectID, Topic: api.Topic(change.Topic)})
	}
}

// PublishNotesThrown shows notes on the event's open boards.
func (b *Broker) PublishNotesThrown(eventID uuid.UUID, notes ThrownNotes) {
	b.publish(Notification{EventID: eventID, Notes: notes})
}

// Subscribe calls handler with every instance's notifications until Close. The handler must not block.
func (b *Broker) Subscribe(handler func(Notification)) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.handlers = append(b.handlers, handler)
	b.relay.startReceiving()
}

// publish calls the local handlers directly, so that they do not depend on Redis.
func (b *Broker) publish(notification Notification) {
	b.callHandlers(notification)
	b.relay.enqueue(notification)
}

func (b *Broker) callHandlers(notification Notification) {
	b.mutex.RLock()
	defer b.mutex.RUnlock()
	for _, handler := range b.handlers {
		handler(notification)
	}
}
