package events

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
)

// SubEvent is one occasion of an event, which users call a session. The original one has its event's id.
type SubEvent struct {
	Audience
	ID      uuid.UUID `json:"id"`
	Title   string    `json:"title"`
	StartAt time.Time `json:"startAt"`
	EndAt   time.Time `json:"endAt"`
	Venue   string    `json:"venue"`
	// HasTables marks the one sub-event that the seating plan is for.
	HasTables bool `json:"hasTables"`
}

// Audience is who is invited by default. A guest's own invitation overrides it.
type Audience struct {
	IsForEveryone bool        `json:"isForEveryone"`
	GroupNames    []string    `json:"groupNames,omitempty"`
	TierIDs       []uuid.UUID `json:"tierIds,omitempty"`
	// History holds the audiences that this one replaced, newest first, for scans that are uploaded late.
	History []PastAudience `json:"history,omitempty"`
}

// Includes reports whether the audience has groupName or tierID, which is nil without a valid ticket.
func (a Audience) Includes(groupName string, tierID *uuid.UUID) bool {
	return a.IsForEveryone || slices.Contains(a.GroupNames, groupName) || tierID != nil && slices.Contains(a.TierIDs, *tierID)
}

// HasSeveralSubEvents describes the whole event, also after Narrow.
func (e Event) HasSeveralSubEvents() bool {
	return e.whole != nil || len(e.SubEvents) > 1
}

// ListSubEvents returns a copy of the sub-events, by start time. An only sub-event is the event itself.
func (e Event) ListSubEvents() []SubEvent {
	if e.HasSeveralSubEvents() {
		return slices.Clone(e.SubEvents)
	}
	var remaining SubEvent
	if len(e.SubEvents) == 1 {
		remaining = e.SubEvents[0]
	}
	return []SubEvent{{
		ID: cmp.Or(remaining.ID, e.ID), Title: cmp.Or(remaining.Title, e.Title), StartAt: e.StartAt.UTC(), EndAt: e.EndAt.UTC(), Venue: e.Venue,
		HasTables: true, Audience: Audience{IsForEveryone: true},
	}}
}

// FindSubEvent does not find a removed sub-event, or one that Narrow left out.
func (e Event) FindSubEvent(subEventID uuid.UUID) (SubEvent, bool) {
	return findSubEvent(e.ListSubEvents(), func(subEvent SubEvent) bool { return subEvent.ID == subEventID })
}

// GetSubEvent is FindSubEvent with a not-found error.
func (e Event) GetSubEvent(subEventID uuid.UUID) (SubEvent, error) {
	subEvent, isFound := e.FindSubEvent(subEventID)
	if !isFound {
		return SubEvent{}, apperror.NotFound("session")
	}
	return subEvent, nil
}

// FindSeatedSubEvent returns the sub-event that has the tables, unless Narrow left it out.
func (e Event) FindSeatedSubEvent() (SubEvent, bool) {
	return findSubEvent(e.ListSubEvents(), func(subEvent SubEvent) bool { return subEvent.HasTables })
}

// HasSubEventStarted reports whether absent guests of subEventID are no-shows. The first sub-event starts with the event, also early.
func (e Event) HasSubEventStarted(subEventID uuid.UUID) bool {
	subEvent, isFound := e.FindSubEvent(subEventID)
	isDue := subEvent.StartAt.Equal(e.getWhole().StartAt) || !e.advancedAt.Before(subEvent.StartAt)
	return isFound && isDue && e.Allows(api.EventActionCountNoShows)
}

func findSubEvent(subEvents []SubEvent, matches func(SubEvent) bool) (SubEvent, bool) {
	if index := slices.IndexFunc(subEvents, matches); index >= 0 {
		return subEvents[index], true
	}
	return SubEvent{}, false
}

// computeSpan returns the first start and the last end of subEvents, which is sorted and not empty.
func computeSpan(subEvents []SubEvent) (startAt, endAt time.Time) {
	return subEvents[0].StartAt, slices.MaxFunc(subEvents, func(left, right SubEvent) int { return left.EndAt.Compare(right.EndAt) }).EndAt
}

func (s SubEvent) toSummary() api.SubEventSummary {
	return api.SubEventSummary{ID: s.ID, Title: s.Title, StartAt: s.StartAt, EndAt: s.EndAt, Venue: s.Venue, HasTables: s.HasTables}
}
