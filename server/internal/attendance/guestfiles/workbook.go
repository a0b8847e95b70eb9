package guestfiles

import (
	"archive/zip"
	"bytes"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"ariya/internal/platform/apperror"
)

const (
	maxUnpackedBytes = 100 << 20
	// maxLoadedPartBytes is the largest part that is parsed in memory. Larger sheets and string tables are streamed from disk.
	maxLoadedPartBytes = 4 << 20
	maxSheetCount      = 50
)

var (
	errDamagedWorkbook    = newFileError("We can’t open this workbook. Save it again as XLSX or “CSV UTF-8”.")
	errWorkbookTooLarge   = apperror.TooLarge("This workbook is too large. The limit is 100 MB when unpacked.")
	errFormattingTooLarge = apperror.TooLarge("This workbook has more than 4 MB of formatting. Save the guest sheet as “CSV UTF-8”.")

	storedNumberPattern = regexp.MustCompile(`^\d\.\d{7,}E\+?\d{1,2}$`)
)

func parseWorkbook(content []byte) (parsedFile, error) {
	if err := checkUnpackedSize(content); err != nil {
		return parsedFile{}, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: maxUnpackedBytes, UnzipXMLSizeLimit: maxLoadedPartBytes})
	if workbook != nil {
		defer workbook.Close() // A failed open can also have left temporary files.
	}
	if err != nil || len(workbook.GetSheetList()) == 0 {
		return parsedFile{}, errDamagedWorkbook
	}
	sheets := listCandidateSheets(workbook)
	if len(sheets) == 0 {
		return parsedFile{}, errNoGuests
	}
	file, err := parseTable(readSheet(workbook, sheets[0]))
	if len(sheets) > 1 {
		file.notes = append(file.notes,
			fmt.Sprintf("Only the sheet “%s” was read. To import another, save the workbook with that sheet open.", sheets[0]))
	}
	return file, err
}

// checkUnpackedSize reads only the archive's directory. archive/zip fails on a part that exceeds its declared size.
func checkUnpackedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return errDamagedWorkbook
	}
	remainingBytes := uint64(maxUnpackedBytes)
	for _, part := range archive.File {
		if part.UncompressedSize64 > remainingBytes {
			return errWorkbookTooLarge
		}
		remainingBytes -= part.UncompressedSize64
		if part.UncompressedSize64 > maxLoadedPartBytes && isParsedInMemory(strings.ToLower(part.Name)) {
			return errFormattingTooLarge
		}
	}
	return nil
}

func isParsedInMemory(partName string) bool {
	return partName != "xl/sharedstrings.xml" && !strings.HasPrefix(partName, "xl/worksheets/sheet") && !strings.HasPrefix(partName, "xl/media/")
}

// listCandidateSheets returns the visible sheets that have content: those with a header first,
// and among equals the one that was open when the workbook was saved.
func listCandidateSheets(workbook *excelize.File) []string {
	activeSheet := workbook.GetSheetName(workbook.GetActiveSheetIndex())
	otherSheets := slices.DeleteFunc(workbook.GetSheetList(), func(sheet string) bool { return sheet == activeSheet })
	var withHeader, withoutHeader []string
	for _, sheet := range append([]string{activeSheet}, otherSheets[:min(len(otherSheets), maxSheetCount)]...) {
		if isVisible, err := workbook.GetSheetVisible(sheet); err != nil || !isVisible {
			continue
		}
		if sample := readSample(readSheet(workbook, sheet)); findHeaderIndex(sample) >= 0 {
			withHeader = append(withHeader, sheet)
		} else if len(sample) > 0 {
			withoutHeader = append(withoutHeader, sheet)
		}
	}
	return append(withHeader, withoutHeader...)
}

func readSheet(workbook *excelize.File, sheet string) recordSource {
	return func(yield func(record, error) bool) {
		rows, err := workbook.Rows(sheet)
		if err != nil {
			yield(record{}, errDamagedWorkbook)
			return
		}
		defer rows.Close()
		for number := 1; rows.Next(); number++ {
			// A formatted value shows a phone number as 2.34803E+12, although the cell holds every digit.
			cells, err := rows.Columns(excelize.Options{RawCellValue: true})
			if err != nil || number > excelize.TotalRows {
				yield(record{}, errDamagedWorkbook)
				return
			}
			if current := newRecord(number, expandStoredNumbers(cells)); !current.isEmpty() && !yield(current, nil) {
				return
			}
		}
	}
}

// expandStoredNumbers rewrites 8.031234567E9, as Google Sheets stores a number, in plain digits.
// A short mantissa such as 2.34803E+12 has lost digits, and is left for the row's error.
func expandStoredNumbers(cells []string) []string {
	for index, cell := range cells[:min(len(cells), maxColumnCount)] {
		if storedNumberPattern.MatchString(cell) {
			number, _ := strconv.ParseFloat(cell, 64) // The pattern admits only valid numbers.
			cells[index] = strconv.FormatFloat(number, 'f', -1, 64)
		}
	}
	return cells
}
