package main

import (
	"math/rand/v2"
	"time"
)

// refreshLoop runs one task at a time, as the app's RetryLoop and its query refetches do.
type refreshLoop struct{ wakeSignal chan struct{} }

func newRefreshLoop() refreshLoop {
	return refreshLoop{wakeSignal: make(chan struct{}, 1)}
}

// requestRun skips the delay. Requests during a run cause one more run.
func (l refreshLoop) requestRun() {
	select {
	case l.wakeSignal <- struct{}{}:
	default:
	}
}

// repeatTask runs task at a random phase, and then interval after each run.
func (l refreshLoop) repeatTask(interval time.Duration, task func()) {
	for timer := time.NewTimer(rand.N(interval)); ; timer.Reset(interval) {
		select {
		case <-timer.C:
		case <-l.wakeSignal:
		}
		task()
	}
}

// repeatAtRandom starts action at the times of a Poisson process, whether or not the earlier ones have ended.
// A delay is measured from scheduledAt, so a generator that falls behind hides no latency.
func repeatAtRandom(meanInterval time.Duration, action func(index int, scheduledAt time.Time)) {
	scheduledAt := time.Now()
	for index := 0; ; index++ {
		scheduledAt = scheduledAt.Add(time.Duration(rand.ExpFloat64() * float64(meanInterval)))
		time.Sleep(time.Until(scheduledAt))
		go action(index, scheduledAt)
	}
}
