package guests

import (
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
)

// InviteSnapshot is a guest's invitation state before a change that can be undone.
type InviteSnapshot struct {
	Status  api.InviteStatus
	Channel *api.InviteChannel
	Error   *string
	SentAt  *time.Time
}

// GetInviteSnapshot returns what RestoreInviteSnapshot needs.
func (g Guest) GetInviteSnapshot() InviteSnapshot {
	return InviteSnapshot{Status: g.InviteStatus, Channel: g.InviteChannel, Error: g.InviteError, SentAt: g.InviteSentAt}
}

// RestoreInviteSnapshot undoes SetInviteState for guestID.
func (l LockedList) RestoreInviteSnapshot(guestID uuid.UUID, snapshot InviteSnapshot) error {
	_, err := l.updateGuests([]uuid.UUID{guestID}, map[string]any{
		"invite_status": snapshot.Status, "invite_channel": snapshot.Channel, "invite_error": snapshot.Error, "invite_sent_at": snapshot.SentAt,
	})
	return err
}
