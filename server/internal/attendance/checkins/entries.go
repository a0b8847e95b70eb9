package checkins

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/attendance/guests"
	"ariya/internal/platform/database"
)

const (
	// IsCheckedInSQL holds for a row of guests whom any entry has admitted.
	IsCheckedInSQL = "EXISTS (SELECT FROM admissions WHERE admissions.guest_id = guests.id AND is_first_entry)"

	checkInColumnsSQL = "guest_id, admitted_at AS checked_in_at, admitted_by AS checked_in_by"
	firstEntriesSQL   = "SELECT " + checkInColumnsSQL + ", max_entry_count AS admitted_count FROM admissions WHERE is_first_entry"
	// opaqueIDSQL makes the planner assume an average event. The statistics have no admissions for one
	// whose gates have just opened, and that estimate allows a quadratic join.
	opaqueIDSQL = "(SELECT ?::uuid)"
)

// Entries names the admissions that count as check-ins.
type Entries struct {
	EventID uuid.UUID
	// SubEventID selects the entry of one sub-event. Nil selects each guest's first entry to any.
	SubEventID *uuid.UUID
}

// BuildIsCheckedInSQL returns the condition that holds for a row of guests who has one of the entries.
func (e Entries) BuildIsCheckedInSQL() clause.Expr {
	if e.SubEventID == nil {
		return gorm.Expr(IsCheckedInSQL)
	}
	return gorm.Expr("EXISTS (SELECT FROM admissions WHERE admissions.guest_id = guests.id AND checkpoint_id = "+opaqueIDSQL+")", e.SubEventID.String())
}

// JoinCheckIns adds the columns of guests.CheckInState to a query on guests, as check_ins. They are NULL for an absent guest.
func (e Entries) JoinCheckIns(query *gorm.DB) *gorm.DB {
	return query.Joins("LEFT JOIN (?) AS check_ins ON check_ins.guest_id = guests.id", e.buildSelectSQL())
}

// SelectTotals is guests.SelectTotals with the admitted_count of the entries, which is NULL for absent guests.
// The absent are all guests less the admitted ones, so some rows are negative, and only sums over the rows have a meaning.
func (e Entries) SelectTotals(db *gorm.DB) *gorm.DB {
	const keyColumnsSQL = "rsvp, invite_status, group_name, ticket_tier_id, sub_event_invitations, sub_event_replies"
	isEntry, admittedColumn := gorm.Expr("is_first_entry"), "max_entry_count"
	if e.SubEventID != nil {
		isEntry, admittedColumn = gorm.Expr("checkpoint_id = ?", *e.SubEventID), "admitted_count"
	}
	return db.Table("(?) AS guests", gorm.Expr(`
		SELECT `+keyColumnsSQL+`, guest_count, party_size, `+admittedColumn+` AS admitted_count
		FROM guest_totals WHERE event_id = ? AND (checkpoint_id IS NULL OR ?)
		UNION ALL
		SELECT `+keyColumnsSQL+`, -guest_count, -party_size, NULL FROM guest_totals WHERE event_id = ? AND ?`,
		e.EventID, isEntry, e.EventID, isEntry))
}

// LoadCheckIns sets the CheckInState of rows. It reads all the entries, which suits a whole list.
func (e Entries) LoadCheckIns(db *gorm.DB, rows []guests.Guest) error {
	return applyCheckIns(db, e.buildSelectSQL(), listPointers(rows))
}

func (e Entries) buildSelectSQL() clause.Expr {
	if e.SubEventID == nil {
		return gorm.Expr(firstEntriesSQL+" AND event_id = "+opaqueIDSQL, e.EventID.String())
	}
	return gorm.Expr("SELECT "+checkInColumnsSQL+", admitted_count FROM admissions WHERE checkpoint_id = "+opaqueIDSQL, e.SubEventID.String())
}

// LoadCheckIns implements guests.CheckInLoader. rows can belong to several events.
func LoadCheckIns(db *gorm.DB, rows ...*guests.Guest) error {
	guestIDs := database.MapRows(rows, func(guest *guests.Guest) uuid.UUID { return guest.ID })
	return applyCheckIns(db, gorm.Expr(`
		SELECT *, (SELECT jsonb_agg(checkpoint_id) FROM admissions WHERE guest_id = first_entries.guest_id) AS checkpoint_ids
		FROM (`+firstEntriesSQL+` AND guest_id = ANY(?::uuid[])) AS first_entries`, database.FormatUUIDArray(guestIDs)), rows)
}

// LoadPageCheckIns is LoadCheckIns for a slice.
func LoadPageCheckIns(db *gorm.DB, rows []guests.Guest) error {
	return LoadCheckIns(db, listPointers(rows)...)
}

func applyCheckIns(db *gorm.DB, selectSQL clause.Expr, rows []*guests.Guest) error {
	if len(rows) == 0 {
		return nil
	}
	var checkIns []struct {
		guests.CheckInState
		GuestID uuid.UUID
	}
	if err := db.Raw("?", selectSQL).Scan(&checkIns).Error; err != nil {
		return fmt.Errorf("read check-ins of %d guests: %w", len(rows), err)
	}
	stateByGuestID := make(map[uuid.UUID]guests.CheckInState, len(checkIns))
	for _, checkIn := range checkIns {
		stateByGuestID[checkIn.GuestID] = checkIn.CheckInState
	}
	for _, guest := range rows {
		guest.CheckInState = stateByGuestID[guest.ID]
	}
	return nil
}

func listPointers(rows []guests.Guest) []*guests.Guest {
	pointers := make([]*guests.Guest, len(rows))
	for index := range rows {
		pointers[index] = &rows[index]
	}
	return pointers
}
