package listparser

import "slices"

// guessFromContent assigns a column that has no header. The columns before it are already assigned.
func (l layout) guessFromContent(index int) {
	current := &l.columns[index]
	current.field = FieldIgnored
	if len(current.values) == 0 {
		return
	}
	switch {
	case current.isMostly(isPhoneLike):
		current.field = FieldPhone
	case current.isMostly(emailCellPattern.MatchString):
		current.field = FieldEmail
	case current.isMostly(isTableReference):
		current.field = FieldTable
	case current.hasPersonalNames():
		l.guessTextColumn(index)
	case current.isCounting() && (l.isBeforeName(index) || l.columns[index-1].isEmpty()):
		current.isSerialNumber = true
	case current.isMostly(isNameLike) && !l.hasField(FieldGroup):
		current.setUncertainField(FieldGroup)
	case current.isMostly(partySizePattern.MatchString) && len(l.findColumns(FieldPartySize)) < max(len(l.findColumns(FieldName)), 1):
		current.setUncertainField(FieldPartySize)
	default:
		current.isUncertain = true
	}
}

func (l layout) guessTextColumn(index int) {
	current := &l.columns[index]
	switch {
	case !l.hasName():
		current.setUncertainField(FieldName)
	case len(l.header.cells) > 0:
		current.isUncertain = true
	case l.startsHeaderlessList(index):
		current.setUncertainField(FieldName)
	case l.columns[index-1].field == FieldName && l.columns[index-1].isMostly(isSingleWord) && current.isMostly(isSingleWord):
		l.columns[index-1].field = FieldFirstName
		current.setUncertainField(FieldLastName)
	default:
		current.isUncertain = true
	}
}

// startsHeaderlessList detects a further column of names: after a gap, under a heading, or with phones of its own.
func (l layout) startsHeaderlessList(index int) bool {
	current := &l.columns[index]
	hasOwnPhone := l.hasField(FieldPhone) && l.columns[index+1].isMostly(isPhoneLike)
	isAfterGap := l.columns[index-1].isSerialNumber || l.columns[index-1].isEmpty() && !current.isMostly(isSingleWord)
	hasHeading := slices.ContainsFunc(current.values[:min(len(current.values), 2)], func(value string) bool { return isHeading(value, false) })
	return (hasOwnPhone || isAfterGap || hasHeading) && 2*current.countDistinctValues() > len(current.values)
}
