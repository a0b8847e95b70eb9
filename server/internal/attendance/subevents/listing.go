package subevents

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guestlists"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
)

// ListSubEvents returns every sub-event of event with its head counts.
func ListSubEvents(db *gorm.DB, event events.Event) (api.SubEventPage, error) {
	var page api.SubEventPage
	for _, subEvent := range event.ListSubEvents() {
		item, err := describeSubEvent(db, event, subEvent)
		if err != nil {
			return api.SubEventPage{}, err
		}
		page.Items = append(page.Items, item)
	}
	uninvited, err := guestlists.CountSegment(db, event, guests.Segment{SubEventID: new(uuid.Nil)})
	page.UninvitedCount = uninvited.All
	return page, err
}

func describeSubEvent(db *gorm.DB, event events.Event, subEvent events.SubEvent) (api.SubEvent, error) {
	counts, err := guestlists.CountSegment(db, event, guests.Segment{SubEventID: &subEvent.ID})
	if err != nil {
		return api.SubEvent{}, fmt.Errorf("count guests of sub-event %s: %w", subEvent.ID, err)
	}
	var exceptions struct{ AddedCount, ExcludedCount int }
	isInvited := guests.BuildIsInvitedSQL(subEvent)
	err = guests.SelectTotals(db, event.ID).Where("sub_event_invitations IS NOT NULL AND ? <> ?", isInvited, guests.BuildIncludesSQL(subEvent.Audience)).
		Select(`coalesce(sum(guest_count) FILTER (WHERE ?), 0) AS added_count,
			coalesce(sum(guest_count) FILTER (WHERE NOT ?), 0) AS excluded_count`, isInvited, isInvited).Scan(&exceptions).Error
	if err != nil {
		return api.SubEvent{}, fmt.Errorf("count own invitations to sub-event %s: %w", subEvent.ID, err)
	}
	return api.SubEvent{
		ID: subEvent.ID, CheckpointID: subEvent.ID, Title: subEvent.Title, StartAt: subEvent.StartAt, EndAt: subEvent.EndAt,
		Venue: subEvent.Venue, HasTables: subEvent.HasTables, IsForEveryone: subEvent.IsForEveryone,
		GroupNames: append([]string{}, subEvent.GroupNames...), TierIds: append([]uuid.UUID{}, subEvent.TierIDs...),
		InvitedCount: counts.All, ExpectedPeople: counts.ExpectedPeople, AddedCount: exceptions.AddedCount, ExcludedCount: exceptions.ExcludedCount,
	}, nil
}
