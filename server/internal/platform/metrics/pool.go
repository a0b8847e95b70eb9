package metrics

import (
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

// RegisterPool reports the connection pool of db on each scrape.
func (m *Metrics) RegisterPool(db *gorm.DB) {
	factory := promauto.With(m.registry)
	factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "ariya_database_pool_size", Help: "The most connections that the instance opens."},
		func() float64 { return float64(database.GetPoolStats(db).Size) })
	factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "ariya_database_used_connections", Help: "Connections in use."},
		func() float64 { return float64(database.GetPoolStats(db).InUseCount) })
	factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "ariya_database_waiters", Help: "Requests and jobs that wait for a connection."},
		func() float64 { return float64(database.GetPoolStats(db).WaitingCount) })
	factory.NewCounterFunc(prometheus.CounterOpts{Name: "ariya_database_waits_total", Help: "Waits for a connection."},
		func() float64 { return float64(database.GetPoolStats(db).WaitCount) })
	factory.NewCounterFunc(prometheus.CounterOpts{Name: "ariya_database_wait_seconds_total", Help: "Time spent waiting for a connection."},
		func() float64 { return database.GetPoolStats(db).WaitDuration.Seconds() })
}
