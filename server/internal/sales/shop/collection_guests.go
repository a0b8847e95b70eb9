package shop

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/platform/database"
)

// guestChanges is one page of the guests who changed up to version.
type guestChanges struct {
	guestIDs []uuid.UUID
	version  int64
}

// readGuestChanges returns no guest for a nil afterVersion, because a first download has every order anyway.
func readGuestChanges(db *gorm.DB, eventID uuid.UUID, afterVersion *int64) (guestChanges, error) {
	if afterVersion == nil {
		version, err := guests.GetListVersion(db, eventID)
		return guestChanges{version: version}, err
	}
	var rows []guests.Guest
	err := db.Select("id", "version").Where("event_id = ? AND version > ?", eventID, *afterVersion).Order("version").Limit(downloadPageSize).Find(&rows).Error
	if err != nil {
		return guestChanges{}, fmt.Errorf("list guests of event %s after version %d: %w", eventID, *afterVersion, err)
	}
	if len(rows) == 0 {
		return guestChanges{version: *afterVersion}, nil
	}
	return guestChanges{guestIDs: guests.CollectIDs(rows), version: rows[len(rows)-1].Version}, nil
}

// listOrdersOfGuests returns the orders up to maxVersion that are tied to one of guestIDs or have the phone of one.
func listOrdersOfGuests(db *gorm.DB, eventID uuid.UUID, guestIDs []uuid.UUID, maxVersion int64) ([]downloadedOrder, error) {
	if len(guestIDs) == 0 {
		return nil, nil
	}
	var rows []downloadedOrder
	idArray := database.FormatUUIDArray(guestIDs)
	err := selectDownloadedOrders(db).Where(`version <= ? AND orders.id = ANY(ARRAY(
		SELECT order_id FROM shop_orders WHERE guest_id = ANY(?::uuid[])
		UNION ALL
		SELECT id FROM orders
		WHERE event_id = ? AND number IS NOT NULL AND buyer_phone = ANY(ARRAY(SELECT phone FROM guests WHERE id = ANY(?::uuid[])))))`,
		maxVersion, idArray, eventID, idArray).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list orders of %d guests of event %s: %w", len(guestIDs), eventID, err)
	}
	return rows, nil
}

// matchGuestsByPhone gives each of rows that has no guest the entry with its buyer's phone. The match is never stored:
// a typed phone is not verified, and a stored guest's invitation opens the order.
func matchGuestsByPhone(db *gorm.DB, eventID uuid.UUID, rows []downloadedOrder) error {
	var unmatchedOrders []*downloadedOrder
	for index, order := range rows {
		if order.GuestID == nil && order.BuyerPhone != nil {
			unmatchedOrders = append(unmatchedOrders, &rows[index])
		}
	}
	if len(unmatchedOrders) == 0 {
		return nil
	}
	var entries []guests.Guest
	phones := database.MapRows(unmatchedOrders, func(order *downloadedOrder) string { return *order.BuyerPhone })
	err := guests.SelectGuests(db, eventID).Select("id", "name", "phone").Where("phone IN ?", phones).Order("created_at, id").Find(&entries).Error
	if err != nil {
		return fmt.Errorf("find guests of event %s by %d phones: %w", eventID, len(phones), err)
	}
	entriesByPhone := map[string][]guests.Guest{}
	for _, entry := range entries {
		entriesByPhone[*entry.Phone] = append(entriesByPhone[*entry.Phone], entry)
	}
	for _, order := range unmatchedOrders {
		order.GuestID = findGuestID(entriesByPhone[*order.BuyerPhone], order.BuyerName)
	}
	return nil
}
