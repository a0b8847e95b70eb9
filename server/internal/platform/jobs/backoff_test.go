package jobs

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestBackoffDoublesUpToAnHour(t *testing.T) {
	t.Parallel()
	runner := &Runner{sweepInterval: 30 * time.Second}
	for attemptCount, expected := range map[int]time.Duration{
		1: 30 * time.Second, 2: time.Minute, 7: 32 * time.Minute, 8: time.Hour, 1000: time.Hour,
	} {
		assert.Equal(t, expected, runner.ComputeBackoff(attemptCount), "attemptCount %d", attemptCount)
	}
}
