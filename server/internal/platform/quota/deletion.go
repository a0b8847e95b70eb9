package quota

import (
	"context"
	"time"

	"gorm.io/gorm"

	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
)

// counterRetention must exceed the longest window, which is a day.
const counterRetention = 48 * time.Hour

// CreateDeletionSweep returns the job that deletes the counters of past windows.
func CreateDeletionSweep(db *gorm.DB, serverClock clock.Clock) func(ctx context.Context) error {
	return func(ctx context.Context) error {
		return DeleteCounters(db.WithContext(ctx), "", serverClock.Now().Add(-counterRetention))
	}
}

// DeleteCounters deletes the counters whose key starts with keyPrefix and whose window started before cutoff.
// A window that starts at the Unix epoch never ends.
func DeleteCounters(db *gorm.DB, keyPrefix string, cutoff time.Time) error {
	isExpired := gorm.Expr("starts_with(key, ?) AND window_start > 'epoch' AND window_start < ?", keyPrefix, cutoff)
	return database.DeleteOldRows(db.Statement.Context, db, "quota_counters", "window_start", isExpired)
}
