package testserver

import (
	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// The contacts of the guest that AddGuest adds.
const (
	GuestPhone = "+2348031234567"
	GuestEmail = "chiamaka@example.com"
)

// AddGuest adds a guest with both contacts and a party of up to three.
func (f EventFixture) AddGuest() api.Guest {
	return f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Chiamaka Nwosu", "phone": GuestPhone, "email": GuestEmail, "maxPartySize": 3})
}

func (f EventFixture) AddAcceptedGuest() api.Guest {
	return f.Host.UpdateGuest(f.AddGuest(), apiclient.JSON{"rsvp": "accepted"})
}

func (f EventFixture) GetInvitation(guest api.Guest) api.Invitation {
	return apiclient.Decode[api.Invitation](f.Public.Get(apiclient.BuildInvitationPath(guest)))
}

func (f EventFixture) UpdateEvent(changes apiclient.JSON) {
	f.Host.Patch(f.BuildPath(""), changes).RequireSuccess()
}

func (f EventFixture) CancelEvent() {
	f.Host.Post(f.BuildPath("/cancel"), nil).RequireSuccess()
}

func (f EventFixture) GetPage(url string) string {
	return string(f.Public.Get(url).RequireSuccess().Body)
}
