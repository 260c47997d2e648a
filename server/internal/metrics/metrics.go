// Package metrics collects the server's Prometheus metrics.
package metrics

import (
	"context"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"clausemark/server/internal/store"
)

const queryTimeout = 3 * time.Second

// Metrics is the registry of one server instance.
type Metrics struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
}

// New returns the process, pool, outbox and request metrics.
func New(database *store.Store) *Metrics {
	m := &Metrics{
		registry: prometheus.NewRegistry(),
		requestDurations: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name: "clausemark_http_request_duration_seconds",
			Help: "Duration of requests by OpenAPI operation and status.",
		}, []string{"operation", "status"}),
	}
	m.registry.MustRegister(
		m.requestDurations,
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(database.Pool(), "clausemark"),
		newQueryGauge(database, "clausemark_outbox_pending", "Number of mails that wait for delivery.",
			"SELECT count(*) FROM outbox WHERE completed_at IS NULL"),
		newQueryGauge(database, "clausemark_outbox_oldest_age_seconds", "Age of the oldest mail that waits for delivery.",
			"SELECT COALESCE(extract(epoch FROM now() - min(created_at)), 0) FROM outbox WHERE completed_at IS NULL"),
	)
	return m
}

// ObserveRequest records one request. operation must come from a fixed set.
func (m *Metrics) ObserveRequest(operation string, status int, duration time.Duration) {
	m.requestDurations.WithLabelValues(operation, strconv.Itoa(status)).Observe(duration.Seconds())
}

// NewHandler returns a handler that serves GET /metrics.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}

// newQueryGauge runs query at each scrape. The gauge is NaN if the query fails.
func newQueryGauge(database *store.Store, name, help, query string) prometheus.GaugeFunc {
	return prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: name, Help: help}, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
		defer cancel()
		var value float64
		if err := database.Pool().QueryRowContext(ctx, query).Scan(&value); err != nil {
			return math.NaN()
		}
		return value
	})
}
