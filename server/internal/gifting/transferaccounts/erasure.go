package transferaccounts

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// LockByHost locks the accounts of hostID until tx ends. A concurrent transfer therefore
// either commits before the host's balances are read, or sees the deleted host and is refunded.
func LockByHost(tx *gorm.DB, hostID uuid.UUID) error {
	return tx.Exec(`
		SELECT FROM transfer_accounts WHERE event_id IN (SELECT id FROM events WHERE host_id = ?)
		ORDER BY id FOR NO KEY UPDATE`, hostID).Error
}

// ErasePersonalData closes the accounts of the subject's events and removes their names, which quote the titles.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	if _, err := closeAccounts(tx, subject.HostedEventIDs, subject.ErasedAt); err != nil {
		return err
	}
	return subject.ExecuteStatements(tx, "UPDATE transfer_accounts SET account_name = '' WHERE event_id IN @hostedEvents")
}
