package guestlists

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
)

const isConfirmedSQL = "guests.rsvp = 'accepted' OR " + hasJoinedCheckInSQL

// ExpectedPeopleSQL is the number of people of one row of SelectConfirmed who are coming or have come.
var ExpectedPeopleSQL = buildExpectedPeopleSQL("guests.rsvp")

// CountGuests counts an event's guests under each filter, in one query. Every report takes its counts from it.
func CountGuests(db *gorm.DB, event events.Event) (api.GuestCounts, error) {
	return CountSegment(db, event, guests.Segment{})
}

// CountSegment is CountGuests for the guests of segment, by the rules of FilterWithin.
func CountSegment(db *gorm.DB, event events.Event, segment guests.Segment) (api.GuestCounts, error) {
	var counts api.GuestCounts
	if err := SelectSegmentCounts(db, event, segment).Find(&counts).Error; err != nil {
		return api.GuestCounts{}, fmt.Errorf("count guests of event %s: %w", event.ID, err)
	}
	return counts, nil
}

// SelectSegmentCounts selects the result of CountSegment.
func SelectSegmentCounts(db *gorm.DB, event events.Event, segment guests.Segment) *gorm.DB {
	query, attendance := selectTotals(db, event, segment)
	columns := []string{
		`coalesce(sum(guest_count), 0) AS "all"`,
		"coalesce(sum(" + buildExpectedPeopleSQL(attendance.reply) + "), 0) AS expected_people",
		"coalesce(sum(admitted_count), 0) AS admitted_people",
	}
	var values []any
	conditions := attendance.buildConditions()
	for _, filter := range slices.Sorted(maps.Keys(conditions)) {
		columns = append(columns, "coalesce(sum(guest_count) FILTER (WHERE ?), 0) AS "+string(filter))
		values = append(values, conditions[filter])
	}
	return query.Select(strings.Join(columns, ", "), values...)
}

// SelectConfirmed selects the guests who have accepted or were admitted, joined to their check_ins.
func SelectConfirmed(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return checkins.Entries{EventID: eventID}.JoinCheckIns(guests.SelectGuests(db, eventID)).Where(isConfirmedSQL)
}

// CountConfirmed counts the guests of SelectConfirmed.
func CountConfirmed(db *gorm.DB, eventID uuid.UUID) (int, error) {
	var confirmedCount int
	err := checkins.Entries{EventID: eventID}.SelectTotals(db).Where(isConfirmedSQL).Select("coalesce(sum(guest_count), 0)").Scan(&confirmedCount).Error
	if err != nil {
		return 0, fmt.Errorf("count confirmed guests of event %s: %w", eventID, err)
	}
	return confirmedCount, nil
}

// SelectConfirmedAt is SelectConfirmed for the reply and the entry to one sub-event.
func SelectConfirmedAt(db *gorm.DB, event events.Event, subEventID uuid.UUID) *gorm.DB {
	query, attendance := selectWithCheckIns(db, event, guests.Segment{SubEventID: &subEventID})
	return query.Where(attendance.buildIsConfirmedSQL())
}

func buildExpectedPeopleSQL(replySQL string) string {
	return "greatest(admitted_count, CASE WHEN " + replySQL + " = 'accepted' THEN guests.party_size ELSE 0 END)"
}
