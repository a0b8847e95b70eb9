// Package text cleans, folds and formats the text that people type and read.
package text

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/unicode/norm"
)

// hookedLetters are the Hausa letters that Unicode does not decompose into a base and a mark.
var hookedLetters = map[rune]rune{'ɓ': 'b', 'ɗ': 'd', 'ƙ': 'k', 'ƴ': 'y', 'Ɓ': 'B', 'Ɗ': 'D', 'Ƙ': 'K', 'Ƴ': 'Y'}

// CleanLine returns input in NFC on one line, with whitespace collapsed and without control
// or bidirectional override characters.
func CleanLine(input string) string {
	return strings.Join(strings.Fields(CleanParagraphs(input)), " ")
}

// CleanParagraphs is CleanLine for text that keeps its line breaks.
func CleanParagraphs(input string) string {
	visible := strings.Map(func(character rune) rune {
		switch {
		case character == '\n':
			return character
		case character == '\t':
			return ' '
		case unicode.IsControl(character), unicode.Is(unicode.Bidi_Control, character),
			character == '\u200b', character == '\ufeff':
			return -1
		default:
			return character
		}
	}, input)
	return strings.TrimSpace(norm.NFC.String(visible))
}

// RemoveMarks removes tone marks, dots and hooks and keeps case: "Ọláolúwa" becomes "Olaoluwa".
func RemoveMarks(input string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		if base, ok := hookedLetters[character]; ok {
			return base
		}
		return character
	}, norm.NFKD.String(input))
}

// FoldForSearch returns the form in which names are compared: one line, lower case, no marks.
func FoldForSearch(input string) string {
	return strings.ReplaceAll(strings.ToLower(RemoveMarks(CleanLine(input))), "’", "'")
}

// FormatCount formats count with thousands separators.
func FormatCount[Integer int | int64 | uint64](count Integer) string {
	return message.NewPrinter(language.English).Sprintf("%d", count)
}

// ToOptional returns nil for an empty value, for nullable columns and optional response fields.
func ToOptional(value string) *string {
	if value == "" {
		return nil
	}
	return &value
}

// FromOptional returns the empty string for nil.
func FromOptional(value *string) string {
	if value == nil {
		return ""
	}
	return *value
}

// JoinNonEmpty joins the parts that are not empty with separator.
func JoinNonEmpty(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(slices.Clone(parts), func(part string) bool { return part == "" }), separator)
}
