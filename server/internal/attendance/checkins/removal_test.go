package checkins_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func (f gateFixture) removeSubEvent(subEventID uuid.UUID) {
	f.Host.Delete(apiclient.BuildSubEventPath(f.Event, subEventID)).RequireSuccess()
}

// startWithRemovedOriginal returns the scan with which the original sub-event, "Reception", admitted the guest.
func startWithRemovedOriginal(t *testing.T) (gateFixture, api.ScanUpload) {
	t.Helper()
	f := startGate(t)
	scan := f.buildScan(0)
	f.uploadScans(scan)
	f.Host.CreateSubEvent(f.Event, apiclient.JSON{"originalTitle": "Reception"})
	f.removeSubEvent(f.Event.ID)
	return f, scan
}

func TestEntryOfARemovedSubEventStaysInTheExport(t *testing.T) {
	t.Parallel()
	f, _ := startWithRemovedOriginal(t)

	export := string(f.Host.Get(f.BuildPath("/guests/export")).RequireSuccess().Body)

	assert.Contains(t, export, "Scanned: Entry,Scanned: Reception entry")
	assert.Contains(t, export, f.guest.ID.String()+",0,3")
}

func TestEntryOfARemovedSubEventDoesNotCountAtTheRemainingOne(t *testing.T) {
	t.Parallel()
	f, _ := startWithRemovedOriginal(t)

	report := apiclient.Decode[api.CommandCenter](f.Host.Get(f.BuildPath("/command-center")))

	assert.Zero(t, report.CheckedInCount)
	assert.Equal(t, api.ScanStatusCheckedIn, f.scanAt(*report.SubEventID, 1).Status)
}

func TestEntryOfARemovedSubEventCanBeUndone(t *testing.T) {
	t.Parallel()
	f, scan := startWithRemovedOriginal(t)

	f.uploadScans(buildUndo(scan))

	assert.Nil(t, f.reloadGuest().CheckedInAt)
}

func TestQueuedDuplicateOfARemovedCheckpointIsFlaggedUnderItsName(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)
	f.scanAt(f.foodID, 0)
	f.removeSubEvent(f.engagementID)

	f.scanAt(f.foodID, 1)

	assert.Equal(t, new("Food"), f.listConflicts()[0].CheckpointName)
}

func TestQueuedScanOfARemovedSubEventCountsAfterItsGroupIsRenamed(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)
	scan := f.scanNowAt(f.engagementID)
	f.removeSubEvent(f.engagementID)

	f.Host.Post(f.BuildPath("/guest-groups/rename"), apiclient.JSON{"groupName": "Family", "newName": "Obi family"}).RequireSuccess()

	assert.Equal(t, api.ScanStatusCheckedIn, f.uploadScans(scan)[0].Status)
}
