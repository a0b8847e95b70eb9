package site

import (
	"context"
	"fmt"
	"strings"

	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/passimage"
	"ariya/internal/core/events"
	"ariya/internal/outreach/invitations"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/text"
)

// PassCard is the data of the "passCard" template, a printed card and the saved image.
type PassCard struct {
	Title        string
	TimeAndVenue string
	StartTime    string
	Name         string
	Code         string
	PartySize    int
	TierName     string
	TableLabel   string
	IsCheckedIn  bool
}

// NewPassCard returns the card of an admissible guest.
func NewPassCard(event events.Event, guest guests.Guest) PassCard {
	return PassCard{
		Title:        event.Title,
		TimeAndVenue: invitations.DescribeTimeAndVenue(event),
		StartTime:    clock.FormatTime(event.StartAt) + " WAT",
		Name:         guest.Name,
		Code:         guests.BuildPassCode(event.Secret, guest.ID),
		PartySize:    guest.GetPassSize(),
		TierName:     text.FromOptional(guest.DescribeTicket()),
		TableLabel:   guest.TableLabel,
		IsCheckedIn:  guest.CheckedInAt != nil,
	}
}

// DescribeAdmission returns "Admits 2 · VIP · Table 4".
func (c PassCard) DescribeAdmission() string {
	parts := []string{fmt.Sprintf("Admits %d", c.PartySize)}
	if c.TierName != "" {
		parts = append(parts, c.TierName)
	}
	if c.TableLabel != "" {
		parts = append(parts, FormatTable(c.TableLabel))
	}
	return strings.Join(parts, " · ")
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
