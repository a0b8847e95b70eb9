// Package moderation detects profanity in the names and messages that a board shows.
// It compares whole words, because substring matching rejects names such as Shittu and Fagbemi.
package moderation

import (
	_ "embed"
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"

	"ariya/internal/platform/text"
)

// maxPhraseWordCount is the length of the longest entry of a word list.
const maxPhraseWordCount = 5

var (
	//go:embed blocked_words.txt
	blockedList    string
	blockedPhrases = parseWordList(blockedList)
	//go:embed accepted_phrases.txt
	acceptedList    string
	acceptedPhrases = parseWordList(acceptedList)

	wordPattern        = regexp.MustCompile(`\pL[\pL\pM]*`)
	contractionPattern = regexp.MustCompile("(?i)['’‘`](s|re)\\b")
)

// word is a run of letters, with its byte offsets in the input.
type word struct {
	typed, folded string
	start, end    int
}

// FindBlockedPhrase returns a blocked word or phrase of input, as it was typed. It ignores case, marks and punctuation.
func FindBlockedPhrase(input string) (phrase string, isFound bool) {
	input = maskAcceptedText(norm.NFKC.String(text.CleanLine(input)))
	words := splitWords(input)
	if matches := findPhrases(words, blockedPhrases); len(matches) > 0 {
		return getTypedText(input, matches[0]), true
	}
	for _, run := range findLetterRuns(words) {
		if spellsBlockedPhrase(joinWords(run.letters, "")) {
			return getTypedText(input, run.letters), true
		}
	}
	for token := range strings.FieldsSeq(input) {
		if isObfuscatedWord(token) {
			return strings.Trim(token, "!?.,"), true
		}
	}
	return "", false
}

// maskAcceptedText overwrites accepted phrases, abbreviations and initials.
// It drops the endings of "Anu's" and "who're", each of which would otherwise be read as one word.
func maskAcceptedText(input string) string {
	input = contractionPattern.ReplaceAllString(input, "")
	words := splitWords(input)
	spans := findPhrases(words, acceptedPhrases)
	for _, run := range findLetterRuns(words) {
		if run.isInitials() {
			spans = append(spans, run.letters)
		}
	}
	for index := range words {
		if isAbbreviation(input, words, index) {
			spans = append(spans, words[index:index+1])
		}
	}
	masked := []byte(input)
	for _, span := range spans {
		copy(masked[span[0].start:], strings.Repeat("x", len(getTypedText(input, span))))
	}
	return string(masked)
}

// isAbbreviation reports whether words[index] is "Ass." beside a capitalized word, as in "Ass. Matron" or "Tailors Ass.".
func isAbbreviation(input string, words []word, index int) bool {
	followsCapital := index > 0 && capitalizedPattern.MatchString(words[index-1].typed)
	precedesCapital := index+1 < len(words) && capitalizedPattern.MatchString(words[index+1].typed)
	return strings.HasPrefix(input[words[index].start:], "Ass.") && (followsCapital || precedesCapital)
}

func parseWordList(list string) map[string]bool {
	phrases := map[string]bool{}
	for line := range strings.Lines(list) {
		entries, _, _ := strings.Cut(line, "#")
		for entry := range strings.SplitSeq(entries, ",") {
			if words := splitWords(entry); len(words) > 0 {
				phrases[joinWords(words, " ")] = true
			}
		}
	}
	return phrases
}

func splitWords(input string) []word {
	var words []word
	for _, offsets := range wordPattern.FindAllStringIndex(input, -1) {
		typed := input[offsets[0]:offsets[1]]
		words = append(words, word{typed: typed, folded: text.FoldForSearch(typed), start: offsets[0], end: offsets[1]})
	}
	return words
}

func joinWords(words []word, separator string) string {
	folded := make([]string, len(words))
	for index, current := range words {
		folded[index] = current.folded
	}
	return strings.Join(folded, separator)
}

func getTypedText(input string, span []word) string {
	return input[span[0].start:span[len(span)-1].end]
}

// findPhrases returns each span of words that is one of phrases.
func findPhrases(words []word, phrases map[string]bool) [][]word {
	var spans [][]word
	for start := range words {
		for end := start + 1; end <= min(start+maxPhraseWordCount, len(words)); end++ {
			if phrases[joinWords(words[start:end], " ")] {
				spans = append(spans, words[start:end])
			}
		}
	}
	return spans
}
