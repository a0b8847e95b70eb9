package guestfiles

import (
	"regexp"
	"strconv"
	"strings"
)

const (
	scientificNotation = `\d[.,]\d+[Ee]\+?\d+`
	// namePunctuation is what is left around a name once the other parts of its line are cut out.
	namePunctuation = " ,;:|/-–—*_<>"
)

var (
	listMarkerPattern  = regexp.MustCompile(`^(?:\d{1,5}(?:[.):,;] ?| - | )|[-–*•·] ?)(\pL|["“*])|^\d{1,3}[.)] `)
	titleLinePattern   = regexp.MustCompile(`(?i)\b(guests?|invitation|invitees?) list\b|^list of\b`)
	emailInLinePattern = regexp.MustCompile(`\(?([^\s,;:|<>()]+@[^\s,;|<>()]+)\)?`)
	phoneInLinePattern = regexp.MustCompile(`\(?(` + scientificNotation + `|\+?\d(?:[ ().\p{Pd}]{0,2}\d){6,})\)?`)
	partyInLinePattern = regexp.MustCompile(
		`(?i)\(([1-9]\d?)\)|\(?\b(\d{1,3}) ?` + partyUnits + `\b\)?|\(?(?:\bx|×|\bparty of|\badmits?) ?(\d{1,3})\b\)?|(?:[,;|]| [-–]) ?(\d{1,2})$`)
	cutGapPattern   = regexp.MustCompile(`[ :/\p{Pd}]*,[ ,/]*`)
	plusOnesPattern = regexp.MustCompile(`\(?\+ ?(\d)\b\)?`)
)

// parseLines reads text with one guest a line, such as a list from a chat. A line that ends
// with a colon, such as "Bride’s family:", names the group of the guests below it.
func parseLines(source string) (parsedFile, error) {
	var file parsedFile
	lineNumber, groupName := 0, ""
	for rawLine := range strings.Lines(source) {
		lineNumber++
		line := unquoteLine(cleanCell(strings.ReplaceAll(rawLine, "\t", ", ")))
		if !hasContent(line) {
			continue
		}
		current := splitLine(line)
		hasContact := current.phone != "" || current.email != ""
		switch {
		case !hasContact && len(file.rows) == 0 && isTitleLine(line):
		case !hasContact && strings.HasSuffix(strings.TrimRight(line, "*_"), ":"):
			groupName = current.name
		default:
			current.groupName = groupName
			if err := file.addRow(parseEntry(lineNumber, current)); err != nil {
				return parsedFile{}, err
			}
		}
	}
	return file, nil
}

func isTitleLine(line string) bool {
	isHeader := classifyHeader(line) == fieldName && !strings.ContainsAny(line, "0123456789")
	return isHeader || titleLinePattern.MatchString(line)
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

// splitLine cuts the contacts and the party size out of line. What remains is the name.
func splitLine(line string) entry {
	var result entry
	line = listMarkerPattern.ReplaceAllString(line, "$1")
	line, result.email = cutMatches(line, emailInLinePattern)
	line, result.partySize = cutMatches(line, partyInLinePattern)
	line, result.phone = cutMatches(line, phoneInLinePattern)
	remainder, plusOnes := cutMatches(line, plusOnesPattern)
	if companionCount, err := strconv.Atoi(plusOnes); err == nil && result.partySize == "" {
		line, result.partySize = remainder, strconv.Itoa(companionCount+1)
	}
	result.name = strings.Trim(cutGapPattern.ReplaceAllString(line, ", "), namePunctuation)
	return result
}

// cutMatches replaces each match in line with a comma, and joins what the matches captured with slashes.
func cutMatches(line string, pattern *regexp.Regexp) (remainder, captured string) {
	var values []string
	for _, match := range pattern.FindAllStringSubmatch(line, -1) {
		values = append(values, strings.Join(match[1:], ""))
	}
	return pattern.ReplaceAllString(line, ","), strings.Join(values, "/")
}
