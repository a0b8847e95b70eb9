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
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"ariya/internal/platform/database"
)

const (
	// taskWorkerCount is how many workers a queue has beyond one for each of its sweeps.
	taskWorkerCount = 8
	pollInterval    = 100 * time.Millisecond
	enqueueTimeout  = 2 * time.Second
	taskTimeout     = 10 * time.Minute
	maxBackoff      = time.Hour
)

// QueueName selects an asynq queue. Each has its own workers, so a hanging gateway delays no other queue.
type QueueName string

// The queues.
const (
	QueueMoney   QueueName = "money"
	QueueSMS     QueueName = "sms"
	QueueEmail   QueueName = "email"
	QueueDefault QueueName = "default"
)

var queueNames = []QueueName{QueueMoney, QueueSMS, QueueEmail, QueueDefault}

// addNamespace returns the name that the queue has in Redis.
func (q QueueName) addNamespace(namespace string) string {
	return namespace + ":" + string(q)
}

// Runner registers, enqueues and executes tasks.
type Runner struct {
	// ObserveRun receives the result of each run. Set it before calling Start.
	ObserveRun func(name string, runError error)

	redisClient   *redis.Client
	namespace     string
	sweepInterval time.Duration
	logger        *slog.Logger
	client        *asynq.Client
	scheduler     *asynq.Scheduler
	mux           *asynq.ServeMux
	servers       []*asynq.Server
	queueByTask   map[string]QueueName
	sweeps        []*sweep
	// shutdownSignal is closed by Shutdown.
	shutdownSignal chan struct{}
}

// NewRunner creates a Runner whose queues are prefixed with namespace. Register handlers before calling Start.
func NewRunner(redisClient *redis.Client, namespace string, sweepInterval time.Duration, logger *slog.Logger) *Runner {
	return &Runner{
		ObserveRun:     func(string, error) {},
		redisClient:    redisClient,
		namespace:      namespace,
		sweepInterval:  sweepInterval,
		logger:         logger,
		mux:            asynq.NewServeMux(),
		queueByTask:    map[string]QueueName{},
		shutdownSignal: make(chan struct{}),
		client:         asynq.NewClientFromRedisClient(redisClient),
		scheduler: asynq.NewSchedulerFromRedisClient(redisClient, &asynq.SchedulerOpts{
			Logger:   asynqLogger{logger},
			LogLevel: asynq.FatalLevel, // The servers already report an unreachable Redis.
		}),
	}
}

// RegisterTask sets the handler of the tasks that EnqueueTask creates under name.
func (r *Runner) RegisterTask(queue QueueName, name string, handle func(ctx context.Context, id uuid.UUID) error) {
	r.queueByTask[name] = queue
	r.mux.HandleFunc(name, func(ctx context.Context, task *asynq.Task) error {
		id, err := uuid.ParseBytes(task.Payload())
		if err != nil {
			return fmt.Errorf("parse payload of task %s: %w", name, err)
		}
		r.recordResult(name, handle(ctx, id))
		return nil
	})
}

// EnqueueTask requests the named task for the row id. It returns without waiting for Redis.
func (r *Runner) EnqueueTask(name string, id uuid.UUID) {
	go r.sendTask(r.newTask(name, []byte(id.String())))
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

// Start starts the workers and the sweep schedule. shutdownTimeout is how long Shutdown waits for running tasks.
func (r *Runner) Start(shutdownTimeout time.Duration) error {
	if err := r.scheduleSweeps(); err != nil {
		return err
	}
	r.mux.Use(assignWorkload)
	// An asynq server shares its workers among its queues, so each queue gets a server.
	for _, queue := range queueNames {
		server := asynq.NewServerFromRedisClient(r.redisClient, asynq.Config{
			Concurrency:       r.countSweeps(queue) + taskWorkerCount,
			Queues:            map[string]int{queue.addNamespace(r.namespace): 1},
			TaskCheckInterval: pollInterval,
			ShutdownTimeout:   shutdownTimeout,
			Logger:            asynqLogger{r.logger},
			LogLevel:          asynq.WarnLevel,
		})
		if err := server.Start(r.mux); err != nil {
			return fmt.Errorf("start workers of queue %s: %w", queue, err)
		}
		r.servers = append(r.servers, server)
	}
	return nil
}

// assignWorkload keeps the jobs within their share of the database pool.
func assignWorkload(next asynq.Handler) asynq.Handler {
	return asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		return next.ProcessTask(database.WithWorkload(ctx, database.WorkloadBackground), task)
	})
}

// Shutdown stops the schedule and waits for the running tasks.
func (r *Runner) Shutdown() {
	close(r.shutdownSignal)
	var shutdowns sync.WaitGroup
	shutdowns.Go(r.scheduler.Shutdown)
	for _, server := range r.servers {
		shutdowns.Go(server.Shutdown)
	}
	shutdowns.Wait()
}

func (r *Runner) newTask(name string, payload []byte, options ...asynq.Option) *asynq.Task {
	queue := asynq.Queue(r.queueByTask[name].addNamespace(r.namespace))
	return asynq.NewTask(name, payload, append(options, queue, asynq.MaxRetry(0), asynq.Timeout(taskTimeout))...)
}

// sendTask reports whether a uniqueness lock refused task, and logs any other failure.
func (r *Runner) sendTask(task *asynq.Task) (isDuplicate bool) {
	ctx, cancel := context.WithTimeout(context.Background(), enqueueTimeout)
	defer cancel()
	_, err := r.client.EnqueueContext(ctx, task)
	if errors.Is(err, asynq.ErrDuplicateTask) {
		return true
	}
	if err != nil {
		r.logger.Warn("enqueue failed; the next sweep recovers the work", "task", task.Type(), "error", err)
	}
	return false
}

// recordResult keeps a failure out of asynq's retry queue and archive: the sweeps retry from PostgreSQL.
func (r *Runner) recordResult(name string, err error) {
	r.ObserveRun(name, err)
	if err != nil {
		r.logger.Error("task failed", "task", name, "error", err)
	}
}
