package testserver

import (
	"testing"

	"github.com/google/uuid"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// SubEventFixture is an event whose original sub-event, "Reception", is for everyone. Event is as it was before the second was added.
type SubEventFixture struct {
	EventFixture
	// Engagement precedes the reception, and is for the group "Family".
	Engagement api.SubEvent
}

// StartWithSubEvents starts a server with a SubEventFixture.
func StartWithSubEvents(t *testing.T) SubEventFixture {
	f := StartWithEvent(t)
	engagement := f.Host.CreateSubEvent(f.Event, apiclient.JSON{"groupNames": []string{"Family"}, "originalTitle": "Reception"})
	return SubEventFixture{EventFixture: f, Engagement: engagement}
}

// AddRelative adds a party of up to two that is invited to both sub-events.
func (f SubEventFixture) AddRelative() api.Guest {
	return f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Ada", "groupName": "Family", "maxPartySize": 2})
}

// ListInvitedNames returns the guests of a sub-event.
func (f SubEventFixture) ListInvitedNames(subEventID uuid.UUID) []string {
	names := []string{}
	for _, guest := range f.Host.ListGuests(f.Event, "subEventId="+subEventID.String()) {
		names = append(names, guest.Name)
	}
	return names
}
