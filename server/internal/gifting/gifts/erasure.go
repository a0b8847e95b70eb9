package gifts

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData makes the gifts to and from the subject anonymous.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx,
		`UPDATE gifts SET display_name = NULL, leaderboard_key = NULL, sender_name = NULL, sender_key = NULL, message = ''
		 WHERE event_id IN @hostedEvents OR payment_id IN @payments`,
	)
}
