package guestfiles

import (
	"bytes"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"ariya/internal/attendance/guests"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/text"
)

var (
	errNoGuests    = newFileError("We found no guests here. Put one guest on each row, with a name.")
	errNotUnicode  = newFileError("We can’t read this file. Save it as “CSV UTF-8” or XLSX, without a password, and try again.")
	errTooManyRows = apperror.TooLarge("An import can have at most " + text.FormatCount(guests.MaxGuestCount) + " rows.")

	zipSignature    = []byte("PK\x03\x04")
	newlineReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// parsedFile is the guests of an uploaded file, with notes on the parts that were not read.
type parsedFile struct {
	rows  []row
	notes []string
}

// parseFile chooses the format by content, because phones report file names and types unreliably.
func parseFile(content []byte) (parsedFile, error) {
	parse := parseText
	if bytes.HasPrefix(content, zipSignature) {
		parse = parseWorkbook
	}
	file, err := parse(content)
	if err != nil {
		return parsedFile{}, err
	}
	if len(file.rows) == 0 {
		return parsedFile{}, errNoGuests
	}
	return file, nil
}

func parseText(content []byte) (parsedFile, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil || !utf8.Valid(decoded) || bytes.ContainsRune(decoded, 0) {
		return parsedFile{}, errNotUnicode
	}
	source := newlineReplacer.Replace(string(decoded))
	if records, isDelimited := findDelimitedRecords(source); isDelimited {
		return parseTable(records)
	}
	return parseLines(source)
}

func (f *parsedFile) addRow(newRow row) error {
	if len(f.rows) == guests.MaxGuestCount {
		return errTooManyRows
	}
	f.rows = append(f.rows, newRow)
	return nil
}

func newFileError(message string) error {
	return apperror.InvalidField("file", message)
}
