package database

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	// PruneBatchSize is the most rows that one pruning transaction selects.
	PruneBatchSize = 1000
	// maxPruneBatchCount spreads a backlog over several sweeps.
	maxPruneBatchCount = 50
)

// PruneInBatches calls pruneBatch until it handles fewer than PruneBatchSize rows, at most maxPruneBatchCount times.
func PruneInBatches(pruneBatch func() (rowCount int, err error)) error {
	for range maxPruneBatchCount {
		rowCount, err := pruneBatch()
		if err != nil {
			return err
		}
		if rowCount < PruneBatchSize {
			break
		}
	}
	return nil
}

// DeleteOldRows deletes the rows of table that match condition, in the order of the indexed ageColumn. It skips locked rows.
func DeleteOldRows(ctx context.Context, db *gorm.DB, table, ageColumn string, condition clause.Expr) error {
	statement := fmt.Sprintf(
		"DELETE FROM %[1]s WHERE ctid = ANY(ARRAY(SELECT ctid FROM %[1]s WHERE ? ORDER BY %[2]s LIMIT %[3]d FOR UPDATE SKIP LOCKED))",
		table, ageColumn, PruneBatchSize)
	return PruneInBatches(func() (int, error) {
		deletion := db.WithContext(ctx).Exec(statement, condition)
		if deletion.Error != nil {
			return 0, fmt.Errorf("delete old rows of %s: %w", table, deletion.Error)
		}
		return int(deletion.RowsAffected), nil
	})
}
