package payments

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// FailureRate counts neither abandoned checkouts, which stay pending, nor free orders.
type FailureRate struct{ FailedCount, AttemptCount int }

// failureRateQuery stops counting attempts once they bring the rate down to @maxPercent.
const failureRateQuery = `
WITH attempts AS NOT MATERIALIZED (
	SELECT status FROM payments WHERE event_id = @eventID AND completed_at > @since AND status <> 'pending' AND amount_kobo > 0
), failures AS (
	SELECT count(*) AS failed_count FROM attempts WHERE status = 'failed'
)
SELECT failed_count, (SELECT count(*) FROM (SELECT FROM attempts LIMIT failed_count * 100 / @maxPercent + 1) AS counted) AS attempt_count
FROM failures`

// FindFailureRate returns the failure rate of the payments to eventID that completed after since, if it exceeds maxPercent.
func FindFailureRate(db *gorm.DB, eventID uuid.UUID, since time.Time, maxPercent int) (rate FailureRate, isExceeded bool, err error) {
	err = db.Raw(failureRateQuery, map[string]any{"eventID": eventID, "since": since, "maxPercent": maxPercent}).Scan(&rate).Error
	if err != nil {
		return FailureRate{}, false, fmt.Errorf("count failed payments of event %s: %w", eventID, err)
	}
	if rate.FailedCount*100 <= rate.AttemptCount*maxPercent {
		return FailureRate{}, false, nil
	}
	return rate, true, nil
}
