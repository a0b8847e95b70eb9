package thankyous

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData deletes the thank-you texts of the subject's events. A mark holds only ids.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx, "DELETE FROM thank_you_messages WHERE event_id IN @hostedEvents")
}
