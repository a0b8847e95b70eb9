package apiclient

import (
	"maps"

	"ariya/internal/api"
)

// LinkGuestPhone is the contact with which PostLinkReply replies.
const LinkGuestPhone = "+2348035550177"

// ListInviteLinks returns the links of event, the main link first.
func (a Account) ListInviteLinks(event api.Event) []api.InviteLink {
	a.reporter.Helper()
	return Decode[api.InviteLinkPage](a.Get(BuildEventPath(event, "/invite-links"))).Items
}

// CreateInviteLink adds a link to event.
func (a Account) CreateInviteLink(event api.Event, input JSON) api.InviteLink {
	a.reporter.Helper()
	return Decode[api.InviteLink](a.Post(BuildEventPath(event, "/invite-links"), input))
}

// UpdateInviteLink applies changes to link.
func (a Account) UpdateInviteLink(link api.InviteLink, changes JSON) api.InviteLink {
	a.reporter.Helper()
	return Decode[api.InviteLink](a.Patch(BuildInviteLinkPath(link), changes))
}

// PostLinkReply accepts through link for one person, with overrides applied. An email replaces the phone.
func (c Client) PostLinkReply(link api.InviteLink, overrides JSON) Response {
	c.reporter.Helper()
	input := JSON{"name": "Hauwa Yakubu", "rsvp": "accepted"}
	if overrides["email"] == nil {
		input["phone"] = LinkGuestPhone
	}
	maps.Copy(input, overrides)
	return c.Post("/invite-links/"+link.Token+"/replies", input)
}

// BuildInviteLinkPath returns the path at which a host changes or removes link.
func BuildInviteLinkPath(link api.InviteLink) string {
	return "/events/" + link.EventID.String() + "/invite-links/" + link.ID.String()
}
