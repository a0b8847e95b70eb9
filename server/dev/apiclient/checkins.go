package apiclient

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
)

// BuildScan returns a scan of the whole party of guest, who must have a pass.
func BuildScan(guest api.Guest, scannedAt time.Time) api.ScanUpload {
	return api.ScanUpload{ID: uuid.New(), PassCode: *guest.PassCode, ScannedAt: scannedAt}
}

// BuildScanBatch returns the request that uploads scans from the account's one device.
func (a Account) BuildScanBatch(event api.Event, scans ...api.ScanUpload) api.ScanBatch {
	return api.ScanBatch{EventID: event.ID, DeviceID: a.User.ID.String(), Scans: append([]api.ScanUpload{}, scans...)}
}

// UploadScans uploads scans in one batch and returns their results.
func (a Account) UploadScans(event api.Event, scans ...api.ScanUpload) []api.ScanUploadResult {
	a.reporter.Helper()
	return Decode[api.ScanBatchResult](a.Post("/checkins/sync", a.BuildScanBatch(event, scans...))).Results
}

// GetScannerList returns one page of the guests that changed after afterVersion.
func (a Account) GetScannerList(event api.Event, afterVersion int64) api.ScannerList {
	a.reporter.Helper()
	return Decode[api.ScannerList](a.Get(BuildEventPath(event, fmt.Sprintf("/scanner?includeCheckpoints=true&afterVersion=%d", afterVersion))))
}
