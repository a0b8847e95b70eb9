package wallet

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData removes the names from ledger entries and keeps every amount.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx,
		"UPDATE ledger_entries SET label = '' WHERE event_id IN @hostedEvents OR payment_id IN @payments",
	)
}
