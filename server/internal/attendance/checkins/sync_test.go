package checkins_test

import (
	"encoding/hex"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/attendance/guests"
)

func (f gateFixture) buildScanFromSecret(t *testing.T, guestID uuid.UUID) api.ScanUpload {
	t.Helper()
	secret, err := hex.DecodeString(f.checker.GetScannerList(f.Event, 0).EventSecret)
	require.NoError(t, err)
	return api.ScanUpload{ID: uuid.New(), PassCode: guests.BuildPassCode(secret, guestID), ScannedAt: f.startTime}
}

func TestScanChecksInTheWholeParty(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	scan := f.buildScan(0)

	results := f.uploadScans(scan)

	assert.Equal(t, []api.ScanUploadResult{{ID: scan.ID, Status: "checked_in", CheckedInAt: &scan.ScannedAt}}, results)
	guest := f.reloadGuest()
	assert.Equal(t, &scan.ScannedAt, guest.CheckedInAt)
	assert.Equal(t, &f.checker.User.ID, guest.CheckedInBy)
	assert.Equal(t, 3, guest.AdmittedCount)
}

func TestSecondScanIsADuplicateWithTheFirstTime(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	first, second := f.buildScan(0), f.buildScan(5)
	f.uploadScans(first)

	results := f.uploadScans(second)

	assert.Equal(t, []api.ScanUploadResult{{ID: second.ID, Status: "duplicate", CheckedInAt: &first.ScannedAt}}, results)
}

func TestEarliestScanWinsWhenItArrivesLast(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.Host.UploadScans(f.Event, f.buildScan(5))
	earliest := f.buildScan(0)

	f.uploadScans(earliest)

	guest := f.reloadGuest()
	assert.Equal(t, &earliest.ScannedAt, guest.CheckedInAt)
	assert.Equal(t, &f.checker.User.ID, guest.CheckedInBy)
}

func TestEarliestScanOfABatchIsTheCheckIn(t *testing.T) {
	t.Parallel()
	f := startGate(t)

	results := f.uploadScans(f.buildScan(5), f.buildScan(0))

	assert.Equal(t, []api.ScanStatus{"duplicate", "checked_in"}, listStatuses(results))
}

func TestReplayedScanGetsItsFirstStatus(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	scan := f.buildScan(0)
	f.uploadScans(scan)

	results := f.uploadScans(scan, scan)

	assert.Equal(t, []api.ScanStatus{"checked_in", "checked_in"}, listStatuses(results))
	assert.Equal(t, 1, f.CountRows("scans"))
}

func TestConcurrentScansOfOnePassCheckItInOnce(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	statuses := make([]api.ScanStatus, 8)

	var uploads sync.WaitGroup
	for index := range statuses {
		uploads.Go(func() { statuses[index] = f.uploadScans(f.buildScan(index))[0].Status })
	}
	uploads.Wait()

	assert.ElementsMatch(t, append(slices.Repeat([]api.ScanStatus{"duplicate"}, 7), "checked_in"), statuses)
	assert.Equal(t, &f.startTime, f.reloadGuest().CheckedInAt)
}

func TestInvalidScansBlockNoOther(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	other := f.CreateEventFixture()
	otherGuest := other.Host.AddAcceptedGuest(other.Event, apiclient.JSON{"name": "Emeka Obi"})
	scans := []api.ScanUpload{f.buildScanFromSecret(t, otherGuest.ID)}
	for _, code := range []string{"", "\x00", strings.Repeat("x", 5000), f.guest.ID.String() + ".0000000000000000", *otherGuest.PassCode} {
		scans = append(scans, api.ScanUpload{ID: uuid.New(), PassCode: code, ScannedAt: f.startTime})
	}

	results := f.uploadScans(append(scans, f.buildScan(0))...)

	assert.Equal(t, append(slices.Repeat([]api.ScanStatus{"invalid"}, 6), "checked_in"), listStatuses(results))
}

