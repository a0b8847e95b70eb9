package guests

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/apperror"
)

var errAlreadyCheckedIn = apperror.Conflict("already_checked_in", "You’re already checked in.")

// AttendanceRequest is a signed-in user's request to attend a public event.
type AttendanceRequest struct {
	User auth.User
	// PartySize defaults to 1.
	PartySize     int
	NeedsApproval bool
	NeedsTicket   bool
}

// RecordRsvp is RecordReplies with one reply for all of the guest's sub-events.
func (l LockedList) RecordRsvp(guestID uuid.UUID, rsvp api.Rsvp, partySize *int) (Guest, error) {
	return l.RecordReplies(guestID, rsvp, partySize, nil)
}

// RecordReplies records a guest's own reply. rsvp answers the sub-events that replies omits, and a nil partySize
// keeps the current one. No reply bypasses approval or a required ticket.
func (l LockedList) RecordReplies(guestID uuid.UUID, rsvp api.Rsvp, partySize *int, replies api.SubEventReplies) (Guest, error) {
	guest, err := GetGuest(l.tx, l.eventID, guestID)
	if err != nil {
		return Guest{}, err
	}
	if replies, err = l.acceptCheckedInSubEvents(guest, rsvp, replies); err != nil {
		return Guest{}, err
	}
	if guest, rsvp, err = l.applySubEventReplies(guest, rsvp, replies); err != nil {
		return Guest{}, err
	}
	if err := l.checkOwnReply(guest, rsvp); err != nil {
		return Guest{}, err
	}
	if guest, err = l.applyReply(guest, guest.resolveOwnReply(rsvp), partySize); err != nil {
		return Guest{}, err
	}
	if guest.HasValidTicket() && !guest.IsSelfRegistered {
		guest.KeepsPassAfterRefund = true
	}
	return guest, l.saveGuest(guest)
}

// RequestAttendance returns the user's guest, and creates it on a first request.
// Repeating a request changes nothing, except that a user who holds an invitation accepts it.
func (l LockedList) RequestAttendance(request AttendanceRequest) (Guest, error) {
	var existing Guest
	result := l.selectGuests().Scopes(FilterByUser(request.User)).Where("NOT " + IsVoidedSQL).
		Order("rsvp = 'accepted' DESC, rsvp = 'rejected' DESC, created_at").Limit(1).Find(&existing)
	switch {
	case result.Error != nil:
		return Guest{}, result.Error
	case result.RowsAffected == 0:
		return l.addGuest(l.newRequestingGuest(request))
	case existing.IsContactUnverified:
		return l.verifyContact(existing, "")
	case existing.HasInvitation() && !existing.HasPass() && !existing.NeedsTicket:
		return l.RecordRsvp(existing.ID, api.RsvpAccepted, nil)
	default:
		return existing, nil
	}
}

func (l LockedList) newRequestingGuest(request AttendanceRequest) Guest {
	guest := l.newAcceptedGuest(Details{Name: cmp.Or(request.User.DisplayName, fallbackName), MaxPartySize: max(request.PartySize, 1)})
	guest.Phone, guest.Email = request.User.Phone, request.User.Email
	guest.IsSelfRegistered, guest.NeedsTicket = true, request.NeedsTicket
	switch {
	case request.NeedsApproval:
		guest.Rsvp, guest.RepliedAt = api.RsvpPendingRequest, nil
	case request.NeedsTicket:
		guest.Rsvp, guest.RepliedAt = api.RsvpInvited, nil
	}
	return guest
}

func (l LockedList) checkOwnReply(guest Guest, rsvp api.Rsvp) error {
	switch {
	case rsvp != api.RsvpInvited && rsvp != api.RsvpAccepted && rsvp != api.RsvpDeclined:
		return apperror.InvalidField("rsvp", "Choose to accept or decline.")
	case guest.Rsvp == api.RsvpPendingRequest:
		return apperror.Conflict("approval_pending", "The host hasn’t approved your request yet.")
	case guest.Rsvp == api.RsvpRejected:
		return apperror.Conflict("request_rejected", "The host couldn’t approve your request.")
	case guest.NeedsTicket && guest.Rsvp == api.RsvpInvited && rsvp == api.RsvpAccepted:
		return apperror.Conflict("ticket_required", "You need a ticket to attend this event.")
	case rsvp == api.RsvpAccepted:
		return nil
	}
	err := l.loadCheckIns(l.tx, &guest)
	if guest.CheckedInAt != nil {
		return errAlreadyCheckedIn
	}
	return err
}

// applyReply returns guest with the reply, under the rules that hold for guests and hosts alike.
func (l LockedList) applyReply(guest Guest, rsvp api.Rsvp, partySize *int) (Guest, error) {
	if partySize != nil {
		if *partySize < 1 || *partySize > guest.MaxPartySize {
			return Guest{}, apperror.InvalidField("partySize", fmt.Sprintf("This invitation admits at most %d.", guest.MaxPartySize))
		}
		guest.PartySize = *partySize
	}
	guest.NeedsApproval = guest.NeedsApproval && rsvp == api.RsvpDeclined
	if rsvp == guest.Rsvp {
		return guest, nil
	}
	if guest.IsRefunded && !guest.IsVoided() {
		guest.TicketID, guest.TicketTierName, guest.IsRefunded = nil, nil, false
	}
	if guest.TicketID != nil {
		return Guest{}, apperror.Conflict("ticket_holder", "This pass comes from a ticket, so its reply can’t be changed.")
	}
	guest.Rsvp, guest.RepliedAt = rsvp, &l.now
	if rsvp == api.RsvpInvited {
		guest.RepliedAt = nil
	}
	return guest, nil
}
