package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/gorm"

	"ariya/migrations"
)

// Migrate applies the pending migrations to databaseURL. Concurrent runs wait for each other.
func Migrate(ctx context.Context, databaseURL string) (err error) {
	db, err := Open(ctx, databaseURL, 2)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, Close(db)) }()

	pool, err := db.DB()
	if err != nil {
		return err
	}
	provider, err := newMigrationProvider(pool)
	if err != nil {
		return err
	}
	// The lock belongs to a transaction on the other connection, because PgBouncer does not keep a session's locks with its client.
	return RunTransaction(ctx, db, func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", lock.DefaultLockID).Error; err != nil {
			return fmt.Errorf("lock migrations: %w", err)
		}
		if _, err := provider.Up(ctx); err != nil {
			return fmt.Errorf("apply migrations: %w", err)
		}
		return nil
	})
}

// CheckMigrated returns an error when pool's database has pending migrations.
func CheckMigrated(ctx context.Context, pool *sql.DB) error {
	provider, err := newMigrationProvider(pool)
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read migration state: %w", err)
	}
	if hasPending {
		return errors.New("the database has pending migrations: run `ariya migrate`")
	}
	return nil
}

func newMigrationProvider(pool *sql.DB) (*goose.Provider, error) {
	return goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
}
