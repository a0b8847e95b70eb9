package eventpages

import (
	"strings"

	ics "github.com/arran4/golang-ical"
	"github.com/gofiber/fiber/v3"

	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
)

// sendCalendar sends an iCalendar file with an entry for each sub-event of details, and a cancelled
// one for each of declined and for each removed sub-event for which wasVisible holds.
func (p Pages) sendCalendar(c fiber.Ctx, details eventDetails, wasVisible func(events.SubEvent) bool, declined ...events.SubEvent) error {
	calendar := ics.NewCalendarFor("Ariya")
	calendar.SetMethod(ics.MethodPublish)
	for _, subEvent := range append(details.ListSubEvents(), declined...) {
		p.addCalendarEntry(calendar, details, subEvent)
	}
	for _, subEvent := range details.RemovedSubEvents {
		if wasVisible(subEvent) {
			p.addCalendarEntry(calendar, details, subEvent)
		}
	}
	if len(calendar.Events()) == 0 {
		return apperror.Conflict("no_sub_events", "There’s no session to add to your calendar yet.")
	}

	c.Set(fiber.HeaderContentType, "text/calendar; charset=utf-8")
	c.Set(fiber.HeaderXRobotsTag, "noindex")
	return c.SendString(calendar.Serialize(ics.WithNewLineWindows))
}

// addCalendarEntry uses the sub-event's id as the UID. A calendar replaces its entry when the UID is equal and the SEQUENCE is higher.
func (p Pages) addCalendarEntry(calendar *ics.Calendar, details eventDetails, subEvent events.SubEvent) {
	_, isCurrent := details.FindSubEvent(subEvent.ID)
	pageURL, summary := p.Site.PublicURL+details.Path, details.Title
	if details.HasSeveralSubEvents() || !isCurrent {
		summary += ": " + subEvent.Title
	}

	entry := calendar.AddEvent(subEvent.ID.String())
	entry.SetSequence(details.Revision)
	entry.SetDtStampTime(p.Clock.Now())
	entry.SetStartAt(subEvent.StartAt)
	entry.SetEndAt(subEvent.EndAt)
	entry.SetSummary(summary)
	if isCurrent { // A removed sub-event is also sent to people who came later and never saw its venue.
		entry.SetLocation(subEvent.Venue)
	}
	entry.SetDescription(strings.TrimSpace(details.Description + "\n\n" + pageURL))
	entry.SetURL(pageURL)
	if details.IsCancelled() || !isCurrent {
		entry.SetStatus(ics.ObjectStatusCancelled)
	}
}
