package standins

import (
	"sync/atomic"
	"time"

	"ariya/internal/platform/clock"
)

// StoppedTime is a Wednesday noon in Lagos, so a test crosses no window of a limit unless it advances the clock.
var StoppedTime = time.Date(2027, time.January, 13, 11, 0, 0, 0, time.UTC)

// Clock runs with the system clock until it is stopped, at an offset that a test can advance.
type Clock struct {
	offset    atomic.Int64
	isStopped atomic.Bool
}

// Now returns the current time plus the offset.
func (c *Clock) Now() time.Time {
	if c.isStopped.Load() {
		return StoppedTime.Add(time.Duration(c.offset.Add(int64(time.Microsecond))))
	}
	return clock.System{}.Now().Add(time.Duration(c.offset.Load()))
}

// Stop sets the clock to StoppedTime. Each read still adds a microsecond, which keeps timestamps in order.
func (c *Clock) Stop() {
	c.isStopped.Store(true)
}

// Advance adds duration to the offset.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
