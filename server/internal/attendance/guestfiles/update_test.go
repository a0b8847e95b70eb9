package guestfiles_test

import (
	"bytes"
	"encoding/csv"
	"encoding/json"
	"fmt"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

type actions = map[string]api.ImportAction

func postImport(t *testing.T, f testserver.EventFixture, content string, choices api.ImportChoices) apiclient.Response {
	t.Helper()
	encodedChoices, err := json.Marshal(choices)
	require.NoError(t, err)
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("file", content))
	require.NoError(t, form.WriteField("choices", string(encodedChoices)))
	require.NoError(t, form.Close())
	return f.Host.Send(http.MethodPost, f.BuildPath("/guests/import"), form.FormDataContentType(), body.Bytes())
}

func previewImport(f testserver.EventFixture, content string) api.GuestImport {
	return apiclient.Decode[api.GuestImport](f.Host.PostFile(f.BuildPath("/guests/import?dryRun=true"), "guests.csv", []byte(content)))
}

func TestChoicesMapCorrectAndSkip(t *testing.T) {
	t.Parallel()
	const content = "Name,Phone,Aso-ebi\nMusa Sani,0802555,Paid\nDriver,,Owing"
	f := testserver.StartWithEvent(t)
	preview := previewImport(f, content)

	postImport(t, f, content, api.ImportChoices{
		Columns:     map[string]api.ImportField{preview.Columns[2].Key: api.ImportFieldNote},
		Corrections: map[string]api.ImportCorrection{preview.Rows[0].Key: {Phone: new("0802 555 0111")}},
		Actions:     actions{preview.Rows[1].Key: api.ImportActionSkip},
	}).RequireSuccess()

	listed := f.Host.ListGuests(f.Event, "")
	require.Len(t, listed, 1)
	assert.Equal(t, []*string{new("+2348025550111"), new("Aso-ebi: Paid")}, []*string{listed[0].Phone, listed[0].Note})
}

func TestUnknownChoiceIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	response := postImport(t, f, "Musa Sani", api.ImportChoices{Actions: actions{"0": "delete"}})

	assert.Contains(t, *response.RequireError(http.StatusBadRequest).Fields, "choices")
}

func TestHostDecidesAPossibleDuplicate(t *testing.T) {
	t.Parallel()
	const content = "Chief & Mrs Akinwande 08025550111"
	server := testserver.Start(t)
	for action, expectedCounts := range map[api.ImportAction][]int{"add": {1, 0}, "update": {0, 1}, "skip": {0, 0}} {
		f := server.CreateEventFixture()
		f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Chief Olu Akinwande", "phone": "08025550111"})

		result := apiclient.Decode[api.GuestImport](postImport(t, f, content, api.ImportChoices{Actions: actions{previewImport(f, content).Rows[0].Key: action}}))

		assert.Equal(t, expectedCounts, []int{result.CreatedCount, result.UpdatedCount}, action)
	}
}

func TestRemovedGuestReturnsOnlyIfTicked(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	removed := f.AddGuest()
	content := exportGuests(f)
	f.Host.Delete(apiclient.BuildGuestPath(removed)).RequireSuccess()

	unticked := f.Host.ImportGuests(f.Event, content)
	require.Zero(t, unticked.CreatedCount)
	postImport(t, f, content, api.ImportChoices{Actions: actions{unticked.Rows[0].Key: api.ImportActionAdd}}).RequireSuccess()

	assert.NotEqual(t, removed.InviteURL, f.Host.ListGuests(f.Event, "")[0].InviteURL)
}

func TestEditDuringTheReviewIsNotOverwritten(t *testing.T) {
	t.Parallel()
	const content = "Name,Table\nMusa Sani,4"
	f := testserver.StartWithEvent(t)
	guest := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Musa Sani", "tableLabel": "4"})
	preview := previewImport(f, content)
	f.Host.UpdateGuest(guest, apiclient.JSON{"tableLabel": "9"})

	response := postImport(t, f, content, api.ImportChoices{ReviewToken: &preview.ReviewToken})

	assert.Equal(t, "list_changed", response.RequireError(http.StatusConflict).Code)
	assert.Equal(t, "9", f.Host.ReloadGuest(guest).TableLabel)
}

