package guests

import (
	"encoding/json"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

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

// CheckInState is what a guest's scans add up to. Its zero value is "not checked in".
type CheckInState struct {
	CheckedInAt   *time.Time
	CheckedInBy   *uuid.UUID
	AdmittedCount int
}

// SetInviteState records state on each of guestIDs.
func (l LockedList) SetInviteState(guestIDs []uuid.UUID, state InviteState) error {
	columns := map[string]any{
		"invite_status":  state.Status,
		"invite_channel": text.ToOptional(string(state.Channel)),
		"invite_error":   text.ToOptional(state.Error),
	}
	if state.Status == api.InviteStatusSent {
		columns["invite_sent_at"] = l.now
	}
	_, err := l.updateGuests(guestIDs, columns)
	return err
}

// SetCheckInStates stores each guest's state, also for a removed guest.
func (l LockedList) SetCheckInStates(stateByGuestID map[uuid.UUID]CheckInState) error {
	encoded, err := json.Marshal(stateByGuestID)
	if err != nil {
		return err
	}
	states := string(encoded)
	_, err = l.updateGuests(slices.Collect(maps.Keys(stateByGuestID)), map[string]any{
		"checked_in_at":  gorm.Expr("(?::jsonb -> id::text ->> 'CheckedInAt')::timestamptz", states),
		"checked_in_by":  gorm.Expr("(?::jsonb -> id::text ->> 'CheckedInBy')::uuid", states),
		"admitted_count": gorm.Expr("(?::jsonb -> id::text ->> 'AdmittedCount')::integer", states),
	})
	return err
}
