package httpserver

import (
	"bufio"
	"encoding/json"
	"fmt"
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

	// The callback outlives c, which Fiber reuses for other requests.
	connection := c.RequestCtx().Conn()
	extendDeadline := func() { _ = connection.SetWriteDeadline(time.Now().Add(streamWriteTimeout)) }
	recordClose := getObserver(c).ObserveStream(c.Route().Path)
	return c.SendStreamWriter(func(writer *bufio.Writer) {
		defer recordClose()
		defer onClose()
		for message := range messages {
			extendDeadline()
			_, _ = writer.Write(message) // Flush returns the same error.
			if writer.Flush() != nil {
				return
			}
		}
		extendDeadline() // For the chunk that ends the response.
	})
}
