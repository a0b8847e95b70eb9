// Package rounds owns an event's rounds, such as "Mother of the bride", and the periods in which each was active.
package rounds

import (
	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
)

// Service changes rounds. Every change locks the event's row first.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Events *events.Service
}
