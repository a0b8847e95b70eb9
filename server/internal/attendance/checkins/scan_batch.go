package checkins

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
)

// scanBatch applies the uploads of one request in memory, so that its number of
// SQL statements does not depend on the number of scans.
type scanBatch struct {
	uploader   Uploader
	deviceID   string
	receivedAt time.Time

	guestsByID     map[uuid.UUID]guests.Guest
	scansByID      map[uuid.UUID]*scan
	scansByGuestID map[uuid.UUID][]*scan

	newScans    []*scan
	voidedScans []*scan
}

// loadRows reads the scans that uploads replay, their guests, and every scan of those guests.
func (b *scanBatch) loadRows(tx *gorm.DB, uploads []api.ScanUpload) (err error) {
	event := b.uploader.Event
	var replayedScans []*scan
	scanIDs := database.MapRows(uploads, func(upload api.ScanUpload) uuid.UUID { return upload.ID })
	if err := selectScans(tx).Where("scans.event_id = ? AND scans.id IN ?", event.ID, scanIDs).Find(&replayedScans).Error; err != nil {
		return err
	}
	if err := b.loadGuests(tx, uploads); err != nil {
		return err
	}
	b.scansByGuestID, err = findScansByGuest(selectScans(tx), slices.Collect(maps.Keys(b.guestsByID)))

	b.scansByID = map[uuid.UUID]*scan{}
	for _, stored := range replayedScans {
		b.scansByID[stored.ID] = stored
	}
	for _, guestScans := range b.scansByGuestID {
		for _, stored := range guestScans {
			b.scansByID[stored.ID] = stored
		}
	}
	return err
}

func (b *scanBatch) loadGuests(tx *gorm.DB, uploads []api.ScanUpload) error {
	var rows []guests.Guest
	err := tx.Where("event_id = ?", b.uploader.Event.ID).
		Scopes(guests.FilterByIDs(database.MapRows(uploads, b.getGuestID))).Find(&rows).Error
	b.guestsByID = map[uuid.UUID]guests.Guest{}
	for _, guest := range rows {
		b.guestsByID[guest.ID] = guest
	}
	return err
}

// getGuestID returns uuid.Nil, which no guest has, for an invalid pass code.
// GuestID needs no MAC, because an uploader holds the event's secret and could compute it.
func (b *scanBatch) getGuestID(upload api.ScanUpload) uuid.UUID {
	if upload.GuestID != nil {
		return *upload.GuestID
	}
	guestID, _ := guests.VerifyPassCode(b.uploader.Event.Secret, upload.PassCode)
	return guestID
}

// applyUploads applies undos first and then scans by time, so that the order within a request
// changes no status.
func (b *scanBatch) applyUploads(uploads []api.ScanUpload) {
	uploads = slices.SortedStableFunc(slices.Values(uploads), func(left, right api.ScanUpload) int {
		return left.ScannedAt.Compare(right.ScannedAt)
	})
	for _, upload := range uploads {
		if upload.VoidedAt != nil {
			b.addScan(upload)
			b.voidScan(upload)
		}
	}
	for _, upload := range uploads {
		b.addScan(upload)
	}
}

// addScan records upload unless its id is known.
func (b *scanBatch) addScan(upload api.ScanUpload) {
	if b.scansByID[upload.ID] != nil {
		return
	}
	added := &scan{
		EventID: b.uploader.Event.ID, ID: upload.ID, UserID: b.uploader.UserID, DeviceID: b.deviceID,
		Status: api.ScanStatusInvalid, ScannedAt: clampTime(upload.ScannedAt, b.receivedAt), ReceivedAt: b.receivedAt,
	}
	if guest, isKnown := b.guestsByID[b.getGuestID(upload)]; isKnown && b.uploader.WasStaffAt(added.ScannedAt) {
		added.GuestID, added.AdmittedCount = &guest.ID, optional.GetOr(upload.AdmittedCount, guest.PartySize)
		added.Status = b.decideStatus(guest, added.AdmittedCount)
		b.scansByGuestID[guest.ID] = append(b.scansByGuestID[guest.ID], added)
	}
	b.scansByID[added.ID] = added
	b.newScans = append(b.newScans, added)
}

func (b *scanBatch) decideStatus(guest guests.Guest, admittedCount int) api.ScanStatus {
	checkIn := b.computeGuestCheckIn(guest.ID)
	switch {
	case !b.uploader.Event.Allows(api.EventActionRecordScans), !isAdmissible(guest):
		return api.ScanStatusRevoked
	case checkIn.CheckedInAt != nil && checkIn.AdmittedCount+admittedCount > guest.PartySize:
		return api.ScanStatusDuplicate
	default:
		return api.ScanStatusCheckedIn
	}
}

// voidScan voids the scan of upload if the uploader made it, for the same pass.
func (b *scanBatch) voidScan(upload api.ScanUpload) {
	target, voidedAt := b.scansByID[upload.ID], clampTime(*upload.VoidedAt, b.receivedAt)
	isOwnScan := target.UserID == b.uploader.UserID && target.GuestID != nil && *target.GuestID == b.getGuestID(upload)
	if isOwnScan && target.VoidedAt == nil && b.uploader.WasStaffAt(voidedAt) {
		target.VoidedAt = &voidedAt
		b.voidedScans = append(b.voidedScans, target)
	}
}

func (b *scanBatch) saveChanges(tx *gorm.DB, list guests.LockedList) error {
	if len(b.newScans) > 0 {
		if err := tx.Create(b.newScans).Error; err != nil {
			return err
		}
	}
	if len(b.voidedScans) > 0 {
		voids := database.MapRows(b.voidedScans, func(voided *scan) scanVoid {
			return scanVoid{EventID: voided.EventID, ScanID: voided.ID, VoidedAt: *voided.VoidedAt}
		})
		if err := tx.Create(voids).Error; err != nil {
			return err
		}
	}
	stateByGuestID := map[uuid.UUID]guests.CheckInState{}
	for _, changed := range slices.Concat(b.newScans, b.voidedScans) {
		if changed.GuestID != nil {
			stateByGuestID[*changed.GuestID] = b.computeGuestCheckIn(*changed.GuestID)
		}
	}
	return list.SetCheckInStates(stateByGuestID)
}

// computeScanCountDeltas is keyed by device id, because a checker can undo a scan from another phone.
func (b *scanBatch) computeScanCountDeltas() map[string]int {
	deltaByDeviceID := map[string]int{}
	for _, added := range b.newScans {
		if slices.Contains(admittingStatuses, added.Status) {
			deltaByDeviceID[added.DeviceID]++
		}
	}
	for _, voided := range b.voidedScans {
		if slices.Contains(admittingStatuses, voided.Status) {
			deltaByDeviceID[voided.DeviceID]--
		}
	}
	return deltaByDeviceID
}

func (b *scanBatch) computeGuestCheckIn(guestID uuid.UUID) guests.CheckInState {
	return computeCheckIn(b.guestsByID[guestID], b.scansByGuestID[guestID])
}

// buildResult withholds the check-in time from a removed checker.
func (b *scanBatch) buildResult(upload api.ScanUpload) api.ScanUploadResult {
	stored := b.scansByID[upload.ID]
	result := api.ScanUploadResult{ID: stored.ID, Status: stored.Status}
	if stored.GuestID != nil && b.uploader.RemovedAt == nil {
		result.CheckedInAt = b.computeGuestCheckIn(*stored.GuestID).CheckedInAt
	}
	return result
}
