package httpserver

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"strings"

	"github.com/gofiber/fiber/v3"
	"golang.org/x/sync/semaphore"
)

const (
	// maxBufferedBytes is the largest body that is read straight into memory.
	maxBufferedBytes = 64 << 10
	// The budgets of the larger bodies that are in memory at once. JSON takes many times its size once decoded.
	uploadBudgetBytes = 24 << 20
	jsonBudgetBytes   = 4 << 20
	// maxDiscardedBytes is the largest refused body that is still read to its end.
	maxDiscardedBytes = 2 * maxUploadBytes
)

// bodyReader bounds the memory of request bodies. A large body is first received into a temporary
// file, so a slow sender holds no part of a budget.
type bodyReader struct {
	spool *spool
	// The budgets are separate so that no scan waits behind photos or behind another event's writes.
	uploadBudget, urgentBudget, defaultBudget *semaphore.Weighted
}

func newBodyReader() *bodyReader {
	return &bodyReader{
		spool:         &spool{bytesByAddress: map[string]int64{}},
		uploadBudget:  semaphore.NewWeighted(uploadBudgetBytes),
		urgentBudget:  semaphore.NewWeighted(jsonBudgetBytes),
		defaultBudget: semaphore.NewWeighted(jsonBudgetBytes),
	}
}

type spooledBodyKey struct{}

// receiveBody reads the body from the network. It runs before the request's timeout starts.
func (r *bodyReader) receiveBody(c fiber.Ctx) error {
	const chunkedLength = -1
	stream, length := c.Request().BodyStream(), c.Request().Header.ContentLength()
	switch {
	case stream == nil, length <= 0 && length != chunkedLength:
		return c.Next()
	case c.Get(fiber.HeaderContentEncoding) != "": // Fiber would inflate the body after the size checks.
		return errUnreadableRequest
	case length > maxBufferedBytes, length == chunkedLength:
		return r.spoolBody(c, stream, length)
	}
	content := make([]byte, length)
	if _, err := io.ReadFull(stream, content); err != nil {
		return errUnreadableRequest
	}
	c.Request().SetBodyRaw(content)
	return c.Next()
}

func (r *bodyReader) spoolBody(c fiber.Ctx, stream io.Reader, declaredLength int) error {
	maxBytes, errTooLarge := maxJSONBytes, errRequestTooLarge
	if isMultipart(c) {
		maxBytes, errTooLarge = maxUploadBytes, errFileTooLarge
	}
	if declaredLength > maxBytes {
		// Closing a connection with unread bytes resets it, and a client that is still sending then loses the message.
		if declaredLength <= maxDiscardedBytes {
			_, _ = io.Copy(io.Discard, stream)
		}
		return errTooLarge
	}
	file, err := os.CreateTemp("", "ariya-body-")
	if err != nil {
		return fmt.Errorf("spool request body: %w", err)
	}
	defer file.Close()
	// The open file outlives its name, so a crash leaves nothing on disk.
	if err := os.Remove(file.Name()); err != nil {
		return fmt.Errorf("spool request body: %w", err)
	}
	body := &spooledBody{file: file, spool: r.spool, clientAddress: GetClientAddress(c.Context())}
	defer r.spool.releaseBody(body)

	_, err = io.Copy(body, io.LimitReader(stream, int64(maxBytes)+1))
	_, isDiskError := errors.AsType[*fs.PathError](err)
	switch {
	case isDiskError, errors.Is(err, errSpoolFull):
		return fmt.Errorf("spool request body: %w", err)
	case err != nil:
		return errUnreadableRequest
	case body.size < int64(declaredLength): // The stream reports a closed connection as the end of the body.
		return errUnreadableRequest
	case body.size > int64(maxBytes):
		return errTooLarge
	}
	c.Locals(spooledBodyKey{}, body)
	return c.Next()
}

// loadBody waits until a spooled body fits its budget, and keeps it in memory while the handler runs.
func (r *bodyReader) loadBody(c fiber.Ctx) error {
	body, isSpooled := c.Locals(spooledBodyKey{}).(*spooledBody)
	if !isSpooled {
		return c.Next()
	}
	// A chunked body is spooled however small it turns out to be.
	if body.size > maxBufferedBytes {
		budget := r.selectBudget(c)
		if err := budget.Acquire(c.Context(), body.size); err != nil {
			return fmt.Errorf("wait for memory for a body of %d bytes: %w", body.size, err)
		}
		defer budget.Release(body.size)
	}
	content := make([]byte, body.size)
	if _, err := body.file.ReadAt(content, 0); err != nil {
		return fmt.Errorf("read spooled request body: %w", err)
	}
	c.Request().SetBodyRaw(content)
	defer c.Request().ResetBody()
	return c.Next()
}

func (r *bodyReader) selectBudget(c fiber.Ctx) *semaphore.Weighted {
	switch {
	case isMultipart(c):
		return r.uploadBudget
	case getWorkload(c).IsUrgent():
		return r.urgentBudget
	default:
		return r.defaultBudget
	}
}

func isMultipart(c fiber.Ctx) bool {
	return strings.HasPrefix(c.Get(fiber.HeaderContentType), fiber.MIMEMultipartForm)
}
