package guests

import (
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

// NeedsSeatSQL matches the guests who get a printed card, and PassSizeSQL seats at each sub-event that they attend.
const NeedsSeatSQL = isAdmissibleSQL

// TableResolver creates the tables that seated names and the event lacks, and returns every table's label by GetTableKey.
// The owner of the tables implements it, because that package imports this one.
type TableResolver func(tx *gorm.DB, eventID uuid.UUID, seated []Guest) (map[string]string, error)

// TableChange moves a guest to an existing table. An empty TableLabel unseats them.
type TableChange struct {
	GuestID    uuid.UUID `json:"id"`
	TableLabel string    `json:"label"`
}

// CountSeats returns the seats that the guest needs. One who has not replied may bring their largest party.
func (g Guest) CountSeats() int {
	if !g.IsAdmissible() {
		return 0
	}
	return g.GetPassSize()
}

// countPlannedSeats is CountSeats at the sub-event that has the tables.
func (g Guest) countPlannedSeats(event events.Event) int {
	if seated, _ := event.FindSeatedSubEvent(); event.HasSeveralSubEvents() && (!g.IsInvitedTo(seated) || g.GetReplyTo(seated.ID) == api.RsvpDeclined) {
		return 0
	}
	return g.CountSeats()
}

// BuildNeedsTableSQL matches the guests who need a seat at the sub-event that has the tables.
func BuildNeedsTableSQL(event events.Event) clause.Expr {
	if !event.HasSeveralSubEvents() {
		return gorm.Expr(NeedsSeatSQL)
	}
	seated, _ := event.FindSeatedSubEvent()
	return gorm.Expr(NeedsSeatSQL+" AND ? AND "+BuildReplySQL(seated.ID)+" <> 'declined'", BuildIsInvitedSQL(seated))
}

// GetTableKey returns what the spellings of one table share: "4" for "4", "04" and "Table 4".
func GetTableKey(label string) string {
	return strings.TrimLeft(strings.TrimPrefix(strings.ToLower(label), "table"), " #0")
}

// IsSameTable reports whether two labels name one table. An empty label names none.
func IsSameTable(label, otherLabel string) bool {
	return label != "" && otherLabel != "" && GetTableKey(label) == GetTableKey(otherLabel)
}

// AssignTable seats the guests among guestIDs at one table, which it creates if needed, and returns their number.
func (l LockedList) AssignTable(guestIDs []uuid.UUID, tableLabel string) (int, error) {
	var moved []Guest
	if err := l.selectGuests().Scopes(FilterByIDs(guestIDs)).Find(&moved).Error; err != nil {
		return 0, fmt.Errorf("read %d guests of event %s: %w", len(guestIDs), l.eventID, err)
	}
	for index := range moved {
		moved[index].TableLabel = tableLabel
	}
	if err := l.resolveTableLabels(moved); err != nil {
		return 0, err
	}
	return len(moved), l.SetTableLabels(database.MapRows(moved, func(guest Guest) TableChange {
		return TableChange{GuestID: guest.ID, TableLabel: guest.TableLabel}
	}))
}

// ReplaceTableLabel gives every guest at the table tableLabel the label newLabel.
func (l LockedList) ReplaceTableLabel(tableLabel, newLabel string) error {
	_, err := l.replaceValue("table_label", tableLabel, newLabel)
	return err
}

// SetTableLabels applies changes in one statement. The caller read the guests' ids from this list, under its lock.
func (l LockedList) SetTableLabels(changes []TableChange) error {
	if len(changes) == 0 {
		return nil
	}
	previousVersion, err := l.reserveVersions(len(changes))
	if err != nil {
		return err
	}
	encodedChanges, err := json.Marshal(changes)
	if err != nil {
		return err
	}
	err = l.tx.Exec(`
		UPDATE guests SET table_label = changed.label, version = ?::bigint + changed.number
		FROM ROWS FROM (json_to_recordset(?::json) AS (id uuid, label text)) WITH ORDINALITY AS changed (id, label, number)
		WHERE guests.id = changed.id`, previousVersion, string(encodedChanges)).Error
	if err != nil {
		return fmt.Errorf("set tables of %d guests of event %s: %w", len(changes), l.eventID, err)
	}
	return nil
}

// resolveTableLabels replaces each TableLabel in rows with the label of its table, and creates the missing tables.
func (l LockedList) resolveTableLabels(rows []Guest) error {
	var seated []Guest
	for _, guest := range rows {
		if guest.TableLabel != "" {
			seated = append(seated, guest)
		}
	}
	if len(seated) == 0 {
		return nil
	}
	labelByKey, err := l.resolveTables(l.tx, l.eventID, seated)
	if err != nil {
		return err
	}
	for index := range rows {
		if guest := &rows[index]; guest.TableLabel != "" {
			guest.TableLabel = labelByKey[GetTableKey(guest.TableLabel)]
		}
	}
	return nil
}

// resolveTableLabel is resolveTableLabels for one guest.
func (l LockedList) resolveTableLabel(guest Guest) (Guest, error) {
	rows := []Guest{guest}
	err := l.resolveTableLabels(rows)
	return rows[0], err
}
