package eventpages

import (
	"errors"
	"time"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/questions"
	"ariya/internal/core/events"
	"ariya/internal/outreach/invitations"
	"ariya/internal/outreach/invitelinks"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/httpserver"
	"ariya/internal/web/site"
)

// The reply cookie holds the personal link of the browser's last reply, so that opening the chat's link again finds the pass.
const (
	replyCookieName     = "reply"
	replyCookieLifetime = 365 * 24 * time.Hour
)

type inviteLinkPage struct {
	invitelinks.SharedInvitation
	Details        eventDetails
	Form           linkReplyForm
	QuestionFields []site.QuestionField
	// PreviousReply is nil unless this browser has replied through the link.
	PreviousReply *invitations.Invitation
}

// ListPartySizes returns the choices of the reply form.
func (p inviteLinkPage) ListPartySizes() []int {
	return listPartySizes(p.GetMaxPartySize())
}

func (p Pages) loadInviteLinkPage(c fiber.Ctx) (inviteLinkPage, error) {
	invitation, err := p.InviteLinks.GetSharedInvitation(c.Context(), c.Params("token"))
	details := eventDetails{Event: invitation.Event, HostName: invitation.HostName, Path: invitation.Link.BuildPath()}
	details.SessionCards = listSessionCards(invitation.Event)
	return inviteLinkPage{SharedInvitation: invitation, Details: details}, err
}

func (p Pages) showInviteLink(c fiber.Ctx) error {
	return p.renderInviteLink(c, newLinkReplyForm())
}

func (p Pages) renderInviteLink(c fiber.Ctx, form linkReplyForm) error {
	page, err := p.loadInviteLinkPage(c)
	if err != nil {
		return err
	}
	page.Form = form
	page.QuestionFields = site.QuestionForm{Field: questions.AnswersField, Questions: page.Questions}.ListFields(c, api.Error{Fields: &form.Errors})
	if inviteToken := c.Cookies(replyCookieName); inviteToken != "" {
		previousReply, err := p.Invitations.GetInvitation(c.Context(), inviteToken)
		if err == nil {
			page.PreviousReply = &previousReply
		} else if !apperror.HasKind(err, apperror.KindNotFound) {
			return err
		}
	}
	return p.Site.RenderPage(c, area, "invite-link", site.View{
		Title: page.Event.Title, Theme: site.NewTheme(page.Event), PreviewDescription: site.DescribeDates(page.Event.GetDates()), Data: page,
	})
}

func (p Pages) submitLinkReply(c fiber.Ctx) error {
	form := readLinkReplyForm(c)
	if c.FormValue("action") == "switchContact" {
		form.UsesEmail, form.Contact, form.Code = !form.UsesEmail, "", ""
		return p.renderInviteLink(c, form)
	}
	request, err := form.buildRequest(c)
	if err != nil {
		return err
	}
	invitation, err := p.InviteLinks.RecordReply(c.Context(), request)
	if errors.Is(err, guests.ErrContactListed) || errors.Is(err, invitelinks.ErrAddressLimit) {
		return p.requestCode(c, form, err)
	}
	if err != nil {
		return p.showRefusal(c, form, err)
	}
	inviteToken := invitation.Guest.InviteToken
	p.Site.SetCookie(c, site.Cookie{Name: replyCookieName, Value: inviteToken, Path: c.Path(), Lifetime: replyCookieLifetime})
	return c.Redirect().Status(fiber.StatusSeeOther).To("/i/" + inviteToken)
}

// requestCode sends a code to the form's contact, and asks for it with the message of reason.
func (p Pages) requestCode(c fiber.Ctx, form linkReplyForm, reason error) error {
	_, refusal := httpserver.DescribeError(reason)
	form.CodeReason = refusal.Message
	destination, err := contact.Parse(form.splitContact())
	if err != nil {
		return err
	}
	if err := p.Auth.SendCode(c.Context(), destination); err != nil {
		return p.showRefusal(c, form, err)
	}
	return p.renderInviteLink(c, form)
}

// showRefusal shows the form again with the message of err. An error without one for the user is returned.
func (p Pages) showRefusal(c fiber.Ctx, form linkReplyForm, err error) error {
	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	if !isRefusal {
		return err
	}
	if form.Errors = refusal.Fields; form.Errors == nil {
		form.FormError = refusal.Message
	}
	status, _ := httpserver.DescribeError(refusal)
	return p.renderInviteLink(c.Status(status), form)
}

func (p Pages) sendInviteLinkCalendar(c fiber.Ctx) error {
	page, err := p.loadInviteLinkPage(c)
	if err != nil {
		return err
	}
	return p.sendCalendar(c, page.Details, func(subEvent events.SubEvent) bool { return subEvent.Includes(page.Link.GroupName, nil) })
}
