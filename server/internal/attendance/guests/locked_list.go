package guests

import (
	"cmp"
	"encoding/json"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

const (
	// MaxGuestCount is the size limit of one guest list.
	MaxGuestCount = 50_000
	// updateBatchSize bounds the array that each row of an UPDATE searches for its version.
	updateBatchSize = 1000
)

// LockedList writes the guests of an event that staff can download. Each write increments the
// event's version counter first. The counter's row stays locked until the transaction ends, so
// versions become visible in order and a list download misses none.
type LockedList struct {
	tx              *gorm.DB
	eventID         uuid.UUID
	now             time.Time
	events          *events.Service
	notify          *notify.Service
	eligibilityHook EligibilityHook
	loadCheckIns    CheckInLoader
	resolveTables   TableResolver
	findSeatLimit   SeatLimitFinder
	reissueHooks    []ReissueHook
}

// LockList locks an event's guest list until tx ends. Call it before reading what a write depends on.
func (s *Service) LockList(tx *gorm.DB, eventID uuid.UUID) (LockedList, error) {
	list := LockedList{
		tx: tx, eventID: eventID, now: s.Clock.Now(), events: s.Events, notify: s.Notify,
		eligibilityHook: s.EligibilityHook, loadCheckIns: s.LoadCheckIns,
		resolveTables: s.ResolveTables, findSeatLimit: s.FindSeatLimit, reissueHooks: s.ReissueHooks,
	}
	_, err := list.reserveVersions(0)
	return list, err
}

// GetListVersion returns the counter of an event's list: 0 before its first write.
func GetListVersion(db *gorm.DB, eventID uuid.UUID) (int64, error) {
	var version int64
	err := db.Table("guest_list_versions").Select("version").Where("event_id = ?", eventID).Scan(&version).Error
	return version, err
}

// CheckCapacity refuses to take an event's list past MaxGuestCount with addedCount more guests.
func CheckCapacity(db *gorm.DB, eventID uuid.UUID, addedCount int) error {
	// Every guest has used a version, so a low counter proves that there is room without counting rows.
	version, err := GetListVersion(db, eventID)
	if err != nil {
		return err
	}
	if int(version)+addedCount <= MaxGuestCount {
		return nil
	}
	var guestCount int64
	err = SelectGuests(db, eventID).Count(&guestCount).Error
	if err != nil {
		return err
	}
	if int(guestCount)+addedCount > MaxGuestCount {
		return apperror.Conflict("guest_limit", "An event can have at most "+text.FormatCount(MaxGuestCount)+" guests.")
	}
	return nil
}

// reserveVersions increments the counter by count and returns its previous value.
func (l LockedList) reserveVersions(count int) (int64, error) {
	var version int64
	err := l.tx.Raw(`
		INSERT INTO guest_list_versions AS counter (event_id, version) VALUES (?, ?)
		ON CONFLICT (event_id) DO UPDATE SET version = counter.version + excluded.version
		RETURNING version`, l.eventID, count).Scan(&version).Error
	return version - int64(count), err
}

// insertGuests stores newGuests and fills in their generated fields.
func (l LockedList) insertGuests(newGuests []Guest) error {
	if len(newGuests) == 0 {
		return nil
	}
	if err := l.resolveTableLabels(newGuests); err != nil {
		return err
	}
	previousVersion, err := l.reserveVersions(len(newGuests))
	if err != nil {
		return err
	}
	for index := range newGuests {
		guest := &newGuests[index]
		guest.ID, guest.EventID, guest.CreatedAt = cmp.Or(guest.ID, uuid.New()), l.eventID, cmp.Or(guest.CreatedAt, l.now)
		guest.InviteToken, guest.InviteStatus = generateInviteToken(), api.InviteStatusNotSent
		guest.Version = previousVersion + int64(index) + 1
	}
	return l.tx.Create(&newGuests).Error
}

// updateGuests sets columns on the guests of this list among guestIDs, and returns their number.
func (l LockedList) updateGuests(guestIDs []uuid.UUID, columns map[string]any, conditions ...string) (int, error) {
	columns = maps.Clone(columns)
	columns["last_admissible_at"] = gorm.Expr(lastAdmissibleAtSQL, l.now)
	updatedCount := 0
	for batch := range slices.Chunk(guestIDs, updateBatchSize) {
		previousVersion, err := l.reserveVersions(len(batch))
		if err != nil {
			return 0, err
		}
		columns["version"] = gorm.Expr("?::bigint + array_position(?::uuid[], id)", previousVersion, database.FormatUUIDArray(batch))
		query := l.tx.Model(&Guest{}).Where("event_id = ?", l.eventID).Scopes(FilterByIDs(batch))
		for _, condition := range conditions {
			query = query.Where(condition)
		}
		result := query.Updates(columns)
		if result.Error != nil {
			return 0, result.Error
		}
		updatedCount += int(result.RowsAffected)
	}
	if slices.ContainsFunc(eligibilityColumns, func(column string) bool { return columns[column] != nil }) {
		return updatedCount, l.eligibilityHook(l.tx, l.eventID, guestIDs)
	}
	return updatedCount, nil
}

// encodeJSONColumn returns value for a jsonb column of updateGuests, in which a nil map is NULL.
func encodeJSONColumn(value any) (clause.Expr, error) {
	encoded, err := json.Marshal(value)
	return gorm.Expr("nullif(?::jsonb, 'null')", string(encoded)), err
}

func (l LockedList) selectGuests() *gorm.DB {
	return SelectGuests(l.tx, l.eventID)
}
