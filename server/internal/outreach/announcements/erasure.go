package announcements

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData deletes the announcements and the reminders of the subject's events.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx,
		"DELETE FROM announcements WHERE event_id IN @hostedEvents",
		"DELETE FROM reminders WHERE event_id IN @hostedEvents",
	)
}
