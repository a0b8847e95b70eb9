package testserver

import (
	"time"

	"github.com/stretchr/testify/require"
)

// CountQueuedMessages returns the number of messages that have no outcome yet.
func (s *Server) CountQueuedMessages() int {
	s.tb.Helper()
	return s.countMessages("status = 'queued'")
}

// WaitForDeliveries waits until every message has an outcome.
func (s *Server) WaitForDeliveries() {
	s.tb.Helper()
	s.WaitUntil("no message is queued", func() bool { return s.CountQueuedMessages() == 0 })
}

// WaitForAttempts waits until no message is due or in flight. A claim lasts a minute, and a backoff at least ten.
func (s *Server) WaitForAttempts() {
	s.tb.Helper()
	s.WaitUntil("every due message was attempted", func() bool { return s.countMessages("due_at < ?", s.Clock.Now().Add(2*time.Minute)) == 0 })
}

// RetryMessagesAfter advances the clock by duration, and attempts the messages that are then due.
func (s *Server) RetryMessagesAfter(duration time.Duration) {
	s.tb.Helper()
	s.WaitForAttempts()
	s.Clock.Advance(duration)
	s.RunSweeps()
	s.WaitForAttempts()
}

func (s *Server) countMessages(condition string, arguments ...any) int {
	s.tb.Helper()
	var messageCount int64
	require.NoError(s.tb, s.DB.Table("messages").Where(condition, arguments...).Count(&messageCount).Error)
	return int(messageCount)
}
