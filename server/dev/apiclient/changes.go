package apiclient

import (
	"slices"

	"ariya/internal/api"
)

// WatchChanges opens the event's change stream and skips its first message, which names every topic.
func (c Client) WatchChanges(event api.Event) *Stream {
	c.reporter.Helper()
	stream := c.OpenStream(BuildEventPath(event, "/changes"))
	stream.WaitForChange()
	return stream
}

// WaitForChange skips other events and returns the topics of the next change.
func (s *Stream) WaitForChange() []api.Topic {
	s.client.reporter.Helper()
	return waitForPayload[api.EventChange](s, "change").Topics
}

// WaitForScannerDelta skips other events and returns the next changed guests.
func (s *Stream) WaitForScannerDelta() api.ScannerDelta {
	s.client.reporter.Helper()
	return waitForPayload[api.ScannerDelta](s, "scanner")
}

// WaitForTopic skips events until a change names topic.
func (s *Stream) WaitForTopic(topic api.Topic) {
	s.client.reporter.Helper()
	for isNamed := false; !isNamed; {
		isNamed = slices.Contains(s.WaitForChange(), topic)
	}
}
