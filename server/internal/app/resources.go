package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/config"
	"ariya/internal/platform/database"
	"ariya/internal/platform/jobs"
	"ariya/internal/platform/pubsub"
)

// resources holds the connections and dependencies of one server process.
type resources struct {
	clock   clock.Clock
	logger  *slog.Logger
	senders notify.Senders
	db      *gorm.DB
	broker  *pubsub.Broker
	jobs    *jobs.Runner
	// shutdownSignal is closed when the server begins to shut down. Streams and long-lived goroutines end on it.
	shutdownSignal chan struct{}
	redisClient    *redis.Client
}

// openResources connects to a migrated PostgreSQL. Redis connects lazily, so a server starts without it.
func openResources(ctx context.Context, cfg config.Config, dependencies Dependencies) (*resources, error) {
	redisOptions, err := redis.ParseURL(cfg.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true

	redisClient := redis.NewClient(redisOptions)
	channel := pubsub.Channel{Client: redisClient, Name: cfg.RedisNamespace + ":notifications"}
	broker := pubsub.NewBroker(channel, dependencies.Logger)

	db, err := openMigratedDatabase(ctx, cfg, broker)
	if err != nil {
		broker.Close()
		return nil, errors.Join(err, redisClient.Close())
	}
	return &resources{
		clock:          dependencies.Clock,
		logger:         dependencies.Logger,
		senders:        dependencies.Senders,
		db:             db,
		broker:         broker,
		jobs:           jobs.NewRunner(redisClient, cfg.RedisNamespace, cfg.SweepInterval, dependencies.Logger),
		shutdownSignal: make(chan struct{}),
		redisClient:    redisClient,
	}, nil
}

// openMigratedDatabase returns a database whose committed changes go to broker.
func openMigratedDatabase(ctx context.Context, cfg config.Config, broker *pubsub.Broker) (*gorm.DB, error) {
	db, err := database.Open(ctx, cfg.DatabaseURL, cfg.DatabasePoolSize, database.WithChangeHandler(broker.PublishChange))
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
	return db, nil
}

func (r *resources) close() error {
	r.broker.Close()
	r.senders.Mailer.Close()
	return errors.Join(r.redisClient.Close(), database.Close(r.db))
}
