package listparser

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
)

var (
	// decimalLabelPattern matches a table number that a script wrote as "4.0".
	decimalLabelPattern = regexp.MustCompile(`^(\d+)[.,]0+$`)
	// annotatedNamePattern captures the name and the plus-ones of a cell such as "3. Kemi Lawal +1".
	annotatedNamePattern = regexp.MustCompile(`^(?:\d{1,3}[.)] )?(.*?)(?: ?\(?(\+ ?\d)\)?)?$`)
)

// listReader tells the guests of one list from its headings, totals and repeated headers.
type listReader struct {
	list
	table   *table
	section section
	// hasTypedLines marks name cells that can also hold a contact, a count or a table, as the lines of a chat do.
	hasTypedLines     bool
	hasSerialNumbers  bool
	hasUpperCaseNames bool
}

func newListReader(source *table, columns list, initialSection section) *listReader {
	reader := &listReader{list: columns, table: source, section: initialSection}
	hasOtherFields := false
	for offset, current := range source.columns[columns.start:columns.end] {
		if current.field == FieldName && current.isNamedAfterSide() {
			reader.section = section{groupName: source.header.getCell(columns.start + offset)}
		}
		reader.hasSerialNumbers = reader.hasSerialNumbers || current.isSerialNumber && len(current.values) > 0
		reader.hasUpperCaseNames = reader.hasUpperCaseNames ||
			current.field.isName() && isUpperCase(strings.Join(current.values, ""))
		hasOtherFields = hasOtherFields || len(current.values) > 0 && current.field != FieldName && !current.isSerialNumber
	}
	reader.hasTypedLines = !source.isGenerated && (len(source.header.cells) == 0 || !hasOtherFields)
	return reader
}

// readRecord adds the record's guest to the table, or returns the column of a heading.
func (r *listReader) readRecord(current record) (headingColumn int, isHeading bool) {
	filled := current.listFilledColumns(r.start, r.end)
	switch {
	case len(filled) == 0, r.isHeader(current, filled), isTotal(current, filled):
	case current.number < r.table.header.number:
		if r.isHeadingAboveHeader(current, filled) {
			return filled[0], true
		}
		r.table.reportHeading(current.cells[filled[0]])
	case !r.table.isGenerated && (r.isSectionHeading(current, filled) || isRepeatedHeading(current, filled)):
		return filled[len(filled)-1], true
	default:
		r.table.collectSamples(current, filled)
		r.addEntry(current)
	}
	return 0, false
}

func (r *listReader) isHeader(current record, filled []int) bool {
	return !slices.ContainsFunc(filled, func(index int) bool { return !strings.EqualFold(current.cells[index], r.table.header.getCell(index)) })
}

func isTotal(current record, filled []int) bool {
	return totalPattern.MatchString(strings.Join(current.cells[filled[0]:filled[len(filled)-1]+1], " "))
}

// isHeadingAboveHeader accepts any text where each of several lists has its own, because a title stands alone.
func (r *listReader) isHeadingAboveHeader(current record, filled []int) bool {
	return len(filled) == 1 && (isHeading(current.cells[filled[0]], false) || len(current.listFilledColumns(0, maxColumnCount)) > 1 ||
		current.number == r.table.header.number-1 && isHeading(current.cells[filled[0]], true))
}

func (r *listReader) isSectionHeading(current record, filled []int) bool {
	isNumbered := len(filled) == 2 && r.table.columns[filled[0]].isSerialNumber
	if len(filled) > 1 && !isNumbered {
		return false
	}
	index := filled[len(filled)-1]
	cell, lastMergedColumn := current.cells[index], current.getLastMergedColumn(index)
	switch {
	case !isNameLike(cell):
		return false
	case lastMergedColumn > index && !r.table.columns[lastMergedColumn].field.isNamePart() && !r.table.columns[lastMergedColumn].isEmpty():
		return true
	case r.table.columns[index].isSerialNumber, titlePattern.MatchString(cell):
		return true
	default:
		isEmphasized := !r.table.columns[index].field.isName() || lastMergedColumn > index ||
			!isNumbered && (r.hasSerialNumbers || isUpperCase(cell) && !r.hasUpperCaseNames)
		return isHeading(cell, isEmphasized)
	}
}

// isRepeatedHeading detects a merged heading that an exporter copied into each of its cells.
func isRepeatedHeading(current record, filled []int) bool {
	first := current.cells[filled[0]]
	return len(filled) > 1 && !slices.ContainsFunc(filled, func(index int) bool { return current.cells[index] != first }) &&
		isHeading(first, len(filled) > 2)
}

func (r *listReader) addEntry(current record) {
	// The further rows of a merged name cell belong to the guest above.
	if slices.ContainsFunc(r.columnsByField[FieldName], current.isInherited) {
		return
	}
	entry := r.readEntry(current, r.table.header)
	if entry.GuestID == uuid.Nil { // An exported row is exact.
		entry = r.cleanTypedEntry(entry)
	}
	if entry.Name == "" && entry.Phone == "" && entry.Email == "" && entry.GuestID == uuid.Nil {
		return
	}
	entry.ClaimedCells = r.readClaimedCells(current)
	entry.Key, entry.SheetName = fmt.Sprintf("%d/%d/%d", r.table.index, current.number, r.start), r.table.sheetName
	r.table.entries = append(r.table.entries, r.section.applyTo(entry))
}

// readClaimedCells also collects their samples, because a tick alone does not fill a column.
func (r *listReader) readClaimedCells(current record) map[string]string {
	if len(r.table.claimedColumns) == 0 {
		return nil
	}
	cells := map[string]string{}
	for _, index := range r.table.claimedColumns {
		if index < r.start || index >= r.end {
			continue
		}
		cells[r.table.columnKeys[index]] = current.getCell(index)
		if current.getCell(index) != "" {
			r.table.collectSamples(current, []int{index})
		}
	}
	return cells
}

func (r *listReader) cleanTypedEntry(entry Entry) Entry {
	entry.Name = removePlaceholder(removeTicks(entry.Name))
	entry.TableLabel = decimalLabelPattern.ReplaceAllString(removeTicks(entry.TableLabel), "$1")
	if entry.GroupName == entry.Name { // The Knot names a household of one after its guest.
		entry.GroupName = ""
	}
	if !r.hasTypedLines {
		if match := annotatedNamePattern.FindStringSubmatch(entry.Name); match != nil && isNameLike(match[1]) {
			entry.Name, entry.PartySize = match[1], cmp.Or(entry.PartySize, match[2])
		}
		return entry
	}
	if isTableReference(entry.TableLabel) {
		_, entry.TableLabel = cutTable(entry.TableLabel)
	}
	parts := splitLine(entry.Name)
	entry.Name, entry.Phone, entry.Email = parts.Name, cmp.Or(entry.Phone, parts.Phone), cmp.Or(entry.Email, parts.Email)
	entry.PartySize, entry.TableLabel = cmp.Or(entry.PartySize, parts.PartySize), cmp.Or(entry.TableLabel, parts.TableLabel)
	entry.Warning = cmp.Or(entry.Warning, parts.Warning)
	return entry
}
