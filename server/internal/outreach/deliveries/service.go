// Package deliveries shows a host what became of each message to a guest, and retries the ones that did not arrive.
package deliveries

import (
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/outreach/announcements"
	"ariya/internal/outreach/invitations"
	"ariya/internal/platform/clock"
)

// Service reads and retries the messages to an event's guests.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Events        *events.Service
	Guests        *guests.Service
	Notify        *notify.Service
	Invitations   *invitations.Service
	Announcements *announcements.Service
}
