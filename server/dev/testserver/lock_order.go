package testserver

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// RunBehindLock holds the lock that lockSQL takes until each of requests, in order, waits for a lock. It returns when all have ended.
func (s *Server) RunBehindLock(t *testing.T, lockSQL string, requests ...func()) {
	t.Helper()
	blocker := s.DB.Begin()
	defer blocker.Rollback()
	require.NoError(t, blocker.Exec(lockSQL).Error)

	var running sync.WaitGroup
	for index, sendRequest := range requests {
		running.Go(sendRequest)
		s.WaitForLockWaiters(index + 1)
	}
	require.NoError(t, blocker.Commit().Error)
	running.Wait()
}

// WaitForLockWaiters waits until at least waiterCount database sessions wait for a lock.
func (s *Server) WaitForLockWaiters(waiterCount int) {
	s.tb.Helper()
	s.WaitUntil("the request waits for a lock", func() bool {
		return s.DB.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").RowsAffected >= int64(waiterCount)
	})
}
