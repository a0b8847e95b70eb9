package tickets

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData removes the buyers and attendees from the subject's orders and sales.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx,
		`UPDATE ticket_orders SET buyer_name = '', buyer_phone = NULL, buyer_email = NULL, attendee_names = '[]', attendee_answers = NULL, claimant_id = NULL
		 WHERE event_id IN @hostedEvents OR payment_id IN @payments`,
	)
}
