package checkins_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func (f gateFixture) sendReport(report api.DeviceReport) {
	batch := f.checker.BuildScanBatch(f.Event)
	batch.Report = &report
	f.checker.Post(syncPath, batch).RequireSuccess()
}

func (f gateFixture) listDevices() []api.ScannerDevice {
	return apiclient.Decode[api.ScannerDevicePage](f.Host.Get(f.BuildPath("/scanner-devices"))).Items
}

func (f gateFixture) listConflicts() []api.ScanConflict {
	return apiclient.Decode[api.ScanConflictPage](f.Host.Get(f.BuildPath("/scan-conflicts"))).Items
}

func TestHostSeesTheLatestReportOfADevice(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.uploadScans(f.buildScan(0))
	f.Clock.Advance(time.Hour)
	sentAt := f.Clock.Now().Truncate(time.Second)

	f.sendReport(api.DeviceReport{IsScannerOpen: true, QueuedCount: 4, OldestQueuedAt: &f.startTime})

	devices := f.listDevices()
	require.Len(t, devices, 1)
	assert.Equal(t, "Musa Garba", devices[0].CheckerName)
	assert.True(t, devices[0].IsScannerOpen)
	assert.Equal(t, 4, devices[0].QueuedCount)
	assert.WithinDuration(t, f.startTime, *devices[0].OldestQueuedAt, 0)
	assert.WithinRange(t, devices[0].LastContactAt, sentAt, f.Clock.Now())
}

func TestDeviceScanCountIgnoresReplays(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	scan := f.buildScan(0)

	f.uploadScans(scan)
	f.uploadScans(scan)

	assert.Equal(t, 1, f.listDevices()[0].ScanCount)
}

func TestDeviceScanCountOmitsUndoneScans(t *testing.T) {
	t.Parallel()
	f := startGate(t)

	f.uploadScans(buildUndo(f.buildScan(0)), f.buildScan(1))

	assert.Equal(t, 1, f.listDevices()[0].ScanCount)
}

func TestRemovedCheckersScannerCountsAsClosed(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.removeChecker()

	f.sendReport(api.DeviceReport{IsScannerOpen: true})

	assert.False(t, f.listDevices()[0].IsScannerOpen)
}

func TestPassAdmittedAtTwoGatesIsAConflict(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.Host.UploadScans(f.Event, f.buildScan(5))
	f.uploadScans(f.buildScan(0))

	conflicts := f.listConflicts()

	require.Len(t, conflicts, 1)
	assert.Equal(t, "Chiamaka Nwosu", conflicts[0].GuestName)
	assert.Equal(t, api.ScanConflictKindAdmittedTwice, conflicts[0].Kind)
	require.Len(t, conflicts[0].Scans, 2)
	assert.Equal(t, "Musa Garba", conflicts[0].Scans[0].CheckerName)
}

func TestPassAdmittedAfterRevocationIsAConflict(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.Host.Delete(apiclient.BuildGuestPath(f.guest)).RequireSuccess()
	f.uploadScans(f.buildScan(0))

	conflicts := f.listConflicts()

	require.Len(t, conflicts, 1)
	assert.Equal(t, api.ScanConflictKindAdmittedAfterRevocation, conflicts[0].Kind)
}

func TestPartyAdmittedInPartsIsNoConflict(t *testing.T) {
	t.Parallel()
	f := startGate(t)

	f.uploadScans(f.buildPartialScan(0, 1), f.buildPartialScan(5, 2))

	assert.Empty(t, f.listConflicts())
}

func TestUndoResolvesAConflict(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	first := f.buildScan(0)
	f.uploadScans(first, f.buildScan(5))

	f.uploadScans(buildUndo(first))

	assert.Empty(t, f.listConflicts())
}

func TestCheckerCannotSeeDevicesOrConflicts(t *testing.T) {
	t.Parallel()
	f := startGate(t)

	f.checker.Get(f.BuildPath("/scanner-devices")).RequireError(http.StatusForbidden)
	f.checker.Get(f.BuildPath("/scan-conflicts")).RequireError(http.StatusForbidden)
}
