// Package accesscards issues printed passes.
package accesscards

import (
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
)

// Service issues access cards.
type Service struct {
	DB        *gorm.DB
	PublicURL string
	Auth      *auth.Service
	Events    *events.Service
	Guests    *guests.Service
}
