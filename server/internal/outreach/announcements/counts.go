package announcements

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Counts are an event's messages by state.
type Counts struct {
	ScheduledCount int
	SentCount      int
}

// CountMessages counts the announcements of eventID.
func CountMessages(db *gorm.DB, eventID uuid.UUID) (Counts, error) {
	var counts Counts
	err := db.Model(&Announcement{}).Where("event_id = ?", eventID).Select("count(*) AS sent_count").Scan(&counts).Error
	return counts, err
}
