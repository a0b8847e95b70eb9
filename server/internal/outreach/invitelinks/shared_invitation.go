package invitelinks

import (
	"context"
	"strings"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/questions"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/sales/tickets"
)

// Terms is what a link and its event ask of a reply.
type Terms struct {
	Link InviteLink
	// Event is narrowed to the sub-events of the link's group.
	Event       events.Event
	NeedsTicket bool
}

// SharedInvitation is an event as anyone with an invite link sees it.
type SharedInvitation struct {
	Terms
	HostName       string
	Questions      []api.Question
	takenSeatCount int
}

// GetSharedInvitation returns the invitation of a link. The token is case-insensitive.
func (s *Service) GetSharedInvitation(ctx context.Context, token string) (SharedInvitation, error) {
	db := s.DB.WithContext(ctx)
	terms, err := s.getTerms(db, token)
	if err != nil {
		return SharedInvitation{}, err
	}
	invitation := SharedInvitation{Terms: terms}
	if terms.Link.SeatLimit != nil {
		seatsByLinkID, err := guests.CountLinkSeats(db, terms.Link.ID)
		if err != nil {
			return SharedInvitation{}, err
		}
		invitation.takenSeatCount = seatsByLinkID[terms.Link.ID].TakenCount
	}
	if invitation.Questions, err = questions.ListAsked(db, terms.Event.ID); err != nil {
		return SharedInvitation{}, err
	}
	invitation.HostName, err = events.FindHostName(db, terms.Event)
	return invitation, err
}

// getPublishedLink returns the link of token and its event. A draft's link is not found.
func (s *Service) getPublishedLink(db *gorm.DB, token string) (InviteLink, events.Event, error) {
	link, err := database.TakeRow[InviteLink](db.Where("token = ?", strings.ToLower(token)), "invitation")
	if err != nil {
		return InviteLink{}, events.Event{}, err
	}
	event, err := s.Events.GetEvent(db, link.EventID)
	if err != nil {
		return InviteLink{}, events.Event{}, err
	}
	if !event.WasPublished() {
		return InviteLink{}, events.Event{}, apperror.NotFound("invitation")
	}
	return link, event, nil
}

func (s *Service) getTerms(db *gorm.DB, token string) (Terms, error) {
	link, event, err := s.getPublishedLink(db, token)
	if err != nil {
		return Terms{}, err
	}
	hasTiers, err := tickets.HasTiers(db, event.ID)
	return Terms{Link: link, Event: event.NarrowForGroup(link.GroupName), NeedsTicket: event.RequireTicket && hasTiers}, err
}

// NeedsApproval reports whether accepting is a request that the host answers.
func (t Terms) NeedsApproval() bool {
	return t.Link.RequireApproval || t.Event.RequireApproval
}

// findClosure returns why the link takes no reply at all, or nil.
func (t Terms) findClosure() *api.Restriction {
	switch {
	case !t.Event.Allows(api.EventActionRequest):
		return t.Event.FindRestriction(api.EventActionRequest)
	case t.Link.IsClosed:
		return &api.Restriction{Code: api.RestrictionCodeLinkClosed, Reason: "The host has closed this link"}
	default:
		return t.Event.FindReplyRestriction()
	}
}

// FindRestriction returns the reason to show in place of the reply form, or nil.
func (i SharedInvitation) FindRestriction() *api.Restriction {
	if closure := i.findClosure(); closure != nil {
		return closure
	}
	if i.GetMaxPartySize() == 0 {
		return &api.Restriction{Code: api.RestrictionCodeLinkFull, Reason: "Every seat on this link is taken"}
	}
	return nil
}

// GetMaxPartySize returns the largest party that a new guest can bring now.
func (i SharedInvitation) GetMaxPartySize() int {
	partySize := i.Link.MaxPartySize
	if i.NeedsTicket {
		partySize = 1
	}
	if i.Link.SeatLimit == nil {
		return partySize
	}
	return min(partySize, max(*i.Link.SeatLimit-i.takenSeatCount, 0))
}
