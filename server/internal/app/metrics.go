package app

import (
	"context"
	"fmt"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/metrics"
)

// createMetrics connects every source of measurements.
func createMetrics(server *fiber.App, r *resources, s *services) *metrics.Metrics {
	created := metrics.New()
	created.RegisterPool(r.db)
	created.RegisterBacklogs(r.readBacklogs)
	httpserver.SetObserver(server, created)
	r.jobs.ObserveRun = created.ObserveTask
	s.payments.Paystack.ObserveCall = created.ObservePaystackCall // Every service shares this client.
	return created
}

// workTable holds rows of outstanding work. An index must cover dueSQL or condition.
type workTable struct{ work, table, dueSQL, condition string }

// messageDueSQL keeps a message overdue between its retries, so that a gateway's outage shows.
const messageDueSQL = "least(due_at, first_failed_at)"

var workTables = []workTable{
	{"payments", "payments", "verify_due_at", "true"},
	{"payouts", "payouts", "check_due_at", "true"},
	{"refunds", "refunds", "due_at", "true"},
	{"disputes", "disputes", "check_due_at", "true"},
	{"transfer_accounts", "transfer_accounts", "due_at", "true"},
	{"announcements", "announcements", "send_at", "status = 'scheduled'"},
	{"sms", "messages", messageDueSQL, "due_at IS NOT NULL AND channel = 'sms'"},
	{"email", "messages", messageDueSQL, "due_at IS NOT NULL AND channel = 'email'"},
	{"push", "messages", messageDueSQL, "due_at IS NOT NULL AND channel = 'push'"},
}

// readBacklogs measures the jobs' lag in PostgreSQL, so it also grows while Redis is down.
func (r *resources) readBacklogs(ctx context.Context) ([]metrics.Backlog, error) {
	now := r.clock.Now()
	backlogs := make([]metrics.Backlog, len(workTables))
	for index, source := range workTables {
		err := r.db.WithContext(ctx).Table(source.table).Where(source.condition+" AND "+source.dueSQL+" <= ?", now).
			Select("count(*) AS row_count, coalesce(date_part('epoch', ?::timestamptz - min("+source.dueSQL+")), 0) AS lag_seconds", now).
			Scan(&backlogs[index]).Error
		if err != nil {
			return nil, fmt.Errorf("read backlog of %s: %w", source.work, err)
		}
		backlogs[index].Work = source.work
	}
	return backlogs, nil
}
