package guests

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

// CheckInState is a guest's first entry, with the most people whom any one entry admitted. Its zero value is "not checked in".
type CheckInState struct {
	CheckedInAt   *time.Time
	CheckedInBy   *uuid.UUID
	AdmittedCount int
	// CheckpointIDs holds every checkpoint that has admitted the guest. Only a CheckInLoader sets it.
	CheckpointIDs []uuid.UUID `gorm:"column:checkpoint_ids;serializer:json"`
}

// CheckInLoader sets the CheckInState of rows.
type CheckInLoader func(db *gorm.DB, rows ...*Guest) error

// RenewVersions makes scanners download guestIDs again. They were read from this list, and can be removed guests.
func (l LockedList) RenewVersions(guestIDs []uuid.UUID) error {
	if len(guestIDs) == 0 {
		return nil
	}
	err := l.tx.Exec(`
		WITH counter AS (UPDATE guest_list_versions SET version = version + ? WHERE event_id = ? RETURNING version)
		UPDATE guests SET version = (SELECT version FROM counter) + 1 - changed.ordinal
		FROM unnest(?::uuid[]) WITH ORDINALITY AS changed (id, ordinal) WHERE guests.id = changed.id`,
		len(guestIDs), l.eventID, database.FormatUUIDArray(guestIDs)).Error
	if err != nil {
		return fmt.Errorf("renew versions of %d guests of event %s: %w", len(guestIDs), l.eventID, err)
	}
	return nil
}
