package checkins

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// conflict is a pass on which one checkpoint admitted more than its rule allows, or anyone while the pass was not valid there.
type conflict struct {
	GuestID       uuid.UUID
	CheckpointID  uuid.UUID
	GuestName     string
	PartySize     int
	Kind          api.ScanConflictKind
	LastScannedAt time.Time
	// MinScanID is unique among conflicts, which GuestID is not.
	MinScanID uuid.UUID
}

const (
	// conflictKindSQL is NULL for scans that do not conflict.
	conflictKindSQL = `CASE
		WHEN bool_or(scans.status = 'revoked' AND reinstated_at IS NULL) THEN 'admitted_after_revocation'
		WHEN bool_or(scans.status = 'not_eligible' AND reinstated_at IS NULL) THEN 'admitted_without_eligibility'
		WHEN checkpoints.kind = 're_entry' THEN NULL
		WHEN count(*) > 1 AND sum(scans.admitted_count) > (
			SELECT admitted_count FROM admissions WHERE guest_id = guests.id AND checkpoint_id = scans.checkpoint_id
		) THEN 'admitted_twice' END`
	// guestNameSQL also names the holder of a replaced pass, whose tombstone has no name.
	guestNameSQL = "coalesce((SELECT name FROM guests AS replacement WHERE replacement.id = guests.replaced_by_id), guests.name)"
)

var conflictOrder = database.KeysetOrder[conflict, time.Time]{
	KeyColumn:    "last_scanned_at",
	IDColumn:     "min_scan_id",
	IsDescending: true,
	GetPosition:  func(row conflict) (time.Time, uuid.UUID) { return row.LastScannedAt, row.MinScanID },
}

// ListConflicts returns a page of an event's conflicts. Voided scans cause none.
func (s *Service) ListConflicts(ctx context.Context, event events.Event, request database.PageRequest) (api.ScanConflictPage, error) {
	db := s.DB.WithContext(ctx)
	query := db.Table("(?) AS conflicts", selectCandidates(db, event.ID)).Where("kind IS NOT NULL")
	page, err := database.FindPage(query, conflictOrder, request)
	if err != nil {
		return api.ScanConflictPage{}, err
	}
	checkpoints, err := loadCheckpoints(db, event)
	if err != nil {
		return api.ScanConflictPage{}, err
	}
	guestIDs := database.MapRows(page.Rows, func(row conflict) uuid.UUID { return row.GuestID })
	scansByGuestID, err := findScansByGuest(selectScans(db).Where("voided_at IS NULL"), guestIDs)
	items := database.MapRows(page.Rows, func(row conflict) api.ScanConflict {
		return api.ScanConflict{
			ID: row.GuestID, GuestName: row.GuestName, PartySize: row.PartySize, Kind: row.Kind,
			CheckpointID: &row.CheckpointID, CheckpointName: text.ToOptional(checkpoints.formatLabel(row.CheckpointID)),
			Scans: database.MapRows(filterByCheckpoint(scansByGuestID[row.GuestID], row.CheckpointID), toScanResponse),
		}
	})
	return api.ScanConflictPage{Items: items, NextCursor: page.NextCursor}, err
}

// selectCandidates selects one row for each checkpoint of each pass that has had a scan refused.
func selectCandidates(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	guestIDs := db.Table("scans").Select("guest_id").Where("event_id = ? AND status IN ('duplicate', 'revoked', 'not_eligible')", eventID)
	return joinCorrections(db).Joins("JOIN guests ON guests.id = scans.guest_id").
		Joins("LEFT JOIN checkpoints ON checkpoints.id = scans.checkpoint_id").
		Select("guests.id AS guest_id, scans.checkpoint_id, "+guestNameSQL+" AS guest_name, "+guests.PassSizeSQL+" AS party_size, "+
			conflictKindSQL+" AS kind, max(scans.scanned_at) AS last_scanned_at, min(scans.id::text)::uuid AS min_scan_id").
		// An array makes the planner look the few candidates up by index in both tables.
		Where("scans.guest_id = ANY(ARRAY(?)) AND guests.id = ANY(ARRAY(?)) AND voided_at IS NULL", guestIDs, guestIDs).
		Group("guests.id, scans.checkpoint_id, checkpoints.kind")
}
