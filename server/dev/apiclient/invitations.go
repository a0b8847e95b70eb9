package apiclient

import "ariya/internal/api"

// BuildInvitationPath returns the API path of guest's personal link.
func BuildInvitationPath(guest api.Guest) string {
	return "/invitations/" + GetInviteToken(guest)
}

// RecordRsvp sends guest's own reply, such as JSON{"rsvp": "accepted"}.
func (c Client) RecordRsvp(guest api.Guest, input JSON) Response {
	c.reporter.Helper()
	return c.Post(BuildInvitationPath(guest)+"/rsvp", input)
}

// RequestAttendance asks to attend a public event.
func (a Account) RequestAttendance(event api.Event) Response {
	a.reporter.Helper()
	return a.Post(BuildEventPath(event, "/attendance-requests"), JSON{})
}

// ListInvitations returns the first page of the invitations that query selects.
func (a Account) ListInvitations(query string) api.InvitationPage {
	return Decode[api.InvitationPage](a.Get("/invitations?" + query))
}
