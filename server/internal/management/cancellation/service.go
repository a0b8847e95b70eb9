// Package cancellation cancels an event across features.
package cancellation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/outreach/announcements"
	"ariya/internal/platform/database"
	"ariya/internal/sales/tickets"
)

// Service cancels an event across features.
type Service struct {
	DB            *gorm.DB
	Events        *events.Service
	Announcements *announcements.Service
	Tickets       *tickets.Service
}

// CancelEvent stops checkouts, tells the guests and starts the refunds of the tickets. Gifts stay with the host.
func (s *Service) CancelEvent(ctx context.Context, eventID uuid.UUID) (events.Event, error) {
	var cancelled events.Event
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		previous, err := s.Events.LockEvent(tx, eventID)
		if err != nil {
			return err
		}
		cancelled, err = s.Events.ChangeStatus(tx, eventID, api.EventStatusCancelled)
		if err != nil {
			return err
		}
		if previous.Status == api.EventStatusDraft {
			return nil
		}
		s.Tickets.RefundEventTickets(tx)
		return s.Announcements.AnnounceCancellation(tx, cancelled)
	})
	return cancelled, err
}
