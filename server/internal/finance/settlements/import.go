package settlements

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/finance/paystack"
	"ariya/internal/platform/database"
)

type importedSettlement struct {
	ID int64 `gorm:"primaryKey;autoIncrement:false"`
}

// settledTransaction waits for releaseSettledPayments, which needs the payment to be credited first.
type settledTransaction struct {
	ProviderRef string `gorm:"primaryKey"`
	FeeKobo     *int64
}

// PollSettlements makes settled payments available. Paystack has no settlement webhook.
func (s *Service) PollSettlements(ctx context.Context) error {
	if err := s.importSettlements(ctx); err != nil {
		s.Logger.Warn("settlement import failed; the next sweep retries", "error", err)
	}
	return s.releaseSettledPayments(ctx)
}

// importSettlements reads every page each time, because an old settlement can succeed after newer ones.
func (s *Service) importSettlements(ctx context.Context) error {
	settlements, err := s.Paystack.ListSettlements(ctx)
	if err != nil {
		return err
	}
	var importedIDs []int64
	if err := s.DB.WithContext(ctx).Model(&importedSettlement{}).Pluck("id", &importedIDs).Error; err != nil {
		return err
	}
	var failures []error
	for _, settlement := range settlements {
		if settlement.Status == paystack.SettlementSuccess && !slices.Contains(importedIDs, settlement.ID) {
			failures = append(failures, s.importSettlement(ctx, settlement.ID))
		}
	}
	return errors.Join(failures...)
}

func (s *Service) importSettlement(ctx context.Context, settlementID int64) error {
	transactions, err := s.Paystack.ListSettledTransactions(ctx, settlementID)
	if err != nil {
		return fmt.Errorf("list transactions of settlement %d: %w", settlementID, err)
	}
	rows := database.MapRows(transactions, func(transaction paystack.Transaction) settledTransaction {
		return settledTransaction{ProviderRef: transaction.Reference, FeeKobo: transaction.FeeKobo}
	})
	skipExisting := clause.OnConflict{DoNothing: true}
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		claim := tx.Clauses(skipExisting).Create(&importedSettlement{ID: settlementID})
		if claim.Error != nil {
			return claim.Error
		}
		if claim.RowsAffected == 0 || len(rows) == 0 {
			return nil
		}
		return tx.Clauses(skipExisting).Create(&rows).Error
	})
}
