package checkins_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func TestVendorManagerCannotUpload(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	manager := f.CreateStaff(api.StaffRoleVendorManager)

	manager.Post(syncPath, manager.BuildScanBatch(f.Event, f.buildScan(0))).RequireError(http.StatusForbidden)
}

func TestStrangerCannotUpload(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	stranger := f.CreateAccount()

	stranger.Post(syncPath, stranger.BuildScanBatch(f.Event, f.buildScan(0))).RequireError(http.StatusNotFound)
}

func TestRemovedCheckerUploadsAnEarlierScanAndReceivesNoData(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	scan := f.buildScan(0)
	f.removeChecker()
	f.Clock.Advance(23 * time.Hour)

	response := apiclient.Decode[api.ScanBatchResult](f.checker.Post(syncPath, f.checker.BuildScanBatch(f.Event, scan)))

	expected := api.ScanBatchResult{Results: []api.ScanUploadResult{{ID: scan.ID, Status: "checked_in"}}, IsCheckerRemoved: new(true)}
	assert.Equal(t, expected, response)
	assert.Equal(t, &scan.ScannedAt, f.reloadGuest().CheckedInAt)
}

func TestScanMadeAfterRemovalIsInvalid(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.removeChecker()
	f.Clock.Advance(time.Hour)

	results := f.uploadScans(apiclient.BuildScan(f.guest, f.Clock.Now()))

	assert.Equal(t, api.ScanStatusInvalid, results[0].Status)
	assert.Nil(t, f.reloadGuest().CheckedInAt)
}

func TestUndoMadeAfterRemovalHasNoEffect(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	scan := f.buildScan(0)
	f.uploadScans(scan)
	f.removeChecker()
	f.Clock.Advance(time.Hour)

	scan.VoidedAt = new(f.Clock.Now())
	f.uploadScans(scan)

	assert.NotNil(t, f.reloadGuest().CheckedInAt)
}

func TestRemovedCheckerCannotUploadAfter24Hours(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.removeChecker()
	f.Clock.Advance(24 * time.Hour)

	f.checker.Post(syncPath, f.checker.BuildScanBatch(f.Event, f.buildScan(0))).RequireError(http.StatusNotFound)
}

func TestRemovedCheckerCannotDownloadTheList(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.removeChecker()

	f.checker.Get(f.BuildPath("/scanner")).RequireError(http.StatusNotFound)
}

func TestCheckerMadeVendorManagerUploadsAnEarlierScan(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.Host.Patch(f.BuildPath("/staff/"+f.assignment.ID.String()), apiclient.JSON{"role": "vendor_manager"}).RequireSuccess()
	f.Clock.Advance(23 * time.Hour)

	results := f.uploadScans(f.buildScan(0))

	assert.Equal(t, api.ScanStatusCheckedIn, results[0].Status)
}
