package guests

import (
	"strings"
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
	if len(stateByGuestID) == 0 {
		return nil
	}
	version, err := l.reserveVersions(len(stateByGuestID))
	if err != nil {
		return err
	}
	var rows []string
	var values []any
	for guestID, state := range stateByGuestID {
		version++
		rows = append(rows, "(?::uuid, ?::timestamptz, ?::uuid, ?::integer, ?::bigint)")
		values = append(values, guestID.String(), state.CheckedInAt, state.CheckedInBy, state.AdmittedCount, version)
	}
	return l.tx.Exec(`
		UPDATE guests
		SET checked_in_at = state.checked_in_at, checked_in_by = state.checked_in_by,
		    admitted_count = state.admitted_count, version = state.version
		FROM (VALUES `+strings.Join(rows, ", ")+`) AS state (id, checked_in_at, checked_in_by, admitted_count, version)
		WHERE guests.id = state.id AND guests.event_id = ?`, append(values, l.eventID)...).Error
}
