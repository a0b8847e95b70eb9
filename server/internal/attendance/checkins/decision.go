package checkins

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
)

// admissionRequest is everything that decides a scan.
type admissionRequest struct {
	// guest is nil when the pass or the checkpoint is not one of the event's.
	guest       *guests.Guest
	checkpoint  Checkpoint
	isEventOpen bool
	scannedAt   time.Time
	// admittedCount is what the checkpoint has already admitted on this pass.
	admittedCount int
	enteringCount int
}

// decideScan has a twin of the same name in the app. testdata/scan-decisions.json tests both.
func decideScan(request admissionRequest) api.ScanStatus {
	switch {
	case request.guest == nil:
		return api.ScanStatusInvalid
	case !request.isEventOpen, !wasValidSince(*request.guest, request.scannedAt):
		return api.ScanStatusRevoked
	case !wasEligibleSince(*request.guest, request.checkpoint, request.scannedAt):
		return api.ScanStatusNotEligible
	case isDuplicate(request):
		return api.ScanStatusDuplicate
	default:
		return api.ScanStatusCheckedIn
	}
}

// wasValidSince reports whether the pass was valid at scannedAt or at any later time.
// A removed guest is in no list or count, so their scan is revoked, which shows it to the host.
func wasValidSince(guest guests.Guest, scannedAt time.Time) bool {
	return guest.RemovedAt == nil && (guest.IsAdmissible() || guest.WasAdmissibleAfter(scannedAt))
}

// wasEligibleSince reports whether checkpoint was for guest at scannedAt or at any later time.
// A time before the guest's creation comes from a wrong clock, and proves nothing.
func wasEligibleSince(guest guests.Guest, checkpoint Checkpoint, scannedAt time.Time) bool {
	if scannedAt.Before(guest.CreatedAt) {
		return isEligible(guest, checkpoint)
	}
	checkpoint.Audience = checkpoint.Audience.MergeHistorySince(scannedAt)
	checkpoint.subEvent.Audience = checkpoint.subEvent.MergeHistorySince(scannedAt)
	return slices.ContainsFunc(guest.ListStatesSince(scannedAt), func(state guests.Guest) bool { return isEligible(state, checkpoint) })
}

func isEligible(guest guests.Guest, checkpoint Checkpoint) bool {
	return guest.IsInvitedTo(checkpoint.subEvent) && !hasDeclinedSubEvent(guest, checkpoint.SubEventID) &&
		checkpoint.Audience.Includes(guest.GroupName, guest.TicketTierID)
}

// hasDeclinedSubEvent leaves a decline of the whole event to wasValidSince.
func hasDeclinedSubEvent(guest guests.Guest, subEventID uuid.UUID) bool {
	return guest.Rsvp != api.RsvpDeclined && guest.GetReplyTo(subEventID) == api.RsvpDeclined
}

func isDuplicate(request admissionRequest) bool {
	kind := request.checkpoint.Kind
	if request.admittedCount == 0 || kind == api.CheckpointKindReEntry {
		return false
	}
	return kind == api.CheckpointKindPerParty || request.admittedCount+request.enteringCount > request.guest.GetPassSize()
}
