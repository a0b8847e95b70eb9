// Package subevents edits an event's sub-events and counts their guests.
// They are stored with the event, and a guest's invitations and replies with the guest.
package subevents

import (
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
)

// Service edits sub-events.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Events *events.Service
	Guests *guests.Service
}
