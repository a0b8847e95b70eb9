// Package listparser reads the guests out of a spreadsheet, a vCard file or pasted text.
// It neither validates them nor knows the event's list.
package listparser

import (
	"bytes"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/text"
)

const maxEntryCount = 50_000

var (
	errNoGuests    = newFileError("We found no guests here. Put one guest on each row, with a name.")
	errNotUnicode  = newFileError("We can’t read this file. Save it as “CSV UTF-8” or XLSX, without a password, and try again.")
	errTooManyRows = apperror.TooLarge("An import can have at most " + text.FormatCount(maxEntryCount) + " rows.")

	zipSignature    = []byte("PK\x03\x04")
	newlineReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// File is the result of Parse.
type File struct {
	Entries []Entry
	// Sheets is empty unless the file is a workbook.
	Sheets []Sheet
	// Columns lists every column that has a value. It is empty for text with one guest a line.
	Columns []Column
	// Headings are the titles and section headings, which were not read as guests.
	Headings []string
}

// Parse chooses the format by content, because phones report file names and types unreliably.
func Parse(content []byte, mapping Mapping) (File, error) {
	parse := parseText
	if bytes.HasPrefix(content, zipSignature) {
		parse = parseWorkbook
	}
	file, err := parse(content, mapping)
	if err != nil {
		return File{}, err
	}
	if len(file.Entries) == 0 {
		return File{}, errNoGuests
	}
	return file, nil
}

func parseText(content []byte, mapping Mapping) (File, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil {
		return File{}, errNotUnicode
	}
	if !utf8.Valid(decoded) || bytes.ContainsRune(decoded, 0) {
		return File{}, errNotUnicode
	}
	source := newlineReplacer.Replace(string(decoded))
	if isVCard(source) {
		return parseTables([]tableSource{{records: readVCards(source), isGenerated: true}}, mapping)
	}
	if !isChatTranscript(source) {
		if records, isDelimited := findDelimitedRecords(source); isDelimited {
			return parseTables([]tableSource{{records: records}}, mapping)
		}
	}
	return parseLines(source)
}

func newFileError(message string) error {
	return apperror.InvalidField("file", message)
}
