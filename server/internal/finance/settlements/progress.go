package settlements

import (
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/finance/paystack"
	"ariya/internal/platform/database"
)

var skipExisting = clause.OnConflict{DoNothing: true}

type importedSettlement struct {
	ID int64 `gorm:"primaryKey;autoIncrement:false"`
}

// settlementImport is the progress of a settlement that is not yet an importedSettlement.
type settlementImport struct {
	ID            int64 `gorm:"primaryKey;autoIncrement:false"`
	NextPage      int
	MismatchCount int
	DueAt         time.Time
}

// settlementRow is kept until its settlement's total has been checked.
type settlementRow struct {
	SettlementID int64
	ProviderRef  string
	AmountKobo   int64
}

// settledTransaction waits for releaseSettledPayments, which needs the payment to be credited first.
type settledTransaction struct {
	ProviderRef string `gorm:"primaryKey"`
	FeeKobo     *int64
}

func (s *Service) findOrCreateImport(db *gorm.DB, settlementID int64) (settlementImport, error) {
	progress := settlementImport{ID: settlementID, NextPage: 1, DueAt: s.Clock.Now()}
	if err := db.Clauses(skipExisting).Create(&progress).Error; err != nil {
		return progress, err
	}
	err := db.Take(&progress).Error
	return progress, err
}

// storeTransactions queues each transaction for release at once, so one missing row holds back no other host's money.
func storeTransactions(tx *gorm.DB, settlementID int64, transactions []paystack.Transaction) error {
	if len(transactions) == 0 {
		return nil
	}
	importRows := database.MapRows(transactions, func(transaction paystack.Transaction) settlementRow {
		return settlementRow{SettlementID: settlementID, ProviderRef: transaction.Reference, AmountKobo: transaction.AmountKobo}
	})
	if err := tx.Clauses(skipExisting).Create(&importRows).Error; err != nil {
		return err
	}
	settled := database.MapRows(transactions, func(transaction paystack.Transaction) settledTransaction {
		return settledTransaction{ProviderRef: transaction.Reference, FeeKobo: transaction.FeeKobo}
	})
	return tx.Clauses(skipExisting).Create(&settled).Error
}

// finishImport marks settlement as imported if its rows add up to its total, and otherwise schedules another reading.
func (s *Service) finishImport(tx *gorm.DB, settlement paystack.Settlement) error {
	var listedKobo int64
	err := tx.Model(&settlementRow{}).Where("settlement_id = ?", settlement.ID).
		Select("coalesce(sum(amount_kobo), 0)").Scan(&listedKobo).Error
	if err != nil {
		return err
	}
	if listedKobo != int64(settlement.GrossKobo) {
		s.Logger.Error("transactions of a settlement differ from its total",
			"settlement_id", settlement.ID, "listed_kobo", listedKobo, "total_kobo", settlement.GrossKobo)
		return s.restartImport(tx, settlement.ID)
	}
	if err := tx.Delete(&settlementImport{ID: settlement.ID}).Error; err != nil {
		return err
	}
	return tx.Clauses(skipExisting).Create(&importedSettlement{ID: settlement.ID}).Error
}

func (s *Service) restartImport(tx *gorm.DB, settlementID int64) error {
	progress := settlementImport{ID: settlementID}
	if err := tx.Take(&progress).Error; err != nil {
		return err
	}
	progress.MismatchCount++
	progress.NextPage, progress.DueAt = 1, s.Clock.Now().Add(s.Jobs.ComputeBackoff(progress.MismatchCount))
	if err := tx.Updates(&progress).Error; err != nil {
		return err
	}
	return tx.Where("settlement_id = ?", settlementID).Delete(&settlementRow{}).Error
}
