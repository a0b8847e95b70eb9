// Package guestlists lists, filters and counts an event's guests by their reply and their check-in.
// It owns no table: guests has the replies, and checkins the admissions.
package guestlists

import (
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
)

// Service lists guests for their host.
type Service struct {
	DB     *gorm.DB
	Events *events.Service
	Guests *guests.Service
}
