package notify

import (
	"strings"
	"unicode"

	"ariya/internal/platform/text"
)

const (
	// SegmentLength is the number of GSM-7 characters in a single SMS.
	SegmentLength = 160
	// multipartSegmentLength leaves room for the header that joins the segments of a longer SMS.
	multipartSegmentLength = 153
)

var gsmReplacer = strings.NewReplacer(
	"‘", "'", "’", "'", "`", "'", "“", `"`, "”", `"`, "–", "-", "—", "-", "−", "-", "·", "-", "⁄", "/", "×", "x",
	// These are in GSM-7's extension table, where each costs two characters.
	"[", "(", "]", ")", "{", "(", "}", ")", "|", "/", `\`, "/", "~", "-", "^", "",
	// A sign that several currencies share becomes its letter.
	"₦", "N", "¥", "Y", "¢", "c", "₱", "P", "₣", "F", "₤", "L",
	"€", "EUR", "£", "GBP", "GH₵", "GHS", "₵", "GHS", "₹", "INR", "₩", "KRW", "₽", "RUB", "₺", "TRY",
	"₪", "ILS", "₫", "VND", "฿", "THB", "₴", "UAH", "₸", "KZT", "₿", "BTC",
)

// TransliterateToGSM rewrites body in the basic GSM-7 alphabet, one byte a character.
// A single other character would cut a segment from 160 characters to 70.
func TransliterateToGSM(body string) string {
	var converted strings.Builder
	// RemoveMarks would decompose the rial sign into Arabic letters.
	for _, character := range gsmReplacer.Replace(text.RemoveMarks(strings.ReplaceAll(body, "\ufdfc", "rial"))) {
		switch {
		case character == '\n' || (character >= ' ' && character <= 'z'):
			converted.WriteRune(character)
		case unicode.Is(unicode.Sc, character):
			converted.WriteString("(foreign currency)")
		}
	}
	return converted.String()
}

// CountSegments returns the number of segments that body takes as an SMS.
func CountSegments(body string) int {
	length := len(TransliterateToGSM(body))
	if length <= SegmentLength {
		return 1
	}
	return (length + multipartSegmentLength - 1) / multipartSegmentLength
}

// BuildTitledSMS returns "title: body" in GSM-7. It drops words from the end of title where that saves a segment.
func BuildTitledSMS(title, body string) string {
	titleWords := strings.Fields(TransliterateToGSM(title))
	buildText := func(wordCount int) string {
		return text.JoinNonEmpty(": ", strings.Join(titleWords[:wordCount], " "), TransliterateToGSM(body))
	}
	wordCount := len(titleWords)
	for wordCount > 1 && CountSegments(buildText(wordCount)) > CountSegments(buildText(1)) {
		wordCount--
	}
	return buildText(wordCount)
}

// ComputeCapacity returns the number of characters that fit an SMS of segmentCount segments.
func ComputeCapacity(segmentCount int) int {
	return max(SegmentLength, segmentCount*multipartSegmentLength)
}
