package seating

import (
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
)

// ApplyReissue implements guests.ReissueHook, so that undoing an automatic seating still finds the guest.
func ApplyReissue(tx *gorm.DB, reissue guests.Reissue) error {
	return tx.Exec(`
		UPDATE seating_runs SET table_id_by_guest_id = replace(table_id_by_guest_id::text, @previous, @current)::jsonb
		WHERE event_id = @event AND jsonb_exists(table_id_by_guest_id, @previous)`,
		map[string]any{"event": reissue.EventID, "previous": reissue.PreviousID.String(), "current": reissue.CurrentID.String()}).Error
}
