package listparser

import (
	"iter"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"ariya/internal/platform/text"
)

const (
	// sampleSize is the number of records from which the header and the columns are detected.
	sampleSize = 200
	// maxColumnCount and maxCellBytes are above any valid value, and bound the work for one record.
	maxColumnCount = 256
	maxCellBytes   = 2048
)

// textFormulaPattern matches ="0803…", which exporters write to keep a leading zero.
var textFormulaPattern = regexp.MustCompile(`^="([\d +]*)"$`)

// record is one row of a table. number is what the user's editor shows for it.
type record struct {
	number int
	cells  []string
	// mergeByColumn holds the merged ranges that cover the row, by their first column.
	mergeByColumn map[int]mergedRange
}

// recordSource yields the records that are not empty, from the first one each time it is iterated.
type recordSource = iter.Seq2[record, error]

// readSample stops at an error, which table.readEntries reports when it reaches the same record.
func readSample(records recordSource) []record {
	var sample []record
	for current, err := range records {
		if err != nil {
			break
		}
		if sample = append(sample, current); len(sample) == sampleSize {
			break
		}
	}
	return sample
}

func newRecord(number int, rawCells []string) record {
	cells := make([]string, min(len(rawCells), maxColumnCount))
	for index := range cells {
		cells[index] = cleanCell(rawCells[index])
	}
	return record{number: number, cells: cells}
}

func cleanCell(cell string) string {
	if cell = strings.TrimSpace(cell); cell == "" {
		return ""
	}
	return textFormulaPattern.ReplaceAllString(text.CleanLine(cell[:min(len(cell), maxCellBytes)]), "$1")
}

func (r record) isEmpty() bool {
	return !slices.ContainsFunc(r.cells, hasContent)
}

// hasContent is false for decoration, such as a rule of dashes or a chat's code fence.
func hasContent(cell string) bool {
	return strings.ContainsFunc(cell, unicode.IsLetter) || strings.ContainsFunc(cell, unicode.IsDigit)
}

func (r record) getCell(columnIndex int) string {
	if columnIndex >= len(r.cells) {
		return ""
	}
	return r.cells[columnIndex]
}

// isInherited reports whether the cell continues a merged range from an earlier row.
func (r record) isInherited(columnIndex int) bool {
	merge, isMerged := r.mergeByColumn[columnIndex]
	return isMerged && merge.firstRow < r.number
}

// getLastMergedColumn returns columnIndex itself for a cell that is not merged.
func (r record) getLastMergedColumn(columnIndex int) int {
	return max(columnIndex, r.mergeByColumn[columnIndex].lastColumn)
}

// listFilledColumns returns the indexes from start to end, exclusive, at which the row has content of its own.
func (r record) listFilledColumns(start, end int) []int {
	var indexes []int
	for index := start; index < min(end, len(r.cells)); index++ {
		if hasContent(r.cells[index]) && !r.isInherited(index) {
			indexes = append(indexes, index)
		}
	}
	return indexes
}
