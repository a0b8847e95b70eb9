package testserver

import (
	"github.com/stretchr/testify/require"

	"ariya/internal/finance/reconcile"
	"ariya/internal/platform/database"
)

// ListTaskChecks returns the name of the check behind each open operator task.
func (s *Server) ListTaskChecks() []string {
	s.tb.Helper()
	tasks, err := reconcile.ListTasks(s.DB, s.Clock.Now())
	require.NoError(s.tb, err)
	return database.MapRows(tasks, func(task reconcile.Task) string { return task.Check })
}
