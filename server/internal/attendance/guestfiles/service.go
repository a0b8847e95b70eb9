// Package guestfiles imports and exports guest lists.
package guestfiles

import (
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/jobs"
)

// Service imports and exports guest lists.
type Service struct {
	DB     *gorm.DB
	Jobs   jobs.Queue
	Events *events.Service
	Guests *guests.Service
}
