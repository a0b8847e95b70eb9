package notify

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData deletes the queued messages to the subject.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx, "DELETE FROM messages WHERE recipient IN (@phone, @email)")
}
