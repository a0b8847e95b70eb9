package statements

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/internal/platform/clock"
)

func TestNextWeekdaySkipsTheWeekendInLagos(t *testing.T) {
	t.Parallel()
	// At 00:30 in Lagos it is still the previous day in UTC.
	thursday := time.Date(2027, time.February, 11, 0, 30, 0, 0, clock.WAT).UTC()

	for dayCount, expected := range []string{"Fri 12", "Mon 15", "Mon 15", "Mon 15", "Tue 16"} {
		assert.Equal(t, expected, findNextWeekday(thursday.AddDate(0, 0, dayCount)).Format("Mon 2"))
	}
}
