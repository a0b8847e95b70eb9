package httpserver

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var largeBody = strings.Repeat("a", 2*maxBufferedBytes)

func echoBody(c fiber.Ctx) error {
	return c.Send(c.BodyRaw())
}

func newEchoServer() *fiber.App {
	return newReaderServer(newBodyReader(), echoBody)
}

// newReaderServer runs handler behind reader alone.
func newReaderServer(reader *bodyReader, handler fiber.Handler) *fiber.App {
	server := fiber.New(fiber.Config{StreamRequestBody: true, ErrorHandler: sendError})
	server.Use(newAddressHasher("secret"), reader.receiveBody, reader.loadBody, handler)
	return server
}

// postRaw sends header and body as they are, and then closes the sending side of the connection.
func postRaw(t *testing.T, server *fiber.App, path, header, body string) (status int, responseBody string) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	defer listener.Close()
	go func() { _ = server.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	connection, err := net.DialTCP("tcp", nil, listener.Addr().(*net.TCPAddr))
	require.NoError(t, err)
	defer connection.Close()

	_, err = fmt.Fprintf(connection, "POST %s HTTP/1.1\r\nHost: localhost\r\n%s\r\n\r\n%s", path, header, body)
	require.NoError(t, err)
	require.NoError(t, connection.CloseWrite())
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, string(content)
}

func formatLengthHeader(length int) string {
	return fmt.Sprint("Content-Length: ", length)
}

func TestLargeBodyReachesItsHandlerWhole(t *testing.T) {
	t.Parallel()
	_, actual := postRaw(t, newEchoServer(), "/", formatLengthHeader(len(largeBody)), largeBody)

	assert.Equal(t, largeBody, actual)
}

func TestChunkedBodyReachesItsHandlerWhole(t *testing.T) {
	t.Parallel()
	_, actual := postRaw(t, newEchoServer(), "/", "Transfer-Encoding: chunked", "2\r\nab\r\n1\r\nc\r\n0\r\n\r\n")

	assert.Equal(t, "abc", actual)
}

func TestTruncatedBodyIsRefused(t *testing.T) {
	t.Parallel()
	for _, body := range []string{largeBody[:maxBufferedBytes/2], largeBody} {
		status, _ := postRaw(t, newEchoServer(), "/", formatLengthHeader(len(body)+1), body)

		assert.Equal(t, http.StatusBadRequest, status)
	}
}

func TestBodyFarPastItsLimitIsRefusedFromItsHeader(t *testing.T) {
	t.Parallel()
	const prefetchedBytes = 8 << 10
	for _, contentType := range []string{fiber.MIMEMultipartForm, fiber.MIMEApplicationJSON} {
		header := "Content-Type: " + contentType + "\r\n" + formatLengthHeader(maxDiscardedBytes+1)

		status, _ := postRaw(t, newEchoServer(), "/", header, largeBody[:prefetchedBytes])

		assert.Equal(t, http.StatusRequestEntityTooLarge, status, contentType)
	}
}

func TestChunkedBodyIsRefusedWhenItPassesItsLimit(t *testing.T) {
	t.Parallel()
	unfinishedBody := fmt.Sprintf("%x\r\n%s\r\n", maxJSONBytes+1, strings.Repeat("a", maxJSONBytes+1))

	status, _ := postRaw(t, newEchoServer(), "/", "Transfer-Encoding: chunked", unfinishedBody)

	assert.Equal(t, http.StatusRequestEntityTooLarge, status)
}

func TestBodyIsRefusedWhileTheSpoolIsFull(t *testing.T) {
	t.Parallel()
	reader := newBodyReader()
	reader.spool.totalBytes = maxSpooledBytes

	status, _ := postRaw(t, newReaderServer(reader, echoBody), "/", "Transfer-Encoding: chunked", "1\r\na\r\n0\r\n\r\n")

	assert.Equal(t, http.StatusServiceUnavailable, status)
}

func TestOneAddressLeavesHalfOfTheSpoolToOthers(t *testing.T) {
	t.Parallel()
	shared := newBodyReader().spool
	require.NoError(t, shared.reserveBytes("first", maxSpooledBytes/2))

	assert.ErrorIs(t, shared.reserveBytes("first", 1), errSpoolFull)
	assert.NoError(t, shared.reserveBytes("second", maxSpooledBytes/2))
}

func TestTruncatedBodyLeavesTheSpoolEmpty(t *testing.T) {
	t.Parallel()
	reader := newBodyReader()

	postRaw(t, newReaderServer(reader, echoBody), "/", formatLengthHeader(len(largeBody)+1), largeBody)

	reader.spool.mutex.Lock()
	defer reader.spool.mutex.Unlock()
	assert.Zero(t, reader.spool.totalBytes)
	assert.Empty(t, reader.spool.bytesByAddress)
}

func TestLargeBodyHoldsItsBudgetWhileItsHandlerRuns(t *testing.T) {
	t.Parallel()
	reader := newBodyReader()
	server := newReaderServer(reader, func(c fiber.Ctx) error { return c.JSON(reader.defaultBudget.TryAcquire(jsonBudgetBytes)) })

	_, isBudgetFree := postRaw(t, server, "/", formatLengthHeader(len(largeBody)), largeBody)

	assert.Equal(t, "false", isBudgetFree)
	assert.True(t, reader.defaultBudget.TryAcquire(jsonBudgetBytes))
}

func TestLargeScanBatchDoesNotWaitForOtherBodies(t *testing.T) {
	t.Parallel()
	reader := newBodyReader()
	require.True(t, reader.uploadBudget.TryAcquire(uploadBudgetBytes) && reader.defaultBudget.TryAcquire(jsonBudgetBytes))

	status, _ := postRaw(t, newReaderServer(reader, echoBody), "/checkins/sync", formatLengthHeader(len(largeBody)), largeBody)

	assert.Equal(t, http.StatusOK, status)
}
