package guests

import (
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// phoneSuffixLength digits or fewer match only the start or the end of a number, because many numbers contain them.
const phoneSuffixLength = 4

// guestTrigramsSQL is the expression of the index guests_search.
const guestTrigramsSQL = `list_event_trigrams(guests.event_id,
	guests.search_name || ' ' || guests.search_group_name || ' ' || coalesce(guests.phone, '') || ' ' || coalesce(guests.email, ''))`

var (
	phoneSearchPattern = regexp.MustCompile(`^[+( ]*\d[\d ()-]*$`)
	nonDigitPattern    = regexp.MustCompile(`\D`)
)

// FilterBySearch keeps the guests of eventID whose name or email contains every word of search, or whose phone matches it.
func FilterBySearch(eventID uuid.UUID, search string) Scope {
	filter := filterBySearch(search, func(pattern string) clause.Expr { return gorm.Expr("guests.search_name LIKE ?", pattern) })
	return func(query *gorm.DB) *gorm.DB {
		return filter(query.Where(BuildIndexCondition(guestTrigramsSQL, eventID, search)))
	}
}

// SelectNameMatches selects the guests of an event whose name contains every word of search.
func SelectNameMatches(db *gorm.DB, eventID uuid.UUID, search string) *gorm.DB {
	query := SelectGuests(db, eventID).Where(BuildIndexCondition(guestTrigramsSQL, eventID, search))
	for word := range strings.FieldsSeq(text.FoldForSearch(search)) {
		query = query.Where("guests.search_name LIKE ?", "%"+database.EscapeLike(word)+"%")
	}
	return query
}

// SelectSearchMatches selects the guests of an event whose name, contact, group or table matches search.
// A word can match the group, and the whole search the table.
func SelectSearchMatches(db *gorm.DB, eventID uuid.UUID, search string) (*gorm.DB, error) {
	tableLabels, err := findTableLabels(db, eventID, search)
	if err != nil {
		return nil, err
	}
	query := SelectGuests(db, eventID).Where("? OR guests.table_label IN ?", BuildIndexCondition(guestTrigramsSQL, eventID, search), tableLabels)
	return query.Scopes(filterBySearch(search, func(pattern string) clause.Expr {
		return gorm.Expr("guests.search_name LIKE ? OR guests.search_group_name LIKE ? OR guests.table_label IN ?", pattern, pattern, tableLabels)
	})), nil
}

// BuildIndexCondition is database.BuildTrigramCondition for a search of names and phones. A stored phone lacks the leading 0 of a typed one.
func BuildIndexCondition(trigramsSQL string, eventID uuid.UUID, search string) clause.Expr {
	return database.BuildTrigramCondition(trigramsSQL, eventID, strings.Fields(strings.TrimLeft(text.FoldForSearch(search), "( 0"))...)
}

// filterBySearch keeps the guests for whom each word of search matches a contact, or the condition of buildMatch for its LIKE pattern.
func filterBySearch(search string, buildMatch func(pattern string) clause.Expr) Scope {
	search = text.FoldForSearch(search)
	return func(query *gorm.DB) *gorm.DB {
		if phoneSearchPattern.MatchString(search) {
			return query.Where("? OR ?", buildMatch("%"+search+"%"), BuildPhoneCondition("guests.phone", search))
		}
		for word := range strings.FieldsSeq(search) {
			pattern := "%" + database.EscapeLike(word) + "%"
			// A plain word matches only before the @, or "mai" would find every Gmail address.
			emailPattern := pattern + "@%"
			if strings.ContainsAny(word, "@.") {
				emailPattern = pattern
			}
			query = query.Where("? OR guests.email LIKE ?", buildMatch(pattern), emailPattern)
		}
		return query
	}
}

// IsPhoneSearch reports whether search is a phone number or a part of one.
func IsPhoneSearch(search string) bool {
	return phoneSearchPattern.MatchString(search)
}

// BuildPhoneCondition matches the +234803… in column when it is typed as 0803… or as the app shows it, +234 803….
func BuildPhoneCondition(column, search string) clause.Expr {
	digits := nonDigitPattern.ReplaceAllString(search, "")
	if strings.Contains(search, "+") {
		return gorm.Expr(column+" LIKE ?", "+"+digits+"%")
	}
	pattern := "%" + digits
	if len(digits) > phoneSuffixLength {
		pattern += "%"
	}
	return gorm.Expr(column+" LIKE ? OR "+column+" LIKE ?", pattern, "+234"+strings.TrimPrefix(digits, "0")+"%")
}
