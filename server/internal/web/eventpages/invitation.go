package eventpages

import (
	"strconv"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/attendance/questions"
	"ariya/internal/core/events"
	"ariya/internal/outreach/invitations"
	"ariya/internal/platform/apperror"
	"ariya/internal/web/site"
)

type invitationPage struct {
	invitations.Invitation
	Details        eventDetails
	QuestionFields []site.QuestionField
	// SessionChoices is empty unless the guest answers several sub-events.
	SessionChoices []sessionChoice
}

// IsAwaitingReply reports whether the page opens with its reply form.
func (i invitationPage) IsAwaitingReply() bool {
	state := i.GetState()
	return state == api.InvitationStateInvited || state == api.InvitationStateDeclined && i.GetPartySizeLimit() > 0
}

// CanChangeReply reports whether a guest with a pass has anything left to choose.
func (i invitationPage) CanChangeReply() bool {
	if len(i.SessionChoices) > 0 {
		return i.HasPass()
	}
	return i.GetState() == api.InvitationStateGoing && (i.Guest.TicketID == nil || i.Guest.MaxPartySize > 1)
}

// CanTransferTicket reports whether the pass has a ticket that no gate has admitted yet.
func (i invitationPage) CanTransferTicket() bool {
	return i.Guest.HasValidTicket() && i.Guest.CheckedInAt == nil
}

// BuildGreeting returns the line above the title.
func (i invitationPage) BuildGreeting() string {
	if i.GetState() == api.InvitationStateInvited {
		return i.Guest.Name + ", you’re invited"
	}
	return "Hello, " + i.Guest.Name
}

// BuildPassCard returns the guest's pass.
func (i invitationPage) BuildPassCard() site.PassCard {
	return site.NewPassCard(i.Event, i.Guest)
}

// ListPartySizes returns the choices of the reply form.
func (i invitationPage) ListPartySizes() []int {
	return listPartySizes(i.GetPartySizeLimit())
}

func listPartySizes(maxPartySize int) []int {
	sizes := make([]int, maxPartySize)
	for index := range sizes {
		sizes[index] = index + 1
	}
	return sizes
}

func (p Pages) loadInvitationPage(c fiber.Ctx) (invitationPage, error) {
	invitation, err := p.Invitations.GetInvitation(c.Context(), c.Params("token"))
	if err != nil {
		return invitationPage{}, err
	}
	details := eventDetails{Event: invitation.Event, HostName: invitation.HostName, Links: *invitation.Links, Path: "/i/" + invitation.Guest.InviteToken}
	// A saved code can unlock a tier where none is listed.
	if site.FindSavedDiscount(c, invitation.Event.ID) != "" {
		details.Links.HasTickets = invitation.Guest.IsApproved() && invitation.Event.Allows(api.EventActionSellTickets)
	}
	state := invitation.GetState()
	details.IsReplyByHidden = state != api.InvitationStateInvited && state != api.InvitationStateDeclined
	submittedReplies, _ := readSubEventReplies(c)
	return invitationPage{Invitation: invitation, Details: details}.addSessions(submittedReplies), nil
}

func (p Pages) showInvitation(c fiber.Ctx) error {
	page, err := p.loadInvitationPage(c)
	if err != nil {
		return err
	}
	page.QuestionFields = page.listQuestionFields(c, api.Error{})
	return p.renderInvitation(c, page)
}

func (p Pages) renderInvitation(c fiber.Ctx, page invitationPage) error {
	return p.Site.RenderPage(c, area, "invitation", site.View{
		Title: page.Event.Title, Theme: site.NewTheme(page.Event), PreviewDescription: site.DescribeDates(page.Event.GetDates()), Data: page,
	})
}

func (p Pages) submitReply(c fiber.Ctx) error {
	var input api.ReplyInput
	input.SubEventReplies, input.Rsvp = readSubEventReplies(c)
	if input.Rsvp == api.RsvpAccepted {
		input.Answers = site.ReadAnswers(c, questions.AnswersField)
	}
	if value := c.FormValue("partySize"); value != "" {
		partySize, err := strconv.Atoi(value)
		if err != nil {
			return apperror.InvalidField("partySize", "Choose how many are coming.")
		}
		input.PartySize = &partySize
	}
	invitation, err := p.Invitations.RecordRsvp(c.Context(), c.Params("token"), input)
	if err != nil {
		return p.showRefusedAnswer(c, err, input.PartySize)
	}
	return c.Redirect().Status(fiber.StatusSeeOther).To("/i/" + invitation.Guest.InviteToken)
}

func (p Pages) sendInvitationCalendar(c fiber.Ctx) error {
	page, err := p.loadInvitationPage(c)
	if err != nil {
		return err
	}
	var declined []events.SubEvent
	if page.HasPass() {
		page.Details.Event = page.Guest.NarrowToAttended(page.Event)
		for _, subEvent := range page.Event.ListSubEvents() {
			if _, isAttended := page.Details.FindSubEvent(subEvent.ID); !isAttended {
				declined = append(declined, subEvent)
			}
		}
	}
	return p.sendCalendar(c, page.Details, func(subEvent events.SubEvent) bool {
		return page.Guest.HasInvitation() && page.Guest.IsInvitedTo(subEvent)
	}, declined...)
}

func (p Pages) sendPassImage(c fiber.Ctx) error {
	page, err := p.loadInvitationPage(c)
	if err != nil {
		return err
	}
	if err := page.Event.CheckAction(api.EventActionScan); err != nil {
		return err
	}
	if !page.HasPass() {
		return apperror.NotFound("pass")
	}
	picture, err := page.BuildPassCard().EncodePNG(c.Context(), page.Event)
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderXRobotsTag, "noindex")
	return c.Type("png").Send(picture)
}
