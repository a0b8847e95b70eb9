// Package jobs runs background work on asynq.
//
// PostgreSQL records all outstanding work. A task only starts it sooner: when Redis loses
// one, the next sweep finds the due row. Every handler must therefore be idempotent and
// safe to run on several instances at once.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount     = 16
	enqueueTimeout  = 2 * time.Second
	taskTimeout     = 10 * time.Minute
	shutdownTimeout = 3 * time.Second
	maxBackoff      = time.Hour
)

type sweep struct {
	name string
	run  func(ctx context.Context) error
}

// Runner registers, enqueues and executes tasks.
type Runner struct {
	queue         string
	sweepInterval time.Duration
	logger        *slog.Logger
	client        *asynq.Client
	server        *asynq.Server
	scheduler     *asynq.Scheduler
	mux           *asynq.ServeMux
	sweeps        []sweep
}

// NewRunner creates a Runner on the named queue. Register handlers before calling Start.
func NewRunner(redisClient *redis.Client, queue string, sweepInterval time.Duration, logger *slog.Logger) *Runner {
	return &Runner{
		queue:         queue,
		sweepInterval: sweepInterval,
		logger:        logger,
		mux:           asynq.NewServeMux(),
		client:        asynq.NewClientFromRedisClient(redisClient),
		scheduler: asynq.NewSchedulerFromRedisClient(redisClient, &asynq.SchedulerOpts{
			Logger:   asynqLogger{logger},
			LogLevel: asynq.FatalLevel, // The server below already reports an unreachable Redis.
		}),
		server: asynq.NewServerFromRedisClient(redisClient, asynq.Config{
			Concurrency:       workerCount,
			Queues:            map[string]int{queue: 1},
			TaskCheckInterval: 100 * time.Millisecond,
			ShutdownTimeout:   shutdownTimeout,
			Logger:            asynqLogger{logger},
			LogLevel:          asynq.WarnLevel,
		}),
	}
}

// RegisterTask sets the handler of the tasks that EnqueueTask creates under name.
func (r *Runner) RegisterTask(name string, handle func(ctx context.Context, id uuid.UUID) error) {
	r.mux.HandleFunc(name, func(ctx context.Context, task *asynq.Task) error {
		id, err := uuid.ParseBytes(task.Payload())
		if err != nil {
			return fmt.Errorf("parse payload of task %s: %w", name, err)
		}
		r.logFailure(name, handle(ctx, id))
		return nil
	})
}

// RegisterSweep runs run every sweep interval, and on EnqueueSweep.
func (r *Runner) RegisterSweep(name string, run func(ctx context.Context) error) {
	r.sweeps = append(r.sweeps, sweep{name, run})
	r.mux.HandleFunc(name, func(ctx context.Context, _ *asynq.Task) error {
		r.logFailure(name, run(ctx))
		return nil
	})
}

// EnqueueTask requests the named task for the row id. It returns without waiting for Redis.
func (r *Runner) EnqueueTask(name string, id uuid.UUID) {
	go r.sendTask(r.newTask(name, []byte(id.String())))
}

// EnqueueSweep requests the named sweep ahead of its interval. It returns without waiting for Redis.
func (r *Runner) EnqueueSweep(name string) {
	go r.sendTask(r.newTask(name, nil))
}

// RunSweeps runs every sweep once in the calling goroutine, in registration order.
func (r *Runner) RunSweeps(ctx context.Context) error {
	var failures []error
	for _, sweep := range r.sweeps {
		if err := sweep.run(ctx); err != nil {
			failures = append(failures, fmt.Errorf("sweep %s: %w", sweep.name, err))
		}
	}
	return errors.Join(failures...)
}

// ComputeBackoff returns the delay after attemptCount attempts: the sweep interval, doubled
// for each further attempt, up to an hour.
func (r *Runner) ComputeBackoff(attemptCount int) time.Duration {
	delay := r.sweepInterval
	for attempt := 1; attempt < attemptCount && delay < maxBackoff; attempt++ {
		delay *= 2
	}
	return min(delay, maxBackoff)
}

// Start starts the workers and the sweep schedule.
func (r *Runner) Start() error {
	for _, sweep := range r.sweeps {
		if _, err := r.scheduler.Register("@every "+r.sweepInterval.String(), r.newTask(sweep.name, nil)); err != nil {
			return fmt.Errorf("schedule sweep %s: %w", sweep.name, err)
		}
	}
	if err := r.scheduler.Start(); err != nil {
		return err
	}
	return r.server.Start(r.mux)
}

// Shutdown stops the schedule and waits briefly for running tasks.
func (r *Runner) Shutdown() {
	r.scheduler.Shutdown()
	r.server.Shutdown()
}

func (r *Runner) newTask(name string, payload []byte) *asynq.Task {
	return asynq.NewTask(name, payload, asynq.Queue(r.queue), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
}

func (r *Runner) sendTask(task *asynq.Task) {
	ctx, cancel := context.WithTimeout(context.Background(), enqueueTimeout)
	defer cancel()
	if _, err := r.client.EnqueueContext(ctx, task); err != nil {
		r.logger.Warn("enqueue failed; the next sweep recovers the work", "task", task.Type(), "error", err)
	}
}

// logFailure keeps a failure out of asynq's retry queue and archive: the sweeps retry from PostgreSQL.
func (r *Runner) logFailure(name string, err error) {
	if err != nil {
		r.logger.Error("task failed", "task", name, "error", err)
	}
}
