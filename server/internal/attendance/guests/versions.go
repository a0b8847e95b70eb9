package guests

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

// changedGuestsSQL takes each guest from the table that holds their greater version. The limit is a literal,
// and a subquery hides @afterVersion from the planner, so that one cached plan serves every scan.
const changedGuestsSQL = `
	(SELECT *, version AS current_version FROM guests
	 WHERE event_id = @eventID AND version > (SELECT CAST(@afterVersion AS bigint))
	   AND version > coalesce((SELECT version FROM renewed_versions WHERE guest_id = guests.id), 0)
	 ORDER BY version LIMIT %[1]d)
	UNION ALL
	(SELECT guest.*, renewed.version FROM renewed_versions AS renewed, LATERAL (SELECT * FROM guests WHERE id = guest_id LIMIT 1) AS guest
	 WHERE renewed.event_id = @eventID AND renewed.version > (SELECT CAST(@afterVersion AS bigint)) AND renewed.version > guest.version
	 ORDER BY renewed.version LIMIT %[1]d)
	ORDER BY current_version LIMIT %[1]d`

type changedGuest struct {
	Guest
	CurrentVersion int64
}

// ListChanged returns the first maxCount guests who were written or renewed after afterVersion, with the removed ones.
// Each Version is that of the guest's last write or renewal, and sorts them.
func ListChanged(db *gorm.DB, eventID uuid.UUID, afterVersion int64, maxCount int) ([]Guest, error) {
	var rows []changedGuest
	err := db.Raw(fmt.Sprintf(changedGuestsSQL, maxCount), map[string]any{"eventID": eventID, "afterVersion": afterVersion}).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list guests of event %s after version %d: %w", eventID, afterVersion, err)
	}
	return database.MapRows(rows, func(row changedGuest) Guest {
		row.Version = row.CurrentVersion
		return row.Guest
	}), nil
}

// RenewVersions makes scanners download guestIDs again. They are distinct, were read from this list, and can be removed guests.
func (l LockedList) RenewVersions(guestIDs []uuid.UUID) error {
	if len(guestIDs) == 0 {
		return nil
	}
	err := l.tx.Exec(`
		WITH counter AS (UPDATE guest_list_versions SET version = version + ? WHERE event_id = ? RETURNING event_id, version)
		INSERT INTO renewed_versions (guest_id, event_id, version)
		SELECT changed.id, counter.event_id, counter.version + 1 - changed.ordinal
		FROM counter, unnest(`+database.OpaqueUUIDArraySQL+`) WITH ORDINALITY AS changed (id, ordinal)
		ON CONFLICT (guest_id) DO UPDATE SET version = excluded.version`,
		len(guestIDs), l.eventID, database.FormatUUIDArray(guestIDs)).Error
	if err != nil {
		return fmt.Errorf("renew versions of %d guests of event %s: %w", len(guestIDs), l.eventID, err)
	}
	return nil
}
