package wallet

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Balances is what a wallet holds.
type Balances struct {
	PendingKobo   int64
	AvailableKobo int64
}

// GetBalances is GetTotals for a caller that needs only the two balances.
func GetBalances(db *gorm.DB, eventID uuid.UUID) (Balances, error) {
	var balances Balances
	err := selectTotals(db, eventID).
		Select("coalesce(sum(pending_kobo), 0) AS pending_kobo, coalesce(sum(available_kobo), 0) AS available_kobo").Scan(&balances).Error
	return balances, err
}
