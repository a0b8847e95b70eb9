// Package whatsappqueues keeps a host's progress through messages that they send from their own WhatsApp, one guest at a time.
package whatsappqueues

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/outreach/invitations"
	"ariya/internal/platform/clock"
)

// Service owns the queues. The lock of an event's guest list also guards its queues.
type Service struct {
	DB          *gorm.DB
	Clock       clock.Clock
	Events      *events.Service
	Guests      *guests.Service
	Invitations *invitations.Service
	// UpdateAnnouncementText is supplied by the owner of announcements, which imports this package.
	UpdateAnnouncementText func(tx *gorm.DB, announcementID uuid.UUID, message string) error //exhaustruct:optional
}
