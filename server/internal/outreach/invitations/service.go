// Package invitations sends invitations, serves them to guests and records their replies.
package invitations

import (
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/gifting/sprays"
	"ariya/internal/platform/clock"
)

// Service sends invitations and serves them to guests.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Events *events.Service
	Guests *guests.Service
	Notify *notify.Service
	Sprays *sprays.Service
	// ListUpdates is supplied by the owner of announcements, which imports this package.
	ListUpdates func(db *gorm.DB, event events.Event, guest guests.Guest) ([]api.HostUpdate, error) //exhaustruct:optional
}
