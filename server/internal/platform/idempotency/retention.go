package idempotency

import (
	"context"

	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

// cutoffSQL uses PostgreSQL's clock, which also sets created_at.
const cutoffSQL = "now() - interval '90 days'"

// CreateDeletionSweep returns the job that deletes the old keys of requests with CanExpire.
func CreateDeletionSweep(db *gorm.DB) func(ctx context.Context) error {
	return func(ctx context.Context) error {
		return database.DeleteOldRows(ctx, db, "idempotency_keys", "created_at", gorm.Expr("can_expire AND created_at < "+cutoffSQL))
	}
}

// DeleteExpiredResults prunes a table that only replays read. A row outlives its key by a week.
func DeleteExpiredResults(ctx context.Context, db *gorm.DB, table string) error {
	return database.DeleteOldRows(ctx, db, table, "created_at", gorm.Expr("created_at < "+cutoffSQL+" - interval '7 days'"))
}
