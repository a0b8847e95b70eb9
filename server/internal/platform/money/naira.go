// Package money formats and parses naira amounts, which are stored as int64 kobo.
package money

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/text"
)

// KoboPerNaira is the number of kobo in one naira.
const KoboPerNaira = 100

var (
	currencyPrefixPattern = regexp.MustCompile(`^(₦|ngn|n|#) ?`)
	// amountPattern captures the whole part, the decimals and the thousands suffix.
	amountPattern = regexp.MustCompile(`^(\d{1,10}|\d{1,3}(?:[, ]\d{3}){1,2}|\d(?:[, ]\d{3}){3})(?:\.(\d{1,2}))? ?(k)?$`)
	// ambiguousPattern matches a separator that can be either a decimal or a thousands mark.
	ambiguousPattern = regexp.MustCompile(`^\d+(\.\d{3}|,\d{1,2})$`)
)

// FormatNaira formats kobo as "₦5,000", or "₦1,024.10" when there is a fraction.
func FormatNaira(kobo int64) string {
	if kobo < 0 {
		return "−" + FormatNaira(-kobo)
	}
	formatted := "₦" + text.FormatCount(kobo/KoboPerNaira)
	if fraction := kobo % KoboPerNaira; fraction != 0 {
		formatted += fmt.Sprintf(".%02d", fraction)
	}
	return formatted
}

// ParseNaira reads an amount as people type it, such as "N5,000" or "2.5k", and returns kobo.
// A refusal is attached to the request field named field.
func ParseNaira(field, input string) (int64, error) {
	number := currencyPrefixPattern.ReplaceAllString(strings.ToLower(text.CleanLine(input)), "")
	if ambiguousPattern.MatchString(number) {
		return 0, apperror.InvalidField(field, "That amount is ambiguous. Write it like 5,000 or 5.50.")
	}
	match := amountPattern.FindStringSubmatch(number)
	if match == nil {
		return 0, apperror.InvalidField(field, "Enter an amount in naira, like 5,000.")
	}
	whole := strings.NewReplacer(",", "", " ", "").Replace(match[1])
	decimals := (match[2] + "00")[:2]
	kobo, err := strconv.ParseInt(whole+decimals, 10, 64)
	if match[3] == "k" {
		kobo *= 1000
	}
	return kobo, err
}
