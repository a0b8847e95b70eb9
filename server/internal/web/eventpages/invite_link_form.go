package eventpages

import (
	"encoding/json"
	"strconv"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/questions"
	"ariya/internal/outreach/invitelinks"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/text"
	"ariya/internal/web/site"
)

// linkReplyForm holds what a guest typed on the page of an invite link.
type linkReplyForm struct {
	IdempotencyKey string
	Name           string
	// Contact is an email address if UsesEmail, and otherwise a phone number.
	Contact         string
	UsesEmail       bool
	PartySize       string
	Rsvp            string
	SubEventReplies api.SubEventReplies
	Code            string
	// CodeReason says why the reply needs a code.
	CodeReason string
	// Errors maps a request field to the message shown beside it.
	Errors map[string]string
	// FormError is a refusal that belongs to no field.
	FormError string
}

func newLinkReplyForm() linkReplyForm {
	return linkReplyForm{IdempotencyKey: uuid.NewString()}
}

func readLinkReplyForm(c fiber.Ctx) linkReplyForm {
	replies, rsvp := readSubEventReplies(c)
	form := linkReplyForm{
		IdempotencyKey: c.FormValue("idempotencyKey"), Name: c.FormValue("name"),
		Contact: c.FormValue("contact"), UsesEmail: c.FormValue("contactType") == "email",
		PartySize: c.FormValue("partySize"), Rsvp: string(rsvp), SubEventReplies: replies,
	}
	// A reply without its code is answered with a new one.
	if c.FormValue("action") != "resendCode" {
		form.Code = c.FormValue("code")
	}
	return form
}

// NeedsCode reports whether the form shows its code field.
func (f linkReplyForm) NeedsCode() bool {
	return f.CodeReason != "" || f.Code != ""
}

// GetContactError returns the message beside the contact field.
func (f linkReplyForm) GetContactError() string {
	return f.Errors["phone"] + f.Errors["email"]
}

func (f linkReplyForm) splitContact() (phone, email *string) {
	if f.UsesEmail {
		return nil, &f.Contact
	}
	return &f.Contact, nil
}

func (f linkReplyForm) buildRequest(c fiber.Ctx) (invitelinks.ReplyRequest, error) {
	formKey, err := uuid.Parse(f.IdempotencyKey)
	if err != nil {
		return invitelinks.ReplyRequest{}, apperror.Invalid("This page was out of date. Open the link again.")
	}
	input := api.InviteLinkReplyInput{Name: f.Name, Rsvp: api.InviteLinkRsvp(f.Rsvp), Answers: site.ReadAnswers(c, questions.AnswersField)}
	input.SubEventReplies = f.SubEventReplies
	input.Phone, input.Email = f.splitContact()
	if f.PartySize != "" {
		partySize, err := strconv.Atoi(f.PartySize)
		if err != nil {
			return invitelinks.ReplyRequest{}, apperror.InvalidField("partySize", "Choose how many are coming.")
		}
		input.PartySize = &partySize
	}
	// The Back button restores a form with its key. With other values in it, such as a relative's name, it is another request.
	values, err := json.Marshal(input)
	input.Code = text.ToOptional(f.Code)
	return invitelinks.ReplyRequest{
		Token: c.Params("token"), IdempotencyKey: uuid.NewSHA1(formKey, values), ClientAddress: httpserver.GetClientAddress(c.Context()), Input: input,
		PreviousInviteToken: c.Cookies(replyCookieName),
	}, err
}
