package wallet

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Balances is the part of Totals that is cheapest to sum.
type Balances struct {
	PendingKobo   int64
	AvailableKobo int64
}

// GetBalances is GetTotals for a caller that needs only the two balances.
func GetBalances(db *gorm.DB, eventID uuid.UUID) (Balances, error) {
	var balances Balances
	err := db.Model(&LedgerEntry{}).Where("event_id = ?", eventID).
		Select("coalesce(sum(pending_kobo), 0) AS pending_kobo, coalesce(sum(available_kobo), 0) AS available_kobo").Scan(&balances).Error
	return balances, err
}
