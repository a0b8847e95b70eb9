package transferaccounts

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

// LockHostLimits serializes the transactions that change how many accounts each of hostIDs has.
func LockHostLimits(tx *gorm.DB, hostIDs ...uuid.UUID) error {
	for _, hostID := range slices.Sorted(slices.Values(uuid.UUIDs(hostIDs).Strings())) {
		if err := database.LockKey(tx, "transfer-accounts:"+hostID); err != nil {
			return err
		}
	}
	return nil
}

// CheckHandover returns a conflict when the account of eventID would take newHostID past maxAccountsPerHost.
func CheckHandover(db *gorm.DB, eventID, newHostID uuid.UUID) error {
	account, err := getAccount(db, eventID)
	if err != nil {
		return err
	}
	if !account.isOpen() {
		return nil
	}
	return checkHostLimit(db, newHostID)
}
