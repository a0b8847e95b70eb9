// Package infra opens the process-wide resources that every feature service embeds.
package infra

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"ariya/internal/platform/clock"
	"ariya/internal/platform/config"
	"ariya/internal/platform/database"
	"ariya/internal/platform/jobs"
)

// Resources holds the configuration, connections and clock of one server process.
type Resources struct {
	Config  config.Config
	Clock   clock.Clock
	Logger  *slog.Logger
	DB      *gorm.DB
	Channel Channel
	Jobs    JobRunner
	// ShutdownSignal is closed when the server begins to shut down. Streams and long-lived goroutines end on it.
	ShutdownSignal chan struct{}

	redisClient io.Closer
}

// Open connects to a migrated PostgreSQL. Redis connects lazily, so a server starts without it.
func Open(ctx context.Context, cfg config.Config, timeSource clock.Clock, logger *slog.Logger) (*Resources, error) {
	redisOptions, err := redis.ParseURL(cfg.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true

	db, err := database.Open(ctx, cfg.DatabaseURL, cfg.DatabasePoolSize)
	if err != nil {
		return nil, err
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	if err := database.CheckMigrated(ctx, pool); err != nil {
		return nil, errors.Join(err, pool.Close())
	}

	redisClient := redis.NewClient(redisOptions)
	return &Resources{
		Config:         cfg,
		Clock:          timeSource,
		Logger:         logger,
		DB:             db,
		Channel:        redisChannel{client: redisClient, name: cfg.RedisNamespace + ":notifications"},
		Jobs:           jobs.NewRunner(redisClient, cfg.RedisNamespace, cfg.SweepInterval, logger),
		ShutdownSignal: make(chan struct{}),
		redisClient:    redisClient,
	}, nil
}

// RunTransaction runs operation in a transaction on r.DB. See database.RunTransaction.
func (r *Resources) RunTransaction(ctx context.Context, operation func(tx *gorm.DB) error) error {
	return database.RunTransaction(ctx, r.DB, operation)
}

// Close closes the connections.
func (r *Resources) Close() error {
	return errors.Join(r.redisClient.Close(), database.Close(r.DB))
}
