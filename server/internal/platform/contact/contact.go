// Package contact normalizes phone numbers and email addresses.
package contact

import (
	"net/mail"
	"regexp"
	"strconv"
	"strings"

	"github.com/nyaruka/phonenumbers"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/text"
)

const (
	defaultRegion  = "NG"
	maxEmailLength = 254
)

var (
	scientificNotationPattern = regexp.MustCompile(`(?i)^\d([.,]\d+)?e\+?\d+$`)
	// phoneCharactersPattern excludes letters, which the library would map to keypad digits.
	phoneCharactersPattern = regexp.MustCompile(`^[\d +().\p{Pd}]+$`)
	// nigerianMobilePattern also covers new ranges, such as 0910, that the library's metadata lacks.
	nigerianMobilePattern = regexp.MustCompile(`^\+234[789][01]\d{8}$`)
	decimalSuffixPattern  = regexp.MustCompile(`(\d{10})\.0+$`)
	letterOReplacer       = strings.NewReplacer("O", "0", "o", "0")
)

// Contact is a normalized phone number or email address. Exactly one field is set.
type Contact struct {
	Phone string
	Email string
}

// String returns whichever of Phone and Email is set.
func (c Contact) String() string { return c.Phone + c.Email }

// RemoveAlias returns the mailbox of an email address: without its +tag, and without the dots that Gmail ignores.
// It is a key for limits, and no address to send to.
func (c Contact) RemoveAlias() Contact {
	mailbox, domain, isEmail := strings.Cut(c.Email, "@")
	if !isEmail {
		return c
	}
	mailbox, _, _ = strings.Cut(mailbox, "+")
	if domain == "gmail.com" || domain == "googlemail.com" {
		mailbox, domain = strings.ReplaceAll(mailbox, ".", ""), "gmail.com"
	}
	return Contact{Email: mailbox + "@" + domain}
}

// Parse normalizes the request fields `phone` and `email`, of which exactly one must be given.
func Parse(phone, email *string) (Contact, error) {
	switch {
	case phone != nil && email == nil:
		normalized, err := NormalizePhone("phone", *phone)
		return Contact{Phone: normalized}, err
	case email != nil && phone == nil:
		normalized, err := NormalizeEmail("email", *email)
		return Contact{Email: normalized}, err
	default:
		return Contact{}, apperror.Invalid("Enter either a phone number or an email address.")
	}
}

// ParseText normalizes input, a phone number or an email address. An error is attached to the request field named field.
func ParseText(field, input string) (Contact, error) {
	if strings.Contains(input, "@") {
		email, err := NormalizeEmail(field, input)
		return Contact{Email: email}, err
	}
	phone, err := NormalizePhone(field, input)
	return Contact{Phone: phone}, err
}

// NormalizePhone returns input in E.164. An error is attached to the request field named field.
func NormalizePhone(field, input string) (string, error) {
	// Spreadsheets prefix text cells with an apostrophe and append ".0" to numeric ones.
	input = decimalSuffixPattern.ReplaceAllString(strings.TrimLeft(text.CleanLine(input), "'‘’"), "$1")
	if scientificNotationPattern.MatchString(input) {
		return "", apperror.InvalidField(field,
			"The spreadsheet dropped digits from this phone number. Format the column as Text and type it again.")
	}
	input = letterOReplacer.Replace(input)
	phone, isValid := parsePhone(input)
	// The library knows only Nigeria's international prefix, 009, and people also write 00.
	if withoutPrefix, hasPrefix := strings.CutPrefix(input, "00"); hasPrefix && !isValid {
		phone, isValid = parsePhone("+" + withoutPrefix)
	}
	if !isValid {
		return "", apperror.InvalidField(field, "Enter a full phone number, like 0803 123 4567.")
	}
	return phone, nil
}

func parsePhone(input string) (phone string, isValid bool) {
	if !phoneCharactersPattern.MatchString(input) {
		return "", false
	}
	number, err := phonenumbers.Parse(input, defaultRegion)
	if err != nil {
		return "", false
	}
	phone = phonenumbers.Format(number, phonenumbers.E164)
	return phone, nigerianMobilePattern.MatchString(phone) || phonenumbers.IsValidNumber(number)
}

// GetPhoneRegion returns the region code of an E.164 number, such as "NG".
func GetPhoneRegion(phone string) string {
	// A send checks every guest's number, and parsing is most of its cost.
	if strings.HasPrefix(phone, "+"+strconv.Itoa(phonenumbers.GetCountryCodeForRegion(defaultRegion))) {
		return defaultRegion
	}
	number, err := phonenumbers.Parse(phone, defaultRegion)
	if err != nil {
		return ""
	}
	return phonenumbers.GetRegionCodeForNumber(number)
}

// NormalizeEmail returns input in lower case. An error is attached to the request field named field.
func NormalizeEmail(field, input string) (string, error) {
	email := strings.ToLower(text.CleanLine(input))
	if !isValidEmail(email) {
		return "", apperror.InvalidField(field, "Enter a full email address, like ade@example.com.")
	}
	return email, nil
}

func isValidEmail(email string) bool {
	address, err := mail.ParseAddress(email)
	if err != nil {
		return false
	}
	_, domain, _ := strings.Cut(email, "@")
	return address.Address == email && strings.Contains(domain, ".") && len(email) <= maxEmailLength
}
