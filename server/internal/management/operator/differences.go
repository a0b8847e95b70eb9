package operator

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/finance/reconcile"
	"ariya/internal/platform/database"
)

type ledgerDifference struct {
	EventID  uuid.UUID
	RecordID uuid.UUID
	Detail   string
}

// StoreLedgerDifferences checks the whole ledger, which is too slow for a page, and stores the result for the queue.
func (s *Service) StoreLedgerDifferences(ctx context.Context) error {
	findings, err := reconcile.ListDifferences(s.DB.WithContext(ctx), s.Clock.Now())
	if err != nil {
		return err
	}
	differences := database.MapRows(findings, func(finding reconcile.Finding) ledgerDifference {
		return ledgerDifference{EventID: finding.EventID, RecordID: finding.RecordID, Detail: finding.Check + ": " + finding.Detail}
	})
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := tx.Exec("DELETE FROM ledger_differences").Error; err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&differences).Error
	})
}

func listDifferenceTasks(db *gorm.DB) ([]reconcile.Task, error) {
	var differences []ledgerDifference
	if err := db.Order("event_id, record_id").Find(&differences).Error; err != nil {
		return nil, fmt.Errorf("list ledger differences: %w", err)
	}
	return database.MapRows(differences, func(difference ledgerDifference) reconcile.Task {
		finding := reconcile.Finding{Check: checkLedgerDifference, EventID: difference.EventID, RecordID: difference.RecordID, Detail: difference.Detail}
		return reconcile.Task{Finding: finding, Urgency: reconcile.UrgencyHigh}
	}), nil
}
