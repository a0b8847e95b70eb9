package registry

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ArchiveAll closes every fund and item of an event that an operator has taken down.
func ArchiveAll(db *gorm.DB, eventID uuid.UUID, now time.Time) error {
	const isActiveSQL = "event_id = ? AND archived_at IS NULL"
	err := db.Table("funds").Where(isActiveSQL, eventID).Updates(map[string]any{"archived_at": now, "is_featured": false}).Error
	if err != nil {
		return err
	}
	return db.Table("registry_items").Where(isActiveSQL, eventID).Update("archived_at", now).Error
}
