package invitations

import (
	"slices"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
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
	case len(i.Event.ListSubEvents()) == 0:
		return 0
	case !i.Event.IsPastReplyBy():
		return i.Guest.MaxPartySize
	case i.Guest.HasPass():
		return i.Guest.PartySize
	default:
		return 0
	}
}

// CanAccept reports whether the reply-by day lets the guest accept one of their sub-events.
func (i Invitation) CanAccept(subEventID uuid.UUID) bool {
	return !i.Event.IsPastReplyBy() || i.Guest.GetReplyTo(subEventID) == api.RsvpAccepted || slices.Contains(i.ListCheckedInSubEventIDs(), subEventID)
}

// ListCheckedInSubEventIDs returns the guest's sub-events that have admitted them, or nil for an event with one.
func (i Invitation) ListCheckedInSubEventIDs() []uuid.UUID {
	if !i.Event.HasSeveralSubEvents() {
		return nil
	}
	subEventIDs := database.MapRows(i.Event.SubEvents, func(subEvent events.SubEvent) uuid.UUID { return subEvent.ID })
	return slices.DeleteFunc(subEventIDs, func(subEventID uuid.UUID) bool { return !i.Guest.IsCheckedInAt(subEventID) })
}
