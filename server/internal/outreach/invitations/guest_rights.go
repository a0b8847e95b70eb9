package invitations

import (
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/optional"
)

// GetLivestreamURL returns the livestream link for an accepted guest, and otherwise "".
// It outlasts the event, because most streams stay up as a recording.
func (i Invitation) GetLivestreamURL() string {
	if !i.Guest.HasPass() || i.Event.IsCancelled() {
		return ""
	}
	return i.Event.LivestreamURL
}

// GetPartySizeLimit returns the largest party with which the guest can accept now, which is 0 when they cannot.
func (i Invitation) GetPartySizeLimit() int {
	switch {
	case !i.Event.IsPastReplyBy():
		return i.Guest.MaxPartySize
	case i.Guest.HasPass():
		return i.Guest.PartySize
	default:
		return 0
	}
}

// checkReplyBy refuses a reply that adds people after the reply-by day. The caller holds the list's lock.
func checkReplyBy(tx *gorm.DB, invitation Invitation, input api.ReplyInput) (err error) {
	if input.Rsvp != api.RsvpAccepted || !invitation.Event.IsPastReplyBy() {
		return nil
	}
	if invitation.Guest, err = guests.GetGuest(tx, invitation.Event.ID, invitation.Guest.ID); err != nil {
		return err
	}
	if optional.GetOr(input.PartySize, invitation.Guest.PartySize) <= invitation.GetPartySizeLimit() {
		return nil
	}
	return invitation.Event.CheckRepliesOpen()
}
