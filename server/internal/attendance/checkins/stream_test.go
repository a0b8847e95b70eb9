package checkins_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func TestStreamCarriesAScanAsTheDownloadDoes(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	version := f.checker.GetScannerList(f.Event, 0).Version
	stream := f.checker.WatchChanges(f.Event)

	f.Host.UploadScans(f.Event, f.buildScan(1))

	download := f.checker.GetScannerList(f.Event, version)
	require.Len(t, download.Guests[0].Scans, 1)
	expected := api.ScannerDelta{AfterVersion: version, Version: download.Version, Guests: download.Guests}
	assert.Equal(t, expected, stream.WaitForScannerDelta())
}

func TestDeltaStartsWhereThePreviousOneEnded(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	stream := f.checker.WatchChanges(f.Event)
	f.Host.UploadScans(f.Event, f.buildScan(1))
	previous := stream.WaitForScannerDelta()

	f.Host.UploadScans(f.Event, f.buildScan(2))

	assert.Equal(t, previous.Version, stream.WaitForScannerDelta().AfterVersion)
}

func TestLargeChangeIsStreamedAsAGap(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	stream := f.checker.WatchChanges(f.Event)
	var names strings.Builder
	for index := range 21 {
		fmt.Fprintf(&names, "Ada %c\n", 'A'+index)
	}

	f.Host.ImportGuests(f.Event, names.String())

	version := f.checker.GetScannerList(f.Event, 0).Version
	assert.Equal(t, api.ScannerDelta{AfterVersion: version, Version: version, Guests: []api.ScannerGuest{}}, stream.WaitForScannerDelta())
}

func TestUnannouncedChangeIsStreamedWithinAMinute(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	stream := f.checker.WatchChanges(f.Event)
	require.NoError(t, f.DB.Exec("UPDATE guests SET name = 'Bísí', version = version + 100").Error)

	f.Clock.Advance(time.Minute)

	assert.Equal(t, "Bísí", stream.WaitForScannerDelta().Guests[0].Name)
}

func TestRoleThatCannotScanIsStreamedNoGuest(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	stream := f.CreateStaff(api.StaffRoleVendorManager).WatchChanges(f.Event)

	f.uploadScans(f.buildScan(1))
	f.Host.CreateVendor(f.Event, nil)

	event, _ := stream.ReadEvent()
	assert.JSONEq(t, `{"topics":["vendors"]}`, string(event.Data))
}

func TestCheckerWhoseRemovalWasNotAnnouncedIsStreamedNoGuest(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	stream := f.checker.WatchChanges(f.Event)
	require.NoError(t, f.DB.Exec("DELETE FROM staff_assignments").Error)

	f.Host.UploadScans(f.Event, f.buildScan(1))

	for event, isOpen := stream.ReadEvent(); isOpen; event, isOpen = stream.ReadEvent() {
		require.NotEqual(t, "scanner", event.Name)
	}
}

func TestReportIsAnnouncedOnlyWhenItChangesWhatTheHostSees(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		delay          time.Duration
		report         api.DeviceReport
		expectedTopics string
	}{
		"unchanged":       {time.Minute, api.DeviceReport{IsScannerOpen: true}, ""},
		"closed":          {time.Minute, api.DeviceReport{}, "checkins"},
		"after a silence": {3 * time.Minute, api.DeviceReport{IsScannerOpen: true}, "checkins"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startGate(t)
			postReport := func(report api.DeviceReport) apiclient.Response {
				batch := f.checker.BuildScanBatch(f.Event)
				batch.Report = &report
				return f.checker.Post(syncPath, batch).RequireSuccess()
			}
			postReport(api.DeviceReport{IsScannerOpen: true})
			f.Clock.Advance(testCase.delay)

			assert.Equal(t, testCase.expectedTopics, postReport(testCase.report).Header.Get("Changed-Topics"))
		})
	}
}
