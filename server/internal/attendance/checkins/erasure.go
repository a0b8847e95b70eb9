package checkins

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData deletes the subject's devices and the checkpoints of their events. Their scans stay, and refer to an empty account.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx, "DELETE FROM scanner_devices WHERE user_id = @user", "DELETE FROM checkpoints WHERE event_id IN @hostedEvents")
}
