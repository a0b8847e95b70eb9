package subevents

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/text"
)

const maxSubEventCount = 20

var errOnlySubEvent = apperror.Conflict("only_sub_event", "This is the event’s only session. Edit the event itself, or add another session first.")

// CreateSubEvent adds a sub-event.
func (s *Service) CreateSubEvent(ctx context.Context, eventID uuid.UUID, key *uuid.UUID, input api.SubEventInput) (api.SubEvent, error) {
	create := func(tx *gorm.DB, subEventID uuid.UUID) (api.SubEvent, error) {
		event, err := s.lockEditableEvent(tx, eventID)
		if err != nil {
			return api.SubEvent{}, err
		}
		others := event.ListSubEvents()
		if len(others) >= maxSubEventCount {
			return api.SubEvent{}, apperror.Conflict("sub_event_limit", fmt.Sprintf("An event can have at most %d sessions.", maxSubEventCount))
		}
		if len(others) == 1 {
			others[0].Title = cmp.Or(text.CleanLine(text.FromOptional(input.OriginalTitle)), others[0].Title)
		}
		return s.saveSubEvent(tx, event, append(others, events.SubEvent{ID: subEventID, Audience: events.Audience{IsForEveryone: true}}), len(others), input)
	}
	load := func(tx *gorm.DB, subEventID uuid.UUID) (api.SubEvent, error) {
		event, err := s.Events.GetEvent(tx, eventID)
		if err != nil {
			return api.SubEvent{}, err
		}
		subEvent, isFound := event.FindSubEvent(subEventID)
		if !isFound {
			return api.SubEvent{}, idempotency.ErrAlreadyRemoved
		}
		return describeSubEvent(tx, event, subEvent)
	}
	return idempotency.RunOnce(ctx, s.DB, idempotency.NewRequest("sub-events:"+eventID.String(), key, input), create, load)
}

// UpdateSubEvent changes the fields that input sets.
func (s *Service) UpdateSubEvent(ctx context.Context, eventID, subEventID uuid.UUID, input api.SubEventInput) (updated api.SubEvent, err error) {
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		event, err := s.lockEditableEvent(tx, eventID)
		if err != nil {
			return err
		}
		index, err := getEditableIndex(event, subEventID)
		if err != nil {
			return err
		}
		updated, err = s.saveSubEvent(tx, event, event.ListSubEvents(), index, input)
		return err
	})
	return updated, err
}

// RemoveSubEvent removes a sub-event, whose tables pass to the last remaining one. A retry succeeds.
func (s *Service) RemoveSubEvent(ctx context.Context, eventID, subEventID uuid.UUID) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		event, err := s.lockEditableEvent(tx, eventID)
		if err != nil || findIndex(event.RemovedSubEvents, subEventID) >= 0 {
			return err
		}
		index, err := getEditableIndex(event, subEventID)
		if err != nil {
			return err
		}
		remaining := slices.Delete(event.ListSubEvents(), index, index+1)
		if err := s.checkRemaining(tx, event, remaining); err != nil {
			return err
		}
		if event.SubEvents[index].HasTables {
			assignTables(remaining, len(remaining)-1)
		}
		_, err = s.Events.ReplaceSubEvents(tx, event, remaining)
		return err
	})
}

// SetGuests invites the guests of input to a sub-event or leaves them out, and returns their number.
func (s *Service) SetGuests(ctx context.Context, eventID, subEventID uuid.UUID, input api.SubEventGuestsInput) (guestCount int, err error) {
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		event, err := s.lockEditableEvent(tx, eventID)
		if err != nil {
			return err
		}
		if _, err := getEditableIndex(event, subEventID); err != nil {
			return err
		}
		list, err := s.Guests.LockList(tx, eventID)
		if err != nil {
			return err
		}
		guestCount, err = list.SetInvitations(event, input.GuestIds, api.SubEventInvitations{subEventID.String(): input.IsInvited})
		return err
	})
	return guestCount, err
}

func (s *Service) lockEditableEvent(tx *gorm.DB, eventID uuid.UUID) (events.Event, error) {
	event, err := s.Events.LockEvent(tx, eventID)
	if err != nil {
		return events.Event{}, err
	}
	return event, event.CheckAction(api.EventActionEdit)
}

// saveSubEvent applies input to subEvents[index], and stores subEvents.
func (s *Service) saveSubEvent(tx *gorm.DB, event events.Event, subEvents []events.SubEvent, index int, input api.SubEventInput) (api.SubEvent, error) {
	var err error
	if subEvents[index], err = applyInput(subEvents[index], input, s.Clock.Now()); err != nil {
		return api.SubEvent{}, err
	}
	if input.HasTables != nil && *input.HasTables {
		assignTables(subEvents, index)
	}
	if event, err = s.Events.ReplaceSubEvents(tx, event, subEvents); err != nil {
		return api.SubEvent{}, err
	}
	return describeSubEvent(tx, event, subEvents[index])
}

// checkRemaining refuses a removal that would end the event, or show a private sub-event to every guest.
func (s *Service) checkRemaining(tx *gorm.DB, event events.Event, remaining []events.SubEvent) error {
	if !slices.ContainsFunc(remaining, func(subEvent events.SubEvent) bool { return subEvent.EndAt.After(s.Clock.Now()) }) {
		return apperror.Conflict(string(api.RestrictionCodeEndTimePassed), "The other sessions are over. End the event instead.")
	}
	if len(remaining) > 1 {
		return nil
	}
	if _, err := s.Guests.LockList(tx, event.ID); err != nil {
		return err
	}
	last, err := describeSubEvent(tx, event, remaining[0])
	if err != nil {
		return err
	}
	if !last.IsForEveryone || last.ExcludedCount > 0 {
		return apperror.Conflict("private_sub_event", "“"+last.Title+"” would become the whole event, and every guest would see it. Invite everyone to it first.")
	}
	return nil
}

func getEditableIndex(event events.Event, subEventID uuid.UUID) (int, error) {
	if _, err := event.GetSubEvent(subEventID); err != nil {
		return 0, err
	}
	if !event.HasSeveralSubEvents() {
		return 0, errOnlySubEvent
	}
	return findIndex(event.SubEvents, subEventID), nil
}

func findIndex(subEvents []events.SubEvent, subEventID uuid.UUID) int {
	return slices.IndexFunc(subEvents, func(subEvent events.SubEvent) bool { return subEvent.ID == subEventID })
}

func assignTables(subEvents []events.SubEvent, seatedIndex int) {
	for index := range subEvents {
		subEvents[index].HasTables = index == seatedIndex
	}
}
