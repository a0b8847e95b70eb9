// Package announcements sends a host's updates, the reminders and the cancellation notice to the guest list.
package announcements

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/outreach/invitations"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
)

// Service sends announcements. The lock of an event's row guards its scheduled announcements and its reminders.
type Service struct {
	DB          *gorm.DB
	Clock       clock.Clock
	Events      *events.Service
	Guests      *guests.Service
	Notify      *notify.Service
	Invitations *invitations.Service
}

// writeMessages runs write in a transaction of its own, with the event and its guest list locked.
func (s *Service) writeMessages(ctx context.Context, eventID uuid.UUID, write func(tx *gorm.DB, event events.Event) error) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		event, err := s.lockEventAndList(tx, eventID)
		if err != nil {
			return err
		}
		return write(tx, event)
	})
}

// lockEventAndList keeps the event's status, and its guests' ids, groups and tables, as they are until tx ends.
func (s *Service) lockEventAndList(tx *gorm.DB, eventID uuid.UUID) (events.Event, error) {
	event, err := s.Events.LockEvent(tx, eventID)
	if err != nil {
		return events.Event{}, err
	}
	_, err = s.Guests.LockList(tx, eventID)
	return event, err
}
