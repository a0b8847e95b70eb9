package eventpages

import (
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
	"ariya/internal/web/site"
)

// firstNightEnd is 6 AM on the second day, counted from the start of the first.
const firstNightEnd = 30 * time.Hour

// eventDetails is what the invitation and the public page both show of an event.
type eventDetails struct {
	events.Event
	HostName string
	Links    api.EventLinks
	// IsReplyByHidden is for a reader who has replied, or who joins by ticket.
	IsReplyByHidden bool
	// Path is the page's own, under which its calendar file and tickets are.
	Path string
}

// FormatScheduleTime formats a timestamp in the event's first day or night as its time, and any other with its date.
func (d eventDetails) FormatScheduleTime(timestamp time.Time) string {
	if offset := timestamp.Sub(clock.TruncateToDay(d.StartAt)); offset >= 0 && offset <= firstNightEnd {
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

// sendCalendar sends the event as an iCalendar file. A calendar replaces its entry
// when the UID is equal and the SEQUENCE is higher.
func (p Pages) sendCalendar(c fiber.Ctx, details eventDetails) error {
	pageURL := p.Site.PublicURL + details.Path
	calendar := ics.NewCalendarFor("Ariya")
	calendar.SetMethod(ics.MethodPublish)
	entry := calendar.AddEvent(details.ID.String())
	entry.SetSequence(details.Revision)
	entry.SetDtStampTime(p.Clock.Now())
	entry.SetStartAt(details.StartAt)
	entry.SetEndAt(details.EndAt)
	entry.SetSummary(details.Title)
	entry.SetLocation(details.Venue)
	entry.SetDescription(strings.TrimSpace(details.Description + "\n\n" + pageURL))
	entry.SetURL(pageURL)
	if details.IsCancelled() {
		entry.SetStatus(ics.ObjectStatusCancelled)
	}
	c.Set(fiber.HeaderContentType, "text/calendar; charset=utf-8")
	c.Set(fiber.HeaderXRobotsTag, "noindex")
	return c.SendString(calendar.Serialize(ics.WithNewLineWindows))
}
