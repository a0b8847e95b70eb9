package checkins

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/database"
)

// conflict is a pass that admitted more people than its party, or anyone after it was revoked.
type conflict struct {
	GuestID       uuid.UUID
	GuestName     string
	PartySize     int
	IsRevoked     bool
	LastScannedAt time.Time
}

const (
	isRevokedSQL = "NOT bool_and(" + isAdmittingSQL + ")"
	// guestNameSQL also names the holder of a replaced pass, whose tombstone has no name.
	guestNameSQL = "coalesce((SELECT name FROM guests AS replacement WHERE replacement.id = guests.replaced_by_id), guests.name)"
)

var conflictOrder = database.KeysetOrder[conflict, time.Time]{
	KeyColumn:    "last_scanned_at",
	IDColumn:     "guest_id",
	IsDescending: true,
	GetPosition:  func(row conflict) (time.Time, uuid.UUID) { return row.LastScannedAt, row.GuestID },
}

// ListConflicts returns a page of an event's conflicts. Voided scans cause none.
func (s *Service) ListConflicts(ctx context.Context, eventID uuid.UUID, request database.PageRequest) (api.ScanConflictPage, error) {
	db := s.DB.WithContext(ctx)
	page, err := database.FindPage(db.Table("(?) AS conflicts", selectConflicts(db, eventID)), conflictOrder, request)
	if err != nil {
		return api.ScanConflictPage{}, err
	}
	guestIDs := database.MapRows(page.Rows, func(row conflict) uuid.UUID { return row.GuestID })
	scansByGuestID, err := findScansByGuest(selectScans(db).Where("voided_at IS NULL"), guestIDs)
	items := database.MapRows(page.Rows, func(row conflict) api.ScanConflict {
		return toConflictResponse(row, scansByGuestID[row.GuestID])
	})
	return api.ScanConflictPage{Items: items, NextCursor: page.NextCursor}, err
}

func selectConflicts(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	candidateIDs := db.Table("scans").Select("guest_id").Where("event_id = ? AND status IN ('duplicate', 'revoked')", eventID)
	return joinCorrections(db).Joins("JOIN guests ON guests.id = scans.guest_id").
		Select("guests.id AS guest_id, "+guestNameSQL+" AS guest_name, max(scans.scanned_at) AS last_scanned_at, "+
			guests.PassSizeSQL+" AS party_size, "+isRevokedSQL+" AS is_revoked").
		// An array makes the planner look the few candidates up by index in both tables.
		Where("scans.guest_id = ANY(ARRAY(?)) AND guests.id = ANY(ARRAY(?)) AND voided_at IS NULL", candidateIDs, candidateIDs).
		Group("guests.id").
		Having(isRevokedSQL + " OR (count(*) > 1 AND sum(scans.admitted_count) > guests.admitted_count)")
}

func toConflictResponse(row conflict, guestScans []*scan) api.ScanConflict {
	kind := api.ScanConflictKindAdmittedTwice
	if row.IsRevoked {
		kind = api.ScanConflictKindAdmittedAfterRevocation
	}
	return api.ScanConflict{
		ID: row.GuestID, GuestName: row.GuestName, PartySize: row.PartySize, Kind: kind,
		Scans: database.MapRows(guestScans, toScanResponse),
	}
}
