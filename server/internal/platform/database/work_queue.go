package database

import (
	"context"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"ariya/internal/platform/clock"
)

// WorkQueue is a table whose rows are outstanding work, each with the time at which it is due.
type WorkQueue[Row any] struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Table     string
	DueColumn string
	// AttemptColumn is incremented with each claim.
	AttemptColumn string
	// LeaseDuration is how long a claimed row is hidden from other sweeps, and so how long a crash delays it.
	LeaseDuration time.Duration
	// BatchSize is the number of rows that are processed concurrently.
	BatchSize int
}

// ProcessDueRows claims each row that is due now and calls process, which reschedules or completes it.
// A row that becomes due meanwhile is left to the next call.
func (q WorkQueue[Row]) ProcessDueRows(ctx context.Context, process func(ctx context.Context, row Row) error) error {
	startedAt := q.Clock.Now()
	for {
		rows, err := q.claimBatch(ctx, startedAt)
		if err != nil {
			return fmt.Errorf("claim due rows of %s: %w", q.Table, err)
		}
		if len(rows) == 0 {
			return nil
		}
		var workers errgroup.Group
		for _, row := range rows {
			workers.Go(func() error { return process(ctx, row) })
		}
		if err := workers.Wait(); err != nil {
			return err
		}
	}
}

func (q WorkQueue[Row]) claimBatch(ctx context.Context, dueAt time.Time) ([]Row, error) {
	statement := fmt.Sprintf(`
		WITH due AS MATERIALIZED (
			SELECT id FROM %[1]s WHERE %[2]s <= ? ORDER BY %[2]s LIMIT ? FOR NO KEY UPDATE SKIP LOCKED
		)
		UPDATE %[1]s AS claimed SET %[2]s = ?, %[3]s = %[3]s + 1
		FROM due WHERE claimed.id = due.id
		RETURNING claimed.*`, q.Table, q.DueColumn, q.AttemptColumn)
	var rows []Row
	err := q.DB.WithContext(ctx).Raw(statement, dueAt, q.BatchSize, q.Clock.Now().Add(q.LeaseDuration)).Scan(&rows).Error
	return rows, err
}
