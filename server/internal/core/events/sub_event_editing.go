package events

import (
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

// maxRemovedSubEventCount bounds Event.RemovedSubEvents, which every read of the event loads.
const maxRemovedSubEventCount = 50

// ReplaceSubEvents stores subEvents, which is not empty, as those of previous, which the caller has locked.
// The event's times, venue, schedule, reply-by day and status follow.
func (s *Service) ReplaceSubEvents(tx *gorm.DB, previous Event, subEvents []SubEvent) (Event, error) {
	event := previous.withSubEvents(subEvents)
	event.Schedule = followSubEvents(previous, event)
	event.RemovedSubEvents = listRemovedSubEvents(previous, event)
	if lastDay := event.getLastReplyDay(); event.ReplyBy != nil && event.ReplyBy.After(lastDay) {
		event.ReplyBy = &lastDay
	}
	event, err := s.storeEdit(tx, previous, event)
	if err != nil {
		return Event{}, err
	}
	for _, hook := range s.SubEventHooks {
		if err := hook(tx, previous, event); err != nil {
			return Event{}, err
		}
	}
	return event, nil
}

// ReplaceAudienceGroup replaces groupName with newNames in the audiences of event, which the caller has locked.
func ReplaceAudienceGroup(tx *gorm.DB, event Event, groupName string, newNames ...string) error {
	if !event.HasAudienceGroup(groupName) {
		return nil
	}
	event.SubEvents = database.MapRows(event.SubEvents, func(subEvent SubEvent) SubEvent {
		if index := slices.Index(subEvent.GroupNames, groupName); index >= 0 {
			subEvent.GroupNames = slices.Replace(slices.Clone(subEvent.GroupNames), index, index+1, newNames...)
		}
		return subEvent
	})
	if err := tx.Select("sub_events").Updates(&event).Error; err != nil {
		return fmt.Errorf("replace a group in the sub-events of event %s: %w", event.ID, err)
	}
	return nil
}

// HasAudienceGroup reports whether a sub-event names groupName.
func (e Event) HasAudienceGroup(groupName string) bool {
	return slices.ContainsFunc(e.SubEvents, func(subEvent SubEvent) bool { return slices.Contains(subEvent.GroupNames, groupName) })
}

// withSubEvents gives the event the visitor's venue and start, so that Discover's search and order cannot reveal a private one.
func (e Event) withSubEvents(subEvents []SubEvent) Event {
	e.SubEvents = slices.SortedStableFunc(slices.Values(subEvents), func(left, right SubEvent) int { return left.StartAt.Compare(right.StartAt) })
	e.StartAt, e.EndAt = computeSpan(e.SubEvents)
	e.Venue, e.VisitorStartAt = e.SubEvents[0].Venue, nil
	if e.HasSeveralSubEvents() {
		visible := e.NarrowForVisitor()
		e.Venue, e.VisitorStartAt = visible.Venue, &visible.StartAt
	}
	e.SearchText = e.buildSearchText()
	return e
}

func (e Event) buildSearchText() string {
	venues := database.MapRows(e.NarrowForVisitor().ListSubEvents(), func(subEvent SubEvent) string { return subEvent.Venue })
	return text.FoldForSearch(e.Title + " " + strings.Join(venues, " "))
}

// moveSubEvents moves every sub-event as far as input moves the start. The end and the venue follow from them.
func moveSubEvents(event Event, input api.EventInput) (Event, error) {
	if !event.HasSeveralSubEvents() {
		return event, nil
	}
	offset := optional.GetOr(input.StartAt, event.StartAt).Sub(event.StartAt)
	event = event.withSubEvents(database.MapRows(event.SubEvents, func(subEvent SubEvent) SubEvent {
		subEvent.StartAt, subEvent.EndAt = subEvent.StartAt.Add(offset), subEvent.EndAt.Add(offset)
		return subEvent
	}))
	switch {
	case input.StartAt != nil && !input.StartAt.Equal(event.StartAt): // The offset exceeds a time.Duration.
		return Event{}, apperror.InvalidField("startAt", "Choose a nearer date.")
	case input.EndAt != nil && !input.EndAt.Equal(event.EndAt):
		return Event{}, apperror.InvalidField("endAt", "This event ends with its last session. Change that in Sessions.")
	case input.Venue != nil && text.CleanLine(*input.Venue) != event.Venue:
		return Event{}, apperror.InvalidField("venue", "Each session has its own venue. Change it in Sessions.")
	}
	return event, nil
}

func listRemovedSubEvents(previous, edited Event) []SubEvent {
	removed := slices.Concat(previous.RemovedSubEvents, slices.DeleteFunc(previous.ListSubEvents(), func(subEvent SubEvent) bool {
		_, isKept := edited.FindSubEvent(subEvent.ID)
		return isKept
	}))
	return removed[max(0, len(removed)-maxRemovedSubEventCount):]
}
