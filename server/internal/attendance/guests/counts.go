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

// attendanceSQL holds the expressions for a guest's reply and entry, to the whole event or to one sub-event.
type attendanceSQL struct {
	reply         string
	isCheckedIn   string
	admittedCount string
	// hasNoShows is false before the start.
	hasNoShows bool
}

func buildAttendanceSQL(event events.Event, segment Segment) attendanceSQL {
	attendance := attendanceSQL{
		reply: "guests.rsvp", isCheckedIn: isCheckedInSQL, admittedCount: "guests.admitted_count", hasNoShows: event.Allows(api.EventActionCountNoShows),
	}
	if segment.SubEventID != nil && event.HasSeveralSubEvents() {
		attendance.reply = BuildReplySQL(*segment.SubEventID)
		attendance.hasNoShows = event.HasSubEventStarted(*segment.SubEventID)
	}
	return attendance
}

func (a attendanceSQL) buildConditions() map[api.GuestFilter]string {
	buildIsAbsentWith := func(reply api.Rsvp) string {
		return fmt.Sprintf("%s = '%s' AND NOT (%s)", a.reply, reply, a.isCheckedIn)
	}
	conditions := map[api.GuestFilter]string{
		api.GuestFilterAccepted:       fmt.Sprintf("(%s = 'accepted' OR %s)", a.reply, a.isCheckedIn),
		api.GuestFilterCheckedIn:      a.isCheckedIn,
		api.GuestFilterNoShow:         buildIsAbsentWith(api.RsvpAccepted),
		api.GuestFilterInvited:        buildIsAbsentWith(api.RsvpInvited),
		api.GuestFilterDeclined:       buildIsAbsentWith(api.RsvpDeclined),
		api.GuestFilterPendingRequest: buildIsAbsentWith(api.RsvpPendingRequest),
		api.GuestFilterNotSent:        "guests.invite_status = 'not_sent' AND " + hasNoReplySQL,
		api.GuestFilterInviteFailed:   HasFailedInvitationSQL,
	}
	if !a.hasNoShows {
		conditions[api.GuestFilterNoShow] = "1 = 0"
	}
	return conditions
}

// FilterBy keeps the guests of event that filter names.
func FilterBy(event events.Event, filter api.GuestFilter) Scope {
	return FilterWithin(event, Segment{}, filter)
}

// FilterWithin keeps the guests of segment that filter names. With a sub-event, filter reads the reply to that one.
func FilterWithin(event events.Event, segment Segment, filter api.GuestFilter) Scope {
	condition := cmp.Or(buildAttendanceSQL(event, segment).buildConditions()[filter], "1 = 1")
	return func(query *gorm.DB) *gorm.DB { return FilterBySegment(event, segment)(query).Where(condition) }
}

// CountGuests counts an event's guests under each filter, in one query. Every report takes its counts from it.
func CountGuests(db *gorm.DB, event events.Event) (api.GuestCounts, error) {
	return CountSegment(db, event, Segment{})
}

// CountSegment is CountGuests for the guests of segment, by the rules of FilterWithin.
func CountSegment(db *gorm.DB, event events.Event, segment Segment) (api.GuestCounts, error) {
	attendance := buildAttendanceSQL(event, segment)
	columns := []string{
		`count(*) AS "all"`,
		fmt.Sprintf("coalesce(sum(greatest(%s, CASE WHEN %s = 'accepted' THEN guests.party_size ELSE 0 END)), 0) AS expected_people",
			attendance.admittedCount, attendance.reply),
		"coalesce(sum(" + attendance.admittedCount + "), 0) AS admitted_people",
	}
	conditions := attendance.buildConditions()
	for _, filter := range slices.Sorted(maps.Keys(conditions)) {
		columns = append(columns, fmt.Sprintf("count(*) FILTER (WHERE %s) AS %s", conditions[filter], filter))
	}
	var counts api.GuestCounts
	err := SelectGuests(db, event.ID).Scopes(FilterBySegment(event, segment)).Select(strings.Join(columns, ", ")).Scan(&counts).Error
	return counts, err
}
