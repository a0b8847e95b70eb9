package guestlists

import (
	"strconv"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
)

// hasJoinedCheckInSQL needs JoinCheckIns or SelectTotals of checkins.Entries.
const hasJoinedCheckInSQL = "(admitted_count IS NOT NULL)"

// attendanceSQL builds the expressions for a guest's reply and entry, to the whole event or to the sub-event of segment.
// Everyone admitted is confirmed and expected, and counts under no other reply.
type attendanceSQL struct {
	event       events.Event
	segment     guests.Segment
	entries     checkins.Entries
	reply       string
	isCheckedIn clause.Expr
}

// FilterBy keeps the guests of event that filter names.
func FilterBy(event events.Event, filter api.GuestFilter) guests.Scope {
	return FilterWithin(event, guests.Segment{}, filter)
}

// FilterWithin keeps the guests of segment that filter names. With a sub-event, filter reads the reply and the entry to that one.
func FilterWithin(event events.Event, segment guests.Segment, filter api.GuestFilter) guests.Scope {
	attendance := buildAttendanceSQL(event, segment)
	condition, isFiltered := attendance.buildConditions()[filter]
	if !isFiltered {
		condition = gorm.Expr("true")
	}
	return func(query *gorm.DB) *gorm.DB { return attendance.filterBySegment(query).Where(condition) }
}

func buildAttendanceSQL(event events.Event, segment guests.Segment) attendanceSQL {
	attendance := attendanceSQL{event: event, segment: segment, entries: checkins.Entries{EventID: event.ID}, reply: "guests.rsvp"}
	if subEvent, isFound := attendance.findSubEvent(); isFound {
		attendance.entries.SubEventID = &subEvent.ID
		if event.HasSeveralSubEvents() {
			attendance.reply = guests.BuildReplySQL(subEvent.ID)
		}
	}
	attendance.isCheckedIn = attendance.entries.BuildIsCheckedInSQL()
	return attendance
}

// selectWithCheckIns joins the check-ins to the guests of segment. For a whole list, that costs less than a lookup for each guest.
func selectWithCheckIns(db *gorm.DB, event events.Event, segment guests.Segment) (*gorm.DB, attendanceSQL) {
	attendance := buildAttendanceSQL(event, segment)
	attendance.isCheckedIn = gorm.Expr(hasJoinedCheckInSQL)
	return attendance.filterBySegment(attendance.entries.JoinCheckIns(guests.SelectGuests(db, event.ID))), attendance
}

// selectTotals is selectWithCheckIns for sums, in which a row stands for guest_count guests.
func selectTotals(db *gorm.DB, event events.Event, segment guests.Segment) (*gorm.DB, attendanceSQL) {
	// The stored totals do not tell tables apart.
	if segment.TableLabel != nil {
		query, attendance := selectWithCheckIns(db, event, segment)
		return query.Joins("CROSS JOIN (SELECT 1 AS guest_count) AS weight"), attendance
	}
	attendance := buildAttendanceSQL(event, segment)
	attendance.isCheckedIn = gorm.Expr(hasJoinedCheckInSQL)
	return attendance.filterBySegment(attendance.entries.SelectTotals(db)), attendance
}

func (a attendanceSQL) findSubEvent() (events.SubEvent, bool) {
	if a.segment.SubEventID == nil {
		return events.SubEvent{}, false
	}
	return a.event.FindSubEvent(*a.segment.SubEventID)
}

// filterBySegment also keeps a guest whom the sub-event admitted and who is no longer invited to it.
func (a attendanceSQL) filterBySegment(query *gorm.DB) *gorm.DB {
	segment := a.segment
	if subEvent, isFound := a.findSubEvent(); isFound {
		segment.SubEventID = nil
		if a.event.HasSeveralSubEvents() {
			query = query.Where("(? OR ?)", guests.BuildIsInvitedSQL(subEvent), a.isCheckedIn)
		}
	}
	return guests.FilterBySegment(a.event, segment)(query)
}

func (a attendanceSQL) buildConditions() map[api.GuestFilter]clause.Expr {
	buildIsAbsentAnd := func(condition string, values ...any) clause.Expr {
		return gorm.Expr(condition+" AND NOT ?", append(values, a.isCheckedIn)...)
	}
	return map[api.GuestFilter]clause.Expr{
		api.GuestFilterAccepted:       a.buildIsConfirmedSQL(),
		api.GuestFilterCheckedIn:      a.isCheckedIn,
		api.GuestFilterNoShow:         buildIsAbsentAnd(a.reply+" = 'accepted' AND ?", a.buildIsDueSQL()),
		api.GuestFilterInvited:        buildIsAbsentAnd(a.reply + " = 'invited'"),
		api.GuestFilterDeclined:       buildIsAbsentAnd(a.reply + " = 'declined'"),
		api.GuestFilterPendingRequest: buildIsAbsentAnd(a.reply + " = 'pending_request'"),
		api.GuestFilterNotSent:        buildIsAbsentAnd("guests.invite_status = 'not_sent' AND " + hasNoReplySQL),
		api.GuestFilterInviteFailed:   buildIsAbsentAnd(hasFailedSQL),
	}
}

func (a attendanceSQL) buildIsConfirmedSQL() clause.Expr {
	return gorm.Expr("("+a.reply+" = 'accepted' OR ?)", a.isCheckedIn)
}

// buildIsDueSQL returns the condition that an accepted guest should have arrived: a sub-event that they accepted has started.
func (a attendanceSQL) buildIsDueSQL() clause.Expr {
	if subEvent, isFound := a.findSubEvent(); isFound {
		return gorm.Expr(strconv.FormatBool(a.event.HasSubEventStarted(subEvent.ID)))
	}
	if !a.event.HasSeveralSubEvents() {
		return gorm.Expr(strconv.FormatBool(a.event.Allows(api.EventActionCountNoShows)))
	}
	isDue := gorm.Expr("false")
	for _, subEvent := range a.event.ListSubEvents() {
		if a.event.HasSubEventStarted(subEvent.ID) {
			isDue = gorm.Expr("(? OR ? AND "+guests.BuildReplySQL(subEvent.ID)+" = 'accepted')", isDue, guests.BuildIsInvitedSQL(subEvent))
		}
	}
	return isDue
}
