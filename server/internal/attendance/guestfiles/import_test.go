package guestfiles_test

import (
	"bytes"
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

const mixedList = "Name,Phone,Seats,Group,Table\nBísí Àjàyí,08035550101,2,Choir,4\nBisi Ajayi,+2348035550101\nMusa,0803\nIya Beji\n"

var guestIDPattern = regexp.MustCompile(`[0-9a-f-]{36}`)

func listStatuses(result api.GuestImport) []api.ImportRowStatus {
	return database.MapRows(result.Rows, func(row api.ImportRow) api.ImportRowStatus { return row.Status })
}

func exportGuests(f testserver.EventFixture) string {
	return string(f.Host.Get(f.BuildPath("/guests/export")).RequireSuccess().Body)
}

func TestDryRunMarksEachRowAndAddsNobody(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	preview := apiclient.Decode[api.GuestImport](f.Host.PostFile(f.BuildPath("/guests/import?dryRun=true"), "guests.csv", []byte(mixedList)))

	assert.Equal(t, []api.ImportRowStatus{"valid", "duplicate", "invalid", "valid"}, listStatuses(preview))
	assert.Empty(t, f.Host.ListGuests(f.Event, ""))
}

func TestImportAddsTheValidRows(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	result := f.Host.ImportGuests(f.Event, mixedList)

	assert.Equal(t, 2, result.CreatedCount)
	actual := f.Host.ListGuests(f.Event, "")[0]
	assert.Equal(t, []any{"Bísí Àjàyí", "+2348035550101", 2, "Choir", "4"},
		[]any{actual.Name, *actual.Phone, actual.MaxPartySize, actual.GroupName, actual.TableLabel})
}

func TestSecondImportAddsNobody(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.ImportGuests(f.Event, mixedList)

	result := f.Host.ImportGuests(f.Event, mixedList)

	assert.Zero(t, result.CreatedCount)
	assert.Equal(t, []api.ImportRowStatus{"duplicate", "duplicate", "invalid", "duplicate"}, listStatuses(result))
}

func TestConcurrentImportsAddEachGuestOnce(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	var imports sync.WaitGroup
	for range 4 {
		imports.Go(func() { f.Host.ImportGuests(f.Event, mixedList) })
	}
	imports.Wait()

	assert.Len(t, f.Host.ListGuests(f.Event, ""), 2)
}

func TestImportThatFailsOnItsLastRowAddsNobody(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	require.NoError(t, f.DB.Exec("ALTER TABLE guests ALTER COLUMN name TYPE varchar(10)").Error)
	t.Cleanup(func() { assert.NoError(t, f.DB.Exec("ALTER TABLE guests ALTER COLUMN name TYPE text").Error) })
	var list strings.Builder
	for index := range 1500 {
		fmt.Fprintln(&list, "Guest", index)
	}

	f.Host.PostFile(f.BuildPath("/guests/import"), "guests.txt", []byte(list.String()+"A name too long")).RequireError(http.StatusBadRequest)

	assert.Zero(t, f.CountRows("guests"))
}

func TestFileOverTheSizeLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	response := f.Host.PostFile(f.BuildPath("/guests/import"), "guests.csv", bytes.Repeat([]byte("a"), 10<<20+1))

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge).Message, "10 MB")
}

func TestExportListsRepliesAfterAByteOrderMark(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Bísí Àjàyí", "phone": "08035550101", "maxPartySize": 2, "tableLabel": "4", "note": "Vegan"})

	assert.Equal(t, "\ufeffName,Phone,Email,Party size,Group,Table,Reply,Coming,Ticket,Invitation,Checked in (WAT),Admitted,Note,Guest ID\r\n"+
		"Bísí Àjàyí,'+2348035550101,,2,,4,Accepted,2,,Not sent,,0,Vegan,"+guest.ID.String()+"\r\n", exportGuests(f))
}

func TestExportKeepsFormulasAsText(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "=1+1", "groupName": "@home", "tableLabel": "-2"})

	assert.Contains(t, exportGuests(f), "\n'=1+1,,,1,'@home,'-2,")
}

func TestExportImportsAgainUnchanged(t *testing.T) {
	t.Parallel()
	original := testserver.StartWithEvent(t)
	for _, input := range []apiclient.JSON{
		{"name": "Bísí Àjàyí", "phone": "08035550101", "email": "bisi@example.com", "maxPartySize": 3, "groupName": "Choir; altos", "tableLabel": "04"},
		{"name": `Umeh, Chidi "Oga"`, "phone": "+447400123456", "note": "+1 is \"maybe\"; call"},
		{"name": "=1+1", "groupName": `="12"`, "tableLabel": "-"},
		{"name": "'Tunde"}, {"name": "Name"}, {"name": "N/A"}, {"name": "Total"}, {"name": "1. First (2)"},
	} {
		original.Host.AddGuest(original.Event, input)
	}
	copied := original.CreateEventFixture()

	copied.Host.ImportGuests(copied.Event, exportGuests(original))

	assert.Equal(t, guestIDPattern.ReplaceAllString(exportGuests(original), ""), guestIDPattern.ReplaceAllString(exportGuests(copied), ""))
}
