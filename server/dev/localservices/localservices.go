// Package localservices finds the PostgreSQL and Redis servers of a development machine.
package localservices

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"

	"ariya/internal/platform/database"
)

// Addresses holds DATABASE_URL and REDIS_URL.
type Addresses struct {
	Database url.URL
	RedisURL string
}

// FindAddresses reads both variables, with local defaults, and checks that both servers answer.
func FindAddresses(ctx context.Context) (Addresses, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://127.0.0.1:5432/ariya_dev?sslmode=disable"))
	if err != nil {
		return Addresses{}, fmt.Errorf("parse DATABASE_URL: %w", errors.Unwrap(err))
	}
	addresses := Addresses{Database: *databaseURL, RedisURL: cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")}
	if _, err := addresses.executeOnServer(ctx, "SELECT 1"); err != nil {
		return Addresses{}, err
	}
	return addresses, pingRedis(ctx, addresses.RedisURL)
}

// GetDatabaseName returns the database that DATABASE_URL names.
func (a Addresses) GetDatabaseName() string {
	return strings.TrimPrefix(a.Database.Path, "/")
}

// BuildDatabaseURL returns the URL of the named database on the same server.
func (a Addresses) BuildDatabaseURL(name string) string {
	a.Database.Path = "/" + name
	return a.Database.String()
}

// EnsureDatabase creates the named database if it is missing, and migrates it.
func (a Addresses) EnsureDatabase(ctx context.Context, name string) error {
	if err := a.CreateMissingDatabase(ctx, name); err != nil {
		return err
	}
	return database.Migrate(ctx, a.BuildDatabaseURL(name))
}

// CreateMissingDatabase creates the named database, empty, unless it exists.
func (a Addresses) CreateMissingDatabase(ctx context.Context, name string) error {
	rowCount, err := a.executeOnServer(ctx, "SELECT 1 FROM pg_database WHERE datname = ?", name)
	if err != nil {
		return err
	}
	if rowCount == 0 {
		if _, err := a.executeOnServer(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
			return fmt.Errorf("create database %s: %w", name, err)
		}
	}
	return nil
}

// DropDatabase deletes the named database if it exists.
func (a Addresses) DropDatabase(ctx context.Context, name string) error {
	_, err := a.executeOnServer(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
	return err
}

func (a Addresses) executeOnServer(ctx context.Context, statement string, values ...any) (rowCount int64, err error) {
	db, err := database.Open(ctx, a.BuildDatabaseURL("postgres"), 1)
	if err != nil {
		return 0, err
	}
	result := db.WithContext(ctx).Exec(statement, values...)
	return result.RowsAffected, errors.Join(result.Error, database.Close(db))
}

func pingRedis(ctx context.Context, redisURL string) error {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	client := redis.NewClient(options)
	defer client.Close()
	if err := client.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("cannot reach Redis at %s (REDIS_URL): %w", options.Addr, err)
	}
	return nil
}
