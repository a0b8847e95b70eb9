package invitations

import (
	"context"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/questions"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/text"
)

// Invitation is an event as one of its guests sees it.
type Invitation struct {
	// Event is narrowed to the sub-events that Guest may see.
	Event     events.Event
	Guest     guests.Guest
	Questions []api.Question
	// HostName is empty in lists.
	HostName string
	// Updates, Links and RefundStatus are nil in lists.
	Updates      []api.HostUpdate
	Links        *api.EventLinks
	RefundStatus *api.RefundStatus
}

// GetState decides what the app and the web page show. The first matching case wins.
func (i Invitation) GetState() api.InvitationState {
	switch {
	case i.Event.IsCancelled():
		return api.InvitationStateCancelled
	case i.Guest.IsVoided():
		return api.InvitationStateRefunded
	case i.Guest.Rsvp == api.RsvpRejected:
		return api.InvitationStateRejected
	case !i.Event.Allows(api.EventActionReply):
		return api.InvitationStateEnded
	case i.Guest.Rsvp == api.RsvpPendingRequest:
		return api.InvitationStateAwaitingApproval
	case i.Guest.NeedsTicket && i.Guest.Rsvp != api.RsvpDeclined:
		return api.InvitationStateAwaitingTicket
	case i.Guest.Rsvp == api.RsvpInvited, i.Guest.IsRefunded:
		return api.InvitationStateInvited
	case i.Guest.Rsvp == api.RsvpDeclined:
		return api.InvitationStateDeclined
	case i.Guest.IsCheckedInNow(i.Event):
		return api.InvitationStateCheckedIn
	default:
		return api.InvitationStateGoing
	}
}

// HasPass reports whether the guest has a pass to show at the gate.
func (i Invitation) HasPass() bool {
	return i.Guest.HasPass() && i.Event.Allows(api.EventActionScan)
}

// IsRefundAwaitingFunds reports whether the host's wallet has yet to cover the refund of the guest's ticket.
func (i Invitation) IsRefundAwaitingFunds() bool {
	return i.RefundStatus != nil && *i.RefundStatus == api.RefundStatusAwaitingFunds
}

// GetInvitation returns the invitation of a personal link.
func (s *Service) GetInvitation(ctx context.Context, token string) (Invitation, error) {
	db := s.DB.WithContext(ctx)
	guest, err := guests.GetGuestByToken(db, token)
	if err != nil {
		return Invitation{}, err
	}
	event, err := s.Events.GetEvent(db, guest.EventID)
	if err != nil {
		return Invitation{}, err
	}
	event = guests.NarrowEvent(event, guest)
	if !event.IsVisibleTo(event.GetAttendeeRole(guest.HasInvitation())) {
		// A request that was not approved gives no access to an event that has since become private.
		if guest.InviteLinkID == nil {
			return Invitation{}, apperror.NotFound("invitation")
		}
		// An invite link has shown the event already, but a rejected guest must not follow it to a new venue.
		if guest.Rsvp == api.RsvpRejected {
			event = event.Narrow(func(events.SubEvent) bool { return false })
			event.Venue = ""
		}
	}
	return s.buildInvitation(db, event, guest)
}

func (s *Service) buildInvitation(db *gorm.DB, event events.Event, guest guests.Guest) (Invitation, error) {
	if err := checkins.LoadCheckIns(db, &guest); err != nil {
		return Invitation{}, err
	}
	links, err := s.FindLinks(db, event)
	if err != nil {
		return Invitation{}, err
	}
	links.HasTickets = links.HasTickets && guest.IsApproved()
	links.HasShop = links.HasShop && guest.IsApproved()
	links.HasBoard = (links.HasSpray || links.HasGifts) && guest.HasPass()
	hostName, err := events.FindHostName(db, event)
	if err != nil {
		return Invitation{}, err
	}
	asked, err := questions.ListAsked(db, event.ID)
	if err != nil {
		return Invitation{}, err
	}
	updates, err := s.ListUpdates(db, event, guest)
	if err != nil {
		return Invitation{}, err
	}
	refundStatus, err := findRefundStatus(db, guest)
	return Invitation{Event: event, Guest: guest, HostName: hostName, Questions: asked, Updates: updates, Links: &links, RefundStatus: refundStatus}, err
}

// findRefundStatus returns nil unless a refund was requested for the guest's ticket.
func findRefundStatus(db *gorm.DB, guest guests.Guest) (status *api.RefundStatus, err error) {
	var refund struct{ Status *api.RefundStatus }
	if guest.IsRefunded {
		err = db.Raw("SELECT refunds.status FROM tickets JOIN refunds ON refunds.id = refund_id WHERE tickets.id = ?", guest.TicketID).
			Scan(&refund).Error
	}
	return refund.Status, err
}

func (s *Service) toResponse(invitation Invitation) api.Invitation {
	role := invitation.Event.GetAttendeeRole(invitation.Guest.HasInvitation())
	event := s.Events.ToResponse(invitation.Event, role)
	event.LivestreamURL = text.ToOptional(invitation.GetLivestreamURL())
	return api.Invitation{
		ID:             invitation.Guest.ID,
		Token:          invitation.Guest.InviteToken,
		State:          invitation.GetState(),
		Event:          event,
		HostName:       text.ToOptional(invitation.HostName),
		PartySizeLimit: new(invitation.GetPartySizeLimit()),
		Guest:          s.ToGuestResponse(invitation.Event, invitation.Guest),
		Questions:      invitation.Questions,
		Updates:        invitation.Updates,
		Links:          invitation.Links,
		RefundStatus:   invitation.RefundStatus,

		CheckedInSubEventIds: invitation.ListCheckedInSubEventIDs(),
	}
}

// ToGuestResponse leaves out the contacts and the host's own notes, because a personal link can be forwarded.
func (s *Service) ToGuestResponse(event events.Event, guest guests.Guest) api.Guest {
	response := s.Guests.ToResponse(event, guest)
	response.Phone, response.Email, response.GroupName, response.InviteError, response.CheckedInBy = nil, nil, "", nil, nil
	response.TableLabel = guest.GetVisibleTableLabel(event)
	if !event.Allows(api.EventActionRecordScans) {
		response.PassCode = nil
	}
	return response
}
