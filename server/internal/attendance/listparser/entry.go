package listparser

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"ariya/internal/platform/contact"
)

const (
	minPhoneDigitCount  = 7
	fullPhoneDigitCount = 10
	// maxContactCount bounds the validations for one entry.
	maxContactCount = 8
)

var (
	phoneRunPattern           = regexp.MustCompile(`(?:[+(]+|\b[Oo])?\d[\dOo ().\p{Pd}]{5,}\d`)
	scientificNotationPattern = regexp.MustCompile(scientificNotation)
	groupedNumberPattern      = regexp.MustCompile(`^\d{1,3}(,\d{3}){3,}$`)
	emailRunPattern           = regexp.MustCompile(`[^\s,;:/|<>()]+@[^\s,;:/|<>()]+`)
)

// Entry is one guest as the file spells it. A value that the file lacks is empty.
type Entry struct {
	// Key identifies the entry within its file.
	Key       string
	SheetName string
	// RowNumber is the row of a sheet, the line of a text or the position of a vCard.
	RowNumber int
	// GuestID comes from an exported list, and is otherwise uuid.Nil.
	GuestID    uuid.UUID
	Name       string
	Phone      string
	Email      string
	PartySize  string
	GroupName  string
	TableLabel string
	Note       string
	// ClaimedCells holds the cells of the columns that Mapping.ClaimColumn took, by column key.
	ClaimedCells map[string]string
	// Warning tells the host what to check in the entry.
	Warning string
}

func (e *Entry) hasOnlyName() bool {
	return cmp.Or(e.Phone, e.Email, e.PartySize, e.TableLabel, e.Warning) == ""
}

// setContacts keeps the first valid phone and email. A cell under "Phone or email" can hold either.
func (e *Entry) setContacts(phoneCells, emailCells []string) {
	var phones, emails []string
	for index, cell := range slices.Concat(phoneCells, emailCells) {
		cellPhones, cellEmails := splitPhones(emailRunPattern.ReplaceAllString(cell, ",")), emailRunPattern.FindAllString(cell, -1)
		isPhoneCell := index < len(phoneCells)
		switch {
		case !isPhoneCell && len(cellPhones) == 0 && (len(cellEmails) == 0 || len(cellEmails) == 1 && !strings.ContainsAny(cell, "<:")):
			emails = append(emails, strings.TrimRight(cell, ",;")) // A part of "bisi ade@example.com" is someone else's address.
		case len(cellPhones)+len(cellEmails) == 0:
			phones = append(phones, cell)
		default:
			phones, emails = append(phones, cellPhones...), append(emails, cellEmails...)
		}
	}
	var hasMorePhones, hasMoreEmails bool
	e.Phone, hasMorePhones = chooseContact(phones, contact.NormalizePhone)
	e.Email, hasMoreEmails = chooseContact(emails, contact.NormalizeEmail)
	if hasMorePhones {
		e.Warning = "Only the first phone number is kept."
	} else if hasMoreEmails {
		e.Warning = "Only the first email address is kept."
	}
}

// chooseContact returns the first valid candidate, or else the first one, for the row's error.
func chooseContact(candidates []string, normalize func(field, input string) (string, error)) (chosen string, hasMore bool) {
	if len(candidates) < 2 {
		return cmp.Or(candidates...), false
	}
	for _, candidate := range candidates[:min(len(candidates), maxContactCount)] {
		normalized, err := normalize("", candidate)
		if err != nil {
			continue
		}
		if chosen != "" && chosen != normalized {
			return chosen, true
		}
		chosen = normalized
	}
	return cmp.Or(chosen, candidates[0]), false
}

// splitPhones returns the numbers in a cell such as "0803 555 0101 (MTN) / 0805 555 0102".
func splitPhones(cell string) []string {
	if groupedNumberPattern.MatchString(cell) {
		return []string{strings.ReplaceAll(cell, ",", "")}
	}
	if scientificNotationPattern.MatchString(cell) {
		return []string{cell}
	}
	var phones []string
	for _, run := range phoneRunPattern.FindAllString(cell, maxContactCount) {
		if countDigits(run) >= minPhoneDigitCount {
			phones = append(phones, splitAtSpace(run)...)
		}
	}
	return phones
}

// splitAtSpace separates two numbers that only a space or a line break stood between.
func splitAtSpace(run string) []string {
	const maxPhoneLength = 24
	if countDigits(run) < 2*fullPhoneDigitCount {
		return []string{run}
	}
	for index := fullPhoneDigitCount; index < min(len(run), maxPhoneLength); index++ {
		if run[index] != ' ' || countDigits(run[:index]) < fullPhoneDigitCount {
			continue
		}
		if _, err := contact.NormalizePhone("", run[:index]); err == nil {
			return []string{run[:index], run[index+1:]}
		}
	}
	return append([]string{run}, strings.Fields(run)...)
}
