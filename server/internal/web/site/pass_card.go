package site

import (
	"context"
	"fmt"
	"strings"

	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/passimage"
	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/text"
)

// PassCard is the data of the "passCard" template, a printed card and the saved image.
type PassCard struct {
	Title string
	// TimeAndVenue has a line for each sub-event, and Summary is its one-line form.
	TimeAndVenue string
	Summary      string
	// StartTime is set for a pass to one sub-event, and SubEvents for a pass to several.
	StartTime   string
	SubEvents   []events.SubEvent
	Name        string
	Code        string
	PartySize   int
	TierName    string
	TableLabel  string
	IsCheckedIn bool
}

// NewPassCard returns the card of an admissible guest.
func NewPassCard(event events.Event, guest guests.Guest) PassCard {
	event = guest.NarrowToAttended(event)
	card := PassCard{
		Title:        event.Title,
		TimeAndVenue: event.DescribeTimesAndVenues(),
		Summary:      event.SummarizeTimesAndVenues(),
		Name:         guest.Name,
		Code:         guests.BuildPassCode(event.Secret, guest.ID),
		PartySize:    guest.GetPassSize(),
		TierName:     text.FromOptional(guest.DescribeTicket()),
		TableLabel:   guest.GetVisibleTableLabel(event),
		IsCheckedIn:  guest.IsCheckedInNow(event),
	}
	if subEvents := event.ListSubEvents(); len(subEvents) == 1 {
		card.StartTime = clock.FormatTime(event.StartAt) + " WAT"
	} else {
		card.SubEvents = subEvents
	}
	return card
}

// DescribeTable returns "Table 4", "Table 4 at Reception" on a pass to several sub-events, or an empty string.
func (c PassCard) DescribeTable() string {
	for _, subEvent := range c.SubEvents {
		if subEvent.HasTables && c.TableLabel != "" {
			return FormatTable(c.TableLabel) + " at " + subEvent.Title
		}
	}
	return FormatTable(c.TableLabel)
}

// DescribeAdmission returns "Admits 2 · VIP · Table 4".
func (c PassCard) DescribeAdmission() string {
	return text.JoinNonEmpty(" · ", fmt.Sprintf("Admits %d", c.PartySize), c.TierName, c.DescribeTable())
}

// FormatTable returns "Table 4" for "4". An empty label and one such as "High table" stay as they are.
func FormatTable(label string) string {
	if label == "" || strings.Contains(strings.ToLower(label), "table") {
		return label
	}
	return "Table " + label
}

// EncodePNG draws the card in the colour and pattern of event.
func (c PassCard) EncodePNG(ctx context.Context, event events.Event) ([]byte, error) {
	return passimage.EncodePNG(ctx, passimage.Pass{
		Title: c.Title, Subtitle: c.TimeAndVenue, Name: c.Name, Details: c.DescribeAdmission(), Code: c.Code,
		ThemeColor: event.ThemeColor, Pattern: event.CoverPattern,
	})
}
