package eventpages

import (
	"time"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
	"ariya/internal/web/site"
)

// firstNightEnd is 6 AM on the second day, counted from the start of the first.
const firstNightEnd = 30 * time.Hour

// eventDetails is what the invitation and the public page both show of an event.
type eventDetails struct {
	// Event is narrowed to the reader's sub-events.
	events.Event
	SessionCards []sessionCard
	HostName     string
	Links        api.EventLinks
	// IsReplyByHidden is for a reader who has replied, or who joins by ticket.
	IsReplyByHidden bool
	// Path is the page's own, under which its calendar file and tickets are.
	Path string
}

// FormatScheduleTime formats a timestamp of the event, with its date unless that is evident.
func (d eventDetails) FormatScheduleTime(timestamp time.Time) string {
	if d.GetDates().HasSeveralDays() {
		return clock.FormatDateTime(timestamp)
	}
	return formatTimeAfter(d.StartAt, timestamp)
}

// formatTimeAfter formats a timestamp in the day or night of startAt as its time, and any other with its date.
func formatTimeAfter(startAt, timestamp time.Time) string {
	if offset := timestamp.Sub(clock.TruncateToDay(startAt)); offset >= 0 && offset <= firstNightEnd {
		return clock.FormatTime(timestamp) + " WAT"
	}
	return clock.FormatDateTime(timestamp)
}

// eventHeader is the data of the "eventHeader" template.
type eventHeader struct {
	eventDetails
	Theme  site.Theme
	Kicker string
}

// BuildHeader returns the header with kicker above the title.
func (d eventDetails) BuildHeader(kicker string) eventHeader {
	return eventHeader{eventDetails: d, Theme: site.NewTheme(d.Event), Kicker: kicker}
}
