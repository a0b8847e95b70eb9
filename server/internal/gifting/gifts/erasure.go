package gifts

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData makes the gifts to and from the subject anonymous.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx,
		`DELETE FROM hidden_names WHERE event_id IN @hostedEvents`,
		// A name stays hidden while another payer's gift has it.
		`DELETE FROM hidden_names
		 WHERE (event_id, leaderboard_key) IN (SELECT event_id, leaderboard_key FROM gifts WHERE payment_id IN @payments)
		   AND NOT EXISTS (
		     SELECT FROM gifts WHERE gifts.event_id = hidden_names.event_id
		       AND gifts.leaderboard_key = hidden_names.leaderboard_key AND payment_id NOT IN @payments)`,
		`UPDATE gifts SET display_name = NULL, leaderboard_key = NULL, sender_name = NULL, sender_key = NULL, message = '',
		                  guest_id = NULL, item_description = '', note = '', void_reason = ''
		 WHERE event_id IN @hostedEvents OR payment_id IN @payments`,
	)
}
