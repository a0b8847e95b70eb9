package apiclient

import "ariya/internal/api"

// BuildInvitationPath returns the API path of guest's personal link.
func BuildInvitationPath(guest api.Guest) string {
	return "/invitations/" + GetInviteToken(guest)
}

// Reply sends guest's own reply, such as JSON{"rsvp": "accepted"}.
func (c Client) Reply(guest api.Guest, input JSON) Response {
	c.reporter.Helper()
	return c.Post(BuildInvitationPath(guest)+"/rsvp", input)
}

// RequestAttendance asks to attend a public event.
func (a Account) RequestAttendance(event api.Event) Response {
	a.reporter.Helper()
	return a.Post(BuildEventPath(event, "/attendance-requests"), JSON{})
}
