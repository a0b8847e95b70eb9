// Package board streams the celebration board.
package board

import (
	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/gifting/sprays"
	"ariya/internal/platform/clock"
)

// Service streams the celebration board.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Events *events.Service
	Sprays *sprays.Service
}
