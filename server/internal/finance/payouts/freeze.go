package payouts

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
)

// IsHeldSQL is a condition on a row of payouts: it was never sent, and its wallet is frozen.
const IsHeldSQL = "(payouts.status = 'requested' AND (SELECT is_wallet_frozen FROM events WHERE events.id = payouts.event_id))"

var errWalletFrozen = apperror.Conflict("wallet_frozen", "Ariya has paused withdrawals from this wallet. Contact support to find out more.")

// checkNotFrozen reads the event again, because a freeze can commit after the caller has read it.
func (s *Service) checkNotFrozen(db *gorm.DB, eventID uuid.UUID) error {
	event, err := s.Events.GetEvent(db, eventID)
	if err != nil {
		return err
	}
	if event.IsWalletFrozen {
		return errWalletFrozen
	}
	return nil
}
