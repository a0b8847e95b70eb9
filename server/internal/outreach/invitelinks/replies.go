package invitelinks

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/questions"
	"ariya/internal/core/auth"
	"ariya/internal/outreach/invitations"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/text"
)

// ReplyRequest is a reply to the invite link of Token.
type ReplyRequest struct {
	Token          string
	IdempotencyKey uuid.UUID
	ClientAddress  string
	Input          api.InviteLinkReplyInput
	// PreviousInviteToken is the personal link of the browser's last reply, or empty.
	PreviousInviteToken string
}

// inviteLinkReply is the result that a repeated request returns. It holds the personal link as it was issued, and
// not the guest's id, so that a repeat cannot obtain a link that has replaced it.
type inviteLinkReply struct {
	ID          uuid.UUID
	InviteToken string
}

// contactProof is how the sender of a reply showed that its contact is theirs.
type contactProof int

const (
	noProof contactProof = iota
	sessionProof
	codeProof
)

// RecordReply records a reply, sends the guest their personal link, and returns their invitation.
func (s *Service) RecordReply(ctx context.Context, request ReplyRequest) (invitations.Invitation, error) {
	_, event, err := s.getPublishedLink(s.DB.WithContext(ctx), request.Token)
	if err != nil {
		return invitations.Invitation{}, err
	}
	reply, err := parseReply(request.Input)
	if err != nil {
		return invitations.Invitation{}, err
	}
	destination := contact.Contact{Phone: reply.Details.Phone, Email: reply.Details.Email}
	proof, senderError := s.checkSender(ctx, event.ID, request, destination)
	reply.IsContactVerified, reply.PreviousInviteToken = proof != noProof, request.PreviousInviteToken

	storeReply := func(tx *gorm.DB, replyID uuid.UUID) (guests.Guest, error) {
		// A repeat ignores senderError, because its first request used the code or the address's last reply.
		if senderError != nil {
			return guests.Guest{}, senderError
		}
		guest, err := s.applyReply(tx, event.ID, request, reply)
		if err != nil {
			return guests.Guest{}, err
		}
		return guest, tx.Create(&inviteLinkReply{ID: replyID, InviteToken: guest.InviteToken}).Error
	}
	guest, err := idempotency.RunOnce(ctx, s.DB, request.toIdempotencyRequest(event.ID), storeReply, loadRepliedGuest)
	if err != nil {
		return invitations.Invitation{}, err
	}
	if proof == codeProof {
		// The code is used last, so a refused reply can be corrected with it. The reply stands even if a concurrent repeat used it first.
		_ = s.Auth.ConsumeCode(context.WithoutCancel(ctx), destination, request.getCode())
	}
	return invitations.Invitation{Event: event, Guest: guest}, nil
}

func (r ReplyRequest) getCode() string {
	return strings.TrimSpace(text.FromOptional(r.Input.Code))
}

// toIdempotencyRequest leaves out the code, so a repeat with a newer code is the same request.
func (r ReplyRequest) toIdempotencyRequest(eventID uuid.UUID) idempotency.Request {
	r.Input.Code = nil
	return idempotency.NewRequest("invite-link-replies:"+eventID.String(), &r.IdempotencyKey, r.Input)
}

// parseReply returns what the guest typed, without the link's terms.
func parseReply(input api.InviteLinkReplyInput) (guests.LinkReply, error) {
	if text.CleanLine(input.Name) == "" {
		return guests.LinkReply{}, apperror.InvalidField("name", "Enter your name.")
	}
	destination, err := contact.Parse(input.Phone, input.Email)
	if err != nil {
		return guests.LinkReply{}, err
	}
	details, err := guests.Details{Name: input.Name, Phone: destination.Phone, Email: destination.Email, MaxPartySize: 1}.Normalize()
	if err != nil {
		return guests.LinkReply{}, err
	}
	switch input.Rsvp {
	case api.InviteLinkRsvpAccepted:
		return guests.LinkReply{Details: details, Rsvp: api.RsvpAccepted, PartySize: input.PartySize, SubEventReplies: input.SubEventReplies}, nil
	case api.InviteLinkRsvpDeclined:
		return guests.LinkReply{Details: details, Rsvp: api.RsvpDeclined}, nil
	default:
		return guests.LinkReply{}, apperror.Invalid("Choose to accept or decline.")
	}
}

// checkSender verifies the sender's proof of destination, or else counts the attempt against their address.
// It runs outside the reply's transaction, so a wrong code and a refused attempt stay counted.
func (s *Service) checkSender(ctx context.Context, eventID uuid.UUID, request ReplyRequest, destination contact.Contact) (contactProof, error) {
	if user, isSignedIn := auth.FindCaller(ctx); isSignedIn && user.HasContact(destination) {
		return sessionProof, nil
	}
	if request.getCode() == "" {
		return noProof, s.countAttempt(s.DB.WithContext(ctx), eventID, request.ClientAddress)
	}
	if err := s.Auth.CheckCode(ctx, destination, request.getCode()); err != nil {
		return noProof, err
	}
	return codeProof, nil
}

// applyReply reads the terms with the guest list locked, so no reply follows the closing or replacement of its link.
func (s *Service) applyReply(tx *gorm.DB, eventID uuid.UUID, request ReplyRequest, reply guests.LinkReply) (guests.Guest, error) {
	list, err := s.Guests.LockList(tx, eventID)
	if err != nil {
		return guests.Guest{}, err
	}
	terms, err := s.getTerms(tx, request.Token)
	if err != nil {
		return guests.Guest{}, err
	}
	if closure := terms.findClosure(); closure != nil {
		return guests.Guest{}, apperror.Conflict(string(closure.Code), closure.Reason+".")
	}
	reply.LinkID, reply.NeedsApproval, reply.NeedsTicket = terms.Link.ID, terms.NeedsApproval(), terms.NeedsTicket
	reply.Details.GroupName, reply.Details.MaxPartySize = terms.Link.GroupName, terms.Link.MaxPartySize
	var answers api.Answers
	if reply.Rsvp == api.RsvpAccepted {
		if answers, err = questions.ParseReplyAnswers(tx, eventID, request.Input.Answers); err != nil {
			return guests.Guest{}, err
		}
	}
	guest, err := list.RecordLinkReply(reply)
	if err != nil {
		return guests.Guest{}, err
	}
	if guest, err = list.SaveAnswers(guest, answers); err != nil {
		return guests.Guest{}, err
	}
	return guest, s.sendPersonalLink(tx, terms.Event, guest, request.ClientAddress)
}

func loadRepliedGuest(tx *gorm.DB, replyID uuid.UUID) (guests.Guest, error) {
	reply, err := database.TakeRow[inviteLinkReply](tx.Where("id = ?", replyID), "reply")
	if err != nil {
		return guests.Guest{}, err
	}
	return guests.GetGuestByToken(tx, reply.InviteToken)
}
