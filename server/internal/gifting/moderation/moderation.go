// Package moderation detects profanity in the names and messages that a board shows.
// It compares whole words, because substring matching rejects names such as Shittu and Fagbemi.
package moderation

import (
	_ "embed"
	"slices"
	"strings"
	"unicode"

	"ariya/internal/platform/text"
)

// maxPhraseWordCount is the length of the longest entry of blocked_words.txt.
const maxPhraseWordCount = 5

var (
	//go:embed blocked_words.txt
	wordList       string
	blockedPhrases = parseWordList(wordList)

	// substitutionReplacer reverses the digits and symbols that are typed for letters, as in "sh1t".
	substitutionReplacer = strings.NewReplacer("0", "o", "1", "i", "3", "e", "4", "a", "5", "s", "@", "a", "$", "s", "!", "i")
)

// ContainsProfanity reports whether input has a blocked word or phrase, ignoring case, marks and punctuation.
func ContainsProfanity(input string) bool {
	folded := text.FoldForSearch(input)
	return containsBlockedPhrase(splitWords(folded)) || slices.ContainsFunc(strings.Fields(folded), isObfuscatedWord)
}

func parseWordList(list string) map[string]bool {
	phrases := map[string]bool{}
	for line := range strings.Lines(list) {
		entries, _, _ := strings.Cut(line, "#")
		for entry := range strings.SplitSeq(entries, ",") {
			if words := splitWords(text.FoldForSearch(entry)); len(words) > 0 {
				phrases[strings.Join(words, " ")] = true
			}
		}
	}
	return phrases
}

func splitWords(input string) []string {
	return strings.FieldsFunc(input, func(character rune) bool { return !unicode.IsLetter(character) })
}

func containsBlockedPhrase(words []string) bool {
	for start := range words {
		for end := start + 1; end <= min(start+maxPhraseWordCount, len(words)); end++ {
			if blockedPhrases[strings.Join(words[start:end], " ")] {
				return true
			}
		}
	}
	return false
}

// isObfuscatedWord reports whether token is a blocked word with substitutions ("b!tch"),
// separators ("f.u.c.k") or repeated letters ("mumuuu").
func isObfuscatedWord(token string) bool {
	// A number such as "455" is never a word.
	if !strings.ContainsFunc(token, unicode.IsLetter) {
		return false
	}
	word := strings.Join(splitWords(substitutionReplacer.Replace(strings.Trim(token, "!"))), "")
	return blockedPhrases[shortenLetterRuns(word, 1)] || blockedPhrases[shortenLetterRuns(word, 2)]
}

// shortenLetterRuns replaces each run of three or more equal letters with runLength of them.
func shortenLetterRuns(word string, runLength int) string {
	var shortened strings.Builder
	for letters := []rune(word); len(letters) > 0; {
		count := 1
		for count < len(letters) && letters[count] == letters[0] {
			count++
		}
		keptCount := count
		if count >= 3 {
			keptCount = runLength
		}
		shortened.WriteString(string(letters[:keptCount]))
		letters = letters[count:]
	}
	return shortened.String()
}
