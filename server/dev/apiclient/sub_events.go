package apiclient

import (
	"maps"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
)

// PostSubEvent adds a four-hour engagement for everyone that starts 20 hours before event, with overrides applied.
func (c Client) PostSubEvent(event api.Event, overrides JSON) Response {
	startAt := event.StartAt.Add(-20 * time.Hour)
	input := JSON{"title": "Engagement", "venue": "Ayọ̀ Hall, Ikeja", "startAt": startAt, "endAt": startAt.Add(4 * time.Hour)}
	maps.Copy(input, overrides)
	return c.Post(BuildEventPath(event, "/sub-events"), input)
}

// CreateSubEvent returns the sub-event of PostSubEvent.
func (c Client) CreateSubEvent(event api.Event, overrides JSON) api.SubEvent {
	return Decode[api.SubEvent](c.PostSubEvent(event, overrides))
}

// ListSubEvents returns the sub-events of event with their head counts.
func (c Client) ListSubEvents(event api.Event) api.SubEventPage {
	return Decode[api.SubEventPage](c.Get(BuildEventPath(event, "/sub-events")))
}

// UpdateSubEvent applies changes to a sub-event.
func (c Client) UpdateSubEvent(event api.Event, subEventID uuid.UUID, changes JSON) api.SubEvent {
	return Decode[api.SubEvent](c.Patch(BuildSubEventPath(event, subEventID), changes))
}

// SetSubEventGuests invites guests to a sub-event, or leaves them out.
func (c Client) SetSubEventGuests(event api.Event, subEventID uuid.UUID, isInvited bool, guests ...api.Guest) {
	input := api.SubEventGuestsInput{IsInvited: isInvited}
	for _, guest := range guests {
		input.GuestIds = append(input.GuestIds, guest.ID)
	}
	c.Post(BuildSubEventPath(event, subEventID)+"/guests", input).RequireSuccess()
}

// BuildSubEventPath returns the path of a sub-event.
func BuildSubEventPath(event api.Event, subEventID uuid.UUID) string {
	return BuildEventPath(event, "/sub-events/"+subEventID.String())
}
