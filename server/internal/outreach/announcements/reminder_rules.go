package announcements

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
)

const reminderTimeOfDay = 10 * time.Hour

// reminderRule is one sending of a reminder, for an event as it is now. The day-before reminder has one for each day.
type reminderRule struct {
	event events.Event
	kind  api.ReminderKind
	// reply is what a recipient has answered to one of subEvents.
	reply     api.Rsvp
	subEvents []events.SubEvent
	// remindedSubEvents are others of subjectDay, whose guests have had that day's reminder.
	remindedSubEvents []events.SubEvent
	// subjectIDs are the keys under which reminder.RemindedDays records the sending.
	subjectIDs []uuid.UUID
	// subjectDay is the start of the Lagos day that the reminder is about.
	subjectDay time.Time
	// leadDayCount is the number of days between the reminder and subjectDay.
	leadDayCount int
	// deadline is the time from which the reminder is of no use.
	deadline time.Time
}

// listSubjectDays returns the days that kind is about: each sub-event's by its id, or the reply-by day by the event's id.
func listSubjectDays(kind api.ReminderKind, event events.Event) map[uuid.UUID]time.Time {
	days := map[uuid.UUID]time.Time{}
	if kind == api.ReminderKindDayBefore {
		for _, subEvent := range event.ListSubEvents() {
			days[subEvent.ID] = clock.TruncateToDay(subEvent.StartAt)
		}
	} else if event.ReplyBy != nil {
		days[event.ID] = *event.ReplyBy
	}
	return days
}

// listPendingRules returns the sendings that have not been made and whose deadline is after now, earliest first.
func (r reminder) listPendingRules(event events.Event, now time.Time) []reminderRule {
	if r.Kind == api.ReminderKindReplyBy {
		if rule := buildReplyRule(event, now); len(r.RemindedDays) == 0 && now.Before(rule.deadline) {
			return []reminderRule{rule}
		}
		return nil
	}

	pendingByDay, remindedByDay := map[time.Time][]events.SubEvent{}, map[time.Time][]events.SubEvent{}
	for _, subEvent := range event.ListSubEvents() {
		day := clock.TruncateToDay(subEvent.StartAt)
		if r.RemindedDays[subEvent.ID].Equal(day) {
			remindedByDay[day] = append(remindedByDay[day], subEvent)
		} else if subEvent.StartAt.After(now) {
			pendingByDay[day] = append(pendingByDay[day], subEvent)
		}
	}
	return database.MapRows(slices.SortedFunc(maps.Keys(pendingByDay), time.Time.Compare), func(day time.Time) reminderRule {
		return buildDayRule(event, pendingByDay[day], remindedByDay[day])
	})
}

// findNextSending returns the next sending and its time. With none left, it returns one that a host could make by hand, and nil.
func (r reminder) findNextSending(event events.Event, now time.Time) (reminderRule, *time.Time) {
	for _, rule := range r.listPendingRules(event, now) {
		if sendAt := rule.findSendTime(now); sendAt != nil {
			return rule, sendAt
		}
	}
	if r.Kind == api.ReminderKindReplyBy {
		return buildReplyRule(event, now), nil
	}
	return buildDayRule(event, listUpcomingSubEvents(event, now)[:1], nil), nil
}

// listUpcomingSubEvents returns the sub-events that start after now, or else the last one.
func listUpcomingSubEvents(event events.Event, now time.Time) []events.SubEvent {
	subEvents := event.ListSubEvents()
	for len(subEvents) > 1 && !subEvents[0].StartAt.After(now) {
		subEvents = subEvents[1:]
	}
	return subEvents
}

// buildDayRule returns the day-before reminder of subEvents, which start on one day.
func buildDayRule(event events.Event, subEvents, remindedSubEvents []events.SubEvent) reminderRule {
	lastStart := subEvents[len(subEvents)-1].StartAt
	return reminderRule{
		event: event, kind: api.ReminderKindDayBefore, reply: api.RsvpAccepted, subEvents: subEvents, remindedSubEvents: remindedSubEvents,
		subjectIDs: database.MapRows(subEvents, func(subEvent events.SubEvent) uuid.UUID { return subEvent.ID }),
		subjectDay: clock.TruncateToDay(lastStart), leadDayCount: 1, deadline: lastStart,
	}
}

// buildReplyRule returns the reply reminder. Its deadline is the zero time without a reply-by date.
func buildReplyRule(event events.Event, now time.Time) reminderRule {
	subEvents := listUpcomingSubEvents(event, now)
	rule := reminderRule{
		event: event, kind: api.ReminderKindReplyBy, reply: api.RsvpInvited, subEvents: subEvents, subjectIDs: []uuid.UUID{event.ID}, leadDayCount: 3,
	}
	if event.ReplyBy != nil {
		rule.subjectDay = *event.ReplyBy
		rule.deadline = slices.MinFunc([]time.Time{event.ReplyBy.Add(24 * time.Hour), subEvents[len(subEvents)-1].StartAt}, time.Time.Compare)
	}
	return rule
}

func (r reminderRule) getUsualSendTime() time.Time {
	return r.subjectDay.In(clock.WAT).AddDate(0, 0, -r.leadDayCount).Add(reminderTimeOfDay)
}

// findSendTime returns the usual morning or, once that has passed, the next one before the deadline. It is nil when none is left.
func (r reminderRule) findSendTime(now time.Time) *time.Time {
	for sendAt := r.getUsualSendTime(); sendAt.Before(r.deadline); sendAt = sendAt.AddDate(0, 0, 1) {
		if sendAt.After(now) {
			return &sendAt
		}
	}
	return nil
}
