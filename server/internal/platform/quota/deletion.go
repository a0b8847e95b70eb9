package quota

import (
	"time"

	"gorm.io/gorm"
)

// DeleteCounters deletes the counters whose key starts with keyPrefix and whose window started before cutoff.
func DeleteCounters(db *gorm.DB, keyPrefix string, cutoff time.Time) error {
	return db.Exec("DELETE FROM quota_counters WHERE starts_with(key, ?) AND window_start < ?", keyPrefix, cutoff).Error
}
