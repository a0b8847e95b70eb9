// Package database opens PostgreSQL and provides migrations, transactions and pagination.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"ariya/internal/platform/apperror"
)

const connectTimeout = 5 * time.Second

// Option changes the configuration of every connection.
type Option func(*pgx.ConnConfig)

// Open connects to databaseURL with at most poolSize connections.
func Open(ctx context.Context, databaseURL string, poolSize int, options ...Option) (*gorm.DB, error) {
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connConfig.ConnectTimeout = connectTimeout
	for _, applyOption := range options {
		applyOption(connConfig)
	}
	pool := stdlib.OpenDB(*connConfig, stdlib.OptionAfterConnect(configureConnection))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(time.Minute)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(
			fmt.Errorf("cannot reach PostgreSQL at %s:%d (DATABASE_URL): %w", connConfig.Host, connConfig.Port, err),
			pool.Close(),
		)
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints bound values, which include tokens and phone numbers.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
		CreateBatchSize:        1000,
	})
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	// Sends a uuid.UUID as its 16 bytes, without formatting and parsing it as text.
	pgxuuid.Register(connection.TypeMap())
	// PostgreSQL compiles a statement on every execution, which takes longer than any query here.
	_, err := connection.Exec(ctx, "SET jit = off")
	return err
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// TakeRow returns the row that query selects, or a not-found error that names resourceName.
func TakeRow[Row any](query *gorm.DB, resourceName string) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NotFound(resourceName)
	}
	return row, err
}
