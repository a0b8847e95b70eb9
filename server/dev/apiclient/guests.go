package apiclient

import (
	"maps"
	"net/url"
	"path"

	"ariya/internal/api"
)

// AddGuest adds a guest. Only the name is required in input.
func (a Account) AddGuest(event api.Event, input JSON) api.Guest {
	a.reporter.Helper()
	return Decode[api.Guest](a.Post(BuildEventPath(event, "/guests"), input))
}

// AddAcceptedGuest adds a guest who has a pass code, with a party of maxPartySize.
func (a Account) AddAcceptedGuest(event api.Event, input JSON) api.Guest {
	a.reporter.Helper()
	input = maps.Clone(input)
	input["rsvp"] = api.RsvpAccepted
	return a.AddGuest(event, input)
}

// UpdateGuest applies changes, such as JSON{"rsvp": "declined"}.
func (a Account) UpdateGuest(guest api.Guest, changes JSON) api.Guest {
	a.reporter.Helper()
	return Decode[api.Guest](a.Patch(BuildGuestPath(guest), changes))
}

// ListGuests returns every page of the guests that match query, such as "filter=accepted" or "".
func (a Account) ListGuests(event api.Event, query string) []api.Guest {
	a.reporter.Helper()
	var allGuests []api.Guest
	for cursor := new(""); cursor != nil; {
		page := Decode[api.GuestPage](a.Get(BuildEventPath(event, "/guests?limit=200&cursor="+*cursor+"&"+query)))
		allGuests, cursor = append(allGuests, page.Items...), page.NextCursor
	}
	return allGuests
}

// ReloadGuest returns the current state of guest.
func (a Account) ReloadGuest(guest api.Guest) api.Guest {
	a.reporter.Helper()
	for _, current := range a.ListGuests(api.Event{ID: guest.EventID}, "search="+url.QueryEscape(guest.Name)) {
		if current.ID == guest.ID {
			return current
		}
	}
	a.reporter.Fatalf("guest %q is not on the list", guest.Name)
	return api.Guest{}
}

// BuildGuestPath returns the path at which a host changes or removes guest.
func BuildGuestPath(guest api.Guest) string {
	return "/events/" + guest.EventID.String() + "/guests/" + guest.ID.String()
}

// GetInviteToken returns the token in the guest's invitation link.
func GetInviteToken(guest api.Guest) string {
	return path.Base(guest.InviteURL)
}

// ImportGuests imports content, such as one name a line. It is the fast way to fill a long list.
func (a Account) ImportGuests(event api.Event, content string) api.GuestImport {
	a.reporter.Helper()
	return Decode[api.GuestImport](a.PostFile(BuildEventPath(event, "/guests/import"), "guests.csv", []byte(content)))
}

// ReissueGuest replaces the guest's link and pass.
func (a Account) ReissueGuest(guest api.Guest) api.Guest {
	a.reporter.Helper()
	return Decode[api.Guest](a.Post(BuildGuestPath(guest)+"/reissue", nil))
}
