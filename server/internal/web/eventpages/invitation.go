package eventpages

import (
	"strconv"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/attendance/questions"
	"ariya/internal/outreach/invitations"
	"ariya/internal/platform/apperror"
	"ariya/internal/web/site"
)

type invitationPage struct {
	invitations.Invitation
	Details        eventDetails
	QuestionFields []site.QuestionField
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
	state := invitation.GetState()
	details.IsReplyByHidden = state != api.InvitationStateInvited && state != api.InvitationStateDeclined
	return invitationPage{Invitation: invitation, Details: details}, nil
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
		Title: page.Event.Title, Theme: site.NewTheme(page.Event), PreviewDescription: site.DescribeStart(page.Event.StartAt), Data: page,
	})
}

func (p Pages) submitReply(c fiber.Ctx) error {
	input := api.ReplyInput{Rsvp: api.Rsvp(c.FormValue("rsvp"))}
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
	return p.sendCalendar(c, page.Details)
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
