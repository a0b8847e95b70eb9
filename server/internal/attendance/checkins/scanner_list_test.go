package checkins_test

import (
	"encoding/json"
	"fmt"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/platform/text"
)

func TestListHasOnlyWhatAGateNeeds(t *testing.T) {
	t.Parallel()
	f := startGate(t)

	list := apiclient.Decode[map[string]json.RawMessage](f.checker.Get(f.BuildPath("/scanner")))

	expected := `[{"id": %q, "name": "Chiamaka Nwosu", "status": "accepted", "partySize": 3,
		"phoneSuffix": "4567", "tableLabel": "7", "scans": []}]`
	assert.JSONEq(t, fmt.Sprintf(expected, f.guest.ID), string(list["guests"]))
}

func TestPollWithoutAChangeIsUnderOneKilobyte(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	version := f.checker.GetScannerList(f.Event, 0).Version

	response := f.checker.Get(f.BuildPath(fmt.Sprintf("/scanner?afterVersion=%d", version)))

	delta := apiclient.Decode[api.ScannerList](response)
	assert.Empty(t, delta.Guests)
	assert.Equal(t, version, delta.Version)
	assert.Less(t, len(response.Body), 1000)
}

func TestDeltaCarriesAnotherGatesScan(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Emeka Obi"})
	version := f.Host.GetScannerList(f.Event, 0).Version
	scan := f.buildScan(0)
	f.uploadScans(scan)

	delta := f.Host.GetScannerList(f.Event, version)

	require.Len(t, delta.Guests, 1)
	expected := []api.GuestScan{{ID: scan.ID, ScannedAt: scan.ScannedAt, CheckerName: "Musa Garba", AdmittedCount: new(3)}}
	assert.Equal(t, expected, delta.Guests[0].Scans)
}

func listNames(list api.ScannerList) (names []string) {
	for _, guest := range list.Guests {
		names = append(names, guest.Name)
	}
	return names
}

func TestScannedGuestIsListedOnceAfterEarlierChanges(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Emeka Obi"})
	f.uploadScans(f.buildScan(0))
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Zainab Sule"})

	actual := listNames(f.checker.GetScannerList(f.Event, 0))

	assert.Equal(t, []string{"Emeka Obi", f.guest.Name, "Zainab Sule"}, actual)
}

func TestGuestEditedAfterTheirScanIsListedOnce(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.uploadScans(f.buildScan(0))

	f.Host.UpdateGuest(f.guest, apiclient.JSON{"name": "Bísí"})

	assert.Equal(t, []string{"Bísí"}, listNames(f.checker.GetScannerList(f.Event, 0)))
}

func TestDeltaCarriesAnUndo(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	scan := f.buildScan(0)
	f.uploadScans(scan)
	version := f.Host.GetScannerList(f.Event, 0).Version
	f.uploadScans(buildUndo(scan))

	delta := f.Host.GetScannerList(f.Event, version)

	require.Len(t, delta.Guests, 1)
	assert.NotNil(t, delta.Guests[0].Scans[0].VoidedAt)
}

func TestRemovedGuestIsATombstone(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	version := f.checker.GetScannerList(f.Event, 0).Version
	f.Host.Delete(apiclient.BuildGuestPath(f.guest)).RequireSuccess()

	delta := f.checker.GetScannerList(f.Event, version)

	assert.Equal(t, []api.ScannerGuest{{ID: f.guest.ID, Status: "removed", PartySize: 3, Scans: []api.GuestScan{}}}, delta.Guests)
}

func TestPagesCoverALargeImportExactlyOnce(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	file := []byte("name\n")
	for index := range 2500 {
		file = fmt.Appendf(file, "Guest %d\n", index)
	}
	f.Host.ImportGuests(f.Event, string(file))

	var pageSizes []int
	guestIDs := map[uuid.UUID]bool{}
	for page := (api.ScannerList{HasMore: true}); page.HasMore; {
		page = f.checker.GetScannerList(f.Event, page.Version)
		pageSizes = append(pageSizes, len(page.Guests))
		for _, guest := range page.Guests {
			guestIDs[guest.ID] = true
		}
	}

	assert.Equal(t, []int{1000, 1000, 501}, pageSizes)
	assert.Len(t, guestIDs, 2501)
}

func TestServerFoldsNamesAsTheScannerDoes(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("../../../testdata/search-folding.json")
	require.NoError(t, err)
	var vectors []struct{ Input, Expected string }
	require.NoError(t, json.Unmarshal(content, &vectors))

	for _, vector := range vectors {
		assert.Equal(t, vector.Expected, text.FoldForSearch(vector.Input))
	}
}

func TestListWithoutIncludeCheckpointsHasOnlyTheOriginalEntrysScans(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	entryScan := f.buildScan(0)
	f.uploadScans(entryScan, f.buildScanAt(f.Host.CreateCheckpoint(f.Event, nil).ID, 1))

	actual := apiclient.Decode[api.ScannerList](f.checker.Get(f.BuildPath("/scanner"))).Guests[0].Scans

	require.Len(t, actual, 1)
	assert.Equal(t, entryScan.ID, actual[0].ID)
}
