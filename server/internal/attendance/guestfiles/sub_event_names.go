package guestfiles

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// minAbbreviationLength lets "Fri" and "Trad" stand for a word.
const minAbbreviationLength = 3

var (
	wordPattern        = regexp.MustCompile(`[\p{L}\p{N}]+`)
	ordinalPattern     = regexp.MustCompile(`\b(day|session) (\d+)\b|\b(\d+)(?:st|nd|rd|th)\b`)
	fillerPattern      = regexp.MustCompile(`^(invite|invited|iv|attend|attending|coming|session|only|to|for|the|on|at|y|n|yes|no|s)$`)
	everythingPattern  = regexp.MustCompile(`(?i)^(all|both|every(thing)?)( (days?|sessions?|events?))?$`)
	separatorPattern   = regexp.MustCompile(`[,;|]`)
	conjunctionPattern = regexp.MustCompile(`(?i)[&+/]|\band\b`)
)

// subEventName is what a list can call one sub-event.
type subEventName struct {
	id uuid.UUID
	// label is the title, numbered if an earlier sub-event has it too.
	label string
	// words holds those of the title and of the date, "day1" on the first day, and "session1" for the first sub-event.
	words []string
}

// subEventNames is empty for an event with one sub-event.
type subEventNames []subEventName

func listSubEventNames(event events.Event) subEventNames {
	if !event.HasSeveralSubEvents() {
		return nil
	}
	var names subEventNames
	var dates []string
	for _, subEvent := range event.ListSubEvents() {
		date := subEvent.StartAt.In(clock.WAT).Format("Monday 2 January")
		dates = slices.Compact(append(dates, date))
		label := subEvent.Title
		for number := 2; names.findByLabel(label) != nil; number++ {
			label = fmt.Sprintf("%s (%d)", subEvent.Title, number)
		}
		words := splitWords(fmt.Sprintf("%s %s day %d session %d", subEvent.Title, date, len(dates), len(names)+1))
		names = append(names, subEventName{id: subEvent.ID, label: label, words: words})
	}
	return names
}

func (n subEventNames) findByLabel(phrase string) []uuid.UUID {
	for _, name := range n {
		if text.FoldForSearch(name.label) == text.FoldForSearch(strings.TrimSpace(phrase)) {
			return []uuid.UUID{name.id}
		}
	}
	return nil
}

// findByPhrase returns the sub-event with that label, or else those that have every word of phrase.
func (n subEventNames) findByPhrase(phrase string) []uuid.UUID {
	ids, words := n.findByLabel(phrase), splitWords(phrase)
	if ids != nil || len(words) == 0 {
		return ids
	}
	for _, name := range n {
		if !slices.ContainsFunc(words, func(word string) bool { return !name.hasWord(word) }) {
			ids = append(ids, name.id)
		}
	}
	return ids
}

// parseList returns the sub-events of a cell such as "Fri & Sat". isValid is false if a part names none.
func (n subEventNames) parseList(cell string) (ids []uuid.UUID, isValid bool) {
	if everythingPattern.MatchString(cell) {
		return database.MapRows(n, func(name subEventName) uuid.UUID { return name.id }), true
	}
	if strings.EqualFold(cell, "none") {
		return nil, true
	}
	if ids = n.findByPhrase(cell); ids != nil {
		return ids, true
	}
	parts := separatorPattern.Split(cell, -1)
	if len(parts) == 1 {
		parts = conjunctionPattern.Split(cell, -1)
	}
	if len(parts) == 1 {
		return nil, false
	}
	for _, part := range parts {
		partIDs, isPartValid := n.parseList(strings.TrimSpace(part))
		if !isPartValid && strings.TrimSpace(part) != "" {
			return nil, false
		}
		ids = append(ids, partIDs...)
	}
	return ids, ids != nil
}

func (n subEventName) hasWord(word string) bool {
	return slices.ContainsFunc(n.words, func(own string) bool {
		return own == word || len(word) >= minAbbreviationLength && strings.HasPrefix(own, word) && !strings.ContainsAny(word, "0123456789")
	})
}

func splitWords(phrase string) []string {
	return slices.DeleteFunc(wordPattern.FindAllString(ordinalPattern.ReplaceAllString(text.FoldForSearch(phrase), "$1$2$3"), -1), fillerPattern.MatchString)
}
