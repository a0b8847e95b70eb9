package guests

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/text"
)

// A reply or a check-in shows that the guest knows of the event, whatever became of their invitation.
const (
	hasNoReplySQL = "guests.rsvp = 'invited' AND " + isNotCheckedInSQL
	// IsUnsentSQL holds for a guest who still needs an invitation.
	IsUnsentSQL = "guests.invite_status IN ('not_sent', 'failed') AND " + hasNoReplySQL
	// HasFailedInvitationSQL holds for those among them whose last invitation failed.
	HasFailedInvitationSQL = "guests.invite_status = 'failed' AND " + hasNoReplySQL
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
