package listparser

import (
	"regexp"
	"strings"
	"unicode"
)

const (
	scientificNotation = `\d[.,]\d+[Ee]\+?\d+`
	unseatedWords      = `((un|not (yet )?)(assigned|seated)|no table)( yet)?`
)

var (
	placeholderPattern = regexp.MustCompile(`(?i)^(#?n[/.]?a\.?|nill?|null|nan|none|t\.?b\.?[acd]\.?|to be \w+ed|unknown|pending|` +
		unseatedWords + `|not (yet|available)|no (phone|number|e-?mail)|[?.\p{Pd}]+)$`)
	affirmativePattern = regexp.MustCompile(`(?i)^(y|yes|true|maybe|attending|accepted)([ ,!]|$)|^[✅✔✓☑√]`)
	negativePattern    = regexp.MustCompile(`(?i)^(n|no|not|false|declined)([ ,!]|$)|^[❌✗✘]`)

	longNumberPattern = regexp.MustCompile(`^['+(O]*(\d[ ().:\p{Pd}/,;+]*){10,}$|^` + scientificNotation + `$`)
	// phonePrefixPattern tells a phone number from an order or account number.
	phonePrefixPattern = regexp.MustCompile(`^['(]*([+0O]|2\.?34|[789]\.?[01])`)
	emailCellPattern   = regexp.MustCompile(`^[^\s,;|]+@[^\s,;|]+$`)
)

// removePlaceholder returns the empty string for a cell such as "N/A".
func removePlaceholder(cell string) string {
	if placeholderPattern.MatchString(cell) {
		return ""
	}
	return cell
}

func isValueLike(cell string) bool {
	if hasExportPrefix(cell) {
		return false
	}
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
