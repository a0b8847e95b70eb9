package listparser

import (
	"regexp"
	"strconv"
	"strings"
)

const partyUnits = `(?:guests?|people|persons?|ppl|seats?|pax|slots?|cards?)`

var partySizeByWord = map[string]int{
	"just me": 1, "only me": 1, "single": 1, "couple": 2,
	"one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8, "nine": 9, "ten": 10,
}

var (
	partySizePattern = regexp.MustCompile(`(?i)^'?(\d{1,3})(?:[.,]0{1,2})? ?` + partyUnits + `?$`)
	partySumPattern  = regexp.MustCompile(`^'?(\d?) ?\+ ?(\d{1,2})$`)
	nameListPattern  = regexp.MustCompile(` ?(?:[,;&]| and ) ?`)
)

// ParsePartySize reads a cell such as "2", "2 seats", "two" or "+1".
func ParsePartySize(cell string) (partySize int, isValid bool) {
	if match := partySumPattern.FindStringSubmatch(cell); match != nil {
		return max(parseDigits(match[1]), 1) + parseDigits(match[2]), true
	}
	if match := partySizePattern.FindStringSubmatch(cell); match != nil {
		return parseDigits(match[1]), true
	}
	partySize, isValid = partySizeByWord[strings.ToLower(cell)]
	return partySize, isValid
}

// parseDigits returns 0 for the empty string.
func parseDigits(digits string) int {
	number, _ := strconv.Atoi(digits)
	return number
}

// readPartySize returns the sum of the party size cells, or else the guest plus the companions.
// It returns a cell that is not a number unchanged, for the row's error.
func (l list) readPartySize(current record) string {
	counts := l.readValues(current, FieldPartySize)
	adults, children := l.readValues(current, FieldCompanions), l.readValues(current, fieldChildren)
	if len(counts)+len(adults)+len(children) == 0 {
		return ""
	}
	if len(counts) == 0 {
		return strconv.Itoa(1 + countCompanions(adults) + countCompanions(children))
	}
	partySize := 0
	for _, cell := range counts {
		count, isValid := ParsePartySize(cell)
		if !isValid {
			return cell
		}
		partySize += count
	}
	return strconv.Itoa(partySize)
}

// countCompanions reads the cells under "Plus one" or "Children": numbers, names, or a yes or no.
// It takes the largest of the three, because a form asks about the same people in each way.
func countCompanions(cells []string) int {
	numberSum, nameCount, minimum := 0, 0, 0
	for _, cell := range cells {
		switch count, isNumber := ParsePartySize(strings.TrimPrefix(cell, "+")); {
		case isNumber:
			numberSum += count
		case affirmativePattern.MatchString(cell):
			minimum = 1
		case isNameLike(cell):
			nameCount += len(nameListPattern.Split(cell, -1))
		}
	}
	return max(numberSum, nameCount, minimum)
}
