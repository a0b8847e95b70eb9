package listparser

import (
	"regexp"
	"slices"
	"strings"

	"ariya/internal/platform/text"
)

// The header classes that column.resolveHeader replaces with a Field that a host can choose.
const (
	fieldUnknown      Field = ""
	fieldSerialNumber Field = "serial_number"
	// fieldNumber is "No.", which can be a serial number, a phone number or a party size.
	fieldNumber Field = "number"
	// fieldParty is "Party", which can be a size or a household's name.
	fieldParty Field = "party"
)

// AnswerHeaderPrefix precedes a question in the header of an export. An import ignores that column, whatever the question says.
const AnswerHeaderPrefix = "Answer: "

// CheckpointHeaderPrefix is AnswerHeaderPrefix for the name of a checkpoint.
const CheckpointHeaderPrefix = "Scanned: "

// These precede the title of a sub-event in the header of an export. Neither column is a Field, whatever the title says.
const (
	SubEventHeaderPrefix      = "Session: "
	SubEventReplyHeaderPrefix = "Session reply: "
)

const (
	// maxHeaderIndex is the number of title rows that can stand above a header.
	maxHeaderIndex = 20
	maxHeaderBytes = 200

	guestWords      = `(guest|invitee|attendee|participant|registrant|member)s?`
	companionWords  = `(partner|spouse|wife|husband|companions?|plus ones?|child(ren)?|kids?|(additional|extra|other) (guests?|people|persons?)|(guest|attendee) [2-9])`
	attendanceWords = `(names?|how many|no|num|number|bring(ing)?|com(e|ing)|attend(ing)?|join(ing)?|invited)`
	countedWords    = `(guests?|people|persons?|pers|ppl|invitees|invited|attendees|attending|party|group|family|cards?|ivs?|invites?|tickets)`
)

var (
	camelCasePattern   = regexp.MustCompile(`(\p{Ll})(\p{Lu}|\d)`)
	explanationPattern = regexp.MustCompile(`\([^)]* [^)]*\)|\((s|optional|required)\)|'s\b`)
	headerGapPattern   = regexp.MustCompile(`[^a-z0-9]+`)
	headerReplacer     = strings.NewReplacer("#", " no ", "+1", " plus one ", "(first name)", " first name", "(last name)", " last name")

	// exactNamePattern matches the headers that can only mean the guest's own name.
	exactNamePattern = regexp.MustCompile(`^(` + guestWords + `|oruko|aha|suna|nom|nm|(` + guestWords +
		`|contact|display|.*\byour)? ?(full ?)?names?( of (the |invited )?` + guestWords + `)?)( 1)?$`)

	noteHeaderPattern = regexp.MustCompile(`(?i)^(my |private )?(notes?|remarks?|comments?)\b`)

	// headerRules apply to the result of normalizeHeader. The first match wins.
	headerRules = []headerRule{
		newHeaderRule(FieldGuestID, `^guest id$`),
		// Another person's details, or a description of another column.
		newHeaderRule(FieldIgnored, `\b(phonetic|yomi|nick ?name|maiden|short name|user ?name|assistant|manager|emergency|next of kin|`+
			`buyer|purchaser|billing|shipping|fax|pager|tty|invited (by|you))\b|(mail|phone).* (type|label|display name)$`),
		newHeaderRule(FieldIgnored, `\b`+companionWords+`\b.*\b(title|last name|surname|suffix|phone|e ?mail|age|meal|rsvp|dietary|allergy|allergies)s?\b`),
		newHeaderRule(FieldPartySize, `\bincl(uding)? (you|yourself|child(ren)?|kids)\b`),
		newHeaderRule(FieldCompanions, `^(\w+ )?`+companionWords+`( \w+)?$|\bplus ones?\b|`+
			`\b`+companionWords+`\b.*\b`+attendanceWords+`\b|\b`+attendanceWords+`\b.*\b`+companionWords+`\b`),
		newHeaderRule(FieldCompanions, `\baccompan|\b(bring(ing)?|coming with) ((a |any )?guest|anyone|someone)|`+
			`(how many|number of) (guests|people).*\b(bring(ing)?|with)\b`),
		// A question that only mentions companions, such as "Any advice for the new wife?".
		newHeaderRule(FieldIgnored, `\b`+companionWords+`\b`),
		newHeaderRule(fieldSerialNumber, `^(s ?no?|sr no|sl no|id|index|row|serial( no| number)?)$`),
		newHeaderRule(fieldNumber, `^(guests? )?(nos?|num|numbers?)$|^(invited|attending|allowed)$`),
		newHeaderRule(FieldTable, `^(\w+ ){0,2}(table|tbl|seating)( ?(no|num|number|name|label|assignment|assigned|allocation))?$`),
		newHeaderRule(FieldIgnored, `\b(order|account|acct|bank|bvn|nin|ref|reference|barcode|invoice|transaction|passport|matric|id|`+
			`(seat|ticket|attendee|card|house|room) (no|num|number))\b`),
		newHeaderRule(FieldPartySize, `\b((party|group|family|household) ?(size|count)|how many .*\b(attend(ing)?|come|coming|of you)|seats|pax|admits?|head ?count|qty|quantity|slots?|adults?|guests? ?count|guests allowed|(guests|people) in (the |your )?party)\b|`+
			`\b(how many|no|num|number|total|max) ?(of|in)? ?(\w+ )?`+countedWords+`\b|^(people|persons|ppl|size|count|seat|cards)$`),
		newHeaderRule(fieldParty, `^(party|household|total)$`),
		newHeaderRule(FieldTitle, `^(`+guestWords+` |name )?(title|ttl|salutation|honorific|prefix)$`),
		newHeaderRule(FieldName, `\bfirst\b.*\b(last|sur) ?name|\b(sur|last )name\b.*\b(first|other)\b|^names? (and )?surname`),
		newHeaderRule(FieldFirstName, `\b(first|given|fore|christian|1st|f) ?names?\b|^(name )?first$`),
		newHeaderRule(FieldMiddleName, `\b(middle|other|additional|m) ?names?\b|^(name )?middle$`),
		newHeaderRule(FieldLastName, `\b(last|sur|family|l|s) ?names?\b|^(name )?(last|suffix)$`),
		newHeaderRule(FieldGroup, `^(guest )?(group|grp|category|cat|family)$|^(group|party|household) name$|\b(side|relationship)\b|\bbride (or )?groom\b`),
		newHeaderRule(FieldIgnored, `\b(event|session|ticket|company|organi[sz]ation|business|church|school|hotel|street|file)( \d)? name|\bname of (your )?(company|organi[sz]ation|church|school)`),
		newHeaderRule(FieldName, exactNamePattern.String()+`|\bnames?\b|^who (is|are|will)\b`),
		newHeaderRule(fieldUnknown, `^no (phone|e ?mail|contact|whats ?app)`),
		newHeaderRule(FieldEmail, `\b(e ?mail|gmail|eml\b)|^mail( id| address)?$`),
		newHeaderRule(FieldIgnored, `\baddress\b|^age$`),
		newHeaderRule(FieldPhone, `phone|\b(mobile|whats ?app|gsm)|\b(tel|cell|mob|ph|phn|wa)(no)?\b|\bcontacts?( ?(nos?|num|numbers?|info|details))?( \d)?$|`+
			`\byour number\b|\bnumber.*\b(reach|call|text)\b|^line$|^(home|work|office) (no|number)$`),
		{FieldNote, noteHeaderPattern},
	}
)

