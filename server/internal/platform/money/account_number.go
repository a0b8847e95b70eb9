package money

import "regexp"

var accountNumberPattern = regexp.MustCompile(`^(\d{3})(\d{3})(\d{4})$`)

// FormatAccountNumber groups a 10-digit account number as it is read aloud: 981 204 7736.
func FormatAccountNumber(accountNumber string) string {
	return accountNumberPattern.ReplaceAllString(accountNumber, "$1 $2 $3")
}
