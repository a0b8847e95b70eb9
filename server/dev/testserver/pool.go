package testserver

import "ariya/internal/platform/database"

// GetPoolStats describes the connection pool of an in-process server.
func (s *Server) GetPoolStats() database.PoolStats {
	return database.GetPoolStats(s.app.DB)
}
