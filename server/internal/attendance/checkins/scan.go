package checkins

import (
	"bytes"
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
)

// scan is one read of a pass or of an order's collection code. Its row never changes; a scanVoid or a scanReinstatement corrects it.
type scan struct {
	EventID      uuid.UUID
	ID           uuid.UUID
	CheckpointID uuid.UUID
	// One of GuestID and OrderID is set, unless Status is invalid.
	GuestID       *uuid.UUID
	OrderID       *uuid.UUID
	UserID        uuid.UUID
	DeviceID      string
	Status        api.ScanStatus
	AdmittedCount int
	ScannedAt     time.Time
	ReceivedAt    time.Time

	VoidedAt     *time.Time `gorm:"->"`
	ReinstatedAt *time.Time `gorm:"->"`
	CheckerName  string     `gorm:"->"`
}

type scanVoid struct {
	EventID  uuid.UUID
	ScanID   uuid.UUID
	VoidedAt time.Time
}

// isAdmittingSQL is scan.hasValidPass in SQL.
const isAdmittingSQL = "(scans.status IN ('checked_in', 'duplicate', 'owing', 'partly_refunded') OR reinstated_at IS NOT NULL)"

// countedStatuses includes a duplicate, which can still be the earliest scan.
var countedStatuses = []api.ScanStatus{api.ScanStatusCheckedIn, api.ScanStatusDuplicate, api.ScanStatusOwing, api.ScanStatusPartlyRefunded}

func (s scan) hasValidPass() bool {
	return slices.Contains(countedStatuses, s.Status) || s.ReinstatedAt != nil
}

func (s scan) isAdmission() bool {
	return s.VoidedAt == nil && s.hasValidPass()
}

// compareScans orders by time, then by id, as the app does.
func compareScans(left, right *scan) int {
	return cmp.Or(left.ScannedAt.Compare(right.ScannedAt), bytes.Compare(left.ID[:], right.ID[:]))
}

func filterByCheckpoint(guestScans []*scan, checkpointID uuid.UUID) []*scan {
	return slices.DeleteFunc(slices.Clone(guestScans), func(stored *scan) bool { return stored.CheckpointID != checkpointID })
}

// joinCorrections joins each scan to its undo and its reinstatement.
func joinCorrections(db *gorm.DB) *gorm.DB {
	return db.Table("scans").
		Joins("LEFT JOIN scan_voids ON scan_voids.event_id = scans.event_id AND scan_voids.scan_id = scans.id").
		Joins("LEFT JOIN scan_reinstatements ON scan_reinstatements.event_id = scans.event_id AND scan_reinstatements.scan_id = scans.id")
}

// selectScans looks each checker up, because with stale statistics a join reads every user.
func selectScans(db *gorm.DB) *gorm.DB {
	return joinCorrections(db).
		Select("scans.*, voided_at, reinstated_at, (SELECT display_name FROM users WHERE users.id = scans.user_id) AS checker_name")
}

// findScansByGuest returns the scans of guestIDs that query selects, earliest first.
func findScansByGuest(query *gorm.DB, guestIDs []uuid.UUID) (map[uuid.UUID][]*scan, error) {
	scansByGuestID := map[uuid.UUID][]*scan{}
	if len(guestIDs) == 0 {
		return scansByGuestID, nil
	}
	var rows []*scan
	err := query.Where("scans.guest_id IN ?", guestIDs).Order("scans.scanned_at, scans.id").Find(&rows).Error
	for _, row := range rows {
		scansByGuestID[*row.GuestID] = append(scansByGuestID[*row.GuestID], row)
	}
	return scansByGuestID, err
}

func toScanResponse(row *scan) api.GuestScan {
	response := api.GuestScan{
		ID: row.ID, ScannedAt: row.ScannedAt.UTC(), CheckerName: row.CheckerName,
		AdmittedCount: &row.AdmittedCount, VoidedAt: row.VoidedAt,
	}
	if row.CheckpointID != row.EventID {
		response.CheckpointID = &row.CheckpointID
	}
	return response
}

// clampTime limits a time from a device to the range from the Unix epoch to now,
// at the precision that PostgreSQL stores.
func clampTime(deviceTime, now time.Time) time.Time {
	if epoch := time.Unix(0, 0); deviceTime.Before(epoch) {
		return epoch
	}
	if deviceTime.After(now) {
		deviceTime = now
	}
	return deviceTime.Truncate(time.Microsecond)
}
