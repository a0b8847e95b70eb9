package transferaccounts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/audit"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

// isClosableSQL is a condition on a row of transfer_accounts. It includes a failed one, whose earlier attempt can have taken effect.
const isClosableSQL = "transfer_accounts.closed_at IS NULL AND transfer_accounts.status <> 'none'"

// CloseAccount ends the account of eventID for good, at its host's request.
func (s *Service) CloseAccount(ctx context.Context, eventID uuid.UUID) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		closedCount, err := closeAccounts(tx, []uuid.UUID{eventID}, s.Clock.Now())
		if err != nil {
			return err
		}
		if closedCount == 0 {
			return nil
		}
		database.RunAfterCommit(tx, func() { s.Jobs.EnqueueSweep(SyncSweepName) })
		return audit.Record(tx, audit.Entry{EventID: eventID, Action: audit.ActionCloseTransferAccount, CreatedAt: s.Clock.Now()})
	})
}

// CloseEndedAccounts closes the account of each event that takes no more gifts, whatever the cause.
func (s *Service) CloseEndedAccounts(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	var owners []events.Event
	if err := db.Where("id IN (SELECT event_id FROM transfer_accounts WHERE " + isClosableSQL + ")").Find(&owners).Error; err != nil {
		return fmt.Errorf("list events with transfer accounts: %w", err)
	}
	var endedIDs []uuid.UUID
	for _, event := range owners {
		if !event.AdvanceStatus(now).Allows(api.EventActionGive) {
			endedIDs = append(endedIDs, event.ID)
		}
	}
	_, err := closeAccounts(db, endedIDs, now)
	return err
}

// closeAccounts requests the deactivations. It keeps a due_at that is set, which can be the lease of a running creation.
func closeAccounts(db *gorm.DB, eventIDs []uuid.UUID, now time.Time) (closedCount int64, err error) {
	update := db.Model(&transferAccount{}).Where("event_id IN ?", eventIDs).Where(isClosableSQL).
		Updates(map[string]any{"is_enabled": false, "closed_at": now, "due_at": gorm.Expr("coalesce(due_at, ?)", now)})
	if update.Error != nil {
		return 0, fmt.Errorf("close transfer accounts of %d events: %w", len(eventIDs), update.Error)
	}
	return update.RowsAffected, nil
}
