package listparser

import (
	"fmt"
	"slices"
	"strings"
)

const (
	maxSampleCount = 3
	// maxHeadingCount is the number of headings that a table reports.
	maxHeadingCount = 1000
)

// tableSource is a sheet, or a whole text file.
type tableSource struct {
	sheetName string
	records   recordSource
	// isGenerated marks records that no person laid out, and that therefore have no headings.
	isGenerated bool
}

// table reads its records twice: a sample for the layout, then every record without keeping its cells.
type table struct {
	tableSource
	layout
	index          int
	columnKeys     []string
	claimedColumns []int

	// readEntries fills in the rest.
	entries         []Entry
	headings        []string
	samplesByColumn map[int][]string
	recordCount     int
}

func newTable(index int, source tableSource) *table {
	result := &table{tableSource: source, layout: detectLayout(readSample(source.records)), index: index, samplesByColumn: map[int][]string{}}
	countByHeader := map[string]int{}
	for columnIndex, current := range result.columns {
		countByHeader[current.header]++
		key := fmt.Sprintf("%s/%d/%s", current.header, countByHeader[current.header], current.field)
		if current.header == "" {
			key = fmt.Sprintf("%d/%d", index, columnIndex)
		}
		result.columnKeys = append(result.columnKeys, key)
	}
	return result
}

func (t *table) applyMapping(mapping Mapping) {
	for index, key := range t.columnKeys[:maxColumnCount] {
		if field, isChosen := mapping.FieldByColumnKey[key]; isChosen {
			t.columns[index].field, t.columns[index].isUncertain = field, false
		}
		if mapping.ClaimColumn == nil || t.columns[index].header == "" && len(t.columns[index].cells) == 0 {
			continue
		}
		if mapping.ClaimColumn(Column{Key: key, Label: t.header.getCell(index), Samples: t.columns[index].cells, Field: t.columns[index].field}) {
			t.columns[index].field, t.columns[index].isUncertain = FieldIgnored, false
			t.claimedColumns = append(t.claimedColumns, index)
		}
	}
}

// readEntries reads each list of the table, starting in initialSection.
func (t *table) readEntries(initialSection section) error {
	var readers []*listReader
	for _, current := range t.splitLists() {
		readers = append(readers, newListReader(t, current, initialSection))
	}
	for current, err := range t.records {
		if err != nil {
			return err
		}
		for _, reader := range readers {
			if columnIndex, isHeading := reader.readRecord(current); isHeading {
				t.applyHeading(readers, current, columnIndex)
			}
		}
		if current.number > t.header.number {
			t.recordCount++
		}
		if len(t.entries) > maxEntryCount || t.recordCount > 2*maxEntryCount {
			return errTooManyRows
		}
	}
	return nil
}

// applyHeading starts a section in each list that the cell at columnIndex spans.
func (t *table) applyHeading(readers []*listReader, current record, columnIndex int) {
	for _, reader := range readers {
		if reader.end > columnIndex && reader.start <= current.getLastMergedColumn(columnIndex) {
			reader.section = reader.section.withHeading(current.cells[columnIndex])
		}
	}
	t.reportHeading(current.cells[columnIndex])
}

func (t *table) reportHeading(heading string) {
	if len(t.headings) < maxHeadingCount {
		t.headings = append(t.headings, heading)
	}
}

func (t *table) collectSamples(current record, columnIndexes []int) {
	for _, index := range columnIndexes {
		if samples := t.samplesByColumn[index]; len(samples) < maxSampleCount && !slices.Contains(samples, current.cells[index]) {
			t.samplesByColumn[index] = append(samples, current.cells[index])
		}
	}
}

// describeColumns returns the columns that have a value in any row, and not only in the sample.
func (t *table) describeColumns() []Column {
	var described []Column
	for index, current := range t.columns {
		if samples := t.samplesByColumn[index]; len(samples) > 0 {
			described = append(described, Column{
				Key: t.columnKeys[index], Label: t.formatColumnLabel(index), Samples: samples, Field: current.field, IsUncertain: current.isUncertain,
			})
		}
	}
	return described
}

func (t *table) formatColumnLabel(index int) string {
	header := t.header.getCell(index)
	otherHeaders := slices.DeleteFunc(slices.Clone(t.header.cells), func(cell string) bool { return strings.EqualFold(cell, header) })
	switch {
	case header == "":
		return "Column " + formatColumnLetters(index)
	case len(otherHeaders) < len(t.header.cells)-1:
		return header + " (column " + formatColumnLetters(index) + ")"
	default:
		return header
	}
}
