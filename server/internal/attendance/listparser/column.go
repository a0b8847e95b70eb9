package listparser

import (
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"ariya/internal/attendance/guestnames"
)

// column is the working state of one column of one table.
type column struct {
	// header is the result of normalizeHeader.
	header         string
	field          Field
	isUncertain    bool
	isSerialNumber bool
	// values are the column's cells in the sample, without the blank ones.
	values []string
	// cells are the same cells as they were typed, with ticks and placeholders.
	cells []string
}

func (c *column) setUncertainField(field Field) {
	c.field, c.isUncertain = field, true
}

// resolveHeader lets the content settle a header that has several meanings, or contradict one.
// It never imports a column under an unknown header: "Order #" is no phone, and "Age" no party size.
func (c *column) resolveHeader(isBeforeName bool) {
	hasCounts := c.isMostly(partySizePattern.MatchString)
	switch {
	case c.field == fieldSerialNumber, c.field == fieldNumber && isBeforeName && c.isCounting():
		c.field, c.isSerialNumber = FieldIgnored, true
	case c.field == fieldNumber && c.isMostly(isPhoneLike):
		c.setUncertainField(FieldPhone)
	case c.field == fieldNumber && hasCounts && isBeforeName:
		c.setUncertainField(FieldIgnored)
	case c.field == fieldNumber && hasCounts:
		c.setUncertainField(FieldPartySize)
	case (c.field == fieldParty || c.field == FieldName) && hasCounts:
		c.field = FieldPartySize
	case c.field == fieldParty && c.isMostly(isNameLike):
		c.field = FieldGroup
	case c.field == FieldPhone && c.isMostly(emailCellPattern.MatchString):
		c.field = FieldEmail
	case c.isNamedAfterSide():
		c.field = FieldName
	case c.contradictsHeader(), c.field == fieldUnknown && (hasCounts || c.isMostly(isPhoneLike) || c.isMostly(emailCellPattern.MatchString)):
		c.setUncertainField(FieldIgnored)
	case c.field == fieldUnknown, c.field == fieldNumber, c.field == fieldParty:
		c.field = FieldIgnored
	}
}

// contradictsHeader detects "Can we phone you?" above answers, and "Title" above job titles.
func (c *column) contradictsHeader() bool {
	if len(c.values) == 0 {
		return false
	}
	switch c.field {
	case FieldPhone:
		return countDigits(strings.Join(c.values, "")) == 0
	case FieldEmail:
		return len(c.values) > 1 && !strings.Contains(strings.Join(c.values, ""), "@") || c.isMostly(isYesOrNo)
	case FieldName, FieldPartySize, FieldTable:
		return c.isMostly(isYesOrNo)
	case FieldTitle:
		return !slices.ContainsFunc(c.values, guestnames.HasTitle)
	case FieldGuestID:
		return !slices.ContainsFunc(c.values, func(value string) bool { return uuid.Validate(value) == nil })
	default:
		return false
	}
}

// isNamedAfterSide detects names under a header such as "Bride’s family".
func (c *column) isNamedAfterSide() bool {
	return len(sidePattern.FindAllString(c.header, -1)) == 1 && isHeading(c.header, false) && c.hasPersonalNames()
}

func (c *column) hasPersonalNames() bool {
	return c.isMostly(isNameLike) && !c.isMostly(func(value string) bool { return isHeading(value, false) })
}

func (c *column) isEmpty() bool {
	return c.header == "" && len(c.values) == 0
}

func (c *column) isMostly(matches func(string) bool) bool {
	return 2*len(slices.DeleteFunc(slices.Clone(c.values), matches)) < len(c.values)
}

func (c *column) countDistinctValues() int {
	return len(slices.Compact(slices.Sorted(slices.Values(c.values))))
}

// isCounting reports whether the numbers increase, apart from restarts at 1.
func (c *column) isCounting() bool {
	previous := -1
	for _, value := range c.values {
		number, err := strconv.Atoi(strings.TrimRight(value, ".)"))
		if err != nil {
			continue // A section heading can stand in this column.
		}
		if number <= previous && number != 1 || longNumberPattern.MatchString(value) {
			return false
		}
		previous = number
	}
	return previous >= 0
}
