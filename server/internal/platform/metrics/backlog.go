package metrics

import (
	"context"
	"time"

	"github.com/prometheus/client_golang/prometheus"
)

// backlogTimeout is below Prometheus's default scrape timeout of 10 s.
const backlogTimeout = 3 * time.Second

var (
	dueRowsDescriptor = prometheus.NewDesc("ariya_backlog_rows", "Rows of outstanding work that are due, over all instances.", []string{"work"}, nil)
	lagDescriptor     = prometheus.NewDesc("ariya_backlog_lag_seconds", "How long the oldest of those rows has been due.", []string{"work"}, nil)
)

// Backlog is the due rows of one kind of outstanding work.
type Backlog struct {
	Work       string
	RowCount   int
	LagSeconds float64
}

// RegisterBacklogs calls readBacklogs on each scrape.
func (m *Metrics) RegisterBacklogs(readBacklogs func(ctx context.Context) ([]Backlog, error)) {
	m.registry.MustRegister(backlogCollector(readBacklogs))
}

type backlogCollector func(ctx context.Context) ([]Backlog, error)

func (backlogCollector) Describe(descriptors chan<- *prometheus.Desc) {
	descriptors <- dueRowsDescriptor
	descriptors <- lagDescriptor
}

func (readBacklogs backlogCollector) Collect(samples chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), backlogTimeout)
	defer cancel()
	backlogs, err := readBacklogs(ctx)
	if err != nil {
		samples <- prometheus.NewInvalidMetric(dueRowsDescriptor, err)
		return
	}
	for _, backlog := range backlogs {
		samples <- prometheus.MustNewConstMetric(dueRowsDescriptor, prometheus.GaugeValue, float64(backlog.RowCount), backlog.Work)
		samples <- prometheus.MustNewConstMetric(lagDescriptor, prometheus.GaugeValue, backlog.LagSeconds, backlog.Work)
	}
}
