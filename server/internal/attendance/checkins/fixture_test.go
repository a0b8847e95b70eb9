package checkins_test

import (
	"testing"
	"time"

	"ariya/dev/apiclient"
	"ariya/dev/standins"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

const syncPath = "/checkins/sync"

// gateFixture is an event with a checker and an accepted party of three.
type gateFixture struct {
	testserver.EventFixture
	checker    apiclient.Account
	assignment api.StaffAssignment
	guest      api.Guest
	// startTime is an hour ago. Scans are made a number of minutes after it.
	startTime time.Time
}

func startGate(t *testing.T) gateFixture {
	t.Helper()
	f := gateFixture{EventFixture: testserver.StartWithEvent(t), startTime: standins.StoppedTime.Add(-time.Hour).Truncate(time.Second)}
	f.checker = f.Public.SignIn(f.Outbox, "+2348035550144", "Musa Garba")
	f.assignment = f.Host.AssignStaff(f.Event, f.checker, api.StaffRoleChecker)
	f.guest = f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{
		"name": "Chiamaka Nwosu", "phone": "+2348031234567", "email": "chiamaka@example.com", "maxPartySize": 3, "tableLabel": "7",
	})
	return f
}

func (f gateFixture) buildScan(minute int) api.ScanUpload {
	return apiclient.BuildScan(f.guest, f.startTime.Add(time.Duration(minute)*time.Minute))
}

func (f gateFixture) buildPartialScan(minute, admittedCount int) api.ScanUpload {
	scan := f.buildScan(minute)
	scan.AdmittedCount = &admittedCount
	return scan
}

func (f gateFixture) uploadScans(scans ...api.ScanUpload) []api.ScanUploadResult {
	return f.checker.UploadScans(f.Event, scans...)
}

func (f gateFixture) reloadGuest() api.Guest {
	return f.Host.ReloadGuest(f.guest)
}

func (f gateFixture) removeChecker() {
	f.Host.Delete(f.BuildPath("/staff/" + f.assignment.ID.String())).RequireSuccess()
}

func buildUndo(scan api.ScanUpload) api.ScanUpload {
	scan.VoidedAt = new(scan.ScannedAt.Add(time.Second))
	return scan
}

func listStatuses(results []api.ScanUploadResult) []api.ScanStatus {
	return database.MapRows(results, func(result api.ScanUploadResult) api.ScanStatus { return result.Status })
}
