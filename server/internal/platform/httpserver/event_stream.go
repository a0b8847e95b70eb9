package httpserver

import (
	"encoding/json"
	"fmt"
	"io"
	"net"
	"time"

	"github.com/gofiber/fiber/v3"
)

// streamWriteTimeout is below the shutdown's drain timeout, so a stalled client cannot exhaust it.
const streamWriteTimeout = 5 * time.Second

// AppendEvent appends a server-sent event with a JSON payload to message.
// It panics when payload's type has no JSON encoding.
func AppendEvent(message []byte, name string, payload any) []byte {
	data, err := json.Marshal(payload)
	if err != nil {
		panic(fmt.Errorf("encode payload of event %q: %w", name, err))
	}
	return fmt.Appendf(message, "event: %s\ndata: %s\n\n", name, data)
}

// SendEventStream responds with the messages of AppendEvent until the channel is closed or a write
// fails, and then calls onClose. Only a write detects a departed client, so the sender needs a heartbeat.
func SendEventStream(c fiber.Ctx, messages <-chan []byte, onClose func()) error {
	c.Set(fiber.HeaderContentType, "text/event-stream")
	// no-transform disables compression, here and in proxies.
	c.Set(fiber.HeaderCacheControl, "no-cache, no-store, no-transform")
	c.Set("X-Accel-Buffering", "no")
	// A later request on this connection would inherit the write deadline.
	c.RequestCtx().SetConnectionClose()

	recordClose := getObserver(c).ObserveStream(c.Route().Path)
	return c.SendStream(&messageReader{messages: messages, connection: c.RequestCtx().Conn(), onClose: func() {
		onClose()
		recordClose()
	}})
}

// messageReader is the body of an event stream, which the server flushes after each Read.
// SendStreamWriter would add a goroutine and a buffer to every stream.
type messageReader struct {
	messages   <-chan []byte
	connection net.Conn
	onClose    func()
	// unreadBytes is the rest of the current message.
	unreadBytes []byte
}

// Read waits for one message, and adds those that are already queued.
func (r *messageReader) Read(buffer []byte) (length int, err error) {
	for length < len(buffer) {
		if len(r.unreadBytes) == 0 {
			if length > 0 && len(r.messages) == 0 {
				break
			}
			if isOpen := r.receiveMessage(); !isOpen {
				return 0, io.EOF
			}
		}
		copiedLength := copy(buffer[length:], r.unreadBytes)
		r.unreadBytes = r.unreadBytes[copiedLength:]
		length += copiedLength
	}
	return length, nil
}

// receiveMessage extends the write deadline for the message, or for the chunk that ends the response.
func (r *messageReader) receiveMessage() (isOpen bool) {
	r.unreadBytes, isOpen = <-r.messages
	_ = r.connection.SetWriteDeadline(time.Now().Add(streamWriteTimeout)) // The write reports a closed connection.
	return isOpen
}

func (r *messageReader) Close() error {
	r.onClose()
	return nil
}
