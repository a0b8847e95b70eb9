package tickets

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/sales/buyers"
)

// listSubEvents returns what a ticket of the tier admits to, or nil for an event with one sub-event.
func (t Tier) listSubEvents(event events.Event) *[]api.TierSubEvent {
	if !event.HasSeveralSubEvents() {
		return nil
	}
	subEvents := []api.TierSubEvent{}
	for _, subEvent := range event.SubEvents {
		if subEvent.Includes("", &t.ID) {
			subEvents = append(subEvents, api.TierSubEvent{ID: subEvent.ID, Title: subEvent.Title, StartAt: subEvent.StartAt})
		}
	}
	return &subEvents
}

// areSubEventsOver reports whether the tier admits to some of several sub-events, and the last of those has ended.
func (t Tier) areSubEventsOver(event events.Event, now time.Time) bool {
	admitted := event.Narrow(func(subEvent events.SubEvent) bool { return subEvent.Includes("", &t.ID) })
	return event.HasSeveralSubEvents() && len(admitted.SubEvents) > 0 && !now.Before(admitted.EndAt)
}

// narrowToPurchasable returns the event without the sub-events from which the host has excluded the buyer, whatever their ticket.
func narrowToPurchasable(access buyers.Access) events.Event {
	return access.Event.Narrow(func(subEvent events.SubEvent) bool {
		return len(access.OwnGuests) == 0 || slices.ContainsFunc(access.OwnGuests, func(entry guests.Guest) bool {
			isInvited, isChosen := entry.SubEventInvitations[subEvent.ID]
			return isInvited || !isChosen
		})
	})
}

// narrowToPasses returns event with the sub-events that all the valid ones among passes admit to. An unpaid order shows none.
func narrowToPasses(db *gorm.DB, event events.Event, passes ...api.TicketPass) (events.Event, error) {
	if !event.HasSeveralSubEvents() {
		return event, nil
	}
	var holderIDs []uuid.UUID
	for _, pass := range passes {
		if pass.Status == api.TicketStatusValid && !pass.IsTransferred {
			holderIDs = append(holderIDs, pass.GuestID)
		}
	}
	var holders []guests.Guest
	if err := db.Scopes(guests.FilterByIDs(holderIDs)).Find(&holders).Error; err != nil {
		return events.Event{}, fmt.Errorf("read %d ticket holders of event %s: %w", len(holderIDs), event.ID, err)
	}
	return event.Narrow(func(subEvent events.SubEvent) bool {
		return len(holders) > 0 && !slices.ContainsFunc(holders, func(holder guests.Guest) bool { return !holder.IsInvitedTo(subEvent) })
	}), nil
}
