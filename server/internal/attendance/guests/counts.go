package guests

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strings"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
)

// Everyone admitted is confirmed and expected, and counts under no other reply.
const (
	isCheckedInSQL    = "guests.checked_in_at IS NOT NULL"
	isNotCheckedInSQL = "guests.checked_in_at IS NULL"
	// IsConfirmedSQL holds for a guest who has accepted or was admitted.
	IsConfirmedSQL = "(guests.rsvp = 'accepted' OR " + isCheckedInSQL + ")"
	// ExpectedPeopleSQL is the number of people of one guest who are coming or have come.
	ExpectedPeopleSQL = "greatest(guests.admitted_count, CASE WHEN guests.rsvp = 'accepted' THEN guests.party_size ELSE 0 END)"
)

var conditionByFilter = map[api.GuestFilter]string{
	api.GuestFilterAccepted:       IsConfirmedSQL,
	api.GuestFilterCheckedIn:      isCheckedInSQL,
	api.GuestFilterNoShow:         "guests.rsvp = 'accepted' AND " + isNotCheckedInSQL,
	api.GuestFilterInvited:        "guests.rsvp = 'invited' AND " + isNotCheckedInSQL,
	api.GuestFilterDeclined:       "guests.rsvp = 'declined' AND " + isNotCheckedInSQL,
	api.GuestFilterPendingRequest: "guests.rsvp = 'pending_request' AND " + isNotCheckedInSQL,
	api.GuestFilterNotSent:        "guests.rsvp = 'invited' AND guests.invite_status = 'not_sent' AND " + isNotCheckedInSQL,
	api.GuestFilterInviteFailed:   HasFailedInvitationSQL,
}

// FilterBy keeps the guests of event that filter names.
func FilterBy(event events.Event, filter api.GuestFilter) Scope {
	return func(query *gorm.DB) *gorm.DB { return query.Where(getCondition(event, filter)) }
}

// CountGuests counts an event's guests under each filter, in one query. Every report takes its counts from it.
func CountGuests(db *gorm.DB, event events.Event) (api.GuestCounts, error) {
	columns := []string{
		`count(*) AS "all"`,
		"coalesce(sum(" + ExpectedPeopleSQL + "), 0) AS expected_people",
		"coalesce(sum(admitted_count), 0) AS admitted_people",
	}
	for _, filter := range slices.Sorted(maps.Keys(conditionByFilter)) {
		columns = append(columns, fmt.Sprintf("count(*) FILTER (WHERE %s) AS %s", getCondition(event, filter), filter))
	}
	var counts api.GuestCounts
	err := SelectGuests(db, event.ID).Select(strings.Join(columns, ", ")).Scan(&counts).Error
	return counts, err
}

func getCondition(event events.Event, filter api.GuestFilter) string {
	if filter == api.GuestFilterNoShow && !event.Allows(api.EventActionCountNoShows) {
		return "1 = 0"
	}
	return cmp.Or(conditionByFilter[filter], "1 = 1")
}
