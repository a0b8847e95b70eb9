package seating_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

type JSON = apiclient.JSON

func listLabels(tables []api.Table) []string {
	return database.MapRows(tables, func(table api.Table) string { return table.Label })
}

func listTables(f testserver.EventFixture) []api.Table {
	return apiclient.Decode[api.TablePage](f.Host.Get(f.BuildPath("/tables"))).Items
}

// startWithSeatedGuest has an accepted party of 3 at table "4".
func startWithSeatedGuest(t *testing.T) (testserver.EventFixture, api.Guest, api.Table) {
	f := testserver.StartWithEvent(t)
	guest := f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Ada", "maxPartySize": 3, "groupName": "Choir", "tableLabel": "4"})
	return f, guest, listTables(f)[0]
}

func TestNewTablesTakeTheUnusedNumbers(t *testing.T) {
	t.Parallel()
	f, _, _ := startWithSeatedGuest(t)

	assert.Equal(t, []string{"1", "2", "3", "5"}, listLabels(f.Host.CreateTables(f.Event, 4, 10)))
}

func TestImportedLabelsBecomeTablesInNaturalOrder(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.Host.ImportGuests(f.Event, "Name,Table\nAda,10\nBisi,Table 4\nChidi,4\nDayo,High table\nEmeka,2\nFemi,A1\n")

	assert.Equal(t, []string{"High table", "2", "Table 4", "10", "A1"}, listLabels(listTables(f)))
}

func TestUpdatingImportCreatesTablesAndIgnoresAnotherSpelling(t *testing.T) {
	t.Parallel()
	f, _, _ := startWithSeatedGuest(t)
	f.Host.AddGuest(f.Event, JSON{"name": "Bisi"})

	result := f.Host.ImportGuests(f.Event, "Name,Table\nAda,Table 4\nBisi,7\n")

	assert.Equal(t, 1, result.UpdatedCount)
	assert.Equal(t, []string{"4", "7"}, listLabels(listTables(f)))
}

func TestEnteredLabelTakesTheSpellingOfItsTable(t *testing.T) {
	t.Parallel()
	f, _, _ := startWithSeatedGuest(t)

	assert.Equal(t, "4", f.Host.UpdateGuest(f.AddGuest(), JSON{"tableLabel": "table 04"}).TableLabel)
}

func TestTableOfANewLabelFitsItsGuests(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.Host.AddGuest(f.Event, JSON{"name": "The Okafors", "maxPartySize": 14, "tableLabel": "Family"})

	assert.Equal(t, 14, listTables(f)[0].Capacity)
}

func TestOccupancyFollowsTheReply(t *testing.T) {
	t.Parallel()
	f, guest, _ := startWithSeatedGuest(t)

	for rsvp, expected := range map[string]int{"accepted": 2, "invited": 3, "declined": 0} {
		f.Host.UpdateGuest(guest, JSON{"rsvp": rsvp, "partySize": 2})

		assert.Equal(t, expected, listTables(f)[0].SeatedCount, rsvp)
	}
}

func TestHostCanOverfillATable(t *testing.T) {
	t.Parallel()
	f, guest, _ := startWithSeatedGuest(t)
	table := f.Host.CreateTables(f.Event, 1, 2)[0]

	response := f.Host.Post(apiclient.BuildTablePath(f.Event, table)+"/guests", JSON{"guestIds": []any{guest.ID}})

	assert.Equal(t, 3, apiclient.Decode[api.Table](response).SeatedCount)
}

func TestGuestOfAnotherEventIsNotSeated(t *testing.T) {
	t.Parallel()
	f, _, table := startWithSeatedGuest(t)
	otherGuest := f.Host.AddGuest(f.Host.CreateDraftEvent(nil), JSON{"name": "Bisi"})

	f.Host.Post(apiclient.BuildTablePath(f.Event, table)+"/guests", JSON{"guestIds": []any{otherGuest.ID}}).RequireSuccess()

	assert.Empty(t, f.Host.ReloadGuest(otherGuest).TableLabel)
}

func TestRenamingReachesThePassAndTheScanner(t *testing.T) {
	t.Parallel()
	f, guest, table := startWithSeatedGuest(t)
	version := f.Host.GetScannerList(f.Event, 0).Version

	f.Host.UpdateTable(f.Event, table, JSON{"label": "High table"})

	assert.Equal(t, "High table", f.GetInvitation(guest).Guest.TableLabel)
	assert.Equal(t, new("High table"), f.Host.GetScannerList(f.Event, version).Guests[0].TableLabel)
}

func TestDeletingReachesThePassAndTheScanner(t *testing.T) {
	t.Parallel()
	f, guest, table := startWithSeatedGuest(t)
	version := f.Host.GetScannerList(f.Event, 0).Version

	f.Host.Delete(apiclient.BuildTablePath(f.Event, table)).RequireSuccess()

	assert.Empty(t, f.GetInvitation(guest).Guest.TableLabel)
	assert.Nil(t, f.Host.GetScannerList(f.Event, version).Guests[0].TableLabel)
}

func TestTableCannotTakeTheLabelOfAnother(t *testing.T) {
	t.Parallel()
	f, _, _ := startWithSeatedGuest(t)
	table := f.Host.CreateTables(f.Event, 1, 10)[0]

	response := f.Host.Patch(apiclient.BuildTablePath(f.Event, table), JSON{"label": "Table 4"})

	assert.Equal(t, "duplicate_table", response.RequireError(http.StatusConflict).Code)
}

func TestTablesPastTheLimitAreRefused(t *testing.T) {
	t.Parallel()
	f, _, _ := startWithSeatedGuest(t)

	response := f.Host.Post(f.BuildPath("/tables"), JSON{"count": 10_000, "capacity": 10})

	assert.Equal(t, "table_limit", response.RequireError(http.StatusConflict).Code)
}

func TestRenamedGroupKeepsItsTables(t *testing.T) {
	t.Parallel()
	f, _, table := startWithSeatedGuest(t)
	f.Host.UpdateTable(f.Event, table, JSON{"groupName": "Choir"})

	f.Host.Post(f.BuildPath("/guest-groups/rename"), JSON{"groupName": "Choir", "newName": "Church"}).RequireSuccess()

	assert.Equal(t, "Church", listTables(f)[0].GroupName)
}

func TestDeletingTheHostsAccountErasesTheSeating(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	host := f.CreateAccount()
	event := host.CreateDraftEvent(nil)
	host.AddGuest(event, JSON{"name": "Ada", "tableLabel": "Okafor family"})
	host.SeatAutomatically(event)
	require.NotZero(t, f.CountRows("seating_tables"))

	host.Delete("/me").RequireSuccess()

	assert.Zero(t, f.CountRows("seating_tables")+f.CountRows("seating_runs"))
}
