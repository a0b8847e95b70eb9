package standins

import (
	"sync/atomic"
	"time"

	"ariya/internal/platform/clock"
)

// Clock runs with the system clock, at an offset that a test can advance.
type Clock struct{ offset atomic.Int64 }

// Now returns the system time plus the offset.
func (c *Clock) Now() time.Time {
	return clock.System{}.Now().Add(time.Duration(c.offset.Load()))
}

// Advance adds duration to the offset.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
