package guestfiles

import (
	"archive/zip"
	"bytes"
	"fmt"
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

	assert.Equal(t, cleanGuests, listDetails(file))
}

func TestNumericPhoneCellKeepsEveryDigit(t *testing.T) {
	t.Parallel()
	const scientificFormat = 11
	workbook := newCleanWorkbook(t)
	style, err := workbook.NewStyle(&excelize.Style{NumFmt: scientificFormat})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle(guestSheet, "C4", "C4", style))
	require.NoError(t, workbook.SetCellDefault(guestSheet, "C5", "8.055550102E9"))

	assert.Equal(t, cleanGuests, listDetails(requireParsed(t, string(encodeWorkbook(t, workbook)))))
}

func TestSheetWithAHeaderIsReadAndNamed(t *testing.T) {
	t.Parallel()
	workbook := newCleanWorkbook(t)
	notesIndex, err := workbook.NewSheet("Notes")
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStr("Notes", "A1", "Order the cake"))
	workbook.SetActiveSheet(notesIndex)

	file := requireParsed(t, string(encodeWorkbook(t, workbook)))

	assert.Equal(t, cleanGuests, listDetails(file))
	assert.Contains(t, file.notes[0], "Only the sheet “Sheet1” was read.")
}

func TestWorkbookThatExpandsPastTheLimitIsRefusedUnread(t *testing.T) {
	t.Parallel()
	_, err := parseFile(buildArchiveDeclaring(t, "xl/worksheets/sheet1.xml", 5<<30))

	assert.ErrorContains(t, err, "The limit is 100 MB when unpacked.")
}

func TestWorkbookWithEnormousFormattingIsRefusedUnread(t *testing.T) {
	t.Parallel()
	_, err := parseFile(buildArchiveDeclaring(t, "xl/styles.xml", 90<<20))

	assert.ErrorContains(t, err, "more than 4 MB of formatting")
}
