package listparser

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
)

const (
	separators     = "\t;,|"
	maxRecordBytes = 256 << 10
)

// findDelimitedRecords returns the records under the separator that gives source the most usable columns.
func findDelimitedRecords(source string) (best recordSource, isDelimited bool) {
	bestScore := 0
	for _, separator := range separators {
		records := readDelimited(source, separator)
		if score := scoreSample(readSample(records)); score > bestScore {
			best, bestScore = records, score
		}
	}
	return best, bestScore > 0
}

// scoreSample counts the usable columns of a table. It is 0 for text that merely contains the separator.
func scoreSample(sample []record) int {
	sampleLayout := detectLayout(sample)
	usedCount := len(sampleLayout.columns) - len(sampleLayout.findColumns(FieldIgnored))
	if header := sampleLayout.header; len(header.cells) > 1 && !isChatOpening(header, sample) {
		return countHeaderNames(header) + usedCount
	}
	// "Umeh, Chidi" is one name, and not a table of two columns.
	if isRagged(sample) || usedCount-len(sampleLayout.findColumns(FieldLastName)) < 2 || !sampleLayout.hasName() {
		return 0
	}
	return usedCount
}

// isChatOpening detects a header that is really a sentence, such as "Please add your name, phone and table".
func isChatOpening(header record, sample []record) bool {
	const maxClauseCount = 4
	headerIndex := slices.IndexFunc(sample, func(current record) bool { return current.number == header.number })
	return len(header.cells) <= maxClauseCount && slices.ContainsFunc(header.cells, chatterPattern.MatchString) && isRagged(sample[headerIndex:])
}

func isRagged(records []record) bool {
	return slices.ContainsFunc(records, func(current record) bool { return len(current.cells) != len(records[0].cells) })
}

func readDelimited(source string, separator rune) recordSource {
	return func(yield func(record, error) bool) {
		input := &io.LimitedReader{R: strings.NewReader(source)}
		reader := newCSVReader(input, separator)
		reader.LazyQuotes = true // Nicknames are typed as Ade "Baba" Ola.
		for {
			input.N = maxRecordBytes
			startOffset := reader.InputOffset()
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) && input.N > 0 {
				return
			}
			if err != nil {
				yield(record{}, newRecordError(source, startOffset))
				return
			}
			if input.N == 0 || hasUnclosedQuote(source[startOffset:reader.InputOffset()], separator) {
				yield(record{}, newRecordError(source, startOffset))
				return
			}
			lineNumber, _ := reader.FieldPos(0)
			if current := newRecord(lineNumber, cells); !current.isEmpty() && !yield(current, nil) {
				return
			}
		}
	}
}

func newRecordError(source string, startOffset int64) error {
	rowNumber := strings.Count(source[:startOffset], "\n") + 1
	return newFileError(fmt.Sprintf("Row %d is too long, or has a quotation mark that isn’t closed.", rowNumber))
}

// hasUnclosedQuote detects a record into which lazy quoting has merged the rows that follow it.
func hasUnclosedQuote(rawRecord string, separator rune) bool {
	if !strings.Contains(strings.Trim(rawRecord, "\n"), "\n") {
		return false
	}
	_, err := newCSVReader(strings.NewReader(rawRecord), separator).Read()
	return err != nil
}

func newCSVReader(input io.Reader, separator rune) *csv.Reader {
	reader := csv.NewReader(input)
	reader.Comma, reader.FieldsPerRecord = separator, -1
	reader.TrimLeadingSpace = separator != '\t' // It would also trim the tab of an empty cell.
	return reader
}
