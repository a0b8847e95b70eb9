package guestfiles

import (
	"regexp"
	"slices"

	"ariya/internal/platform/text"
)

// field is the meaning of a column.
type field int

const (
	fieldUnknown field = iota
	fieldSerialNumber
	fieldTitle
	fieldName
	fieldFirstName
	fieldMiddleName
	fieldLastName
	fieldPhone
	fieldEmail
	fieldPartySize
	fieldGroup
	fieldTable
)

// maxHeaderIndex is the number of title rows that can stand above a header.
const maxHeaderIndex = 20

var (
	// headerNoisePattern matches what does not change a header's meaning: "Phone No. 1 (WhatsApp)" reads as "phoneno".
	headerNoisePattern = regexp.MustCompile(`\(.*\)|[^a-z#]`)

	// No header matches two of these patterns.
	headerPatterns = map[field]*regexp.Regexp{
		fieldSerialNumber: regexp.MustCompile(`^(#|no|sn|sno|id|index|row|serial(no|number)?)$`),
		fieldTitle:        regexp.MustCompile(`^(title|salutation|honorific|(name)?prefix)$`),
		fieldName:         regexp.MustCompile(`^((guest|invitee|attendee)s?|(guests?|invitees?|attendees?|contact|display|your)?(full)?names?(of(guest|invitee)s?)?)$`),
		fieldFirstName:    regexp.MustCompile(`^(guest)?(first|given|fore)names?$`),
		fieldMiddleName:   regexp.MustCompile(`^(middle|other)names?$`),
		fieldLastName:     regexp.MustCompile(`^(guest)?(last|sur|family)name$`),
		fieldPhone:        regexp.MustCompile(`^(guests?|your|primary)?(phone|telephone|tel|mobile|cell|gsm|whatsapp|contact)+s?(nos?|num|numbers?|value)?$`),
		fieldEmail:        regexp.MustCompile(`^(guests?|your|primary|contact)?e?mails?(address|id|value)?$`),
		fieldPartySize:    regexp.MustCompile(`^((max)?party(size)?|groupsize|seats|pax|admits?|people|persons|headcount|qty|quantity|guestcount|(no|num|number|#|total|max)(of|in)?(guests?|people|persons?|seats?|invitees|attendees|party))$`),
		fieldGroup:        regexp.MustCompile(`^(group(name)?|category|side|family|relationship)$`),
		fieldTable:        regexp.MustCompile(`^table(no|number|name|label|#)?$`),
	}
)

func classifyHeader(cell string) field {
	key := headerNoisePattern.ReplaceAllString(text.FoldForSearch(cell), "")
	for meaning, pattern := range headerPatterns {
		if pattern.MatchString(key) {
			return meaning
		}
	}
	return fieldUnknown
}

// findHeaderIndex returns the record with the most header names near the top of sample, or -1.
func findHeaderIndex(sample []record) int {
	bestIndex, bestCount := -1, 0
	for index, current := range sample[:min(len(sample), maxHeaderIndex+1)] {
		if count := countHeaderNames(current); count > bestCount {
			bestIndex, bestCount = index, count
		}
		// The rows above a header are dropped, so below a possible guest one header name is not enough.
		if slices.ContainsFunc(current.cells, isValueLike) {
			if bestIndex >= 0 {
				break
			}
			bestCount = 1
		}
	}
	return bestIndex
}

// countHeaderNames is 0 for a record that names no name or contact column: "Bisi, Family, Table 1" is a guest.
func countHeaderNames(candidate record) int {
	if slices.ContainsFunc(candidate.cells, isValueLike) {
		return 0
	}
	count, isHeader := 0, false
	for _, cell := range candidate.cells {
		switch classifyHeader(cell) {
		case fieldUnknown:
		case fieldName, fieldFirstName, fieldLastName, fieldPhone, fieldEmail:
			count, isHeader = count+1, true
		default:
			count++
		}
	}
	if !isHeader {
		return 0
	}
	return count
}
