package events_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
)

func TestDatesNameTheDaysOnWhichSubEventsStart(t *testing.T) {
	t.Parallel()
	for expected, februaryDays := range map[string][]int{
		"Sat 13 Feb, 11:00 PM WAT": {13, 13},
		"Fri 12 and Sat 13 Feb":    {12, 13, 13},
		"Fri 12 to Sun 14 Feb":     {12, 13, 14},
		"Sun 28 Feb and Mon 1 Mar": {28, 29},
	} {
		subEvents := database.MapRows(februaryDays, func(day int) events.SubEvent {
			startAt := time.Date(2027, time.February, day, 23, 0, 0, 0, clock.WAT)
			return events.SubEvent{StartAt: startAt, EndAt: startAt.Add(3 * time.Hour)}
		})

		actual := events.Event{StartAt: subEvents[0].StartAt, SubEvents: subEvents}.GetDates().Format()

		assert.Equal(t, expected, actual)
	}
}
