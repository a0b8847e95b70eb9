package gatecodes

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData deletes the codes of the subject's events, and those that the subject created.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx, "DELETE FROM gate_codes WHERE event_id IN @hostedEvents OR creator_id = @user")
}
