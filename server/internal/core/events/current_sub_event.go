package events

import (
	"cmp"
	"slices"
	"time"
)

// GetCurrentSubEvent returns the sub-event in progress that started last, or else the nearest in time,
// so that one which overruns stays current for half of the break. The event must not be narrowed.
func (e Event) GetCurrentSubEvent() SubEvent {
	computeDistance := func(subEvent SubEvent) time.Duration {
		return max(0, subEvent.StartAt.Sub(e.advancedAt), e.advancedAt.Sub(subEvent.EndAt))
	}
	return slices.MinFunc(e.ListSubEvents(), func(left, right SubEvent) int {
		return cmp.Or(cmp.Compare(computeDistance(left), computeDistance(right)), right.StartAt.Compare(left.StartAt))
	})
}
