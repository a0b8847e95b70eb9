package checkins

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

// scanLog holds some guests of an event with all their scans. It applies changes in memory,
// so that its number of SQL statements does not depend on the number of scans.
type scanLog struct {
	tx             *gorm.DB
	list           guests.LockedList
	guestsByID     map[uuid.UUID]*guests.Guest
	scansByGuestID map[uuid.UUID][]*scan
	// storedAdmissions holds the admissions by guest id, as they were before the changes.
	storedAdmissions map[uuid.UUID]guestAdmissions
	checkpoints      checkpointSet

	newScans        []*scan
	voidedScans     []*scan
	reinstatedScans []*scan
}

// lockScanLog locks the event's guest list, so only one scan of a pass can be its first.
// checkpointIDs are those of the scans that the caller will add.
func (s *Service) lockScanLog(tx *gorm.DB, event events.Event, guestIDs, checkpointIDs []uuid.UUID) (*scanLog, error) {
	list, err := s.Guests.LockList(tx, event.ID)
	if err != nil {
		return nil, err
	}
	rows, err := guests.FindWithReplacements(tx, event.ID, guestIDs)
	if err != nil {
		return nil, err
	}
	log := &scanLog{tx: tx, list: list, guestsByID: map[uuid.UUID]*guests.Guest{}}
	for _, guest := range rows {
		log.guestsByID[guest.ID] = &guest
	}
	if log.scansByGuestID, err = findScansByGuest(selectScans(tx), guests.CollectIDs(rows)); err != nil {
		return nil, err
	}
	if log.storedAdmissions, err = findAdmissionsByGuest(tx, slices.Collect(maps.Keys(log.scansByGuestID))); err != nil {
		return nil, err
	}
	for guestID := range log.scansByGuestID {
		checkpointIDs = append(checkpointIDs, log.listCheckpointIDs(guestID)...)
	}
	log.checkpoints, err = loadCheckpointsFor(tx, event, checkpointIDs)
	return log, err
}

// findHolder returns the guest whose pass had guestID at scannedAt, or nil. After a reissue or a transfer, that is the tombstone.
// A time before the guest's creation comes from a wrong clock, and proves nothing.
func (l *scanLog) findHolder(guestID uuid.UUID, scannedAt time.Time) *guests.Guest {
	guest, current := l.guestsByID[guestID], l.guestsByID[l.getCurrentID(guestID)]
	if guest != current && scannedAt.Before(*guest.RemovedAt) && !scannedAt.Before(current.CreatedAt) {
		return current
	}
	return guest
}

// getCurrentID returns the id under which the admissions of guestID are stored, which a reissue or a transfer changes.
func (l *scanLog) getCurrentID(guestID uuid.UUID) uuid.UUID {
	if guest := l.guestsByID[guestID]; guest != nil && guest.GetSuccessorID() != nil {
		return l.getCurrentID(*guest.GetSuccessorID())
	}
	return guestID
}

func (l *scanLog) addScan(added *scan) {
	if added.GuestID != nil {
		l.scansByGuestID[*added.GuestID] = append(l.scansByGuestID[*added.GuestID], added)
	}
	l.newScans = append(l.newScans, added)
}

func (l *scanLog) voidScan(target *scan, voidedAt time.Time) {
	target.VoidedAt = &voidedAt
	l.voidedScans = append(l.voidedScans, target)
}

func (l *scanLog) reinstateScan(target *scan, reinstatedAt time.Time) {
	target.ReinstatedAt = &reinstatedAt
	l.reinstatedScans = append(l.reinstatedScans, target)
}

// listCheckpointIDs returns each checkpoint that has scanned guestID.
func (l *scanLog) listCheckpointIDs(guestID uuid.UUID) (checkpointIDs []uuid.UUID) {
	for _, stored := range l.scansByGuestID[guestID] {
		if !slices.Contains(checkpointIDs, stored.CheckpointID) {
			checkpointIDs = append(checkpointIDs, stored.CheckpointID)
		}
	}
	return checkpointIDs
}

func (l *scanLog) computeAdmissionAt(guestID, checkpointID uuid.UUID) admission {
	guest, checkpoint := l.guestsByID[guestID], l.checkpoints.findByID(checkpointID)
	if guest == nil || checkpoint == nil {
		return admission{}
	}
	previousCount := l.storedAdmissions[guestID][checkpointID].AdmittedCount
	return computeAdmission(*guest, checkpoint.Kind, filterByCheckpoint(l.scansByGuestID[guestID], checkpointID), previousCount)
}

func (l *scanLog) computeAdmissions(guestID uuid.UUID) guestAdmissions {
	admissions := guestAdmissions{}
	var entries []admission
	for _, checkpointID := range l.listCheckpointIDs(guestID) {
		if admitted := l.computeAdmissionAt(guestID, checkpointID); admitted.AdmittedCount > 0 {
			admissions[checkpointID] = admitted
			if l.checkpoints.findByID(checkpointID).Kind == api.CheckpointKindEntry {
				entries = append(entries, admitted)
			}
		}
	}
	admissions.markFirstEntry(entries)
	return admissions
}

// saveChanges stores the changes, and what follows from them for each device and guest. saveDevices has counted newScans.
func (l *scanLog) saveChanges() error {
	if err := l.insertChanges(); err != nil {
		return err
	}
	if err := updateScanCounts(l.tx, l.reinstatedScans, l.voidedScans); err != nil {
		return err
	}
	isChanged := map[uuid.UUID]bool{}
	for _, changed := range slices.Concat(l.newScans, l.reinstatedScans, l.voidedScans) {
		if changed.GuestID != nil {
			isChanged[*changed.GuestID] = true
		}
	}
	guestIDs := slices.Collect(maps.Keys(isChanged))
	if err := l.saveAdmissions(guestIDs); err != nil {
		return err
	}
	return l.list.RenewVersions(guestIDs)
}

// saveAdmissions replaces the admissions of each of guestIDs for whom they have changed.
func (l *scanLog) saveAdmissions(guestIDs []uuid.UUID) error {
	var outdatedGuestIDs []uuid.UUID
	var rows []admission
	for _, guestID := range guestIDs {
		stored, current := l.storedAdmissions[guestID], l.computeAdmissions(guestID)
		if maps.Equal(stored, current) {
			continue
		}
		if len(stored) > 0 {
			outdatedGuestIDs = append(outdatedGuestIDs, guestID)
		}
		rows = slices.AppendSeq(rows, maps.Values(current))
	}
	if len(outdatedGuestIDs) > 0 {
		if err := filterByGuests(l.tx, outdatedGuestIDs).Delete(&admission{}).Error; err != nil {
			return fmt.Errorf("delete admissions of %d guests: %w", len(outdatedGuestIDs), err)
		}
	}
	return insertRows(l.tx, rows)
}

func (l *scanLog) insertChanges() error {
	if err := insertRows(l.tx, l.newScans); err != nil {
		return err
	}
	voids := database.MapRows(l.voidedScans, func(row *scan) scanVoid {
		return scanVoid{EventID: row.EventID, ScanID: row.ID, VoidedAt: *row.VoidedAt}
	})
	if err := insertRows(l.tx, voids); err != nil {
		return err
	}
	return insertRows(l.tx, database.MapRows(l.reinstatedScans, func(row *scan) scanReinstatement {
		return scanReinstatement{EventID: row.EventID, ScanID: row.ID, ReinstatedAt: *row.ReinstatedAt}
	}))
}

// insertRows accepts an empty slice, which GORM refuses.
func insertRows[Row any](tx *gorm.DB, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	return tx.Create(rows).Error
}
