package events

import (
	"cmp"
	"slices"
	"time"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/text"
)

// followSubEvents returns the schedule of previous, with each item moved or removed as its sub-event was in edited.
func followSubEvents(previous, edited Event) []api.ScheduleItem {
	schedule := []api.ScheduleItem{}
	for _, item := range previous.Schedule {
		before := previous.resolveItemSubEvent(item)
		after, isKept := edited.FindSubEvent(before.ID)
		if !isKept {
			continue
		}
		// A sub-event that keeps its end was shortened or extended, and not moved.
		if !after.EndAt.Equal(before.EndAt) {
			item.Time = item.Time.Add(after.StartAt.Sub(before.StartAt))
		}
		item.SubEventID = &after.ID
		schedule = append(schedule, edited.normalizeItem(item))
	}
	sortSchedule(schedule)
	return schedule
}

// checkItemSubEvent keeps a stale form from moving an item of a removed private sub-event into another.
func (e Event) checkItemSubEvent(item api.ScheduleItem) error {
	if item.SubEventID != nil && slices.ContainsFunc(e.RemovedSubEvents, func(removed SubEvent) bool { return removed.ID == *item.SubEventID }) {
		return apperror.InvalidField("schedule", "The session of “"+text.CleanLine(item.Label)+"” was removed. Remove the item too.")
	}
	return nil
}

// normalizeItem returns item as it is stored. It names its sub-event only when the event has several.
func (e Event) normalizeItem(item api.ScheduleItem) api.ScheduleItem {
	normalized := api.ScheduleItem{Time: item.Time.UTC(), Label: text.CleanLine(item.Label)}
	if e.HasSeveralSubEvents() {
		normalized.SubEventID = new(e.resolveItemSubEvent(item).ID)
	}
	return normalized
}

// resolveItemSubEvent returns the sub-event that item names, or else the nearest in time. Of overlapping ones it takes the shortest.
func (e Event) resolveItemSubEvent(item api.ScheduleItem) SubEvent {
	if item.SubEventID != nil {
		if subEvent, isFound := e.FindSubEvent(*item.SubEventID); isFound {
			return subEvent
		}
	}
	computeDistance := func(subEvent SubEvent) time.Duration {
		return max(0, subEvent.StartAt.Sub(item.Time), item.Time.Sub(subEvent.EndAt))
	}
	return slices.MinFunc(e.ListSubEvents(), func(left, right SubEvent) int {
		return cmp.Or(cmp.Compare(computeDistance(left), computeDistance(right)), cmp.Compare(left.EndAt.Sub(left.StartAt), right.EndAt.Sub(right.StartAt)))
	})
}

func sortSchedule(schedule []api.ScheduleItem) {
	slices.SortStableFunc(schedule, func(left, right api.ScheduleItem) int { return left.Time.Compare(right.Time) })
}
