package payments

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/platform/erasure"
)

// ErasePersonalData removes the payers from the payments to and from the subject.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx,
		`UPDATE payments SET payer_name = '', sender_name = '', payer_phone = NULL, payer_email = NULL, payer_user_id = NULL
		 WHERE event_id IN @hostedEvents OR id IN @payments`,
	)
}

// ListIDsByPayer returns the payments that user made.
func ListIDsByPayer(db *gorm.DB, user auth.User) ([]uuid.UUID, error) {
	var paymentIDs []uuid.UUID
	err := db.Model(&Payment{}).
		Where("payer_user_id = ? OR payer_phone = ? OR payer_email = ?", user.ID, user.Phone, user.Email).Pluck("id", &paymentIDs).Error
	return paymentIDs, err
}

// LockUnconfirmed locks the unconfirmed payments to and from user until tx ends. A concurrent
// confirmation therefore either commits before the balances are read, or sees the deleted account.
func LockUnconfirmed(tx *gorm.DB, user auth.User) error {
	return tx.Exec(`
		SELECT FROM payments
		WHERE status <> 'succeeded'
		  AND (event_id = ANY(ARRAY(SELECT id FROM events WHERE host_id = ?)) OR payer_user_id = ? OR payer_phone = ? OR payer_email = ?)
		ORDER BY id FOR NO KEY UPDATE`, user.ID, user.ID, user.Phone, user.Email).Error
}
