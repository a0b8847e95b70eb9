package guestnames

import (
	"slices"
	"strings"
	"unicode"
)

// minTypoWordLength keeps "Ada" and "Ade" apart.
const minTypoWordLength = 4

// IsSimilar reports whether the names differ by no more than titles, added words or one typing error.
// A shared contact lowers the threshold: one common word, or an initial, is then enough.
func (n Name) IsSimilar(other Name, hasSharedContact bool) bool {
	if n.titles == "mr" && other.titles == "mrs" || n.titles == "mrs" && other.titles == "mr" {
		return false
	}
	ownWords, otherWords := subtractWords(n.Words, other.Words), subtractWords(other.Words, n.Words)
	sharedCount := len(n.Words) - len(ownWords)
	shorter, longer := strings.Join(ownWords, ""), strings.Join(otherWords, "")
	if len(shorter) > len(longer) {
		shorter, longer = longer, shorter
	}
	switch {
	case longer == "":
		return true
	case strings.ContainsFunc(shorter+longer, unicode.IsDigit): // "Usher 1" and "Usher 2"
		return false
	case shorter == "":
		return hasSharedContact || sharedCount > 1
	case len(shorter) == 1:
		return hasSharedContact && strings.HasPrefix(longer, shorter)
	default:
		return len(longer) >= minTypoWordLength && isWithinOneEdit([]rune(shorter), []rune(longer))
	}
}

// isWithinOneEdit allows one insertion, deletion, substitution or transposition.
func isWithinOneEdit(first, second []rune) bool {
	for len(first) > 0 && len(second) > 0 && first[0] == second[0] {
		first, second = first[1:], second[1:]
	}
	for len(first) > 0 && len(second) > 0 && first[len(first)-1] == second[len(second)-1] {
		first, second = first[:len(first)-1], second[:len(second)-1]
	}
	return len(first) <= 1 && len(second) <= 1 || len(first) == 2 && slices.Equal(second, []rune{first[1], first[0]})
}
