package seating

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData deletes the seating of the subject's events, because a label or a group can name a family.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx,
		"DELETE FROM seating_runs WHERE event_id IN @hostedEvents",
		"DELETE FROM seating_tables WHERE event_id IN @hostedEvents",
	)
}
