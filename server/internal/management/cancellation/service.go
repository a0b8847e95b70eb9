// Package cancellation cancels an event across features.
package cancellation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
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

// CancelEvent stops checkouts, tells the guests and staff, and starts the refunds of the tickets. Gifts stay with the host.
func (s *Service) CancelEvent(ctx context.Context, eventID uuid.UUID) (events.Event, error) {
	var cancelled events.Event
	canceller, _ := auth.FindCaller(ctx) // An operator's takedown has no caller.
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		cancelled, err = s.Events.ChangeStatus(tx, eventID, api.EventStatusCancelled)
		if err != nil {
			return err
		}
		if cancelled.WasPublished() {
			s.Tickets.RefundEventTickets(tx)
			if err := s.Announcements.AnnounceCancellation(tx, cancelled); err != nil {
				return err
			}
		}
		return s.Events.NotifyMembersOfCancellation(tx, cancelled, canceller.ID)
	})
	return cancelled, err
}
