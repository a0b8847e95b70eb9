package database

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/platform/clock"
)

// ErrPostponed, from the function that processes a row, ends ProcessDueRows without a failure.
// The row stays due and its attempt is not counted.
var ErrPostponed = errors.New("row is postponed to the next sweep")

// WorkQueue is a table whose rows are outstanding work, each with the time at which it is due.
type WorkQueue[Row any] struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Table     string
	DueColumn string
	// AttemptColumn is incremented with each claim.
	AttemptColumn string
	// Filter, if set, restricts the queue to some of the table's rows.
	Filter clause.Expression
	// OrderBy is the order in which due rows are claimed. It defaults to DueColumn.
	OrderBy string
	// LeaseDuration is how long a claimed row is hidden from other sweeps, and so how long a crash delays it.
	LeaseDuration time.Duration
	// BatchSize is the number of rows that are processed concurrently.
	BatchSize int
}

// ProcessDueRows claims due rows until none is left and calls process, which reschedules or completes each.
func (q WorkQueue[Row]) ProcessDueRows(ctx context.Context, process func(ctx context.Context, row Row) error) error {
	for {
		rows, err := q.claimBatch(ctx)
		if err != nil {
			return fmt.Errorf("claim due rows of %s: %w", q.Table, err)
		}
		if len(rows) == 0 {
			return nil
		}
		isPostponed, err := q.processBatch(ctx, rows, process)
		if err != nil {
			return err
		}
		if isPostponed {
			return nil
		}
	}
}

func (q WorkQueue[Row]) processBatch(ctx context.Context, rows []Row, process func(context.Context, Row) error) (isPostponed bool, err error) {
	results := make([]error, len(rows))
	var workers sync.WaitGroup
	for index, row := range rows {
		workers.Go(func() { results[index] = process(WithWorkload(ctx, WorkloadBackground), row) })
	}
	workers.Wait()
	for index, result := range results {
		if errors.Is(result, ErrPostponed) {
			isPostponed, results[index] = true, q.releaseClaim(ctx, rows[index])
		}
	}
	return isPostponed, errors.Join(results...)
}

func (q WorkQueue[Row]) claimBatch(ctx context.Context) ([]Row, error) {
	now := q.Clock.Now()
	isDue := gorm.Expr(q.DueColumn+" <= ?", now)
	if q.Filter != nil {
		isDue = gorm.Expr("? AND (?)", isDue, q.Filter)
	}
	statement := fmt.Sprintf(`
		WITH due AS MATERIALIZED (
			SELECT id FROM %[1]s WHERE ? ORDER BY %[4]s LIMIT ? FOR NO KEY UPDATE SKIP LOCKED
		)
		UPDATE %[1]s AS claimed SET %[2]s = ?, %[3]s = %[3]s + 1
		FROM due WHERE claimed.id = due.id
		RETURNING claimed.*`, q.Table, q.DueColumn, q.AttemptColumn, cmp.Or(q.OrderBy, q.DueColumn))
	var rows []Row
	err := q.DB.WithContext(ctx).Raw(statement, isDue, q.BatchSize, now.Add(q.LeaseDuration)).Scan(&rows).Error
	return rows, err
}

func (q WorkQueue[Row]) releaseClaim(ctx context.Context, row Row) error {
	return q.DB.WithContext(ctx).Model(&row).Where(q.DueColumn + " IS NOT NULL").
		Updates(map[string]any{q.DueColumn: q.Clock.Now(), q.AttemptColumn: gorm.Expr(q.AttemptColumn + " - 1")}).Error
}
