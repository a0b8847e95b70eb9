package guestfiles

import (
	"iter"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"ariya/internal/platform/csvexport"
	"ariya/internal/platform/text"
)

const (
	// sampleSize is the number of records from which the header and the columns are detected.
	sampleSize = 200
	// maxColumnCount and maxCellBytes are far above any valid value, and bound the work for one record.
	maxColumnCount = 256
	maxCellBytes   = 1024
)

var (
	errNoNameColumn = newFileError("We can’t tell which column has the names. Put “Name” above it and try again.")

	// textFormulaPattern matches ="0803…", which exporters write to keep a leading zero.
	textFormulaPattern = regexp.MustCompile(`^="([\d +]*)"$`)
	// totalRowPattern matches the joined cells of a row that has only the word "Total" and sums.
	totalRowPattern = regexp.MustCompile(`(?i)^ *(grand |sub-?)?totals?( guests)?:?[\d .,]*$`)
)

// record is one row of a table. number is what the user's editor shows for it.
type record struct {
	number int
	cells  []string
}

// recordSource yields the records that are not empty, from the first one each time it is iterated.
type recordSource = iter.Seq2[record, error]

// parseTable reads records twice: a sample for the layout, then every record without keeping its cells.
func parseTable(records recordSource) (parsedFile, error) {
	tableLayout := detectLayout(readSample(records))
	file := parsedFile{notes: tableLayout.describeUnusedColumns()}
	for current, err := range records {
		if err != nil {
			return parsedFile{}, err
		}
		if current.number < tableLayout.header.number || slices.Equal(current.cells, tableLayout.header.cells) || current.isTotal() {
			continue
		}
		if !tableLayout.hasName() {
			return parsedFile{}, errNoNameColumn
		}
		if err := file.addRow(parseEntry(current.number, tableLayout.readEntry(current))); err != nil {
			return parsedFile{}, err
		}
	}
	return file, nil
}

// readSample stops at an error, which parseTable reports when it reaches the same record.
func readSample(records recordSource) []record {
	var sample []record
	for current, err := range records {
		if err != nil || len(sample) == sampleSize {
			break
		}
		sample = append(sample, current)
	}
	return sample
}

func newRecord(number int, rawCells []string) record {
	cells := make([]string, min(len(rawCells), maxColumnCount))
	for index := range cells {
		cells[index] = cleanCell(rawCells[index])
	}
	return record{number, cells}
}

func cleanCell(cell string) string {
	if cell = strings.TrimSpace(cell); cell == "" {
		return ""
	}
	cell = text.CleanLine(cell[:min(len(cell), maxCellBytes)])
	return csvexport.UnescapeText(textFormulaPattern.ReplaceAllString(cell, "$1"))
}

func (r record) isEmpty() bool {
	return !slices.ContainsFunc(r.cells, hasContent)
}

// hasContent is false for decoration, such as a rule of dashes or a chat's code fence.
func hasContent(cell string) bool {
	return strings.ContainsFunc(cell, unicode.IsLetter) || strings.ContainsFunc(cell, unicode.IsDigit)
}

func (r record) isTotal() bool {
	return totalRowPattern.MatchString(strings.Join(r.cells, " "))
}

func (r record) getCell(column int) string {
	if column >= len(r.cells) {
		return ""
	}
	return r.cells[column]
}
