// Package cancellation cancels an event across features.
package cancellation

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/outreach/announcements"
	"ariya/internal/sales/orders"
	"ariya/internal/sales/shop"
)

// Service cancels an event across features.
type Service struct {
	DB            *gorm.DB
	Events        *events.Service
	Announcements *announcements.Service
	Orders        *orders.Service
}

// CancelEvent stops checkouts, tells the guests and staff, and starts the refunds of the orders. Gifts stay with the host.
// cancellerID is the user who needs no notice, or uuid.Nil for an operator.
func (s *Service) CancelEvent(tx *gorm.DB, eventID, cancellerID uuid.UUID) (events.Event, error) {
	cancelled, err := s.Events.ChangeStatus(tx, eventID, api.EventStatusCancelled)
	if err != nil {
		return events.Event{}, err
	}
	if cancelled.WasPublished() {
		s.Orders.StartCancellationRefunds(tx)
		if err := shop.AnnounceCancellation(tx, cancelled); err != nil {
			return events.Event{}, err
		}
		if err := s.Announcements.AnnounceCancellation(tx, cancelled); err != nil {
			return events.Event{}, err
		}
	}
	return cancelled, s.Events.NotifyMembersOfCancellation(tx, cancelled, cancellerID)
}
