// Package discover lists public events and takes requests to attend them.
package discover

import (
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/outreach/invitations"
)

// Service serves public events.
type Service struct {
	DB          *gorm.DB
	PublicURL   string
	Auth        *auth.Service
	Events      *events.Service
	Guests      *guests.Service
	Invitations *invitations.Service
}
