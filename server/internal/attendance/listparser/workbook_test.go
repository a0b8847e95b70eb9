package listparser

import (
	"archive/zip"
	"bytes"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

const guestSheet = "Sheet1"

func newCleanWorkbook(tb testing.TB) *excelize.File {
	workbook := excelize.NewFile()
	for index, cells := range [][]any{
		{"Our wedding"},
		{},
		{"Full name", "Phone", "Email", "Seats"},
		{"Fọláṣadé Àjàyí", 2348035550101, "sade@example.com", 2},
		{"Dr & Mrs Umeh", 8055550102, nil, 4},
		{"Ɗanladi Sani", nil, "danladi@example.com", 1},
		{"Iya Beji"},
	} {
		require.NoError(tb, workbook.SetSheetRow(guestSheet, fmt.Sprint("B", index+1), &cells))
	}
	return workbook
}

func encodeWorkbook(tb testing.TB, workbook *excelize.File) []byte {
	content, err := workbook.WriteToBuffer()
	require.NoError(tb, err)
	return content.Bytes()
}

func buildArchiveDeclaring(t *testing.T, partName string, unpackedBytes uint64) []byte {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: partName, Method: zip.Deflate, UncompressedSize64: unpackedBytes})
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return content.Bytes()
}

func TestWorkbookGivesTheSameGuests(t *testing.T) {
	t.Parallel()
	file := requireParsed(t, string(encodeWorkbook(t, newCleanWorkbook(t))))

	assert.Equal(t, cleanGuests, formatEntries(file))
}

func TestNumericPhoneCellKeepsEveryDigit(t *testing.T) {
	t.Parallel()
	const scientificFormat = 11
	workbook := newCleanWorkbook(t)
	style, err := workbook.NewStyle(&excelize.Style{NumFmt: scientificFormat})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle(guestSheet, "C4", "C4", style))
	require.NoError(t, workbook.SetCellDefault(guestSheet, "C5", "8.055550102E9"))

	assert.Equal(t, cleanGuests, formatEntries(requireParsed(t, string(encodeWorkbook(t, workbook)))))
}

// sheetFixture has its cells as comma-separated lines, and its merged ranges as "A1:B2".
type sheetFixture struct {
	name, cells string
	merges      []string
}

func buildWorkbook(t *testing.T, sheets ...sheetFixture) string {
	workbook := excelize.NewFile()
	for _, sheet := range sheets {
		_, err := workbook.NewSheet(sheet.name)
		require.NoError(t, err)
		for index, line := range strings.Split(sheet.cells, "\n") {
			require.NoError(t, workbook.SetSheetRow(sheet.name, fmt.Sprint("A", index+1), new(strings.Split(line, ","))))
		}
		for _, merge := range sheet.merges {
			firstCell, lastCell, _ := strings.Cut(merge, ":")
			require.NoError(t, workbook.MergeCell(sheet.name, firstCell, lastCell))
		}
	}
	return string(encodeWorkbook(t, workbook))
}

func buildPlanningWorkbook(t *testing.T) string {
	return buildWorkbook(t,
		sheetFixture{name: "Budget", cells: "Item,Cost\nHall hire,900000\nCake,150000"},
		sheetFixture{name: "Lawal", cells: "Name,Phone\nKemi Lawal,08025550111"},
		sheetFixture{name: "Eze", cells: "Phone,Name\n08025550112,Uche Eze"},
		sheetFixture{name: "Vendors", cells: "Name,Phone\nDJ Tino,08025550113"},
	)
}

func TestEachGuestSheetIsReadAsAGroup(t *testing.T) {
	t.Parallel()
	file := requireParsed(t, buildPlanningWorkbook(t))

	assert.Equal(t, []string{"Kemi Lawal|+2348025550111|group Lawal", "Uche Eze|+2348025550112|group Eze"}, formatEntries(file))
	assert.Equal(t, []Sheet{{"Lawal", 1, true}, {"Eze", 1, true}, {"Vendors", 1, false}}, file.Sheets[1:])
	assert.False(t, file.Sheets[0].IsSelected)
}

func TestSheetNameDoesNotFillAnEmptyGroupCell(t *testing.T) {
	t.Parallel()
	file := requireParsed(t, buildWorkbook(t,
		sheetFixture{name: "Bride", cells: "Name,Group\nKemi Lawal"}, sheetFixture{name: "Table 4", cells: "Name,Group\nUche Eze,Choir"},
	))

	assert.Equal(t, []string{"Kemi Lawal", "Uche Eze|group Choir|table 4"}, formatEntries(file))
}

func TestHostChoosesTheSheets(t *testing.T) {
	t.Parallel()
	file, err := Parse([]byte(buildPlanningWorkbook(t)), Mapping{SheetNames: []string{"Vendors"}})

	require.NoError(t, err)
	assert.Equal(t, []string{"DJ Tino|+2348025550113|group Vendors"}, formatEntries(file))
}

func TestMergedCellAppliesToEachOfItsRows(t *testing.T) {
	t.Parallel()
	file := requireParsed(t, buildWorkbook(t, sheetFixture{
		guestSheet, "Name,Family,Table\nKemi Lawal,Lawal,7\nDayo Lawal\nUche Eze", []string{"B2:B3", "C2:C3"},
	}))

	assert.Equal(t, []string{"Kemi Lawal|group Lawal|table 7", "Dayo Lawal|group Lawal|table 7", "Uche Eze"}, formatEntries(file))
}

func TestMergedRowIsAHeadingOfEveryListThatItSpans(t *testing.T) {
	t.Parallel()
	file := requireParsed(t, buildWorkbook(t, sheetFixture{
		guestSheet, "Name,Seats,,Name,Seats\nAbeokuta\nKemi Lawal,2,,Uche Eze,1", []string{"A2:E2"},
	}))

	assert.Equal(t, []string{"Kemi Lawal|party 2|group Abeokuta", "Uche Eze|group Abeokuta"}, formatEntries(file))
	assert.Equal(t, []string{"Abeokuta"}, file.Headings)
}

func TestNameMergedAcrossItsPartsIsAGuest(t *testing.T) {
	t.Parallel()
	file := requireParsed(t, buildWorkbook(t, sheetFixture{guestSheet, "First name,Surname,Phone\nChief & Mrs Eze", []string{"A2:B2"}}))

	assert.Equal(t, []string{"Chief & Mrs Eze"}, formatEntries(file))
}

func TestWorkbookThatExpandsPastTheLimitIsRefusedUnread(t *testing.T) {
	t.Parallel()
	_, err := Parse(buildArchiveDeclaring(t, "xl/worksheets/sheet1.xml", 5<<30), Mapping{})

	assert.ErrorContains(t, err, "The limit is 100 MB when unpacked.")
}

func TestWorkbookWithEnormousFormattingIsRefusedUnread(t *testing.T) {
	t.Parallel()
	_, err := Parse(buildArchiveDeclaring(t, "xl/styles.xml", 90<<20), Mapping{})

	assert.ErrorContains(t, err, "more than 4 MB of formatting")
}
