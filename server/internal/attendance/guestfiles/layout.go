package guestfiles

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"
)

var (
	phoneCellPattern = regexp.MustCompile(`^['+(]*(\d[ ().\p{Pd}/,;+]*){10,}$|^` + scientificNotation + `$`)
	emailCellPattern = regexp.MustCompile(`^[^\s,;|]+@[^\s,;|]+$`)
)

// layout maps the columns of a table to fields.
type layout struct {
	// header is the zero value for a table without one.
	header  record
	columns []column
}

type column struct {
	meaning field
	// values are the column's cells in the sample, without the blank ones.
	values []string
}

// detectLayout finds each field by its header, and otherwise by the content of the columns.
func detectLayout(sample []record) layout {
	var result layout
	headerIndex := findHeaderIndex(sample)
	if headerIndex >= 0 {
		result.header = sample[headerIndex]
	}
	result.columns = collectColumns(result.header, sample[headerIndex+1:])

	result.assignByContent(fieldPhone, func(c column) bool { return c.isMostly(phoneCellPattern.MatchString) })
	result.assignByContent(fieldEmail, func(c column) bool { return c.isMostly(emailCellPattern.MatchString) })
	if !result.hasName() {
		result.assignByContent(fieldName, func(c column) bool { return c.isMostly(isNameLike) })
	}
	// Under an unknown header, such as "Age", numbers are not taken for a party size.
	if headerIndex < 0 {
		if len(result.columns) > 0 && result.columns[0].isIncreasing() {
			result.columns[0].meaning = fieldSerialNumber
		}
		result.assignByContent(fieldPartySize, func(c column) bool { return c.isMostly(partySizePattern.MatchString) })
	}
	return result
}

func collectColumns(header record, body []record) []column {
	columnCount := len(header.cells)
	for _, current := range body {
		columnCount = max(columnCount, len(current.cells))
	}
	columns := make([]column, columnCount)
	for index := range columns {
		for _, current := range body {
			if value := removePlaceholder(current.getCell(index)); value != "" {
				columns[index].values = append(columns[index].values, value)
			}
		}
		columns[index].meaning = columns[index].resolveHeader(classifyHeader(header.getCell(index)))
	}
	return columns
}

// assignByContent gives meaning, unless a column has it, to the first unknown column that matches.
func (l layout) assignByContent(meaning field, matches func(column) bool) {
	index := slices.IndexFunc(l.columns, func(c column) bool { return c.meaning == fieldUnknown && matches(c) })
	if index >= 0 && !l.hasField(meaning) {
		l.columns[index].meaning = meaning
	}
}

func (l layout) hasField(meaning field) bool {
	return slices.ContainsFunc(l.columns, func(c column) bool { return c.meaning == meaning })
}

func (l layout) hasName() bool {
	return l.hasField(fieldName) || l.hasField(fieldFirstName) || l.hasField(fieldLastName)
}

func (l layout) countUsedColumns() int {
	return len(slices.DeleteFunc(slices.Clone(l.columns), func(c column) bool { return c.meaning == fieldUnknown }))
}

func (l layout) describeUnusedColumns() []string {
	var labels []string
	for index, current := range l.columns {
		if current.meaning == fieldUnknown && len(current.values) > 0 {
			labels = append(labels, cmp.Or(truncateCell(l.header.getCell(index)), fmt.Sprintf("column %d", index+1)))
		}
	}
	if len(labels) == 0 {
		return nil
	}
	return []string{"Columns not imported: " + strings.Join(labels, ", ") + "."}
}

func (l layout) readEntry(current record) entry {
	cells := map[field]string{}
	for index, source := range l.columns {
		cells[source.meaning] = cmp.Or(cells[source.meaning], current.getCell(index))
	}
	return entry{
		name: joinName(cells), phone: cells[fieldPhone], email: cells[fieldEmail],
		partySize: cells[fieldPartySize], groupName: cells[fieldGroup], tableLabel: cells[fieldTable],
	}
}

// joinName also handles "Name" beside "Surname", where it can be either the first name or the full one.
func joinName(cells map[field]string) string {
	name := cmp.Or(cells[fieldName], cells[fieldFirstName]+" "+cells[fieldMiddleName])
	if !strings.Contains(" "+name+" ", " "+cells[fieldLastName]+" ") {
		name += " " + cells[fieldLastName]
	}
	if strings.TrimSpace(name) == "" {
		return ""
	}
	return strings.TrimSpace(cells[fieldTitle] + " " + name)
}

// resolveHeader settles the headers with two meanings: "Guests" can be a count, "Contact" an email, "No" a phone number.
func (c column) resolveHeader(meaning field) field {
	switch {
	case meaning == fieldName && c.isMostly(partySizePattern.MatchString):
		return fieldPartySize
	case meaning == fieldPhone && c.isMostly(emailCellPattern.MatchString):
		return fieldEmail
	case meaning == fieldSerialNumber && c.isMostly(phoneCellPattern.MatchString):
		return fieldUnknown
	default:
		return meaning
	}
}

func (c column) isMostly(matches func(string) bool) bool {
	return 2*len(slices.DeleteFunc(slices.Clone(c.values), matches)) < len(c.values)
}

func (c column) isIncreasing() bool {
	previous := -1
	for _, value := range c.values {
		number, err := strconv.Atoi(strings.TrimSuffix(value, "."))
		if err != nil || number <= previous || phoneCellPattern.MatchString(value) {
			return false
		}
		previous = number
	}
	return true
}

func isValueLike(cell string) bool {
	return phoneCellPattern.MatchString(cell) || emailCellPattern.MatchString(cell) || partySizePattern.MatchString(cell)
}

func isNameLike(cell string) bool {
	return strings.ContainsFunc(cell, unicode.IsLetter) && !strings.Contains(cell, "@") && !phoneInLinePattern.MatchString(cell) &&
		!listMarkerPattern.MatchString(cell)
}
