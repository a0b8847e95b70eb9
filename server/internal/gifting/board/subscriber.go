package board

import "sync/atomic"

// maxQueuedMessages is about six seconds of a busy board. Subscribers share the messages' bytes.
const maxQueuedMessages = 64

// subscriber is one open stream. Only the event's reader sends on messages and closes it.
type subscriber struct {
	viewer
	messages    chan []byte
	isCancelled atomic.Bool
}

func newSubscriber(viewer viewer) *subscriber {
	return &subscriber{viewer: viewer, messages: make(chan []byte, maxQueuedMessages)}
}

// cancel makes the reader remove the subscriber. Any goroutine may call it.
func (s *subscriber) cancel() {
	s.isCancelled.Store(true)
}

// send never blocks: a subscriber with a full queue is cancelled, and gets a snapshot when it reconnects.
func (s *subscriber) send(message []byte) {
	if s.isCancelled.Load() {
		return
	}
	select {
	case s.messages <- message:
	default:
		s.cancel()
	}
}

func sendToAll(subscribers []*subscriber, message []byte) {
	for _, current := range subscribers {
		current.send(message)
	}
}

func cancelAll(subscribers []*subscriber) {
	for _, current := range subscribers {
		current.cancel()
	}
}
