package listparser

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"ariya/internal/attendance/guestnames"
	"ariya/internal/platform/csvexport"
)

// fieldChildren is the key in list.columnsByField of the FieldCompanions columns that hold children.
const fieldChildren Field = "children"

// landlineHeaderPattern matches the phone columns that are least likely to receive an SMS.
var landlineHeaderPattern = regexp.MustCompile(`\b(home|business|work|office|company|car|other|alt\w*)\b`)

// list is a range of columns with one guest a row. A table has several when they stand side by side.
type list struct {
	// end is exclusive.
	start, end     int
	columnsByField map[Field][]int
}

// splitLists starts a list at each repetition of the name column.
func (l layout) splitLists() []list {
	nameColumns := l.findColumns(FieldName)
	if firstNames := l.findColumns(FieldFirstName); len(firstNames) > len(nameColumns) {
		nameColumns = firstNames
	}
	var lists []list
	start := 0
	for position := 1; position < len(nameColumns); position++ {
		end := l.findListStart(start, nameColumns[position-1], nameColumns[position])
		lists, start = append(lists, l.newList(start, end)), end
	}
	return append(lists, l.newList(start, maxColumnCount))
}

// findListStart includes the columns that lead up to a list's names, such as "S/N" and "Title".
func (l layout) findListStart(previousStart, previousNameColumn, nameColumn int) int {
	if gap := l.findLastGap(previousNameColumn, nameColumn); gap >= 0 {
		return gap + 1
	}
	width, start := nameColumn-previousNameColumn, nameColumn
	for start-1 > previousNameColumn && start-width > previousStart && l.columns[start-1].field == l.columns[start-1-width].field {
		start--
	}
	return start
}

func (l layout) newList(start, end int) list {
	result := list{start: start, end: end, columnsByField: map[Field][]int{}}
	var landlines []int
	for index := start; index < end; index++ {
		switch current := l.columns[index]; {
		case current.field == FieldIgnored:
		case current.field == FieldPhone && landlineHeaderPattern.MatchString(current.header):
			landlines = append(landlines, index)
		case current.field == FieldCompanions && childCountPattern.MatchString(current.header):
			result.columnsByField[fieldChildren] = append(result.columnsByField[fieldChildren], index)
		default:
			result.columnsByField[current.field] = append(result.columnsByField[current.field], index)
		}
	}
	result.columnsByField[FieldPhone] = append(result.columnsByField[FieldPhone], landlines...)
	return result
}

// readValues returns the cells of field that are not blank.
func (l list) readValues(current record, field Field) []string {
	var values []string
	for _, index := range l.columnsByField[field] {
		cell := current.getCell(index)
		if field != FieldName {
			cell = removePlaceholder(cell)
		}
		// A count in a merged cell is the total of its rows, and must not multiply.
		if cell != "" && (field != FieldPartySize || !current.isInherited(index)) {
			values = append(values, csvexport.UnescapeText(cell))
		}
	}
	return values
}

func (l list) readValue(current record, field Field) string {
	return cmp.Or(l.readValues(current, field)...)
}

func (l list) readEntry(current, header record) Entry {
	entry := Entry{
		RowNumber: current.number, Name: l.readName(current), PartySize: l.readPartySize(current),
		GroupName: l.readValue(current, FieldGroup), TableLabel: l.readValue(current, FieldTable), Note: l.readNote(current, header),
	}
	if guestID, err := uuid.Parse(l.readValue(current, FieldGuestID)); err == nil {
		entry.GuestID = guestID
	}
	entry.setContacts(l.readValues(current, FieldPhone), l.readValues(current, FieldEmail))
	return entry
}

// readName adds to a full name only the parts that it lacks: "Name" beside "Surname" can be either a first or a full name.
func (l list) readName(current record) string {
	name, firstName := l.readValue(current, FieldName), l.readValue(current, FieldFirstName)
	laterParts := slices.Concat(l.readValues(current, FieldMiddleName), l.readValues(current, FieldLastName))
	if name == "" {
		name = strings.TrimSpace(firstName + " " + strings.Join(laterParts, " "))
	} else if firstName == "" {
		for _, part := range laterParts {
			if !guestnames.Contains(name, part) {
				name += " " + part
			}
		}
	}
	if title := l.readValue(current, FieldTitle); title != "" && name != "" && !guestnames.Contains(name, title) {
		return title + " " + name
	}
	return name
}

// readNote keeps the header with a value that means nothing alone: "Aso-ebi: Paid".
func (l list) readNote(current, header record) string {
	var parts []string
	for _, index := range l.columnsByField[FieldNote] {
		value, label := csvexport.UnescapeText(removePlaceholder(current.getCell(index))), header.getCell(index)
		switch {
		case value == "":
		case label == "" || noteHeaderPattern.MatchString(label):
			parts = append(parts, value)
		default:
			parts = append(parts, strings.TrimRight(label, ":?")+": "+value)
		}
	}
	return strings.Join(parts, "; ")
}
