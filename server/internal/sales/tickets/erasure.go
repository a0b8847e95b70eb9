package tickets

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData removes the attendees from the subject's orders and sales.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx,
		`UPDATE ticket_orders SET attendee_names = '[]', attendee_contacts = NULL, attendee_answers = NULL, claimant_id = NULL
		 WHERE tier_id = ANY (ARRAY(SELECT id FROM ticket_tiers WHERE event_id IN @hostedEvents)) OR payment_id IN @payments`,
	)
}
