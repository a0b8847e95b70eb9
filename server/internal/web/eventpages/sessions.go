package eventpages

import (
	"cmp"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
	"ariya/internal/web/site"
)

// repliesField prefixes the form field of each sub-event's reply.
const repliesField = "subEventReplies"

// sessionCard is the data of the "sessionCard" template. It has a Choice while the page asks for a reply, and otherwise can have a State.
type sessionCard struct {
	events.SubEvent
	Choice *sessionChoice
	State  api.InvitationState
}

// sessionChoice is the data of the "sessionChoice" template.
type sessionChoice struct {
	events.SubEvent
	IsAccepted bool
	CanAccept  bool
}

// FormatStart formats the start, in Lagos, with a layout of package time.
func (s sessionCard) FormatStart(layout string) string {
	return s.StartAt.In(clock.WAT).Format(layout)
}

// FormatEndTime formats the end, with its date unless that is evident.
func (s sessionCard) FormatEndTime() string {
	return formatTimeAfter(s.StartAt, s.EndAt)
}

// GetFieldName returns the name under which readSubEventReplies finds the choice.
func (s sessionChoice) GetFieldName() string {
	return repliesField + "." + s.ID.String()
}

// listSessionCards returns nil for an event with one sub-event.
func listSessionCards(event events.Event) []sessionCard {
	if !event.HasSeveralSubEvents() {
		return nil
	}
	return database.MapRows(event.SubEvents, func(subEvent events.SubEvent) sessionCard { return sessionCard{SubEvent: subEvent} })
}

// readSubEventReplies returns the choices of a submitted form, and the overall reply. Its Decline button overrides the choices.
func readSubEventReplies(c fiber.Ctx) (api.SubEventReplies, api.Rsvp) {
	values, pressedReply := site.ReadAnswers(c, repliesField), api.Rsvp(c.FormValue("rsvp"))
	if pressedReply == api.RsvpDeclined || len(values) == 0 {
		return nil, pressedReply
	}
	replies, overall := api.SubEventReplies{}, api.RsvpDeclined
	for subEventID, value := range values {
		if replies[subEventID] = api.Rsvp(value); replies[subEventID] != api.RsvpDeclined {
			overall = pressedReply
		}
	}
	return replies, overall
}

// ListSessionChoices returns the sub-events that a reply through the link answers one by one. A ticket decides them itself.
func (p inviteLinkPage) ListSessionChoices() []sessionChoice {
	if len(p.Event.SubEvents) < 2 || p.NeedsTicket {
		return nil
	}
	return database.MapRows(p.Event.SubEvents, func(subEvent events.SubEvent) sessionChoice {
		return sessionChoice{SubEvent: subEvent, CanAccept: true, IsAccepted: p.Form.SubEventReplies[subEvent.ID.String()] != api.RsvpDeclined}
	})
}

// addSessions returns the page with the guest's sub-events. submitted overrides the stored replies, and an unanswered one starts as accepted.
func (i invitationPage) addSessions(submitted api.SubEventReplies) invitationPage {
	i.Details.SessionCards = listSessionCards(i.Event)
	if len(i.Details.SessionCards) < 2 || i.GetPartySizeLimit() == 0 {
		return i
	}
	for index := range i.Details.SessionCards {
		card := &i.Details.SessionCards[index]
		if i.Guest.IsCheckedInAt(card.ID) {
			card.State = api.InvitationStateCheckedIn
			continue
		}
		reply := i.Guest.GetReplyTo(card.ID)
		choice := sessionChoice{SubEvent: card.SubEvent, CanAccept: i.CanAccept(card.ID)}
		choice.IsAccepted = choice.CanAccept && cmp.Or(submitted[card.ID.String()], reply) != api.RsvpDeclined
		i.SessionChoices = append(i.SessionChoices, choice)
		if i.IsAwaitingReply() {
			card.Choice = &choice
		} else if i.HasPass() {
			card.State = statesByReply[reply]
		}
	}
	return i
}

var statesByReply = map[api.Rsvp]api.InvitationState{
	api.RsvpAccepted: api.InvitationStateGoing,
	api.RsvpDeclined: api.InvitationStateDeclined,
	api.RsvpInvited:  api.InvitationStateInvited,
}
