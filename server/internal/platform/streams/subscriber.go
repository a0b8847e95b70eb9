package streams

import (
	"sync/atomic"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/platform/httpserver"
)

// maxQueuedMessages is about six seconds of a busy board. Subscribers share the messages' bytes.
const maxQueuedMessages = 64

// Subscriber is one open stream. Only the goroutine of its event sends on messages and closes it.
type Subscriber[Viewer any] struct {
	Viewer Viewer
	// sessionID is uuid.Nil for a stream that was opened without a session.
	sessionID   uuid.UUID
	messages    chan []byte
	isCancelled atomic.Bool
}

func newSubscriber[Viewer any](viewer Viewer, sessionID uuid.UUID) *Subscriber[Viewer] {
	return &Subscriber[Viewer]{Viewer: viewer, sessionID: sessionID, messages: make(chan []byte, maxQueuedMessages)}
}

// SendResponse responds with the subscriber's messages until either side ends the stream.
func (s *Subscriber[Viewer]) SendResponse(c fiber.Ctx) error {
	return httpserver.SendEventStream(c, s.messages, s.Cancel)
}

// Cancel ends the stream after its queued messages. Any goroutine may call it.
func (s *Subscriber[Viewer]) Cancel() {
	s.isCancelled.Store(true)
}

// Send never blocks: a subscriber with a full queue is cancelled, and catches up when it reconnects.
func (s *Subscriber[Viewer]) Send(message []byte) {
	if s.isCancelled.Load() {
		return
	}
	select {
	case s.messages <- message:
	default:
		s.Cancel()
	}
}

// SendToAll queues message for each of subscribers.
func SendToAll[Viewer any](subscribers []*Subscriber[Viewer], message []byte) {
	for _, subscriber := range subscribers {
		subscriber.Send(message)
	}
}

func cancelAll[Viewer any](subscribers []*Subscriber[Viewer]) {
	for _, subscriber := range subscribers {
		subscriber.Cancel()
	}
}
