package guests

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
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
