// Package safety lets users report events and block hosts, and lets an operator act on the reports.
package safety

import (
	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/management/cancellation"
	"ariya/internal/platform/clock"
)

// Service records reports and blocks.
type Service struct {
	DB           *gorm.DB
	Clock        clock.Clock
	Events       *events.Service
	Cancellation *cancellation.Service
}
