package apiclient

import (
	"maps"
	"path"

	"ariya/internal/api"
)

// PostOwnTicketTransfer transfers the ticket of inviteURL to Zainab Bello, with overrides applied.
func (c Client) PostOwnTicketTransfer(inviteURL string, overrides JSON) Response {
	c.reporter.Helper()
	return c.Post("/invitations/"+path.Base(inviteURL)+"/ticket-transfer", buildTicketRecipient(overrides))
}

// PostTicketTransfer is the host's transfer of ticket to Zainab Bello, with overrides applied.
func (c Client) PostTicketTransfer(event api.Event, ticket api.Ticket, overrides JSON) Response {
	c.reporter.Helper()
	input := buildTicketRecipient(overrides)
	input["guestId"] = ticket.GuestID
	return c.Post(BuildEventPath(event, "/tickets/"+ticket.ID.String()+"/transfer"), input)
}

func buildTicketRecipient(overrides JSON) JSON {
	input := JSON{"name": "Zainab Bello", "contact": "+2348037654321"}
	maps.Copy(input, overrides)
	return input
}
