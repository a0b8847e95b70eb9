package checkins

import (
	"slices"
	"time"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
)

// admissionRequest is everything that decides a scan.
type admissionRequest struct {
	// guest is nil when the pass is not one of the event's.
	guest         *guests.Guest
	isEventOpen   bool
	scannedAt     time.Time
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
	case request.admittedCount > 0 && request.admittedCount+request.enteringCount > request.guest.GetPassSize():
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

// computeCheckIn adds up the scans of one guest. The earliest admission wins.
// Duplicates admit no more than the party, and a party that shrinks keeps the people who are inside.
func computeCheckIn(guest guests.Guest, guestScans []*scan) guests.CheckInState {
	var state guests.CheckInState
	maxCount := max(guest.GetPassSize(), guest.AdmittedCount)
	for _, guestScan := range slices.SortedFunc(slices.Values(guestScans), compareScans) {
		if !guestScan.isAdmission() {
			continue
		}
		if state.CheckedInAt == nil {
			state.CheckedInAt, state.CheckedInBy = new(guestScan.ScannedAt.UTC()), &guestScan.UserID
		}
		state.AdmittedCount += guestScan.AdmittedCount
		maxCount = max(maxCount, min(guestScan.AdmittedCount, guest.MaxPartySize))
	}
	state.AdmittedCount = min(state.AdmittedCount, maxCount)
	return state
}
