// Package questions owns the host's questions to guests. It validates and counts the answers,
// which are a column of each guest.
package questions

import (
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
)

// Service edits questions and a guest's own answers.
type Service struct {
	DB     *gorm.DB
	Events *events.Service
	Guests *guests.Service
}
