package listparser

import (
	"regexp"
	"strconv"
	"strings"
)

const (
	// namePunctuation is what is left around a name once the other parts of its line are cut out.
	namePunctuation = " ,;:|/-–—=*_~<>"
	numberWords     = `(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|[a-z]+teen)`
)

var (
	listMarkerPattern = regexp.MustCompile(`^(?:\d{1,5}(?:[.):,;]{1,2} ?| ?- ?| )|[-–•·] ?|\* ?)(\pL|["“*_~])|^\d{1,3}[.)] `)
	// emptyItemPattern matches a number that nobody has put a name beside.
	emptyItemPattern  = regexp.MustCompile(`^\d{1,3}[.)]$`)
	tickPattern       = regexp.MustCompile(`[✅✔✓☑☐√]\x{FE0F}?|\[[ xX✓]?\]`)
	symbolPattern     = regexp.MustCompile(`[\p{So}\x{FE0F}\x{200D}\x{1F3FB}-\x{1F3FF}]|<This message was edited>`)
	crossedOutPattern = regexp.MustCompile(`[❌❎✗✘✖🚫]|~.+~`)

	emailInLinePattern = regexp.MustCompile(`\(?(?i:e-?mail: ?)?([^\s,;:|<>()]+@[^\s,;|<>()]+)\)?`)
	phoneInLinePattern = regexp.MustCompile(
		`\(?(?i:\b(?:tel|phone|mobile|whatsapp)[.:]? ?)?(` + scientificNotation + `|(?:\+|\bO)?\d(?:[ ().\p{Pd}]{0,2}\d){6,})\)?`)
	partyInLinePattern = regexp.MustCompile(
		`(?i)\(([1-9]\d?)\)|\(?\b(\d{1,3}) ?` + partyUnits + `\b\)?|\(?(?:\bx|×|\bparty of|\badmits?) ?(\d{1,3})\b\)?|(?:[,;|=]| [-–]) ?(\d{1,2})[ ,\p{Pd}]*$`)
	plusOnesPattern    = regexp.MustCompile(`(?i)\(?(?:\+ ?|\bplus )(\d|one|guest|wife|husband|spouse)\b(?: others?\b)?\)?|(?:&|\band|\bwith) (\d) others?\b`)
	tableInLinePattern = regexp.MustCompile(`(?i)[(\[]?(?:\b(?:at|on) )?\b(?:(?:table|tbl)\.? ?(?:no\.?|number|[#:-])? ?(\d{1,3}[a-z]?)|` +
		`table:? (n/a|tb[acd]|[a-z]\d{0,3})|((?:high|head|top|vip|main) table|table ` + numberWords + `)|T(\d{1,3}))\b[)\]]?`)
	// statusInLinePattern matches a remark that stands in place of a value.
	statusInLinePattern = regexp.MustCompile(
		`(?i)(?:[,;|(]| \p{Pd}) ?(?:n/a|tb[acd]|nil|no (?:phone|number|table)(?: yet)?|confirmed|paid|coming|yes)\)? ?(?:,|\p{Pd}|$)`)
	cutGapPattern = regexp.MustCompile(`[ :/|\p{Pd}]*,[ ,:/|\p{Pd}]*`)
)

// splitLine cuts the contacts, the table and the party size out of line. What remains is the name.
func splitLine(line string) Entry {
	var entry Entry
	remainder := listMarkerPattern.ReplaceAllString(removeSymbols(line), "$1")
	remainder, emails := cutMatches(remainder, emailInLinePattern)
	remainder, entry.TableLabel = cutTable(remainder)
	remainder, partySizes := cutMatches(statusInLinePattern.ReplaceAllString(remainder, ","), partyInLinePattern)
	remainder, phones := cutMatches(remainder, phoneInLinePattern)
	entry.PartySize = strings.Join(partySizes, "/")
	if withoutPlusOnes, plusOnes := cutMatches(remainder, plusOnesPattern); len(plusOnes) == 1 && entry.PartySize == "" {
		remainder, entry.PartySize = withoutPlusOnes, strconv.Itoa(1+countCompanions(plusOnes))
	}
	entry.Name = strings.Trim(cutGapPattern.ReplaceAllString(remainder, ", "), namePunctuation)
	entry.setContacts(phones, emails)
	if crossedOutPattern.MatchString(line) {
		entry.Warning = "Crossed out in your list. Untick this row if they aren’t invited."
	}
	return entry
}

// cutTable returns "4" for "Table 4", and no label for "Table TBD".
func cutTable(line string) (remainder, tableLabel string) {
	remainder, labels := cutMatches(line, tableInLinePattern)
	if len(labels) == 0 {
		return line, ""
	}
	return remainder, removePlaceholder(labels[0])
}

func isTableReference(cell string) bool {
	remainder, _ := cutTable(cell)
	return hasContent(cell) && !hasContent(remainder)
}

// cutMatches replaces each match in line with a comma, and returns what each match captured.
func cutMatches(line string, pattern *regexp.Regexp) (remainder string, captured []string) {
	for _, match := range pattern.FindAllStringSubmatch(line, -1) {
		captured = append(captured, strings.Join(match[1:], ""))
	}
	if len(captured) == 0 {
		return line, nil
	}
	return pattern.ReplaceAllString(line, ","), captured
}

func removeTicks(cell string) string {
	return strings.TrimSpace(tickPattern.ReplaceAllString(cell, ""))
}

// removeSymbols removes ticks and emoji, and turns a keycap digit into a list marker.
func removeSymbols(line string) string {
	plain := symbolPattern.ReplaceAllString(removeTicks(strings.ReplaceAll(line, "\u20e3", ".")), "")
	return strings.Join(strings.Fields(plain), " ")
}
