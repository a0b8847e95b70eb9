package registry

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData archives the funds and items of the subject's events, and removes the funds' text.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx,
		"UPDATE funds SET title = '', description = '', is_featured = false, archived_at = @now WHERE event_id IN @hostedEvents",
		"UPDATE registry_items SET archived_at = @now WHERE event_id IN @hostedEvents",
	)
}
