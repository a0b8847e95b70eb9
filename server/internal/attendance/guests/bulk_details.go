package guests

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

// DetailsUpdate gives Guest, which was read under the list's lock, new normalized Details. It also stores Guest.SubEventInvitations.
type DetailsUpdate struct {
	Guest   Guest
	Details Details
}

// ListWithRemoved returns an event's guests and tombstones, in an order that no write changes.
func ListWithRemoved(db *gorm.DB, eventID uuid.UUID) ([]Guest, error) {
	var stored []Guest
	if err := db.Where("event_id = ?", eventID).Order("created_at, id").Find(&stored).Error; err != nil {
		return nil, fmt.Errorf("list guests of event %s: %w", eventID, err)
	}
	return stored, nil
}

// UpdateDetails applies updates in bulk. A reply changes only with the guest's sub-events. The caller leaves out duplicates.
func (l LockedList) UpdateDetails(updates []DetailsUpdate) error {
	if len(updates) == 0 {
		return nil
	}
	changed := database.MapRows(updates, func(update DetailsUpdate) Guest { return update.Guest.withDetails(update.Details) })
	if err := l.resolveTableLabels(changed); err != nil {
		return err
	}
	previousVersion, err := l.reserveVersions(len(updates))
	if err != nil {
		return err
	}
	rows := make([]map[string]any, len(updates))
	for index, guest := range changed {
		// As an SQL condition, event_id would make the join quadratic while the table's statistics are stale.
		if guest.EventID != l.eventID {
			return fmt.Errorf("update guest %s: not in event %s", guest.ID, l.eventID)
		}
		rows[index] = map[string]any{
			"id": guest.ID, "name": guest.Name, "search_name": guest.SearchName, "phone": guest.Phone, "email": guest.Email,
			"max_party_size": guest.MaxPartySize, "party_size": guest.PartySize, "group_name": guest.GroupName,
			"table_label": guest.TableLabel, "note": guest.Note, "sub_event_invitations": guest.SubEventInvitations,
			"version": previousVersion + int64(index) + 1,
		}
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	err = l.tx.Exec(`
		UPDATE guests
		SET name = changed.name, search_name = changed.search_name, phone = changed.phone, email = changed.email,
		    max_party_size = changed.max_party_size, party_size = changed.party_size, group_name = changed.group_name,
		    table_label = changed.table_label, note = changed.note, sub_event_invitations = changed.sub_event_invitations,
		    version = changed.version, last_admissible_at = `+lastAdmissibleAtSQL+`
		FROM json_populate_recordset(NULL::guests, ?::json) AS changed
		WHERE guests.id = changed.id`, l.now, string(encodedRows)).Error
	if err != nil {
		return fmt.Errorf("update %d guests of event %s: %w", len(updates), l.eventID, err)
	}
	if err := l.syncOverallReplies(changed); err != nil {
		return err
	}
	if err := l.eligibilityHook(l.tx, l.eventID, CollectIDs(changed)); err != nil {
		return err
	}
	return l.applyContactChanges(updates)
}
