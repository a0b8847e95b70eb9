package announcements

import (
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Counts are an event's messages by state.
type Counts struct {
	// ScheduledCount includes the reminders that are switched on and have yet to go out.
	ScheduledCount int
	SentCount      int
	// NextSendAt is nil when ScheduledCount is 0.
	NextSendAt *time.Time
}

// CountMessages counts the announcements and the reminders of eventID.
func CountMessages(db *gorm.DB, eventID uuid.UUID) (Counts, error) {
	var counts Counts
	err := db.Raw(`
		SELECT count(*) FILTER (WHERE status = 'sent') AS sent_count,
			count(*) FILTER (WHERE status = 'scheduled')
				+ (SELECT count(due_at) FROM reminders WHERE event_id = @event AND is_on) AS scheduled_count,
			least(min(send_at) FILTER (WHERE status = 'scheduled'),
				(SELECT min(due_at) FROM reminders WHERE event_id = @event AND is_on)) AS next_send_at
		FROM announcements WHERE event_id = @event`, sql.Named("event", eventID)).Scan(&counts).Error
	if err != nil {
		return Counts{}, fmt.Errorf("count messages of event %s: %w", eventID, err)
	}
	return counts, nil
}
