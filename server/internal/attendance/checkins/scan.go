package checkins

import (
	"bytes"
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
)

// scan is one read of a pass. Its row never changes; an undo adds a scanVoid.
type scan struct {
	EventID uuid.UUID
	ID      uuid.UUID
	// GuestID is nil when Status is invalid.
	GuestID       *uuid.UUID
	UserID        uuid.UUID
	DeviceID      string
	Status        api.ScanStatus
	AdmittedCount int
	ScannedAt     time.Time
	ReceivedAt    time.Time

	VoidedAt    *time.Time `gorm:"->"`
	CheckerName string     `gorm:"->"`
}

type scanVoid struct {
	EventID  uuid.UUID
	ScanID   uuid.UUID
	VoidedAt time.Time
}

// admittingStatuses belong to scans of a valid pass. A duplicate can still be the earliest scan.
var admittingStatuses = []api.ScanStatus{api.ScanStatusCheckedIn, api.ScanStatusDuplicate}

func (s scan) isAdmission() bool {
	return s.VoidedAt == nil && slices.Contains(admittingStatuses, s.Status)
}

// compareScans orders by time, then by id, as the app does.
func compareScans(left, right *scan) int {
	return cmp.Or(left.ScannedAt.Compare(right.ScannedAt), bytes.Compare(left.ID[:], right.ID[:]))
}

// computeCheckIn adds up the scans of one guest. The earliest admission wins.
func computeCheckIn(guest guests.Guest, guestScans []*scan) guests.CheckInState {
	var state guests.CheckInState
	for _, guestScan := range slices.SortedFunc(slices.Values(guestScans), compareScans) {
		if !guestScan.isAdmission() {
			continue
		}
		if state.CheckedInAt == nil {
			state.CheckedInAt, state.CheckedInBy = new(guestScan.ScannedAt.UTC()), &guestScan.UserID
		}
		state.AdmittedCount = min(state.AdmittedCount+guestScan.AdmittedCount, guest.PartySize)
	}
	return state
}

func joinVoids(db *gorm.DB) *gorm.DB {
	return db.Table("scans").
		Joins("LEFT JOIN scan_voids ON scan_voids.event_id = scans.event_id AND scan_voids.scan_id = scans.id")
}

func selectScans(db *gorm.DB) *gorm.DB {
	return joinVoids(db).Joins("JOIN users ON users.id = scans.user_id").
		Select("scans.*, scan_voids.voided_at, users.display_name AS checker_name")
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
	return api.GuestScan{
		ID: row.ID, ScannedAt: row.ScannedAt.UTC(), CheckerName: row.CheckerName,
		AdmittedCount: &row.AdmittedCount, VoidedAt: row.VoidedAt,
	}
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
