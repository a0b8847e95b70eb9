package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/bsm/redislock"
	"github.com/hibiken/asynq"
)

const (
	// intervalsPerSlowSweep is the period of RegisterSlowSweep, in sweep intervals.
	intervalsPerSlowSweep = 10
	// minLockTTL is the least that asynq accepts.
	minLockTTL = time.Second
	maxLockTTL = 15 * time.Second
)

// sweep is a periodic job. asynq's uniqueness lock keeps one copy in the queue, but expires soon
// because a killed process never releases it. runExclusively covers a run that outlasts it.
type sweep struct {
	task   *asynq.Task
	period time.Duration
	run    func(ctx context.Context) error
	// requests holds at most one request that has yet to be enqueued.
	requests chan struct{}
}

// RegisterSweep runs run every sweep interval, and on EnqueueSweep.
func (r *Runner) RegisterSweep(queue QueueName, name string, run func(ctx context.Context) error) {
	r.addSweep(queue, name, r.sweepInterval, run)
}

// RegisterSlowSweep is RegisterSweep for every tenth interval.
func (r *Runner) RegisterSlowSweep(queue QueueName, name string, run func(ctx context.Context) error) {
	r.addSweep(queue, name, intervalsPerSlowSweep*r.sweepInterval, run)
}

// EnqueueSweep requests a run of the named sweep that starts after this call. It returns without waiting for Redis.
func (r *Runner) EnqueueSweep(name string) {
	for _, sweep := range r.sweeps {
		if sweep.task.Type() == name {
			sweep.requestRun()
		}
	}
}

// RunSweeps runs every sweep once in the calling goroutine, in registration order.
func (r *Runner) RunSweeps(ctx context.Context) error {
	var failures []error
	for _, sweep := range r.sweeps {
		if err := sweep.run(ctx); err != nil {
			failures = append(failures, fmt.Errorf("sweep %s: %w", sweep.task.Type(), err))
		}
	}
	return errors.Join(failures...)
}

func (r *Runner) addSweep(queue QueueName, name string, period time.Duration, run func(ctx context.Context) error) {
	r.queueByTask[name] = queue
	lockTTL := min(max(r.sweepInterval/2, minLockTTL), maxLockTTL)
	added := &sweep{task: r.newTask(name, nil, asynq.Unique(lockTTL)), period: period, run: run, requests: make(chan struct{}, 1)}
	r.sweeps = append(r.sweeps, added)
	r.mux.HandleFunc(name, func(ctx context.Context, _ *asynq.Task) error {
		err := r.runExclusively(ctx, name, run)
		if errors.Is(err, redislock.ErrNotObtained) {
			added.repeatRequest()
			return nil
		}
		r.recordResult(name, err)
		return nil
	})
}

func (r *Runner) countSweeps(queue QueueName) (sweepCount int) {
	for _, sweep := range r.sweeps {
		if r.queueByTask[sweep.task.Type()] == queue {
			sweepCount++
		}
	}
	return sweepCount
}

func (r *Runner) scheduleSweeps() error {
	for _, sweep := range r.sweeps {
		if _, err := r.scheduler.Register("@every "+sweep.period.String(), sweep.task); err != nil {
			return fmt.Errorf("schedule sweep %s: %w", sweep.task.Type(), err)
		}
		go r.enqueueRequests(sweep)
	}
	return r.scheduler.Start()
}

func (r *Runner) enqueueRequests(sweep *sweep) {
	for {
		select {
		case <-r.shutdownSignal:
			return
		case <-sweep.requests:
			if isDuplicate := r.sendTask(sweep.task); isDuplicate {
				sweep.repeatRequest()
			}
		}
	}
}

func (s *sweep) requestRun() {
	select {
	case s.requests <- struct{}{}:
	default:
	}
}

// repeatRequest follows a request that a lock has refused, because the copy that holds the lock may already have looked for due rows.
func (s *sweep) repeatRequest() {
	time.Sleep(pollInterval)
	s.requestRun()
}
