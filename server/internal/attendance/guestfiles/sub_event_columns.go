package guestfiles

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"ariya/internal/api"
	"ariya/internal/attendance/listparser"
)

var (
	listHeaderPattern = regexp.MustCompile(`(?i)\b(sessions?|events?|days?|ceremony|ceremonies|invited|attending)\b`)
	yesPattern        = regexp.MustCompile(`(?i)^(y|yes|yeah|yep|true|ok|okay|invited?|[1-9]\d?)\b|^[✅✔✓☑√]`)
	noPattern         = regexp.MustCompile(`(?i)^(n|na|no|nope|not|none|nil|false|0)\b|^[❌✗✘✖\p{Pd}]`)
	crossPattern      = regexp.MustCompile(`^[xX×]$`)
)

// subEventColumns reads the columns of one file that invite guests to sub-events.
type subEventColumns struct {
	names       subEventNames
	choices     api.ImportChoices
	columnByKey map[string]api.SubEventColumn
}

// cellReading is the meaning of one cell. Its zero value changes nothing.
type cellReading struct {
	changes api.SubEventInvitations
	warning string
}

// claimColumn implements listparser.Mapping.ClaimColumn.
func (c subEventColumns) claimColumn(column listparser.Column) bool {
	if len(c.names) == 0 {
		return false
	}
	meaning, isClaimed := c.choices.SubEventColumns[column.Key]
	if _, hasField := c.choices.Columns[column.Key]; !isClaimed && !hasField {
		meaning, isClaimed = c.guessMeaning(column)
	}
	if isClaimed {
		c.columnByKey[column.Key] = meaning
	}
	return isClaimed
}

// guessMeaning leaves alone a column that has another field, such as "Party" beside a sub-event called "After-party".
func (c subEventColumns) guessMeaning(column listparser.Column) (meaning api.SubEventColumn, isFound bool) {
	if column.Field != listparser.FieldIgnored || listparser.IsExportOnlyHeader(column.Label) {
		return meaning, false
	}
	isMostly := func(matches func(string) bool) bool {
		return 2*len(slices.DeleteFunc(slices.Clone(column.Samples), matches)) < len(column.Samples)
	}
	if ids := c.names.findByPhrase(strings.TrimPrefix(column.Label, listparser.SubEventHeaderPrefix)); len(ids) == 1 && isMostly(isMark) {
		return api.SubEventColumn{SubEventID: &ids[0]}, true
	}
	return meaning, listHeaderPattern.MatchString(column.Label) && isMostly(func(cell string) bool { return c.readList(cell).warning == "" })
}

// applyTo gives each of rows, which parallels file.Entries, the invitations of its cells.
func (c subEventColumns) applyTo(rows []*row, file listparser.File) {
	for _, column := range file.Columns {
		meaning, isClaimed := c.columnByKey[column.Key]
		if !isClaimed {
			continue
		}
		rowsByCell := map[string][]*row{}
		for index, entry := range file.Entries {
			if cell, isInSheet := entry.ClaimedCells[column.Key]; isInSheet {
				rowsByCell[cell] = append(rowsByCell[cell], rows[index])
			}
		}
		readCell := c.readList
		if meaning.SubEventID != nil {
			readCell = newMarkReader(meaning.SubEventID.String(), rowsByCell)
		}
		for cell, cellRows := range rowsByCell {
			reading := readCell(cell)
			for _, current := range cellRows {
				current.applyReading(reading)
			}
		}
	}
}

func (c subEventColumns) readList(cell string) cellReading {
	if cell == "" {
		return cellReading{}
	}
	ids, isValid := c.names.parseList(cell)
	if !isValid {
		return cellReading{warning: fmt.Sprintf("We couldn’t match “%s” to your sessions, so it was skipped.", truncateCell(cell))}
	}
	changes := api.SubEventInvitations{}
	for _, name := range c.names {
		changes[name.id.String()] = slices.Contains(ids, name.id)
	}
	return cellReading{changes: changes}
}

// newMarkReader reads a cell by the other cells of its column. An "x" is a tick unless the column has a Yes,
// and an empty cell is a No only in a column that marks nothing but the invited guests.
func newMarkReader(subEventID string, rowsByCell map[string][]*row) func(cell string) cellReading {
	var hasYes, hasNo, hasCross bool
	for cell := range rowsByCell {
		hasYes, hasNo, hasCross = hasYes || yesPattern.MatchString(cell), hasNo || noPattern.MatchString(cell), hasCross || crossPattern.MatchString(cell)
	}
	marksOnlyInvited := !hasNo && hasYes != hasCross
	return func(cell string) cellReading {
		switch {
		case yesPattern.MatchString(cell), crossPattern.MatchString(cell) && !hasYes:
			return cellReading{changes: api.SubEventInvitations{subEventID: true}}
		case isMark(cell), cell == "" && marksOnlyInvited:
			return cellReading{changes: api.SubEventInvitations{subEventID: false}}
		case cell == "":
			return cellReading{}
		default:
			return cellReading{warning: fmt.Sprintf("“%s” isn’t Yes or No, so it changes no session.", truncateCell(cell))}
		}
	}
}

func isMark(cell string) bool {
	return yesPattern.MatchString(cell) || noPattern.MatchString(cell) || crossPattern.MatchString(cell)
}