type headerRule struct {
	field   Field
	pattern *regexp.Regexp
}

func newHeaderRule(field Field, pattern string) headerRule {
	return headerRule{field, regexp.MustCompile(pattern)}
}

// normalizeHeader returns lower-case words: "Guest’s PhoneNo. (if any)" becomes "guest phone no".
func normalizeHeader(cell string) string {
	folded := text.FoldForSearch(camelCasePattern.ReplaceAllString(cell[:min(len(cell), maxHeaderBytes)], "$1 $2"))
	words := explanationPattern.ReplaceAllString(headerReplacer.Replace(folded), "")
	return strings.TrimSpace(headerGapPattern.ReplaceAllString(words, " "))
}

// IsExportOnlyHeader reports whether cell heads a column that an export writes and no import reads.
func IsExportOnlyHeader(cell string) bool {
	return strings.HasPrefix(cell, AnswerHeaderPrefix) || strings.HasPrefix(cell, CheckpointHeaderPrefix) || strings.HasPrefix(cell, SubEventReplyHeaderPrefix)
}

func hasExportPrefix(cell string) bool {
	return IsExportOnlyHeader(cell) || strings.HasPrefix(cell, SubEventHeaderPrefix)
}

func classifyHeader(cell string) Field {
	if hasExportPrefix(cell) {
		return FieldIgnored
	}
	normalizedHeader := normalizeHeader(cell)
	if normalizedHeader == "" {
		return fieldUnknown
	}
	for _, rule := range headerRules {
		if rule.pattern.MatchString(normalizedHeader) {
			return rule.field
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
		// The rows above a header are not guests, so below a possible guest one header name is not enough.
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
// It is also 0 for one sentence that merely mentions a name or a phone.
func countHeaderNames(candidate record) int {
	if slices.ContainsFunc(candidate.cells, isValueLike) {
		return 0
	}
	count, hasIdentity, hasShortIdentity := 0, false, false
	for _, cell := range candidate.cells {
		header := normalizeHeader(cell)
		field := classifyHeader(cell)
		if field != fieldUnknown {
			count++
		}
		if field.isName() || field == FieldPhone || field == FieldEmail {
			hasIdentity = true
			hasShortIdentity = hasShortIdentity || strings.Count(header, " ") < 2 || exactNamePattern.MatchString(header) || strings.HasSuffix(cell, "?")
		}
	}
	if hasShortIdentity || hasIdentity && count > 1 {
		return count
	}
	return 0
}
