package settlements

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"ariya/internal/finance/paystack"
	"ariya/internal/platform/database"
)

// PollSettlements makes settled payments available. Paystack has no settlement webhook.
func (s *Service) PollSettlements(ctx context.Context) error {
	if err := s.importSettlements(ctx); err != nil {
		s.Logger.Warn("settlement import stopped; the next sweep resumes it", "error", err)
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
			failures = append(failures, s.importSettlement(ctx, settlement))
		}
	}
	return errors.Join(failures...)
}

// importSettlement continues from the first page that is not stored yet.
func (s *Service) importSettlement(ctx context.Context, settlement paystack.Settlement) error {
	progress, err := s.findOrCreateImport(s.DB.WithContext(ctx), settlement.ID)
	if err != nil {
		return fmt.Errorf("start import of settlement %d: %w", settlement.ID, err)
	}
	if progress.DueAt.After(s.Clock.Now()) {
		return nil
	}
	for page := progress.NextPage; ; page++ {
		hasMorePages, err := s.importPage(ctx, settlement, page)
		if err != nil {
			return fmt.Errorf("import page %d of settlement %d: %w", page, settlement.ID, err)
		}
		if !hasMorePages {
			return nil
		}
	}
}

// importPage reports no more pages when another instance has stored page, which leaves the rest to that instance.
func (s *Service) importPage(ctx context.Context, settlement paystack.Settlement, page int) (hasMorePages bool, err error) {
	transactions, isLastPage, err := s.Paystack.ListSettledTransactions(ctx, settlement.ID, page)
	if err != nil {
		return false, err
	}
	// A transfer has no checkout to verify, so this is the last place in which one with a lost webhook appears.
	failedReferences, err := s.Payments.ConfirmListedTransfers(paystack.WithLowPriority(ctx), transactions)
	if err != nil {
		return false, err
	}
	// Without these rows the total differs, so finishImport schedules another reading.
	transactions = slices.DeleteFunc(transactions, func(row paystack.Transaction) bool { return slices.Contains(failedReferences, row.Reference) })
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		claim := tx.Model(&settlementImport{ID: settlement.ID}).Where("next_page = ?", page).Update("next_page", page+1)
		if claim.Error != nil {
			return claim.Error
		}
		if claim.RowsAffected == 0 {
			return nil
		}
		if err := storeTransactions(tx, settlement.ID, transactions); err != nil {
			return err
		}
		if isLastPage {
			return s.finishImport(tx, settlement)
		}
		hasMorePages = true
		return nil
	})
	return hasMorePages, err
}
