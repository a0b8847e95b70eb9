// Package quota counts usage per fixed time window in PostgreSQL, so limits hold across instances.
package quota

import (
	"time"

	"gorm.io/gorm"
)

// Quota is the limit of one counter in the window that starts at WindowStart.
type Quota struct {
	Key         string
	WindowStart time.Time
	Limit       int
	// ExceededError is returned by Consume when the limit would be passed.
	ExceededError error
}

// Consume adds amount to the counter, which restarts with each window. It adds nothing and
// returns q.ExceededError when the total would pass q.Limit.
func (q Quota) Consume(db *gorm.DB, amount int) error {
	if amount > q.Limit {
		return q.ExceededError
	}
	result := db.Exec(`
		INSERT INTO quota_counters AS counter (key, window_start, used) VALUES (?, ?, ?)
		ON CONFLICT (key) DO UPDATE
		SET window_start = greatest(counter.window_start, excluded.window_start),
		    used = excluded.used + CASE WHEN counter.window_start < excluded.window_start THEN 0 ELSE counter.used END
		WHERE counter.window_start < excluded.window_start OR counter.used + excluded.used <= ?`,
		q.Key, q.WindowStart, amount, q.Limit)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return q.ExceededError
	}
	return nil
}

// Release undoes a Consume of amount. It does nothing once a later window has started.
func (q Quota) Release(db *gorm.DB, amount int) error {
	return db.Exec("UPDATE quota_counters SET used = used - ? WHERE key = ? AND window_start = ?", amount, q.Key, q.WindowStart).Error
}

// CountRemaining returns the largest amount that Consume would accept now.
func (q Quota) CountRemaining(db *gorm.DB) (int, error) {
	var used int
	err := db.Raw("SELECT used FROM quota_counters WHERE key = ? AND window_start >= ?", q.Key, q.WindowStart).Scan(&used).Error
	return max(q.Limit-used, 0), err
}
