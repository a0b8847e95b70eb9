package guests

import (
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// FindHostIDs implements auth.HostFinder for published and live events. It omits the entries that cost a
// stranger nothing: unverified replies, and those of a host without a verified phone number.
func FindHostIDs(db *gorm.DB, phone string) (hostIDs []uuid.UUID, err error) {
	err = db.Table("users").Where(`phone IS NOT NULL AND id IN (
		SELECT host_id FROM events
		WHERE status IN ('published', 'live') AND id IN (
			SELECT event_id FROM guests WHERE guests.phone = @phone AND removed_at IS NULL AND NOT is_contact_unverified
			UNION ALL
			SELECT event_id FROM staff_assignments WHERE staff_assignments.phone = @phone AND removed_at IS NULL))`, sql.Named("phone", phone)).
		Order("created_at").Pluck("id", &hostIDs).Error
	return hostIDs, err
}