func TestReplyDuringTheReviewDoesNotStopTheImport(t *testing.T) {
	t.Parallel()
	const content = "Name,Table\nMusa Sani,4"
	f := testserver.StartWithEvent(t)
	guest := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Musa Sani"})
	preview := previewImport(f, content)
	expected := f.Host.UpdateGuest(guest, apiclient.JSON{"rsvp": "accepted"})

	postImport(t, f, content, api.ImportChoices{ReviewToken: &preview.ReviewToken}).RequireSuccess()

	actual := f.Host.ReloadGuest(guest)
	assert.Equal(t, []any{"4", expected.PassCode}, []any{actual.TableLabel, actual.PassCode})
}

func TestRepeatAfterALostResponseWritesNothing(t *testing.T) {
	t.Parallel()
	const content = "Musa Sani 08025550112\nKemi Lawal"
	f := testserver.StartWithEvent(t)
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Musa Sani", "phone": "08025550111"})
	preview := previewImport(f, content)
	choices := api.ImportChoices{ReviewToken: &preview.ReviewToken, Actions: actions{preview.Rows[0].Key: api.ImportActionAdd}}

	postImport(t, f, content, choices).RequireSuccess()
	postImport(t, f, content, choices).RequireSuccess()

	assert.Len(t, f.Host.ListGuests(f.Event, ""), 3)
}

func TestScannersDownloadAnUpdatedGuest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Musa Sani"})
	version := apiclient.Decode[apiclient.JSON](f.Host.Get(f.BuildPath("/scanner")))["version"]

	f.Host.ImportGuests(f.Event, "Name,Table\nMusa Sani,Garden")

	assert.Contains(t, string(f.Host.Get(f.BuildPath(fmt.Sprint("/scanner?afterVersion=", version))).Body), "Garden")
}

// Each run edits the list that the run before it left, as a family does from week to week.
func TestExportEditAndImportKeepsEachGuestOnceWithTheSamePass(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	passByID := map[string]string{}
	for index := range 4 {
		guest := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": fmt.Sprint("Guest ", index)})
		passByID[guest.ID.String()] = *guest.PassCode + guest.InviteURL
	}

	rapid.Check(t, func(t *rapid.T) {
		records, err := csv.NewReader(strings.NewReader(exportGuests(f))).ReadAll()
		require.NoError(t, err)
		nameByID := map[string]string{}
		for _, record := range records[1:] {
			editRecord(t, record)
			nameByID[record[len(record)-1]] = record[0]
		}
		var edited strings.Builder
		writer := csv.NewWriter(&edited)
		writer.Comma = rapid.SampledFrom([]rune(",;\t")).Draw(t, "separator")
		require.NoError(t, writer.WriteAll(append(records[:1:1], rapid.Permutation(records[1:]).Draw(t, "order")...)))

		f.Host.ImportGuests(f.Event, edited.String())

		listed := f.Host.ListGuests(f.Event, "")
		require.Len(t, listed, len(passByID))
		for _, guest := range listed {
			require.Equal(t, passByID[guest.ID.String()], *guest.PassCode+guest.InviteURL)
			require.Equal(t, nameByID[guest.ID.String()], guest.Name)
		}
	})
}

// editRecord replaces some of the first six cells of an exported row. The id in a new name keeps it unique.
func editRecord(t *rapid.T, record []string) {
	for index, pattern := range []string{
		`(Dr\. )?[A-ZẸƊ][a-zọ,;"]{1,8} ` + record[len(record)-1][:8], `(080355501[0-9]{2})?`, `([a-z]{1,3}@example\.com)?`,
		`[1-9]?`, `(Choir|BRIDE’S FAMILY|N/A)?`, `([1-9]|TBD|High table)?`,
	} {
		if rapid.Bool().Draw(t, "isEdited") {
			record[index] = rapid.StringMatching(pattern).Draw(t, "cell")
		}
	}
}
