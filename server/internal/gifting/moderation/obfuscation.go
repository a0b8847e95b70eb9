package moderation

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

const maxInitialCount = 3

var (
	// substitutionReplacer reverses the digits and symbols that are typed for letters, as in "sh1t".
	substitutionReplacer = strings.NewReplacer("0", "o", "1", "i", "3", "e", "4", "a", "5", "s", "@", "a", "$", "s", "!", "i")

	// adjoiningWords are the words that run into spaced-out letters, as in "a b i t c h".
	adjoiningWords     = []string{"", "a", "i", "o", "u", "you"}
	unspacedPhrases    = removeSpaces(blockedPhrases)
	capitalizedPattern = regexp.MustCompile(`^\p{Lu}`)
	titleCasePattern   = regexp.MustCompile(`^\p{Lu}\pM*\p{Ll}`)
)

// letterRun is a sequence of one-letter words, with the words on each side as they were typed.
type letterRun struct {
	letters                []word
	previousWord, nextWord string
}

// isInitials reports whether the run is a few capitals beside a name, as in "A. S. S. Bello" or "Bello A.S.S.".
func (r letterRun) isInitials() bool {
	hasLowerCase := slices.ContainsFunc(r.letters, func(letter word) bool { return !capitalizedPattern.MatchString(letter.typed) })
	isBesideName := capitalizedPattern.MatchString(r.nextWord) || titleCasePattern.MatchString(r.previousWord)
	return len(r.letters) <= maxInitialCount && !hasLowerCase && isBesideName
}

// findLetterRuns returns the runs of two or more letters in words.
func findLetterRuns(words []word) []letterRun {
	var runs []letterRun
	var run letterRun
	// The empty word ends the last run.
	for _, current := range slices.Concat(words, []word{{}}) {
		if utf8.RuneCountInString(current.folded) == 1 {
			run.letters = append(run.letters, current)
			continue
		}
		if len(run.letters) > 1 {
			run.nextWord = current.typed
			runs = append(runs, run)
		}
		run = letterRun{previousWord: current.typed}
	}
	return runs
}

// spellsBlockedPhrase reports whether letters consist of blocked phrases, with at most one of adjoiningWords on each side.
// A part is not enough, so "C L A S S" passes.
func spellsBlockedPhrase(letters string) bool {
	return slices.ContainsFunc(adjoiningWords, func(prefix string) bool {
		remainder, hasPrefix := strings.CutPrefix(letters, prefix)
		return hasPrefix && isPhraseSequence(remainder)
	})
}

func isPhraseSequence(letters string) bool {
	boundaries := []int{0}
	for end := 1; end <= len(letters); end++ {
		if !slices.ContainsFunc(boundaries, func(start int) bool { return unspacedPhrases[letters[start:end]] }) {
			continue
		}
		if slices.Contains(adjoiningWords, letters[end:]) {
			return true
		}
		boundaries = append(boundaries, end)
	}
	return false
}

func removeSpaces(phrases map[string]bool) map[string]bool {
	unspaced := make(map[string]bool, len(phrases))
	for phrase := range phrases {
		unspaced[strings.ReplaceAll(phrase, " ", "")] = true
	}
	return unspaced
}

// isObfuscatedWord reports whether token is a blocked word with substitutions ("b!tch"),
// separators ("f.u.c.k") or repeated letters ("mumuuu").
func isObfuscatedWord(token string) bool {
	// A number such as "455" is never a word.
	if !strings.ContainsFunc(token, unicode.IsLetter) {
		return false
	}
	letters := joinWords(splitWords(substitutionReplacer.Replace(strings.Trim(token, "!"))), "")
	return blockedPhrases[shortenLetterRuns(letters, 1)] || blockedPhrases[shortenLetterRuns(letters, 2)]
}

// shortenLetterRuns replaces each run of three or more equal letters with runLength of them.
func shortenLetterRuns(input string, runLength int) string {
	var shortened strings.Builder
	for letters := []rune(input); len(letters) > 0; {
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
