package pledges

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData deletes the pledges of the subject's events, which ends their links.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx, "DELETE FROM pledges WHERE event_id IN @hostedEvents")
}
