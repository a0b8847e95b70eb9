package apiclient

import (
	"bufio"
	"bytes"
	"context"
	"encoding/json"
	"maps"
	"net/http"
	"path"
	"time"

	"ariya/internal/api"
)

const (
	streamTimeout       = 30 * time.Second
	maxStreamLineLength = 64 << 20
)

// StreamEvent is one server-sent event.
type StreamEvent struct {
	Name string
	Data []byte
}

// Stream reads an open stream. It ends with Close or with the server.
type Stream struct {
	client  Client
	ctx     context.Context
	scanner *bufio.Scanner
	Close   context.CancelFunc
}

// BuildBigScreenStreamPath returns the path of the event's board with the token of bigScreenURL.
func BuildBigScreenStreamPath(event api.Event, bigScreenURL string) string {
	return BuildEventPath(event, "/board?token="+path.Base(bigScreenURL))
}

// GetBoard returns the event's board as it is now.
func (c Client) GetBoard(event api.Event) api.BoardSnapshot {
	c.reporter.Helper()
	stream := c.OpenStream(BuildEventPath(event, "/board"))
	defer stream.Close()
	return stream.WaitForSnapshot()
}

// WatchBoard opens the event's board and skips its first snapshot.
func (c Client) WatchBoard(event api.Event) *Stream {
	c.reporter.Helper()
	stream := c.OpenStream(BuildEventPath(event, "/board"))
	stream.WaitForSnapshot()
	return stream
}

// OpenStream fails unless the server accepts the request for streamPath.
func (c Client) OpenStream(streamPath string) *Stream {
	c.reporter.Helper()
	ctx, cancel := context.WithCancel(context.Background())
	defer time.AfterFunc(streamTimeout, cancel).Stop()
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.baseURL+streamPath, nil)
	c.checkError(err)
	maps.Copy(request.Header, c.header)
	request.Header.Set("Accept", "text/event-stream")

	response, err := c.httpClient.Do(request) //nolint:bodyclose // Cancelling ctx closes the body.
	c.checkError(err)
	if response.StatusCode != http.StatusOK {
		c.reporter.Fatalf("GET %s: expected status 200, actual %d", streamPath, response.StatusCode)
	}
	scanner := bufio.NewScanner(response.Body)
	scanner.Buffer(nil, maxStreamLineLength)
	return &Stream{client: c, ctx: ctx, scanner: scanner, Close: cancel}
}

// ReadEvent blocks until the next event, and reports false when the stream has ended.
func (s *Stream) ReadEvent() (StreamEvent, bool) {
	var event StreamEvent
	for s.scanner.Scan() {
		line := s.scanner.Bytes()
		if name, isName := bytes.CutPrefix(line, []byte("event: ")); isName {
			event.Name = string(name)
		} else if data, isData := bytes.CutPrefix(line, []byte("data: ")); isData {
			event.Data = bytes.Clone(data)
		} else if len(line) == 0 && event.Data != nil {
			return event, true
		}
	}
	return StreamEvent{}, false
}

// WaitForSnapshot skips other events and returns the next snapshot.
func (s *Stream) WaitForSnapshot() api.BoardSnapshot {
	s.client.reporter.Helper()
	return waitForPayload[api.BoardSnapshot](s, "snapshot")
}

// WaitForUpdate skips other events and returns the next update.
func (s *Stream) WaitForUpdate() api.BoardUpdate {
	s.client.reporter.Helper()
	return waitForPayload[api.BoardUpdate](s, "update")
}

// WaitForNotes skips other events and returns the next thrown notes.
func (s *Stream) WaitForNotes() api.BoardNotes {
	s.client.reporter.Helper()
	return waitForPayload[api.BoardNotes](s, "notes")
}

// WaitForEvent skips other events and returns the next one with the given name.
func (s *Stream) WaitForEvent(name string) StreamEvent {
	s.client.reporter.Helper()
	defer time.AfterFunc(streamTimeout, s.Close).Stop()
	for event, isOpen := s.ReadEvent(); isOpen; event, isOpen = s.ReadEvent() {
		if event.Name == name {
			return event
		}
	}
	s.client.reporter.Fatalf("the stream ended or timed out before the event %q", name)
	return StreamEvent{}
}

// RequireEnd skips all events, and fails unless the server ends the stream.
func (s *Stream) RequireEnd() {
	s.client.reporter.Helper()
	defer time.AfterFunc(streamTimeout, s.Close).Stop()
	for isOpen := true; isOpen; {
		_, isOpen = s.ReadEvent()
	}
	if s.ctx.Err() != nil {
		s.client.reporter.Fatalf("the stream was still open after %s", streamTimeout)
	}
}

func waitForPayload[Payload any](stream *Stream, name string) Payload {
	stream.client.reporter.Helper()
	var payload Payload
	stream.client.checkError(json.Unmarshal(stream.WaitForEvent(name).Data, &payload))
	return payload
}
