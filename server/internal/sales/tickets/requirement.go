package tickets

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

// SyncRequirement tells the guest list whether attending the event takes a ticket now.
func (s *Service) SyncRequirement(tx *gorm.DB, eventID uuid.UUID) error {
	list, err := s.Guests.LockList(tx, eventID)
	if err != nil {
		return err
	}
	var isRequired bool
	err = tx.Raw(`
		SELECT require_ticket AND EXISTS (SELECT FROM ticket_tiers WHERE event_id = events.id AND `+isTierListedSQL+`)
		FROM events WHERE id = ?`, eventID).Scan(&isRequired).Error
	if err != nil {
		return err
	}
	return list.SetTicketRequired(isRequired)
}

// syncRequirementAfterTierChange has a transaction of its own, because a sale locks the list before the tier.
func (s *Service) syncRequirementAfterTierChange(ctx context.Context, eventID uuid.UUID) error {
	return database.RunTransaction(context.WithoutCancel(ctx), s.DB, func(tx *gorm.DB) error { return s.SyncRequirement(tx, eventID) })
}
