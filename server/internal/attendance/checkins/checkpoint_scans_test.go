package checkins_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

var forFamily = apiclient.JSON{"groupNames": []string{"Family"}}

func (f gateFixture) buildScanAt(checkpointID uuid.UUID, minute int) api.ScanUpload {
	return apiclient.BuildCheckpointScan(f.guest, checkpointID, f.startTime.Add(time.Duration(minute)*time.Minute))
}

func (f gateFixture) scanAt(checkpointID uuid.UUID, minute int) api.ScanUploadResult {
	return f.uploadScans(f.buildScanAt(checkpointID, minute))[0]
}

func TestOnePassIsAdmittedAtEachCheckpoint(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	engagement, food := f.Host.CreateSubEvent(f.Event, nil), f.Host.CreateCheckpoint(f.Event, nil)

	results := f.uploadScans(f.buildScanAt(engagement.CheckpointID, 0), f.buildScan(1), f.buildScanAt(food.ID, 2))

	assert.Equal(t, []api.ScanStatus{"checked_in", "checked_in", "checked_in"}, listStatuses(results))
	assert.Empty(t, f.listConflicts())
}

func TestScanWithoutACheckpointBelongsToTheOriginalEntry(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.Host.CreateSubEvent(f.Event, nil)
	f.uploadScans(f.buildScan(0))

	assert.Equal(t, api.ScanStatusDuplicate, f.scanAt(f.Event.ID, 1).Status)
}

func TestDuplicateHasTheFirstTimeOfItsCheckpoint(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	food := f.Host.CreateCheckpoint(f.Event, nil)
	first := f.buildScanAt(food.ID, 10)
	f.uploadScans(f.buildScan(0), first)

	assert.Equal(t, &first.ScannedAt, f.scanAt(food.ID, 20).CheckedInAt)
}

func TestFoodChecksNobodyIn(t *testing.T) {
	t.Parallel()
	f := startGate(t)

	f.scanAt(f.Host.CreateCheckpoint(f.Event, nil).ID, 0)

	assert.Nil(t, f.reloadGuest().CheckedInAt)
	assert.Empty(t, f.Host.ListGuests(f.Event, "filter=checked_in"))
}

func TestCheckInIsTheFirstEntryWithTheLargestParty(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	first := f.buildScanAt(f.Host.CreateSubEvent(f.Event, nil).ID, 0)
	first.AdmittedCount = new(1)

	f.uploadScans(f.buildPartialScan(30, 2))
	f.uploadScans(first)

	actual := f.reloadGuest()
	assert.Equal(t, []any{&first.ScannedAt, 2}, []any{actual.CheckedInAt, actual.AdmittedCount})
}

func TestUndoingTheFirstEntryLeavesTheNext(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	first, second := f.buildScanAt(f.Host.CreateSubEvent(f.Event, nil).ID, 0), f.buildScan(30)
	f.uploadScans(first, second)

	f.uploadScans(buildUndo(first))

	assert.Equal(t, &second.ScannedAt, f.reloadGuest().CheckedInAt)
}

func TestUndoNeedsNoCheckpoint(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	food := f.Host.CreateCheckpoint(f.Event, nil)
	scan := f.buildScanAt(food.ID, 0)
	f.uploadScans(scan)

	scan.CheckpointID = nil
	f.uploadScans(buildUndo(scan))

	assert.Equal(t, api.ScanStatusCheckedIn, f.scanAt(food.ID, 1).Status)
}

func TestCheckpointOfAnotherEventIsInvalid(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	foreign := f.Host.CreateCheckpoint(f.Host.CreatePublishedEvent(nil), nil)

	assert.Equal(t, api.ScanStatusInvalid, f.scanAt(foreign.ID, 0).Status)
}

func TestQueuedScanOfARemovedCheckpointCounts(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	food := f.Host.CreateCheckpoint(f.Event, nil)
	f.Host.Delete(apiclient.BuildCheckpointPath(f.Event, food.ID)).RequireSuccess()

	assert.Equal(t, api.ScanStatusCheckedIn, f.scanAt(food.ID, 0).Status)
}

func TestQueuedScanOfTheRemovedOriginalSubEventChecksIn(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.Host.CreateSubEvent(f.Event, nil)
	f.Host.Delete(apiclient.BuildSubEventPath(f.Event, f.Event.ID)).RequireSuccess()

	f.uploadScans(f.buildScan(0))

	assert.Equal(t, &f.startTime, f.reloadGuest().CheckedInAt)
}

func TestUninvitedGuestIsFlaggedAndNotCheckedIn(t *testing.T) {
	t.Parallel()
	f := startGate(t)

	result := f.scanAt(f.Host.CreateSubEvent(f.Event, forFamily).ID, 0)

	assert.Equal(t, api.ScanStatusNotEligible, result.Status)
	assert.Nil(t, f.reloadGuest().CheckedInAt)
	assert.Equal(t, api.ScanConflictKindAdmittedWithoutEligibility, f.listConflicts()[0].Kind)
}

func TestIneligibleScanCountsOnceTheGuestIsInvited(t *testing.T) {
	t.Parallel()
	for name, inviteGuest := range map[string]func(f gateFixture, subEventID uuid.UUID){
		"by group": func(f gateFixture, _ uuid.UUID) { f.Host.UpdateGuest(f.guest, apiclient.JSON{"groupName": "Family"}) },
		"by name": func(f gateFixture, subEventID uuid.UUID) {
			f.Host.SetSubEventGuests(f.Event, subEventID, true, f.guest)
		},
		"with everyone": func(f gateFixture, subEventID uuid.UUID) {
			f.Host.UpdateSubEvent(f.Event, subEventID, apiclient.JSON{"isForEveryone": true})
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startGate(t)
			engagement := f.Host.CreateSubEvent(f.Event, forFamily)
			f.scanAt(engagement.ID, 0)

			inviteGuest(f, engagement.ID)

			assert.Equal(t, &f.startTime, f.reloadGuest().CheckedInAt)
		})
	}
}

