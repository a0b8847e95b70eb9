package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/bsm/redislock"
)

const (
	// runLockTTL is how long a killed instance delays the sweeps that it was running.
	runLockTTL           = 3 * time.Second
	runLockRenewalPeriod = runLockTTL / 6
)

// runExclusively calls run under a lock that all instances share, or returns redislock.ErrNotObtained.
func (r *Runner) runExclusively(ctx context.Context, name string, run func(ctx context.Context) error) error {
	lock, err := redislock.Obtain(ctx, r.redisClient, r.namespace+":run-lock:"+name, runLockTTL, nil)
	if err != nil {
		return fmt.Errorf("obtain run lock: %w", err)
	}
	runContext, stopRenewal := context.WithCancel(ctx)
	defer stopRenewal()
	go renewLock(runContext, lock)
	runError := run(runContext)
	return errors.Join(runError, lock.Release(ctx))
}

func renewLock(ctx context.Context, lock *redislock.Lock) {
	ticks := time.Tick(runLockRenewalPeriod)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			// A run is safe beside another copy, so it continues without its lock. Release reports the loss.
			_ = lock.Refresh(ctx, runLockTTL, nil)
		}
	}
}
