package guests

import (
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/text"
)

// InviteState is the progress of a guest's latest invitation.
type InviteState struct {
	Status  api.InviteStatus
	Channel api.InviteChannel
	// Error tells the host why the invitation failed.
	Error string
}

func (s InviteState) toColumns(now time.Time) map[string]any {
	columns := map[string]any{
		"invite_status":  s.Status,
		"invite_channel": text.ToOptional(string(s.Channel)),
		"invite_error":   text.ToOptional(s.Error),
	}
	if s.Status == api.InviteStatusSent {
		columns["invite_sent_at"] = now
	}
	return columns
}

// SetInviteState records state on each of guestIDs.
func (l LockedList) SetInviteState(guestIDs []uuid.UUID, state InviteState) error {
	_, err := l.updateGuests(guestIDs, state.toColumns(l.now))
	return err
}

// EndQueuedInvitation records state, unless the host has meanwhile invited the guest on WhatsApp.
func (l LockedList) EndQueuedInvitation(guestID uuid.UUID, state InviteState) error {
	_, err := l.updateGuests([]uuid.UUID{guestID}, state.toColumns(l.now), "invite_status = 'queued'")
	return err
}

// MarkUnreachable records why guestIDs are still not invited. An earlier invitation's outcome stands.
func (l LockedList) MarkUnreachable(guestIDs []uuid.UUID, cause string) error {
	_, err := l.updateGuests(guestIDs, map[string]any{"invite_error": cause}, "invite_status = 'not_sent'")
	return err
}
