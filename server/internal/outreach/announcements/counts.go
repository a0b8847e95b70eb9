package announcements

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Counts are an event's messages by state.
type Counts struct {
	// ScheduledCount includes the reminders that are switched on and have yet to go out.
	ScheduledCount int
	SentCount      int
}

// CountMessages counts the announcements and the reminders of eventID.
func CountMessages(db *gorm.DB, eventID uuid.UUID) (Counts, error) {
	var counts Counts
	err := db.Raw(`
		SELECT count(*) FILTER (WHERE status = 'sent') AS sent_count,
			count(*) FILTER (WHERE status = 'scheduled')
				+ (SELECT count(due_at) FROM reminders WHERE event_id = @event AND is_on) AS scheduled_count
		FROM announcements WHERE event_id = @event`, sql.Named("event", eventID)).Scan(&counts).Error
	if err != nil {
		return Counts{}, fmt.Errorf("count messages of event %s: %w", eventID, err)
	}
	return counts, nil
}
