package seating

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
)

const listLinkPurpose = "guest-list"

// listRequest is the subject of a signed link.
type listRequest struct {
	api.PrintedListInput
	EventID uuid.UUID `json:"eventId"`
}

// PrintedList holds the guests whom the gate admits: the accepted and the unreplied.
type PrintedList struct {
	api.PrintedListInput
	Event events.Event
	// Guests is sorted by name.
	Guests []guests.Guest
	// Tables is set for a list by table. Its last entry can have an empty Label, for the unseated.
	Tables []PrintedTable
}

// PrintedTable is a table that has guests on a PrintedList.
type PrintedTable struct {
	Label    string
	Capacity int
	Guests   []guests.Guest
}

// SignListLink returns the URL of the page that prints the list.
func (s *Service) SignListLink(eventID uuid.UUID, input api.PrintedListInput) (string, error) {
	subject, err := json.Marshal(listRequest{PrintedListInput: input, EventID: eventID})
	if err != nil {
		return "", fmt.Errorf("encode list link of event %s: %w", eventID, err)
	}
	token, err := s.Auth.SignLink(listLinkPurpose, string(subject))
	return s.PublicURL + "/guest-lists/" + token, err
}

// GetPrintedList returns the current content of the list that a signed link names.
func (s *Service) GetPrintedList(ctx context.Context, token string) (PrintedList, error) {
	subject, err := s.Auth.VerifyLink(listLinkPurpose, token)
	if err != nil {
		return PrintedList{}, err
	}
	var request listRequest
	if err := json.Unmarshal([]byte(subject), &request); err != nil {
		return PrintedList{}, fmt.Errorf("decode list link: %w", err)
	}
	db := s.DB.WithContext(ctx)
	list := PrintedList{PrintedListInput: request.PrintedListInput}
	if list.Event, err = s.Events.GetEvent(db, request.EventID); err != nil {
		return PrintedList{}, err
	}
	if err := selectPrintedGuests(db, list.Event, request.PrintedListInput).Order("id").Find(&list.Guests).Error; err != nil {
		return PrintedList{}, fmt.Errorf("list guests of event %s for printing: %w", request.EventID, err)
	}
	// The ticks are for the gate of one sub-event, so an earlier one's check-ins must not show.
	entries := checkins.Entries{EventID: request.EventID, SubEventID: cmp.Or(request.SubEventID, new(list.Event.GetCurrentSubEvent().ID))}
	if err := entries.LoadCheckIns(db, list.Guests); err != nil {
		return PrintedList{}, err
	}
	// Some database collations ignore spaces, which would put "Adaeze" between "Ada Bello" and "Ada Obi".
	slices.SortStableFunc(list.Guests, func(left, right guests.Guest) int { return strings.Compare(left.SearchName, right.SearchName) })
	if request.Order == api.PrintedListOrderName {
		return list, nil
	}
	tables, err := listTables(db, request.EventID)
	list.Tables = groupByTable(list.Guests, tables)
	return list, err
}

func selectPrintedGuests(db *gorm.DB, event events.Event, input api.PrintedListInput) *gorm.DB {
	segment := guests.Segment{GroupName: input.GroupName, TableLabel: input.TableLabel, SubEventID: input.SubEventID}
	query := guests.SelectGuests(db, event.ID).Scopes(guests.FilterBySegment(event, segment))
	if input.SubEventID != nil {
		query = query.Where(guests.BuildReplySQL(*input.SubEventID) + " <> 'declined'")
	}
	if input.Order == api.PrintedListOrderTable {
		return query.Where(guests.BuildNeedsTableSQL(event))
	}
	return query.Where(guests.NeedsSeatSQL)
}

func groupByTable(listed []guests.Guest, tables []seatingTable) []PrintedTable {
	guestsByLabel := map[string][]guests.Guest{}
	for _, guest := range listed {
		guestsByLabel[guest.TableLabel] = append(guestsByLabel[guest.TableLabel], guest)
	}
	var printed []PrintedTable
	for _, table := range append(tables, seatingTable{Label: ""}) {
		if seated := guestsByLabel[table.Label]; len(seated) > 0 {
			printed = append(printed, PrintedTable{Label: table.Label, Capacity: table.Capacity, Guests: seated})
		}
	}
	return printed
}
