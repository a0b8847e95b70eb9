package notify

import (
	"strings"

	"ariya/internal/platform/text"
)

// SegmentLength is the number of GSM-7 characters in a single SMS.
const SegmentLength = 160

var gsmReplacer = strings.NewReplacer(
	"₦", "N", "‘", "'", "’", "'", "`", "'", "“", `"`, "”", `"`, "–", "-", "—", "-", "−", "-", "·", "-",
	// These are in GSM-7's extension table, where each costs two characters.
	"[", "(", "]", ")", "{", "(", "}", ")", "|", "/", `\`, "/", "~", "-", "^", "",
)

// TransliterateToGSM rewrites body in the basic GSM-7 alphabet, one byte a character.
// A single other character would cut a segment from 160 characters to 70.
func TransliterateToGSM(body string) string {
	return strings.Map(func(character rune) rune {
		if character == '\n' || (character >= ' ' && character <= 'z') {
			return character
		}
		return -1
	}, gsmReplacer.Replace(text.RemoveMarks(body)))
}
