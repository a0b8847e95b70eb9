package clock_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/internal/platform/clock"
)

var lagosMidnight = time.Date(2027, time.February, 12, 23, 0, 0, 0, time.UTC)

func TestDayStartsAtLagosMidnight(t *testing.T) {
	t.Parallel()
	assert.Equal(t, lagosMidnight, clock.TruncateToDay(lagosMidnight).UTC())
	assert.Equal(t, lagosMidnight.AddDate(0, 0, -1), clock.TruncateToDay(lagosMidnight.Add(-time.Second)).UTC())
}

func TestTimestampIsFormattedInLagosTime(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Sat 13 Feb, 12:00 AM WAT", clock.FormatDateTime(lagosMidnight))
}
