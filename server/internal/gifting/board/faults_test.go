package board_test

import (
	"fmt"
	"net"
	"net/http"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

// stallingGiftCount makes an update of about 7 MB, which is more than the socket buffers hold.
const stallingGiftCount = 10_000

// stallViewer opens a stream that is not read, and returns once the server has more to write than fits.
func stallViewer(t *testing.T, f testserver.EventFixture, readingStream *apiclient.Stream) net.Conn {
	t.Helper()
	connection, err := net.Dial("tcp", strings.TrimPrefix(f.URL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.(*net.TCPConn).SetReadBuffer(4096))
	_, err = fmt.Fprintf(connection, "GET %s HTTP/1.1\r\nHost: 127.0.0.1\r\n\r\n", buildBigScreenPath(f))
	require.NoError(t, err)
	_, err = connection.Read(make([]byte, 1))
	require.NoError(t, err)

	insertGifts(t, f, stallingGiftCount, f.Clock.Now())
	// The production binary ignores f.Clock, so only an announced change makes it read the gifts.
	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"description": "Come and dance"}).RequireSuccess()
	readingStream.WaitForEvent("update")
	return connection
}

func TestStalledViewerIsDisconnectedWhileOthersContinue(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	stream := f.Host.WatchBoard(f.Event)
	stalledConnection := stallViewer(t, f, stream)

	f.PaySpray(nil)

	assert.Equal(t, "Tola", stream.WaitForUpdate().Gifts[0].DisplayName)
	f.WaitUntil("the server closes the stalled connection", func() bool {
		_, err := stalledConnection.Write([]byte{'\n'})
		return err != nil
	})
}

func TestSIGTERMEndsReadingAndStalledStreams(t *testing.T) {
	t.Parallel()
	deployment := testserver.StartDeployment(t)
	f := deployment.CreateEventFixture()
	stream := f.Host.WatchBoard(f.Event)
	stallViewer(t, f, stream)

	require.NoError(t, deployment.Process.Process.Signal(syscall.SIGTERM))

	stream.RequireEnd()
	assert.NoError(t, deployment.Process.Wait())
}

// Thrown notes are not stored, so unlike a gift they cannot arrive through polling.
func TestNotesThrownOnOneInstanceReachABoardOnAnother(t *testing.T) {
	t.Parallel()
	deployment := testserver.StartDeployment(t)
	otherInstance := deployment.StartProcess(testserver.ReserveAddress(t))
	f := deployment.CreateEventFixture()
	stream := apiclient.New(t, otherInstance.URL, &http.Transport{}).OpenStream(buildBigScreenPath(f))
	checkout := f.PaySpray(nil)
	require.Len(t, stream.WaitForUpdate().Gifts, 1)

	throwNotes(f, checkout, 1)

	assert.Equal(t, 1, stream.WaitForNotes().Count)
}

func TestNotesReachTheSameInstanceWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t, map[string]string{"REDIS_URL": "redis://" + testserver.ReserveAddress(t)})
	checkout := f.PaySpray(nil)
	stream := f.Host.WatchBoard(f.Event)

	throwNotes(f, checkout, 1)

	assert.Equal(t, 1, stream.WaitForNotes().Count)
}
