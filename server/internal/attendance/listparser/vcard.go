package listparser

import (
	"cmp"
	"io"
	"iter"
	"mime/quotedprintable"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"
)

var (
	errVCardNotUnicode = newFileError("We can’t read the names in these contacts. Export them again as vCard 3.0 or CSV.")

	vCardStartPattern = regexp.MustCompile(`(?i)^\s*BEGIN:VCARD`)
	vCardHeader       = []string{"Name", "Phone", "Email", "Company", "Contact’s note"}
	vCardUnescaper    = strings.NewReplacer(`\\`, `\`, `\,`, ",", `\;`, ";", `\:`, ":", `\n`, " ", `\N`, " ")
)

// vCard holds the values of one contact by property name. Mobile numbers are under "CELL".
type vCard map[string][]string

func isVCard(source string) bool {
	return vCardStartPattern.MatchString(source)
}

// readVCards presents contacts as a table. The Go vCard libraries do not read version 2.1, which Android exports.
func readVCards(source string) recordSource {
	return func(yield func(record, error) bool) {
		if !yield(newRecord(0, vCardHeader), nil) {
			return
		}
		card, cardCount := vCard{}, 0
		for line := range unfoldVCardLines(source) {
			if !strings.EqualFold(strings.TrimSpace(line), "END:VCARD") {
				if err := card.addProperty(line); err != nil {
					yield(record{}, err)
					return
				}
				continue
			}
			cardCount++
			if current := newRecord(cardCount, card.toCells()); !current.isEmpty() && !yield(current, nil) {
				return
			}
			card = vCard{}
		}
	}
}

// unfoldVCardLines joins indented continuation lines, and the soft line breaks of quoted-printable values.
func unfoldVCardLines(source string) iter.Seq[string] {
	return func(yield func(string) bool) {
		var unfolded []byte
		isEncoded := false
		for line := range strings.SplitSeq(source, "\n") {
			switch {
			case isEncoded && unfolded[len(unfolded)-1] == '=':
				unfolded = append(unfolded[:len(unfolded)-1], line...)
			case strings.HasPrefix(line, " "), strings.HasPrefix(line, "\t"):
				unfolded = append(unfolded, line[1:]...)
			default:
				if !yield(string(unfolded)) {
					return
				}
				unfolded, isEncoded = append(unfolded[:0], line...), isQuotedPrintable(line)
			}
		}
		yield(string(unfolded))
	}
}

func isQuotedPrintable(line string) bool {
	descriptor, _, _ := strings.Cut(line, ":")
	return strings.Contains(strings.ToUpper(descriptor), "QUOTED-PRINTABLE")
}

// addProperty reads a line such as "item1.TEL;type=CELL:+234 803 555 0101".
func (c vCard) addProperty(line string) error {
	descriptor, value, _ := strings.Cut(line, ":")
	name, parameters, _ := strings.Cut(strings.ToUpper(descriptor), ";")
	name = name[strings.LastIndex(name, ".")+1:]
	if !slices.Contains([]string{"FN", "N", "TEL", "EMAIL", "ORG", "NOTE"}, name) {
		return nil
	}
	if isQuotedPrintable(line) {
		decoded, err := io.ReadAll(quotedprintable.NewReader(strings.NewReader(value)))
		if err != nil {
			return errVCardNotUnicode
		}
		value = string(decoded)
	}
	if !utf8.ValidString(value) {
		return errVCardNotUnicode
	}
	if name == "TEL" && strings.Contains(parameters, "CELL") {
		name = "CELL"
	}
	c[name] = append(c[name], value)
	return nil
}

func (c vCard) toCells() []string {
	// N is "family;given;additional;prefix;suffix".
	parts := strings.Split(cmp.Or(c["N"]...)+";;;;", ";")
	joinedName := strings.TrimSpace(strings.Join([]string{parts[3], parts[1], parts[2], parts[0], parts[4]}, " "))
	company := strings.Trim(cmp.Or(c["ORG"]...), ";")
	cells := []string{
		cmp.Or(strings.TrimSpace(cmp.Or(c["FN"]...)), joinedName, company),
		strings.Join(slices.Concat(c["CELL"], c["TEL"]), " / "), strings.Join(c["EMAIL"], " / "), company, cmp.Or(c["NOTE"]...),
	}
	for index, cell := range cells {
		cells[index] = vCardUnescaper.Replace(cell)
	}
	return cells
}
