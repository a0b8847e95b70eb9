package listparser

import (
	"cmp"
	"regexp"
	"strings"
	"unicode/utf8"
)

const (
	// A longer heading is a remark, and not the name of a group.
	maxGroupHeadingLength = 60

	collectiveWords = `family|families|side|friends|colleagues|co ?workers|members|guests|invitees|relatives|relations|in ?laws|neighbou?rs|` +
		`(class|school|course)?mates|staff|elders|vips?|dignitaries|people|group|team|crew|associates|union|club|association|society|` +
		`choir|church|mosque|office|bridesmaids|groomsmen|train|ushers|cousins|uncles|aunties|others|alumni|aso ?ebi`
	qualifierWords = `the|of|and|from|our|my|brides?|bridal|grooms?|couples?|celebrants?|mums?|mummy|dads?|daddy|mothers?|fathers?|parents|` +
		`work|old|school|university|uni|close|extended|immediate|special|other|business|village`
)

var (
	sidePattern       = regexp.MustCompile(`(?i)\b(bride|groom)`)
	collectivePattern = regexp.MustCompile(`\b(` + collectiveWords + `)\b|^(bride|groom)$`)
	impersonalPattern = regexp.MustCompile(`^((` + collectiveWords + `|` + qualifierWords + `)( |$))+$`)
	titlePattern      = regexp.MustCompile(`(?i)\b(guests?|invitation|invitees?|wedding|iv|the|my|our) list\b|^list of\b|\bseating (plan|chart|arrangement)|` +
		`^\W*(wedding |invited )?(guests|invitees|names?)\W*$|^\W*names?\W+(and\W+)?(phone|number|contact)`)
	unseatedPattern = regexp.MustCompile(`(?i)^\W*` + unseatedWords + `\W*$`)
	// totalPattern matches a row that has only the word "Total" and sums.
	totalPattern = regexp.MustCompile(`(?i)^\W*(grand |sub-? ?)?totals?( guests)?[\d\W]*` + partyUnits + `?\W*$`)
)

// section is what the headings above a row say about its guest.
type section struct {
	groupName string
	// tableGroupName, from "Table 4: Choir", ends with its table.
	tableGroupName string
	tableLabel     string
}

// isHeading reports whether line, which stands without a contact or a count, names a section.
// "Bride’s family" always does. "The Obi Family" is a guest unless its layout or case emphasizes it.
func isHeading(line string, isEmphasized bool) bool {
	if strings.HasSuffix(strings.TrimRight(line, "*_"), ":") || isTableReference(line) || unseatedPattern.MatchString(line) {
		return true
	}
	remainder, _ := cutTable(line)
	words := normalizeHeader(remainder)
	return collectivePattern.MatchString(words) && (isEmphasized || impersonalPattern.MatchString(words))
}

// withHeading returns the section that starts at heading.
func (s section) withHeading(heading string) section {
	parts := splitLine(heading)
	switch {
	case utf8.RuneCountInString(parts.Name) > maxGroupHeadingLength, chatterPattern.MatchString(heading),
		titlePattern.MatchString(heading) && !sidePattern.MatchString(heading):
		return s
	case unseatedPattern.MatchString(heading):
		return section{groupName: s.groupName}
	case parts.TableLabel != "", isTableReference(heading):
		return section{groupName: s.groupName, tableGroupName: parts.Name, tableLabel: parts.TableLabel}
	default:
		return section{groupName: parts.Name}
	}
}

// applyTo fills in the group and the table that entry lacks.
func (s section) applyTo(entry Entry) Entry {
	entry.GroupName = cmp.Or(entry.GroupName, s.tableGroupName, s.groupName)
	entry.TableLabel = cmp.Or(entry.TableLabel, s.tableLabel)
	return entry
}
