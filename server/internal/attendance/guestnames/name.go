// Package guestnames decides whether two spellings name the same guest.
package guestnames

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"ariya/internal/platform/text"
)

// titleByWord maps each spelling of a title to its canonical one.
var titleByWord = map[string]string{
	"mr": "mr", "mister": "mr", "mrs": "mrs", "ms": "ms", "miss": "miss", "master": "master", "madam": "madam", "sir": "sir", "lady": "lady",
	"dr": "dr", "doctor": "dr", "prof": "prof", "professor": "prof", "engr": "engr", "engineer": "engr", "barr": "barr", "barrister": "barr",
	"arc": "arc", "pharm": "pharm", "hon": "hon", "honourable": "hon", "sen": "sen", "senator": "sen",
	"chief": "chief", "otunba": "otunba", "lolo": "lolo", "mazi": "mazi", "hrh": "hrh", "dame": "dame",
	"alhaji": "alhaji", "alh": "alhaji", "alhaja": "alhaja", "hajia": "hajia", "hajiya": "hajia", "mallam": "mallam", "malam": "mallam",
	"pastor": "pastor", "pst": "pastor", "rev": "rev", "revd": "rev", "reverend": "rev", "evang": "evang", "evangelist": "evang",
	"deacon": "deacon", "dcn": "deacon", "deaconess": "deaconess", "dcns": "deaconess",
	"elder": "elder", "uncle": "uncle", "aunty": "aunty", "auntie": "aunty",
}

// Name is a guest's name without case, marks, punctuation or word order.
type Name struct {
	// Words are sorted, exclude the titles, and are never empty.
	Words []string
	// Key joins Words. Names that match have the same Key.
	Key    string
	titles string
}

// IsSame reports whether first and second name one guest, given that they share a contact:
// "Mr. Tayo Sowole" and "Sowole Tayo" do, and "Mr Tayo Sowole" and "Mrs Tayo Sowole" do not.
func IsSame(first, second string) bool {
	return Parse(first).Matches(Parse(second))
}

// Parse prepares spelling for repeated comparison.
func Parse(spelling string) Name {
	folded := strings.ReplaceAll(text.FoldForSearch(spelling), "'", "")
	var words, titles []string
	for _, word := range splitWords(folded) {
		if title, isTitle := titleByWord[word]; isTitle {
			titles = append(titles, title)
		} else if word != "and" {
			words = append(words, word)
		}
	}
	if len(words) == 0 {
		words, titles = splitWords(folded), nil
	}
	if len(words) == 0 {
		words = []string{folded}
	}
	slices.Sort(words)
	slices.Sort(titles)
	return Name{Words: words, Key: strings.Join(words, " "), titles: strings.Join(slices.Compact(titles), " ")}
}

// HasTitle reports whether spelling contains a title such as "Dr." or "Alhaja".
func HasTitle(spelling string) bool {
	return slices.ContainsFunc(splitWords(text.FoldForSearch(spelling)), func(word string) bool { return titleByWord[word] != "" })
}

// Contains reports whether every word of part is a word of spelling. "Dr. Umeh" contains "Doctor".
func Contains(spelling, part string) bool {
	return len(subtractWords(listCanonicalWords(part), listCanonicalWords(spelling))) == 0
}

// listCanonicalWords returns the folded words of spelling without "and", and each title in its canonical spelling.
func listCanonicalWords(spelling string) []string {
	var words []string
	for _, word := range splitWords(text.FoldForSearch(spelling)) {
		if word != "and" {
			words = append(words, cmp.Or(titleByWord[word], word))
		}
	}
	return words
}

// Equals reports whether the names have the same words and the same titles.
func (n Name) Equals(other Name) bool {
	return n.Key == other.Key && n.titles == other.titles
}

// Matches is Equals, except that one of two full names can lack the titles.
// Before a single word, the title is all that distinguishes relatives.
func (n Name) Matches(other Name) bool {
	return n.Equals(other) || n.Key == other.Key && len(n.Words) > 1 && (n.titles == "" || other.titles == "")
}

func splitWords(folded string) []string {
	return strings.FieldsFunc(folded, func(character rune) bool { return !unicode.In(character, unicode.L, unicode.M, unicode.N) })
}

func subtractWords(words, removed []string) []string {
	return slices.DeleteFunc(slices.Clone(words), func(word string) bool { return slices.Contains(removed, word) })
}
