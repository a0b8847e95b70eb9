// Package metrics collects an instance's Prometheus metrics. Every label value is a constant of the code or an HTTP status.
package metrics

import (
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// Metrics has its own registry, so several servers can run in one process.
type Metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
	responses       *prometheus.CounterVec
	openStreams     *prometheus.GaugeVec
	taskRuns        *prometheus.CounterVec
	paystackCalls   *prometheus.CounterVec
}

// New returns Metrics that include those of the Go runtime and the process.
func New() *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	return &Metrics{
		registry: registry,
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "ariya_http_request_duration_seconds", Help: "Time until a request's handler returns.",
		}, []string{"method", "route"}),
		responses: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "ariya_http_responses_total", Help: "Responses by status.",
		}, []string{"method", "route", "status"}),
		openStreams: factory.NewGaugeVec(prometheus.GaugeOpts{
			Name: "ariya_open_streams", Help: "Open server-sent event streams.",
		}, []string{"route"}),
		taskRuns: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "ariya_task_runs_total", Help: "Finished runs of tasks and sweeps.",
		}, []string{"task", "result"}),
		paystackCalls: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "ariya_paystack_calls_total", Help: "Calls to Paystack by HTTP status, which is 0 without a response.",
		}, []string{"operation", "status"}),
	}
}

// ObserveRequest records a finished request. route is its pattern, never its path.
func (m *Metrics) ObserveRequest(method, route string, status int, duration time.Duration) {
	m.requestDuration.WithLabelValues(method, route).Observe(duration.Seconds())
	m.responses.WithLabelValues(method, route, strconv.Itoa(status)).Inc()
}

// ObserveStream counts a stream as open until onClose is called.
func (m *Metrics) ObserveStream(route string) (onClose func()) {
	gauge := m.openStreams.WithLabelValues(route)
	gauge.Inc()
	return gauge.Dec
}

// ObserveTask records a run of the named task or sweep.
func (m *Metrics) ObserveTask(name string, runError error) {
	result := "success"
	if runError != nil {
		result = "failure"
	}
	m.taskRuns.WithLabelValues(name, result).Inc()
}

// ObservePaystackCall records a call. status is 0 when no response arrived.
func (m *Metrics) ObservePaystackCall(operation string, status int) {
	m.paystackCalls.WithLabelValues(operation, strconv.Itoa(status)).Inc()
}
