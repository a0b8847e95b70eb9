package listparser

import (
	"regexp"
	"strconv"
	"strings"
	"unicode"
)

const (
	partyUnits         = `(?:guests?|people|persons?|ppl|seats?|pax|slots?|cards?)`
	scientificNotation = `\d[.,]\d+[Ee]\+?\d+`
)

var partySizeByWord = map[string]int{
	"just me": 1, "only me": 1, "single": 1, "couple": 2,
	"one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8, "nine": 9, "ten": 10,
}

var (
	partySizePattern   = regexp.MustCompile(`(?i)^'?(\d{1,3})(?:[.,]0{1,2})? ?` + partyUnits + `?$`)
	partySumPattern    = regexp.MustCompile(`^'?(\d?) ?\+ ?(\d{1,2})$`)
	placeholderPattern = regexp.MustCompile(`(?i)^(#?n[/.]?a\.?|nill?|null|nan|none|t\.?b\.?[acd]\.?|unknown|pending|unassigned|` +
		`not (yet|available|assigned)|no (phone|number|e-?mail|table)|[?.\p{Pd}]+)$`)
	affirmativePattern = regexp.MustCompile(`(?i)^(y|yes|true|maybe|attending|accepted)([ ,!]|$)`)
	negativePattern    = regexp.MustCompile(`(?i)^(n|no|not|false|declined)([ ,!]|$)|^[❌✗✘]`)
	nameListPattern    = regexp.MustCompile(` ?(?:[,;&]| and ) ?`)

	longNumberPattern = regexp.MustCompile(`^['+(O]*(\d[ ().:\p{Pd}/,;+]*){10,}$|^` + scientificNotation + `$`)
	// phonePrefixPattern tells a phone number from an order or account number.
	phonePrefixPattern = regexp.MustCompile(`^['(]*([+0O]|2\.?34|[789]\.?[01])`)
	emailCellPattern   = regexp.MustCompile(`^[^\s,;|]+@[^\s,;|]+$`)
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

// countCompanions reads the cells under "Plus one" or "Children": numbers, names, or a yes or no.
// A yes counts only alone, because a form's next question names or counts the same companions.
func countCompanions(cells []string) int {
	total, minimum := 0, 0
	for _, cell := range cells {
		switch count, isNumber := ParsePartySize(strings.TrimPrefix(cell, "+")); {
		case isNumber:
			total += count
		case affirmativePattern.MatchString(cell):
			minimum = 1
		case !negativePattern.MatchString(cell):
			total += len(nameListPattern.Split(cell, -1))
		}
	}
	return max(total, minimum)
}

// removePlaceholder returns the empty string for a cell such as "N/A".
func removePlaceholder(cell string) string {
	if placeholderPattern.MatchString(cell) {
		return ""
	}
	return cell
}

func isValueLike(cell string) bool {
	return longNumberPattern.MatchString(cell) || emailCellPattern.MatchString(cell) || partySizePattern.MatchString(cell)
}

func isPhoneLike(cell string) bool {
	return longNumberPattern.MatchString(cell) && phonePrefixPattern.MatchString(cell)
}

func isYesOrNo(cell string) bool {
	return affirmativePattern.MatchString(cell) || negativePattern.MatchString(cell)
}

func isNameLike(cell string) bool {
	return strings.ContainsFunc(cell, unicode.IsLetter) && !strings.Contains(cell, "@") && countDigits(cell) < minPhoneDigitCount &&
		!listMarkerPattern.MatchString(cell) && !isYesOrNo(cell)
}

func isSingleWord(cell string) bool {
	return !strings.Contains(cell, " ")
}

func isUpperCase(line string) bool {
	return !strings.ContainsFunc(line, unicode.IsLower)
}

func countDigits(cell string) int {
	count := 0
	for _, character := range cell {
		if unicode.IsDigit(character) {
			count++
		}
	}
	return count
}
