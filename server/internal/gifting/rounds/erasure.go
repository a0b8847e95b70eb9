package rounds

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData replaces the titles of the rounds of the subject's events, which can name people.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx, "UPDATE rounds SET title = 'Round' WHERE event_id IN @hostedEvents")
}
