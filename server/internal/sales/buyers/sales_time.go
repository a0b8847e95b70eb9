package buyers

import (
	"time"

	"ariya/internal/core/events"
)

// MoveSalesTime shifts a time at which sales open or close as far as the event's start. A salesTime that passed
// before the event began stays, so a postponement neither suspends open sales nor reopens closed ones.
func MoveSalesTime(salesTime *time.Time, previous, moved events.Event, now time.Time) *time.Time {
	switch {
	case salesTime == nil, !salesTime.After(now) && salesTime.Before(previous.StartAt):
		return salesTime
	case salesTime.Equal(previous.EndAt):
		return &moved.EndAt
	default:
		return new(salesTime.Add(moved.StartAt.Sub(previous.StartAt)))
	}
}
