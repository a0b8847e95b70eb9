package handover

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData ends the offers from and to the subject, and removes their recipients. ExpireOffers tells the other hosts.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx,
		"UPDATE handover_offers SET status = 'cancelled' WHERE event_id IN @hostedEvents AND status = 'open'",
		`UPDATE handover_offers SET phone = NULL, email = NULL, recipient_name = '', expires_at = least(expires_at, @now)
		 WHERE event_id IN @hostedEvents OR phone = @phone OR email = @email`,
	)
}
