package listparser

import (
	"archive/zip"
	"bytes"
	"regexp"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"ariya/internal/platform/apperror"
)

const (
	maxUnpackedBytes = 100 << 20
	// maxLoadedPartBytes is the largest part that is parsed in memory. Larger sheets and string tables are streamed from disk.
	maxLoadedPartBytes = 4 << 20
	maxSheetCount      = 200
)

var (
	errDamagedWorkbook    = newFileError("We can’t open this workbook. Save it again as XLSX or “CSV UTF-8”.")
	errWorkbookTooLarge   = apperror.TooLarge("This workbook is too large. The limit is 100 MB when unpacked.")
	errTooManySheets      = apperror.TooLarge("This workbook has too many sheets. The limit is 200.")
	errFormattingTooLarge = apperror.TooLarge("This workbook has more than 4 MB of formatting. Save the guest sheet as “CSV UTF-8”.")

	storedNumberPattern = regexp.MustCompile(`^\d\.\d{7,}E\+?\d{1,2}$`)
)

func parseWorkbook(content []byte, mapping Mapping) (File, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return File{}, errDamagedWorkbook
	}
	if err := checkUnpackedSize(archive); err != nil {
		return File{}, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: maxUnpackedBytes, UnzipXMLSizeLimit: maxLoadedPartBytes})
	if workbook != nil {
		defer workbook.Close() // A failed open can also have left temporary files.
	}
	if err != nil {
		return File{}, errDamagedWorkbook
	}
	sources, err := listVisibleSheets(archive, workbook)
	if err != nil {
		return File{}, err
	}
	return parseTables(sources, mapping)
}

// checkUnpackedSize reads only the archive's directory. archive/zip fails on a part that exceeds its declared size.
func checkUnpackedSize(archive *zip.Reader) error {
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

func listVisibleSheets(archive *zip.Reader, workbook *excelize.File) ([]tableSource, error) {
	sheetNames := workbook.GetSheetList()
	if len(sheetNames) == 0 {
		return nil, errDamagedWorkbook
	}
	if len(sheetNames) > maxSheetCount {
		return nil, errTooManySheets
	}
	pathByName, err := findSheetPaths(archive, workbook)
	if err != nil {
		return nil, errDamagedWorkbook
	}
	var sources []tableSource
	for _, sheetName := range sheetNames {
		isVisible, err := workbook.GetSheetVisible(sheetName)
		if err != nil {
			return nil, errDamagedWorkbook
		}
		if !isVisible {
			continue
		}
		mergesByRow, err := readMerges(archive, pathByName[sheetName])
		if err != nil {
			return nil, errDamagedWorkbook
		}
		sources = append(sources, tableSource{sheetName: sheetName, records: fillMergedCells(readSheet(workbook, sheetName), mergesByRow)})
	}
	return sources, nil
}

func formatColumnLetters(columnIndex int) string {
	letters, _ := excelize.ColumnNumberToName(columnIndex + 1) // maxColumnCount is within the valid range.
	return letters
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
			if err != nil {
				yield(record{}, errDamagedWorkbook)
				return
			}
			if number > excelize.TotalRows {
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
