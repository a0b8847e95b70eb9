package listparser

import (
	"fmt"
	"regexp"
	"slices"
)

var (
	// otherSheetPattern matches the sheets of a planning workbook that list no guests.
	otherSheetPattern = regexp.MustCompile(`(?i)budget|vendor|supplier|expense|cost|payment|to.?do|task|checklist|programme|menu|summary|instruction`)
	// genericSheetPattern matches the sheet names that name no group.
	genericSheetPattern = regexp.MustCompile(`(?i)^(sheet|page|list|data|all|main|master|final|new|old|copy of|form responses)(\b|\d)`)
)

func parseTables(sources []tableSource, mapping Mapping) (File, error) {
	tables := make([]*table, len(sources))
	for index, source := range sources {
		tables[index] = newTable(index, source)
	}
	guestSheets := findGuestSheets(tables)
	selectedSheets := guestSheets
	if mapping.SheetNames != nil && len(tables) > 1 {
		selectedSheets = mapping.SheetNames
	}

	var file File
	for _, current := range tables {
		current.applyMapping(mapping)
		var initialSection section
		if max(len(guestSheets), len(selectedSheets)) > 1 {
			initialSection = current.getSheetSection()
		}
		// A sheet that is left out is read for its row count and samples, and its errors do not matter.
		readErr := current.readEntries(initialSection)
		isSelected := slices.Contains(selectedSheets, current.sheetName)
		if isSelected {
			if readErr != nil {
				return File{}, readErr
			}
			if err := file.addEntries(current); err != nil {
				return File{}, err
			}
		}
		file.describeTable(current, isSelected)
		current.entries = nil
	}
	return file, nil
}

// getSheetSection reads the sheet's name as a heading. It names no group beside a group column,
// because an empty cell of that column would then replace the guest's group.
func (t *table) getSheetSection() section {
	if genericSheetPattern.MatchString(t.sheetName) {
		return section{}
	}
	named := section{}.withHeading(t.sheetName)
	if t.hasField(FieldGroup) {
		return section{tableLabel: named.tableLabel}
	}
	return named
}

// findGuestSheets returns the names of the tables that look most like guest lists.
func findGuestSheets(tables []*table) []string {
	var names []string
	bestRank := -1
	for _, current := range tables {
		switch rank := current.rankAsGuestList(); {
		case rank > bestRank:
			names, bestRank = []string{current.sheetName}, rank
		case rank == bestRank:
			names = append(names, current.sheetName)
		}
	}
	return names
}

func (t *table) rankAsGuestList() int {
	hasNameHeader := slices.ContainsFunc(t.columns, func(c column) bool { return c.field.isName() && !c.isUncertain })
	switch {
	case !t.hasName():
		return 0
	case otherSheetPattern.MatchString(t.sheetName):
		return 1
	case hasNameHeader || t.hasField(FieldPhone) || t.hasField(FieldEmail) || isHeading(t.sheetName, true):
		return 3
	default:
		return 2
	}
}

func (f *File) addEntries(source *table) error {
	if !source.hasName() && source.recordCount > 0 {
		location := ""
		if source.sheetName != "" {
			location = fmt.Sprintf(" on the sheet “%s”", source.sheetName)
		}
		return newFileError("We can’t tell which column has the names" + location + ". Put “Name” above it and try again.")
	}
	f.Entries, f.Headings = append(f.Entries, source.entries...), append(f.Headings, source.headings...)
	if len(f.Entries) > maxEntryCount {
		return errTooManyRows
	}
	return nil
}

func (f *File) describeTable(source *table, isSelected bool) {
	if source.sheetName == "" {
		f.Columns = source.describeColumns()
		return
	}
	if source.recordCount == 0 {
		return
	}
	rowCount := len(source.entries)
	if !source.hasName() {
		rowCount = source.recordCount
	}
	f.Sheets = append(f.Sheets, Sheet{Name: source.sheetName, RowCount: rowCount, IsSelected: isSelected})
	for _, described := range source.describeColumns() {
		index := slices.IndexFunc(f.Columns, func(existing Column) bool { return existing.Key == described.Key })
		if index < 0 {
			index, f.Columns = len(f.Columns), append(f.Columns, described)
		}
		f.Columns[index].SheetNames = append(f.Columns[index].SheetNames, source.sheetName)
	}
}
