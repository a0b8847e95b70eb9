package database

import (
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	// TrigramLength characters are the fewest that an index finds inside a word.
	TrigramLength = 3
	// eventPrefixLength characters of the event's id precede each trigram in the SQL function list_event_trigrams.
	eventPrefixLength = 8
)

// trigramPattern matches the trigrams that pg_trgm stores as they are. It pads the start of a word with two spaces.
var trigramPattern = regexp.MustCompile(`^ *[a-z0-9]+$`)

// BuildTrigramCondition returns a condition on trigramsSQL, an indexed call of list_event_trigrams. It holds for each row of eventID
// whose text contains all the folded fragments, and for some others, so the caller adds the exact condition.
// A fragment that starts with two spaces is the start of a word.
func BuildTrigramCondition(trigramsSQL string, eventID uuid.UUID, fragments ...string) clause.Expr {
	eventPrefix := eventID.String()[:eventPrefixLength]
	var keys []string
	for _, fragment := range fragments {
		for end := TrigramLength; end <= len(fragment); end++ {
			if trigram := fragment[end-TrigramLength : end]; trigramPattern.MatchString(trigram) {
				keys = append(keys, eventPrefix+trigram)
			}
		}
	}
	if len(keys) == 0 {
		return gorm.Expr("true")
	}
	return gorm.Expr(trigramsSQL+` COLLATE "C" @> string_to_array(?, ',')`, strings.Join(keys, ","))
}
