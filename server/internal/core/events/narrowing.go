package events

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/optional"
)

// VisitorStartSQL is the StartAt of Event.NarrowForVisitor in SQL. The index events_discoverable repeats it.
const VisitorStartSQL = "coalesce(events.visitor_start_at, events.start_at)"

// UserNarrower narrows event to the sub-events that user is invited to.
// The owner of the guest list implements it, because that package imports this one.
type UserNarrower func(db *gorm.DB, event Event, user auth.User) (Event, error)

// Narrow returns the event with the times, venue and schedule of its visible sub-events only. Without any,
// it keeps only the event's days. The status stays that of the whole event. The result must not be stored.
func (e Event) Narrow(isVisible func(SubEvent) bool) Event {
	if !e.HasSeveralSubEvents() {
		return e
	}
	whole := e.getWhole()
	e.whole = &whole
	e.SubEvents = slices.DeleteFunc(whole.ListSubEvents(), func(subEvent SubEvent) bool { return !isVisible(subEvent) })
	e.Schedule = slices.DeleteFunc(slices.Clone(whole.Schedule), func(item api.ScheduleItem) bool {
		_, isFound := e.FindSubEvent(optional.GetOr(item.SubEventID, e.ID))
		return !isFound
	})
	if len(e.SubEvents) == 0 {
		e.StartAt, e.EndAt, e.Venue = clock.TruncateToDay(whole.StartAt), clock.TruncateToDay(whole.EndAt).Add(24*time.Hour-time.Minute), ""
		return e
	}
	e.StartAt, e.EndAt = computeSpan(e.SubEvents)
	e.Venue = e.SubEvents[0].Venue
	return e
}

// NarrowForVisitor keeps the sub-events that are for everyone or, if there is none, those of the tiers that are not hidden.
func (e Event) NarrowForVisitor() Event {
	return e.NarrowForGroup("")
}

// NarrowForGroup is NarrowForVisitor for someone who would join groupName.
func (e Event) NarrowForGroup(groupName string) Event {
	narrowed := e.Narrow(func(subEvent SubEvent) bool { return subEvent.Includes(groupName, nil) })
	if len(narrowed.SubEvents) > 0 {
		return narrowed
	}
	return e.Narrow(e.hasListedTier)
}

// narrowForRole keeps a private sub-event from a guest or a visitor for whom the caller has not narrowed the event.
func (e Event) narrowForRole(role api.Role) Event {
	if e.whole == nil && (role == api.RoleGuest || role == api.RoleVisitor) {
		return e.NarrowForVisitor()
	}
	return e
}

func (e Event) getWhole() Event {
	return optional.GetOr(e.whole, e)
}
