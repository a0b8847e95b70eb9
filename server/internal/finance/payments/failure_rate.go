package payments

import (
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

// SelectFailureRate selects the FailureRate of the payments to eventID that completed after since.
// Its AttemptCount is complete only if the rate exceeds maxPercent.
func SelectFailureRate(db *gorm.DB, eventID uuid.UUID, since time.Time, maxPercent int) *gorm.DB {
	return db.Raw(failureRateQuery, map[string]any{"eventID": eventID, "since": since, "maxPercent": maxPercent})
}

// ExceedsPercent reports whether more than maxPercent of the attempts failed.
func (r FailureRate) ExceedsPercent(maxPercent int) bool {
	return r.FailedCount*100 > r.AttemptCount*maxPercent
}