func TestScanOfADeclinedGuestIsRevoked(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.Host.UpdateGuest(f.guest, apiclient.JSON{"rsvp": "declined"})

	results := f.uploadScans(f.buildScan(0))

	assert.Equal(t, api.ScanStatusRevoked, results[0].Status)
	assert.Nil(t, f.reloadGuest().CheckedInAt)
}

func TestScanOfARemovedGuestIsRevoked(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.Host.Delete(apiclient.BuildGuestPath(f.guest)).RequireSuccess()

	assert.Equal(t, api.ScanStatusRevoked, f.uploadScans(f.buildScan(0))[0].Status)
}

func TestGuestWhoHasNotRepliedCanBeAdmitted(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	invited := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Emeka Obi"})

	assert.Equal(t, api.ScanStatusCheckedIn, f.uploadScans(f.buildScanFromSecret(t, invited.ID))[0].Status)
}

func TestFutureScanTimeIsClampedToTheTimeOfReceipt(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	sentAt := f.Clock.Now().Truncate(time.Second)

	results := f.uploadScans(apiclient.BuildScan(f.guest, sentAt.Add(48*time.Hour)))

	assert.WithinRange(t, *results[0].CheckedInAt, sentAt, f.Clock.Now())
}

func TestScanTimeBeforeTheEpochIsAccepted(t *testing.T) {
	t.Parallel()
	f := startGate(t)

	assert.Equal(t, api.ScanStatusCheckedIn, f.uploadScans(apiclient.BuildScan(f.guest, time.Time{}))[0].Status)
}

func TestUploadIsAcceptedAfterTheEventEnds(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.Clock.Advance(72 * time.Hour)

	assert.Equal(t, api.ScanStatusCheckedIn, f.uploadScans(f.buildScan(0))[0].Status)
}

func TestPartyIsAdmittedInPartsUpToItsSize(t *testing.T) {
	t.Parallel()
	f := startGate(t)

	results := f.uploadScans(f.buildPartialScan(0, 1), f.buildPartialScan(1, 2), f.buildPartialScan(2, 1))

	assert.Equal(t, []api.ScanStatus{"checked_in", "checked_in", "duplicate"}, listStatuses(results))
	assert.Equal(t, 3, f.reloadGuest().AdmittedCount)
}

func TestLoweredCountReplacesTheScan(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	original := f.buildScan(0)
	f.uploadScans(original)

	results := f.uploadScans(f.buildPartialScan(0, 2), buildUndo(original))

	assert.Equal(t, api.ScanStatusCheckedIn, results[0].Status)
	assert.Equal(t, 2, f.reloadGuest().AdmittedCount)
}

func TestReplayDoesNotRestoreAnUndoneScan(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	scan := f.buildScan(0)
	f.uploadScans(scan)
	f.uploadScans(buildUndo(scan))

	f.uploadScans(scan)

	assert.Nil(t, f.reloadGuest().CheckedInAt)
}

func TestUndoCanArriveBeforeItsScan(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	scan := f.buildScan(0)
	f.uploadScans(buildUndo(scan))

	f.uploadScans(scan, buildUndo(scan))

	assert.Nil(t, f.reloadGuest().CheckedInAt)
}

func TestUndoMakesTheNextScanTheCheckIn(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	first, second := f.buildScan(0), f.buildScan(5)
	f.uploadScans(first, second)

	f.uploadScans(buildUndo(first))

	assert.Equal(t, &second.ScannedAt, f.reloadGuest().CheckedInAt)
}

func TestCheckerCannotUndoAnotherUsersScan(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	scan := f.buildScan(0)
	f.Host.UploadScans(f.Event, scan)

	f.uploadScans(buildUndo(scan))

	assert.NotNil(t, f.reloadGuest().CheckedInAt)
}

func TestBatchOverTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	scans := slices.Repeat([]api.ScanUpload{f.buildScan(0)}, 1001)

	appError := f.checker.Post(syncPath, f.checker.BuildScanBatch(f.Event, scans...)).RequireError(http.StatusBadRequest)

	assert.Contains(t, appError.Message, "1,000")
	assert.Zero(t, f.CountRows("scans"))
}
