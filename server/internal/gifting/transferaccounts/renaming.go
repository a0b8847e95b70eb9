package transferaccounts

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/database"
)

const (
	// RenameSweepName is the name under which RenameSenders is registered.
	RenameSweepName = "transfer-accounts:rename-senders"
	// RenameBatchSize bounds how long a change of HideSenderNames holds the account's row, for which new transfers wait.
	RenameBatchSize = 1000
)

// isHidingSendersSQL holds for a row of transfer_accounts whose older transfers still have the names that the host has hidden.
const isHidingSendersSQL = "is_renaming_senders AND hide_sender_names"

// PublicNameSQL is an expression on a row of gifts: its display_name, unless RenameSenders has yet to remove that.
const PublicNameSQL = `CASE WHEN gifts.sender_name IS NULL
	OR gifts.event_id NOT IN (SELECT event_id FROM transfer_accounts WHERE ` + isHidingSendersSQL + `) THEN gifts.display_name END`

// IsHidingSenders reports whether RenameSenders has yet to remove hidden names from the gifts of eventID, and so from their totals.
func IsHidingSenders(db *gorm.DB, eventID uuid.UUID) (bool, error) {
	var accountCount int64
	if err := db.Model(&transferAccount{}).Where("event_id = ?", eventID).Where(isHidingSendersSQL).Count(&accountCount).Error; err != nil {
		return false, fmt.Errorf("read renaming state of event %s: %w", eventID, err)
	}
	return accountCount > 0, nil
}

// startRenaming applies HideSenderNames to the newest transfers, and leaves any others to RenameSenders.
// The caller holds the row of account, and stores it.
func (s *Service) startRenaming(tx *gorm.DB, account *transferAccount) (err error) {
	account.IsRenamingSenders, err = renameBatch(tx, *account)
	if account.IsRenamingSenders {
		database.RunAfterCommit(tx, func() { s.Jobs.EnqueueSweep(RenameSweepName) })
	}
	return err
}

func renameBatch(tx *gorm.DB, account transferAccount) (hasMore bool, err error) {
	renamedCount, err := gifts.SetSenderNamesHidden(tx, account.EventID, account.HideSenderNames, RenameBatchSize)
	return renamedCount == RenameBatchSize, err
}

// RenameSenders finishes each change of HideSenderNames that concerned more than one batch of transfers.
func (s *Service) RenameSenders(ctx context.Context) error {
	var eventIDs []uuid.UUID
	if err := s.DB.WithContext(ctx).Model(&transferAccount{}).Where("is_renaming_senders").Pluck("event_id", &eventIDs).Error; err != nil {
		return fmt.Errorf("list transfer accounts with senders to rename: %w", err)
	}
	var failures []error
	for _, eventID := range eventIDs {
		failures = append(failures, s.finishRenaming(ctx, eventID))
	}
	return errors.Join(failures...)
}

// finishRenaming reads the setting again for each batch, because the host can change it meanwhile.
func (s *Service) finishRenaming(ctx context.Context, eventID uuid.UUID) error {
	for hasMore := true; hasMore; {
		err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
			account, err := getAccount(tx.Clauses(database.ForUpdate), eventID)
			if err != nil {
				return err
			}
			if hasMore, err = renameBatch(tx, account); err != nil {
				return err
			}
			return tx.Model(&account).Update("is_renaming_senders", hasMore).Error
		})
		if err != nil {
			return fmt.Errorf("finish renaming senders of event %s: %w", eventID, err)
		}
	}
	return nil
}
