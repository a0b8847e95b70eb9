// Package announcements sends a host's updates and the cancellation notice to the guest list.
package announcements

import (
	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/outreach/invitations"
	"ariya/internal/platform/clock"
)

// Service sends announcements.
type Service struct {
	DB          *gorm.DB
	Clock       clock.Clock
	Events      *events.Service
	Notify      *notify.Service
	Invitations *invitations.Service
}
