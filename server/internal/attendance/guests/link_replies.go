package guests

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/text"
)

// maxLinkGuestsPerContact is room for a family that shares one phone.
const maxLinkGuestsPerContact = 10

// ErrContactListed refuses an unverified LinkReply whose contact a guest already has.
var ErrContactListed = &apperror.Error{
	Kind: apperror.KindForbidden, Code: "verification_required",
	Message: "This contact is already on the guest list. Confirm with a code that it’s yours.",
}

// LinkReply is a reply through an invite link, with the terms that the link gives a new guest.
type LinkReply struct {
	LinkID uuid.UUID
	// Details is normalized. It has one contact, and the link's group and party limit.
	Details Details
	// PreviousInviteToken is the personal link that the sender received for an earlier reply, or empty.
	PreviousInviteToken string
	// Rsvp is accepted or declined.
	Rsvp            api.Rsvp
	SubEventReplies api.SubEventReplies
	// PartySize is nil to keep a listed guest's party, or for a new party of one.
	PartySize         *int
	IsContactVerified bool
	NeedsApproval     bool
	NeedsTicket       bool
}

// RecordLinkReply updates the guest with the reply's name and contact, or else adds one.
func (l LockedList) RecordLinkReply(reply LinkReply) (Guest, error) {
	var entries []Guest
	err := l.selectGuests().Scopes(filterByContact(text.ToOptional(reply.Details.Phone), text.ToOptional(reply.Details.Email))).
		Order("created_at, id").Find(&entries).Error
	if err != nil {
		return Guest{}, fmt.Errorf("find guests of event %s by contact: %w", l.eventID, err)
	}
	if len(entries) > 0 && !reply.IsContactVerified {
		return Guest{}, ErrContactListed
	}
	for _, entry := range entries {
		if !entry.IsVoided() && entry.GetDetails().isDuplicateOf(reply.Details) {
			return l.updateLinkGuest(entry, reply)
		}
	}
	linkEntries := slices.DeleteFunc(entries, func(entry Guest) bool { return entry.InviteLinkID == nil })
	if len(linkEntries) >= maxLinkGuestsPerContact {
		return Guest{}, apperror.Conflict("contact_limit", fmt.Sprintf("One phone number or email can reply for at most %d guests.", maxLinkGuestsPerContact))
	}
	return l.addLinkGuest(reply)
}

func (l LockedList) addLinkGuest(reply LinkReply) (Guest, error) {
	guest := newInvitedGuest(reply.Details)
	guest.InviteLinkID, guest.IsSelfRegistered, guest.IsContactUnverified = &reply.LinkID, true, !reply.IsContactVerified
	guest.NeedsApproval, guest.NeedsTicket = reply.NeedsApproval, reply.NeedsTicket
	guest, err := l.applyLinkReply(guest, reply)
	if err != nil {
		return Guest{}, err
	}
	if guest.NeedsTicket { // A ticket admits one person.
		guest.PartySize, guest.MaxPartySize = 1, 1
	}
	if err := l.checkLinkSeats(guest); err != nil {
		return Guest{}, err
	}
	return l.addGuest(guest)
}

// updateLinkGuest applies a verified reply to guest, who keeps their own terms: party limit, group, link and approval.
func (l LockedList) updateLinkGuest(guest Guest, reply LinkReply) (Guest, error) {
	guest, err := l.verifyContact(guest, reply.PreviousInviteToken)
	if err != nil {
		return Guest{}, err
	}
	switch {
	case guest.Rsvp == api.RsvpRejected:
		return guest, nil
	case guest.Rsvp == api.RsvpPendingRequest, guest.NeedsTicket:
		guest.NeedsApproval = !guest.HasInvitation()
		if guest, err = l.applyLinkReply(guest, reply); err != nil {
			return Guest{}, err
		}
		return guest, l.saveGuest(guest)
	default:
		return l.RecordReplies(guest.ID, reply.Rsvp, reply.PartySize, reply.SubEventReplies)
	}
}

func (l LockedList) applyLinkReply(guest Guest, reply LinkReply) (Guest, error) {
	guest, rsvp, err := l.applySubEventReplies(guest, reply.Rsvp, reply.SubEventReplies)
	if err != nil {
		return Guest{}, err
	}
	return l.applyReply(guest, guest.resolveOwnReply(rsvp), reply.PartySize)
}

// resolveOwnReply returns the state that rsvp leads to. Anything but a decline waits for the approval and the ticket that the guest needs.
func (g Guest) resolveOwnReply(rsvp api.Rsvp) api.Rsvp {
	switch {
	case rsvp == api.RsvpDeclined:
		return rsvp
	case g.NeedsApproval:
		return api.RsvpPendingRequest
	case g.NeedsTicket:
		return api.RsvpInvited
	default:
		return rsvp
	}
}
