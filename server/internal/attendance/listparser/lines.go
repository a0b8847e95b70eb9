package listparser

import (
	"fmt"
	"regexp"
	"strings"
)

// detectionBytes is the start of a text from which its kind is detected.
const detectionBytes = 4096

var (
	// chatPrefixPattern matches the time and the sender that WhatsApp puts before a copied or exported message.
	chatPrefixPattern = regexp.MustCompile(`(?im)^\x{200E}?(\[[\d/.,\pZ]*\d:\d\d[\d/.,:apm\pZ]*\]|[\d/.]{6,10},? \d\d?:\d\d[\d:apm\pZ]* -) [^:\n]{1,60}: ?`)
	// chatterPattern matches a line that addresses the reader.
	chatterPattern = regexp.MustCompile(`(?i)\b(please|pls|kindly|thanks|thank you|good (morning|afternoon|evening|day)|hello|(here|this|these) (is|are)|` +
		`(media|image|sticker) omitted|message was deleted)\b|^(ok|okay|alright|noted|done|yes)( (ma|sir))?\W*$`)
	numberedLinePattern = regexp.MustCompile(`(?m)^\W*\d{1,3}[.)] ?\pL`)
	boldLinePattern     = regexp.MustCompile(`^\*+[^*]+\*+$`)
	// tableLinePattern matches "Table 4: Uncle Joe, Aunty Bisi".
	tableLinePattern = regexp.MustCompile(`(?i)^\W*(table ?\w{1,3}|\w+ table)\W*:(\D+)$`)
)

// lineReader reads text with one guest a line, such as a list from a chat.
type lineReader struct {
	file        File
	section     section
	isNumbered  bool
	isUpperCase bool
}

func isChatTranscript(source string) bool {
	return chatPrefixPattern.MatchString(source[:min(len(source), detectionBytes)])
}

func parseLines(source string) (File, error) {
	if countContentLines(source) > maxEntryCount+maxHeaderIndex { // Splitting them first would take seconds.
		return File{}, errTooManyRows
	}
	opening := source[:min(len(source), detectionBytes)]
	reader := lineReader{isNumbered: numberedLinePattern.MatchString(opening), isUpperCase: isUpperCase(opening)}
	lineNumber := 0
	for rawLine := range strings.Lines(source) {
		lineNumber++
		line := unquoteLine(cleanCell(strings.ReplaceAll(strings.TrimSpace(rawLine), "\t", ", ")))
		if hasContent(line) {
			reader.readLine(lineNumber, chatPrefixPattern.ReplaceAllString(line, ""))
		}
		if len(reader.file.Entries) > maxEntryCount {
			return File{}, errTooManyRows
		}
	}
	return reader.file, nil
}

func countContentLines(source string) int {
	count := 0
	for line := range strings.Lines(source) {
		if hasContent(line) {
			count++
		}
	}
	return count
}

func (r *lineReader) readLine(lineNumber int, line string) {
	entry, plainLine := splitLine(line), removeSymbols(line)
	tableMatch := tableLinePattern.FindStringSubmatch(plainLine)
	switch {
	case !hasContent(plainLine), emptyItemPattern.MatchString(plainLine):
	case entry.Phone != "" || entry.Email != "":
		r.addEntry(lineNumber, entry)
	case r.isSectionHeading(plainLine, entry):
		r.section = r.section.withHeading(plainLine)
		r.file.Headings = append(r.file.Headings, strings.Trim(plainLine, namePunctuation))
	case tableMatch != nil:
		for name := range strings.FieldsFuncSeq(tableMatch[2], func(character rune) bool { return character == ',' || character == ';' }) {
			r.addEntry(lineNumber, splitLine(name+", "+tableMatch[1]))
		}
	case !listMarkerPattern.MatchString(plainLine) && r.isRemark(plainLine):
		r.file.Headings = append(r.file.Headings, strings.Trim(plainLine, namePunctuation))
	case r.isNumbered && entry.Name == plainLine && entry.hasOnlyName():
		entry.Warning = "This line isn’t numbered, so it may be a message. Untick it if it isn’t a guest."
		r.addEntry(lineNumber, entry)
	default:
		r.addEntry(lineNumber, entry)
	}
}

func (r *lineReader) isSectionHeading(line string, entry Entry) bool {
	if boldLinePattern.MatchString(line) {
		return true
	}
	if listMarkerPattern.MatchString(line) || entry.PartySize != "" && !r.isNumbered {
		return strings.HasSuffix(line, ":")
	}
	return isHeading(line, r.isNumbered || isUpperCase(line) && !r.isUpperCase)
}

func (r *lineReader) isRemark(line string) bool {
	isHeader := len(r.file.Entries) == 0 && countDigits(line) == 0 && exactNamePattern.MatchString(normalizeHeader(line))
	return isHeader || titlePattern.MatchString(line) || totalPattern.MatchString(line) || chatterPattern.MatchString(line)
}

func (r *lineReader) addEntry(lineNumber int, entry Entry) {
	entry.Key, entry.RowNumber = fmt.Sprint(len(r.file.Entries)), lineNumber
	r.file.Entries = append(r.file.Entries, r.section.applyTo(entry))
}

// unquoteLine reads the quoted cell of a CSV file that has one column.
func unquoteLine(line string) string {
	if !strings.HasPrefix(line, `"`) {
		return line
	}
	cells, err := newCSVReader(strings.NewReader(line), ',').Read()
	if err != nil {
		return line
	}
	return strings.Join(cells, ", ")
}
