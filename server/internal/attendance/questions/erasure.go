package questions

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData deletes the questions of the subject's events. The owner of the guests erases the answers.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx, "DELETE FROM questions WHERE event_id IN @hostedEvents")
}
