// Package closingaccount builds the report that a planner hands over after an event.
// It owns no table, and takes each figure from the package that owns it.
package closingaccount

import (
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
)

// Service signs the links to closing accounts, and reads them.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	PublicURL string
	Auth      *auth.Service
	Events    *events.Service
}
