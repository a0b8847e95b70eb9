package transferaccounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/core/audit"
	"ariya/internal/core/events"
	"ariya/internal/finance/payouts"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
)

const maxAccountsPerHost = 3

var (
	errUnavailable         = apperror.Conflict("transfers_unavailable", "Gifts by bank transfer aren’t available. The QR code still works.")
	errClosed              = apperror.Conflict("transfer_account_closed", "This event’s account number was closed, and it can’t get another.")
	errBankAccountRequired = apperror.Conflict("bank_account_required", "The host needs to add a bank account in Wallet first.")
)

// UpdateAccount applies a host's changes. Switching on an event without an account starts its creation.
func (s *Service) UpdateAccount(ctx context.Context, event events.Event, changes api.TransferAccountChanges) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		account, err := lockAccount(tx, event)
		if err != nil {
			return err
		}
		if optional.GetOr(changes.Enabled, false) {
			if err := s.enableAccount(tx, event, &account); err != nil {
				return err
			}
		}
		if isHidden := optional.GetOr(changes.HideSenderNames, account.HideSenderNames); isHidden != account.HideSenderNames {
			account.HideSenderNames = isHidden
			if err := s.startRenaming(tx, &account); err != nil {
				return err
			}
		}
		account.IsEnabled = optional.GetOr(changes.Enabled, account.IsEnabled)
		return tx.Select("*").Updates(&account).Error
	})
}

// lockAccount returns the stored row of event. It first serializes the changes to all accounts of the host, for their limit.
func lockAccount(tx *gorm.DB, event events.Event) (transferAccount, error) {
	if err := LockHostLimits(tx, event.HostID); err != nil {
		return transferAccount{}, err
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(new(newAccount(event.ID))).Error; err != nil {
		return transferAccount{}, fmt.Errorf("create transfer account of event %s: %w", event.ID, err)
	}
	return getAccount(tx.Clauses(database.ForUpdate), event.ID)
}

func (s *Service) enableAccount(tx *gorm.DB, event events.Event, account *transferAccount) error {
	if account.ClosedAt != nil {
		return errClosed
	}
	if account.isOpen() {
		return event.CheckAction(api.EventActionGive)
	}
	if err := s.checkCreation(tx, event); err != nil {
		return err
	}
	now := s.Clock.Now()
	account.Status, account.FailureReason, account.AttemptCount, account.DueAt = api.TransferAccountStatusCreating, "", 0, &now
	database.RunAfterCommit(tx, func() { s.Jobs.EnqueueSweep(SyncSweepName) })
	return audit.Record(tx, audit.Entry{EventID: event.ID, Action: audit.ActionOpenTransferAccount, CreatedAt: now})
}

func (s *Service) checkCreation(tx *gorm.DB, event events.Event) error {
	if s.BankSlug == "" {
		return errUnavailable
	}
	if err := event.CheckAction(api.EventActionSpray); err != nil {
		return err
	}
	recipient, err := payouts.FindRecipient(tx, event.ID)
	if err != nil {
		return err
	}
	if recipient == nil {
		return errBankAccountRequired
	}
	return checkHostLimit(tx, event.HostID)
}

// checkHostLimit names no event, because the caller can be a co-host of this one alone.
func checkHostLimit(tx *gorm.DB, hostID uuid.UUID) error {
	var openCount int64
	err := tx.Model(&transferAccount{}).Joins("JOIN events ON events.id = event_id").
		Where("host_id = ?", hostID).Where(isOpenSQL).Count(&openCount).Error
	if err != nil {
		return fmt.Errorf("count transfer accounts of host %s: %w", hostID, err)
	}
	if openCount >= maxAccountsPerHost {
		return apperror.Conflict("transfer_account_limit", fmt.Sprintf(
			"A host can have %d account numbers at a time. Switch one off in another event’s Spray setup and close it.", maxAccountsPerHost))
	}
	return nil
}
