package events

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData removes the content and staff of the subject's events, and the subject's assignments and blocks.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	for _, eventID := range subject.HostedEventIDs {
		if err := RemoveContent(tx, eventID); err != nil {
			return err
		}
	}
	return subject.ExecuteStatements(tx,
		"DELETE FROM staff_assignments WHERE event_id IN @hostedEvents OR phone = @phone OR email = @email",
		"DELETE FROM host_blocks WHERE user_id = @user OR host_id = @user",
	)
}
