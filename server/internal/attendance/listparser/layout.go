package listparser

import (
	"regexp"
	"slices"
	"strings"
)

var (
	// partialCountPattern matches a header that counts only a part of the party.
	partialCountPattern = regexp.MustCompile(`\b(adults?|definitely|maybe)\b`)
	childCountPattern   = regexp.MustCompile(`\b(child(ren)?|kids?)\b`)
	// followUpPattern matches a question that takes its subject from the previous one.
	followUpPattern = regexp.MustCompile(`^if (yes|so) how many\b`)
)

// layout is the guessed meaning of a table's columns.
type layout struct {
	// header is the zero value for a table without one.
	header record
	// columns has an empty element after the last possible column, so that each has a successor.
	columns []column
}

// detectLayout finds each field by its header, and by content for a column that has none.
func detectLayout(sample []record) layout {
	result := layout{columns: make([]column, maxColumnCount+1)}
	headerIndex := findHeaderIndex(sample)
	if headerIndex >= 0 {
		result.header = sample[headerIndex]
	}
	for index, cell := range result.header.cells {
		header := normalizeHeader(cell)
		result.columns[index] = column{header: header, field: classifyHeader(cell)}
		if index > 0 && result.columns[index-1].field == FieldCompanions && followUpPattern.MatchString(header) {
			result.columns[index] = column{header: result.columns[index-1].header + " " + header, field: FieldCompanions}
		}
	}
	for _, current := range sample[headerIndex+1:] {
		for index, cell := range current.cells {
			if cell == "" || cell == result.header.getCell(index) {
				continue
			}
			result.columns[index].cells = append(result.columns[index].cells, cell)
			if removePlaceholder(cell) != "" {
				result.columns[index].values = append(result.columns[index].values, removeTicks(cell))
			}
		}
	}

	for index := range result.columns {
		if result.header.getCell(index) != "" {
			result.columns[index].resolveHeader(result.isBeforeName(index))
		}
	}
	result.chooseNameColumns()
	for _, current := range result.splitLists() {
		result.choosePartySizeColumns(current)
		result.ignoreAllButFirst(current.columnsByField[FieldGroup])
		result.ignoreAllButFirst(current.columnsByField[FieldTable])
	}
	for index := range result.columns {
		if result.header.getCell(index) == "" {
			result.guessFromContent(index)
		}
	}
	if headerIndex >= 0 && !result.hasName() {
		result.suggestNameColumn()
	}
	return result
}

func (l layout) findColumns(field Field) []int {
	var indexes []int
	for index := range l.columns {
		if l.columns[index].field == field {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

func (l layout) hasField(field Field) bool {
	return len(l.findColumns(field)) > 0
}

func (l layout) hasName() bool {
	return slices.ContainsFunc(l.columns, func(c column) bool { return c.field.isName() })
}

func (l layout) isBeforeName(index int) bool {
	return l.columns[index+1].field.isNamePart() || !slices.ContainsFunc(l.columns[:index], func(c column) bool { return c.field.isName() })
}

// chooseNameColumns keeps one name column for each list, and prefers "Your name" to "Name on the card".
func (l layout) chooseNameColumns() {
	if !l.hasField(FieldFirstName) && !l.hasField(FieldName) {
		for _, index := range l.findColumns(FieldMiddleName) { // "Surname" beside "Other names"
			l.columns[index].field = FieldFirstName
		}
	}
	firstNames, fullNames := l.findColumns(FieldFirstName), l.findColumns(FieldName)
	if len(firstNames) > 0 {
		l.keepListStarts(firstNames, firstNames[0])
	}
	exactPosition := slices.IndexFunc(fullNames, func(index int) bool {
		return exactNamePattern.MatchString(l.columns[index].header) && len(l.columns[index].values) > 0
	})
	switch {
	case exactPosition >= 0:
		l.keepListStarts(fullNames, fullNames[exactPosition])
	case len(firstNames) > 0:
		l.ignoreColumns(fullNames)
	case len(fullNames) > 0:
		l.keepListStarts(fullNames, fullNames[0])
	}
}

// keepListStarts ignores each of candidates that is neither primary nor its counterpart in an adjacent list.
func (l layout) keepListStarts(candidates []int, primary int) {
	l.ignoreColumns(slices.DeleteFunc(slices.Clone(candidates), func(index int) bool {
		return index == primary || index > primary && l.startsAdjacentList(index, primary)
	}))
}

// startsAdjacentList reports whether the name column at index belongs to another list than the one at primary.
func (l layout) startsAdjacentList(index, primary int) bool {
	names, next := &l.columns[index], l.columns[index+1]
	primaryNames, primaryNext := l.columns[primary], l.columns[primary+1]
	repeatsHeader := names.header == primaryNames.header || next.header != "" && next.header == primaryNext.header
	namesSide := names.isNamedAfterSide() || sidePattern.MatchString(names.header) && sidePattern.MatchString(primaryNames.header)
	hasOwnPhone := next.field == FieldPhone && primaryNext.field == FieldPhone
	return repeatsHeader || namesSide || hasOwnPhone || l.findLastGap(primary, index) >= 0
}

// findLastGap returns the last empty column between start and end, or -1.
func (l layout) findLastGap(start, end int) int {
	for index := end - 1; index > start; index-- {
		if l.columns[index].isEmpty() {
			return index
		}
	}
	return -1
}

func (l layout) ignoreColumns(indexes []int) {
	for _, index := range indexes {
		l.columns[index].setUncertainField(FieldIgnored)
	}
}

// ignoreAllButFirst keeps the first of indexes that has values, for a field that takes one value.
func (l layout) ignoreAllButFirst(indexes []int) {
	if position := slices.IndexFunc(indexes, func(index int) bool { return len(l.columns[index].values) > 0 }); position >= 0 {
		l.ignoreColumns(indexes[position+1:])
	}
}

// choosePartySizeColumns keeps either one total, or the parts whose sum is the party.
func (l layout) choosePartySizeColumns(current list) {
	counts := current.columnsByField[FieldPartySize]
	totalPosition := slices.IndexFunc(counts, func(index int) bool { return !partialCountPattern.MatchString(l.columns[index].header) })
	if totalPosition >= 0 {
		l.ignoreColumns(slices.Delete(counts, totalPosition, totalPosition+1))
		return
	}
	for _, index := range current.columnsByField[fieldChildren] {
		if children := &l.columns[index]; len(counts) > 0 && children.isMostly(partySizePattern.MatchString) {
			children.field = FieldPartySize
		}
	}
}

// suggestNameColumn picks the most varied text where no header names the guests, so that the host has a mapping to correct.
func (l layout) suggestNameColumn() {
	bestIndex, bestScore := -1, 0
	for _, index := range l.findColumns(FieldIgnored) {
		candidate := &l.columns[index]
		score := candidate.countDistinctValues()
		if !candidate.isMostly(isSingleWord) || strings.Contains(candidate.header, "name") {
			score *= 2
		}
		if candidate.hasPersonalNames() && score > bestScore {
			bestIndex, bestScore = index, score
		}
	}
	if bestIndex >= 0 {
		l.columns[bestIndex].setUncertainField(FieldName)
	}
}
