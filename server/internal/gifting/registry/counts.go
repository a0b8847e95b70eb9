package registry

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// EntryCounts holds the numbers of an event's funds and items that are not archived.
type EntryCounts struct{ FundCount, ItemCount int }

// SelectEntryCounts selects the one row of an event's EntryCounts.
func SelectEntryCounts(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Raw(`
		SELECT (SELECT count(*) FROM funds WHERE event_id = ? AND archived_at IS NULL) AS fund_count,
		       (SELECT count(*) FROM registry_items WHERE event_id = ? AND archived_at IS NULL) AS item_count`,
		eventID, eventID)
}

// CountEntries counts what guests of eventID can give to.
func CountEntries(db *gorm.DB, eventID uuid.UUID) (EntryCounts, error) {
	var counts EntryCounts
	err := SelectEntryCounts(db, eventID).Scan(&counts).Error
	return counts, err
}

// HasEntries reports whether eventID has a fund or an item that is not archived.
func HasEntries(db *gorm.DB, eventID uuid.UUID) (bool, error) {
	counts, err := CountEntries(db, eventID)
	return counts.FundCount+counts.ItemCount > 0, err
}
