package checkins

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/platform/database"
)

// scanLog holds some guests of an event with all their scans. It applies changes in memory,
// so that its number of SQL statements does not depend on the number of scans.
type scanLog struct {
	tx             *gorm.DB
	list           guests.LockedList
	guestsByID     map[uuid.UUID]*guests.Guest
	scansByGuestID map[uuid.UUID][]*scan

	newScans        []*scan
	voidedScans     []*scan
	reinstatedScans []*scan
}

// lockScanLog locks the event's guest list, so only one scan of a pass can be its first.
func (s *Service) lockScanLog(tx *gorm.DB, eventID uuid.UUID, guestIDs []uuid.UUID) (*scanLog, error) {
	list, err := s.Guests.LockList(tx, eventID)
	if err != nil {
		return nil, err
	}
	rows, err := guests.FindWithReplacements(tx, eventID, guestIDs)
	if err != nil {
		return nil, err
	}
	log := &scanLog{tx: tx, list: list, guestsByID: map[uuid.UUID]*guests.Guest{}}
	for _, guest := range rows {
		log.guestsByID[guest.ID] = &guest
	}
	log.scansByGuestID, err = findScansByGuest(selectScans(tx), guests.CollectIDs(rows))
	return log, err
}

// getCurrentID returns the id under which the admissions of guestID are stored, which a reissue changes.
func (l *scanLog) getCurrentID(guestID uuid.UUID) uuid.UUID {
	if guest := l.guestsByID[guestID]; guest != nil && guest.ReplacedByID != nil {
		return *guest.ReplacedByID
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

func (l *scanLog) computeGuestCheckIn(guestID uuid.UUID) guests.CheckInState {
	guest := l.guestsByID[guestID]
	if guest == nil {
		return guests.CheckInState{}
	}
	return computeCheckIn(*guest, l.scansByGuestID[guestID])
}

// saveChanges stores the changes, and what follows from them for each device and guest.
func (l *scanLog) saveChanges() error {
	if err := l.insertChanges(); err != nil {
		return err
	}
	if err := recordContacts(l.tx, l.newScans); err != nil {
		return err
	}
	countedScans := slices.Concat(l.newScans, l.reinstatedScans)
	if err := updateScanCounts(l.tx, countedScans, l.voidedScans); err != nil {
		return err
	}
	stateByGuestID := map[uuid.UUID]guests.CheckInState{}
	for _, changed := range slices.Concat(countedScans, l.voidedScans) {
		if changed.GuestID != nil {
			stateByGuestID[*changed.GuestID] = l.computeGuestCheckIn(*changed.GuestID)
		}
	}
	return l.list.SetCheckInStates(stateByGuestID)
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