func TestOpeningACheckpointResolvesItsIneligibleScans(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	food := f.Host.CreateCheckpoint(f.Event, forFamily)
	f.scanAt(food.ID, 0)

	patchCheckpoint(f.EventFixture, food.ID, apiclient.JSON{"name": "Dinner"}).RequireSuccess()
	assert.Len(t, f.listConflicts(), 1)

	patchCheckpoint(f.EventFixture, food.ID, apiclient.JSON{"isForEveryone": true}).RequireSuccess()
	assert.Empty(t, f.listConflicts())
}

func TestConflictNamesItsCheckpointAndHasOnlyItsScans(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	souvenir := f.Host.CreateCheckpoint(f.Event, apiclient.JSON{"name": "Souvenir", "kind": "per_party"})
	first, second := f.buildScanAt(souvenir.ID, 1), f.buildScanAt(souvenir.ID, 2)
	first.AdmittedCount, second.AdmittedCount = new(1), new(1)
	f.uploadScans(f.buildScan(0), first, second)

	conflicts := f.listConflicts()

	require.Len(t, conflicts, 1)
	assert.Equal(t, new("Souvenir"), conflicts[0].CheckpointName)
	assert.Len(t, conflicts[0].Scans, 2)
}

func TestReturnToALoungeIsNoConflict(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	lounge := f.Host.CreateCheckpoint(f.Event, apiclient.JSON{"name": "Lounge", "kind": "re_entry"})

	f.uploadScans(f.buildScan(0), f.buildScan(1), f.buildScanAt(lounge.ID, 2), f.buildScanAt(lounge.ID, 3))

	conflicts := f.listConflicts()
	require.Len(t, conflicts, 1)
	assert.Equal(t, new("Entry"), conflicts[0].CheckpointName)
}

func TestDeviceNamesTheCheckpointOfItsLastScanOrReport(t *testing.T) {
	t.Parallel()
	f := startGate(t)

	f.scanAt(f.Host.CreateCheckpoint(f.Event, nil).ID, 0)
	assert.Equal(t, new("Food"), f.listDevices()[0].CheckpointName)

	f.sendReport(api.DeviceReport{IsScannerOpen: true, CheckpointID: &f.Event.ID})
	assert.Equal(t, new("Entry"), f.listDevices()[0].CheckpointName)
}

func TestOnlyCheckpointIsNotNamed(t *testing.T) {
	t.Parallel()
	f := startGate(t)

	f.uploadScans(f.buildScan(0))

	assert.Nil(t, f.listDevices()[0].CheckpointName)
}

func TestScanAtACheckpointReachesOtherGatesAsADelta(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	food := f.Host.CreateCheckpoint(f.Event, nil)
	version := f.checker.GetScannerList(f.Event, 0).Version

	f.scanAt(food.ID, 0)

	assert.Equal(t, &food.ID, f.checker.GetScannerList(f.Event, version).Guests[0].Scans[0].CheckpointID)
}

func TestNewAudiencesReachGatesWithoutAnyGuest(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	version := f.checker.GetScannerList(f.Event, 0).Version
	f.Host.CreateSubEvent(f.Event, forFamily)
	food := f.Host.CreateCheckpoint(f.Event, forFamily)

	delta := f.checker.GetScannerList(f.Event, version)

	assert.Empty(t, delta.Guests)
	assert.Equal(t, []string{"Family"}, delta.SubEvents[0].GroupNames)
	assert.Contains(t, delta.Checkpoints, food)
}

func TestScannerListHasWhatDecidesAGuestsEligibility(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	engagement := f.Host.CreateSubEvent(f.Event, forFamily)
	f.Host.SetSubEventGuests(f.Event, engagement.ID, true, f.guest)
	f.Host.UpdateGuest(f.guest, apiclient.JSON{"groupName": "Choir", "subEventReplies": apiclient.JSON{engagement.ID.String(): "declined"}})

	actual := f.checker.GetScannerList(f.Event, 0).Guests[0]

	assert.Equal(t, new("Choir"), actual.GroupName)
	assert.Equal(t, api.SubEventInvitations{engagement.ID.String(): true}, actual.SubEventInvitations)
	assert.Equal(t, []uuid.UUID{engagement.ID}, actual.DeclinedSubEventIds)
}

func TestExportHasAColumnForEachFurtherCheckpoint(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.scanAt(f.Host.CreateCheckpoint(f.Event, nil).ID, 0)
	f.Host.CreateCheckpoint(f.Event, apiclient.JSON{"name": "Souvenir", "kind": "per_party"})

	header, row, _ := strings.Cut(string(f.Host.Get(f.BuildPath("/guests/export")).RequireSuccess().Body), "\n")

	assert.Contains(t, header, "Guest ID,Scanned: Food,Scanned: Souvenir")
	assert.Contains(t, row, f.guest.ID.String()+",3,0")
}

func TestImportIgnoresTheCheckpointColumnsOfAnExport(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.Host.CreateSubEvent(f.Event, nil)
	f.scanAt(f.Host.CreateCheckpoint(f.Event, apiclient.JSON{"name": "Kids"}).ID, 0)

	result := f.Host.ImportGuests(f.Event, string(f.Host.Get(f.BuildPath("/guests/export")).RequireSuccess().Body))

	assert.Zero(t, result.CreatedCount+result.UpdatedCount)
}
