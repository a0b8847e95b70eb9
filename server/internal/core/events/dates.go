package events

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"ariya/internal/api"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

// Dates says when an event is. Build it from an event that is narrowed to its reader.
type Dates struct {
	// startAt is nil for a reader who sees no sub-event.
	startAt *time.Time
	// days holds the distinct days on which a sub-event starts or, without any, the event's first and last.
	days []time.Time
}

// GetDates returns the dates of the event's sub-events.
func (e Event) GetDates() Dates {
	return newDates(e.StartAt, e.EndAt, database.MapRows(e.ListSubEvents(), SubEvent.toSummary))
}

// GetResponseDates is Event.GetDates for a response.
func GetResponseDates(event api.Event) Dates {
	return newDates(event.StartAt, event.EndAt, optional.GetOr(event.SubEvents, []api.SubEventSummary{{StartAt: event.StartAt}}))
}

func newDates(startAt, endAt time.Time, subEvents []api.SubEventSummary) Dates {
	if len(subEvents) == 0 {
		return Dates{days: listDays(startAt, endAt)}
	}
	starts := database.MapRows(subEvents, func(subEvent api.SubEventSummary) time.Time { return subEvent.StartAt })
	return Dates{startAt: &startAt, days: listDays(starts...)}
}

func listDays(sortedTimestamps ...time.Time) []time.Time {
	return slices.CompactFunc(database.MapRows(sortedTimestamps, clock.TruncateToDay), time.Time.Equal)
}

// HasSeveralDays reports whether a time alone would be ambiguous.
func (d Dates) HasSeveralDays() bool {
	return len(d.days) > 1
}

// Format returns "Sat 13 Feb, 2:00 PM WAT", "Fri 12 and Sat 13 Feb" or "Fri 12 to Sun 14 Feb".
func (d Dates) Format() string {
	switch {
	case d.HasSeveralDays():
		return d.formatRange("Mon 2", " Jan")
	case d.startAt == nil:
		return clock.FormatShortDate(d.days[0])
	default:
		return clock.FormatDateTime(*d.startAt)
	}
}

// FormatLong is Format with full names and the year.
func (d Dates) FormatLong() string {
	switch {
	case d.HasSeveralDays():
		return d.formatRange("Monday 2", " January 2006")
	case d.startAt == nil:
		return clock.FormatDate(d.days[0])
	default:
		return clock.FormatLongDateTime(*d.startAt)
	}
}

func (d Dates) formatRange(dayLayout, monthLayout string) string {
	first, last := d.days[0], d.days[len(d.days)-1]
	firstLayout, conjunction := dayLayout, " to "
	if first.Format(monthLayout) != last.Format(monthLayout) {
		firstLayout += monthLayout
	}
	if len(d.days) == 2 && d.startAt != nil {
		conjunction = " and "
	}
	return first.Format(firstLayout) + conjunction + last.Format(dayLayout+monthLayout)
}

// DescribeTimesAndVenues returns "Sat 13 Feb, 2:00 PM WAT · Ìtura Gardens" or, if the event has several
// sub-events, such a line with its title for each. The event must be narrowed to its reader.
func (e Event) DescribeTimesAndVenues() string {
	if !e.HasSeveralSubEvents() || len(e.SubEvents) == 0 {
		return e.SummarizeTimesAndVenues()
	}
	return strings.Join(database.MapRows(e.SubEvents, func(subEvent SubEvent) string {
		return text.JoinNonEmpty(" · ", subEvent.Title, clock.FormatDateTime(subEvent.StartAt), subEvent.Venue)
	}), "\n")
}

// SummarizeTimesAndVenues is DescribeTimesAndVenues in one line, such as "Fri 12 and Sat 13 Feb · 3 sessions".
func (e Event) SummarizeTimesAndVenues() string {
	if len(e.SubEvents) > 1 {
		return fmt.Sprintf("%s · %d sessions", e.GetDates().Format(), len(e.SubEvents))
	}
	return text.JoinNonEmpty(" · ", e.GetDates().Format(), e.Venue)
}
